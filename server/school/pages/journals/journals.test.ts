import { read, utils, write } from "@e965/xlsx"
import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { lessonsOn, logLesson, saveOf } from "../../../testing/actions"
import { sampleOffice } from "../../../testing/eachTest"

const JOURNALS = "/office/journals"
const FINALS = `${JOURNALS}/finals`

const follow = (clerk, page, text) => clerk.open(page.$(`main a:contains("${text}")`).last().attr("href"))
const openClass = async (clerk, tab) => follow(clerk, await clerk.open(`${JOURNALS}/${tab}`), "7-A")
const linesOf = (book, tab = book.SheetNames[0]) => utils.sheet_to_json(book.Sheets[tab], { header: 1 })

test("unfinished logs are counted by teacher, listed and downloaded, and today's stay off the first page", async () => {
	const { world, clerk } = await sampleOffice({ now: "2027-01-12T03:40:00Z" })
	await logLesson(world, await world.as("t.math"), "2027-01-11", { s0701: 5 })
	const page = await clerk.open(JOURNALS)
	expect(page.rows[0]).toEqual(["Rahimova Dilnoza", "3", "11 January"])
	expect((await follow(clerk, page, "Rahimova")).rows[0]).toEqual([
		"11 January",
		"1",
		"7-A",
		"Matematika",
		"Topic",
	])
	expect(linesOf(read((await follow(clerk, page, "Download")).bytes))).toHaveLength(1 + 7)
	expect((await clerk.open("/office")).text).toContain("still to complete: 6. Teachers: 4.")
})

test("a change after the quarter's end is on the first page for a week, and in its list for good", async () => {
	const { world, clerk } = await sampleOffice({ now: "2026-12-26T05:00:00Z" })
	const teacher = await world.as("t.math")
	const [lesson] = await lessonsOn(teacher, "2026-12-26")
	const held = saveOf(
		world,
		{ s0701: { grade: 4, attendance: "late" } },
		{ topic: "<b>Sums</b>", topicEditedAt: "2026-12-26T05:00:00Z" },
	)
	const later = async (days) => {
		world.advance(days * DAY)
		await clerk.signIn()
	}
	await later(3)
	await teacher.put(`/lessons/${lesson.id}/log`, held)
	const { text } = await clerk.open("/office")
	expect(text).toContain("in the last 7 days: 1.")
	expect(text).toContain("Quarter 2. Classes with no final grades yet: 7-A, 7-B.")
	expect((await clerk.open(JOURNALS)).text).toContain("No quarter is running")

	await later(8)
	expect((await clerk.open("/office")).text).not.toContain("last 7 days")
	expect((await clerk.open(`${JOURNALS}/late`)).texts(".badge, main li")).toEqual([
		"After the quarter’s end",
		"Aliyev Jasur: was “no grade”, now “4, late”",
		"Topic: <b>Sums</b>",
	])
})

test("a class's journal shows one subject or all, and downloads the same marks", async () => {
	const { world, clerk } = await sampleOffice({ now: "2027-01-12T03:40:00Z" })
	const { subjectId } = await logLesson(
		world,
		await world.as("t.math"),
		"2027-01-11",
		{ s0701: 5 },
		{ topic: "<i>x</i>", homework: "=2+2" },
	)
	const opened = await openClass(clerk, "classes")
	expect(opened.texts(".course > :first-child h2")).toEqual(["English (eng1)", "English (eng2)"])
	expect((await clerk.open(`${opened.url}?subject=all`)).$(".course")).toHaveLength(5)
	const { rows } = await clerk.open(`${opened.url}?subject=${subjectId}`)
	expect(rows[0]).toEqual(["1.\u00a0Aliyev Jasur", "5", "", "5.00", "0", ""])
	expect(rows.slice(3)).toEqual([
		["11 January", "<i>x</i>", "=2+2"],
		["12 January", "—", ""],
	])
	const book = read((await follow(clerk, opened, "Download the quarter")).bytes)
	expect(linesOf(book, "3. Matematika")[2].slice(0, 2)).toEqual(["Aliyev Jasur", 5])
	expect((await clerk.open(`${JOURNALS}/classes/none`)).status).toBe(404)
})

test("a teacher's finals sheet is filled in and loaded back, and reaches the family and the report card", async () => {
	const { world, clerk } = await sampleOffice()
	await logLesson(world, await world.as("t.math"), "2027-01-11", { s0701: 4 })
	const book = read((await clerk.open(`${FINALS}/download?year=2026&term=q3&class=7-A&teacher=t.math`)).bytes)
	expect(linesOf(book)).toHaveLength(1 + 3)
	utils.sheet_add_aoa(book.Sheets.finals, [[4]], { origin: "H2" })
	const files = new File([write(book, { type: "buffer" })], "filled.xlsx")
	const preview = await clerk.submit(FINALS, FINALS, { files })
	const done = await clerk.submit(preview, preview.$("form[action*=confirm]").attr("action"))
	expect(done.notice).toContain("final grades: 1 added")
	expect((await (await world.as("s0701")).get("/finals")).body.finals).toContainEqual(
		expect.objectContaining({ term: "q3", grade: 4 }),
	)

	const cards = await openClass(clerk, "cards")
	expect(cards.$(".report-card")).toHaveLength(3)
	const card = await clerk.open(`${cards.url}?student=${world.user("s0701").id}`)
	expect(card.texts(".report-card h2")).toEqual(["Aliyev Jasur"])
	expect(card.rows).toContainEqual(["Matematika", "5", "—", "4", "4.00"])
	expect(card.text).toContain("not given yet for this term: 3.")
})

test("a finals sheet with nobody on it comes back as chosen, and says so", async () => {
	const { clerk } = await sampleOffice()
	const page = await clerk.open(`${FINALS}/download?year=2026&term=q1&class=7-B&teacher=t.art`)
	expect(page.text).toContain("would have no students")
	expect(page.texts("option[selected]")).toEqual(["Quarter 1", "7-B", "Ким Алёна (t.art)"])
})

test("every tab opens in an empty school", async () => {
	const { clerk } = await sampleOffice({ sheets: null })
	for (const tab of ["", "/late", "/classes", "/finals", "/cards"])
		expect((await clerk.open(JOURNALS + tab)).text).toMatch(
			/No quarter is running|Nothing has arrived|once they are loaded/,
		)
})
