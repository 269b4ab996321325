import { and, between, eq, getTableColumns, sql } from "drizzle-orm"
import type { Db } from "../../database/open"
import { placeholders, prepared } from "../../database/prepared"
import type { LessonRow } from "../../lessons/log"
import { entries, handovers, lessons } from "../../lessons/tables"
import type { Loading } from "./loading"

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
const update = prepared((db) =>
	db
		.update(lessons)
		.set(
			placeholders(
				"subjectId",
				"teacherId",
				"room",
				"plannedSubjectId",
				"plannedTeacherId",
				"plannedRoom",
				"cancelledAt",
				"retired",
			),
		)
		.where(eq(lessons.no, sql.placeholder("no")))
		.prepare(),
)
const insertHandover = prepared((db) =>
	db
		.insert(handovers)
		.values(placeholders("lessonNo", "teacherId", "subjectId", "endedAt"))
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

/** Applies the office's change, and remembers who had the lesson, since their phone may hold a save for it. */
export function alterLesson({ db, now }: Loading, lesson: LessonRow, change: Partial<LessonRow>): LessonRow {
	const altered = { ...lesson, ...change }
	update(db).run({ ...altered, retired: Number(altered.retired) })
	if (altered.teacherId !== lesson.teacherId || altered.subjectId !== lesson.subjectId) {
		insertHandover(db).run({ ...lesson, lessonNo: lesson.no, endedAt: now })
	}
	return altered
}
