import { LAYOUTS, SHEET_NAMES, type SheetName } from "./layouts"
import { fold, vocabulary } from "./words"

export interface Header {
	index: number
	/** Our column for each of the file's; undefined for one that we do not know. */
	columns: (string | undefined)[]
	known: number
}

/** How far down a header may stand, below titles and empty rows. */
export const HEADER_DEPTH = 30

const SHEETS_BY_NAME = [
	...vocabulary(SHEET_NAMES.map((sheet) => [sheet, `${sheet}|${LAYOUTS[sheet].names}`])),
]

/** The sheet that a name such as "Ученики 2026 (2)" stands for, if it stands for just one. */
export function sheetCalled(name: string): SheetName | undefined {
	const within = SHEETS_BY_NAME.filter(([spelling]) => fold(name).includes(spelling))
	// "Расписание звонков" is the bells, though it holds the timetable's name.
	const whole = within.filter(
		([spelling]) => !within.some(([longer]) => longer !== spelling && longer.includes(spelling)),
	)
	return new Set(whole.map(([, sheet]) => sheet)).size === 1 ? whole[0]?.[1] : undefined
}

/** The first of the top rows that names the most of the sheet's columns. */
export function findHeader(sheet: SheetName, rows: readonly string[][]): Header {
	const byHeading = vocabulary(
		Object.entries(LAYOUTS[sheet].columns).map(([key, { headings }]) => [key, `${key}|${headings}`]),
	)
	let best: Header = { index: 0, columns: [], known: 0 }
	for (const [index, row] of rows.slice(0, HEADER_DEPTH).entries()) {
		const columns = row.map((heading) => byHeading.get(fold(heading.replace(/\((so.?m|с[уў]м|uzs)\)/iu, ""))))
		const known = new Set(columns.filter(Boolean)).size
		if (known > best.known) best = { index, columns, known }
	}
	return best
}
