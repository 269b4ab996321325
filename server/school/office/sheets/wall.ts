import { BadValue, type Problems } from "../problems"
import { wallTexts } from "../texts/wall"
import { className, periodIn, plainText } from "./cells"
import { isClassName } from "./classTitles"
import { extraHeaded, HEADER_DEPTH, type Header } from "./header"
import type { Entry } from "./list"
import { addressOf, textAt, type Table } from "./table"
import { lessonsIn } from "./wallLessons"
import { PARTS, type Part, type WallCell } from "./wallPieces"
import { dayNamed, firstClassIn, partHeaded, slotsOf, type Slot } from "./wallSlots"

/** A class's columns, with what each one's heading says that it holds. */
interface Block {
	name: string
	columns: { at: number; part?: Part; group?: string }[]
}

const TIME_HEADING = /^(time|время|vaqti?|вақти?)$/i
const DATE = String.raw`(\d{1,2}\.\d{1,2}\.\d{2,4}|\d{4}-\d\d-\d\d|\d{1,2}[ -]\p{L}+ \d{4})`
const START_IN_TITLE = new RegExp(String.raw`(?<!\p{L})(?:с|from) ${DATE}|${DATE}[ -]?(?:yil)?dan`, "iu")
const cellText = plainText(400)

/** The row that has the classes across, if this is a wall timetable and not a list of lessons. */
export function findClassRow({ sheet, rows }: Table, { columns }: Header): number | undefined {
	const listColumns = ["class", "subject"].filter((key) => columns.includes(key)).length
	if (sheet !== "timetable" || listColumns === 2) return undefined
	const counts = rows.slice(0, HEADER_DEPTH).map((cells) => cells.slice(1).filter(isClassName).length)
	const row = counts.findIndex((count) => count > 1)
	if (row >= 0) return row
	return listColumns === 0 && counts.includes(1) ? counts.indexOf(1) : undefined
}

function blocksOf({ rows }: Table, classRow: number, slots: Slot[]): Block[] {
	const headings = rows[classRow] ?? []
	const subheadings = slots[0]?.rows[0] === classRow + 1 ? [] : (rows[classRow + 1] ?? [])
	const width = slots.reduce((most, slot) => Math.max(most, rows[slot.rows[0]]?.length ?? 0), 0)
	const blocks: Block[] = []
	for (let at = firstClassIn(headings); at < width; at++) {
		const [heading = "", subheading = ""] = [headings[at], subheadings[at]]
		const part = partHeaded(subheading) ?? partHeaded(heading)
		// A wide wall repeats the days, periods and times between its classes.
		const isMargin =
			[heading, subheading].some((text) => TIME_HEADING.test(text) || extraHeaded(text)) ||
			(!part &&
				slots.every(({ weekday, period, rows: [row] }) => {
					const text = rows[row]?.[at]
					return !text || text === String(period) || dayNamed(text) === weekday
				}))
		if (/^\d/.test(heading) && className(heading) !== blocks.at(-1)?.name) {
			if (blocks.some(({ name }) => name === className(heading)))
				throw new BadValue(wallTexts.classTwice({ name: className(heading) }))
			blocks.push({ name: className(heading), columns: [] })
		} else if (/^\D/.test(heading) && !partHeaded(heading) && !isMargin)
			throw new BadValue(wallTexts.notAClass({ cell: addressOf(classRow, at), text: cellText(heading) }))
		const group = part || !/\d/.test(subheading) || dayNamed(subheading) ? undefined : subheading
		if (!isMargin) blocks.at(-1)?.columns.push({ at, part, group })
	}
	return blocks
}

function cellsOf(table: Table, { columns }: Block, slot: Slot, marginWidth: number): WallCell[][] {
	return slot.rows.map((row) => {
		const marks = table.marks?.[row] ?? []
		const ofRow = table.rows[row]?.slice(0, marginWidth).map(partHeaded).find(Boolean)
		return columns.map(({ at, part = ofRow, group }, index) => {
			let from = at
			while (index === 0 && marks[from] === "beside") from--
			const isRepeat = marks[from] === "below" && row !== slot.rows[0]
			const isWide = marks[at + 1] === "beside"
			return {
				text: isRepeat ? "" : cellText(textAt(table, row, from)),
				part,
				group: isWide ? undefined : group,
				isShared: isWide || table.marks?.[row + 1]?.[from] === "below",
			}
		})
	})
}

function entriesBetween(
	table: Table,
	classRow: number,
	end: number,
	problems: Problems,
	from?: string,
): Entry[] {
	const slots = slotsOf(table, classRow, end, problems)
	const marginWidth = firstClassIn(table.rows[classRow] ?? [])
	const entries: Entry[] = []
	for (const block of blocksOf(table, classRow, slots)) {
		const headings = Object.fromEntries(["class", ...PARTS].map((key) => [key, block.name]))
		for (const slot of slots) {
			const place = { source: table.source, row: slot.rows[0] + 1, headings }
			problems.attempt(
				place,
				() => {
					const { lessons, areGroupsGuessed } = lessonsIn(cellsOf(table, block, slot, marginWidth))
					if (areGroupsGuessed) problems.needsConfirming(place, wallTexts.unnamedGroups(), "group")
					for (const lesson of lessons) {
						const texts: Record<string, string | undefined> = {
							...lesson,
							class: block.name,
							weekday: String(slot.weekday),
							period: String(slot.period),
							from,
						}
						entries.push({ place, textOf: (key) => texts[key] })
					}
				},
				"class",
			)
		}
	}
	return entries
}

/** The lessons of a timetable with classes across, and days and periods down. More such tables may stand below. */
export function wallEntries(table: Table, classRow: number, problems: Problems): Entry[] {
	const { source, rows } = table
	const from = START_IN_TITLE.exec(rows.slice(0, classRow).flat().join(" "))?.slice(1).find(Boolean)
	if (from) problems.note(wallTexts.startsFrom({ source, from }))
	// Rooms such as 2а look like classes, but they stand beside a period or a label.
	const isClassRow = (row: number): boolean =>
		(rows[row] ?? []).filter(isClassName).length > 1 &&
		!rows[row]
			?.slice(0, firstClassIn(rows[classRow] ?? []))
			.some((text) => periodIn(text) !== undefined || partHeaded(text))
	const starts = [classRow, ...[...rows.keys()].filter((row) => row > classRow && isClassRow(row))]
	return starts.flatMap((start, index) => {
		let entries: Entry[] = []
		problems.attempt({ source, row: start + 1 }, () => {
			entries = entriesBetween(table, start, starts[index + 1] ?? rows.length, problems, from)
		})
		return entries
	})
}
