import { DAY, LOCALES, SECOND, type Locale } from "@school-diary/core"
import type { FastifyReply, FastifyRequest } from "fastify"
import type { School } from "../../../plumbing/context"
import { clerkOfSession, digest, newSecret } from "../../office/clerks/sessions"
import { readNameplate } from "../../office/nameplate"
import { ROOT } from "./urls"
import type { Fields } from "./visit"

export const COOKIES = { session: "office_session", browser: "office_browser", language: "office_language" }
const YEAR_IN_SECONDS = (365 * DAY) / SECOND

/** What a request's cookies tell. */
export interface Caller {
	browser: string
	session: string
	/** Null unless the session is alive. */
	clerk: string | null
	language: Locale
}

/** The school's own address tells it too, for a proxy that sets no `X-Forwarded-Proto`. */
function isOverHttps({ db }: School, { protocol, host }: FastifyRequest): boolean {
	return protocol === "https" || readNameplate(db).address === `https://${host}`
}

/** The session's cookie ends with the browser. An empty value removes a cookie. */
export function setCookie(
	school: School,
	reply: FastifyReply,
	kind: keyof typeof COOKIES,
	value: string,
): void {
	const lifetime = kind === "session" ? undefined : YEAR_IN_SECONDS
	void reply.setCookie(COOKIES[kind], value, {
		path: ROOT,
		httpOnly: true,
		sameSite: "lax",
		secure: isOverHttps(school, reply.request),
		maxAge: value ? lifetime : 0,
	})
}

function firstLocale(...names: unknown[]): Locale | undefined {
	return names.find((name): name is Locale => LOCALES.some((locale) => locale === name))
}

export function readCaller(school: School, request: FastifyRequest, reply: FastifyReply): Caller {
	const session = request.cookies[COOKIES.session] ?? ""
	let browser = request.cookies[COOKIES.browser]
	if (!browser) {
		browser = newSecret()
		// Another site's form comes without our cookies, and must not replace them.
		if (request.method === "GET") setCookie(school, reply, "browser", browser)
	}
	const chosen = firstLocale((request.query as Fields).lang)
	if (chosen) setCookie(school, reply, "language", chosen)
	const accepted = request.headers["accept-language"]?.match(/\b[a-z]{2}\b/g) ?? []
	const language = chosen ?? firstLocale(request.cookies[COOKIES.language], ...accepted) ?? "uz"
	return { browser, session, clerk: session ? clerkOfSession(school, session) : null, language }
}

export function csrfTokenOf({ browser, session }: Pick<Caller, "browser" | "session">): string {
	return `${digest("form", browser)}.${digest("form", session)}`
}

/** A `stale` form is one that this browser got from us under an earlier session. */
export function originOf(
	request: FastifyRequest,
	caller: Caller,
	fields: Fields,
): "own" | "stale" | "forged" {
	const site = request.headers["sec-fetch-site"]
	if (site === "cross-site" || site === "same-site") return "forged"
	// Digests are compared, so the time that it takes tells nothing of the token.
	const halves = (token: unknown): string[] =>
		String(token)
			.split(".", 2)
			.map((half) => digest(half))
	const [given, expected] = [halves(fields._csrf), halves(csrfTokenOf(caller))]
	if (given[0] !== expected[0]) return "forged"
	return given[1] === expected[1] ? "own" : "stale"
}
