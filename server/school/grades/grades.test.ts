import { expect, test } from "vitest"
import { loadFiles, logLesson, syncAll } from "../../testing/actions"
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

test("a family's ranking holds its own unrounded average, whatever a classmate's is", async () => {
	const world = await sampleSchool()
	const [teacher, student] = [await world.as("t.math"), await world.as("s0701")]
	await logLesson(world, teacher, "2027-01-11", { s0701: 4, s0702: 2 })
	const before = (await student.get("/finals")).body
	expect(before.rankings[0]).toMatchObject({ rank: 1, exactAverage: 4 })
	await logLesson(world, teacher, "2027-01-11", { s0702: 4 })
	expect((await student.get("/finals")).body).toEqual(before)
})

test("on 2 September a phone keeps last year's finals and ranks, and hears of a correction", async () => {
	const world = await sampleSchool()
	const student = await world.as("s0701")
	await logLesson(world, await world.as("t.math"), "2027-01-11", { s0701: 4, s0702: 5 })
	await loadFiles(world, {
		"terms.csv": "year,term,start,end\n2027,1,02.09.2027,03.11.2027",
		"classes.csv": "class,shift\n8-A,1",
		"students.csv": "username,name,class\ns0701,Aliyev Jasur,8-A",
	})
	const winter = await syncAll(student)
	expect(winter.views["finals:"]).toMatchObject({ year: 2026, earlierYears: [] })

	world.setTime("2027-09-02T04:00:00Z")
	const phone = await world.as("s0701")
	const { views, cursor } = await syncAll(phone, winter.cursor)
	expect(views["finals:"]).toEqual({ year: 2027, earlierYears: [2026], finals: [], rankings: [] })
	expect(views["finals:2026"]).toMatchObject({
		finals: [{ term: "q1", grade: 5 }],
		rankings: ["q3", "year"].map((term) => ({ term, rank: 2, classSize: 4 })),
	})

	await loadFiles(world, { "finals.csv": "year,term,username,subject,grade\n2026,1,s0701,Matematika,4" })
	expect((await syncAll(phone, cursor)).views["finals:2026"].finals).toMatchObject([{ grade: 4 }])
	expect((await phone.get("/finals?year=2019")).body).toMatchObject({ finals: [], rankings: [] })
	expect((await phone.get("/finals?year=last")).status).toBe(400)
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
