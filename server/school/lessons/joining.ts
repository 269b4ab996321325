import { addDays } from "@school-diary/core"
import { and, between, eq, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { enrolments } from "../classes/tables"

/** How far back a newcomer's first day looks for homework: a weekly subject's, across the longest break. */
export const CATCH_UP_DAYS = 28

const beginning = prepared((db) =>
	db
		.select({ studentId: enrolments.studentId, from: enrolments.from })
		.from(enrolments)
		.where(
			and(
				eq(enrolments.classGroupId, sql.placeholder("classGroupId")),
				between(enrolments.from, sql.placeholder("from"), sql.placeholder("until")),
			),
		)
		.prepare(),
)

/** The students whose first day in a class may show its homework of `date`. */
export function joinersAfter(
	db: Db,
	classGroupId: string,
	date: string,
): { studentId: string; from: string }[] {
	return beginning(db).all({ classGroupId, from: addDays(date, 1), until: addDays(date, CATCH_UP_DAYS) })
}
