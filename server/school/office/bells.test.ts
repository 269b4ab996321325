import { randomUUID } from "node:crypto"
import Sqlite from "better-sqlite3"
import { expect, test } from "vitest"
import { databaseIn } from "../../plumbing/folder/dataFolder"
import { lessonsOn, loadFiles } from "../../testing/actions"
import { inClass, TIMETABLE_OF_7A } from "../../testing/inClass"
import { releasedFolder, releasedSchool } from "../../testing/releasedSchool"

const bells = (...rows) => ({ "bells.csv": ["shift,period,start,end,from", ...rows].join("\n") })
const startsOn = (client, ...days) =>
	Promise.all(days.map(async (day) => (await lessonsOn(client, `2027-${day}`))[0].start))
const EVENING = bells("3,1,19:00,19:40,", "3,2,19:45,20:25,", "3,3,20:30,21:10,")
const TO_THE_EVENING = { "classes.csv": "class,shift\n7-A,3" }

test("bells that change in mid-year ring from tomorrow, and past lessons keep their times", async () => {
	const { world, student } = await inClass()
	await loadFiles(world, bells("1,1,08:00,08:45,"))
	expect(await startsOn(student, "01-11", "01-18", "01-19")).toEqual(["08:30", "08:30", "08:00"])
	const weekly = async () => [
		(await student.get("/timetable")).body.slots[0].start,
		(await student.get("/calendar")).body.bells[0].start,
	]
	expect(await weekly()).toEqual(["08:30", "08:30"])
	world.setTime("2027-01-19T03:00:00Z")
	expect(await weekly()).toEqual(["08:00", "08:00"])
	expect((await loadFiles(world, bells("1,1,08:00,08:45,"))).tally.size).toBe(0)
})

test("bells for one month hold for it alone, also in lessons that are planned later", async () => {
	const { world, student } = await inClass()
	const sheet = bells("1,1,08:30,09:15,", "1,1,08:30,09:15,2027-03-01", "1,1,08:45,09:15,2027-02-01")
	await loadFiles(world, sheet)
	expect((await loadFiles(world, sheet)).tally.size).toBe(0)
	const times = ["08:30", "08:45", "08:30"]
	expect(await startsOn(student, "01-30", "02-01", "03-01")).toEqual(times)
	await loadFiles(world, { "timetable.csv": TIMETABLE_OF_7A.replaceAll("Matematika", "Algebra") })
	expect(await startsOn(student, "01-30", "02-01", "03-01")).toEqual(times)
})

test("bells dated in the past correct past lessons only once that is confirmed", async () => {
	const { world, student } = await inClass()
	const sheet = bells("1,1,08:00,08:45,2027-01-12")
	await expect(loadFiles(world, sheet)).rejects.toThrow("past lessons, from 2027-01-12")
	await loadFiles(world, sheet, { confirm: true })
	expect(await startsOn(student, "01-11", "01-12")).toEqual(["08:30", "08:00"])
})

test("a period and a timetable are checked against bells that are still to come", async () => {
	const { world } = await inClass()
	await loadFiles(world, bells("2,1,12:30,13:15,2027-02-01", "1,2,09:16,10:00,2027-02-01"))
	await expect(loadFiles(world, bells("1,1,08:35,09:20,"))).rejects.toThrow(
		"From 2027-02-01, the period overlaps period 2",
	)
	await expect(
		loadFiles(world, { "timetable.csv": `${TIMETABLE_OF_7A}7-A,Tue,5,Music,t.lang,9,,` }),
	).rejects.toThrow("t.lang would have two lessons at once")
})

test("a class that changes shift keeps its old times through today, in a lesson added afterwards too", async () => {
	const { world, student, teacher, lesson } = await inClass()
	await loadFiles(world, { ...EVENING, ...TO_THE_EVENING })
	expect(await startsOn(student, "01-11", "01-18", "01-19")).toEqual(["08:30", "08:30", "19:00"])
	const { classGroupId, subjectId, date } = lesson
	const added = { clientId: randomUUID(), classGroupId, subjectId, date, period: 4, room: "1" }
	expect((await teacher.post("/lessons", added)).body.start).toBe("11:15")
})

test("a shift with no bell for a class's period is refused, unless the same run drops that period", async () => {
	const { world, student } = await inClass()
	await loadFiles(world, { ...EVENING, "timetable.csv": `${TIMETABLE_OF_7A}7-A,Tue,4,Music,t.art,9,,` })
	await expect(loadFiles(world, TO_THE_EVENING)).rejects.toThrow("period 4, which shift 3 has no bell for")
	await loadFiles(world, { ...TO_THE_EVENING, "timetable.csv": TIMETABLE_OF_7A })
	expect((await lessonsOn(student, "2027-01-19")).map(({ start }) => start)).toEqual([
		"19:00",
		"19:45",
		"20:30",
	])
})

test("every lesson of release 0.1.0 keeps the times that it showed", async () => {
	const before = new Sqlite(databaseIn(releasedFolder()))
	const shown = before
		.prepare(
			`select l.id, b.start, b."end" from lessons l join class_groups c on c.id = l.class_group_id
			join bells b on b.shift = c.shift and b.period = l.period order by l.no`,
		)
		.all()
	before.close()
	const after = (await releasedSchool()).school.db.$client
	expect(shown.length).toBeGreaterThan(1000)
	expect(after.prepare(`select id, start, "end" from lessons order by no limit ?`).all(shown.length)).toEqual(
		shown,
	)
	expect(after.prepare("select id from lessons where start = ''").all()).toEqual([])
})

test("a period that ends before it starts is refused", async () => {
	const { world } = await inClass()
	await expect(loadFiles(world, bells("1,1,08:30,07:15,"))).rejects.toThrow(
		"The period ends before it starts.",
	)
})
