import { utils, write, type BookType } from "@e965/xlsx"
import { vi } from "vitest"
import { word } from "../school/office/phrases"
import { Problems } from "../school/office/problems"
import { tablesIn } from "../school/office/sheets/files"
import { readSheets } from "../school/office/sheets/rows"

/** A row is its cells, or a text with `|` between them. `merges` are ranges, such as "A1:A2 B1:C1". */
type TabRow = string | unknown[]
type Tab = TabRow[] | { rows: TabRow[]; merges?: string; hidden?: boolean }

export function workbook(tabs: Record<string, Tab>, bookType: BookType = "xlsx", date1904 = false): Buffer {
	const book = utils.book_new()
	book.Workbook = { Sheets: [], WBProps: { date1904 } }
	for (const [name, tab] of Object.entries(tabs)) {
		const { rows, merges, hidden } = Array.isArray(tab) ? { rows: tab } : tab
		const sheet = utils.aoa_to_sheet(
			rows.map((row) => (typeof row === "string" ? row.split("|").map((text) => text || null) : row)),
		)
		sheet["!merges"] = merges?.split(" ").map(utils.decode_range)
		utils.book_append_sheet(book, sheet, name)
		book.Workbook.Sheets.push({ name, Hidden: hidden ? 1 : 0 })
	}
	return write(book, { type: "buffer", bookType })
}

/** What the importer reads in these files, before it looks at the school. */
export async function readFiles(files: Record<string, string | Buffer>) {
	const problems = new Problems()
	const [refusals, doubts, notes] = ["add", "needsConfirming", "note"].map((method) =>
		vi.spyOn(problems, method),
	)
	const tables = []
	for (const [name, content] of Object.entries(files))
		tables.push(...(await tablesIn({ name, bytes: Buffer.from(content) }, problems)))
	const sheets = readSheets(tables, problems)
	const placed = (spy) =>
		spy.mock.calls.map(([{ row }, phrase]) => `${row ?? "file"}: ${word(phrase, "en")}`).join("\n")
	return {
		...sheets,
		refusals: placed(refusals),
		doubts: placed(doubts),
		notes: notes.mock.calls.map(([phrase]) => word(phrase, "en")),
	}
}
