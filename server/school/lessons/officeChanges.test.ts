import { DAY, MINUTE } from "@school-diary/core"
import { describe, expect, test } from "vitest"
import { lessonsOn, loadFiles, saveOf } from "../../testing/actions"
import { ART, inClass, TIMETABLE_OF_7A } from "../../testing/inClass"
import { releasedSchool } from "../../testing/releasedSchool"
import { historyGrid } from "../office/exports"

const move = (world, from, to = "7-B") =>
	loadFiles(world, { "students.csv": `username,name,class,from\ns0701,Aliyev Jasur,${to},${from}` })

describe("a taught lesson", () => {
	test("keeps its one subject under a substitution, which names it and may change its teacher", async () => {
		const { world, lesson, save, edit, seen, substitute, averages } = await inClass()
		await save({ s0701: 5, s0702: 4 })
		expect((await substitute(`t.art,${ART},`)).notes).toEqual([
			"Period 1 of 7-A on 2027-01-18 is already logged, so it stays, as Matematika.",
		])
		await edit(await world.as("t.art"), { s0701: { comment: "Good" } })
		expect(await seen()).toMatchObject({
			subjectName: "Matematika",
			teacherId: world.user("t.art").id,
			entry: { grade: 5, comment: "Good" },
		})
		expect(await averages()).toEqual({ Matematika: 5 })
		expect(historyGrid(world.school.db, lesson.classGroupId)[1]).toContain("Matematika")
	})

	test.each(["2027-01-12", "2026-09-02"])(
		"keeps a student whose move is backdated to %s over their 2, until it is cleared",
		async (from) => {
			const { world, teacher, save, edit, seen, logOf, averages } = await inClass()
			const roster = async () => (await logOf()).roster.map((member) => member.displayName)
			await save({ s0701: 2 })
			await move(world, from)
			expect([(await seen()).entry.grade, await roster()]).toEqual([
				2,
				expect.arrayContaining(["Aliyev Jasur"]),
			])
			await edit(teacher, { s0701: { grade: 4 } })
			expect(await averages()).toEqual({ Matematika: 4 })
			await edit(teacher, { s0701: { grade: null } })
			expect([await seen(), (await roster()).length, await averages()]).toEqual([undefined, 2, {}])
		},
	)

	test("shows once in the diary of a student whose backdated move is taken back", async () => {
		const { world, student, lesson, save, logOf } = await inClass()
		await save({ s0701: 2 })
		await move(world, "2027-01-12")
		await move(world, "2027-01-12", "7-A")
		expect((await lessonsOn(student)).filter(({ id }) => id === lesson.id)).toHaveLength(1)
		expect((await logOf()).formerStudents).toEqual([])
	})
})

test("a save leaves out a student who was moved before it arrived, and applies the others", async () => {
	const { world, save } = await inClass()
	await move(world, "2027-01-18")
	expect((await save({ s0701: 5, s0702: 4 })).body).toMatchObject({
		entries: [{ grade: 4 }],
		leftOut: [world.user("s0701").id],
	})
})

test("marks revive a cancelled lesson for 21 days, and the same sheet does not cancel it again", async () => {
	for (const [wait, entry] of [
		[21 * DAY - 1, { grade: 5 }],
		[21 * DAY, null],
	]) {
		const { world, put, seen, substitute } = await inClass()
		const queued = saveOf(world, { s0701: 5 })
		await substitute(",,yes")
		world.advance(wait)
		expect((await put(queued)).body.code).toBe(entry ? undefined : "lesson_cancelled")
		await substitute(",,yes")
		expect(await seen()).toMatchObject({ cancelled: !entry, entry })
	}
})

describe("a former teacher's save", () => {
	async function handedOver() {
		const context = await inClass()
		await loadFiles(context.world, {
			"teachers.csv": "username,name\nt.new,Yangi Ustoz",
			"timetable.csv": TIMETABLE_OF_7A.replaceAll("t.math", "t.new").replace(/,$/gm, ",2027-01-18"),
		})
		return { ...context, successor: await context.world.as("t.new") }
	}

	test("fills only untouched rows and texts, names the rest, and shows nothing of the successor's, repeated or not", async () => {
		const { world, put, save, successor, logOf } = await handedOver()
		await save({ s0701: { grade: 5, comment: "Secret" } }, { topic: "Secret" }, successor)
		world.advance(MINUTE)
		const late = saveOf(world, { s0701: 2, s0702: 3 }, { topic: "Mine", homework: "p. 4" })
		for (const reply of [await put(late), await put(late)]) {
			expect(reply).toMatchObject({
				status: 200,
				body: { isHandedOver: true, entries: [], leftOut: [world.user("s0701").id], leftOutTexts: ["topic"] },
			})
			expect(JSON.stringify(reply)).not.toContain("Secret")
		}
		expect(await logOf(successor)).toMatchObject({
			topic: "Secret",
			homework: "p. 4",
			entries: [{ grade: 5 }, { grade: 3 }],
		})
	})

	test("can be corrected by their next, and loses to any edit by the present teacher", async () => {
		const { world, put, save, seen, successor } = await handedOver()
		const earlier = saveOf(world, { s0701: 5 }, { baseVersion: 2 })
		world.advance(MINUTE)
		for (const grade of [2, 3]) await save({ s0701: grade })
		expect((await seen()).entry.grade).toBe(3)
		await put(earlier, successor)
		expect((await seen()).entry.grade).toBe(5)
	})

	test("is refused with no log after 21 days, whatever it says of time", async () => {
		const { world, teacher, lesson, save, successor } = await handedOver()
		await save({ s0701: 5 }, {}, successor)
		world.advance(21 * DAY)
		const long = "1970-01-01T00:00:00Z"
		expect(await save({ s0701: { grade: 2, editedAt: long } }, { syncedAt: long, savedAt: long })).toEqual({
			status: 403,
			body: { code: "not_your_lesson", message: expect.any(String) },
		})
		const classPath = `/classes/${lesson.classGroupId}`
		expect((await teacher.get(`${classPath}/totals`)).body).toEqual({ subjects: [] })
		expect((await teacher.get(`${classPath}/gradebook?quarter=2026-q3`)).body).toEqual({ lessons: [] })
	})

	test("has 21 days again after a restore that may have lost it", async () => {
		const { world, put } = await handedOver()
		const [backup, queued] = [world.backUp(), saveOf(world, { s0701: 5 })]
		world.advance(30 * DAY)
		await world.restore(backup)
		expect((await put(queued)).status).toBe(200)
	})

	test("with no marks makes nobody present", async () => {
		const { save, seen } = await handedOver()
		await save({ s0701: { editedAt: null } }, { topic: "Mine" })
		expect(await seen()).toMatchObject({ topic: "Mine", entry: null })
	})

	test("with marks fails while the lesson is another subject, and goes in once that is taken back", async () => {
		const { world, put, substitute, averages } = await inClass()
		const queued = saveOf(world, { s0701: 5 })
		await substitute(`t.art,${ART},`)
		expect([(await put(queued)).body.code, await averages()]).toEqual(["subject_changed", {}])
		await substitute(",,")
		await put(queued)
		expect(await averages()).toEqual({ Matematika: 5 })
	})
})

test("in what release 0.1.0 stored, each grade has one subject in the diary, the grades and the history, and displaced plans are hidden", async () => {
	const world = await releasedSchool()
	for (const username of ["s0701", "s0702", "s0703", "s0706"]) {
		const student = await world.as(username)
		const { subjects } = (await student.get("/grades?quarter=2026-q3")).body
		const given = subjects.flatMap(({ name, grades }) => grades.map((one) => ({ name, ...one })))
		expect(given.length).toBeGreaterThan(0)
		for (const { name, lessonId, date, grade } of given) {
			const lesson = (await lessonsOn(student, date)).find(({ id }) => id === lessonId)
			expect(lesson).toMatchObject({ subjectName: name, entry: { grade } })
			expect(historyGrid(world.school.db, lesson.classGroupId)).toContainEqual(
				expect.arrayContaining([date, name, username, grade]),
			)
		}
	}
	const [student, teacher] = [await world.as("s0701"), await world.as("t.math")]
	const firstOn = async (date) => (await lessonsOn(student, date))[0]
	for (const date of ["2027-01-20", "2027-01-22"])
		expect(await firstOn(date)).toMatchObject({ topic: null, homework: null })
	const { classGroupId, subjectId } = await firstOn("2027-01-20")
	expect((await teacher.get(`/classes/${classGroupId}/displaced-plans`)).body.plans).toMatchObject([
		{ date: "2027-01-20", subjectId },
		{ date: "2027-01-22", subjectId },
	])
})
