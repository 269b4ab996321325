import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { Refusal } from "./refusal"

function toRefusal(error: FastifyError | Refusal): Refusal {
	if (error instanceof Refusal) return error
	const status = error.statusCode ?? 500
	if (status === 413) return new Refusal(status, "too_large", error.message)
	if (status === 429) return new Refusal(status, "rate_limited", error.message)
	if (status < 500) return new Refusal(status, "invalid_request", error.message)
	return new Refusal(500, "internal", "The server could not do this. Try again later.")
}

/** Gives every failure the one shape of the contract, and keeps the server's own faults out of replies. */
export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
	const { status, code, message, extra } = toRefusal(error)
	if (status >= 500) request.log.error(error)
	if ("retryAfter" in extra) void reply.header("retry-after", extra.retryAfter)
	void reply.code(status).send({ code, message, ...extra })
}
