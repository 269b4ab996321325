import { absenceTotals, missedTotals } from "@school-diary/core"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles, logLesson, saveOf, syncAll } from "../../testing/actions"
import { inClass } from "../../testing/inClass"

const ABSENT = { attendance: "absent" }
const LATE = { attendance: "late" }

/** What 7-A's homeroom teacher has on a phone that syncs only what changed. */
async function homeroomPhone() {
	const { world, teacher, lesson } = await inClass()
	world.setTime("2027-01-18T13:00:00Z")
	const held = {}
	let cursor = ""
	async function sync() {
		const reply = await syncAll(teacher, cursor)
		cursor = reply.cursor
		const days = Object.entries(reply.views).filter(([key]) => key.startsWith("classDay:"))
		Object.assign(held, Object.fromEntries(days))
		return reply.views
	}
	async function expectTotals(username, expected) {
		await sync()
		expect(missedTotals(Object.values(held)).get(world.user(username).id)).toEqual(expected)
		const family = await world.as(username)
		expect(absenceTotals((await family.get("/absences")).body.lessons)).toMatchObject(expected)
	}
	await sync()
	return { world, teacher, classGroupId: lesson.classGroupId, sync, expectTotals }
}

test("a save sends the homeroom teacher one day, with no topic or comment of a colleague's", async () => {
	const { world, classGroupId, sync, expectTotals } = await homeroomPhone()
	const english = await world.as("t.eng1")
	await logLesson(
		world,
		english,
		"2027-01-13",
		{ s0701: { ...ABSENT, comment: "Private" } },
		{ topic: "Private" },
	)
	const views = await sync()
	expect(Object.keys(views)).toEqual([`classDay:${classGroupId}/2027-01-13`])
	expect(JSON.stringify(views)).not.toContain("Private")
	await logLesson(world, english, "2027-01-18", { s0701: LATE })
	await expectTotals("s0701", { absences: 1, lates: 1 })
})

test.each([
	["from today", "2027-01-18"],
	["backdated past the lesson", "2027-01-11"],
])("an absence in the former class, and its correction, follow a move %s", async (_, from) => {
	const { world, teacher, expectTotals } = await homeroomPhone()
	const { id } = (await lessonsOn(teacher, "2027-01-12")).find(({ className }) => className === "7-B")
	await teacher.put(`/lessons/${id}/log`, saveOf(world, { s0705: ABSENT }))
	await loadFiles(
		world,
		{ "students.csv": `username,name,class,groups,from\ns0705,O‘rinov Bekzod,7-A,eng1,${from}` },
		{ confirm: true },
	)
	await logLesson(world, teacher, "2027-01-18", { s0705: ABSENT })
	await expectTotals("s0705", { absences: 2, lates: 0 })

	world.advance(1000)
	await teacher.put(`/lessons/${id}/log`, saveOf(world, { s0705: { ...LATE, grade: 4 } }, { baseVersion: 1 }))
	await expectTotals("s0705", { absences: 1, lates: 1 })
})

test("a student enrolled into a lesson after its log is not marked, rather than present", async () => {
	const { world, teacher, classGroupId } = await homeroomPhone()
	await logLesson(world, teacher, "2027-01-12", { s0701: LATE, s0702: {}, s0703: {} })
	await loadFiles(
		world,
		{ "students.csv": "username,name,class,groups,from\ns0799,Karimov Olim,7-A,eng1,2027-01-11" },
		{ confirm: true },
	)
	const { lessons } = (await teacher.get(`/classes/${classGroupId}/day?date=2027-01-12`)).body
	expect(lessons.map(({ roll }) => roll)).toEqual([
		{ absent: [], late: [world.user("s0701").id], notMarked: [world.user("s0799").id] },
		null,
		null,
	])
})
