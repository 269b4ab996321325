import {
	absencesIn,
	datesSoFar,
	viewKey,
	type Absences,
	type QuarterSpan,
	type ViewData,
} from "@school-diary/core"
import type { ViewCache } from "../sync/viewCache"

/** These days, as sync keeps them. With even one lacking there is no answer, since it would count too few. */
export function allKept<Kind extends "day" | "classDay">(
	cache: ViewCache,
	kind: Kind,
	ids: string[],
): ViewData<Kind>[] | undefined {
	const days = ids.map((id) => (cache.views.get(viewKey(kind, id))?.adHoc ? undefined : cache.get(kind, id)))
	return days.every((day) => day !== undefined) ? days : undefined
}

/** A student's absences in a quarter. */
export function keptAbsences(cache: ViewCache, quarter: QuarterSpan, today: string): Absences | undefined {
	const days = allKept(cache, "day", datesSoFar(quarter, today))
	return days && absencesIn(days)
}
