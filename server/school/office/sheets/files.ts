import { readdir, readFile, stat } from "node:fs/promises"
import { basename, extname, join } from "node:path"
import { BadValue, type Problems } from "../problems"
import { fileTexts } from "../texts/files"
import { sheetNames } from "../texts/headings"
import { classesIn, isClassName } from "./classTitles"
import { findHeader } from "./header"
import { labelledLines } from "./labelled"
import { SHEET_NAMES, type SheetName } from "./layouts"
import { checkFileSize } from "./limits"
import { readSeparated } from "./separated"
import { isExamplesTab, sheetOf } from "./sheetNames"
import type { Table } from "./table"
import { readWorkbook, type Tab } from "./workbook"

export type { Table }

/** A file as it was uploaded or read. Its name may be a path. */
export interface OfficeFile {
	name: string
	bytes: Buffer
}

const WORKBOOK = /\.xls[xm]?$/i
const SEPARATED = /\.(csv|tsv|txt)$/i
/** With ODS, so that one is refused rather than passed over. */
const IN_A_FOLDER = /\.(csv|tsv|xls[xm]?|ods)$/i
/** Hidden files, and the lock files of an open spreadsheet. */
const NOT_A_DOCUMENT = /^[.~]/

async function tabsOf({ name, bytes }: OfficeFile, stem: string): Promise<Tab[]> {
	checkFileSize(bytes.length)
	if (WORKBOOK.test(name)) return readWorkbook(bytes)
	if (!SEPARATED.test(name)) throw new BadValue(fileTexts.unknownFormat())
	function fit(top: string[][]): number {
		const sheet: SheetName = sheetOf("", stem, top) ?? "students"
		const classes = Math.max(0, ...top.map((row) => row.filter(isClassName).length))
		return findHeader(sheet, top).known + classes + labelledLines(sheet, top).length
	}
	return [{ name: "", rows: await readSeparated(bytes, fit) }]
}

async function orProblem(source: string, problems: Problems, read: () => Promise<Table[]>): Promise<Table[]> {
	try {
		return await read()
	} catch (error) {
		const { syscall, code = "" } = error as NodeJS.ErrnoException
		if (error instanceof BadValue) problems.add({ source }, error.phrase)
		else if (!syscall) throw error
		else problems.add({ source }, code === "ENOENT" ? fileTexts.noSuchFile() : fileTexts.unreadable({ code }))
		return []
	}
}

/** A tab of loose lines, such as a read-me, that names no sheet, class or column. */
function holdsOnlyRemarks({ name, rows }: Tab): boolean {
	if (rows.length === 0 || rows.some((row) => row.filter(Boolean).length > 1)) return false
	return !sheetOf(name, "", rows) && SHEET_NAMES.every((sheet) => findHeader(sheet, rows).known === 0)
}

/** Remarks are skipped only beside a table, so that a file with no header at all is still refused. */
function skippingRemarks(tabs: Tab[]): Tab[] {
	const kept = tabs.map((tab): Tab =>
		holdsOnlyRemarks(tab) ? { name: tab.name, rows: [], skippedAs: "remarksTab" } : tab,
	)
	return kept.some((tab) => tab.rows.length > 0) ? kept : tabs
}

/** The tables in one file. */
export function tablesIn(file: OfficeFile, problems: Problems): Promise<Table[]> {
	const stem = basename(file.name, extname(file.name)).normalize()
	function tableOf({ name, skippedAs, ...cells }: Tab): Table[] {
		const source = name ? `${file.name} [${name}]` : file.name
		if (skippedAs) problems.note(fileTexts[skippedAs]({ source }))
		if (name && (cells.rows.length === 0 || isExamplesTab(name))) return []
		const sheet = sheetOf(name, stem, cells.rows)
		if (!sheet) {
			problems.add({ source }, fileTexts.unknownSheet({ names: SHEET_NAMES.map((key) => sheetNames[key]()) }))
			return []
		}
		const className = [classesIn(name), classesIn(stem)].find((named) => named.length === 1)?.[0]
		return [{ source, sheet, className, ...cells }]
	}
	return orProblem(file.name, problems, async () =>
		skippingRemarks(await tabsOf(file, stem)).flatMap(tableOf),
	)
}

async function tablesAt(path: string, problems: Problems): Promise<Table[]> {
	const entry = await stat(path)
	if (!entry.isDirectory()) {
		checkFileSize(entry.size)
		return tablesIn({ name: path, bytes: await readFile(path) }, problems)
	}
	const names = (await readdir(path)).filter((name) => IN_A_FOLDER.test(name) && !NOT_A_DOCUMENT.test(name))
	if (names.length === 0) throw new BadValue(fileTexts.emptyFolder())
	return readTables(
		names.sort().map((name) => join(path, name)),
		problems,
	)
}

/** The tables in files, and in folders of files. */
export async function readTables(paths: readonly string[], problems: Problems): Promise<Table[]> {
	const tables: Table[] = []
	for (const path of paths) tables.push(...(await orProblem(path, problems, () => tablesAt(path, problems))))
	return tables
}
