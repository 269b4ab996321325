import { CsvError, parse } from "csv-parse/sync"
import { BadValue } from "../problems"
import { fileTexts } from "../texts/files"
import { HEADER_DEPTH } from "./header"
import { CELL_LIMIT, checkCellCount } from "./limits"

const ENCODINGS = ["ascii", "UTF-8", "UTF-16", "windows-1251"]
const SEPARATORS = [",", ";", "\t"]
const TOP_LENGTH = 50_000
const OPTIONS = {
	relax_column_count: true,
	relax_quotes: true,
	ltrim: true,
	record_delimiter: ["\r\n", "\n", "\r"],
}

/** The rows of a CSV file, split by the separator under which its top rows `fit` best. */
export async function readSeparated(bytes: Buffer, fit: (top: string[][]) => number): Promise<string[][]> {
	const { chardet } = await import("jschardet")
	const { legacyHookDecode } = await import("@exodus/bytes/encoding-lite.js")
	const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1 })
	if (!encoding) throw new BadValue(fileTexts.notText())
	// The web's "decode", which unlike `TextDecoder` takes UTF-16's byte order from its mark.
	const text = legacyHookDecode(bytes, encoding)

	const fits = SEPARATORS.map((delimiter) =>
		fit(parse(text.slice(0, TOP_LENGTH), { ...OPTIONS, delimiter, quote: false, to: HEADER_DEPTH })),
	)
	const delimiter = SEPARATORS[fits.indexOf(Math.max(...fits))]
	checkCellCount(text.trimEnd().split(new RegExp(`\r\n|[\r\n${delimiter}]`), CELL_LIMIT + 1).length)
	try {
		return parse(text.trimEnd(), { ...OPTIONS, delimiter })
	} catch (error) {
		if (!(error instanceof CsvError)) throw error
		throw new BadValue(fileTexts.brokenQuotes({ row: Number(error.records) + 1 }))
	}
}
