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
import { isJson, asBody } from "../http/json"
import { Refusal } from "../http/refusal"
import { Hub } from "./hub"
import { Line } from "./line"
import { inSnapshot } from "./memo"
import { syncPage } from "./page"
import { socketRoute } from "./socket"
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
		({ viewer, params, query }, reply) => {
			const request = Object.assign({ id: "" }, query, params) as ViewRequest<Kind>
			const view = inSnapshot(school, () => {
				const context = wiring.contextOf(school, viewer)
				if (classes) requireClass(classes(context), request.id)
				return (fuller?.read ?? read)(context, request)
			})
			return isJson(view) ? asBody(reply, view) : view
		},
	)
}

/** `/sync`, the socket, and each view's own route. */
export function syncRoutes(api: Api, school: School, wiring: SyncWiring): void {
	// Saves go first, so that one sync brings them all.
	const line = new Line(api.server)
	const hub = new Hub(school, wiring)
	socketRoute(api, school, hub, line)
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
		async ({ viewer, query }, reply) => {
			await line.turn()
			const { json, syncedTo } = inSnapshot(school, () => syncPage(school, wiring, viewer, query.since))
			if (syncedTo !== null) hub.noteSync(viewer, syncedTo)
			return asBody(reply, json)
		},
	)
}
