import type { FastifyDynamicSwaggerOptions } from "@fastify/swagger"
import { errorSchema } from "@school-diary/core"
import { jsonSchemaTransform } from "fastify-type-provider-zod"

/** Describes each route from its own schemas and access rule. */
export const OPENAPI_OPTIONS: FastifyDynamicSwaggerOptions = {
	openapi: {
		openapi: "3.1.0",
		info: { title: "School Diary", version: "1" },
		components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
	},
	transform: (document) =>
		jsonSchemaTransform({
			...document,
			schema: {
				...document.schema,
				security: document.route.config?.access === "public" ? [] : [{ token: [] }],
				response: { ...(document.schema.response as object | undefined), default: errorSchema },
			},
		}),
}
