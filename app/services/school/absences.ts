import { absencesIn, datesSoFar, viewKey, type Absences, type QuarterSpan } from "@school-diary/core"
import type { ViewCache } from "../sync/viewCache"

/** A quarter's absences, from the days that sync keeps. With even one day lacking there is no answer, since it would count too few. */
export function keptAbsences(cache: ViewCache, quarter: QuarterSpan, today: string): Absences | undefined {
	const days = datesSoFar(quarter, today).map((date) =>
		cache.views.get(viewKey("day", date))?.adHoc ? undefined : cache.get("day", date),
	)
	return days.every((day) => day !== undefined) ? absencesIn(days) : undefined
}
