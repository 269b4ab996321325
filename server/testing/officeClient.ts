import { load, type CheerioAPI } from "cheerio"

export const CLERK = { username: "clerk", password: "clerk-password" }

type Value = string | number | File
type Values = Record<string, Value | Value[]>

const tidy = (text: string) => text.replace(/[ \t\n]+/g, " ").trim()

function readPage(url: string, response: Response, bytes: Buffer) {
	const html = response.headers.get("content-type")?.startsWith("text/html") ? bytes.toString() : ""
	const $ = load(html)
	const texts = (selector: string) =>
		$(selector)
			.toArray()
			.map((element) => tidy($(element).text()))
	const errors: Record<string, string> = {}
	for (const error of $(".error").toArray()) errors[error.attribs["data-field"]!] = $(error).text()
	if ($(".cause").length > 0) errors.form = texts(".cause").join(" ")
	return {
		url,
		status: response.status,
		headers: response.headers,
		bytes,
		html,
		$,
		texts,
		title: $("h1").first().text(),
		text: tidy(load(html.replaceAll("><", "> <"))("main").text()),
		notice: texts("[role=status]").join(" "),
		/** By field. Those that stand above the form are under `form`. */
		errors,
		/** The cells of every table's body. */
		rows: $("tbody tr")
			.toArray()
			.map((row) =>
				$(row)
					.children()
					.toArray()
					.map((cell) => tidy($(cell).text())),
			),
	}
}

export type OfficePage = ReturnType<typeof readPage>

/** The form with that action. Among several, the first whose hidden values agree with `values`. */
function formOf($: CheerioAPI, action: string, values: Values) {
	const forms = $("form[method=post]").toArray()
	const agrees = ({ attribs }: { attribs: Record<string, string> }) =>
		!(attribs.name! in values) || String(values[attribs.name!]) === attribs.value
	const own = forms.filter((form) => form.attribs.action === action)
	const form = own.find((one) => $(one).find("[type=hidden]").toArray().every(agrees)) ?? own[0]
	if (!form)
		throw new Error(
			`No form posts to ${action}, only to ${forms.map((one) => one.attribs.action).join(", ")}`,
		)
	return $(form)
}

/** A browser without a screen: it keeps cookies, follows redirects and sends a page's own forms. */
export function officeClient(origin: string, headers: Record<string, string> = {}) {
	const cookies = new Map<string, string>()

	/** One request, with no redirect followed. */
	async function request(url: string, body?: URLSearchParams | FormData) {
		const cookie = [...cookies].map((pair) => pair.join("=")).join("; ")
		const response = await fetch(origin + url, {
			method: body ? "POST" : "GET",
			body,
			redirect: "manual",
			headers: { "accept-language": "en", cookie, ...headers },
		})
		for (const line of response.headers.getSetCookie()) {
			const [, name, value] = /^(\w+)=([^;]*)/.exec(line)!
			if (value) cookies.set(name!, value)
			else cookies.delete(name!)
		}
		return response
	}

	async function open(url: string, body?: URLSearchParams | FormData): Promise<OfficePage> {
		const response = await request(url, body)
		const bytes = Buffer.from(await response.arrayBuffer())
		const next = response.headers.get("location")
		return next ? open(next) : readPage(url, response, bytes)
	}

	/** Sends a form as the page filled it, but for `values`. Given the same page twice, it sends a repeat. */
	async function submit(from: string | OfficePage, action: string, values: Values = {}) {
		const form = formOf((typeof from === "string" ? await open(from) : from).$, action, values)
		const body = form.attr("enctype") ? new FormData() : new URLSearchParams()
		for (const { name, value } of form.serializeArray()) if (!(name in values)) body.append(name, value)
		for (const [name, given] of Object.entries(values))
			for (const value of [given].flat()) body.append(name, value as string)
		return open(action, body)
	}

	const signIn = (account = CLERK) => submit("/office/sign-in", "/office/sign-in", account)
	/** Stores the import that this page previews. */
	const confirm = (preview: OfficePage) => submit(preview, `${preview.url.split("?")[0]}/confirm`)
	return { cookies, request, open, submit, signIn, confirm }
}

export type OfficeClient = ReturnType<typeof officeClient>
