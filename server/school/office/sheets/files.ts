import { readdir, readFile, stat } from "node:fs/promises"
import { basename, extname, join } from "node:path"
import { MINUTE, toInstant } from "@school-diary/core"
import { detect } from "chardet"
import { parse } from "csv-parse/sync"
import readWorkbook from "read-excel-file/node"
import type { Problems } from "../problems"
import { findHeader, HEADER_DEPTH, sheetCalled } from "./header"
import { SHEET_NAMES, type SheetName } from "./layouts"

/** One sheet's cells as text, titles and empty rows included. */
export interface Table {
	source: string
	sheet: SheetName
	rows: string[][]
}

const FILE_LIMIT_MB = 20
const SEPARATORS = [",", ";", "\t"]
const SHEET_FILE = /\.(csv|tsv|xlsx)$/i
/** Hidden files, and the lock files of an open spreadsheet. */
const NOT_A_DOCUMENT = /^[.~]/
const UNKNOWN_NAME = `The name does not say which sheet this is. Call it one of: ${SHEET_NAMES.join(", ")}.`

function readSeparated(sheet: SheetName, bytes: Buffer): string[][] {
	const text = new TextDecoder(detect(bytes) ?? undefined).decode(bytes)
	const options = {
		relax_column_count: true,
		relax_quotes: true,
		ltrim: true,
		record_delimiter: ["\r\n", "\n", "\r"],
	}
	// The separator is the one that brings out the sheet's header.
	const fit = SEPARATORS.map(
		(delimiter) =>
			findHeader(sheet, parse(text, { ...options, delimiter, quote: false, to: HEADER_DEPTH })).known,
	)
	return parse(text, { ...options, delimiter: SEPARATORS[fit.indexOf(Math.max(...fit))] })
}

function textOfCell(value: unknown): string {
	if (typeof value === "number") return String(Number(value.toPrecision(15)))
	if (!(value instanceof Date)) return String(value ?? "")
	// A workbook keeps a time of day as a fraction of a day around the year 1900.
	const moment = toInstant(Math.round(value.getTime() / MINUTE) * MINUTE)
	return moment < "1905" ? moment.slice(11, 16) : moment.slice(0, 10)
}

async function readOneFile(path: string, problems: Problems): Promise<Table[]> {
	if (!SHEET_FILE.test(path))
		throw new Error("Only CSV and XLSX files can be loaded. Save it as one of those.")
	if ((await stat(path)).size > FILE_LIMIT_MB * 2 ** 20)
		throw new Error(`The file is over the limit of ${FILE_LIMIT_MB} MB.`)
	const ofFile = sheetCalled(basename(path, extname(path)))
	if (extname(path).toLowerCase() !== ".xlsx") {
		if (!ofFile) throw new Error(UNKNOWN_NAME)
		return [{ source: path, sheet: ofFile, rows: readSeparated(ofFile, await readFile(path)) }]
	}
	const tabs = (await readWorkbook(await readFile(path))).filter((tab) => tab.data.length > 0)
	return tabs.flatMap((tab) => {
		const source = `${path}, sheet "${tab.sheet}"`
		const sheet = sheetCalled(tab.sheet) ?? ofFile
		if (!sheet) problems.add({ source }, UNKNOWN_NAME)
		return sheet ? [{ source, sheet, rows: tab.data.map((row) => row.map(textOfCell)) }] : []
	})
}

async function sheetFilesIn(folder: string): Promise<string[]> {
	const names = (await readdir(folder)).filter(
		(name) => /\.(csv|tsv|xlsx?|ods)$/i.test(name) && !NOT_A_DOCUMENT.test(name),
	)
	if (names.length === 0) throw new Error("The folder has no CSV or XLSX file.")
	return names.sort().map((name) => join(folder, name))
}

/** The tables in files, and in folders of files. */
export async function readTables(paths: readonly string[], problems: Problems): Promise<Table[]> {
	const tables: Table[] = []
	for (const path of paths) {
		try {
			const isFolder = (await stat(path)).isDirectory()
			tables.push(
				...(isFolder
					? await readTables(await sheetFilesIn(path), problems)
					: await readOneFile(path, problems)),
			)
		} catch (error) {
			problems.add({ source: path }, error instanceof Error ? error.message : String(error))
		}
	}
	return tables
}
