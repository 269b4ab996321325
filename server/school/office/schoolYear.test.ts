import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { MINUTE } from "@school-diary/core"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles, logLesson, saveOf, syncAll } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { SAMPLE_SHEETS } from "../../testing/sampleSchool"

test("a year of the office's changes and a restore lose no log, grade or queued save", async () => {
	const world = await sampleSchool({ now: "2026-09-07T04:00:00Z" })
	const [teacher, student, mover] = [
		await world.as("t.math"),
		await world.as("s0701"),
		await world.as("s0703"),
	]
	const on = (date) => world.setTime(`${date}T04:00:00Z`)
	const gradesOf = async (client, quarter) =>
		(await client.get(`/grades?quarter=${quarter}`)).body.subjects.flatMap((subject) =>
			subject.grades.map((given) => given.grade),
		)

	/** The teacher saves offline; the office makes its change; then the save arrives. */
	async function queuedAcross(date, marks, files) {
		on(date)
		const [lesson] = await lessonsOn(teacher, date)
		const queued = saveOf(world, marks, { topic: date, topicEditedAt: `${date}T04:00:00Z` })
		world.advance(MINUTE)
		await loadFiles(world, files)
		expect((await teacher.put(`/lessons/${lesson.id}/log`, queued)).status).toBe(200)
		expect(await lessonsOn(student, date)).toContainEqual(
			expect.objectContaining({ id: lesson.id, topic: date, cancelled: false }),
		)
		return lesson
	}

	// One joins, one moves and one leaves.
	const { classGroupId, subjectId } = await queuedAcross(
		"2026-09-07",
		{ s0701: 5, s0702: 3, s0703: 4 },
		{
			"students.csv":
				"username,name,class,from,until\ns0707,New Pupil,7-A,08.09.2026,\ns0703,Семёнов Артём,7-B,,\ns0702,Yo‘ldosheva Ra’no,7-A,,07.09.2026",
		},
	)
	on("2026-09-08")
	const next = await logLesson(world, teacher, "2026-09-08")
	expect((await teacher.get(`/lessons/${next.id}/log`)).body.roster.map((one) => one.displayName)).toEqual([
		"Aliyev Jasur",
		"New Pupil",
	])
	expect([
		(await lessonsOn(mover, "2026-09-07"))[0].className,
		(await lessonsOn(mover, "2026-09-08"))[0].className,
	]).toEqual(["7-A", "7-B"])
	expect(await gradesOf(mover, "2026-q1")).toEqual([4])

	// A day off at short notice.
	await queuedAcross("2026-10-12", { s0701: 4 }, { "days-off.csv": "date\n12.10.2026" })
	expect(await lessonsOn(student, "2026-10-12")).toHaveLength(1)

	// A new timetable moves maths to period 5. An added lesson stays, and a planned one does not.
	on("2026-11-16")
	await logLesson(world, teacher, "2026-11-17", {}, { topic: "Planned" })
	await teacher.post("/lessons", {
		clientId: randomUUID(),
		classGroupId,
		subjectId,
		date: "2026-11-19",
		period: 5,
		room: "Hall",
	})
	const moved = readFileSync(join(SAMPLE_SHEETS, "timetable.csv"), "utf8")
		.replace(/^7-B.*\n/gm, "")
		.replaceAll(",1,Matematika", ",5,Matematika")
	await queuedAcross("2026-11-16", { s0701: 3 }, { "timetable.csv": moved.replace(/,$/gm, ",2026-11-16") })
	const mathsOn = async (date) =>
		(await lessonsOn(student, date))
			.filter((lesson) => lesson.subjectId === subjectId)
			.map((lesson) => `${lesson.period} ${lesson.room}`)
	expect(await Promise.all(["2026-11-13", "2026-11-17", "2026-11-19", "2026-11-20"].map(mathsOn))).toEqual([
		["1 204"],
		["5 204"],
		["5 Hall"],
		["5 204"],
	])

	// A new teacher takes the class.
	await queuedAcross(
		"2027-02-08",
		{ s0701: 2 },
		{
			"teachers.csv": "username,name\nt.new,Yangi Ustoz",
			"timetable.csv": moved.replaceAll("t.math", "t.new").replace(/,$/gm, ",2027-02-08"),
		},
	)
	expect((await lessonsOn(student, "2027-02-09")).at(-1).teacherName).toBe("Yangi Ustoz")
	expect((await lessonsOn(teacher, "2027-02-09")).map((lesson) => lesson.className)).toEqual(["7-B"])

	// The next school year.
	on("2027-08-20")
	await loadFiles(world, {
		"terms.csv": "year,term,start,end\n2027,1,02.09.2027,03.11.2027",
		"classes.csv": "year,class,shift,homeroom\n2027,8-A,1,t.math",
		"students.csv": "username,name,class\ns0701,Aliyev Jasur,8-A",
		"timetable.csv": "class,weekday,period,subject,teacher,room\n8-A,Thu,1,matematika,t.math,204",
	})
	on("2027-09-02")
	const credentials = {
		username: "s0701",
		password: world.passwordOf("s0701"),
		deviceName: "Phone",
		platform: "ios",
	}
	const { token, user } = (await world.clientFor().post("/auth/login", credentials)).body
	const older = world.clientFor(token)
	const before = await syncAll(older)
	expect(user.className).toBe("8-A")
	expect(before.views["day:2027-09-02"].lessons).toMatchObject([{ className: "8-A", subjectId }])
	expect(before.views["invoices:"].invoices).toMatchObject([{ number: "0001", status: "overdue" }])
	expect(
		await Promise.all(
			["2026-q1", "2026-q2", "2026-q3", "2027-q1"].map((quarter) => gradesOf(older, quarter)),
		),
	).toEqual([[5, 4], [3], [2], []])

	// A restore gives the same school, and an old cursor starts afresh.
	await world.restore(world.backUp())
	const after = await syncAll(older, before.cursor)
	expect(after.views).toEqual(before.views)
	expect(after.epoch).not.toBe(before.epoch)
})
