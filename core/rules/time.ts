/** Milliseconds since 1970. Everything that needs the time is given one of these. */
export type Clock = () => number

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** Uzbekistan is on UTC+5 all year, so no time zone database is needed. */
const SCHOOL_OFFSET = 5 * HOUR

export function toInstant(time: number): string {
	return new Date(time).toISOString()
}

/** Nearly every caller asks for today, and writing a date is slow. */
let lastAsked = { day: NaN, date: "" }

/** The school's date at a moment, whatever zone this machine is in. */
export function schoolDate(time: number): string {
	const day = Math.floor((time + SCHOOL_OFFSET) / DAY)
	if (day !== lastAsked.day) lastAsked = { day, date: toInstant(day * DAY).slice(0, 10) }
	return lastAsked.date
}

/** The school's wall clock at a moment, `08:30`. */
export function schoolTime(time: number): string {
	return toInstant(time + SCHOOL_OFFSET).slice(11, 16)
}

/** The moment at which the school's clock shows `clockTime` on `date`. */
export function momentOf(date: string, clockTime: string = "00:00"): number {
	return Date.parse(`${date}T${clockTime}:00Z`) - SCHOOL_OFFSET
}

export function addDays(date: string, days: number): string {
	return schoolDate(momentOf(date) + days * DAY)
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: string): number {
	return new Date(`${date}T00:00:00Z`).getUTCDay() || 7
}

export function mondayOf(date: string): string {
	return addDays(date, 1 - weekdayOf(date))
}

/** The date itself, or Monday for a Sunday, by when the school week has ended. */
export function skipSunday(date: string): string {
	return weekdayOf(date) === 7 ? addDays(date, 1) : date
}

/** Both ends are included. */
export function datesBetween(from: string, until: string): string[] {
	const length = Math.max(0, (momentOf(until) - momentOf(from)) / DAY + 1)
	return Array.from({ length }, (_, index) => addDays(from, index))
}

/** Monday to Saturday of the week that holds `date`. */
export function schoolWeekOf(date: string): string[] {
	const monday = mondayOf(date)
	return datesBetween(monday, addDays(monday, 5))
}
