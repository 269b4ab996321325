import {
	heldInEntry,
	isOnRecord,
	isTouched,
	STAMP_OF,
	type Log,
	type LogEntry,
	type LogText,
	type MarkField,
} from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { placeholders, prepared, rowWriter } from "../../plumbing/database/prepared"
import { findSubject } from "../classes/lookups"
import { weekNumber } from "./gradeIndex"
import { toStoredTexts, toTime, type LessonRow, type Seat } from "./log"
import { entries, entryHistory, lessons } from "./tables"

export interface EntryChange {
	seat: Seat
	before: LogEntry | undefined
	after: LogEntry
}

interface NewVersion {
	log: Log
	logStatus: LessonRow["logStatus"]
	changes: EntryChange[]
	saveNo: number
}

const updateLesson = prepared((db) =>
	db
		.update(lessons)
		.set(
			placeholders(
				"version",
				"logStatus",
				"conflicts",
				"cancelledAt",
				"retired",
				"topic",
				"topicEditedAt",
				"topicSaveNo",
				"homework",
				"homeworkEditedAt",
				"homeworkSaveNo",
			),
		)
		.where(eq(lessons.no, sql.placeholder("no")))
		.prepare(),
)
const upsertEntry = prepared((db) =>
	rowWriter(
		db,
		db
			.insert(entries)
			.values(
				placeholders(
					"lessonNo",
					"studentNo",
					"date",
					"week",
					"subjectNo",
					"isAbsenceOverruled",
					"attendance",
					"attendanceEditedAt",
					"attendanceSaveNo",
					"grade",
					"gradeEditedAt",
					"gradeSaveNo",
					"comment",
					"commentEditedAt",
					"commentSaveNo",
				),
			)
			.onConflictDoUpdate({
				target: [entries.lessonNo, entries.studentNo],
				set: {
					attendance: sql`excluded.attendance`,
					grade: sql`excluded.grade`,
					comment: sql`excluded.comment`,
					isAbsenceOverruled: sql`excluded.is_absence_overruled`,
					attendanceEditedAt: sql`excluded.edited_at`,
					gradeEditedAt: sql`excluded.grade_edited_at`,
					commentEditedAt: sql`excluded.comment_edited_at`,
					attendanceSaveNo: sql`coalesce(excluded.attendance_save_no, attendance_save_no)`,
					gradeSaveNo: sql`coalesce(excluded.grade_save_no, grade_save_no)`,
					commentSaveNo: sql`coalesce(excluded.comment_save_no, comment_save_no)`,
					isOffRoster: sql`is_off_roster and ${sql.placeholder("isOnRecord")}`,
				},
			}),
	),
)
const insertHistory = prepared((db) =>
	rowWriter(
		db,
		db.insert(entryHistory).values(placeholders("saveNo", "studentNo", "attendance", "grade", "editedAt")),
	),
)

export function entryChanges(held: Log, merged: Log, roster: Seat[]): EntryChange[] {
	const byStudent = (log: Log): Map<string, LogEntry> =>
		new Map(log.entries.map((entry) => [entry.studentId, entry]))
	const [heldEntries, mergedEntries] = [byStudent(held), byStudent(merged)]
	return roster
		.map((seat) => ({
			seat,
			before: heldEntries.get(seat.studentId),
			after: mergedEntries.get(seat.studentId),
		}))
		.filter((change): change is EntryChange => change.after !== change.before)
}

function storeEntries(
	db: Db,
	{ no: lessonNo, date, subjectId }: LessonRow,
	{ changes, saveNo }: NewVersion,
): void {
	const [week, subjectNo] = [weekNumber(date), findSubject(db, subjectId).no]
	for (const { seat, before, after } of changes) {
		const { attendance, grade, comment } = after
		const writerOf = (field: MarkField): number | null => {
			const [then, now] = [before && heldInEntry(before, field), heldInEntry(after, field)]
			return now.editedAt === null || (then?.editedAt === now.editedAt && then.value === now.value)
				? null
				: saveNo
		}
		const latest = toTime(after.editedAt)
		const timeOf = (stamp: string | null): number | null =>
			stamp === after.editedAt ? latest : toTime(stamp)
		const row = {
			lessonNo,
			studentNo: seat.studentNo,
			date,
			week,
			subjectNo,
			saveNo,
			attendance,
			grade,
			comment,
			isAbsenceOverruled: Number(after.isAbsenceOverruled),
			isOnRecord: Number(isOnRecord(after)),
			editedAt: isTouched(after.editedAt) ? latest : null,
			attendanceEditedAt: timeOf(after.attendanceEditedAt),
			gradeEditedAt: timeOf(after.gradeEditedAt),
			commentEditedAt: timeOf(after.commentEditedAt),
			attendanceSaveNo: writerOf("attendance"),
			gradeSaveNo: writerOf("grade"),
			commentSaveNo: writerOf("comment"),
		}
		upsertEntry(db)(row)
		if ((before?.attendance ?? "present") !== attendance || (before?.grade ?? null) !== grade)
			insertHistory(db)(row)
	}
}

/** Returns the lesson as it now stands. Entries revive a cancelled one, since they show that it took place. */
export function storeLog(db: Db, lesson: LessonRow, next: NewVersion): LessonRow {
	const { log, logStatus, saveNo } = next
	const texts = toStoredTexts(log)
	const writerOf = (text: LogText): number | null =>
		texts[text] === lesson[text] && texts[STAMP_OF[text]] === lesson[STAMP_OF[text]]
			? lesson[`${text}SaveNo`]
			: saveNo
	const stored: LessonRow = {
		...lesson,
		...texts,
		...(log.entries.length > 0 && { cancelledAt: null, retired: false }),
		version: log.version,
		logStatus,
		topicSaveNo: writerOf("topic"),
		homeworkSaveNo: writerOf("homework"),
		conflicts: log.conflicts.length > 0 ? log.conflicts : null,
	}
	updateLesson(db).run({
		...stored,
		retired: Number(stored.retired),
		conflicts: stored.conflicts && JSON.stringify(stored.conflicts),
	})
	storeEntries(db, lesson, next)
	return stored
}
