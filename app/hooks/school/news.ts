import { isOnRecord, type GivenGrade } from "@school-diary/core"
import { useEffect, useState } from "react"
import { isChanged, marksBeside, newMarks, recordShown } from "../../services/school/newMarks"
import { engineOf, type Account } from "../../stores/session"
import type { MarkNews } from "../../types/news"
import { useDerived } from "../engine/useDerived"
import { useEngine } from "../engine/useEngine"
import { useIsOnScreen } from "../ui/useVisibility"

const EARLIER_LISTED = 15

/** The grades, absences, lateness and comments that this phone has not shown yet, latest first. */
function useNewMarks(): MarkNews[] {
	const engine = useEngine()
	return useDerived([engine.cache.views, engine.ledgers], engine, () => newMarks(engine))
}

/** In all the given accounts together. */
export function useNewMarkCountOf(accounts: readonly Account[]): number {
	const engines = accounts.map(({ user }) => engineOf(user.id))
	return useDerived(
		engines.flatMap(({ cache, ledgers }) => [cache.views, ledgers]),
		engines.map(({ userId }) => userId).join(),
		() => engines.flatMap((engine) => newMarks(engine)).length,
	)
}

/** What was new as the caller opened, or came since, and the latest of the rest. All of it then counts as shown. */
export function useNewsList(): { fresh: MarkNews[]; earlier: MarkNews[] } {
	const engine = useEngine()
	const [atOpening] = useState(() => engine.ledgers.get("shown"))
	const marks = useDerived([engine.cache.views, engine.ledgers], engine, () =>
		marksBeside(engine, atOpening ?? engine.ledgers.get("shown")),
	)
	useMarksShownOnLeaving(useNewMarks().map(({ lesson }) => lesson.id))
	const earlier = marks.filter((item) => !isChanged(item) && isOnRecord(item.was))
	return { fresh: marks.filter(isChanged), earlier: earlier.slice(0, EARLIER_LISTED) }
}

export function useIsNewMark(): (lessonId: string) => boolean {
	const news = useNewMarks()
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
	return useNewMarks().filter(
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
