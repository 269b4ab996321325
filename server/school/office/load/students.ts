import { isDeepStrictEqual } from "node:util"
import { groupBy } from "@school-diary/core"
import type { Db } from "../../../plumbing/database/open"
import { staysOf, type Stay } from "../../classes/enrolments"
import { touchOffRoster } from "../../lessons/offRoster"
import { touchThreadsWith } from "../../messages/threads"
import type { UserRow } from "../../users/users"
import type { NewAccounts } from "../newAccounts"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import { say } from "../texts/people"
import type { ImportContext } from "./context"
import { loadLastDay, loadPerson } from "./people"
import { placeStudent, type Placement } from "./placeStudent"
import { storeStays, touchMembers } from "./stays"
import { placeAdmitted } from "./unplaced"
import type { Named } from "./usernames"
import type { RowYears } from "./years"

type StudentRow = Named<Row<"students">>

/** The views outside the student's classes that show their name. */
function touchMentions(db: Db, student: UserRow): void {
	touchThreadsWith(db, student.id)
	touchOffRoster(db, student.no)
}

/** Loads one student's rows, and returns the stays whose classes must hear of it. */
function loadStudent(
	context: ImportContext,
	years: RowYears,
	rows: [StudentRow, ...StudentRow[]],
	accounts: NewAccounts,
): Stay[] {
	const [first] = rows
	const password = rows.find((row) => row.password)?.password
	const { user, hasChanged, wasRenamed } = loadPerson(context, "student", { ...first, password }, accounts)
	const held = staysOf(context.db, user.id)
	const placements: Placement[] = []
	let stays = held
	context.problems.each(rows, (row) => {
		const { username, name } = row
		if (name !== first.name)
			throw new BadValue(
				say.usernameGivenTwice({ row: first.place.row ?? null, username, holder: first.name, name }),
				"name",
			)
		if (hasChanged) years.refuseIfUndated(row)
		const placement = placeStudent(context, years, user, stays, {
			...row,
			nextFrom: rows[rows.indexOf(row) + 1]?.from,
		})
		if (isDeepStrictEqual(stays, placement.stays)) return
		years.refuseIfUndated(row)
		placements.push(placement)
		stays = placement.stays
	})

	if (wasRenamed) touchMentions(context.db, user)
	if (isDeepStrictEqual(held, stays)) return wasRenamed ? held : []
	storeStays(context, user, held, placements)
	context.bookings.addMove(user.id, first.place, held, stays)
	loadLastDay(context, (rows.at(-1) ?? first).place, user, stays.at(-1)?.until ?? null)
	return [...held, ...stays]
}

/** Returns the classes whose members changed. */
export function loadStudents(
	context: ImportContext,
	years: RowYears,
	rows: StudentRow[],
	accounts: NewAccounts,
): Set<string> {
	const changed: Stay[] = []
	for (const own of groupBy(rows, (row) => row.username).values()) {
		own.sort((one, other) => (one.from ?? "").localeCompare(other.from ?? ""))
		context.problems.attempt(own[0].place, () => changed.push(...loadStudent(context, years, own, accounts)))
	}
	const classIds = new Set([...changed, ...placeAdmitted(context)].map((stay) => stay.classGroupId))
	for (const id of classIds) touchMembers(context.db, id)
	return classIds
}
