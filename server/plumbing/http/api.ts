import type { IncomingMessage, Server, ServerResponse } from "node:http"
import type { Role } from "@school-diary/core"
import type { FastifyBaseLogger, FastifyInstance } from "fastify"
import type { ZodTypeProvider } from "fastify-type-provider-zod"
import type { Viewer } from "../context"

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>

/** Who may call a route: anyone, any signed-in account, or one role. Finer rules are the handler's. */
export type Access = "public" | "account" | Role

declare module "fastify" {
	interface FastifyContextConfig {
		access?: Access
	}
	interface FastifyRequest {
		/** Set on every route that is not public. */
		viewer: Viewer
	}
}

export const OK = { ok: true } as const
