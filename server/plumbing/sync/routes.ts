import { syncPageSchema, syncQuerySchema } from "@school-diary/core"
import type { School } from "../context"
import type { Api } from "../http/api"
import { syncPage } from "./page"

export function syncRoutes(api: Api, school: School): void {
	// One snapshot for the whole page, even while an import commits.
	const readPage = school.db.$client.transaction(syncPage)
	api.get(
		"/sync",
		{
			config: { access: "account" },
			schema: {
				summary: "All that this account keeps offline, or what changed and went since the cursor",
				querystring: syncQuerySchema,
				response: { 200: syncPageSchema },
			},
		},
		(request) => readPage(school, request.viewer, request.query.since),
	)
}
