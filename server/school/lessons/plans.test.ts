import { assignmentsIn, DAY, HOUR, MINUTE, plansOfferedAt, toInstant } from "@school-diary/core"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles, saveOf } from "../../testing/actions"
import { ART, inClass, TIMETABLE_OF_7A } from "../../testing/inClass"

const ROSTER = { s0701: { editedAt: null }, s0702: { editedAt: null }, s0703: { editedAt: null } }
const PLAN = { topic: "Fractions", homework: "p. 4" }

/** The topics offered at each of the teacher's lessons with 7-A on these dates. */
async function offersOn({ teacher, lesson }, ...dates) {
	const { plans } = (await teacher.get(`/classes/${lesson.classGroupId}/displaced-plans`)).body
	const lessons = (await Promise.all(dates.map((date) => lessonsOn(teacher, date)))).flat()
	return lessons
		.filter((one) => one.className === "7-A" && !one.cancelled)
		.map((one) => plansOfferedAt(one, plans, lessons).map((plan) => plan.topic))
}
const homeworkNews = async (student) => (await student.get("/notifications?type=homework")).body.notifications

test("a topic saved before the bell is a plan, however late it arrives, and the lesson can still be cancelled", async () => {
	const { world, put, seen, substitute } = await inClass("2027-01-18", { now: "2027-01-18T02:00:00Z" })
	const queued = saveOf(world, ROSTER, { ...PLAN, savedAt: toInstant(world.school.clock()) })
	world.advance(3 * HOUR)
	await put(queued)
	expect(await seen()).toMatchObject({ ...PLAN, entry: null, logStatus: "incomplete" })
	await substitute(",,yes")
	expect((await seen()).cancelled).toBe(true)
})

test("a topic typed before the bell and saved after it completes the log", async () => {
	const { save, seen } = await inClass()
	await save(ROSTER, {
		topic: "Fractions",
		topicEditedAt: "2027-01-18T02:00:00Z",
		savedAt: "2027-01-18T03:40:00Z",
	})
	expect((await seen()).logStatus).toBe("complete")
})

test.each([
	["a day off", { "days-off.csv": "date\n2027-01-23" }, [["Fractions"], []]],
	[
		"a new timetable",
		{ "timetable.csv": TIMETABLE_OF_7A.replaceAll(",1,Matematika", ",5,Matematika") },
		[["Fractions"], [], []],
	],
])(
	"a plan that arrives after %s revives nothing, and is offered at the subject's next lesson",
	async (_name, files, offers) => {
		const context = await inClass("2027-01-23")
		const { world, put, seen, student } = context
		const queued = saveOf(world, ROSTER, PLAN)
		await loadFiles(world, files)
		world.advance(6 * DAY)
		expect((await put(queued)).status).toBe(200)
		expect([await seen(), await homeworkNews(student)]).toEqual([undefined, []])
		expect(await offersOn(context, "2027-01-23", "2027-01-25", "2027-01-26")).toEqual(offers)
	},
)

test("a plan passes to a new teacher of the subject", async () => {
	const { world, save, seen, logOf } = await inClass("2027-01-23")
	await save({}, PLAN)
	await loadFiles(world, {
		"teachers.csv": "username,name\nt.new,Yangi Ustoz",
		"timetable.csv": TIMETABLE_OF_7A.replaceAll("t.math", "t.new"),
	})
	expect(await seen()).toMatchObject({ ...PLAN, teacherName: "Yangi Ustoz" })
	expect(await logOf(await world.as("t.new"))).toMatchObject(PLAN)
})

test.each([
	["is cancelled", ",,yes"],
	["becomes another teacher's subject", `t.art,${ART},`],
	["becomes another subject of the same teacher", ",Geometriya,"],
])("when a planned lesson %s, families lose its plan until that is taken back", async (_name, change) => {
	for (const isPlanLate of [false, true]) {
		const context = await inClass("2027-01-19")
		const { world, lesson, put, seen, student, substitute } = context
		const plan = saveOf(world, {}, { ...PLAN, subjectId: lesson.subjectId })
		if (!isPlanLate) await put(plan)
		world.advance(MINUTE)
		await substitute(change)
		expect((await put(plan)).status).toBe(200)

		expect(await seen()).toMatchObject({ topic: null, homework: null })
		expect([assignmentsIn([await seen()]), await homeworkNews(student)]).toEqual([[], []])
		expect(await offersOn(context, "2027-01-20", "2027-01-21")).toEqual([["Fractions"], []])

		await substitute(",,")
		expect(await seen()).toMatchObject(PLAN)
		expect(await homeworkNews(student)).toHaveLength(1)
		expect(await offersOn(context, "2027-01-20")).toEqual([[]])
	}
})
