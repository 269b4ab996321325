import { and, between, eq, getTableColumns, sql } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { findClass, findSubject } from "../../classes/lookups"
import type { LessonRow } from "../../lessons/log"
import { entries, lessons } from "../../lessons/tables"
import { findUser } from "../../users/users"
import type { Phrase } from "../phrases"
import { say } from "../texts/lessons"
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

/** A lesson as the report speaks of it. */
export function namesOf(db: Db, held: LessonRow): { lesson: Phrase; subject: string; teacher: string } {
	const { classGroupId, group, date, period, subjectId, teacherId } = held
	const className = [findClass(db, classGroupId).name, group].join(" ").trim()
	return {
		lesson: say.lesson({ className, date, period }),
		subject: findSubject(db, subjectId).name,
		teacher: findUser(db, teacherId).displayName,
	}
}

/** Names a taught lesson that the sheets would have cancelled, or given another subject. */
export function noteTaught({ db, problems }: ImportContext, lesson: LessonRow): void {
	problems.note(say.alreadyTaught(namesOf(db, lesson)))
}

/** Names what had been arranged for a lesson whose slot or day has gone. */
export function noteStranded({ db, problems }: ImportContext, lesson: LessonRow): void {
	if (lesson.cancelledAt !== null) problems.note(say.strandedCancellation(namesOf(db, lesson)))
	else if (lesson.plannedTeacherId !== null) problems.note(say.strandedCover(namesOf(db, lesson)))
	else if (lesson.addedInFreePeriod) problems.note(say.strandedAddedLesson(namesOf(db, lesson)))
}
