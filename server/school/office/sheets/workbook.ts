import type { CellObject, Range, WorkBook, WorkSheet } from "@e965/xlsx"
import { MINUTE, toInstant } from "@school-diary/core"
import { BadValue } from "../problems"
import { fileTexts } from "../texts/files"
import { CELL_LIMIT, expandedSize, MB } from "./limits"
import { addressOf, type Cells, type Mark } from "./table"

export interface Tab extends Cells {
	name: string
	skippedAs?: "hiddenTab" | "chartTab" | "remarksTab"
}

type ReadCell = (cell: CellObject) => [text: string, mark?: Mark]

const XLSX_SIGNATURE = "504b0304"
const XLS_SIGNATURE = "d0cf11e0"
const MINUTES_A_DAY = 24 * 60
/** A number format such as 00000 or "A-"0000. */
const ZERO_PADDED = /^(?=.*00)[^#?.,%]*$/
/** A spreadsheet keeps 15 digits of a number. */
const DIGITS = 15

function momentOf(days: number, dayZero: string): string {
	const moment = toInstant(Date.parse(dayZero) + Math.round(days * MINUTES_A_DAY) * MINUTE)
	// A time of day is kept as a fraction of one of the calendar's first days.
	return days < 3 ? moment.slice(11, 16) : moment.slice(0, 10)
}

function cellReader(isDateFormat: (format: string) => boolean, dayZero: string): ReadCell {
	return ({ t: type, v: value, w: shown, f: formula, z }) => {
		if (type === "e") return [shown ?? "#N/A"]
		// SheetJS gives 0 for a formula that was saved without its result.
		if (formula && (type === "z" || value === 0)) return ["0", "uncomputed"]
		if (typeof value !== "number") return [String(value ?? "").trim()]
		const format = String(z ?? "")
		if (value >= 0 && value < 3e6 && isDateFormat(format)) return [momentOf(value, dayZero), "date"]
		if (Math.abs(value) >= 10 ** DIGITS) return [String(value), "rounded"]
		if (shown && Number.isInteger(value) && ZERO_PADDED.test(format)) return [shown]
		return [String(Number(value.toPrecision(DIGITS)))]
	}
}

/** Counts a file's cells as they are met, since a stray one far from the rest makes a vast table. */
class Allowance {
	private left = CELL_LIMIT

	spend(count: number, tab: string, cell: string): void {
		this.left -= count
		if (this.left < 0) throw new BadValue(fileTexts.reachesTooFar({ tab, cell, limit: CELL_LIMIT }))
	}
}

function readTab(name: string, sheet: WorkSheet, readCell: ReadCell, allowance: Allowance): Tab {
	const filled: string[][] = []
	const marks: Mark[][] = []
	let [width, widest] = [0, ""]
	// The arrays are sparse, and `forEach` passes over their holes.
	;(sheet["!data"] as CellObject[][] | undefined)?.forEach((cells, row) =>
		cells.forEach((cell, column) => {
			const [text, mark] = readCell(cell)
			if (!text) return
			;(filled[row] ??= [])[column] = text
			if (mark) (marks[row] ??= [])[column] = mark
			if (column >= width) [width, widest] = [column + 1, addressOf(row, column)]
		}),
	)
	const lowest = addressOf(filled.length - 1, (filled.at(-1)?.length ?? 1) - 1)
	allowance.spend(filled.length * width, name, [...new Set([lowest, widest])].join(", "))

	function spread({ s: first, e: last }: Range): void {
		const text = filled[first.r]?.[first.c]
		if (!text) return
		const [height, right] = [Math.min(last.r + 1, filled.length) - first.r, Math.min(last.c + 1, width)]
		// A row with nothing of its own stays empty.
		filled.slice(first.r, first.r + height).forEach((cells, down) => {
			const ofRow = (marks[first.r + down] ??= [])
			cells[first.c] = text
			if (down > 0) ofRow[first.c] = marks[first.r]?.[first.c] ?? "below"
			for (let column = first.c + 1; column < right; column++) [cells[column], ofRow[column]] = ["", "beside"]
		})
	}
	sheet["!merges"]?.forEach(spread)

	const rows = Array.from(filled, (cells?: string[]) =>
		cells ? Array.from({ length: width }, (_, column) => cells[column] ?? "") : [],
	)
	return { name, rows, marks }
}

/** The tabs of an XLSX or XLS file. */
export async function readWorkbook(bytes: Buffer): Promise<Tab[]> {
	const signature = bytes.toString("hex", 0, 4)
	if (signature !== XLSX_SIGNATURE && signature !== XLS_SIGNATURE)
		throw new BadValue(fileTexts.notAWorkbook())
	// Loaded late, so that the other commands start without it.
	const sheetjs = await import("@e965/xlsx")
	if (signature === XLS_SIGNATURE) sheetjs.set_cptable(await import("@e965/xlsx/dist/cpexcel.full.mjs"))

	let book: WorkBook
	try {
		const size = signature === XLSX_SIGNATURE ? await expandedSize(bytes) : bytes.length
		// Some formulas without a result come only as stubs, but so would a million formatted rows.
		book = sheetjs.read(bytes, { dense: true, cellNF: true, cellHTML: false, sheetStubs: size < 20 * MB })
	} catch (error) {
		throw error instanceof BadValue ? error : new BadValue(fileTexts.notAWorkbook())
	}

	const dayZero = book.Workbook?.WBProps?.date1904 ? "1904-01-01" : "1899-12-30"
	const readCell = cellReader(sheetjs.SSF.is_date, dayZero)
	const allowance = new Allowance()
	return book.SheetNames.map((name, index): Tab => {
		const sheet = book.Sheets[name]
		if (book.Workbook?.Sheets?.[index]?.Hidden) return { name, rows: [], skippedAs: "hiddenTab" }
		if (!sheet) throw new BadValue(fileTexts.damagedTab({ tab: name }))
		if (sheet["!type"] === "chart") return { name, rows: [], skippedAs: "chartTab" }
		return readTab(name, sheet, readCell, allowance)
	})
}
