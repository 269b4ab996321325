import {
	addDays,
	latestStamp,
	rosterOfLog,
	toInstant,
	type Log,
	type LogContent,
	type LogEntry,
	type LogReply,
	type RosterMember,
} from "@school-diary/core"
import { eq, getTableColumns, sql } from "drizzle-orm"
import { readEpoch } from "../../plumbing/database/epoch"
import { flatRows } from "../../plumbing/database/flatRows"
import { jsonRows } from "../../plumbing/database/jsonRows"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { found } from "../../plumbing/http/refusal"
import { membersOf } from "../classes/enrolments"
import { users } from "../users/tables"
import { findUser } from "../users/users"
import { entries, lessons } from "./tables"

export type LessonRow = typeof lessons.$inferSelect
export type LogTexts = Omit<LogContent, "entries">
export type StoredTexts = Pick<LessonRow, keyof LogTexts>

/** A student who can be marked in a lesson. `until` is their last day in its class: before the lesson, for a former student. */
export type Seat = RosterMember & { studentNo: number; until: string | null }

const lessonById = prepared((db) =>
	flatRows(
		getTableColumns(lessons),
		db
			.select()
			.from(lessons)
			.where(eq(lessons.id, sql.placeholder("id")))
			.prepare(),
	),
)
const entriesOfLesson = prepared((db) =>
	db
		.select({
			rows: jsonRows(
				users.id,
				entries.isOffRoster,
				entries.attendance,
				entries.grade,
				entries.comment,
				entries.isAbsenceOverruled,
				entries.attendanceEditedAt,
				entries.gradeEditedAt,
				entries.commentEditedAt,
			),
		})
		.from(entries)
		.innerJoin(users, eq(users.no, entries.studentNo))
		.where(eq(entries.lessonNo, sql.placeholder("lessonNo")))
		.prepare(),
)

function toStamp(time: number | null): string | null {
	return time === null ? null : toInstant(time)
}

export function toTime(stamp: string | null): number | null {
	return stamp === null ? null : Date.parse(stamp)
}

export function toLogTexts({ topic, topicEditedAt, homework, homeworkEditedAt }: StoredTexts): LogTexts {
	return {
		topic,
		topicEditedAt: toStamp(topicEditedAt),
		homework,
		homeworkEditedAt: toStamp(homeworkEditedAt),
	}
}

export function toStoredTexts({ topic, topicEditedAt, homework, homeworkEditedAt }: LogTexts): StoredTexts {
	return { topic, topicEditedAt: toTime(topicEditedAt), homework, homeworkEditedAt: toTime(homeworkEditedAt) }
}

export function findLesson(db: Db, id: string): LessonRow {
	return found(lessonById(db)({ id })[0], "lesson")
}

export function readLog(db: Db, lesson: LessonRow): Log {
	const rows = entriesOfLesson(db).get({ lessonNo: lesson.no })?.rows ?? []
	return {
		epoch: readEpoch(db).epoch,
		version: lesson.version,
		...toLogTexts(lesson),
		entries: rows.map((row): LogEntry => {
			const [studentId, , attendance, grade, comment, isOverruled, attendanceAt, gradeAt, commentAt] = row
			const attendanceEditedAt = toStamp(attendanceAt)
			const gradeEditedAt = toStamp(gradeAt)
			const commentEditedAt = toStamp(commentAt)
			const editedAt = latestStamp([attendanceEditedAt, gradeEditedAt, commentEditedAt])
			return {
				attendance,
				grade,
				comment,
				studentId,
				editedAt,
				gradeEditedAt,
				attendanceEditedAt,
				commentEditedAt,
				isAbsenceOverruled: isOverruled === 1,
			}
		}),
		formerStudents: rows
			.filter(([, isOffRoster]) => isOffRoster)
			.map(([studentId]) => ({ studentId, displayName: findUser(db, studentId).displayName })),
		conflicts: lesson.conflicts ?? [],
	}
}

export function readRoster(db: Db, lesson: LessonRow, { formerStudents }: Log): Seat[] {
	return rosterOfLog(
		membersOf(db, lesson.classGroupId),
		lesson,
		formerStudents.map((former) => ({
			...former,
			studentNo: findUser(db, former.studentId).no,
			until: addDays(lesson.date, -1),
		})),
	)
}

export function withRoster(log: Log, roster: RosterMember[]): LogReply {
	return { ...log, roster: roster.map(({ studentId, displayName }) => ({ id: studentId, displayName })) }
}
