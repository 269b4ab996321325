import type { Lesson } from "../contract/lessons"
import type { QuarterSpan } from "../contract/school"
import { quarterOn } from "./calendar"
import { hasBegun } from "./lessonTime"
import { addDays, DAY, momentOf, schoolDate } from "./time"

/** What a teacher may change in a log: everything, the topic and homework alone, or nothing. */
export type LogAccess = "full" | "planOnly" | "locked" | "cancelled"

/** How long after the lock the server still takes edits made before it. It outlasts the winter break. */
export const LATE_ARRIVAL_GRACE = 21 * DAY

/** The moment at which the last day of the lesson's quarter ends. */
export function logLocksAt(quarters: readonly QuarterSpan[], date: string): number {
	return momentOf(addDays(quarterOn(quarters, date)?.end ?? date, 1))
}

export function logAccess(
	lesson: Pick<Lesson, "date" | "cancelled">,
	quarters: readonly QuarterSpan[],
	now: number,
): LogAccess {
	if (lesson.cancelled) return "cancelled"
	if (now >= logLocksAt(quarters, lesson.date)) return "locked"
	return lesson.date > schoolDate(now) ? "planOnly" : "full"
}

/** Whether a lesson counts among the "journals to complete": begun, incomplete, and still open to edits. */
export function needsCompleting(lesson: Lesson, quarters: readonly QuarterSpan[], now: number): boolean {
	return (
		lesson.logStatus === "incomplete" && hasBegun(lesson, now) && logAccess(lesson, quarters, now) === "full"
	)
}
