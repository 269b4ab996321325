import type { Locale } from "@school-diary/core"
import type { School } from "../../../plumbing/context"
import type { Phrase } from "../phrases"
import { LAYOUTS, SHEET_NAMES } from "../sheets/layouts"
import { CELL_LIMIT } from "../sheets/limits"
import { cellsOf, toWorkbook } from "../spreadsheet"
import { exportTexts } from "../texts/exports"
import { gridOf, withSpareRows, type Records } from "./records"
import { schoolRecords } from "./schoolRecords"

function cellCount(records: Records): number {
	return SHEET_NAMES.reduce(
		(sum, sheet) => sum + (records[sheet].length + 1) * Object.keys(LAYOUTS[sheet].columns).length,
		0,
	)
}

/** Leaves out the oldest years' finals until `import` would take the file, and returns a note of each. */
export function fitWithin(limit: number, records: Records): Phrase[] {
	const notes: Phrase[] = []
	while (cellCount(records) > limit && records.finals[0]) {
		const { year = null } = records.finals[0]
		records.finals = records.finals.filter((final) => final.year !== year)
		notes.push(exportTexts.finalsLeftOut({ year }))
	}
	return notes
}

/** The school as a workbook that imports with no change. It holds no passwords, logs or payments. */
export async function schoolWorkbook(
	{ db }: School,
	language: Locale,
): Promise<{ bytes: Buffer; notes: Phrase[] }> {
	const records = db.transaction(() => schoolRecords(db))
	const notes = fitWithin(CELL_LIMIT, records)
	const tabs = SHEET_NAMES.map(
		(sheet) => [sheet, cellsOf(withSpareRows(gridOf(sheet, records[sheet])), language)] as const,
	)
	return { bytes: await toWorkbook(tabs, language), notes }
}
