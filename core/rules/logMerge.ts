import type { LogEdit, LogEntry, MarkField } from "../contract/logs"
import { heldInEntry, sameField, STAMP_OF, untouchedEntry, type LogContent } from "./logFields"
import { isTouched, latestStamp } from "./stamps"

/** What one save, or a draft, does to a log. */
export interface LogUpdate {
	edits: readonly LogEdit[]
	/** These students are present unless the log or an edit says otherwise. */
	roster: readonly string[]
}

/** The later stamp wins, and a tie goes to the edit. A filler also needs the whole row to be untouched. */
function wins({ editedAt }: LogEdit, ofField: string | null, ofRow: string | null): boolean {
	return isTouched(editedAt) ? editedAt >= (ofField ?? "") : !isTouched(ofRow)
}

/** An absence is kept under a later grade, since clearing it would make the result depend on the order of arrival. */
function editEntry(entry: LogEntry, edit: LogEdit & { field: MarkField }): LogEntry {
	const edited = { ...entry, editedAt: latestStamp([entry.editedAt, edit.editedAt]) }
	edited[STAMP_OF[edit.field]] = edit.editedAt
	if (edit.field === "attendance") {
		edited.attendance = edit.value
		edited.isAbsenceOverruled = false
	} else if (edit.field === "grade") edited.grade = edit.value
	else edited.comment = edit.value

	if (heldInEntry(edited, "attendance").value !== "absent") return edited
	const isAbsenceOverruled = edited.grade !== null
	return { ...edited, attendance: isAbsenceOverruled ? "present" : "absent", isAbsenceOverruled }
}

/** Lays an update over a log, each field by itself. Entries that it leaves alone keep their identity. */
export function mergeLog<Held extends LogContent>(log: Held, { edits, roster }: LogUpdate): Held {
	const merged: LogContent = { ...log }
	const entries = new Map(log.entries.map((entry) => [entry.studentId, entry]))
	for (const studentId of roster)
		if (!entries.has(studentId)) entries.set(studentId, untouchedEntry(studentId))

	for (const edit of edits) {
		if (edit.studentId === undefined) {
			const stamp = STAMP_OF[edit.field]
			if (!wins(edit, merged[stamp], merged[stamp])) continue
			merged[edit.field] = edit.value
			merged[stamp] = edit.editedAt
		} else {
			const entry = entries.get(edit.studentId) ?? untouchedEntry(edit.studentId)
			if (wins(edit, entry[STAMP_OF[edit.field]], entry.editedAt))
				entries.set(edit.studentId, editEntry(entry, edit))
		}
	}
	return { ...log, ...merged, entries: [...entries.values()] }
}

/** Of several edits to one field, the one that would win. */
export function latestEdits(edits: readonly LogEdit[]): LogEdit[] {
	return edits.filter(
		(edit, index) =>
			!edits.some(
				(other, otherIndex) =>
					sameField(edit, other) &&
					(other.editedAt === edit.editedAt ? otherIndex > index : other.editedAt > edit.editedAt),
			),
	)
}

/** Marks are the entries that a teacher touched. An update without them is a plan, or a plain "all present". */
export function hasMarks({ edits }: Pick<LogUpdate, "edits">): boolean {
	return edits.some((edit) => edit.studentId !== undefined)
}
