import { BadValue, type Place, type Problems } from "../problems"
import { cellTexts } from "../texts/cells"
import { listTexts } from "../texts/lists"
import { CLASS_WORD, classesIn } from "./classTitles"
import { checkColumns } from "./columns"
import { extraHeaded, headerAt, type Header } from "./header"
import { LAYOUTS } from "./layouts"
import { addressOf, textAt, type Table } from "./table"
import { appearance } from "./words"

/** One row of a sheet, not yet typed. `textOf` gives undefined for a column that the file lacks. */
export interface Entry {
	place: Place
	textOf: (key: string) => string | undefined
}

const TOTAL = /^(total|итого|всего|jami|жами)(?!\p{L})/iu
const SIGNATURE =
	/^(кл(ассный|\.) ?рук\p{L}*|директор|завуч|sinf rahbari|синф раҳбари|direktor|homeroom teacher)(?!\p{L})/iu
/** A spreadsheet may turn these into a date or round them, and then what was typed is lost. */
const IDENTIFIERS = ["username", "password", "number"]

function entryAt(table: Table, header: Header, place: Place, row: number, className?: string): Entry {
	const { marks } = table
	function cellOf(key: string): string | undefined {
		const at = header.columns.indexOf(key)
		if (at < 0) return undefined
		const mark = marks?.[row]?.[at]
		if ((mark === "date" || mark === "rounded") && IDENTIFIERS.includes(key))
			throw new BadValue(cellTexts.notAsTyped({ cell: addressOf(row, at) }))
		let text = textAt(table, row, at)
		// A heading merged over several columns, as ФИО often is, holds them all.
		for (let next = at + 1; marks?.[header.index]?.[next] === "beside"; next++)
			text = `${text} ${textAt(table, row, next)}`.trim()
		return text
	}
	function wholeName(): string | undefined {
		const [surname, given, patronymic] = ["surname", "name", "patronymic"].map(cellOf)
		if (surname === "") throw new BadValue(cellTexts.emptyCell(), "surname")
		if (!given) return given
		const isWhole = given.startsWith(`${surname} `)
		return [!isWhole && surname, given, !given.endsWith(` ${patronymic}`) && patronymic]
			.filter(Boolean)
			.join(" ")
	}
	function textOf(key: string): string | undefined {
		if (key === "name") return wholeName()
		return key === "class" ? (cellOf(key) ?? className) : cellOf(key)
	}
	return { place, textOf }
}

/** The one class that a tab and its titles name. */
function agreedClass(table: Table, titled: string[]): string | undefined {
	const named = [...titled, ...(table.className ? [table.className] : [])]
	if (new Set(named.map(appearance)).size > 1)
		throw new BadValue(listTexts.severalClasses({ classes: [...new Set(named)] }))
	return named.at(-1)
}

/** Walks down a table that has a header and a row for each thing, and maybe a title for each class. */
class ListReader {
	readonly entries: Entry[] = []
	private className: string | undefined
	private headings: Place["headings"]
	/** Lines that are neither a row nor a class's title. One that `matters` is questioned even beside a title. */
	private strays: { row: number; text: string; matters: boolean }[] = []

	constructor(
		private readonly table: Table,
		private header: Header,
		private readonly problems: Problems,
	) {}

	read(): void {
		const { rows, sheet } = this.table
		const { index, columns } = this.header
		const isHeaded = this.problems.attempt(this.placeOf(index), () => {
			if (sheet !== "classes" && "class" in LAYOUTS[sheet].columns && !columns.includes("class")) {
				const titles = rows.slice(0, index).map((cells) => cells.filter(Boolean).join(" "))
				const [below = "", more] =
					rows
						.slice(index + 1)
						.find((cells) => cells.some(Boolean))
						?.filter(Boolean) ?? []
				const firstTitle = more ? [] : classesIn(below, true)
				this.className = agreedClass(
					this.table,
					firstTitle.length > 0 ? firstTitle : titles.flatMap((title) => classesIn(title)),
				)
			}
			this.takeHeader(this.header)
		})
		if (!isHeaded) return
		for (let row = index + 1; row < rows.length; row++)
			this.problems.attempt(this.placeOf(row), () => this.take(row, rows[row] ?? []))
		this.strays = this.strays.filter((stray) => stray.matters)
		this.questionStrays()
	}

	private placeOf(row: number): Place {
		return { source: this.table.source, row: row + 1, headings: this.headings }
	}

	private get headingRow(): string[] {
		return this.table.rows[this.header.index] ?? []
	}

	private takeHeader(header: Header): void {
		this.header = header
		this.headings = Object.fromEntries(
			header.columns.flatMap((key, at) => (key ? [[key, this.headingRow[at]]] : [])),
		)
		checkColumns(this.table, header, this.className ? ["class"] : [], this.problems)
	}

	private questionStrays(): void {
		for (const { row, text } of this.strays.splice(0))
			this.problems.needsConfirming(this.placeOf(row), listTexts.strayLine({ text: text.slice(0, 80) }))
	}

	/** In a list by classes, takes a line that stands between the rows, and says whether it was one. */
	private takeTitle(row: number, cells: string[]): boolean {
		const [text = "", another] = cells.filter(Boolean)
		const header = headerAt(this.table.sheet, this.table.rows, row)
		const titled = another ? [] : classesIn(text, true)
		if (titled.length > 0) this.className = agreedClass(this.table, titled)
		else if (header.columns.includes("name") || header.known >= this.header.known) {
			if (cells.join() !== this.headingRow.join()) this.takeHeader(header)
		} else return SIGNATURE.test(text) || this.takeStray(row, cells)
		// A line just above a title may be part of it, or the last of the class before.
		this.strays = this.strays.filter((stray) => stray.matters)
		this.questionStrays()
		return true
	}

	/** Takes a line of one cell, unless it is a row. Any words would pass for a name, so a name is looked at closely. */
	private takeStray(row: number, cells: string[]): boolean {
		const [text = "", another] = cells.filter(Boolean)
		if (another) return false
		const key = this.header.columns[cells.indexOf(text)]
		const isNumbered = this.headingRow.some((heading) => extraHeaded(heading) === "rowNumber")
		const isOddName = (key === "name" || key === "surname") && (isNumbered || /[\d:_]/.test(text))
		if (key && !isOddName && !CLASS_WORD.test(text)) return false
		if (/\p{L}/u.test(text)) this.strays.push({ row, text, matters: Boolean(key) || CLASS_WORD.test(text) })
		return true
	}

	private take(row: number, cells: string[]): void {
		const first = cells.find(Boolean)
		if (!first || (TOTAL.test(first) && cells.filter((cell) => /\p{L}/u.test(cell)).length === 1)) return
		const { header, headingRow } = this
		const isBareNames = header.columns.includes("name") && !header.columns.includes("username")
		if (this.className ? this.takeTitle(row, cells) : isBareNames && this.takeStray(row, cells)) return
		const isEmpty = !cells.some((cell, at) => cell && header.columns[at])
		if (isEmpty || header.columns.every((key, at) => !key || cells[at] === headingRow[at])) return
		if (cells.slice(headingRow.length).some(Boolean)) throw new BadValue(listTexts.rowTooLong())
		this.questionStrays()
		this.entries.push(entryAt(this.table, header, this.placeOf(row), row, this.className))
	}
}

export function listEntries(table: Table, header: Header, problems: Problems): Entry[] {
	const reader = new ListReader(table, header, problems)
	reader.read()
	return reader.entries
}
