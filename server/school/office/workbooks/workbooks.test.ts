import { join } from "node:path"
import { read } from "@e965/xlsx"
import { LOCALES } from "@school-diary/core"
import { describe, expect, test } from "vitest"
import { openSchool } from "../../../plumbing/context"
import { loadFiles, logLesson } from "../../../testing/actions"
import { sampleSchool, scratchFolder } from "../../../testing/eachTest"
import { loadPaths, loadTables } from "../../../testing/loading"
import { holdOn } from "../../tuition/ledger"
import { invoices, payments } from "../../tuition/tables"
import { finalsGrid, historyGrid, paymentsGrid } from "../exports"
import { word } from "../phrases"
import { LAYOUTS, SHEET_NAMES } from "../sheets/layouts"
import { readWorkbook } from "../sheets/workbook"
import { writeSpreadsheet } from "../spreadsheet"
import { headingOf } from "../texts/headings"
import { schoolRecords } from "./schoolRecords"
import { fitWithin, schoolWorkbook } from "./schoolWorkbook"
import { templateWorkbook } from "./template"

const STORED = [
	...[
		"nameplate",
		"quarters",
		"bells",
		"class_groups",
		"days_off",
		"enrolments",
		"timetable_slots",
		"finals",
		"invoices",
	].map((table) => `* from ${table}`),
	"id, username, role, display_name, locale, active_until from users",
	"id, start, subject_id, teacher_id, room, planned_teacher_id, cancelled_at is null from lessons where not retired",
]
const contentsOf = ({ db }) =>
	STORED.map((query) => db.$client.prepare(`select ${query}`).raw().all().map(String).sort())

/** The sample school after a spring of changes, with its next year loaded. */
async function livedSchool() {
	const world = await sampleSchool()
	const { db } = world.school
	await logLesson(world, await world.as("t.math"), "2027-01-18", { s0701: 5 })
	const invoice = db.select().from(invoices).get()
	db.insert(payments)
		.values({
			id: "p",
			orderId: "p",
			invoiceId: invoice.id,
			provider: "payme",
			amountTiyin: invoice.amountTiyin,
			status: "paid",
			createdAt: 1,
			paidAt: 1,
		})
		.run()
	expect(holdOn(world.school, invoice)).toBe("paid")
	await loadFiles(world, {
		"bells.csv": "shift,period,start,end,from\n1,1,08:20,09:05,01.03.2027",
		"teachers.csv": "username,name,until\n007,Umarov Olim,01.03.2027",
		"students.csv":
			"username,name,class,groups,from,until\ns0701,Aliyev Jasur,7-B,,01.02.2027,\ns0703,Семёнов Артём,7-A,eng1,,10.02.2027",
		"timetable.csv": "class,weekday,period,subject,teacher,room,from\n7-B,Sat,1,=Chess,t.math,1-2,05.04.2027",
	})
	world.setTime("2027-05-10T05:00:00Z")
	await loadFiles(world, {
		"terms.csv": "year,term,start,end\n2027,1,02.09.2027,03.11.2027",
		"classes.csv": "year,class,shift\n2027,8-A,1\n2027,7-A,2",
		"students.csv":
			"username,name,class,from\ns0701,Aliyev Jasur,8-A,02.09.2027\n,Nazarova Zilola,7-A,02.09.2027",
		"timetable.csv": "class,weekday,period,subject,teacher,from\n8-A,Mon,1,Matematika,t.math,02.09.2027",
		"finals.csv": "year,term,username,subject,grade\n2026,year,s0701,Matematika,5",
	})
	return world
}

describe.each(LOCALES)("in %s", (language) => {
	test("the exported school imports with no change, and builds the same school in an empty folder", async () => {
		const world = await livedSchool()
		for (const now of ["2027-05-11T05:00:00Z", "2027-10-01T05:00:00Z"]) {
			world.setTime(now)
			const files = { "school.xlsx": (await schoolWorkbook(world.school, language)).bytes }
			expect((await loadFiles(world, files)).changes).toEqual([])
			const school = openSchool(":memory:", { clock: world.school.clock })
			await loadFiles({ school }, files)
			expect(contentsOf(school)).toEqual(contentsOf(world.school))
		}
	}, 60_000)

	test("the template loads nothing, whatever its file is called, and keeps identifiers as text", async () => {
		const bytes = await templateWorkbook(language)
		expect((await loadFiles(await sampleSchool(), { "students.xlsx": bytes })).changes).toEqual([])
		const { Sheets, SheetNames } = read(bytes, { cellNF: true, sheetStubs: true })
		const students = Sheets[SheetNames[1 + SHEET_NAMES.indexOf("students")]]
		expect(students.B1.v).toBe({ en: "name", ru: "ФИО", uz: "F.I.Sh." }[language])
		expect([students.A2.z, students.H1500.z]).toEqual(["@", "@"])
	})

	test("the examples make a school, once they are copied to their tabs", async () => {
		const [{ rows }] = await readWorkbook(await templateWorkbook(language))
		const gaps = [...rows.keys()].filter((row) => rows[row].length === 0)
		const tables = SHEET_NAMES.map((sheet, at) => ({
			source: sheet,
			sheet,
			rows: rows.slice(gaps[at], gaps[at + 1]),
		}))
		const school = openSchool(":memory:", { clock: () => Date.parse("2026-08-25") })
		const { tally } = await loadTables(
			school,
			tables.filter(({ sheet }) => sheet !== "renames"),
		)
		expect(tally.get("students")).toEqual({ added: 2 })
	})

	test.each(["out.xlsx", "finals.csv"])("exported averages in %s load back as finals", async (name) => {
		const { school } = await sampleSchool()
		const [keys, first] = finalsGrid(school, {})
		const file = join(scratchFolder(), name)
		await writeSpreadsheet(file, "finals", [keys, first.with(-1, 4)], language)
		expect([...(await loadPaths(school, [file])).tally]).toEqual([["final grades", { added: 1 }]])
	})
})

test("every column that we write has a heading in each language", async () => {
	const { school } = await sampleSchool()
	const exported = [finalsGrid(school, {}), historyGrid(school.db, ""), paymentsGrid(school)].flatMap(
		([keys]) => keys,
	)
	const keys = [...exported, ...Object.values(LAYOUTS).flatMap(({ columns }) => Object.keys(columns))]
	expect(keys.filter((key) => headingOf(key) === key)).toEqual([])
})

test("a school too large to load back loses its oldest finals, and says so", async () => {
	const records = schoolRecords((await sampleSchool()).school.db)
	const recent = records.finals
	records.finals = [...Array(1000).fill({ year: 2025 }), ...recent]
	expect(word(fitWithin(5000, records), "en")).toContain("grades of 2025 are left out")
	expect(records.finals).toEqual(recent)
})
