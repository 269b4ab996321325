import { schoolYearOn, type ViewData } from "@school-diary/core"
import { useView } from "../engine/useView"
import type { Query } from "../ui/query"
import { useCalendar, useNow } from "./calendar"

export function useGrades(quarter: string): Query<ViewData<"grades">> {
	return useView("grades", quarter)
}

/** The school years whose finals can be opened, earliest first. */
export function useFinalsYears(): number[] {
	const { today } = useNow()
	const { quarters } = useCalendar()
	const { data } = useView("finals")
	// A phone that has not synced since the summer holds last year's as its latest.
	const latest = data?.year ?? schoolYearOn(quarters, today)
	return latest === undefined ? [] : [...(data?.earlierYears ?? []), latest]
}

/** The latest year's by default. */
export function useFinals(year?: number): Query<ViewData<"finals">> {
	const latest = useFinalsYears().at(-1)
	return useView("finals", year === undefined || year === latest ? "" : String(year))
}
