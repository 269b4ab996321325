import { expect, test } from "vitest"
import { lessonsOn, syncAll } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { loadTables } from "../../testing/loading"
import { Dice } from "../../wiring/demo/random"
import { madeUpSheets } from "../../wiring/demo/sheets"
import { lessons } from "../lessons/tables"

const PLAN = {
	today: "2027-01-18",
	quarterIndex: 0,
	weeksGone: 0,
	classes: 5,
	classSize: 1,
	password: "made-up-1",
}
const SHEETS = madeUpSheets(PLAN, new Dice(1))
const [HEADER, ...SLOTS] = SHEETS.at(-1).rows
/** From tomorrow, about 7,000 lessons are a period later, and one slot has a subject that the school lacks. */
const LATER = {
	...SHEETS.at(-1),
	rows: [
		[...HEADER, "from"],
		...SLOTS.map(([name, weekday, period, subject, ...rest], index) =>
			[name, weekday, Number(period) + 1, index === 0 ? "Chess" : subject, ...rest, "2027-01-19"].map(String),
		),
	],
}

async function school() {
	const world = await sampleSchool({ sheets: null })
	await loadTables(world.school, SHEETS)
	return world
}

const allLessons = ({ school }) => school.db.select().from(lessons).all()
const monday = async (world) =>
	(await lessonsOn(await world.as("s7a.1"), "2027-01-25")).map(({ period, cancelled }) => cancelled || period)

test("a year's new timetable that fails at its commit shows nowhere, and then loads as it was previewed", async () => {
	const world = await school()
	const seen = () =>
		Promise.all(["s7a.1", "t.math"].map(async (name) => (await syncAll(await world.as(name))).views))
	const [before, held] = [await seen(), allLessons(world).length]
	const { report } = await loadTables(world.school, [LATER], { dryRun: true, confirm: true })
	const confirming = { confirm: true, fingerprint: report.fingerprint }
	const onStore = () => {
		throw new Error("Killed")
	}

	await expect(loadTables(world.school, [LATER], { ...confirming, onStore })).rejects.toThrow("Killed")
	await world.restore(world.backUp())
	expect(allLessons(world).length).toBeGreaterThan(held + 5000)
	expect(await seen()).toEqual(before)
	expect(await monday(world)).toEqual([1, 2, 3, 4, 5, 6])

	const { tally } = await loadTables(world.school, [LATER], confirming)
	expect(await monday(world)).toEqual([2, 3, 4, 5, 6, 7])
	expect(allLessons(world).filter((lesson) => lesson.cancelledAt === null)).toHaveLength(held)
	expect(allLessons(world).filter((lesson) => lesson.retired)).toHaveLength(tally.get("lessons").added)
})

test("a lesson that a teacher adds while a year's timetable is being stored stays", async () => {
	const world = await school()
	const teacher = await world.as("t.math")
	const [{ classGroupId, subjectId }] = await lessonsOn(teacher)
	const added = {
		clientId: crypto.randomUUID(),
		classGroupId,
		subjectId,
		date: PLAN.today,
		period: 8,
		room: "1",
	}
	let writes = 0
	const write = async (job) => {
		if (++writes === 2) expect((await teacher.post("/lessons", added)).status).toBe(200)
		return world.school.write(job)
	}
	await loadTables({ ...world.school, write }, [LATER], { confirm: true })
	expect((await lessonsOn(teacher)).at(-1)).toMatchObject({ period: 8, cancelled: false })
	expect(await monday(world)).toEqual([2, 3, 4, 5, 6, 7])
})
