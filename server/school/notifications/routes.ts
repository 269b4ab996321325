import { okSchema, readUpToSchema } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { OK, type Api } from "../../plumbing/http/api"
import { markFeedRead } from "./feed"

export function notificationRoutes(api: Api, school: School): void {
	api.post(
		"/notifications/read",
		{
			config: { access: "account" },
			schema: {
				summary: "Mark the feed read up to an item",
				body: readUpToSchema,
				response: { 200: okSchema },
			},
		},
		async ({ viewer, body }) => {
			await school.write(() => markFeedRead(school.db, viewer.id, body.seq))
			return OK
		},
	)
}
