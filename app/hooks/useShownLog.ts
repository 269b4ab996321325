import { addTotals, averageOf, totalOf, type GradeTotal, type Log, type Mark } from "@school-diary/core"
import { useCallback, useSyncExternalStore } from "react"
import { useShallow } from "zustand/react/shallow"
import { markIn, shownLog } from "../services/sync/logBook"
import { useReplica } from "./useAccount"

/** A part of the log as the teacher sees it. Only a change of that part draws the caller again, so a tap draws one row. */
export function useShownLog<Part>(lessonId: string, pick: (log: Log) => Part): Part {
	const replica = useReplica()
	const subscribe = useCallback(
		(onChange: () => void) => {
			const stops = [replica.cache.views, replica.outbox.shelf, replica.drafts].map((shelf) =>
				shelf.store.subscribe(onChange),
			)
			return (): void => stops.forEach((stop) => stop())
		},
		[replica],
	)
	const pickStably = useShallow(pick)
	return useSyncExternalStore(subscribe, () => pickStably(shownLog(replica, lessonId)))
}

/** A student's mark, and their quarter's average with the grade now on screen in place of the server's. */
export function useShownMark(
	lessonId: string,
	studentId: string,
	ofQuarter: GradeTotal = totalOf([]),
): Mark & { average: number | null } {
	const { cache } = useReplica()
	return useShownLog(lessonId, (log) => {
		const mark = markIn(log, studentId)
		const counted = totalOf(ofQuarter.count > 0 ? [markIn(cache.get("log", lessonId), studentId).grade] : [])
		const ofOtherLessons = { sum: ofQuarter.sum - counted.sum, count: ofQuarter.count - counted.count }
		return { ...mark, average: averageOf(addTotals(ofOtherLessons, totalOf([mark.grade]))) }
	})
}
