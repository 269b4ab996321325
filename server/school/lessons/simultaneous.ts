import { and, eq, gte, isNotNull, isNull, lt, ne, or, sql, type SQL } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import type { LessonRow } from "./log"
import { entries, lessons } from "./tables"

export type Booked = Pick<LessonRow, "id" | "classGroupId" | "date" | "period" | "group">

/** Two lessons that share a minute, neither of them cancelled. */
export interface Pair {
	one: Booked
	other: Booked
	wasEitherTaught: boolean
}

const others = alias(lessons, "others")

const OFF_TIMETABLE = or(isNotNull(lessons.plannedTeacherId), eq(lessons.addedInFreePeriod, true))

export function booked<Table extends typeof lessons | typeof others>(
	table: Table,
): Pick<Table, keyof Booked> {
	const { id, classGroupId, date, period, group } = table
	return { id, classGroupId, date, period, group }
}

function pairQuery(db: Db, ...which: (SQL | undefined)[]): (values: Record<string, unknown>) => Pair[] {
	const wasEitherTaught = sql`exists (select 1 from ${entries} where ${entries.lessonNo} in (${lessons.no}, ${others.no}))`
	const query = db
		.select({
			one: booked(lessons),
			other: booked(others),
			wasEitherTaught: wasEitherTaught.mapWith(Boolean),
		})
		.from(lessons)
		// SQLite keeps cross joins in this order, so the few lessons that `which` leaves are found first.
		.crossJoin(others)
		.where(
			and(
				...which,
				and(eq(others.date, lessons.date), ne(others.no, lessons.no)),
				and(isNull(lessons.cancelledAt), isNull(others.cancelledAt)),
				and(lt(lessons.start, others.end), lt(others.start, lessons.end)),
			),
		)
		.orderBy(lessons.date)
		.prepare()
	return (values) => query.all(values)
}

const ofTeachers = prepared((db) =>
	pairQuery(
		db,
		gte(lessons.date, sql.placeholder("from")),
		OFF_TIMETABLE,
		eq(others.teacherId, lessons.teacherId),
	),
)
const ofClass = prepared((db) =>
	pairQuery(
		db,
		eq(lessons.classGroupId, sql.placeholder("classGroupId")),
		or(OFF_TIMETABLE, isNotNull(lessons.group)),
		eq(others.classGroupId, lessons.classGroupId),
		eq(others.period, lessons.period),
	),
)

/** Pairs with one teacher, where `one` is a substitution or was added. Weekly timetables are checked as such. */
export function pairsOfTeachers(db: Db, from: string): Pair[] {
	return ofTeachers(db)({ from })
}

/** A class's pairs, most of which are two of its groups. */
export function pairsOfClass(db: Db, classGroupId: string): Pair[] {
	return ofClass(db)({ classGroupId })
}
