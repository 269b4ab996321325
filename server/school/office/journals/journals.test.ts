import { readFileSync } from "node:fs"
import { read, utils } from "@e965/xlsx"
import { DAY, needsCompleting } from "@school-diary/core"
import { describe, expect, test } from "vitest"
import { loadFiles, logLesson, saveOf, syncAll } from "../../../testing/actions"
import { sampleSchool } from "../../../testing/eachTest"
import { ART, inClass, TIMETABLE_OF_7A } from "../../../testing/inClass"
import { classNamed } from "../classNamed"
import { finalsGrid } from "../exports"
import { worded } from "../spreadsheet"
import { journalCsv, journalOfTerm, journalWorkbook } from "./journalFile"
import { countLateChanges, listLateChanges } from "./lateChanges"
import { reportCards } from "./reportCards"
import { classesWithoutFinals } from "./termResults"
import { termSpan } from "./termSpan"
import { unfinishedGrid, unfinishedLogs, unfinishedTallies } from "./unfinished"

const ABSENT = { attendance: "absent" }
const journalOf = ({ school }, name, choice = {}, language = "en") =>
	journalOfTerm(school, classNamed(school, name), termSpan(school, choice), language)
const lateChanges = ({ school }) => listLateChanges(school.db, { limit: 9, offset: 0 })

/** s0701 has a 5 and an absence in 7-A, moves on the 14th, and has a 2 in 7-B. */
async function afterAMove() {
	const world = await sampleSchool()
	const teacher = await world.as("t.math")
	await logLesson(world, teacher, "2027-01-11", { s0701: 5, s0702: { attendance: "late", grade: 4 } })
	await logLesson(world, teacher, "2027-01-12", { s0701: ABSENT }, { topic: "=1+1", homework: "№ 7" })
	await loadFiles(world, {
		"students.csv": "username,name,class,groups,from\ns0701,Aliyev Jasur,7-B,,2027-01-14",
	})
	const [, inNewClass] = (await teacher.get("/diary?date=2027-01-15")).body.lessons
	await teacher.put(`/lessons/${inNewClass.id}/log`, saveOf(world, { s0701: 2 }))
	return world
}

describe("unfinished logs", () => {
	test("are those of each teacher's phone, and say what they lack", async () => {
		const world = await sampleSchool()
		const teacher = await world.as("t.math")
		const all = { s0701: 5, s0702: 4, s0703: 3 }
		await logLesson(world, teacher, "2027-01-11", all, { topic: "Done" })
		await logLesson(world, teacher, "2027-01-12", all)
		await logLesson(world, teacher, "2027-01-13", {}, { topic: "Planned" })
		await logLesson(world, teacher, "2027-01-14", { s0701: 5 }, { topic: "Half" })
		await loadFiles(world, { "substitutions.csv": "date,class,period,cancelled\n2027-01-15,7-A,1,yes" })

		const backlogs = unfinishedLogs(world.school)
		expect(backlogs).toHaveLength(5)
		for (const { teacher, logs } of backlogs) {
			expect(unfinishedLogs(world.school, teacher.id)).toEqual([{ teacher, logs }])
			expect(unfinishedTallies(world.school).filter((one) => one.teacher.id === teacher.id)).toMatchObject([
				{ count: logs.length, earliest: logs[0].date },
			])
			const { views } = await syncAll(await world.as(teacher.username))
			const onPhone = Object.keys(views)
				.flatMap((key) => (key.startsWith("day:") ? views[key].lessons : []))
				.filter((lesson) => needsCompleting(lesson, views["calendar:"].quarters, world.school.clock()))
			const when = ({ date, start }) => date + start
			expect(logs.map(when)).toEqual(onPhone.map(when).sort())
		}
		const rows = worded(unfinishedGrid(world.school), "en").filter(
			(row) => row[1] === "t.math" && row[4] === "7-A",
		)
		expect(rows.map((row) => `${row[2]} ${row[7]}`)).toEqual([
			"2027-01-12 Topic",
			"2027-01-13 Attendance",
			"2027-01-14 Some students’ attendance",
			"2027-01-16 Topic and attendance",
			"2027-01-18 Topic and attendance",
		])
	})

	test.each(["2026-08-20", "2027-01-05"])("there are none on %s, outside every quarter", async (now) => {
		expect(unfinishedLogs((await sampleSchool({ now })).school)).toEqual([])
	})
})

describe("late changes", () => {
	test("a save made offline on the quarter's last day is listed with what it replaced, once", async () => {
		const { world, save, put } = await inClass("2027-03-20", { now: "2027-03-20T18:59:00Z" })
		await save({ s0701: 2 })
		world.advance(1000)
		const held = saveOf(world, { s0701: { grade: 5, comment: "Retaken" }, s0702: ABSENT }, { baseVersion: 1 })
		expect(lateChanges(world)).toEqual([])
		world.setTime("2027-03-20T19:00:00Z")
		await put(held)
		await put(held)
		expect(lateChanges(world)).toMatchObject([
			{
				save: { isAfterLock: true, isFromFormerTeacher: false },
				teacherName: "Rahimova Dilnoza",
				marks: [
					{ studentName: "Aliyev Jasur", before: { grade: 2 }, after: { grade: 5 } },
					{ before: { attendance: "present" }, after: ABSENT },
				],
				comments: [{ comment: "Retaken" }],
			},
		])
		expect([0, world.school.clock() + 1].map((since) => countLateChanges(world.school.db, since))).toEqual([
			1, 0,
		])
	})

	test("an upgrade finds the saves that had arrived after their quarter's end", async () => {
		const { world, save, put } = await inClass("2027-03-20", { now: "2027-03-20T18:59:59Z" })
		await save({ s0701: 2 })
		const held = saveOf(world, { s0702: 5 }, { baseVersion: 1 })
		world.advance(1000)
		await put(held)
		const migration = new URL("../../../plumbing/database/migrations/0012_late_saves.sql", import.meta.url)
		world.school.db.$client
			.exec("drop index late_saves; alter table saves drop is_after_lock")
			.exec(readFileSync(migration, "utf8"))
		expect(lateChanges(world)).toMatchObject([{ marks: [{ after: { grade: 5 } }] }])
	})

	test("a former teacher's save is listed under their name", async () => {
		const { world, save, substitute } = await inClass()
		await substitute("t.art,,")
		world.advance(DAY)
		await save({ s0701: 4 }, { topic: "Fractions" })
		expect(lateChanges(world)).toMatchObject([
			{
				save: { isAfterLock: false, isFromFormerTeacher: true },
				teacherName: "Rahimova Dilnoza",
				texts: [["topic", "Fractions"]],
			},
		])
	})
})

describe("a class's journal", () => {
	test("has a moved student's marks where they were given, and the family's average where they are now", async () => {
		const world = await afterAMove()
		const left = journalCsv(journalOf(world, "7-A"), "en")
		expect(left).toContain(
			[
				'"7-A · Matematika · Quarter 3, 2026/2027 · Rahimova Dilnoza"',
				"Student,11.01,12.01,13.01,14.01,15.01,16.01,18.01,Average,Missed,Final",
				"Aliyev Jasur (left),5,a,,·,·,·,·,,1,",
				"Yo‘ldosheva Ra’no,4 L,,,,,,,4,0,",
			].join("\n"),
		)
		expect(left).toContain("Matematika,,2027-01-12,1,'=1+1,№ 7,Rahimova Dilnoza")
		expect(left).not.toContain("Qodirova")
		expect(journalCsv(journalOf(world, "7-B"), "en")).toContain("Aliyev Jasur,·,·,·,,2,,,5,3.5,1,")
		const { subjects } = (await (await world.as("s0701")).get("/grades")).body
		expect(subjects.find(({ name }) => name === "Matematika").average).toBe(3.5)
	})

	test("a year's workbook has a tab for each course, whatever it is called, with its quarters and finals", async () => {
		const world = await afterAMove()
		await loadFiles(world, {
			"renames.csv": `kind,old,new\nsubject,English,[Chet]: ingliz/nemis tili va adabiyoti?`,
		})
		const book = read(await journalWorkbook(journalOf(world, "7-A", { term: "year" }), "ru"))
		expect(book.SheetNames).toHaveLength(6)
		const lines = utils.sheet_to_json(book.Sheets["3. Matematika"], { header: 1 })
		expect(lines.filter(([title]) => title?.includes("четверть"))).toHaveLength(3)
		expect([lines[2][0], lines[2].at(-1)]).toEqual(["Aliyev Jasur", 5])
		const topic = Object.values(book.Sheets["Темы и задания"]).find((cell) => cell.v === "=1+1")
		expect([topic.t, topic.f]).toEqual(["s", undefined])
	})

	test("a quarter that has not begun is refused", async () => {
		const world = await sampleSchool()
		expect(() => journalOf(world, "7-A", { term: "q4" })).toThrow("7-A has had no lessons")
	})
})

test("a final is on the sheet of the course's last teacher, and not a substitute's or a predecessor's", async () => {
	const { world, substitute } = await inClass()
	const { school } = world
	await substitute("t.art,,")
	await loadFiles(world, {
		"teachers.csv": "username,name\nt.new,Karimov Olim",
		"timetable.csv": TIMETABLE_OF_7A.replaceAll("t.eng1", "t.new").replace(/,$/gm, ",2027-02-08"),
	})
	const sheetOf = (teacher) =>
		finalsGrid(school, { teacher })
			.slice(1)
			.map((row) => `${row[3]} ${row[5]}`)
	expect(sheetOf("Karimov O.")).toEqual(["s0701 English", "s0703 English"])
	expect(sheetOf("t.eng1")).toEqual([])
	expect(sheetOf("t.art")).toEqual(["s0701", "s0702", "s0703"].map((name) => `${name} ${ART}`))
	expect(["t.new", "t.eng2", "t.art", "t.lang", "t.math"].flatMap(sheetOf).sort()).toEqual(sheetOf().sort())
	expect(() => sheetOf("nobody")).toThrow("nobody")
})

test("a report card has the year's finals so far, and the absences that the family sees", async () => {
	const { school } = await afterAMove()
	const cardsOf = (name, term) =>
		reportCards(school.db, classNamed(school, name).id, termSpan(school, { term }))
	const [card] = cardsOf("7-B", "q3")
	expect(card.subjects.find(({ name }) => name === "Matematika")).toMatchObject({
		average: 3.5,
		finals: { q1: 5 },
	})
	expect(card.terms.map(({ term, absences }) => [term, absences].join())).toEqual(["q1,0", "q2,0", "q3,1"])
	expect(cardsOf("7-A", "q1")[0].displayName).toBe("Aliyev Jasur")
	expect(cardsOf("7-A", "year")[0].terms.at(-1)).toEqual({ term: "year", absences: 0, days: 0, lates: 1 })
	expect(classesWithoutFinals(school.db, termSpan(school, { term: "q1" }))).toMatchObject([{ name: "7-B" }])
})

test("the finals sheet names its term as a clerk would", async () => {
	const { school } = await sampleSchool()
	expect(["q3", "year"].map((term) => worded(finalsGrid(school, { term }), "ru")[1][1])).toEqual([3, "год"])
})
