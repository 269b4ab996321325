import { addDays, compareCodes, groupBy, momentOf, type Enrolment } from "@school-diary/core"
import { eq, getTableColumns, sql } from "drizzle-orm"
import { jsonRows } from "../../plumbing/database/jsonRows"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { remembered } from "../../plumbing/sync/memo"
import { users } from "../users/tables"
import { findUser, fullTitle } from "../users/users"
import { classGroups, enrolments } from "./tables"

export type Stay = typeof enrolments.$inferSelect & { className: string; year: number }
export type ClassMember = Enrolment & { studentNo: number }

const byStudent = prepared((db) =>
	db
		.select({ ...getTableColumns(enrolments), className: classGroups.name, year: classGroups.year })
		.from(enrolments)
		.innerJoin(classGroups, eq(classGroups.id, enrolments.classGroupId))
		.where(eq(enrolments.studentId, sql.placeholder("studentId")))
		.orderBy(enrolments.from)
		.prepare(),
)
const byClass = prepared((db) =>
	db
		.select({
			rows: jsonRows(
				users.id,
				users.no,
				users.displayName,
				enrolments.groups,
				enrolments.from,
				enrolments.until,
			),
		})
		.from(enrolments)
		.innerJoin(users, eq(users.id, enrolments.studentId))
		.where(eq(enrolments.classGroupId, sql.placeholder("classGroupId")))
		.prepare(),
)

/** A student's stays in classes, earliest first. */
export const staysOf: (db: Db, studentId: string) => Stay[] = remembered({
	max: 5000,
	key: (studentId) => studentId,
	until: (studentId) => [[`user:${studentId}`]],
	read: (db, studentId: string) => byStudent(db).all({ studentId }),
})

/** The last stay begun by `date` or, for a student yet to join, the first to come. */
export function stayOn(db: Db, studentId: string, date: string): Stay | undefined {
	const stays = staysOf(db, studentId)
	return stays.findLast((stay) => stay.from <= date) ?? stays[0]
}

/** Every stay in a class, past and coming. `rosterOf` narrows them to a date. */
export function membersOf(db: Db, classGroupId: string): ClassMember[] {
	return (byClass(db).get({ classGroupId })?.rows ?? [])
		.map(([studentId, studentNo, displayName, groups, from, until]) => {
			return { studentId, studentNo, displayName, groups, from, until }
		})
		.sort((one, other) => compareCodes(one.displayName, other.displayName))
}

/** As `membersOf`, with the username after a name that two students share, since the child can say which is theirs. */
export function membersToldApart(db: Db, classGroupId: string): ClassMember[] {
	const members = membersOf(db, classGroupId)
	const byName = groupBy(members, (member) => member.displayName)
	return members.map((member) =>
		byName.get(member.displayName)?.some((other) => other.studentId !== member.studentId)
			? { ...member, displayName: fullTitle(findUser(db, member.studentId)) }
			: member,
	)
}

/** The moment at which a stay's last day ends. */
export function endOfStay({ until }: Stay): number {
	return until === null ? Number.MAX_SAFE_INTEGER : momentOf(addDays(until, 1))
}
