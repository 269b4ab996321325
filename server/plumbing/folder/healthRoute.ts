import { errorSchema, MINUTE, okSchema } from "@school-diary/core"
import { z } from "zod"
import type { School } from "../context"
import { OK, type Api } from "../http/api"
import { repeatWhileOpen } from "../http/repeat"
import { healthOf, TROUBLE_CODES } from "./health"

const troubleSchema = errorSchema.extend({ code: z.enum(TROUBLE_CODES) })

export function healthRoutes(api: Api, school: School): void {
	const health = healthOf(school)
	repeatWhileOpen(api, MINUTE, async () => {
		const trouble = await health.trouble()
		// A failed backup logs itself, with its details.
		if (trouble && trouble.code !== "backup_failed") api.log.error(trouble.message)
	})

	api.get(
		"/health",
		{
			config: { access: "public" },
			schema: {
				summary: "Whether the server can store and back up the school's data",
				response: { 200: okSchema, 503: troubleSchema },
			},
		},
		async (_request, reply) => {
			const trouble = await health.trouble()
			return trouble ? reply.code(503).send(trouble) : OK
		},
	)
}
