import { z } from "zod"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { answerProviderA, NOT_POST_ANSWER } from "./providerA"
import { answerProviderB } from "./providerB"

/** The providers' calls. They carry their own key or signature, and every answer is HTTP 200. */
export function callbackRoutes(parent: Api, school: School): void {
	void parent.register((api: Api, _options, done) => {
		// Each protocol has its own answer to a body that it cannot read, so bodies arrive as text.
		api.removeAllContentTypeParsers()
		api.addContentTypeParser("*", { parseAs: "string" }, (_request, body, parsed) => parsed(null, body))
		const options = {
			config: { access: "public" },
			schema: { hide: true, body: z.string().nullish() },
		} as const

		api.post("/payments/providerA", options, ({ headers, body }) =>
			answerProviderA(school, headers.authorization ?? "", body ?? ""),
		)
		for (const method of ["get", "put", "delete"] as const) {
			api[method]("/payments/providerA", { ...options, schema: { hide: true } }, () => NOT_POST_ANSWER)
		}
		for (const step of ["prepare", "complete"]) {
			api.post(`/payments/providerB/${step}`, options, ({ body }) => answerProviderB(school, body ?? ""))
		}
		done()
	})
}
