import { addDays, attends, isOnRecord, quarterOn } from "@school-diary/core"
import { and, eq, getTableColumns, gt, gte, sql } from "drizzle-orm"
import type { Viewer } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { remembered } from "../../plumbing/sync/memo"
import { listQuarters } from "../classes/calendar"
import type { Stay } from "../classes/enrolments"
import type { LessonRow } from "./log"
import { entries, lessons } from "./tables"
import { touchGradebooks, touchLog } from "./touches"

type Student = Pick<Viewer, "id" | "no">

const MARKED = {
	...getTableColumns(lessons),
	attendance: entries.attendance,
	grade: entries.grade,
	comment: entries.comment,
	isOffRoster: entries.isOffRoster,
}
const OF_STUDENT = and(eq(entries.lessonNo, lessons.no), eq(entries.studentNo, sql.placeholder("studentNo")))

const offRoster = prepared((db) =>
	db
		.select(MARKED)
		.from(entries)
		.innerJoin(lessons, OF_STUDENT)
		.where(sql`${entries.isOffRoster}`)
		.prepare(),
)
const inClassSince = prepared((db) =>
	db
		.select(MARKED)
		.from(lessons)
		.innerJoin(entries, OF_STUDENT)
		.where(
			and(
				eq(lessons.classGroupId, sql.placeholder("classGroupId")),
				gte(lessons.date, sql.placeholder("from")),
				gt(lessons.version, 0),
			),
		)
		.prepare(),
)

/** The lessons that a student is in only because they have a mark there. */
export function offRosterLessonsOf(db: Db, studentNo: number): LessonRow[] {
	return offRoster(db).all({ studentNo })
}

/** The class and date of each of those lessons. */
export const offRosterDaysOf: (db: Db, student: Student) => Pick<LessonRow, "classGroupId" | "date">[] =
	remembered({
		max: 5000,
		key: ({ id }) => id,
		until: ({ id }) => [[`user:${id}`, "day"]],
		read: (db, { no }: Student) =>
			offRosterLessonsOf(db, no).map(({ classGroupId, date }) => ({ classGroupId, date })),
	})

/** Touches the logs and gradebooks that name a student whom their class's list does not. */
export function touchOffRoster(db: Db, studentNo: number): void {
	for (const lesson of offRosterLessonsOf(db, studentNo)) {
		const quarter = quarterOn(listQuarters(db), lesson.date)
		touchLog(db, lesson)
		if (quarter) touchGradebooks(db, lesson, quarter, [])
	}
}

/** The first day of a stay that may no longer be part of one; null if all of it still stands. */
function firstDayLost(stay: Stay, stays: Stay[]): string | null {
	const same = stays.find(
		(other) =>
			other.classGroupId === stay.classGroupId &&
			other.from === stay.from &&
			String(other.groups) === String(stay.groups),
	)
	if (!same) return stay.from
	return same.until === null || same.until === stay.until ? null : addDays(same.until, 1)
}

/** After a student's stays change, keeps them in each lesson where they have a grade, an absence or a comment. */
export function keepOnRosters(db: Db, studentNo: number, before: Stay[], stays: Stay[]): void {
	const affected = before.flatMap((stay) => {
		const from = firstDayLost(stay, stays)
		return from === null ? [] : inClassSince(db).all({ studentNo, classGroupId: stay.classGroupId, from })
	})
	for (const lesson of [...affected, ...offRoster(db).all({ studentNo })]) {
		const isOffRoster =
			isOnRecord(lesson) &&
			!stays.some((stay) => stay.classGroupId === lesson.classGroupId && attends(stay, lesson))
		if (isOffRoster === lesson.isOffRoster) continue
		db.update(entries)
			.set({ isOffRoster })
			.where(and(eq(entries.lessonNo, lesson.no), eq(entries.studentNo, studentNo)))
			.run()
		touchLog(db, lesson)
	}
}
