import { BadValue, type Problems } from "../problems"
import { headingOf } from "../texts/headings"
import { listTexts } from "../texts/lists"
import { extraHeaded, type Header } from "./header"
import { LAYOUTS, type Column, type Layout } from "./layouts"
import { columnLetters, type Table } from "./table"

const MOST_NAMED = 12
const HEADING_LENGTH = 60

/** The columns that will not be read. One with no heading counts once it holds more than row numbers. */
function skippedColumns({ rows, marks }: Table, header: Header): { name: string; isExtra: boolean }[] {
	const body = rows.slice(header.index + 1).filter((cells) => cells.filter(Boolean).length > 1)
	return (rows[header.index] ?? []).flatMap((heading, at) => {
		if (header.columns[at] || marks?.[header.index]?.[at] === "beside") return []
		if (heading)
			return [{ name: `"${heading.slice(0, HEADING_LENGTH)}"`, isExtra: Boolean(extraHeaded(heading)) }]
		const holdsValues = body.some((cells) => !/^(\d+\.?)?$/.test(cells[at] ?? ""))
		return holdsValues ? [{ name: columnLetters(at), isExtra: false }] : []
	})
}

/** Refuses a header that lacks a column or has one twice, and names what it skips. `given` come from elsewhere. */
export function checkColumns(table: Table, header: Header, given: string[], problems: Problems): void {
	const { columns }: Layout = LAYOUTS[table.sheet]
	const present = [...header.columns, ...given]
	const missing = (wanted: Column<unknown>["need"]): string[] =>
		Object.entries(columns)
			.filter(
				([key, { need, unless = key }]) =>
					need === wanted && !present.includes(key) && !present.includes(unless),
			)
			.map(([key]) => key)

	if (missing("required").length > 0)
		throw new BadValue(listTexts.missingColumns({ columns: missing("required").map(headingOf) }))
	const twice = header.columns.find((key, index) => key && header.columns.indexOf(key) !== index)
	if (twice) throw new BadValue(listTexts.columnTwice({ column: headingOf(twice) }))

	const { source } = table
	const skipped = skippedColumns(table, header)
	const unknown = skipped.filter((column) => !column.isExtra)
	const namesOf = (some: typeof skipped): string[] => some.slice(0, MOST_NAMED).map((column) => column.name)
	if (skipped.length > 0) problems.note(listTexts.skippedColumns({ source, columns: namesOf(skipped) }))
	if (unknown.length > 0 && missing("optional").length > 0) {
		problems.needsConfirming(
			{ source, row: header.index + 1 },
			listTexts.unknownColumns({ columns: namesOf(unknown), meant: missing("optional").map(headingOf) }),
		)
	}
}
