import type { Lesson, LessonErrorCode } from "../contract/lessons"
import { LOG_TEXTS, type FieldValue, type LogEdit, type LogSave } from "../contract/logs"
import type { QuarterSpan } from "../contract/school"
import { closedReason } from "./calendar"
import { hasBegun } from "./lessonTime"
import { logLocksAt, takesLateSaves, type Restore } from "./logAccess"
import { fieldsOfMark, isOnRecord, sameField, STAMP_OF, tidyEdit } from "./logFields"
import { hasMarks, type LogUpdate } from "./logMerge"
import { FILLER_STAMP, isTouched, latestStamp, settleStamp } from "./stamps"
import { schoolDate, toInstant } from "./time"

/** What the server knows of a lesson when a save for it arrives. */
export interface SaveCircumstances {
	lesson: Pick<Lesson, "date" | "start" | "end" | "subjectId"> & { cancelledAt: number | null }
	isOwnLesson: boolean
	/** The last time that the office took this lesson from the saving teacher, and its subject then. */
	handover: { subjectId: string; endedAt: number } | undefined
	quarters: QuarterSpan[]
	restore: Restore
	now: number
}

export type SaveRefusal = Extract<
	LessonErrorCode,
	| "not_your_lesson"
	| "lesson_cancelled"
	| "log_locked"
	| "grade_when_absent"
	| "lesson_not_begun"
	| "subject_changed"
>

/** With another subject than the lesson's, the update is a plan, which belongs to that subject. */
export type SaveVerdict = { refusal: SaveRefusal } | { refusal?: never; update: LogUpdate; subjectId: string }

/** A save in either of its forms as edits with settled stamps, and a roster. */
export function updateOfSave(save: LogSave, now: number): LogUpdate {
	const { entries = [], edits = [], roster = [] } = save
	const all: LogEdit[] = []
	function add(values: FieldValue[], stamp: string | null, replaces: string | null = null): void {
		const editedAt = stamp === null ? FILLER_STAMP : settleStamp(stamp, now)
		for (const { field, studentId, value } of values)
			all.push(tidyEdit({ field, studentId, value, editedAt, replaces } as LogEdit))
	}

	for (const field of LOG_TEXTS) {
		const { [field]: value, [STAMP_OF[field]]: stamp = toInstant(now) } = save
		if (value !== undefined && (value ?? stamp) !== null) add([{ field, value }], stamp)
	}
	for (const entry of entries)
		if (entry.editedAt !== null || isOnRecord(entry))
			add(fieldsOfMark(entry.studentId, entry), entry.editedAt)
	for (const edit of edits) add([edit], edit.editedAt, edit.replaces)
	for (const edit of edits.filter((edit) => edit.field === "attendance")) {
		const implied = fieldsOfMark(edit.studentId, { attendance: edit.value })
		add(
			implied.filter((value) => !edits.some((given) => sameField(value, given))),
			edit.editedAt,
		)
	}
	return {
		edits: all,
		roster: [...entries.map((entry) => entry.studentId), ...roster],
	}
}

/** A later grade overrules an absence. The stamps are compared as sent, since settling can make them equal. */
function gradesAnAbsentee({ edits = [], entries = [] }: LogSave): boolean {
	const absences = edits.filter(({ field, value }) => field === "attendance" && value === "absent")
	const grades = edits.filter(({ field, value }) => field === "grade" && value !== null)
	return (
		entries.some(({ attendance, grade }) => attendance === "absent" && grade !== null) ||
		grades.some((grade) =>
			absences.some(
				({ studentId, editedAt }) =>
					studentId === grade.studentId && Date.parse(grade.editedAt) <= Date.parse(editedAt),
			),
		)
	)
}

/** Holds a save to every rule of the log. Who may save is decided by the server's clock alone. */
export function judgeSave(save: LogSave, circumstances: SaveCircumstances): SaveVerdict {
	const { lesson, isOwnLesson, handover, quarters, restore, now } = circumstances
	const isInTime = (closedAt: number): boolean => takesLateSaves(closedAt, restore, now)
	const held = isOwnLesson ? lesson : handover && isInTime(handover.endedAt) && handover
	if (!held) return { refusal: "not_your_lesson" }

	const update = updateOfSave(save, now)
	const isMarked = hasMarks(update)
	// Outside every quarter, a revived lesson's grades would count nowhere.
	const isInBreak = closedReason({ quarters, daysOff: [] }, lesson.date, null) === "break"
	if (lesson.cancelledAt !== null && (!isInTime(lesson.cancelledAt) || (isMarked && isInBreak)))
		return { refusal: "lesson_cancelled" }

	const lastEdit = latestStamp(update.edits.map((edit) => edit.editedAt).filter(isTouched))
	const savedAt = settleStamp(save.savedAt ?? lastEdit ?? toInstant(now), now)
	const locksAt = logLocksAt(quarters, lesson.date)
	if (!isInTime(locksAt) || Date.parse(lastEdit ?? savedAt) >= locksAt) return { refusal: "log_locked" }

	const subjectId = save.subjectId ?? held.subjectId
	if (gradesAnAbsentee(save)) return { refusal: "grade_when_absent" }
	if (isMarked && lesson.date > schoolDate(now)) return { refusal: "lesson_not_begun" }
	if (isMarked && subjectId !== lesson.subjectId) return { refusal: "subject_changed" }

	const isAsScheduled = isOwnLesson && subjectId === lesson.subjectId && lesson.cancelledAt === null
	const wasTaught = isMarked || (isAsScheduled && hasBegun(lesson, Date.parse(savedAt)))
	const isInAnothersLog = !isOwnLesson && subjectId === lesson.subjectId
	const edits = isInAnothersLog
		? update.edits.map((edit) => ({ ...edit, editedAt: FILLER_STAMP }))
		: update.edits
	return { update: { edits, roster: wasTaught ? update.roster : [] }, subjectId }
}
