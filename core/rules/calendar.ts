import type { Calendar, QuarterSpan } from "../contract/school"
import { addDays, datesBetween, weekdayOf } from "./time"

export interface DateRange {
	from: string
	until: string
}

export type ClosedReason = "sunday" | "break" | "dayOff"

/** Far enough ahead to hold the first weeks of the next quarter during any break but the summer's. */
const DAYS_KEPT_AHEAD = 28

/** Names a quarter across years: `2026-q3`. */
export function quarterId({ year, term }: Pick<QuarterSpan, "year" | "term">): string {
	return `${year}-${term}`
}

/** The last quarter begun by `date`, so a break belongs to the quarter before it. */
export function quarterOn(quarters: readonly QuarterSpan[], date: string): QuarterSpan | undefined {
	return keptQuarters(quarters, date).at(-1)
}

/** The school year of `date`: that of the last quarter begun or, in a new school, of the first to come. */
export function schoolYearOn(quarters: readonly QuarterSpan[], date: string): number | undefined {
	return (quarterOn(quarters, date) ?? quarters[0])?.year
}

/** The quarters that a phone keeps offline: the last two begun. */
export function keptQuarters(quarters: readonly QuarterSpan[], today: string): QuarterSpan[] {
	return quarters.filter((quarter) => quarter.start <= today).slice(-2)
}

/** The dates that a phone keeps offline: the kept quarters whole, and the weeks just ahead. */
export function keptRange(quarters: readonly QuarterSpan[], today: string): DateRange {
	const kept = keptQuarters(quarters, today)
	const ahead = addDays(today, DAYS_KEPT_AHEAD)
	const end = kept.at(-1)?.end ?? ahead
	return { from: kept[0]?.start ?? today, until: end > ahead ? end : ahead }
}

/** Why a class has no school on `date`, or null on a school day. */
export function closedReason(
	calendar: Pick<Calendar, "quarters" | "daysOff">,
	date: string,
	classGroupId: string | null,
): ClosedReason | null {
	if (!calendar.quarters.some((quarter) => quarter.start <= date && date <= quarter.end)) return "break"
	if (weekdayOf(date) === 7) return "sunday"
	const isOff = calendar.daysOff.some(
		(day) => day.date === date && (day.classGroupId === null || day.classGroupId === classGroupId),
	)
	return isOff ? "dayOff" : null
}

/** The first school day after `date`, or null when the calendar has none. */
export function nextSchoolDay(
	calendar: Pick<Calendar, "quarters" | "daysOff">,
	date: string,
	classGroupId: string | null,
): string | null {
	const remaining = datesBetween(addDays(date, 1), calendar.quarters.at(-1)?.end ?? date)
	return remaining.find((day) => closedReason(calendar, day, classGroupId) === null) ?? null
}
