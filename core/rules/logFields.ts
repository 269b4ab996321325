import type { Mark } from "../contract/lessons"
import {
	LOG_TEXTS,
	MARK_FIELDS,
	type FieldValue,
	type Log,
	type LogEdit,
	type LogEntry,
	type LogText,
	type MarkField,
} from "../contract/logs"

/** A log's values with their stamps. */
export type LogContent = Pick<Log, LogText | `${LogText}EditedAt` | "entries">

/** What a log holds in one field. The stamp is null if nobody has set it. */
export interface HeldValue {
	value: FieldValue["value"]
	editedAt: string | null
}

/** Where each field's stamp is kept. */
export const STAMP_OF = {
	topic: "topicEditedAt",
	homework: "homeworkEditedAt",
	attendance: "attendanceEditedAt",
	grade: "gradeEditedAt",
	comment: "commentEditedAt",
} as const

export const UNTOUCHED_MARK: Mark = { attendance: "present", grade: null, comment: null }

export const EMPTY_LOG: Log = {
	epoch: "",
	version: 0,
	topic: null,
	topicEditedAt: null,
	homework: null,
	homeworkEditedAt: null,
	entries: [],
	formerStudents: [],
	conflicts: [],
}

export function untouchedEntry(studentId: string): LogEntry {
	return {
		attendance: "present",
		grade: null,
		comment: null,
		studentId,
		editedAt: null,
		gradeEditedAt: null,
		attendanceEditedAt: null,
		commentEditedAt: null,
		isAbsenceOverruled: false,
	}
}

export function entryIn(log: LogContent, studentId: string): LogEntry | undefined {
	return log.entries.find((entry) => entry.studentId === studentId)
}

export function sameMark(one: Mark, other: Mark): boolean {
	return one.attendance === other.attendance && one.grade === other.grade && one.comment === other.comment
}

/** Whether an entry says more than that the student was there. Such an entry keeps them in the lesson. */
export function isOnRecord(mark: Mark): boolean {
	return !sameMark(mark, UNTOUCHED_MARK)
}

export function sameField(one: FieldValue, other: FieldValue): boolean {
	return one.field === other.field && one.studentId === other.studentId
}

/** The value as it was edited, so an overruled absence is still an absence. */
export function heldInEntry(entry: LogEntry, field: MarkField): HeldValue {
	const value = field === "attendance" && entry.isAbsenceOverruled ? "absent" : entry[field]
	return { value, editedAt: entry[STAMP_OF[field]] }
}

/** What the log holds in the field that `named` names. */
export function heldIn(log: LogContent, named: FieldValue): HeldValue {
	return named.studentId === undefined
		? { value: log[named.field], editedAt: log[STAMP_OF[named.field]] }
		: heldInEntry(entryIn(log, named.studentId) ?? untouchedEntry(named.studentId), named.field)
}

/** The same field with a value that it has held. */
export function withValue(
	{ field, studentId }: Omit<FieldValue, "value">,
	value: FieldValue["value"],
): FieldValue {
	return (studentId === undefined ? { field, value } : { field, studentId, value }) as FieldValue
}

/** The fields that a change of a student's mark edits. Absent also edits the grade to none. */
export function fieldsOfMark(studentId: string, change: Partial<Mark>): FieldValue[] {
	const whole = change.attendance === "absent" ? { grade: null, ...change } : change
	return MARK_FIELDS.filter((field) => whole[field] !== undefined).map((field) =>
		withValue({ field, studentId }, whole[field] ?? null),
	)
}

/** The edits that would make this log from an empty one, each under its own stamp. */
export function editsIn(log: LogContent): LogEdit[] {
	return [
		...LOG_TEXTS.map((field) => ({ field, ...heldIn(log, { field, value: null }) })),
		...log.entries.flatMap((entry) =>
			MARK_FIELDS.map((field) => ({ field, studentId: entry.studentId, ...heldInEntry(entry, field) })),
		),
	].flatMap(({ editedAt, value, ...named }) =>
		editedAt === null ? [] : { ...withValue(named, value), editedAt, replaces: null },
	)
}

/** As the server stores it: no spaces around a text, and null for an empty one. */
export function tidyEdit(edit: LogEdit): LogEdit {
	return edit.field === "attendance" || edit.field === "grade" || edit.value === null
		? edit
		: { ...edit, value: edit.value.trim() || null }
}

export interface LogChanges {
	texts: LogText[]
	studentIds: string[]
}

/** Where a reader of `before` would see `after` as different. Stamps do not count. */
export function logChanges(before: LogContent, after: LogContent): LogChanges {
	return {
		texts: LOG_TEXTS.filter((field) => before[field] !== after[field]),
		studentIds: after.entries
			.filter((entry) => !sameMark(entry, entryIn(before, entry.studentId) ?? UNTOUCHED_MARK))
			.map((entry) => entry.studentId),
	}
}

/** A log is complete with a topic, and attendance for the whole roster. */
export function isLogComplete(log: LogContent, rosterIds: readonly string[]): boolean {
	const marked = new Set(log.entries.map((entry) => entry.studentId))
	return !!log.topic?.trim() && rosterIds.every((id) => marked.has(id))
}
