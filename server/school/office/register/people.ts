import { isDeepStrictEqual } from "node:util"
import { addDays } from "@school-diary/core"
import { and, eq, sql } from "drizzle-orm"
import { flatRows } from "../../../plumbing/database/flatRows"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { found } from "../../../plumbing/http/refusal"
import { staysOf, type Stay } from "../../classes/enrolments"
import { classGroups, enrolments } from "../../classes/tables"
import { users } from "../../users/tables"
import type { UserRow } from "../../users/users"

/** The class is the one that `stayOn` gives, so a leaver keeps their last. A teacher has none. */
export type Listed = Pick<UserRow, "id" | "username" | "role" | "displayName" | "activeUntil"> & {
	className: string | null
}

const LISTED = {
	id: users.id,
	username: users.username,
	role: users.role,
	displayName: users.displayName,
	activeUntil: users.activeUntil,
	className: classGroups.name,
}
const startOfStay = sql`(select coalesce(max(own."from") filter (where own."from" <= ${sql.placeholder("date")}), min(own."from"))
	from ${enrolments} own where own.student_id = ${users.id})`
const everyone = prepared((db) =>
	flatRows(
		LISTED,
		db
			.select(LISTED)
			.from(users)
			.leftJoin(enrolments, and(eq(enrolments.studentId, users.id), eq(enrolments.from, startOfStay)))
			.leftJoin(classGroups, eq(classGroups.id, enrolments.classGroupId))
			.orderBy(users.displayName, users.username)
			.prepare(),
	),
)

/** Every student and teacher, leavers too, by name. */
export function listPeople(db: Db, date: string): Listed[] {
	return everyone(db)({ date })
}

/** Whether a stay only carries on the one before it, as after a move is taken back. */
function continues(earlier: Stay | undefined, stay: Stay): boolean {
	return (
		earlier?.classGroupId === stay.classGroupId &&
		earlier.until === addDays(stay.from, -1) &&
		isDeepStrictEqual(earlier.groups, stay.groups)
	)
}

/** Stays as a person would tell them, with those that carry on joined. */
export function unbrokenStays(stays: readonly Stay[]): Stay[] {
	const joined: Stay[] = []
	for (const stay of stays) {
		const earlier = continues(joined.at(-1), stay) ? joined.pop() : undefined
		joined.push({ ...stay, from: (earlier ?? stay).from })
	}
	return joined
}

export function lastStay(db: Db, student: UserRow): Stay {
	return found(staysOf(db, student.id).at(-1), "class")
}

/** The two sides of a student's last move within a school year. */
export function lastMove(stays: readonly Stay[]): { left: Stay; joined: Stay } | undefined {
	const [joined, left] = unbrokenStays(stays).reverse()
	return joined && left?.year === joined.year && left.until === addDays(joined.from, -1)
		? { left, joined }
		: undefined
}

/** `7-A (eng1)` */
export function placeName({ className, groups }: Pick<Stay, "className" | "groups">): string {
	return groups.length > 0 ? `${className} (${groups.join(", ")})` : className
}
