import { and, eq, gte, lt, ne, or, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { placeholders, prepared } from "../../plumbing/database/prepared"
import { BellSchedule } from "../classes/bells"
import type { ClassRow } from "../classes/lookups"
import { booked, type Booked } from "./simultaneous"
import { lessons } from "./tables"

const retimePeriod = prepared((db) =>
	db
		.update(lessons)
		.set(placeholders("start", "end"))
		.where(
			and(
				eq(lessons.classGroupId, sql.placeholder("classGroupId")),
				gte(lessons.date, sql.placeholder("from")),
				lt(lessons.date, sql.placeholder("before")),
				eq(lessons.period, sql.placeholder("period")),
				or(ne(lessons.start, sql.placeholder("start")), ne(lessons.end, sql.placeholder("end"))),
			),
		)
		.returning(booked(lessons))
		.prepare(),
)

/** Sets a class's lessons to their bells from a date on, and returns those that moved. The caller touches the days. */
export function followBells(db: Db, classGroup: ClassRow, firstDate: string): Booked[] {
	const schedule = new BellSchedule(db)
	const dates = [firstDate, ...schedule.changesAfter(firstDate)]
	return dates.flatMap((from, index) => {
		const span = { classGroupId: classGroup.id, from, before: dates[index + 1] ?? "9999" }
		return schedule.ofClass(classGroup, from).flatMap((bell) => retimePeriod(db).all({ ...bell, ...span }))
	})
}
