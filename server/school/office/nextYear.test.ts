import { expect, test } from "vitest"
import { lessonsOn, loadFiles, logLesson } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { loadPaths } from "../../testing/loading"
import { SAMPLE_SHEETS } from "../../testing/sampleSchool"
import { staysOf } from "../classes/enrolments"
import { sendOfficeAnnouncement } from "./mail"

const MAY = { now: "2027-05-10T04:00:00Z" }
const SEPTEMBER = "2027-09-02T04:00:00Z"
const TERMS = { "terms.csv": "year,term,start,end\n2027,1,02.09.2027,03.11.2027" }
const NEXT_YEAR = {
	...TERMS,
	"classes.csv": "class,shift\n7-A,1\n8-A,1",
	"students.csv": "username,name,class\ns0701,Aliyev Jasur,8-A",
	"timetable.csv": "class,weekday,period,subject,teacher\n7-A,Thu,1,Art,t.art",
}
const students = (...rows) => ({ "students.csv": ["username,name,class,from", ...rows].join("\n") })
const timetable = (from) => ({
	"timetable.csv": `class,weekday,period,subject,teacher,from\n7-A,Mon,1,Art,t.art,${from}`,
})
const staysIn = (world, username) =>
	staysOf(world.school.db, world.user(username).id).map(
		({ year, className, from, until }) => `${year} ${className} ${from}..${until ?? ""}`,
	)

test("undated rows mean the year that their run loads, and this year's sheets leave the promotion standing", async () => {
	const world = await sampleSchool(MAY)
	await loadFiles(world, NEXT_YEAR)
	expect((await loadFiles(world, NEXT_YEAR)).tally.size).toBe(0)
	expect((await loadPaths(world.school, [SAMPLE_SHEETS])).tally.size).toBe(0)
	expect((await loadFiles(world, students("s0701,Aliyev Jasur,7-A,"))).tally.size).toBe(0)
	expect(staysIn(world, "s0701")).toEqual(["2026 7-A 2026-09-02..2027-09-01", "2027 8-A 2027-09-02.."])
})

test("with a later year loaded, finals and classes are this year's, and an undated change asks for from", async () => {
	const world = await sampleSchool(MAY)
	await loadFiles(world, NEXT_YEAR)
	await loadFiles(world, {
		"finals.csv": "term,username,subject,grade\n4,s0701,Matematika,3",
		"classes.csv": "class,shift,homeroom\n7-A,1,t.art",
	})
	expect((await (await world.as("s0701")).get("/finals")).body.finals).toContainEqual(
		expect.objectContaining({ term: "q4", grade: 3 }),
	)
	expect((await (await world.as("t.art")).get("/me")).body.homeroomOfId).not.toBeNull()
	for (const files of [students("s0701,Aliyev Jasur,7-B,"), students("n1,Valiyev Umid,7-A,"), timetable("")])
		await expect(loadFiles(world, files, { confirm: true })).rejects.toThrow(
			'2027 is loaded too. Say in "from"',
		)
	await loadFiles(world, students("s0701,Aliyev Jasur,7-B,2027-05-12"))
	expect(staysIn(world, "s0701").slice(1)).toEqual([
		"2026 7-B 2027-05-12..2027-09-01",
		"2027 8-A 2027-09-02..",
	])
})

test("a class with no year is refused beside the terms of two years", async () => {
	const files = { ...NEXT_YEAR, "terms.csv": `${TERMS["terms.csv"]}\n2026,4,28.03.2027,25.05.2027` }
	await expect(loadFiles(await sampleSchool(MAY), files)).rejects.toThrow(
		"(2026, 2027), so give the class's year",
	)
})

test("between years an undated row means the coming one, and is refused until that is loaded", async () => {
	const world = await sampleSchool({ now: "2027-07-01T04:00:00Z" })
	await expect(loadFiles(world, students("n1,Valiyev Umid,7-A,"))).rejects.toThrow(
		"which ended on 2027-05-25",
	)
	await loadFiles(world, NEXT_YEAR)
	await loadFiles(world, students("n1,Valiyev Umid,7-A,"))
	expect(staysIn(world, "n1")).toEqual(["2027 7-A 2027-09-02.."])
})

test("a move, a timetable, a joining or a leaving dated in the wrong year is refused", async () => {
	const world = await sampleSchool()
	for (const date of ["2026-01-20", "2027-12-20", "2028-01-20"])
		for (const files of [students(`s0701,Aliyev Jasur,7-B,${date}`), timetable(date)])
			await expect(loadFiles(world, files, { confirm: true })).rejects.toThrow(
				`${date} is not in the school year`,
			)
	for (const files of [
		students("n1,Valiyev Umid,7-A,2028-01-20"),
		{ "students.csv": "name,class,until\nAliyev Jasur,7-A,2028-01-20" },
	])
		await expect(loadFiles(world, files)).rejects.toThrow("more than nine months away")

	await loadFiles(world, NEXT_YEAR)
	world.setTime("2027-10-01T04:00:00Z")
	await expect(loadFiles(world, students("s0701,Aliyev Jasur,7-B,2026-10-02"))).rejects.toThrow(
		"the year 2026, which ended",
	)
})

test("a teacher's last day or bells dated in the wrong year need confirming, and such a day off is named", async () => {
	const world = await sampleSchool()
	const leaves = (row) => ({ "teachers.csv": `username,name,until\n${row}` })
	for (const files of [
		leaves("t.art,Ким Алёна,2026-01-20"),
		leaves("t.art,Ким Алёна,2028-01-20"),
		{ "bells.csv": "shift,period,start,end,from\n1,1,08:20,09:05,2028-02-01" },
	])
		await expect(loadFiles(world, files)).rejects.toThrow("more than nine months away")

	const { notes } = await loadFiles(world, {
		...leaves("t.old,Valiyev Umid,2025-05-25"),
		"days-off.csv": "date\n2026-03-09\n2026-08-31\n2027-03-09\n2028-03-09",
	})
	expect(notes).toEqual(
		["2026-03-09", "2028-03-09"].map((date) => expect.stringContaining(`${date} is in no school year`)),
	)
})

test("a move dated before the student's first day moves them", async () => {
	const world = await sampleSchool()
	await loadFiles(world, students("s0701,Aliyev Jasur,7-B,2026-09-01"))
	expect(staysIn(world, "s0701")).toEqual(["2026 7-B 2026-09-01.."])
})

test("a move's date is corrected either way, but not past a log that has the student", async () => {
	const world = await sampleSchool()
	for (const day of [25, 28, 15]) {
		await loadFiles(world, students(`s0705,O‘rinov Bekzod,7-A,2027-01-${day}`))
		expect(staysIn(world, "s0705")).toEqual([
			`2026 7-B 2026-09-02..2027-01-${day - 1}`,
			`2026 7-A 2027-01-${day}..`,
		])
	}
	await logLesson(world, await world.as("t.math"), "2027-01-18", { s0705: 5 })
	const { tally, notes } = await loadFiles(world, students("s0705,O‘rinov Bekzod,7-A,2027-01-25"))
	expect(tally.size).toBe(0)
	expect(notes.join()).toContain("first day there stays 2027-01-15")
})

test.each([
	["before next year is loaded", [students("n1,Valiyev Umid,7-A,2027-09-02")], [NEXT_YEAR]],
	[
		"and listed again with next year",
		[students("n1,Valiyev Umid,7-B,2027-09-06")],
		[{ ...NEXT_YEAR, ...students("n1,Valiyev Umid,7-A,") }],
	],
	["after next year is loaded", [NEXT_YEAR, students("n1,Valiyev Umid,7-A,2027-09-02")], []],
])("a child admitted in May %s is in no class until September", async (_when, inMay, inAugust) => {
	const world = await sampleSchool(MAY)
	for (const files of inMay) await loadFiles(world, files)
	for (const name of ["7-A", "7-B"])
		await sendOfficeAnnouncement(world.school, name, { title: "Trip", body: "On Friday" })
	await logLesson(
		world,
		await world.as("t.math"),
		"2027-05-10",
		{},
		{ homework: "No. 5", homeworkEditedAt: MAY.now },
	)
	const child = await world.as("n1")
	const read = async (path) => (await child.get(path)).body
	expect(
		await Promise.all(["/me", "/diary", "/timetable", "/notifications", "/announcements"].map(read)),
	).toMatchObject([
		{ classGroupId: null, className: null },
		{ lessons: [] },
		{ slots: [] },
		{ notifications: [] },
		{ announcements: [] },
	])

	world.setTime("2027-08-20T04:00:00Z")
	for (const files of inAugust) await loadFiles(world, files)
	world.setTime(SEPTEMBER)
	expect(staysIn(world, "n1")).toEqual(["2027 7-A 2027-09-02.."])
	expect(await lessonsOn(child, "2027-09-02")).toMatchObject([
		{ subjectName: "Art", classGroupId: (await read("/me")).classGroupId },
	])
})

test("a student left out of the new year is named, and is in no class once it begins", async () => {
	const world = await sampleSchool(MAY)
	const child = await world.as("s0705")
	const leftOut = "of 7-B are in no class in the year 2027: O‘rinov Bekzod (s0705)."
	expect((await loadFiles(world, NEXT_YEAR)).notes.join()).toContain(leftOut)
	expect((await child.get("/me")).body.className).toBe("7-B")
	world.setTime(SEPTEMBER)
	expect([(await child.get("/me")).body.className, (await child.get("/timetable")).body.slots]).toEqual([
		null,
		[],
	])

	world.setTime("2027-09-06T04:00:00Z")
	const { notes } = await loadFiles(world, {
		"students.csv": "name,class,until\nO‘rinov Bekzod,7-B,2027-09-03",
	})
	expect(notes.join()).not.toContain(leftOut)
	expect((await child.get("/me")).body.code).toBe("revoked")
})

test("a promoted student who leaves gives up next year's place, if confirmed", async () => {
	const world = await sampleSchool(MAY)
	await loadFiles(world, NEXT_YEAR)
	const files = { "students.csv": "username,name,class,until\ns0701,Aliyev Jasur,7-A,2027-05-20" }
	await expect(loadFiles(world, files)).rejects.toThrow("loses their place in 8-A from 2027-09-02")
	await loadFiles(world, files, { confirm: true })
	expect([world.user("s0701").activeUntil, ...staysIn(world, "s0701")]).toEqual([
		"2027-05-20",
		"2026 7-A 2026-09-02..2027-05-20",
	])
})
