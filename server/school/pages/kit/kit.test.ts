import { HOUR, MINUTE } from "@school-diary/core"
import Fastify from "fastify"
import { h } from "preact"
import { expect, onTestFinished, test } from "vitest"
import { z } from "zod"
import { closeSchool, openSchool } from "../../../plumbing/context"
import { found } from "../../../plumbing/http/refusal"
import { scratchFolder } from "../../../testing/eachTest"
import { CLERK, officeClient } from "../../../testing/officeClient"
import { setOfficePassword } from "../../office/clerks/accounts"
import { phrases } from "../../office/phrases"
import { BadValue } from "../../office/problems"
import { officeForms, officeRecord } from "../../office/tables"
import { officePages } from "../routes"
import { Choices, defineForm, definePage, Field, FileField, Form, many, ownUrl, Select, TextArea } from "."

const [NOTES, FILES] = ["/office/notes", "/office/notes/files"]
const MARKUP = `"><script>alert(1)</script></textarea>&amp;`
const say = phrases({
	notes: { en: "Notes", ru: "Заметки", uz: "Qaydlar" },
	saved: { en: "Saved {title}", ru: "Сохранено: {title}", uz: "Saqlandi: {title}" },
})

/** The kit, with one small section of its own. */
async function notesSite() {
	const state = { saved: [], isGone: false, before: async () => {} }
	const options = ["a", "b"].map((value) => ({ value, label: value }))
	const form = (row) =>
		h(Form, { action: NOTES, hidden: { row } }, [
			h(Field, { name: "title", label: "Title", value: "first" }),
			h(TextArea, { name: "body", label: "Body" }),
			h(Select, { name: "kind", label: "Kind", options }),
			h(Choices, { name: "tags", label: "Tags", options, multiple: true, value: ["a"] }),
		])
	const upload = h(Form, { action: FILES, hasFiles: true }, h(FileField, { name: "files", label: "Files" }))
	const routes = [
		definePage({
			path: NOTES,
			answer: () =>
				found(state.isGone ? undefined : { title: say.notes(), body: [form(1), form(2), upload] }, "note"),
		}),
		definePage({ path: FILES, answer: () => ({ fileName: "7-А o'zbek\r\n.csv", bytes: "a,b" }) }),
		defineForm({
			path: NOTES,
			input: z.object({ title: z.string().max(50), body: z.string().optional(), tags: many(z.string()) }),
			async act(_visit, note) {
				await state.before()
				state.saved.push(note)
				return { notice: say.saved(note) }
			},
		}),
		defineForm({
			path: FILES,
			files: { count: 2, bytes: 2 ** 20 },
			act: (_visit, _input, files) => ({
				notice: say.saved({ title: files.map(({ name, bytes }) => `${name} ${bytes.length}`) }),
			}),
		}),
	]
	let now = Date.now()
	const school = openSchool(":memory:", { clock: () => now })
	await setOfficePassword(school, CLERK.username, CLERK.password)
	const server = Fastify({ forceCloseConnections: true })
	server.register(officePages, {
		school,
		setup: { data: scratchFolder() },
		sections: [{ title: say.notes(), path: NOTES, routes }],
	})
	const url = await server.listen({ host: "127.0.0.1", port: 0 })
	onTestFinished(() => server.close().then(() => closeSchool(school)))
	const clerk = officeClient(url)
	await clerk.signIn()
	const record = () => school.db.select().from(officeRecord).all()
	return { state, school, url, clerk, record, advance: (time) => (now += time) }
}

test("a form acts, says so in the reader's language, and is recorded under its clerk", async () => {
	const { state, clerk, record } = await notesSite()
	const page = await clerk.submit(NOTES, NOTES, { title: MARKUP, body: "one\r\ntwo" })
	expect(state.saved).toEqual([{ title: MARKUP, body: "one\ntwo", tags: ["a"] }])
	expect([page.notice, page.$("script").length]).toEqual([`Saved ${MARKUP}`, 0])
	expect((await clerk.open(page.$("a[lang=ru]").attr("href"))).notice).toBe(`Сохранено: ${MARKUP}`)
	expect((await clerk.open(NOTES)).title).toBe("Заметки")
	expect(record()).toMatchObject([{ username: "clerk", what: { code: "saved" } }])
})

test("a bad form comes back as typed, with its cause beside the field, and its neighbour untouched", async () => {
	const { state, clerk, record } = await notesSite()
	const typed = { row: 2, title: MARKUP.repeat(2), body: `\n${MARKUP}`, kind: "b", tags: "b" }
	const page = await clerk.submit(NOTES, NOTES, typed)
	const shown = (index) =>
		Object.fromEntries(
			page
				.$("main form")
				.eq(index)
				.serializeArray()
				.map(({ name, value }) => [name, value.replace("\r", "")]),
		)
	expect(page.errors).toEqual({ title: "Too long. The most characters allowed: 50." })
	expect(shown(1)).toMatchObject({ ...typed, row: "2" })
	expect(shown(0)).toMatchObject({ title: "first", body: "", kind: "a", tags: "a" })
	expect([page.$("script").length, state.saved, record()]).toEqual([0, [], []])
	expect((await clerk.submit(page, NOTES, { row: 2, title: " " })).errors).toEqual({ title: "Fill this in." })
})

test("a form sent twice acts once, together or later, and acts again once it is changed", async () => {
	const { state, clerk, record, advance } = await notesSite()
	const page = await clerk.open(NOTES)
	const replies = await Promise.all([1, 2, 3].map(() => clerk.submit(page, NOTES)))
	expect(replies.map(({ notice }) => notice)).toEqual(Array(3).fill("Saved first"))
	advance(MINUTE)
	expect((await clerk.submit(page, NOTES)).notice).toMatch(/sent already.*Saved first/)
	expect([state.saved.length, record().length]).toEqual([1, 1])
	await clerk.submit(page, NOTES, { title: "second" })
	await clerk.submit(NOTES, NOTES)
	expect(state.saved.map(({ title }) => title)).toEqual(["first", "second", "first"])
})

test.each([
	[new BadValue(say.notes(), "elsewhere"), "Notes"],
	[new Error("secret path"), "The server could not do this"],
])("a form that failed keeps its text, and can be sent again", async (error, cause) => {
	const { state, clerk } = await notesSite()
	const page = await clerk.open(NOTES)
	state.before = () => Promise.reject(error)
	const refused = await clerk.submit(page, NOTES, { body: "long text" })
	expect(refused.errors.form).toContain(cause)
	expect(refused.$("textarea").first().text()).toBe("long text")
	expect(refused.html).not.toContain("secret")
	state.before = async () => {}
	expect((await clerk.submit(page, NOTES, { body: "long text" })).notice).toBe("Saved first")
})

test("a form that the server died on is not repeated without a warning", async () => {
	const { state, school, clerk } = await notesSite()
	const page = await clerk.open(NOTES)
	await clerk.submit(page, NOTES)
	school.db.update(officeForms).set({ leadsTo: null, notice: null }).run()
	expect((await clerk.submit(page, NOTES)).errors.form).toContain("The server stopped")
	expect(state.saved).toHaveLength(1)
})

test("a form that acted says so, and acts once, though its outcome could not be stored", async () => {
	const { state, school, clerk } = await notesSite()
	const page = await clerk.open(NOTES)
	school.db.$client.exec(
		"create trigger fail before insert on office_record begin select raise(abort, 'disk'); end",
	)
	expect((await clerk.submit(page, NOTES)).notice).toBe("Saved first")
	expect((await clerk.submit(page, NOTES)).notice).toBe("Saved first")
	expect(state.saved).toHaveLength(1)
})

test("a form typed as the session ended waits behind the sign-in, for its own browser alone", async () => {
	const { state, url, clerk, advance } = await notesSite()
	const page = await clerk.open(NOTES)
	advance(3 * HOUR)
	const signIn = await clerk.submit(page, NOTES, { body: "long text" })
	expect(signIn.text).toContain("it will open as you typed it")
	expect(signIn.html).not.toContain("long text")

	const back = await clerk.submit(signIn, "/office/sign-in", CLERK)
	expect(back.errors.form).toContain("What you typed is kept")
	expect(state.saved).toEqual([])
	const other = officeClient(url)
	await other.signIn()
	expect((await other.open(back.url)).html).not.toContain("long text")
	await clerk.submit(back, NOTES)
	expect(state.saved).toMatchObject([{ body: "long text" }])

	// Another tab, opened under the earlier session.
	expect((await clerk.submit(page, NOTES, { body: "other tab" })).$("textarea").first().text()).toBe(
		"other tab",
	)
	expect(state.saved).toHaveLength(1)
})

test("a long text is shown even when its form's page is gone", async () => {
	const { state, clerk } = await notesSite()
	const page = await clerk.open(NOTES)
	state.isGone = true
	const refused = await clerk.submit(page, NOTES, { title: "", body: "long text" })
	expect([refused.status, refused.texts(".written")]).toEqual([404, ["long text"]])
})

test("files arrive whole up to the form's limit, and past it are refused by name of the limit", async () => {
	const { clerk } = await notesSite()
	const send = (...sizes) =>
		clerk.submit(NOTES, FILES, { files: sizes.map((size) => new File([Buffer.alloc(size)], "Класс.csv")) })
	expect((await send(2 ** 20 - 1, 1)).notice).toBe("Saved Класс.csv 1048575, Класс.csv 1")
	for (const sizes of [[2 ** 20, 1], [1, 1, 1], [2 ** 23]])
		expect((await send(...sizes)).errors.form).toBe("Too much at once. The most files: 2, and 1 MB in all.")
})

test("a download's name stays text in its header", async () => {
	const { headers, bytes } = await (await notesSite()).clerk.open(FILES)
	expect(headers.get("content-disposition")).toBe(
		"attachment; filename*=UTF-8''7-%D0%90%20o%27zbek%0D%0A.csv",
	)
	expect(String(bytes)).toBe("a,b")
})

test.each([
	"//example.test/office",
	"/office/..//example.test",
	"/officer",
	"/office/../me",
	"https://example.test",
	["/office"],
])("%s is no address to lead to", (url) => expect(ownUrl(url)).toBe("/office"))
