import type { Lesson } from "../contract/lessons"
import type { QuarterSpan } from "../contract/school"
import { quarterOn } from "./calendar"
import { hasBegun } from "./lessonTime"
import { addDays, DAY, momentOf, schoolDate } from "./time"

/** What a teacher may change in a log: everything, the topic and homework alone, or nothing. */
export type LogAccess = "full" | "planOnly" | "locked" | "cancelled"

/** When the school was last restored from a backup, and the last save that the backup held. */
export interface Restore {
	restoredAt: number | null
	restoredTo: number | null
}

/** It outlasts the winter break. */
const LATE_ARRIVAL_GRACE = 21 * DAY

/**
 * Whether a save may still arrive for a lesson that was locked, cancelled or handed over at `closedAt`.
 * The days restart at a restore that may have lost such a save.
 */
export function takesLateSaves(closedAt: number, { restoredAt, restoredTo }: Restore, now: number): boolean {
	const mayHaveLostOne = restoredAt !== null && (restoredTo ?? 0) < closedAt + LATE_ARRIVAL_GRACE
	return now < (mayHaveLostOne ? Math.max(closedAt, restoredAt) : closedAt) + LATE_ARRIVAL_GRACE
}

/** Whether a lesson can be added: until the lock, or while phones are still giving back what a restore lost. */
export function takesNewLessons(locksAt: number, restore: Restore, now: number): boolean {
	return now < locksAt || ((restore.restoredTo ?? locksAt) < locksAt && isJustRestored(restore, now))
}

function isJustRestored({ restoredAt }: Restore, now: number): boolean {
	return restoredAt !== null && now < restoredAt + LATE_ARRIVAL_GRACE
}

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
export function needsCompleting(
	lesson: Pick<Lesson, "date" | "start" | "end" | "cancelled" | "logStatus">,
	quarters: readonly QuarterSpan[],
	now: number,
): boolean {
	return (
		lesson.logStatus === "incomplete" && hasBegun(lesson, now) && logAccess(lesson, quarters, now) === "full"
	)
}
