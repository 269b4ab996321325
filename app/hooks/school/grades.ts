import type { GivenGrade, ViewData } from "@school-diary/core"
import { useEffect, useMemo } from "react"
import { gradeKey, gradeKeysIn, recordGradesSeen, SEEN_GRADES } from "../../services/school/seenGrades"
import { useEngine } from "../engine/useEngine"
import { useLocalState } from "../engine/useLocalState"
import { useKeptViews, useView } from "../engine/useView"
import type { Query } from "../ui/query"
import { useIsOnScreen } from "../ui/useVisibility"

export function useGrades(quarter: string): Query<ViewData<"grades">> {
	return useView("grades", quarter)
}

export function useFinals(): Query<ViewData<"finals">> {
	return useView("finals")
}

/** The keys of the grades that this phone has not shown yet. */
function useNewGradeKeys(): Set<string> {
	const [seen] = useLocalState(SEEN_GRADES)
	const quarters = useKeptViews("grades")
	return useMemo(() => {
		const known = new Set(seen)
		return new Set(seen ? gradeKeysIn(quarters).filter((key) => !known.has(key)) : [])
	}, [quarters, seen])
}

export function useNewGradeCount(): number {
	return useNewGradeKeys().size
}

export function useIsNewGrade(): (given: GivenGrade) => boolean {
	const keys = useNewGradeKeys()
	return (given) => keys.has(gradeKey(given))
}

/** New grades stay highlighted for as long as the caller is in view. */
export function useGradesSeenOnLeaving(): void {
	const engine = useEngine()
	const isOnScreen = useIsOnScreen()
	useEffect(() => (isOnScreen ? (): void => recordGradesSeen(engine) : undefined), [isOnScreen, engine])
}
