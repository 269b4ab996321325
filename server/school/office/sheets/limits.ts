import { fromBufferPromise } from "yauzl"
import { BadValue } from "../problems"
import { fileTexts } from "../texts/files"

export const MB = 2 ** 20
const FILE_LIMIT_MB = 20
const EXPANDED_LIMIT_MB = 200
/** For one file. A tab counts from A1 to its last filled row and column. */
export const CELL_LIMIT = 2_000_000

export function checkFileSize(size: number): void {
	if (size > FILE_LIMIT_MB * MB) throw new BadValue(fileTexts.fileTooLarge({ limit: FILE_LIMIT_MB }))
}

export function checkCellCount(count: number): void {
	if (count > CELL_LIMIT) throw new BadValue(fileTexts.tooManyCells({ limit: CELL_LIMIT }))
}

const FILLED_CELL = /<\/(\w+:)?c>/g
const LINKED_RANGE = /<(?:\w+:)?hyperlink\s[^<>]*?\bref=["']([^"'<>]+)/g
const LONGEST_TAG = 10_000

/** The cells that reading this XML would make. SheetJS makes one for each that a link covers, even an empty one. */
async function cellsIn(xml: string): Promise<number> {
	let count = xml.match(FILLED_CELL)?.length ?? 0
	for (const [, range = ""] of xml.matchAll(LINKED_RANGE)) {
		const { s: first, e: last } = (await import("@e965/xlsx")).utils.decode_range(range)
		const covered = Math.abs((last.r - first.r + 1) * (last.c - first.c + 1))
		if (covered > CELL_LIMIT) throw new BadValue(fileTexts.linkTooWide({ range, limit: CELL_LIMIT }))
		count += covered
	}
	return count
}

/** Measures an XLSX file as a stream, and refuses one that is over a limit before it is held in memory. */
export async function expandedSize(bytes: Buffer): Promise<number> {
	const archive = await fromBufferPromise(bytes)
	let [size, cells, isWorkbook] = [0, 0, false]
	for await (const entry of archive.eachEntry()) {
		size += entry.uncompressedSize
		if (size > EXPANDED_LIMIT_MB * MB)
			throw new BadValue(fileTexts.expandsTooFar({ limit: EXPANDED_LIMIT_MB }))
		isWorkbook ||= entry.fileName.startsWith("xl/")
		let openTag = ""
		// The stream fails once an entry outgrows the size that it declared.
		for await (const chunk of await archive.openReadStreamPromise(entry)) {
			const xml = openTag + (chunk as Buffer).toString("latin1")
			const end = xml.lastIndexOf(">") + 1
			openTag = xml.slice(end, end + LONGEST_TAG)
			cells += await cellsIn(xml.slice(0, end))
			checkCellCount(cells)
		}
	}
	if (!isWorkbook) throw new BadValue(fileTexts.notAWorkbook())
	return size
}
