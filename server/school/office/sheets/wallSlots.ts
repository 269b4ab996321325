import { BadValue, type Problems } from "../problems"
import { wallTexts } from "../texts/wall"
import { periodIn, weekdayIn } from "./cells"
import { columnHeaded } from "./header"
import type { Table } from "./table"
import { PARTS, type Part } from "./wallPieces"

/** A period of a day, and the rows that it takes. */
export interface Slot {
	weekday: number
	period: number
	rows: [number, ...number[]]
}

export function partHeaded(heading: string = ""): Part | undefined {
	const key = columnHeaded("timetable", heading)
	return PARTS.find((part) => part === key)
}

export function firstClassIn(headings: string[]): number {
	return headings.findIndex((heading, at) => at > 0 && /^\d/.test(heading))
}

export function dayNamed(text: string): number | undefined {
	return /\p{L}/u.test(text) ? weekdayIn(text) : undefined
}

/** The columns of days and periods among those left of the classes: by their headings, or else by what they hold. */
function marginOf(headings: string[], body: string[][]): { dayAt: number; periodAt: number } {
	const keys = headings.map((heading) => columnHeaded("timetable", heading))
	const countIn = (at: number, read: (text: string) => number | undefined): number =>
		body.filter((cells) => read(cells[at] ?? "") !== undefined).length
	const scores = keys.map((key, at) =>
		key === "weekday" ? 0 : countIn(at, periodIn) * (key === "period" ? 2 : 1),
	)
	const periodAt = scores.lastIndexOf(Math.max(1, ...scores))
	if (periodAt < 0) throw new BadValue(wallTexts.noPeriods())
	return {
		periodAt,
		dayAt: keys.findIndex((key, at) => key === "weekday" || (at !== periodAt && countIn(at, dayNamed) > 0)),
	}
}

/** The slots under a row of classes. A day is named at its first period or on a line above, and its periods rise. */
export function slotsOf({ source, rows }: Table, classRow: number, end: number, problems: Problems): Slot[] {
	const headings = rows[classRow] ?? []
	const width = firstClassIn(headings)
	const body = rows.slice(classRow + 1, end)
	const { dayAt, periodAt } = marginOf(headings.slice(0, width), body)
	const lastRow = classRow + 1 + body.findLastIndex((cells) => periodIn(cells[periodAt] ?? "") !== undefined)

	const slots: Slot[] = []
	let weekday: number | undefined
	let current: Slot | undefined
	function take(cells: string[], row: number): void {
		const [dayText, periodText = ""] = [cells[dayAt], cells[periodAt]]
		const hasLessons = cells.slice(width).some((text) => text && !dayNamed(text) && !partHeaded(text))
		if (dayText) weekday = weekdayIn(dayText)
		else if (!hasLessons) weekday = cells.map(dayNamed).find(Boolean) ?? weekday
		const period = periodIn(periodText)
		const continues = periodText ? period === current?.period : cells.some(Boolean)

		if (current && current.weekday === weekday && continues) current.rows.push(row)
		else if (period === undefined) {
			current = undefined
			const isInTable = row < lastRow ? slots.length > 0 || weekday : weekday && periodText
			if (hasLessons && isInTable) throw new BadValue(wallTexts.noPeriod())
		} else {
			if (!weekday || slots.some((slot) => slot.weekday === weekday && slot.period >= period))
				throw new BadValue(wallTexts.noDay())
			current = { weekday, period, rows: [row] }
			slots.push(current)
		}
	}
	for (let row = classRow + 1; row < end; row++)
		if (!problems.attempt({ source, row: row + 1 }, () => take(rows[row] ?? [], row))) return []
	return slots
}
