import { dateSchema } from "@school-diary/core"
import { BadValue } from "../problems"
import { cellTexts } from "../texts/cells"

/** How dates with slashes are to be read. A spreadsheet saves them either way, by the computer's language. */
export type SlashOrder = "dayFirst" | "monthFirst" | "unknown"

const MONTHS = [
	"jan|янв|yan",
	"feb|фев|fev",
	"mar|мар",
	"apr|апр",
	"may|ма[йя]",
	"jun|июн|iyun",
	"jul|июл|iyul",
	"aug|авг|avg",
	"sep|сен|sen",
	"oct|окт|okt",
	"nov|ноя|noy",
	"dec|дек|dek",
].map((starts) => new RegExp(`^(${starts})`, "i"))
const SLASHED = /^(\d{1,2})\/(\d{1,2})\/\d{2,4}\b/
const TIME_OR_YEAR_WORD = /[T ]\d{1,2}:\d{2}(:[\d.]+)?( ?[AP]M|Z|\+0[05]:?00)?$|[ -]?(г|года|y|yil)\.?$/i

/** The order that the cells themselves show, by a day past the 12th. */
export function slashOrderOf(cells: readonly string[]): SlashOrder {
	const slashed = cells.map((cell) => SLASHED.exec(cell)).filter((match) => match !== null)
	const dayFirst = slashed.some((match) => Number(match[1]) > 12)
	const monthFirst = slashed.some((match) => Number(match[2]) > 12)
	if (dayFirst === monthFirst) return "unknown"
	return dayFirst ? "dayFirst" : "monthFirst"
}

function isMonthFirst(text: string, first: string, second: string, known: SlashOrder): boolean {
	if (!SLASHED.test(text) || Number(first) === Number(second)) return /^\p{L}/u.test(first)
	const order = known === "unknown" ? slashOrderOf([text]) : known
	if (order === "unknown") throw new BadValue(cellTexts.ambiguousDate({ text }))
	return order === "monthFirst"
}

export function parseDate(text: string, order: SlashOrder): string {
	const parts = text
		.replace(TIME_OR_YEAR_WORD, "")
		.split(/[\s./,-]+/)
		.filter(Boolean)
	const [first = "", second = "", third = ""] = parts
	const dayAndMonth = isMonthFirst(text, first, second, order)
		? { day: second, month: first }
		: { day: first, month: second }
	const { year, month, day } = /^\d{4}$/.test(first)
		? { year: first, month: second, day: third }
		: { year: third, ...dayAndMonth }
	const monthNumber = /^\d+$/.test(month) ? month : String(MONTHS.findIndex((name) => name.test(month)) + 1)
	const date = `${year.length === 2 ? `20${year}` : year}-${monthNumber.padStart(2, "0")}-${day.padStart(2, "0")}`
	if (parts.length !== 3 || !date.startsWith("20") || !dateSchema.safeParse(date).success) {
		throw new BadValue(cellTexts.notADate({ text }))
	}
	return date
}
