import { isDeepStrictEqual } from "node:util"
import { BadValue, type Place, type Problems } from "../problems"
import { yesOrNo } from "./cells"
import { slashOrderOf, type SlashOrder } from "./dates"
import type { Table } from "./files"
import { findHeader, type Header } from "./header"
import { LAYOUTS, SHEET_NAMES, type Column, type Layout, type SheetName } from "./layouts"

type Columns<Name extends SheetName> = (typeof LAYOUTS)[Name]["columns"]

export type Row<Name extends SheetName> = { place: Place } & {
	[Key in keyof Columns<Name>]: Columns<Name>[Key] extends Column<infer Value> ? Value : never
}
export type Sheets = { [Name in SheetName]: Row<Name>[] }

type LooseRow = { place: Place } & Record<string, unknown>

const TOTAL_ROW = /^(total|итого|всего|jami):?$/i

/** A lone dash is how people type "nothing", and our own exports put ' before a text that looks like a formula. */
function tidyCell(cell: string): string {
	return cell
		.normalize()
		.replace(/(?!\u200d)\p{Cf}/gu, "")
		.trim()
		.replace(/^\p{Pd}$|^'(?=[=+@-])/u, "")
}

function checkHeader({ columns }: Layout, header: Header, headings: string[]): void {
	const missing = (need: Column<unknown>["need"]): string[] =>
		Object.keys(columns).filter(
			(key) =>
				columns[key]?.need === need &&
				!header.columns.includes(key) &&
				!header.columns.includes(columns[key].unless ?? key),
		)
	const unknown = headings.filter((heading, index) => !header.columns[index] && /\p{L}{3}/u.test(heading))
	const twice = header.columns.find((key, index) => key && header.columns.indexOf(key) !== index)
	if (missing("required").length > 0)
		throw new BadValue(`The header has no column for: ${missing("required").join(", ")}.`)
	if (twice) throw new BadValue(`Two columns both mean "${twice}".`)
	if (unknown.length > 0 && missing("optional").length > 0) {
		throw new BadValue(
			`The column "${unknown.join('", "')}" is not known, and may be meant as: ${missing("optional").join(", ")}. Rename or remove it.`,
		)
	}
}

function readRows({ source, sheet, rows }: Table, dateOrder: SlashOrder, problems: Problems): LooseRow[] {
	const layout: Layout = LAYOUTS[sheet]
	const header = findHeader(sheet, rows)
	const headingRow = rows[header.index] ?? []
	if (!problems.attempt({ source, row: header.index + 1 }, () => checkHeader(layout, header, headingRow)))
		return []
	const headings = Object.fromEntries(
		header.columns.flatMap((key, index) => (key ? [[key, headingRow[index]]] : [])),
	)

	return rows.flatMap((cells, index) => {
		const isEmpty = !cells.some((cell, at) => cell && header.columns[at])
		const isTotal =
			TOTAL_ROW.test(cells.find(Boolean) ?? "") && cells.filter((cell) => /\p{L}/u.test(cell)).length === 1
		if (index <= header.index || isEmpty || isTotal || isDeepStrictEqual(cells, headingRow)) return []
		const row: LooseRow = { place: { source, row: index + 1, headings } }
		if (cells.slice(headingRow.length).some(Boolean)) {
			problems.add(
				row.place,
				"The row has more cells than the header. A value that holds the separator needs quotes.",
			)
			return []
		}
		const results = Object.entries(layout.columns).map(([key, { need, read, unless }]) => {
			const text = cells[header.columns.indexOf(key)]
			const readCell = (): void => {
				if (text) row[key] = read(text, dateOrder)
				else if (unless && yesOrNo(cells[header.columns.indexOf(unless)] || "no")) row[key] = ""
				else if (need === "required") throw new BadValue("The cell is empty.")
				else if (key in headings) row[key] = null
			}
			return problems.attempt(row.place, readCell, key)
		})
		return results.every(Boolean) ? [row] : []
	})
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
				`This contradicts row ${first.place.row} of ${first.place.source}, which has the same ${key.join(", ")}.`,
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
