import { writeFile } from "node:fs/promises"
import { extname } from "node:path"
import { stringify } from "csv-stringify/sync"
import writeWorkbook from "write-excel-file/node"
import { LAYOUTS, SHEET_NAMES } from "./sheets/layouts"

/** A header row, then the data. */
export type Grid = (string | number | null)[][]

/** With a byte order mark for Excel, and with nothing that a spreadsheet would run as a formula. */
export function toCsv(grid: Grid): string {
	return stringify(grid, { bom: true, escape_formulas: true, quoted_match: /[;\t]/ })
}

function toWorkbook(grids: [name: string, grid: Grid][]): Promise<Buffer> {
	return writeWorkbook(
		grids.map(([sheet, data]) => ({
			sheet,
			data,
			stickyRowsCount: 1,
			columns: data[0]?.map(() => ({ width: 20 })),
		})),
	).toBuffer()
}

/** Never over an existing file, which may be a sheet that the office has filled in. */
function writeNew(file: string, content: string | Buffer): Promise<void> {
	return writeFile(file, content, { flag: "wx", mode: 0o600 })
}

export async function writeSpreadsheet(file: string, name: string, grid: Grid): Promise<void> {
	const format = extname(file).toLowerCase()
	if (format !== ".csv" && format !== ".xlsx") throw new Error("The file's name must end in .xlsx or .csv.")
	await writeNew(file, format === ".csv" ? toCsv(grid) : await toWorkbook([[name, grid]]))
}

export async function writeTemplate(file: string): Promise<void> {
	if (extname(file).toLowerCase() !== ".xlsx") throw new Error("The file's name must end in .xlsx.")
	await writeNew(
		file,
		await toWorkbook(SHEET_NAMES.map((sheet) => [sheet, [Object.keys(LAYOUTS[sheet].columns)]])),
	)
}
