import { isIP } from "node:net"
import rateLimit, { normalizeIP } from "@fastify/rate-limit"
import { MINUTE } from "@school-diary/core"
import type { FastifyRequest } from "fastify"
import type { Api } from "./api"

export const BODY_LIMIT = 256 * 1024
export const SOCKET_MESSAGE_LIMIT = 1024
export const REQUEST_TIME_LIMIT = MINUTE
export const DEFAULT_RATE_LIMIT = 600
/** Calls with no token are counted by address, and a whole school may share one. */
const DEVICES_PER_ADDRESS = 20
/** A home is commonly given a whole /56, and may call from any address in it. */
const IPV6_PREFIX = 56

/** What a caller is counted by: an IPv4 address or an IPv6 prefix. Anything else counts as one caller. */
export function networkOf(address: string): string {
	// Some proxies add the caller's port, and a link-local address comes with its zone.
	const bare = address.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, "$1$2").replace(/%.*/, "")
	return isIP(bare) ? normalizeIP(bare, IPV6_PREFIX) : "unknown"
}

/** The guard has signed in every other request by now. */
function isPublic(request: FastifyRequest): boolean {
	return !request.viewer
}

export async function limitRate(api: Api, perDevice: number = DEFAULT_RATE_LIMIT): Promise<void> {
	await api.register(rateLimit, {
		timeWindow: MINUTE,
		cache: 50_000,
		keyGenerator: (request) =>
			isPublic(request) ? `${networkOf(request.ip)} ${request.routeOptions.url}` : request.viewer.deviceId,
		max: (request) => (isPublic(request) ? perDevice * DEVICES_PER_ADDRESS : perDevice),
		addHeadersOnExceeding: {
			"x-ratelimit-limit": false,
			"x-ratelimit-remaining": false,
			"x-ratelimit-reset": false,
		},
	})
}
