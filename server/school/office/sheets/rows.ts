import { isDeepStrictEqual } from "node:util"
import { BadValue, type Place, type Problems } from "../problems"
import { cellTexts } from "../texts/cells"
import { headingOf } from "../texts/headings"
import { listTexts } from "../texts/lists"
import { yesOrNo } from "./cells"
import { slashOrderOf, type SlashOrder } from "./dates"
import { findHeader } from "./header"
import { labelledEntries } from "./labelled"
import { LAYOUTS, SHEET_NAMES, type Column, type Layout, type SheetName } from "./layouts"
import { listEntries, type Entry } from "./list"
import { tidyCell, type Table } from "./table"
import { findClassRow, wallEntries } from "./wall"

type Columns<Name extends SheetName> = (typeof LAYOUTS)[Name]["columns"]

export type Row<Name extends SheetName> = { place: Place } & {
	[Key in keyof Columns<Name>]: Columns<Name>[Key] extends Column<infer Value> ? Value : never
}
export type Sheets = { [Name in SheetName]: Row<Name>[] }

type LooseRow = { place: Place } & Record<string, unknown>

function readEntry(
	{ columns }: Layout,
	{ place, textOf }: Entry,
	dateOrder: SlashOrder,
	problems: Problems,
): LooseRow[] {
	const row: LooseRow = { place }
	const results = Object.entries(columns).map(([key, { need, read, unless }]) => {
		function readCell(): void {
			const text = textOf(key)
			if (text) row[key] = read(text, dateOrder)
			else if (unless && yesOrNo(textOf(unless) || "no")) row[key] = ""
			else if (need === "required") throw new BadValue(cellTexts.emptyCell())
			else if (text === "") row[key] = null
		}
		return problems.attempt(place, readCell, key)
	})
	return results.every(Boolean) ? [row] : []
}

function readRows(table: Table, dateOrder: SlashOrder, problems: Problems): LooseRow[] {
	const header = findHeader(table.sheet, table.rows)
	const classRow = findClassRow(table, header)
	const entries =
		classRow === undefined
			? (labelledEntries(table, header) ?? listEntries(table, header, problems))
			: wallEntries(table, classRow, problems)
	return entries.flatMap((entry) => readEntry(LAYOUTS[table.sheet], entry, dateOrder, problems))
}

/** Drops a row that repeats an earlier one, and objects to one that contradicts it. */
function distinctRows({ key, columns }: Layout, rows: LooseRow[], problems: Problems): LooseRow[] {
	const byKey = new Map<string | LooseRow, LooseRow>()
	for (const row of rows) {
		// Two such rows may be namesakes, so neither is dropped.
		if (key.includes("username") && !row.username) {
			byKey.set(row, row)
			continue
		}
		const identity = JSON.stringify(key.map((column) => row[column])).toLowerCase()
		const first = byKey.get(identity) ?? row
		byKey.set(identity, first)
		const differing = Object.keys(columns).find(
			(column) => !key.includes(column) && !isDeepStrictEqual(first[column], row[column]),
		)
		if (differing)
			problems.add(
				row.place,
				listTexts.contradicts({
					row: first.place.row ?? null,
					source: first.place.source,
					columns: key.map(headingOf),
				}),
				differing,
			)
	}
	return [...byKey.values()]
}

/** Every sheet's rows as typed values. A row with a problem is left out. */
export function readSheets(untidy: readonly Table[], problems: Problems): Sheets {
	const tables = untidy.map((table) => ({ ...table, rows: table.rows.map((row) => row.map(tidyCell)) }))
	const dateOrder = slashOrderOf(tables.flatMap((table) => table.rows.flat()))
	const sheets = SHEET_NAMES.map((sheet) => {
		const rows = tables
			.filter((table) => table.sheet === sheet)
			.flatMap((table) => readRows(table, dateOrder, problems))
		return [sheet, distinctRows(LAYOUTS[sheet], rows, problems)]
	})
	return Object.fromEntries(sheets) as Sheets
}
