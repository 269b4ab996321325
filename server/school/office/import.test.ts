import { readFileSync } from "node:fs"
import { join } from "node:path"
import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles, logLesson } from "../../testing/actions"
import { sampleSchool, scratchFolder } from "../../testing/eachTest"
import { loadPaths } from "../../testing/loading"
import { SAMPLE_SHEETS } from "../../testing/sampleSchool"
import { finalsGrid } from "./exports"
import { readWorkbook } from "./sheets/workbook"
import { toCsv, writeSpreadsheet } from "./spreadsheet"

const TIMETABLE = "class,weekday,period,subject,teacher,room,group,from\n"

test("loading twice changes nothing, also once a dated change has come into force", async () => {
	const world = await sampleSchool()
	expect((await loadPaths(world.school, [SAMPLE_SHEETS])).tally.size).toBe(0)
	const files = {
		"students.csv":
			"username,name,class,groups,from\ns0701,Aliyev Jasur,7-A,eng1,\ns0701,Aliyev Jasur,7-B,,2027-02-01\ns0702,Yo‘ldosheva Ra’no,7-B,,",
		"timetable.csv": `${readFileSync(join(SAMPLE_SHEETS, "timetable.csv"))}7-B,Mon,4,Music,t.art,1,,2027-02-01`,
	}
	expect([...(await loadFiles(world, files)).tally.keys()]).toEqual(["enrolments", "timetables", "lessons"])
	for (const days of [0, 1, 30]) {
		world.advance(days * DAY)
		expect((await loadFiles(world, files)).tally.size).toBe(0)
	}
})

test("a dry run reports the changes and stores none", async () => {
	const world = await sampleSchool()
	const { tally } = await loadFiles(world, { "teachers.csv": "username,name\nt.new,New" }, { dryRun: true })
	expect([tally.get("teachers"), world.user("t.new")]).toEqual([{ added: 1 }, undefined])
})

test("every problem comes in one run, with file, row, column and cause, and nothing changes", async () => {
	const world = await sampleSchool()
	const failure = await loadFiles(world, {
		"teachers.csv": "username,name\nt.new,Fine Teacher\ns0701,Taken",
		"ученики.csv":
			"Список\n\nЛогин;ФИО;Класс;С\nx1;Первый Ученик;7-В;\nx2;Второй Ученик;7-A;31.02.2027\nx3;;7-A;",
		"timetable.csv": `${TIMETABLE}7-A,Mon,6,Music,t.lang,9,,`,
		"finals.csv": "term,username,subject,grade\n1,s0701,English,6\n2,s0701,English,4\n2,s0701,English,5",
		"invoices.csv": "number,username,title,amount,due\n7,s0701,Fee,4500000,50,2027-02-01",
		"notes.csv": "a,b",
	}).catch((error) => error)

	expect(failure.problems.map((problem) => problem.replace(/^\S*\//, ""))).toEqual([
		expect.stringMatching(/^notes.csv: The name does not say which sheet/),
		expect.stringMatching(/^ученики.csv, row 5, column "С": "31.02.2027" is not a date/),
		'ученики.csv, row 6, column "ФИО": The cell is empty.',
		'finals.csv, row 2, column "grade": "6" is not a whole number from 2 to 5.',
		expect.stringMatching(/^finals.csv, row 4, column "grade": This contradicts row 3/),
		expect.stringMatching(/^invoices.csv, row 2: The row has more cells than the header/),
		'teachers.csv, row 3, column "username": The username "s0701" belongs to a student, Aliyev Jasur, so Taken needs another.',
		expect.stringMatching(/^ученики.csv, row 4, column "Класс": Cyrillic 7-В looks like Latin 7-B/),
		'timetable.csv, row 2, column "teacher": t.lang would have two lessons at once: 7-A at 13:05 in room 9, and 7-B at 13:30 in room 210.',
	])
	expect(world.user("t.new")).toBeUndefined()
})

test.each([
	[
		"classes.csv",
		"year,class,shift\n2026,7-В,1\n2026,8-Б,1\n2026,9-Г,1\n2026,9-Д,1",
		"Cyrillic 7-В looks like Latin 7-B",
	],
	[
		"students.csv",
		"username,name,class,untill\ns0701,Aliyev Jasur,7-A,2027-02-01",
		'The column "untill" is not known',
	],
	["students.csv", "username,class\ns0701,7-A", "The header has no column for: name"],
	[
		"timetable.csv",
		`${TIMETABLE}7-A,Mon,1,Art,t.art,1,,\n7-A,Mon,1,English,t.eng1,2,eng1,`,
		"a lesson for the whole class and one for a group",
	],
	["substitutions.csv", "date,class,period,teacher\n2027-01-18,7-A,2,t.art", "Name the group: eng1 or eng2"],
	[
		"substitutions.csv",
		"date,class,period,group,teacher\n2027-01-18,7-A,2,eng1,t.eng2",
		"t.eng2 already has 7-A at 09:25",
	],
	["terms.csv", "year,term,start,end\n2026,2,2026-11-10,2027-01-12", "ends after q3 of 2026 starts"],
	[
		"terms.csv",
		"year,term,start,end\n2026,3,2027-01-19,2027-03-20",
		"Lessons on 2027-01-18 are already logged",
	],
	["students.xlsx", "not a workbook", "students.xlsx: "],
	["students.csv", Buffer.alloc(21 * 2 ** 20), "over the limit of 20 MB"],
])("%s is refused with its cause (%#)", async (name, content, cause) => {
	const world = await sampleSchool()
	await logLesson(world, await world.as("t.math"), "2027-01-18", { s0701: 5 })
	await expect(loadFiles(world, { [name]: content })).rejects.toThrow(cause)
})

test("a given password is used only when the account is created", async () => {
	const world = await sampleSchool()
	for (const password of ["first-one", "second-one"])
		expect(
			(await loadFiles(world, { "teachers.csv": `username,name,password\nt.new,New,${password}` })).passwords,
		).toEqual([])
	expect(
		(
			await world.clientFor().post("/auth/login", {
				username: "t.new",
				password: "first-one",
				deviceName: "Phone",
				platform: "ios",
			})
		).status,
	).toBe(200)
})

test("a substitution shows what it changed, and the substitute owns the log", async () => {
	const world = await sampleSchool()
	const [lesson] = await lessonsOn(await world.as("s0701"), "2027-02-03")
	expect(lesson).toMatchObject({
		isSubstitution: true,
		teacherName: "Ким Алёна",
		room: "105",
		planned: { subjectName: "Matematika", teacherName: "Rahimova Dilnoza", room: "204" },
	})
	const statusFor = async (username) =>
		(await (await world.as(username)).get(`/lessons/${lesson.id}/log`)).status
	expect([await statusFor("t.art"), await statusFor("t.math")]).toEqual([200, 403])
})

test("a day off can be taken back, and its lessons return with the same ids", async () => {
	const world = await sampleSchool()
	const student = await world.as("s0701")
	const before = await lessonsOn(student, "2027-01-20")
	await loadFiles(world, { "days-off.csv": "date\n20.01.2027" })
	expect(await lessonsOn(student, "2027-01-20")).toEqual([])
	await loadFiles(world, { "days-off.csv": "date,cancelled\n20.01.2027,yes" })
	expect(await lessonsOn(student, "2027-01-20")).toEqual(before)
})

test("exported averages load back as finals", async () => {
	const world = await sampleSchool()
	const folder = scratchFolder()
	await logLesson(world, await world.as("t.math"), "2027-01-18", { s0701: 4 })
	const [header, ...rows] = finalsGrid(world.school, { class: "7a" })
	await writeSpreadsheet(join(folder, "q3.xlsx"), "finals", [
		header,
		...rows.map((row) => [...row.slice(0, -1), row.at(-2)]),
	])
	expect([...(await loadPaths(world.school, [folder])).tally]).toEqual([["final grades", { added: 1 }]])
	expect((await (await world.as("s0701")).get("/finals")).body.finals).toContainEqual(
		expect.objectContaining({ term: "q3", grade: 4 }),
	)
})

test("users' text stays text in a spreadsheet", async () => {
	const folder = scratchFolder()
	expect(toCsv([["=1+1", "@x", "a;=1", 5]])).toBe("\ufeff'=1+1,'@x,\"a;=1\",5\n")
	await writeSpreadsheet(join(folder, "out.xlsx"), "history", [["=1+1"]])
	expect((await readWorkbook(readFileSync(join(folder, "out.xlsx"))))[0].rows).toEqual([["=1+1"]])
})

test("a student whose group is on no timetable of a split class is pointed out", async () => {
	const { notes } = await loadFiles(await sampleSchool(), {
		"students.csv": "username,name,class,groups\nx1,New Pupil,7-A,eng3",
	})
	expect(notes).toEqual(["In none of the groups of 7-A (eng1, eng2): New Pupil."])
})
