import { columnHeaded, HEADER_DEPTH, type Header } from "./header"
import type { SheetName } from "./layouts"
import type { Entry } from "./list"
import { textAt, type Table } from "./table"

interface Line {
	key: string
	label: string
	row: number
	valueAt: number | undefined
}

export function labelledLines(sheet: SheetName, rows: readonly string[][]): Line[] {
	if (sheet !== "school") return []
	return rows.slice(0, HEADER_DEPTH).flatMap((cells, row) => {
		const [labelAt = 0, valueAt, ...others] = [...cells.keys()].filter((at) => cells[at])
		const label = cells[labelAt] ?? ""
		const key = columnHeaded(sheet, label)
		return key && others.length === 0 ? [{ key, label, row, valueAt }] : []
	})
}

/** The school's one row where it is written as a form: each label starts a line, with its value beside it. */
export function labelledEntries(table: Table, header: Header): Entry[] | undefined {
	const { sheet, source, rows } = table
	const lines = labelledLines(sheet, rows)
	if (lines.length === 0 || header.known > 1) return undefined
	const filled = lines.filter((line) => line.valueAt !== undefined)
	const byKey = new Map([...lines, ...filled].map((line) => [line.key, line]))
	// One label with lines below it is rather a header.
	const isForm = byKey.size > 1 || filled[0]?.row === rows.findLastIndex((cells) => cells.some(Boolean))
	if (!isForm || filled.some((line) => byKey.get(line.key) !== line)) return undefined

	function textOf(key: string): string | undefined {
		const line = byKey.get(key)
		return line && (line.valueAt === undefined ? "" : textAt(table, line.row, line.valueAt))
	}
	const headings = Object.fromEntries([...byKey].map(([key, line]) => [key, line.label]))
	return [{ place: { source, headings }, textOf }]
}
