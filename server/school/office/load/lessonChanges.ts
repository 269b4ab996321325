import { and, between, eq, getTableColumns, sql } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { findClass, findSubject } from "../../classes/lookups"
import type { LessonRow } from "../../lessons/log"
import { entries, lessons } from "../../lessons/tables"
import type { ImportContext } from "./context"

/** `wasTaught`: the log has marks, so the lesson took place whatever a sheet says. */
export type HeldLesson = LessonRow & { wasTaught: boolean }

export const hasEntries = sql`exists (select 1 from ${entries} marks where marks.lesson_no = ${lessons}."no")`

const ofClassBetween = prepared((db) =>
	db
		.select({ ...getTableColumns(lessons), wasTaught: sql`${hasEntries}`.mapWith(Boolean) })
		.from(lessons)
		.where(
			and(
				eq(lessons.classGroupId, sql.placeholder("classGroupId")),
				between(lessons.date, sql.placeholder("from"), sql.placeholder("until")),
			),
		)
		.prepare(),
)

export function lessonsOfClass(
	db: Db,
	classGroupId: string,
	from: string,
	until: string = "9999",
): HeldLesson[] {
	return ofClassBetween(db).all({ classGroupId, from, until })
}

/** Names a taught lesson that the sheets would have cancelled, or given another subject. */
export function noteTaught(
	{ db, notes }: ImportContext,
	{ classGroupId, subjectId, date, period }: LessonRow,
): void {
	notes.push(
		`Period ${period} of ${findClass(db, classGroupId).name} on ${date} is already logged, so it stays, as ${findSubject(db, subjectId).name}.`,
	)
}
