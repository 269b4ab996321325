import { randomUUID } from "node:crypto"
import { MINUTE } from "@school-diary/core"
import { describe, expect, test } from "vitest"
import { lessonsOn, logLesson, saveOf, syncAll } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { inClass } from "../../testing/inClass"
import { historyGrid } from "../office/exports"

test("a log is complete once it has a topic and the whole roster", async () => {
	const { save, seen } = await inClass()
	await save({ s0701: 5 }, { topic: " Fractions " })
	expect(await seen()).toMatchObject({ topic: "Fractions", logStatus: "incomplete", entry: { grade: 5 } })
	await save({ s0702: { editedAt: null }, s0703: { editedAt: null } }, { baseVersion: 1 })
	expect(await seen()).toMatchObject({ topic: "Fractions", logStatus: "complete" })
})

test.each([
	["grade 6", { s0701: 6 }, {}, "invalid_request"],
	["grade 1", { s0701: 1 }, {}, "invalid_request"],
	["grade 4.5", { s0701: 4.5 }, {}, "invalid_request"],
	["a grade for an absent student", { s0701: { attendance: "absent", grade: 4 } }, {}, "grade_when_absent"],
	["a comment of 301", { s0701: { comment: "x".repeat(301) } }, {}, "invalid_request"],
	["a topic of 301", {}, { topic: "x".repeat(301) }, "invalid_request"],
	["homework of 2,001", {}, { homework: "x".repeat(2001) }, "invalid_request"],
])("%s is refused, and nothing of the save is stored", async (_name, marks, rest, code) => {
	const { save, teacher, lesson } = await inClass()
	expect((await save({ s0702: 5, ...marks }, rest)).body.code).toBe(code)
	expect((await teacher.get(`/lessons/${lesson.id}/log`)).body).toMatchObject({ version: 0, entries: [] })
})

test("a stale version applies nothing and gets the server's log", async () => {
	const { save, seen } = await inClass()
	await save({ s0701: 5 })
	expect(await save({ s0701: 2 })).toMatchObject({
		status: 409,
		body: { code: "stale_log", log: { version: 1, entries: [{ grade: 5 }] } },
	})
	expect((await seen()).entry.grade).toBe(5)
})

test("a repeated save gets the current log, and changes and announces nothing", async () => {
	const { world, put, save, student } = await inClass()
	const first = saveOf(world, { s0701: 3 }, { homework: "p. 4" })
	await put(first)
	await save({ s0701: 5 }, { baseVersion: 1, homework: "p. 5" })
	const { cursor } = await syncAll(student)
	expect(await put(first)).toMatchObject({
		status: 200,
		body: { version: 2, homework: "p. 5", entries: [{ grade: 5 }] },
	})
	expect((await syncAll(student, cursor)).views).toEqual({})
})

test("a stamp from the future is capped at its arrival, so a later edit still wins", async () => {
	const { world, save, seen } = await inClass()
	await save({ s0701: { grade: 3, editedAt: "2030-01-01T00:00:00Z" } })
	world.advance(MINUTE)
	await save({ s0701: 5 }, { baseVersion: 1 })
	expect((await seen()).entry.grade).toBe(5)
})

test("a lesson on a later date takes topic and homework only", async () => {
	const { save, seen } = await inClass("2027-01-19")
	expect((await save({ s0701: 5 })).body.code).toBe("lesson_not_begun")
	await save({ s0701: { editedAt: null } }, { topic: "Planned" })
	expect(await seen()).toMatchObject({ topic: "Planned", entry: null, logStatus: "incomplete" })
})

test("after the quarter's end only edits made before it are taken, for 21 days", async () => {
	const { world, put, save } = await inClass("2026-12-26", { now: "2026-12-27T18:59:00Z" })
	const [inTime, tooLate] = [saveOf(world, { s0701: 5 }), saveOf(world, { s0702: 5 }, { baseVersion: 1 })]
	world.setTime("2026-12-27T19:00:00Z")
	expect((await save({ s0701: 4 }, { savedAt: "2026-12-20T00:00:00Z" })).body.code).toBe("log_locked")
	world.setTime("2027-01-17T18:59:00Z")
	expect((await put(inTime)).status).toBe(200)
	world.setTime("2027-01-17T19:00:00Z")
	expect((await put(tooLate)).body.code).toBe("log_locked")
})

test("the history has each change of grade or attendance: who, which device, edited when, arrived when", async () => {
	const { world, put, save, lesson } = await inClass()
	const early = saveOf(world, { s0701: 3, s0702: { editedAt: null } })
	world.advance(10 * MINUTE)
	await put(early)
	await save({ s0701: { attendance: "absent" } }, { baseVersion: 1 })
	expect(
		historyGrid(world.school.db, lesson.classGroupId)
			.slice(1)
			.map((row) => row.slice(3)),
	).toEqual([
		[
			"s0701",
			"Aliyev Jasur",
			"present",
			3,
			"Rahimova Dilnoza",
			"Test phone",
			"2027-01-18 08:40",
			"2027-01-18 08:50",
		],
		[
			"s0701",
			"Aliyev Jasur",
			"absent",
			null,
			"Rahimova Dilnoza",
			"Test phone",
			"2027-01-18 08:50",
			"2027-01-18 08:50",
		],
	])
})

test("a roster follows the lesson's date and group", async () => {
	const world = await sampleSchool()
	const teacher = await world.as("t.eng2")
	const rosterOn = async (date) =>
		(await teacher.get(`/lessons/${(await lessonsOn(teacher, date))[0].id}/log`)).body.roster.map(
			(one) => one.displayName,
		)
	expect(await rosterOn("2027-01-29")).toEqual(["Yo‘ldosheva Ra’no"])
	expect(await rosterOn("2027-02-01")).toEqual(["Qodirova Nilufar", "Yo‘ldosheva Ra’no"])
})

describe("a lesson in a free period", () => {
	const request = ({ classGroupId, subjectId }, period, date = "2027-01-18") => ({
		clientId: randomUUID(),
		classGroupId,
		subjectId,
		date,
		period,
		room: "204",
	})

	test("is added once, and shows in the class's diary", async () => {
		const { teacher, student, lesson } = await inClass()
		const body = request(lesson, 4)
		expect(await teacher.post("/lessons", body)).toEqual(await teacher.post("/lessons", body))
		expect((await lessonsOn(student)).filter((one) => one.addedInFreePeriod)).toMatchObject([
			{ period: 4, start: "11:15" },
		])
	})

	test.each([
		["a group of the class is busy", 2, "2027-01-18", "slot_busy"],
		["it is a Sunday", 4, "2027-01-17", "not_a_school_day"],
		["its quarter has ended", 4, "2026-12-21", "log_locked"],
		["there is no such period", 9, "2027-01-18", "invalid_request"],
	])("is refused when %s", async (_name, period, date, code) => {
		const { teacher, lesson } = await inClass()
		expect(await teacher.post("/lessons", request(lesson, period, date))).toMatchObject({
			status: 422,
			body: { code },
		})
	})

	test("is refused when the teacher is with the other shift at that time", async () => {
		const world = await sampleSchool()
		const teacher = await world.as("t.lang")
		expect((await teacher.post("/lessons", request((await lessonsOn(teacher))[0], 6))).body.code).toBe(
			"slot_busy",
		)
	})

	test("goes to one of two teachers who race for it", async () => {
		const { world, teacher, lesson } = await inClass()
		const rival = await world.as("t.lang")
		const replies = await Promise.all([
			rival.post("/lessons", request((await lessonsOn(rival))[0], 4)),
			teacher.post("/lessons", request(lesson, 4)),
		])
		expect(replies.map((reply) => reply.status).sort()).toEqual([200, 422])
	})
})

test("its group's feed holds a lesson's homework once, as it now stands", async () => {
	const world = await sampleSchool()
	const teacher = await world.as("t.eng1")
	const feedAfter = async (homework, username = "s0701") => {
		await logLesson(world, teacher, "2027-01-18", { s0701: 5 }, { homework })
		return (await (await world.as(username)).get("/notifications?type=homework")).body.notifications
	}
	expect(await feedAfter("p. 4")).toEqual(await feedAfter(" p. 4 "))
	expect(await feedAfter("p. 5")).toMatchObject([{ news: { homework: "p. 5" } }])
	expect(await feedAfter("p. 5", "s0702")).toEqual([])
	expect(await feedAfter("")).toEqual([])
})
