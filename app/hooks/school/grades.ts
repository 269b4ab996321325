import type { ViewData } from "@school-diary/core"
import { useView } from "../engine/useView"
import type { Query } from "../ui/query"

export { useGradesSeenOnLeaving, useIsNewGrade, useNewGradeCount } from "./news"

export function useGrades(quarter: string): Query<ViewData<"grades">> {
	return useView("grades", quarter)
}

export function useFinals(): Query<ViewData<"finals">> {
	return useView("finals")
}
