import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { Refusal } from "../../plumbing/http/refusal"
import { authenticate } from "./sessions"

/** Enforces each route's `config.access`. A route that states none stops the server from starting. */
export function guardRoutes(api: Api, school: School): void {
	api.decorateRequest("viewer")

	api.addHook("onRoute", (route) => {
		if (!route.config?.access) throw new Error(`${String(route.method)} ${route.url} states no access rule`)
	})

	api.addHook("onRequest", (request, _reply, done) => {
		const { access } = request.routeOptions.config
		if (access !== "public") {
			request.viewer = authenticate(
				school,
				/^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "",
			)
			if (access !== "account" && access !== request.viewer.role) {
				throw new Refusal(403, "forbidden", `Only a ${access} may do this.`)
			}
		}
		done()
	})
}
