import { EMPTY_LOG, isLogComplete, mergeLog, needsCompleting, type Lesson } from "@school-diary/core"
import { useMemo } from "react"
import { useStore } from "zustand"
import { useCalendar } from "./engine/useView"
import { useEngine } from "./school/account"
import { useNow } from "./school/calendar"
import { useKeptLessons } from "./school/diary"
import { useQueued } from "./school/unsent"

export type UnsentState = "unsaved" | "pending" | "failed"

/** How far a lesson's latest changes are from the server, or null when it has them all. */
export function useUnsentState(lessonId: string): UnsentState | null {
	const hasDraft = useStore(useEngine().drafts.store, (drafts) => lessonId in drafts)
	const queued = useQueued("lessonLog", lessonId)
	if (queued.some((item) => item.state === "failed")) return "failed"
	if (hasDraft) return "unsaved"
	return queued.length > 0 ? "pending" : null
}

/** The journals to complete, latest first. One that was completed offline is done, though the server has not heard. */
export function useJournals(): Lesson[] {
	const lessons = useKeptLessons()
	const { quarters } = useCalendar()
	const { now } = useNow()
	const queued = useQueued("lessonLog")
	const incomplete = useMemo(
		() => lessons.filter((lesson) => needsCompleting(lesson, quarters, now)).reverse(),
		[lessons, now, quarters],
	)
	const completed = queued.filter(
		({ state, payload: { shown, roster } }) =>
			state === "pending" &&
			roster.length > 0 &&
			isLogComplete(mergeLog(EMPTY_LOG, { edits: shown ?? [], roster }), roster),
	)
	return incomplete.filter((lesson) => !completed.some((item) => item.payload.lesson.id === lesson.id))
}
