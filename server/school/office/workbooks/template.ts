import type { Locale } from "@school-diary/core"
import { word } from "../phrases"
import { SHEET_NAMES } from "../sheets/layouts"
import { cellsOf, toWorkbook } from "../spreadsheet"
import { cellWords, exampleTexts as example } from "../texts/exports"
import { headingOf, sheetNames } from "../texts/headings"
import { gridOf, withSpareRows, type Records } from "./records"

const ofClass = { class: example.className() }
const monday = { ...ofClass, weekday: cellWords.monday() }

const EXAMPLES: Records = {
	school: [{ schoolName: example.school(), address: "https://diary.example.uz" }],
	terms: [
		{ year: 2026, term: 1, start: "2026-09-02", end: "2026-11-03" },
		{ year: 2026, term: 2, start: "2026-11-10", end: "2026-12-27" },
	],
	bells: [
		{ shift: 1, period: 1, start: "08:30", end: "09:15" },
		{ shift: 1, period: 2, start: "09:25", end: "10:10" },
	],
	teachers: [
		{ username: "t001", name: example.teacher(), locale: "uz" },
		{ name: example.otherTeacher(), locale: "ru" },
	],
	classes: [{ year: 2026, ...ofClass, shift: 1, homeroom: example.teacher() }],
	"days-off": [{ date: "2026-10-01" }, { date: "2026-10-02", ...ofClass }],
	students: [
		{ username: "00123", name: example.student(), ...ofClass, groups: "1" },
		{ name: example.otherStudent(), ...ofClass, groups: "2", from: "2026-11-10" },
	],
	timetable: [
		{ ...monday, period: 1, subject: example.maths(), teacher: "t001", room: "204" },
		{
			...monday,
			period: 2,
			subject: example.computing(),
			teacher: example.teacher(),
			room: "301",
			group: "1",
		},
		{
			...monday,
			period: 2,
			subject: example.computing(),
			teacher: example.otherTeacher(),
			room: "302",
			group: "2",
		},
	],
	substitutions: [
		{ date: "2026-09-14", ...ofClass, period: 1, teacher: example.otherTeacher() },
		{ date: "2026-09-21", ...ofClass, period: 1, cancelled: cellWords.yes() },
	],
	finals: [{ year: 2026, term: 1, username: "00123", subject: example.maths(), grade: 5 }],
	invoices: [
		{ number: "0001", username: "00123", title: example.invoice(), amount: 4_500_000, due: "2026-09-10" },
	],
	renames: [{ kind: headingOf("subject"), old: example.misspeltMaths(), new: example.maths() }],
}

/** An empty tab for each sheet. The examples stand on a tab of their own, which `import` never reads. */
export function templateWorkbook(language: Locale): Promise<Buffer> {
	const examples = SHEET_NAMES.flatMap((sheet) => [
		[],
		[{ value: word(sheetNames[sheet](), language), fontSize: 14 }],
		...cellsOf(gridOf(sheet, EXAMPLES[sheet]), language),
	])
	return toWorkbook(
		[
			["examples", [[word(example.notice(), language)], ...examples]],
			...SHEET_NAMES.map((sheet) => [sheet, cellsOf(withSpareRows(gridOf(sheet, [])), language)] as const),
		],
		language,
	)
}
