import { writeFile } from "node:fs/promises"
import { extname } from "node:path"
import { dateSchema, type Locale, type Term } from "@school-diary/core"
import { stringify } from "csv-stringify/sync"
import type { Cell, Sheet } from "write-excel-file/node"
import { word, type Phrase } from "./phrases"
import { BadValue } from "./problems"
import { cellWords, exportTexts } from "./texts/exports"
import { headingOf, sheetNames } from "./texts/headings"

export type Value = string | number | null | Phrase
/** A row of the columns' keys, then the data. */
export type Grid = Value[][]
export type TabName = keyof typeof sheetNames
type Tab = readonly [name: TabName, cells: Cell[][]]

/** Unless these are formatted as text, a spreadsheet turns 007 into 7 and 1-2 into a date. */
const TEXT_COLUMNS =
	"username password teacher homeroom class group groups room number invoice title old new schoolName".split(
		" ",
	)
const DATE_COLUMNS = ["date", "start", "end", "from", "until", "due", "settled", "refunded"]
const BOLD = { fontWeight: "bold" } as const

/** With a byte order mark for Excel, and with nothing that a spreadsheet would run as a formula. */
export function toCsv(rows: (string | number | null)[][]): string {
	return stringify(rows, { bom: true, escape_formulas: true, quoted_match: /[;\t]/ })
}

/** A term as a clerk would type it. */
export function termCell(term: Term): Value {
	return term === "year" ? cellWords.year() : Number(term.slice(1))
}

export function worded([keys = [], ...rows]: Grid, language: Locale): (string | number | null)[][] {
	return [keys.map((key) => headingOf(String(key))), ...rows].map((row) =>
		row.map((value) => (value && typeof value === "object" ? word(value, language) : value)),
	)
}

function cellOf(key: string, value: string | number | null): Cell {
	if (TEXT_COLUMNS.includes(key)) return { type: String, format: "@", value: String(value ?? "") }
	const isDate = value && DATE_COLUMNS.includes(key) && dateSchema.safeParse(value).success
	return isDate ? { value: new Date(value), format: "dd.mm.yyyy" } : value
}

export function cellsOf(grid: Grid, language: Locale): Cell[][] {
	const [keys = []] = grid
	const [headings = [], ...rows] = worded(grid, language)
	return [
		headings.map((heading) => ({ value: String(heading), ...BOLD })),
		...rows.map((row) => keys.map((key, at) => cellOf(String(key), row[at] ?? null))),
	]
}

export async function workbookOf(tabs: Sheet<Buffer>[]): Promise<Buffer> {
	const { default: writeWorkbook } = await import("write-excel-file/node")
	return writeWorkbook(tabs).toBuffer()
}

export function toWorkbook(tabs: Tab[], language: Locale): Promise<Buffer> {
	return workbookOf(
		tabs.map(([name, data]) => ({
			sheet: word(sheetNames[name](), language),
			data,
			stickyRowsCount: 1,
			columns: data
				.reduce((widest, row) => (row.length > widest.length ? row : widest))
				.map(() => ({ width: 22 })),
		})),
	)
}

/** Never over an existing file, which may be a sheet that the office has filled in. */
async function writeNew(file: string, content: string | Buffer): Promise<void> {
	await writeFile(file, content, { flag: "wx", mode: 0o600 }).catch((error: NodeJS.ErrnoException) => {
		throw error.code === "EEXIST" ? new BadValue(exportTexts.fileExists({ file })) : error
	})
}

/** Writes the format that the file's name asks for. */
export async function writeAsNamed(
	file: string,
	make: { csv: () => string; xlsx: () => Promise<Buffer> },
): Promise<void> {
	const format = extname(file).toLowerCase().slice(1)
	if (format !== "csv" && format !== "xlsx") throw new BadValue(exportTexts.notXlsxOrCsv())
	await writeNew(file, await make[format]())
}

export function writeSpreadsheet(
	file: string,
	name: TabName,
	grid: Grid,
	language: Locale = "en",
): Promise<void> {
	return writeAsNamed(file, {
		csv: () => toCsv(worded(grid, language)),
		xlsx: () => toWorkbook([[name, cellsOf(grid, language)]], language),
	})
}

export async function writeXlsx(file: string, workbook: Buffer): Promise<void> {
	if (extname(file).toLowerCase() !== ".xlsx") throw new BadValue(exportTexts.notXlsx())
	await writeNew(file, workbook)
}
