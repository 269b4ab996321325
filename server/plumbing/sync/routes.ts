import {
	idParamsSchema,
	syncPageSchema,
	syncQuerySchema,
	VIEWS,
	type ViewDefinition,
	type ViewKind,
	type ViewRequest,
} from "@school-diary/core"
import type { z } from "zod"
import type { School } from "../context"
import type { Api } from "../http/api"
import { asBody, isJson, jsonWriter } from "../http/json"
import { Refusal } from "../http/refusal"
import { Hub } from "./hub"
import { Line } from "./line"
import { inSnapshot, withMemory } from "./memo"
import { syncPage } from "./page"
import { socketRoute } from "./socket"
import type { SyncWiring } from "./source"

export function requireClass(allowed: string[], classGroupId: string): void {
	if (!allowed.includes(classGroupId)) throw new Refusal(403, "forbidden", "This is not one of your classes.")
}

function viewRoute<Kind extends ViewKind>(api: Api, school: School, wiring: SyncWiring, kind: Kind): void {
	const { summary, access, classes, read, fuller, isMostlyRemembered } = wiring.sources[kind]
	const { route, query: querystring }: ViewDefinition = VIEWS[kind]
	const schema: z.ZodType = fuller?.schema ?? VIEWS[kind].schema
	const write = jsonWriter(schema)
	api.get(
		route,
		{
			config: { access },
			schema: {
				summary,
				querystring,
				...(route.includes(":id") && { params: idParamsSchema }),
				response: { 200: schema },
			},
		},
		({ viewer, params, query }, reply) => {
			const request = Object.assign({ id: "" }, query, params) as ViewRequest<Kind>
			const readView = (): unknown => {
				const context = wiring.contextOf(school, viewer)
				if (classes) requireClass(classes(context), request.id)
				return (fuller?.read ?? read)(context, request)
			}
			// The token's check has just caught up with every touch.
			const view = isMostlyRemembered ? withMemory(school.db, readView) : inSnapshot(school, readView)
			return asBody(reply, isJson(view) ? view : write(view))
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
			preHandler: () => line.turn(),
			schema: {
				summary: "All that this account keeps offline, or what changed and went since the cursor",
				querystring: syncQuerySchema,
				response: { 200: syncPageSchema },
			},
		},
		({ viewer, query }, reply) => {
			const { json, syncedTo } = inSnapshot(school, () => syncPage(school, wiring, viewer, query.since))
			if (syncedTo !== null) hub.noteSync(viewer, syncedTo)
			return asBody(reply, json)
		},
	)
}
