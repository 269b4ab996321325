import { LAYOUTS, type SheetName } from "../sheets/layouts"
import type { Grid, Value } from "../spreadsheet"

export type SheetRecord<Name extends SheetName> = Partial<
	Record<keyof (typeof LAYOUTS)[Name]["columns"], Value>
>
/** Rows to write for each sheet that `import` knows, by the columns' keys. */
export type Records = { [Name in SheetName]: SheetRecord<Name>[] }

/** Empty rows that carry the columns' formats, for the office to type in. */
const SPARE_ROWS = 2000

export function gridOf(sheet: SheetName, records: Partial<Record<string, Value>>[]): Grid {
	const keys = Object.keys(LAYOUTS[sheet].columns)
	return [keys, ...records.map((record) => keys.map((key) => record[key] ?? null))]
}

export function withSpareRows(grid: Grid): Grid {
	return [...grid, ...Array.from({ length: SPARE_ROWS }, () => [])]
}
