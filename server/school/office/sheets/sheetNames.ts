import { sheetNames, spellingsOf } from "../texts/headings"
import { classesIn, isClassName } from "./classTitles"
import { findHeader, HEADER_DEPTH } from "./header"
import { LAYOUTS, SHEET_NAMES, type SheetName } from "./layouts"
import { fold, vocabulary } from "./words"

function byName(sheets: SheetName[]): Map<string, SheetName> {
	return vocabulary(
		sheets.map((sheet) => [sheet, `${spellingsOf(sheetNames[sheet]())}|${LAYOUTS[sheet].names}`]),
	)
}

/** Any of a school's files may have "school" in its name, so that word alone decides nothing. */
const SCHOOL_WORDS = byName(["school"])
const SHEETS_BY_NAME = [...byName(SHEET_NAMES.filter((sheet) => sheet !== "school"))]
const EXAMPLES = vocabulary([[true, spellingsOf(sheetNames.examples())]])

function sheetsCalled(name: string): SheetName[] {
	const folded = fold(name)
	const within = SHEETS_BY_NAME.filter(([spelling]) => folded.includes(spelling))
	// "Расписание звонков" is the bells, though it holds the timetable's name.
	const whole = within.filter(
		([spelling]) => !within.some(([longer]) => longer !== spelling && longer.includes(spelling)),
	)
	return [...new Set(whole.map(([, sheet]) => sheet))]
}

/** The sheet that a name such as "Ученики 2026 (2)" stands for, if it stands for just one. */
export function sheetCalled(name: string): SheetName | undefined {
	const [sheet, another] = sheetsCalled(name)
	return another ? undefined : sheet
}

/** The template's tab of examples, which is never loaded. */
export function isExamplesTab(name: string): boolean {
	return EXAMPLES.has(fold(name))
}

function otherSheetOf(tab: string, file: string, rows: readonly string[][]): SheetName | undefined {
	const named = sheetCalled(tab) ?? sheetCalled(file)
	if (named) return named === "classes" && isClassName(tab) ? "students" : named

	const top = rows.slice(0, HEADER_DEPTH).map((row) => row.filter(Boolean))
	const firstOfTable = top.findIndex((row) => row.length > 1)
	const titles = top.slice(0, firstOfTable < 0 ? 1 : firstOfTable).flat()
	const names = [tab, file, ...titles]
	const [sheet, another] = new Set(names.flatMap(sheetsCalled))
	if (sheet) return another ? undefined : sheet
	// What is named only for a class is that class's list.
	return names.some((name) => classesIn(name).length > 0) ? "students" : undefined
}

/** Whether the name speaks of the school, and the headings are the school sheet's as much as any other's. */
function isAboutSchool(name: string, rows: readonly string[][]): boolean {
	if (![...SCHOOL_WORDS.keys()].some((spelling) => fold(name).includes(spelling))) return false
	const { known } = findHeader("school", rows)
	return known > 0 && SHEET_NAMES.every((sheet) => findHeader(sheet, rows).known <= known)
}

/** Which sheet a table is: by its tab's name, or else its file's, or else the titles above it. */
export function sheetOf(tab: string, file: string, rows: readonly string[][]): SheetName | undefined {
	if (isAboutSchool(tab, rows)) return otherSheetOf(tab, "", rows) ?? "school"
	const mayBeSchool = isAboutSchool(file, rows) || SCHOOL_WORDS.has(fold(tab || file))
	return otherSheetOf(tab, file, rows) ?? (mayBeSchool ? "school" : undefined)
}
