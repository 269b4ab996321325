import { addDays, groupBy, type QuarterSpan } from "@school-diary/core"

export type SchoolYear = Omit<QuarterSpan, "term">

/** How long a year is taken to last until its fourth quarter is loaded. */
const USUAL_DAYS = 300

/** Earliest first. */
export function schoolYearsOf(quarters: readonly QuarterSpan[]): SchoolYear[] {
	return [...groupBy(quarters, (quarter) => quarter.year)].map(([year, own]) => ({
		year,
		start: own[0].start,
		end: own.find(({ term }) => term === "q4")?.end ?? addDays(own[0].start, USUAL_DAYS),
	}))
}
