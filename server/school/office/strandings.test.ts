import { randomUUID } from "node:crypto"
import Sqlite from "better-sqlite3"
import { expect, test } from "vitest"
import { databaseIn } from "../../plumbing/folder/dataFolder"
import { lessonsOn, loadFiles } from "../../testing/actions"
import { ART, inClass, TIMETABLE_OF_7A } from "../../testing/inClass"
import { RELEASED, releasedFolder, releasedSchool } from "../../testing/releasedSchool"

const TUESDAY = "2027-01-19"
const dayOff = (cancelled) => ({ "days-off.csv": `date,cancelled\n${TUESDAY},${cancelled}` })
const leaves = (row) => ({ "teachers.csv": `username,name,until\n${row},2027-01-31` })
const notesOf = async (world, files) => (await loadFiles(world, files)).notes.join("\n")

test.each([
	[
		"timetable.csv",
		"class,weekday,period,subject,teacher\n7-A,Mon,1,Matematika,t.math\n7-B,Mon,2,Matematika,t.math",
	],
	["days-off.csv", "date\n2027-02-03\n2027-02-04"],
	["terms.csv", "year,term,start,end\n2026,q3,2027-01-11,2027-02-01"],
])("a cover and a cancellation that %s strands are named", async (file, text) => {
	const { world } = await inClass()
	const notes = await notesOf(world, { [file]: text })
	expect(notes).toContain(
		`Period 1 of 7-A on 2027-02-03 is no longer on the timetable, so its substitution (${ART}, Ким Алёна) is stranded`,
	)
	expect(notes).toContain(
		"Period 2 of 7-B on 2027-02-04 is no longer on the timetable, so the substitution that cancelled it",
	)
})

test("a day off names the added lesson that it cancels, and a later cover for that day says that it does nothing", async () => {
	const { world, teacher, lesson, substitute } = await inClass(TUESDAY)
	await teacher.post("/lessons", { ...lesson, clientId: randomUUID(), period: 5 })
	expect(await notesOf(world, dayOff(""))).toContain("Period 5 of 7-A on 2027-01-19, which its teacher added")
	expect((await substitute("t.art,,")).notes).toEqual([expect.stringContaining("row does nothing")])
})

test("a cover for a teacher who no longer has the lesson is named", async () => {
	const { world } = await inClass()
	expect(await notesOf(world, { "timetable.csv": TIMETABLE_OF_7A.replaceAll("t.math", "t.eng1") })).toContain(
		"Period 1 of 7-A on 2027-02-03 has another teacher on the timetable now, and Ким Алёна still covers it",
	)
})

test("taking back a day off does not revive a lesson that a substitution had cancelled", async () => {
	const { world, student, substitute } = await inClass(TUESDAY)
	async function cancelledAfterDayOff() {
		for (const cancelled of ["", "yes"]) await loadFiles(world, dayOff(cancelled))
		return (await lessonsOn(student, TUESDAY)).map(({ cancelled }) => cancelled)
	}
	await substitute(",,yes")
	expect(await cancelledAfterDayOff()).toEqual([true, false, false])
	await substitute(",,")
	expect(await cancelledAfterDayOff()).toEqual([false, false, false])
})

test("a cancellation under a day off that release 0.1.0 stored also outlasts it", async () => {
	const { id, date } = RELEASED.lessons.plannedThenCancelled
	const file = databaseIn(releasedFolder())
	new Sqlite(file)
		.exec(`insert into days_off values ('${date}', null)`)
		.exec(
			`update lessons set retired = true, cancelled_at = coalesce(cancelled_at, 1) where date = '${date}'`,
		)
		.close()
	const world = await releasedSchool({ file })
	await loadFiles(world, { "days-off.csv": `date,cancelled\n${date},yes` })
	const cancelled = world.school.db.$client.prepare("select id from lessons where date = ? and cancelled_at")
	expect(cancelled.pluck().all(date)).toEqual([id])
})

test("a teacher who leaves with lessons and a homeroom is named", async () => {
	const { world } = await inClass()
	const notes = await notesOf(world, leaves("t.math,Rahimova Dilnoza"))
	expect(notes).toContain(
		"Rahimova Dilnoza (t.math) has the last day 2027-01-31, but still has lessons from 2027-02-01: 7-A Matematika, 7-B Matematika.",
	)
	expect(notes).toContain("is still the homeroom teacher of 7-A.")
})

test.each([
	["timetable.csv", TIMETABLE_OF_7A, "still has lessons from 2027-02-01: 7-A English."],
	["substitutions.csv", "date,class,period,teacher\n2027-02-09,7-A,1,t.eng1", "7-A Matematika. Lessons: 1."],
	["classes.csv", "class,shift,homeroom\n7-B,2,t.eng1", "the homeroom teacher of 7-B"],
])("a leaver with a successor is not named, until %s gives them work", async (file, text, work) => {
	const { world } = await inClass()
	const handedOver = {
		...leaves("t.new,Yangi Ustoz,\nt.eng1,Соколова Ирина"),
		"timetable.csv": TIMETABLE_OF_7A.replaceAll("t.eng1", "t.new"),
	}
	expect(await notesOf(world, handedOver)).not.toContain("last day")
	expect(await notesOf(world, { [file]: text })).toContain(work)
})

test("a longer year is refused if its new days meet bells that double-book a teacher", async () => {
	const { world } = await inClass()
	await loadFiles(world, { "bells.csv": "shift,period,start,end,from\n2,1,10:30,11:15,2027-05-27" })
	await expect(
		loadFiles(world, { "terms.csv": "year,term,start,end\n2026,q4,2027-03-28,2027-05-31" }),
	).rejects.toThrow('terms.csv, row 2, column "end": t.lang would have two lessons at once')
})

test("bells that move a cover onto its teacher's own lesson are refused", async () => {
	const { world } = await inClass()
	await loadFiles(world, { "substitutions.csv": `date,class,period,teacher\n${TUESDAY},7-B,1,t.art` })
	await expect(loadFiles(world, { "bells.csv": "shift,period,start,end\n2,1,09:25,10:10" })).rejects.toThrow(
		'bells.csv, row 2, column "start": t.art already has 7-A at 09:25 on 2027-01-19',
	)
})

test("a year that starts earlier says that its first days have no timetable", async () => {
	const { world } = await inClass()
	expect(
		await notesOf(world, { "terms.csv": "year,term,start,end\n2026,q1,2026-08-31,2026-11-03" }),
	).toContain("timetables and students that began on 2026-09-02 still begin then")
})
