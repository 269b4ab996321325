import type { DateRange } from "@school-diary/core"
import { and, between, count, eq, gt, isNotNull, isNull, min, not, or, sql, type SQL } from "drizzle-orm"
import { flatRows } from "../../../plumbing/database/flatRows"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { classGroups } from "../../classes/tables"
import type { LessonRow } from "../../lessons/log"
import { lessons } from "../../lessons/tables"
import { users } from "../../users/tables"
import { hasEntries } from "../load/lessonChanges"

const OF_LESSON = {
	id: lessons.id,
	classGroupId: lessons.classGroupId,
	group: lessons.group,
	date: lessons.date,
	period: lessons.period,
	start: lessons.start,
	end: lessons.end,
	subjectId: lessons.subjectId,
	teacherId: lessons.teacherId,
	room: lessons.room,
	plannedSubjectId: lessons.plannedSubjectId,
	plannedTeacherId: lessons.plannedTeacherId,
	plannedRoom: lessons.plannedRoom,
	cancelledAt: lessons.cancelledAt,
	retired: lessons.retired,
	addedInFreePeriod: lessons.addedInFreePeriod,
}
const FIELDS = { ...OF_LESSON, className: classGroups.name, wasTaught: sql<0 | 1>`${hasEntries}` }

export type DatedLesson = Pick<LessonRow, keyof typeof OF_LESSON> & { className: string; wasTaught: 0 | 1 }

function datedQuery(db: Db, ...which: (SQL | undefined)[]): (range: DateRange) => DatedLesson[] {
	const query = db
		.select(FIELDS)
		.from(classGroups)
		// Lessons are indexed by class and date, and SQLite keeps a cross join in this order.
		.crossJoin(lessons)
		.where(
			and(
				eq(lessons.classGroupId, classGroups.id),
				between(lessons.date, sql.placeholder("from"), sql.placeholder("until")),
				...which,
			),
		)
		.orderBy(lessons.date, lessons.start, classGroups.name, lessons.group)
	const run = flatRows(FIELDS, query.prepare())
	return ({ from, until }) => run({ from, until })
}

const all = prepared((db) => datedQuery(db))
const arranged = prepared((db) =>
	datedQuery(
		db,
		eq(lessons.retired, false),
		or(isNotNull(lessons.plannedTeacherId), isNotNull(lessons.cancelledAt)),
	),
)

/** The whole school's lessons, cancelled and retired ones too, earliest first. */
export function lessonsOfSchool(db: Db, range: DateRange): DatedLesson[] {
	return all(db)(range)
}

/** The lessons that a substitution covers, changes or cancels, earliest first. */
export function arrangedLessons(db: Db, range: DateRange): DatedLesson[] {
	return arranged(db)(range)
}

/** For each teacher who still has lessons after their last day: how many fall in these dates, and the first's date. */
export function lessonsOfLeavers(
	db: Db,
	{ from, until }: DateRange,
): { id: string; name: string; count: number; date: string | null }[] {
	return db
		.select({ id: users.id, name: users.displayName, count: count(), date: min(lessons.date) })
		.from(users)
		.crossJoin(lessons)
		.where(
			and(
				and(isNotNull(users.activeUntil), eq(lessons.teacherId, users.id)),
				and(between(lessons.date, from, until), gt(lessons.date, users.activeUntil)),
				and(isNull(lessons.cancelledAt), not(hasEntries)),
			),
		)
		.groupBy(users.no)
		.all()
}
