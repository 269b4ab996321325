import type { GivenGrade } from "@school-diary/core"
import { useEffect } from "react"
import { newMarks, recordShown, type MarkNews } from "../../services/school/newMarks"
import { engineOf, type Account } from "../../stores/session"
import { useDerived } from "../engine/useDerived"
import { useAccount, useEngine } from "../engine/useEngine"
import { useIsOnScreen } from "../ui/useVisibility"

/** The grades, absences, lateness and comments that this phone has not shown yet, latest first. */
export function useNewMarksOf({ user }: Account): MarkNews[] {
	const engine = engineOf(user.id)
	return useDerived([engine.cache.views, engine.ledgers], engine, () => newMarks(engine))
}

export function useIsNewMark(): (lessonId: string) => boolean {
	const news = useNewMarksOf(useAccount())
	return (lessonId) => news.some(({ lesson }) => lesson.id === lessonId)
}

/** These lessons' marks stay new while the caller is in view with them, and count as shown after that. */
export function useMarksShownOnLeaving(lessonIds: readonly string[]): void {
	const engine = useEngine()
	const inView = useIsOnScreen() ? lessonIds.join() : ""
	useEffect(
		() => (inView ? (): void => recordShown(engine, ({ id }) => inView.includes(id)) : undefined),
		[engine, inView],
	)
}

function useNewGrades(): MarkNews[] {
	return useNewMarksOf(useAccount()).filter(
		({ lesson: { entry }, was }) => entry.grade !== null && entry.grade !== was.grade,
	)
}

export function useNewGradeCount(): number {
	return useNewGrades().length
}

export function useIsNewGrade(): (given: GivenGrade) => boolean {
	const news = useNewGrades()
	return ({ lessonId }) => news.some(({ lesson }) => lesson.id === lessonId)
}

/** New grades stay highlighted for as long as the caller is in view. A comment or lateness beside one stays new. */
export function useGradesSeenOnLeaving(): void {
	const engine = useEngine()
	const isOnScreen = useIsOnScreen()
	useEffect(
		() => (isOnScreen ? (): void => recordShown(engine, () => true, ["grade"]) : undefined),
		[isOnScreen, engine],
	)
}
