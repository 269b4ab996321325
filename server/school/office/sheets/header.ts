import { headingOf, spellingsOf } from "../texts/headings"
import { LAYOUTS, SHEET_NAMES, type Layout, type SheetName } from "./layouts"
import { fold, vocabulary } from "./words"

export interface Header {
	index: number
	/** Our column for each of the file's; undefined for one that we do not know. */
	columns: (string | undefined)[]
	known: number
}

/** How far down a header may stand, below titles and empty rows. */
export const HEADER_DEPTH = 30

/** These stand on either side of `name`, which is then the given name. */
const NAME_PARTS = [
	["surname", "surname|last name|family name|фамилия|familiya|familiyasi|фамилияси"],
	["patronymic", "patronymic|middle name|отчество|otasining ismi|sharifi|отасининг исми|шарифи"],
] as const

const EXTRAS = vocabulary<"rowNumber" | "personal">([
	["rowNumber", "№|#|n|no|nr|№ п/п|n п/п|п/п|номер|t/r|т/р|tartib raqami|row|index"],
	["personal", "birth date|date of birth|birthday|dob|дата рождения|год рождения|д.р."],
	["personal", "tug‘ilgan sana|tug‘ilgan sanasi|tug‘ilgan yili|tug‘ilgan kuni|туғилган санаси|туғилган йили"],
	["personal", "sex|gender|пол|jins|jinsi|жинси"],
	["personal", "phone|phone number|telephone|tel|телефон|тел|номер телефона|телефон родителей"],
	["personal", "telefon|telefoni|telefon raqami|телефон рақами"],
	["personal", "address|адрес|домашний адрес|адрес проживания|manzil|manzili|yashash manzili|манзили"],
])

const REMARK = /\((so.?m|с[уў]м|uzs|полностью|to.?liq)\)/iu
/** As in "Ф.И.О. ученика" and "O‘quvchining F.I.Sh.", once folded. */
const WHOSE =
	/^(students?|pupils?|teachers?|(oquvchi|oqituvchi)(ning)?|(ўқувчи|ўқитувчи)(нинг)?)|(ученика|учащегося|учащихся|обучающегося|ребенка|учителя|преподавателя)$/

const KEYS_BY_HEADING = new Map(
	SHEET_NAMES.map((sheet) => {
		const { columns }: Layout = LAYOUTS[sheet]
		const own = Object.entries(columns).map(
			([key, { headings }]) => [key, `${spellingsOf(headingOf(key))}|${headings}`] as const,
		)
		return [sheet, vocabulary<string>(columns.name ? [...own, ...NAME_PARTS] : own)]
	}),
)

/** Our column for a heading. */
export function columnHeaded(sheet: SheetName, heading: string): string | undefined {
	const keys = KEYS_BY_HEADING.get(sheet)
	const folded = fold(heading.replace(REMARK, ""))
	return keys?.get(folded) ?? keys?.get(folded.replace(WHOSE, ""))
}

/** The kind of a column that schools keep in their lists and that we have no use for. */
export function extraHeaded(heading: string): "rowNumber" | "personal" | undefined {
	return EXTRAS.get(fold(heading).replace(WHOSE, ""))
}

export function headerAt(sheet: SheetName, rows: readonly string[][], index: number): Header {
	const columns = (rows[index] ?? []).map((heading) => columnHeaded(sheet, heading))
	return { index, columns, known: new Set(columns.filter(Boolean)).size }
}

/** The first of the top rows that names the most of the sheet's columns. */
export function findHeader(sheet: SheetName, rows: readonly string[][]): Header {
	return Array.from({ length: HEADER_DEPTH }, (_, index) => headerAt(sheet, rows, index)).reduce(
		(best, header) => (header.known > best.known ? header : best),
	)
}
