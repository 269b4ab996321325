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

/** Measures an XLSX file as a stream, and refuses one that is over a limit before it is held in memory. */
export async function expandedSize(bytes: Buffer): Promise<number> {
	const archive = await fromBufferPromise(bytes)
	let [size, cells, isWorkbook] = [0, 0, false]
	for await (const entry of archive.eachEntry()) {
		size += entry.uncompressedSize
		if (size > EXPANDED_LIMIT_MB * MB)
			throw new BadValue(fileTexts.expandsTooFar({ limit: EXPANDED_LIMIT_MB }))
		isWorkbook ||= entry.fileName.startsWith("xl/")
		// The stream fails once an entry outgrows the size that it declared.
		for await (const chunk of await archive.openReadStreamPromise(entry)) {
			cells += (chunk as Buffer).toString("latin1").match(/<\/(\w+:)?c>/g)?.length ?? 0
			checkCellCount(cells)
		}
	}
	if (!isWorkbook) throw new BadValue(fileTexts.notAWorkbook())
	return size
}
