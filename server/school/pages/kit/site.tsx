import { hash } from "node:crypto"
import { FORMATS, schoolDate } from "@school-diary/core"
import type { FastifyReply, FastifyRequest } from "fastify"
import type { School } from "../../../plumbing/context"
import { digest } from "../../office/clerks/sessions"
import { word } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import { readBody } from "./body"
import { csrfTokenOf, originOf, readCaller, type Caller } from "./caller"
import type { Answer, FormRoute, PageRoute, Section } from "./define"
import { explain, Forged } from "./explain"
import { KeptForms } from "./kept"
import { SentForms } from "./once"
import { Card, LinkButton } from "./parts"
import { renderPage, SIGN_IN } from "./shell"
import { say } from "./texts"
import type { OfficeTools } from "./tools"
import { ownUrl, ROOT, withQuery } from "./urls"
import type { Fields, Visit } from "./visit"

const HTML = "text/html; charset=utf-8"
/** What the frame adds to an address for one showing. */
const PASSING = { done: null, again: null, kept: null, lang: null }

function attachment(fileName: string): string {
	const encoded = encodeURIComponent(fileName).replace(
		/['()*]/g,
		(sign) => `%${sign.charCodeAt(0).toString(16)}`,
	)
	return `attachment; filename*=UTF-8''${encoded}`
}

/** Answers the requests for pages and forms: who may, in what frame, and what becomes of a refusal. */
export class Site {
	private readonly sent: SentForms
	private readonly callers = new WeakMap<FastifyRequest, Caller>()
	private readonly kept = new KeptForms()

	constructor(
		readonly school: School,
		private readonly tools: OfficeTools,
		private readonly sections: readonly Section[],
		private readonly styleUrl: string,
	) {
		this.sent = new SentForms(school)
	}

	callerOf(reply: FastifyReply): Caller {
		const caller = this.callers.get(reply.request) ?? readCaller(this.school, reply.request, reply)
		this.callers.set(reply.request, caller)
		return caller
	}

	visitOf(reply: FastifyReply, url: string = reply.request.url): Visit {
		const { school, tools } = this
		const caller = this.callerOf(reply)
		const { language } = caller
		return {
			school,
			tools,
			clerk: caller.clerk ?? "",
			language,
			t: (said) => word(said, language),
			format: FORMATS[language],
			today: schoolDate(school.clock()),
			url: withQuery(ownUrl(url), PASSING),
			csrfToken: csrfTokenOf(caller),
			kept: this.kept.find(caller, reply.request.url),
			caller: { address: reply.request.ip, browser: caller.browser, session: caller.session },
			logError: (error) => reply.log.error(error),
		}
	}

	send(reply: FastifyReply, answer: Answer, visit: Visit = this.visitOf(reply)): FastifyReply {
		if ("redirect" in answer) return reply.redirect(answer.redirect, 303)
		if ("html" in answer)
			return reply
				.header("content-security-policy", `${answer.policy}; frame-ancestors 'none'`)
				.type(HTML)
				.send(answer.html)
		if ("bytes" in answer)
			return reply
				.header("content-disposition", attachment(answer.fileName))
				.type("application/octet-stream")
				.send(answer.bytes)
		const { method, url, query } = reply.request
		const { sections, styleUrl } = this
		const notices = visit.clerk ? this.sent.noticesFor(query as Fields) : []
		const askedUrl = method === "GET" ? ownUrl(url) : ROOT
		return reply.type(HTML).send(renderPage(visit, { sections, styleUrl, notices, askedUrl }, answer))
	}

	sendError(reply: FastifyReply, error: unknown): FastifyReply {
		const { status, errors } = explain(error)
		if (status >= 500) reply.log.error(error)
		const visit = this.visitOf(reply)
		const body = (
			<Card>
				{errors.map(({ cause }) => (
					<p class="cause">{visit.t(cause)}</p>
				))}
				<LinkButton to={ROOT} label={say.toFirstPage()} />
			</Card>
		)
		return this.send(reply.code(status), { title: say.problem(), body }, visit)
	}

	/** Refuses a forged form, and says whether this one is of the present session. */
	checkOrigin(reply: FastifyReply, fields: Fields): boolean {
		const origin = originOf(reply.request, this.callerOf(reply), fields)
		if (origin === "forged") throw new Forged()
		return origin === "own"
	}

	/** Leads back to the form's page, which shows it as it was typed. */
	sendBack(reply: FastifyReply, sent: Fields, error: unknown): FastifyReply {
		const { status, errors } = explain(error)
		if (status >= 500) reply.log.error(error)
		return reply.redirect(this.kept.keep(this.callerOf(reply), sent, errors), 303)
	}

	async answerPage(page: PageRoute, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
		const visit = this.visitOf(reply)
		if (!visit.clerk)
			return reply.redirect(withQuery(SIGN_IN, { next: request.url === ROOT ? null : request.url }), 303)
		return this.send(
			reply,
			await page.answer(visit, { ...(request.query as Fields), ...(request.params as Fields) }),
			visit,
		)
	}

	async answerForm(form: FormRoute, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
		const { clerk } = this.callerOf(reply)
		const { fields, files, isTooLarge } = await readBody(request, clerk ? form.files : undefined)
		const isOfThisSession = this.checkOrigin(reply, fields)
		try {
			if (!clerk || !isOfThisSession) throw new BadValue(say.sendAgain())
			const { count = 0, bytes = 0 } = form.files ?? {}
			if (isTooLarge) throw new BadValue(say.filesTooLarge({ count, megabytes: Math.round(bytes / 2 ** 20) }))

			const visit = this.visitOf(reply, String(fields._from))
			visit.keepTyped = (): string => this.kept.keep(this.callerOf(reply), fields, [])
			const typed = Object.fromEntries(Object.entries(fields).filter(([name]) => !name.startsWith("_")))
			// The values are part of the key, so a form that was gone back to and changed is a new one.
			const key = digest(
				request.url,
				fields,
				files.map((file) => [file.name, hash("sha256", file.bytes)]),
			).slice(0, 22)
			const to = await this.sent.once(key, visit, () =>
				form.act(visit, { ...typed, ...(request.params as Fields) }, files),
			)
			return reply.redirect(to, 303)
		} catch (error) {
			return this.sendBack(reply, fields, error)
		}
	}
}
