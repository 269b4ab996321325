import rateLimit from "@fastify/rate-limit"
import { MINUTE } from "@school-diary/core"
import type { FastifyRequest } from "fastify"
import type { Api } from "./api"

export const BODY_LIMIT = 256 * 1024
export const SOCKET_MESSAGE_LIMIT = 1024
export const REQUEST_TIME_LIMIT = MINUTE
export const DEFAULT_RATE_LIMIT = 600
/** Calls with no token are counted by address, and a whole school may share one. */
const DEVICES_PER_ADDRESS = 20

function isPublic(request: FastifyRequest): boolean {
	return request.routeOptions.config.access === "public"
}

export async function limitRate(api: Api, perDevice: number = DEFAULT_RATE_LIMIT): Promise<void> {
	await api.register(rateLimit, {
		timeWindow: MINUTE,
		cache: 50_000,
		keyGenerator: (request) =>
			isPublic(request) ? `${request.ip} ${request.routeOptions.url}` : request.viewer.deviceId,
		max: (request) => (isPublic(request) ? perDevice * DEVICES_PER_ADDRESS : perDevice),
		addHeadersOnExceeding: {
			"x-ratelimit-limit": false,
			"x-ratelimit-remaining": false,
			"x-ratelimit-reset": false,
		},
	})
}
