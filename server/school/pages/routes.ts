import cookie from "@fastify/cookie"
import formBody from "@fastify/formbody"
import helmet from "@fastify/helmet"
import multipart from "@fastify/multipart"
import { HOUR } from "@school-diary/core"
import type { FastifyInstance } from "fastify"
import type { School } from "../../plumbing/context"
import { Refusal } from "../../plumbing/http/refusal"
import { repeatWhileOpen } from "../../plumbing/http/repeat"
import { createRunner } from "../office/apart/runApart"
import { digest } from "../office/clerks/sessions"
import { sweepBatches } from "../office/slips/batches"
import { signInRoutes } from "./account/signIn"
import { ROOT, type Section } from "./kit"
import { Site } from "./kit/site"
import { stylesheet } from "./kit/style"
import type { OfficeSetup } from "./kit/tools"

interface PagesOptions {
	school: School
	setup: OfficeSetup
	sections: readonly Section[]
	/** The web build, whose fonts the pages use. */
	webRoot?: string
}

const POLICY = {
	defaultSrc: ["'none'"],
	styleSrc: ["'self'"],
	fontSrc: ["'self'"],
	imgSrc: ["'self'"],
	baseUri: ["'none'"],
	formAction: ["'self'"],
	frameAncestors: ["'none'"],
}

/** The office's pages. They run no script, and no browser or proxy may store one. */
export async function officePages(
	server: FastifyInstance,
	{ school, setup: { data, program }, sections, webRoot }: PagesOptions,
): Promise<void> {
	const closing = new AbortController()
	server.addHook("onClose", async () => closing.abort())
	const tools = { data, runApart: createRunner(school, data, program, closing.signal) }
	repeatWhileOpen(server, HOUR, () => sweepBatches(school, data))
	const style = stylesheet(
		webRoot,
		sections.flatMap((section) => section.style ?? []),
	)
	const site = new Site(school, tools, sections, `${ROOT}/style.css?v=${digest(style).slice(0, 12)}`)

	server.removeAllContentTypeParsers()
	await server.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: POLICY } })
	await server.register(cookie)
	await server.register(formBody)
	await server.register(multipart)
	server.addHook("onRoute", (route) => void (route.schema = { hide: true }))
	server.addHook("onRequest", async (_request, reply) => void reply.header("cache-control", "no-store"))
	server.setErrorHandler((error, _request, reply) => site.sendError(reply, error))

	server.get(`${ROOT}/style.css`, (_request, reply) =>
		reply
			.header("cache-control", "public, max-age=31536000, immutable")
			.type("text/css; charset=utf-8")
			.send(style),
	)
	server.get(`${ROOT}/*`, (request, reply) => {
		if (request.url === `${ROOT}/`) return reply.redirect(ROOT)
		throw new Refusal(404, "not_found", "There is no such page.")
	})
	signInRoutes(server, site)
	for (const route of sections.flatMap((section) => section.routes)) {
		if (route.method === "GET")
			server.get(route.path, (request, reply) => site.answerPage(route, request, reply))
		else server.post(route.path, (request, reply) => site.answerForm(route, request, reply))
	}
}
