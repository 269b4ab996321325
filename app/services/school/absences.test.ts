import { absenceTotals, gradebookOf, quarterId } from "@school-diary/core"
import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { lessons } from "../../../server/school/lessons/tables"
import { lessonsOn, loadFiles, saveOf } from "../../../server/testing/actions"
import { sampleSchool } from "../../../server/testing/eachTest"
import { Simulation } from "../sync/testing/simulation"
import { keptAbsences } from "./absences"
import { subjectMarks } from "./logs/gradebook"

const TODAY = "2027-01-20"
const EVENING = `${TODAY}T13:00:00Z`

/** The sample school, around the student s0701. */
async function school(now = EVENING) {
	const world = await sampleSchool({ now })
	const student = await world.as("s0701")
	const simulation = new Simulation(world)
	const spanOf = ({ engine }, quarter = "2026-q3") =>
		engine.cache.get("calendar").quarters.find((each) => quarterId(each) === quarter)
	return {
		world,
		student,
		simulation,
		spanOf,
		onPhone: (phone, quarter?) => keptAbsences(phone.engine.cache, spanOf(phone, quarter), TODAY),
		onServer: async (quarter = "2026-q3") => (await student.get(`/absences?quarter=${quarter}`)).body,
		async sync(...phones) {
			for (const phone of phones) void phone.engine.sync()
			await simulation.flush()
		},
		async mark(username, date, attendance, comment = null) {
			const lesson = (await lessonsOn(student, date)).find(
				({ teacherId }) => teacherId === world.user(username).id,
			)
			const teacher = await world.as(username)
			const baseVersion = lesson.logVersion
			world.advance(1000)
			const save = saveOf(world, { s0701: { attendance, comment } }, { baseVersion })
			expect((await teacher.put(`/lessons/${lesson.id}/log`, save)).status).toBe(200)
			return lesson
		},
	}
}

const listed = (absences) =>
	absences.lessons.map(({ date, period, attendance }) => `${date} ${period} ${attendance}`)

test("the phone and the server count the same absences, and a corrected one leaves both", async () => {
	const { world, simulation, mark, sync, onPhone, onServer } = await school()
	const phone = await simulation.phone("s0701")
	expect(onPhone(phone)).toEqual({ marked: 0, lessons: [] })

	await mark("t.lang", "2027-01-11", "absent")
	await mark("t.math", "2027-01-11", "absent", "Kasal")
	await mark("t.math", "2027-01-12", "late")
	await mark("t.math", "2027-01-13", "present")
	await mark("t.math", TODAY, "absent")
	await sync(phone)
	expect(listed(onPhone(phone))).toEqual([
		"2027-01-11 1 absent",
		"2027-01-11 3 absent",
		"2027-01-12 1 late",
		"2027-01-20 1 absent",
	])
	expect(onPhone(phone).lessons[0]).toMatchObject({ subjectName: "Matematika", comment: "Kasal" })
	expect(absenceTotals(onPhone(phone).lessons)).toEqual({ absences: 3, days: 2, lates: 1 })

	await mark("t.math", TODAY, "present")
	await sync(phone)
	expect([onPhone(phone).marked, absenceTotals(onPhone(phone).lessons)]).toEqual([
		5,
		{ absences: 2, days: 1, lates: 1 },
	])
	expect(onPhone(phone)).toEqual(await onServer())
	expect(onPhone(phone, "2026-q2")).toEqual({ marked: 0, lessons: [] })
	expect((await (await world.as("s0702")).get("/absences")).body.lessons).toEqual([])
})

test("a student moved by a backdated row keeps every absence, as the new class's gradebook counts them", async () => {
	const { world, simulation, spanOf, mark, sync, onPhone, onServer } = await school()
	const [phone, teacher] = [await simulation.phone("s0701"), await simulation.phone("t.math")]
	await mark("t.math", "2027-01-11", "absent")
	await mark("t.math", "2027-01-18", "late")
	await loadFiles(world, { "students.csv": "username,name,class,from\ns0701,Aliyev Jasur,7-B,2027-01-18" })
	const course = await mark("t.math", "2027-01-19", "absent")
	await sync(phone, teacher)

	expect(course.className).toBe("7-B")
	expect(listed(onPhone(phone))).toEqual(["2027-01-11 1 absent", "2027-01-18 1 late", "2027-01-19 2 absent"])
	expect(onPhone(phone)).toEqual(await onServer())
	const quarter = spanOf(teacher)
	const { rows } = gradebookOf({
		course,
		quarter,
		today: TODAY,
		...teacher.engine.cache.get("enrolments", course.classGroupId),
		...subjectMarks(teacher.engine, course, quarter),
	})
	expect(rows.find(({ studentId }) => studentId === world.user("s0701").id)).toMatchObject({
		absences: 2,
		lates: 1,
	})
})

test("a cancelled lesson is not counted, even with a mark in it", async () => {
	const { world, mark, onServer } = await school()
	await mark("t.math", "2027-01-11", "late")
	const { id } = await mark("t.math", "2027-01-12", "absent")
	// No sheet cancels a taught lesson.
	world.school.db.update(lessons).set({ cancelledAt: 1 }).where(eq(lessons.id, id)).run()
	expect(await onServer()).toMatchObject({ marked: 1, lessons: [{ date: "2027-01-11" }] })
})

test("a phone gives no figures for a quarter that it lacks, or lacks a day of, and the server does", async () => {
	const { world, student, simulation, mark, onPhone, onServer } = await school("2026-11-03T13:00:00Z")
	await mark("t.math", "2026-11-03", "absent")
	world.setTime(EVENING)
	const phone = await simulation.phone("s0701")
	expect(onPhone(phone, "2026-q1")).toBeUndefined()
	expect(listed(await onServer("2026-q1"))).toEqual(["2026-11-03 1 absent"])
	expect(await onServer("2026-q4")).toEqual({ marked: 0, lessons: [] })
	expect((await student.get("/absences?quarter=2019-q1")).status).toBe(404)

	expect(onPhone(phone)).toBeDefined()
	await phone.engine.cache.views.set("day:2027-01-12", undefined)
	expect(onPhone(phone)).toBeUndefined()
	await phone.engine.cache.putAdHoc("day:2027-01-12", { lessons: [] })
	expect(onPhone(phone)).toBeUndefined()
})
