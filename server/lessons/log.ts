import { rosterOf, toInstant, type Log, type LogReply } from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import { users } from "../accounts/tables"
import { flatRows } from "../database/flatRows"
import type { Db } from "../database/open"
import { prepared } from "../database/prepared"
import { found } from "../http/refusal"
import { membersOf, type ClassMember } from "../school/enrolments"
import { entries, lessons } from "./tables"

export type LessonRow = typeof lessons.$inferSelect

const lessonById = prepared((db) =>
	db
		.select()
		.from(lessons)
		.where(eq(lessons.id, sql.placeholder("id")))
		.prepare(),
)
const ENTRY = {
	studentId: users.id,
	attendance: entries.attendance,
	grade: entries.grade,
	comment: entries.comment,
	editedAt: entries.editedAt,
}
const entriesOfLesson = prepared((db) =>
	flatRows(
		ENTRY,
		db
			.select(ENTRY)
			.from(entries)
			.innerJoin(users, eq(users.no, entries.studentNo))
			.where(eq(entries.lessonNo, sql.placeholder("lessonNo")))
			.prepare(),
	),
)

function toStamp(time: number | null): string | null {
	return time === null ? null : toInstant(time)
}

export function findLesson(db: Db, id: string): LessonRow {
	return found(lessonById(db).get({ id }), "lesson")
}

export function readLog(db: Db, lesson: LessonRow): Log {
	return {
		version: lesson.version,
		topic: lesson.topic,
		topicEditedAt: toStamp(lesson.topicEditedAt),
		homework: lesson.homework,
		homeworkEditedAt: toStamp(lesson.homeworkEditedAt),
		entries: entriesOfLesson(db)({ lessonNo: lesson.no }).map((entry) => ({
			...entry,
			editedAt: toStamp(entry.editedAt),
		})),
	}
}

export function readRoster(db: Db, lesson: LessonRow): ClassMember[] {
	return rosterOf(membersOf(db, lesson.classGroupId), lesson)
}

export function withRoster(log: Log, roster: ClassMember[]): LogReply {
	return { ...log, roster: roster.map(({ studentId, displayName }) => ({ id: studentId, displayName })) }
}
