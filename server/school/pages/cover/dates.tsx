import { addDays, type DateRange } from "@school-diary/core"
import type { VNode } from "preact"
import type { Phrase } from "../../office/phrases"
import { parseDate } from "../../office/sheets/dates"
import { asCell, Field, formatted, fullDate } from "../kit"
import { say } from "./texts"

/** Each lesson to cover lists most of the staff, so a longer page would be slow. */
export const MOST_DAYS = { cover: 14, off: 31 }

export const dateInput = asCell(parseDate)

export function faultOfRange({ from, until }: DateRange, most: number): Phrase | null {
	if (until < from) return say.endsBeforeStart()
	return until >= addDays(from, most) ? say.tooManyDays({ most }) : null
}

export function datesOf({ from, until }: DateRange): Phrase {
	return from === until ? fullDate(from) : formatted((format) => format.range(from, until))
}

export function RangeFields({ from, until }: Partial<DateRange>): VNode {
	return (
		<>
			<Field name="from" type="date" label={say.firstDay()} value={from} required />
			<Field name="until" type="date" label={say.lastDay()} value={until} />
		</>
	)
}
