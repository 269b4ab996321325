import { stripVTControlCharacters } from "node:util"
import { BadValue } from "../problems"
import { cellTexts } from "../texts/cells"
import type { SheetName } from "./layouts"

/** What a workbook says of a cell beyond its text. `beside` and `below` cells are merged into a neighbour. */
export type Mark = "date" | "rounded" | "uncomputed" | "beside" | "below"

/** Cells as text, titles and empty rows included. A merged cell's text stands in its first column, on each row. */
export interface Cells {
	rows: string[][]
	marks?: (Mark | undefined)[][]
}

export interface Table extends Cells {
	source: string
	sheet: SheetName
	/** The class that the tab or the file is named for. */
	className?: string
}

/** The errors of a formula, as English and Russian spreadsheets show them. */
const FORMULA_ERROR = /^(#(N\/A|Н\/Д|[\p{Lu}/0_]+[!?]|#{2,})|Err:\d+)$/u

/** These would make two names that look alike differ. The joiner stays, since emoji need it. */
const UNSEEN = /(?!\u200d)\p{Cf}|(?!\s)\p{Cc}/gu

export function columnLetters(column: number): string {
	const last = String.fromCharCode(65 + (column % 26))
	return column < 26 ? last : columnLetters(Math.floor(column / 26) - 1) + last
}

export function addressOf(row: number, column: number): string {
	return `${columnLetters(column)}${row + 1}`
}

/** A cell's text, unless a formula left it with no value to trust. */
export function textAt({ rows, marks }: Cells, row: number, column: number): string {
	const text = rows[row]?.[column] ?? ""
	if (marks?.[row]?.[column] === "uncomputed")
		throw new BadValue(cellTexts.uncomputed({ cell: addressOf(row, column) }))
	if (FORMULA_ERROR.test(text))
		throw new BadValue(cellTexts.formulaError({ cell: addressOf(row, column), text }))
	return text
}

/** A lone dash is how people type "nothing", and our own exports put ' before a text that looks like a formula. */
export function tidyCell(cell: string): string {
	return stripVTControlCharacters(cell)
		.normalize()
		.replace(UNSEEN, "")
		.trim()
		.replace(/^\p{Pd}+$|^'(?=[=+@-])/u, "")
}
