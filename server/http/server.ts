import compress from "@fastify/compress"
import swagger from "@fastify/swagger"
import websocket from "@fastify/websocket"
import Fastify, { type FastifyServerOptions } from "fastify"
import type { ZodTypeProvider } from "fastify-type-provider-zod"
import { guardRoutes } from "../accounts/guard"
import { accountRoutes } from "../accounts/routes"
import { announcementRoutes } from "../announcements/routes"
import { classRoutes } from "../classes/routes"
import type { School } from "../context"
import { gradeRoutes } from "../grades/routes"
import { lessonRoutes } from "../lessons/routes"
import { messageRoutes } from "../messages/routes"
import { notificationRoutes } from "../notifications/routes"
import { realtimeRoutes } from "../realtime/routes"
import { schoolRoutes } from "../school/routes"
import { syncRoutes } from "../sync/routes"
import { callbackRoutes } from "../tuition/callbackRoutes"
import { tuitionRoutes } from "../tuition/routes"
import type { Api } from "./api"
import { sendError } from "./errors"
import { healthRoutes } from "./health"
import { BODY_LIMIT, limitRate, REQUEST_TIME_LIMIT, SOCKET_MESSAGE_LIMIT } from "./limits"
import { OPENAPI_OPTIONS } from "./openapi"
import { Refusal } from "./refusal"
import { compileSerializer, compileValidator } from "./schemas"
import { serveWebApp } from "./webApp"

export interface ServerOptions {
	/** The folder of the web build. Without it only the API is served. */
	webRoot?: string
	/** Requests a minute for each device. */
	rateLimit?: number
	logger?: FastifyServerOptions["logger"]
}

async function registerApi(api: Api, school: School, options: ServerOptions): Promise<void> {
	api.addHook("onRequest", (_request, reply, done) => {
		void reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff")
		done()
	})
	guardRoutes(api, school)
	await limitRate(api, options.rateLimit)

	api.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () => api.swagger())
	for (const routes of [
		healthRoutes,
		accountRoutes,
		schoolRoutes,
		lessonRoutes,
		gradeRoutes,
		classRoutes,
		messageRoutes,
		announcementRoutes,
		notificationRoutes,
		tuitionRoutes,
		callbackRoutes,
		syncRoutes,
		realtimeRoutes,
	]) {
		routes(api, school)
	}
}

/** The school's API, socket and web app. Its routes load when it is first asked to listen or answer. */
export function buildServer(school: School, options: ServerOptions = {}): Api {
	const server = Fastify({
		logger: options.logger ?? false,
		// The TLS proxy in front tells each caller's address, which the rate limit counts by.
		trustProxy: "loopback",
		bodyLimit: BODY_LIMIT,
		requestTimeout: REQUEST_TIME_LIMIT,
	}).withTypeProvider<ZodTypeProvider>()
	server.setValidatorCompiler(compileValidator)
	server.setSerializerCompiler(compileSerializer)
	server.setErrorHandler(sendError)
	server.setNotFoundHandler((request, reply) =>
		sendError(new Refusal(404, "not_found", "There is nothing at this address."), request, reply),
	)

	// In one go, not as a stream: a thousand replies at once would each hold a compressor's memory.
	void server.register(compress, {
		encodings: ["gzip"],
		zlibOptions: { level: 3 },
		syncThreshold: 4 * 2 ** 20,
		globalDecompression: false,
	})
	void server.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_LIMIT } })
	void server.register(swagger, OPENAPI_OPTIONS)
	void server.register((api: Api) => registerApi(api, school, options))
	if (options.webRoot) void server.register(serveWebApp, { root: options.webRoot })
	return server
}
