import { expect, test } from "vitest"
import { loadFiles, logLesson } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"

const averages = ({ body }) =>
	Object.fromEntries(body.subjects.map((subject) => [subject.name, subject.average]))

test("every subject of the timetable is listed, and a cleared grade leaves the average", async () => {
	const world = await sampleSchool()
	const [teacher, student] = [await world.as("t.math"), await world.as("s0701")]
	for (const [day, mark] of [
		[11, 5],
		[12, 4],
		[13, 2],
		[14, { attendance: "absent" }],
		[15, {}],
	])
		await logLesson(world, teacher, `2027-01-${day}`, { s0701: mark })
	expect(averages(await student.get("/grades"))).toEqual({
		Matematika: 3.67,
		English: null,
		"O‘zbek tili": null,
		"Изобразительное искусство": null,
	})

	await logLesson(world, teacher, "2027-01-13", { s0701: {} })
	await logLesson(world, teacher, "2027-01-14", { s0701: { attendance: "late" } })
	expect(averages(await student.get("/grades")).Matematika).toBe(4.5)
	expect((await student.get("/diary?date=2027-01-14")).body.lessons[0].entry.attendance).toBe("late")
})

test("the break shows the quarter just ended, and the new one starts empty", async () => {
	const world = await sampleSchool({ now: "2026-12-21T05:00:00Z" })
	const student = await world.as("s0701")
	await logLesson(world, await world.as("t.math"), "2026-12-21", { s0701: 4 })
	for (const [now, term, average] of [
		["2027-01-04T05:00:00Z", "q2", 4],
		["2027-01-10T19:30:00Z", "q3", null],
	]) {
		world.setTime(now)
		const reply = await student.get("/grades")
		expect([reply.body.term, averages(reply).Matematika]).toEqual([term, average])
	}
	expect(averages(await student.get("/grades?quarter=2026-q2")).Matematika).toBe(4)
})

test("a rank follows each new grade, and a student with none has no rank", async () => {
	const world = await sampleSchool()
	const [teacher, student] = [await world.as("t.math"), await world.as("s0701")]
	await logLesson(world, teacher, "2027-01-11", { s0701: 4, s0702: 5 })
	expect((await student.get("/finals")).body).toMatchObject({
		finals: [{ term: "q1", subjectName: "Matematika", grade: 5 }],
		rankings: ["q3", "year"].map((term) => ({ term, rank: 2, classSize: 3, average: 4 })),
	})
	await logLesson(world, teacher, "2027-01-12", { s0702: 3 })
	expect((await student.get("/finals")).body.rankings[0].rank).toBe(1)
	expect((await (await world.as("s0703")).get("/finals")).body.rankings).toEqual([])
})

test("grades follow a student to a new class, also one given after the move", async () => {
	const world = await sampleSchool()
	const [teacher, student] = [await world.as("t.math"), await world.as("s0701")]
	await logLesson(world, teacher, "2027-01-11", { s0701: 4 })
	await loadFiles(world, { "students.csv": "username,name,class,from\ns0701,Aliyev Jasur,7-B,2027-01-15" })
	expect((await student.get("/finals")).body.rankings[0]).toMatchObject({
		average: 4,
		classGroupId: (await student.get("/me")).body.classGroupId,
	})
	await logLesson(world, teacher, "2027-01-12", { s0701: 5 })
	expect((await student.get("/finals")).body.rankings.map((ranking) => ranking.average)).toEqual([4.5, 4.5])
})

test("a subject teacher gets their own subjects' finals, and the homeroom teacher all, with the day's attendance", async () => {
	const world = await sampleSchool()
	const homeroom = await world.as("t.math")
	const { classGroupId } = await logLesson(world, homeroom, "2027-01-18", { s0701: { attendance: "late" } })
	const subjectsFor = async (client) =>
		(await client.get(`/classes/${classGroupId}/finals`)).body.subjects.map((subject) => subject.name)
	expect(await subjectsFor(await world.as("t.lang"))).toEqual(["O‘zbek tili"])
	expect(await subjectsFor(homeroom)).toEqual(["Matematika", "O‘zbek tili"])
	const [first] = (await homeroom.get(`/classes/${classGroupId}/attendance`)).body.students
	expect(first.marks.map((mark) => mark.attendance)).toEqual(["late", null, null])
})
