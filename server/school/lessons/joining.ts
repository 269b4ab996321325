import { addDays } from "@school-diary/core"
import { and, between, eq, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { classGroups, enrolments } from "../classes/tables"
import { users } from "../users/tables"
import { entries } from "./tables"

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

const following = prepared((db) => {
	const [classGroupId, date] = [sql.placeholder("classGroupId"), sql.placeholder("date")]
	const moved = sql`
		select student_id from ${enrolments} where class_group_id = ${classGroupId} and until >= ${date}
		union all
		select (select id from ${users} where no = student_no) from ${entries} where is_off_roster and date = ${date}`
	return db
		.select({ id: classGroups.id, homeroomId: classGroups.homeroomId })
		.from(classGroups)
		.where(
			sql`${classGroups.id} in (
				select ${classGroupId} union all select class_group_id from ${enrolments} where student_id in (${moved})
			)`,
		)
		.prepare()
})

/** A class, and those to which its students may have taken their absences of `date`. */
export function classAndSuccessors(
	db: Db,
	classGroupId: string,
	date: string,
): { id: string; homeroomId: string | null }[] {
	return following(db).all({ classGroupId, date })
}
