import { LOG_TEXTS, UNTOUCHED_MARK, type Lesson, type LogText, type Mark } from "@school-diary/core"
import { and, count, desc, eq, gt, gte, lte, sql } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { devices } from "../../accounts/tables"
import { classGroups, subjects } from "../../classes/tables"
import type { SaveRow } from "../../lessons/saves"
import { entries, entryHistory, IS_LATE_SAVE, lessons, saves } from "../../lessons/tables"
import { users } from "../../users/tables"

export type BareMark = Omit<Mark, "comment">

/** A save that changed a log after its quarter had ended, or after the lesson had gone to another teacher. */
export interface LateChange {
	save: SaveRow
	teacherName: string
	lesson: Pick<
		Lesson,
		"classGroupId" | "className" | "group" | "subjectId" | "subjectName" | "date" | "period"
	>
	marks: { studentName: string; before: BareMark; after: BareMark }[]
	/** Texts keep no history, so these two name only what still stands as this save wrote it. */
	texts: [LogText, string | null][]
	comments: { studentName: string; comment: string | null }[]
}

const CHANGED_LATE = and(IS_LATE_SAVE, gte(saves.arrivedAt, sql.placeholder("since")), gt(saves.version, 0))

const counted = prepared((db) => db.select({ all: count() }).from(saves).where(CHANGED_LATE).prepare())
const listed = prepared((db) =>
	db
		.select({
			save: saves,
			lesson: lessons,
			teacherName: users.displayName,
			className: classGroups.name,
			subjectName: subjects.name,
		})
		.from(saves)
		.innerJoin(lessons, eq(lessons.no, saves.lessonNo))
		.innerJoin(classGroups, eq(classGroups.id, lessons.classGroupId))
		.innerJoin(subjects, eq(subjects.id, lessons.subjectId))
		.innerJoin(devices, eq(devices.id, saves.deviceId))
		.innerJoin(users, eq(users.id, devices.userId))
		.where(CHANGED_LATE)
		.orderBy(desc(saves.arrivedAt), desc(saves.no))
		.limit(sql.placeholder("limit"))
		.offset(sql.placeholder("offset"))
		.prepare(),
)
const historyUpTo = prepared((db) =>
	db
		.select({
			saveNo: saves.no,
			studentNo: users.no,
			studentName: users.displayName,
			mark: { attendance: entryHistory.attendance, grade: entryHistory.grade },
		})
		.from(saves)
		.innerJoin(entryHistory, eq(entryHistory.saveNo, saves.no))
		.innerJoin(users, eq(users.no, entryHistory.studentNo))
		.where(and(eq(saves.lessonNo, sql.placeholder("lessonNo")), lte(saves.no, sql.placeholder("no"))))
		.orderBy(saves.no, users.displayName)
		.prepare(),
)
const commentsOfSave = prepared((db) =>
	db
		.select({ studentName: users.displayName, comment: entries.comment })
		.from(entries)
		.innerJoin(users, eq(users.no, entries.studentNo))
		.where(
			and(
				eq(entries.lessonNo, sql.placeholder("lessonNo")),
				eq(entries.commentSaveNo, sql.placeholder("no")),
				sql`${entries.comment} is not null`,
			),
		)
		.prepare(),
)

function marksChangedBy(db: Db, save: SaveRow): LateChange["marks"] {
	const history = historyUpTo(db).all(save)
	const earlier = history.filter(({ saveNo }) => saveNo < save.no)
	return history.slice(earlier.length).map(({ studentNo, studentName, mark }) => ({
		studentName,
		before: earlier.findLast((change) => change.studentNo === studentNo)?.mark ?? UNTOUCHED_MARK,
		after: mark,
	}))
}

export function countLateChanges(db: Db, since: number = 0): number {
	return counted(db).get({ since })?.all ?? 0
}

/** Latest first. */
export function listLateChanges(db: Db, page: { limit: number; offset: number }): LateChange[] {
	return listed(db)
		.all({ since: 0, ...page })
		.map(({ save, lesson, teacherName, ...names }) => ({
			save,
			teacherName,
			lesson: { ...lesson, ...names },
			marks: marksChangedBy(db, save),
			texts: LOG_TEXTS.filter((text) => lesson[`${text}SaveNo`] === save.no).map((text) => [
				text,
				lesson[text],
			]),
			comments: commentsOfSave(db).all(save),
		}))
}
