import type { Log, LogEntry } from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import type { Viewer } from "../accounts/sessions"
import { devices } from "../accounts/tables"
import type { Db } from "../database/open"
import { placeholders, prepared } from "../database/prepared"
import type { ClassMember } from "../school/enrolments"
import { weekNumber } from "./gradeIndex"
import type { LessonRow } from "./log"
import { entries, entryHistory, lessons, saves } from "./tables"

export interface EntryChange {
	member: ClassMember
	before: LogEntry | undefined
	after: LogEntry
}

const savesOfLesson = prepared((db) =>
	db
		.select({
			wasApplied:
				sql`coalesce(max(${saves.clientId} = ${sql.placeholder("clientId")} and ${devices.userId} = ${sql.placeholder("teacherId")}), 0)`.mapWith(
					Boolean,
				),
			otherDeviceVersion: sql<number>`coalesce(max(${saves.version}) filter (where ${saves.deviceId} <> ${sql.placeholder("deviceId")}), 0)`,
		})
		.from(saves)
		.innerJoin(devices, eq(devices.id, saves.deviceId))
		.where(eq(saves.lessonNo, sql.placeholder("lessonNo")))
		.prepare(),
)
const insertSave = prepared((db) =>
	db
		.insert(saves)
		.values(placeholders("lessonNo", "clientId", "deviceId", "arrivedAt", "version"))
		.prepare(),
)
const updateLesson = prepared((db) =>
	db
		.update(lessons)
		.set({
			...placeholders("version", "logStatus", "topic", "topicEditedAt", "homework", "homeworkEditedAt"),
			cancelledAt: null,
			retired: false,
		})
		.where(eq(lessons.no, sql.placeholder("no")))
		.prepare(),
)
const upsertEntry = prepared((db) =>
	db
		.insert(entries)
		.values(
			placeholders(
				"lessonNo",
				"studentNo",
				"date",
				"week",
				"subjectNo",
				"attendance",
				"grade",
				"comment",
				"editedAt",
			),
		)
		.onConflictDoUpdate({
			target: [entries.lessonNo, entries.studentNo],
			set: {
				subjectNo: sql`excluded.subject_no`,
				attendance: sql`excluded.attendance`,
				grade: sql`excluded.grade`,
				comment: sql`excluded.comment`,
				editedAt: sql`excluded.edited_at`,
			},
		})
		.prepare(),
)
const insertHistory = prepared((db) =>
	db
		.insert(entryHistory)
		.values(placeholders("saveNo", "studentNo", "attendance", "grade", "editedAt"))
		.prepare(),
)

function toTime(stamp: string | null): number | null {
	return stamp === null ? null : Date.parse(stamp)
}

/** What a lesson's earlier saves say of this one. */
export function earlierSaves(
	db: Db,
	lessonNo: number,
	{ id: teacherId, deviceId }: Viewer,
	clientId: string,
): { wasApplied: boolean; otherDeviceVersion: number } {
	return (
		savesOfLesson(db).get({ lessonNo, teacherId, deviceId, clientId }) ?? {
			wasApplied: false,
			otherDeviceVersion: 0,
		}
	)
}

/** Returns the save's number, for its history rows. */
export function recordSave(db: Db, save: Omit<typeof saves.$inferSelect, "no">): number {
	return Number(insertSave(db).run(save).lastInsertRowid)
}

/** Also restores a cancelled lesson, since a saved log shows that it took place. */
export function storeLogHead(db: Db, lesson: LessonRow, log: Log, logStatus: LessonRow["logStatus"]): void {
	updateLesson(db).run({
		...log,
		no: lesson.no,
		logStatus,
		topicEditedAt: toTime(log.topicEditedAt),
		homeworkEditedAt: toTime(log.homeworkEditedAt),
	})
}

export function storeEntries(
	db: Db,
	{ no: lessonNo, date }: LessonRow,
	subjectNo: number,
	saveNo: number,
	changes: EntryChange[],
): void {
	for (const { member, before, after } of changes) {
		const { attendance, grade, comment } = after
		const row = {
			lessonNo,
			date,
			week: weekNumber(date),
			subjectNo,
			saveNo,
			studentNo: member.studentNo,
			attendance,
			grade,
			comment,
			editedAt: toTime(after.editedAt),
		}
		upsertEntry(db).run(row)
		if ((before?.attendance ?? "present") !== attendance || (before?.grade ?? null) !== grade)
			insertHistory(db).run(row)
	}
}
