import {
	LATE_ARRIVAL_GRACE,
	logLocksAt,
	sameMark,
	schoolDate,
	tidyLog,
	toInstant,
	UNTOUCHED_MARK,
	type LogContent,
	type LogSave,
} from "@school-diary/core"
import { and, eq, gt, sql } from "drizzle-orm"
import type { Db } from "../database/open"
import { prepared } from "../database/prepared"
import { Refusal } from "../http/refusal"
import { listQuarters } from "../school/calendar"
import type { LessonRow } from "./log"
import { handovers } from "./tables"

export interface AcceptedSave {
	edits: LogContent
	/** The subject that the teacher had in this lesson when they made the save. */
	subjectId: string
}

const heldUntilAfter = prepared((db) =>
	db
		.select({ subjectId: handovers.subjectId })
		.from(handovers)
		.where(
			and(
				eq(handovers.lessonNo, sql.placeholder("lessonNo")),
				eq(handovers.teacherId, sql.placeholder("teacherId")),
				gt(handovers.endedAt, sql.placeholder("time")),
			),
		)
		.orderBy(handovers.endedAt)
		.prepare(),
)

export function notYourLesson(): Refusal {
	return new Refusal(403, "not_your_lesson", "This lesson belongs to another teacher.")
}

/** The save's values with no stamp later than `now`, and its latest stamp. */
function capStamps(save: LogSave, now: number): { edits: LogContent; lastEditAt: number | null } {
	let lastEditAt: number | null = null
	const cap = (stamp: string | null): string | null => {
		if (stamp === null) return null
		const time = Math.min(Date.parse(stamp), now)
		lastEditAt = Math.max(lastEditAt ?? time, time)
		return toInstant(time)
	}
	// A text sent with no word of its stamp was edited on arrival.
	const capText = (text: string | null | undefined, stamp: string | null = toInstant(now)): string | null =>
		text === undefined ? null : cap(stamp)
	const edits = tidyLog({
		topic: save.topic ?? null,
		topicEditedAt: capText(save.topic, save.topicEditedAt),
		homework: save.homework ?? null,
		homeworkEditedAt: capText(save.homework, save.homeworkEditedAt),
		entries: save.entries.map((entry) => ({ ...entry, editedAt: cap(entry.editedAt) })),
	})
	return { edits, lastEditAt }
}

/** Holds a save to every rule of the log, and refuses it whole if it breaks one. */
export function acceptSave(
	db: Db,
	teacherId: string,
	lesson: LessonRow,
	save: LogSave,
	now: number,
): AcceptedSave {
	const { edits, lastEditAt } = capStamps(save, now)

	// The teacher acted on the school as it stood at this moment.
	const knownAt = Math.min(lastEditAt ?? now, save.syncedAt ? Date.parse(save.syncedAt) : now)
	const former = heldUntilAfter(db).get({ lessonNo: lesson.no, teacherId, time: knownAt })
	if (!former && lesson.teacherId !== teacherId) throw notYourLesson()
	if (lesson.cancelledAt !== null && lesson.cancelledAt <= knownAt) {
		throw new Refusal(422, "lesson_cancelled", "This lesson is cancelled.")
	}

	const locksAt = logLocksAt(listQuarters(db), lesson.date)
	if (now >= locksAt + LATE_ARRIVAL_GRACE || (lastEditAt ?? knownAt) >= locksAt) {
		throw new Refusal(422, "log_locked", "The quarter has ended, so this log is locked.")
	}

	if (edits.entries.some((entry) => entry.attendance === "absent" && entry.grade !== null)) {
		throw new Refusal(422, "grade_when_absent", "An absent student cannot have a grade.")
	}

	const subjectId = former?.subjectId ?? lesson.subjectId
	if (lesson.date <= schoolDate(now)) return { edits, subjectId }
	if (edits.entries.some((entry) => entry.editedAt !== null || !sameMark(entry, UNTOUCHED_MARK))) {
		throw new Refusal(422, "lesson_not_begun", "A lesson on a later date takes only a topic and homework.")
	}
	return { edits: { ...edits, entries: [] }, subjectId }
}
