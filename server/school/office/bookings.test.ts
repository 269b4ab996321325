import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles } from "../../testing/actions"
import { inClass, TIMETABLE_OF_7A } from "../../testing/inClass"

const TUESDAY = "2027-01-19"
const substitutions = (...rows) => ({
	"substitutions.csv": [
		"date,class,period,teacher,cancelled",
		...rows.map((row) => `${TUESDAY},${row}`),
	].join("\n"),
})
/** 7-A's period 6 runs into 7-B's period 1. */
const withSixthPeriod = (teacher) => ({ "timetable.csv": `${TIMETABLE_OF_7A}7-A,Tue,6,Music,${teacher},9,,` })
const addLesson = async ({ teacher, lesson: { classGroupId, subjectId } }, period) => {
	const added = { clientId: randomUUID(), classGroupId, subjectId, date: TUESDAY, period, room: "1" }
	expect((await teacher.post("/lessons", added)).status).toBe(200)
}
const held = async (client) =>
	(await lessonsOn(client, TUESDAY)).flatMap(({ className, period, cancelled }) =>
		cancelled ? [] : `${className} ${period}`,
	)

test("a timetable on top of a cover is refused, unless the same run takes the cover back", async () => {
	const { world } = await inClass(TUESDAY)
	await loadFiles(world, substitutions("7-B,1,t.art,"))
	await expect(loadFiles(world, withSixthPeriod("t.art"))).rejects.toThrow(
		"timetable.csv, row 23: t.art already has 7-B at 13:30 on 2027-01-19, in period 1. That is a substitution",
	)
	await loadFiles(world, { ...withSixthPeriod("t.art"), ...substitutions("7-B,1,,") })
	expect(await held(await world.as("t.art"))).toEqual(["7-A 2", "7-A 6"])
})

test("a timetable on top of an added lesson is refused, unless the same run cancels that lesson", async () => {
	const school = await inClass(TUESDAY)
	const { world, teacher } = school
	const cancellation = substitutions("7-A,6,,yes")
	await loadFiles(world, { ...withSixthPeriod("t.art"), ...cancellation })
	await addLesson(school, 6)
	await loadFiles(world, cancellation)
	const timetable = { "timetable.csv": "class,weekday,period,subject,teacher\n7-B,Tue,1,Matematika,t.math" }
	await expect(loadFiles(world, timetable)).rejects.toThrow(
		"t.math already has 7-A at 13:05 on 2027-01-19, in period 6. Its teacher added",
	)
	await loadFiles(world, { ...timetable, ...cancellation })
	expect(await held(teacher)).toEqual(["7-A 1", "7-B 1"])
})

test("a cancellation cannot be taken back once a lesson is added in its place", async () => {
	const school = await inClass(TUESDAY)
	await loadFiles(school.world, substitutions("7-A,2,,yes"))
	await addLesson(school, 2)
	await expect(loadFiles(school.world, substitutions("7-A,2,,"))).rejects.toThrow(
		"s0701 would have two lessons in period 2 on 2027-01-19",
	)
})

test("a cancelled lesson follows a new teacher even while an added one has its period", async () => {
	const school = await inClass(TUESDAY)
	await loadFiles(school.world, substitutions("7-A,2,,yes"))
	await addLesson(school, 2)
	await loadFiles(school.world, { "timetable.csv": TIMETABLE_OF_7A.replaceAll("t.art", "t.eng1") })
	expect(await lessonsOn(await school.world.as("t.eng1"), TUESDAY)).toMatchObject([
		{ period: 2, cancelled: true },
	])
})

test("a day off cannot be taken back while a teacher whom it freed covers elsewhere", async () => {
	const { world } = await inClass(TUESDAY)
	const dayOff = (cancelled) => ({ "days-off.csv": `date,class,cancelled\n${TUESDAY},7-A,${cancelled}` })
	await loadFiles(world, { ...withSixthPeriod("t.art"), ...dayOff(""), ...substitutions("7-B,1,t.art,") })
	await expect(loadFiles(world, dayOff("yes"))).rejects.toThrow("days-off.csv, row 2: t.art already has 7-B")
})

test("a student cannot be put in two groups that meet at once", async () => {
	const { world } = await inClass()
	await expect(
		loadFiles(world, { "students.csv": 'username,name,class,groups\ns0701,Aliyev Jasur,7-A,"eng1,eng2"' }),
	).rejects.toThrow(
		/^.*column "groups": s0701 would have two lessons in period 2 on 2027-01-20: English with eng1, and English with eng2\.$/,
	)
})

test("bells that would put a teacher in both shifts at once are refused", async () => {
	const { world } = await inClass()
	await expect(loadFiles(world, { "bells.csv": "shift,period,start,end\n2,1,10:30,11:15" })).rejects.toThrow(
		'bells.csv, row 2, column "start": t.lang would have two lessons at once',
	)
})

test("a double booking that an earlier release let through blocks no other change", async () => {
	const { world } = await inClass(TUESDAY)
	world.school.db.$client.exec(`update enrolments set groups = '["eng1","eng2"]'`)
	await loadFiles(world, substitutions("7-A,1,t.art,"))
	expect(await held(await world.as("t.art"))).toEqual(["7-A 1", "7-A 2"])
})
