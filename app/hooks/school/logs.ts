import weakMemoize from "@emotion/weak-memoize"
import {
	ATTENDANCE,
	entryIn,
	isLogComplete,
	needsCompleting,
	plansOfferedAt,
	UNTOUCHED_MARK,
	type DisplacedPlan,
	type Lesson,
	type Log,
	type Mark,
	type RosterMember,
} from "@school-diary/core"
import { useSyncExternalStore } from "react"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { logAsSaved, markIn, shownLog } from "../../services/school/logs/logBook"
import type { LogWork } from "../../services/school/logs/logEngine"
import { logWrite } from "../../services/school/logs/logWrite"
import type { OutboxItem } from "../../services/sync/queuedWrite"
import { useEngine } from "../engine/useEngine"
import { useQueued } from "../engine/useQueued"
import { useView } from "../engine/useView"
import { useCalendar, useNow } from "./calendar"
import { useDiaryDay, useKeptLessons, useLesson } from "./diary"

/** A part of the log as the teacher sees it. Only a change of that part draws the caller again, so a tap draws one row. */
export function useShownLog<Part>(lessonId: string, pick: (log: Log) => Part): Part {
	const engine = useEngine()
	const subscribe = (onChange: () => void): (() => void) => {
		const stops = [engine.cache.views, engine.outbox, engine.drafts].map(({ store }) =>
			store.subscribe(onChange),
		)
		return (): void => stops.forEach((stop) => stop())
	}
	const pickStably = useShallow(weakMemoize(pick))
	return useSyncExternalStore(subscribe, () => pickStably(shownLog(engine, lessonId)))
}

export function useShownMark(lessonId: string, studentId: string): Mark {
	return useShownLog(lessonId, (log) => entryIn(log, studentId) ?? UNTOUCHED_MARK)
}

/** How many of the students have each state of `ATTENDANCE`. */
export function useHeadCounts(lessonId: string, members: RosterMember[]): number[] {
	return useShownLog(lessonId, (log) => {
		const marks = members.map(({ studentId }) => markIn(log, studentId))
		return ATTENDANCE.map((state) => marks.filter((mark) => mark.attendance === state).length)
	})
}

/** A log's lesson. The office may have taken it off this teacher's day while their work on it is still here. */
export function useLogLesson(lessonId: string, date: string): Lesson | undefined {
	const { drafts, notices } = useEngine()
	const listed = useLesson(lessonId, date)
	const drafted = useStore(drafts.store, (held) => (listed ? undefined : held[lessonId]?.lesson))
	const noticed = useStore(notices.store, (held) => held[lessonId]?.lesson)
	const [queued] = useQueued(logWrite, lessonId)
	return listed ?? drafted ?? queued?.payload.lesson ?? noticed
}

/** What was planned for lessons of this course that did not take place. */
export function useDisplacedPlans(lesson: Lesson): DisplacedPlan[] {
	const plans = useView("displacedPlans", lesson.classGroupId).data?.plans ?? []
	return plansOfferedAt(lesson, plans, useKeptLessons())
}

export function useHasDraft(lessonId: string): boolean {
	return useStore(useEngine().drafts.store, (drafts) => lessonId in drafts)
}

/** Whether the office took the lesson off this teacher's day while they had a draft of its log. */
export function useIsDraftStranded({ id, date }: Lesson): boolean {
	const day = useDiaryDay(date).data
	return useHasDraft(id) && !!day && !day.lessons.some((lesson) => lesson.id === id)
}

export function useFailedSave(lessonId: string): OutboxItem<LogWork> | undefined {
	return useQueued(logWrite, lessonId).find((item) => item.state === "failed")
}

export type UnsentState = "unsaved" | "pending" | "failed"

/** How far a lesson's latest changes are from the server, or null when it has them all. */
export function useUnsentState(lessonId: string): UnsentState | null {
	const hasDraft = useHasDraft(lessonId)
	const queued = useQueued(logWrite, lessonId)
	if (queued.some((item) => item.state === "failed")) return "failed"
	if (hasDraft) return "unsaved"
	return queued.length > 0 ? "pending" : null
}

/**
 * The journals to complete, oldest first, so that a teacher who catches up is offered a list's topics in their order.
 * One that was completed offline is done, though the server has not heard.
 */
export function useJournals(): Lesson[] {
	const engine = useEngine()
	const lessons = useKeptLessons()
	const { quarters } = useCalendar()
	const { now } = useNow()
	const queued = useQueued(logWrite)
	const incomplete = lessons.filter((lesson) => needsCompleting(lesson, quarters, now))
	return incomplete.filter(({ id, topic }) => {
		const saves = queued.filter(({ state, payload }) => state === "pending" && payload.lesson.id === id)
		return !saves.some(({ payload: { roster } }) => {
			const log = logAsSaved(engine, id)
			// The day holds the topic of a log that is not on the phone.
			return roster.length > 0 && isLogComplete({ ...log, topic: log.topic ?? topic }, roster)
		})
	})
}
