import compress from "@fastify/compress"
import swagger from "@fastify/swagger"
import websocket from "@fastify/websocket"
import Fastify, { type FastifyServerOptions } from "fastify"
import type { ZodTypeProvider } from "fastify-type-provider-zod"
import type { School } from "../../plumbing/context"
import { healthRoutes } from "../../plumbing/folder/healthRoute"
import type { Api } from "../../plumbing/http/api"
import { sendError } from "../../plumbing/http/errors"
import { BODY_LIMIT, limitRate, REQUEST_TIME_LIMIT, SOCKET_MESSAGE_LIMIT } from "../../plumbing/http/limits"
import { OPENAPI_OPTIONS } from "../../plumbing/http/openapi"
import { Refusal } from "../../plumbing/http/refusal"
import { ZOD_SCHEMAS } from "../../plumbing/http/schemas"
import { serveWebApp } from "../../plumbing/http/webApp"
import { syncRoutes } from "../../plumbing/sync/routes"
import { guardRoutes } from "../../school/accounts/guard"
import { accountRoutes } from "../../school/accounts/routes"
import { announcementRoutes } from "../../school/announcements/routes"
import { classRoutes } from "../../school/classes/routes"
import { gradeRoutes } from "../../school/grades/routes"
import { lessonRoutes } from "../../school/lessons/routes"
import { messageRoutes } from "../../school/messages/routes"
import { notificationRoutes } from "../../school/notifications/routes"
import { nameplateRoutes } from "../../school/office/routes"
import type { OfficeSetup } from "../../school/pages/kit/tools"
import { officePages } from "../../school/pages/routes"
import { SECTIONS } from "../../school/pages/sections"
import { callbackRoutes } from "../../school/tuition/callbackRoutes"
import { tuitionRoutes } from "../../school/tuition/routes"
import { SYNC_WIRING } from "./views"

export interface ServerOptions {
	/** The folder of the web build. Without it only the API is served. */
	webRoot?: string
	/** Without these the office's pages are not served. */
	office?: OfficeSetup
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
		nameplateRoutes,
		accountRoutes,
		classRoutes,
		lessonRoutes,
		gradeRoutes,
		messageRoutes,
		announcementRoutes,
		notificationRoutes,
		tuitionRoutes,
		callbackRoutes,
	]) {
		routes(api, school)
	}
	syncRoutes(api, school, SYNC_WIRING)
}

/** The school's API, socket and web app. Its routes load when it is first asked to listen or answer. */
export function buildServer(school: School, options: ServerOptions = {}): Api {
	const server = Fastify({
		logger: options.logger ?? false,
		// The TLS proxy in front tells each caller's address, which the rate limit counts by.
		trustProxy: "loopback",
		bodyLimit: BODY_LIMIT,
		requestTimeout: REQUEST_TIME_LIMIT,
		schemaController: ZOD_SCHEMAS,
	}).withTypeProvider<ZodTypeProvider>()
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
	if (options.office)
		void server.register(officePages, {
			school,
			setup: options.office,
			sections: SECTIONS,
			webRoot: options.webRoot,
		})
	if (options.webRoot) void server.register(serveWebApp, { root: options.webRoot })
	return server
}
