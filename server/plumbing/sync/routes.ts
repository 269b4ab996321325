import {
	idParamsSchema,
	syncPageSchema,
	syncQuerySchema,
	VIEWS,
	type ViewDefinition,
	type ViewKind,
	type ViewRequest,
} from "@school-diary/core"
import type { School } from "../context"
import type { Api } from "../http/api"
import { Refusal } from "../http/refusal"
import type { Line } from "./line"
import { inSnapshot } from "./memo"
import { syncPage } from "./page"
import type { SyncWiring } from "./source"

export function requireClass(allowed: string[], classGroupId: string): void {
	if (!allowed.includes(classGroupId)) throw new Refusal(403, "forbidden", "This is not one of your classes.")
}

function viewRoute<Kind extends ViewKind>(api: Api, school: School, wiring: SyncWiring, kind: Kind): void {
	const { summary, access, classes, read, fuller } = wiring.sources[kind]
	const { route, query: querystring, schema }: ViewDefinition = VIEWS[kind]
	api.get(
		route,
		{
			config: { access },
			schema: {
				summary,
				querystring,
				...(route.includes(":id") && { params: idParamsSchema }),
				response: { 200: fuller?.schema ?? schema },
			},
		},
		({ viewer, params, query }) => {
			const context = wiring.contextOf(school, viewer)
			const request = Object.assign({ id: "" }, query, params) as ViewRequest<Kind>
			return inSnapshot(context, () => {
				if (classes) requireClass(classes(context), request.id)
				const view = read(context, request)
				return fuller?.read(context, request, view) ?? view
			})
		},
	)
}

/** `/sync`, and each view's own route. */
export function syncRoutes(api: Api, school: School, wiring: SyncWiring, turn: Line): void {
	for (const kind of Object.keys(wiring.sources) as ViewKind[]) viewRoute(api, school, wiring, kind)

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
		async ({ viewer, query }) => {
			await turn()
			const context = wiring.contextOf(school, viewer)
			return inSnapshot(context, () => syncPage(school, wiring, context, query.since))
		},
	)
}
