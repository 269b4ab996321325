import { groupBy } from "@school-diary/core"
import { and, eq, gt, gte, isNull, lt, max, or } from "drizzle-orm"
import { staysOf, type Stay } from "../../classes/enrolments"
import { classGroups, enrolments } from "../../classes/tables"
import { users } from "../../users/tables"
import { findUser, fullTitle } from "../../users/users"
import type { Sheets } from "../sheets/rows"
import { say } from "../texts/placement"
import { latest, type ImportContext } from "./context"
import { storeStays } from "./stays"

function waitingStays({ db, directory }: ImportContext): Stay[] {
	if (directory.years.length === 0) return []
	return db
		.selectDistinct({ id: enrolments.studentId })
		.from(enrolments)
		.innerJoin(classGroups, eq(classGroups.id, enrolments.classGroupId))
		.where(
			or(
				...directory.years.map(({ year, end }) => and(eq(classGroups.year, year), gt(enrolments.from, end))),
			),
		)
		.all()
		.flatMap(({ id }) => staysOf(db, id).filter((stay) => directory.awaitsNextYear(stay)))
}

/** Puts those admitted early in their class, once their year has it. Returns the stays that changed. */
export function placeAdmitted(context: ImportContext): Stay[] {
	const { db, directory } = context
	return waitingStays(context).flatMap((old) => {
		const target = directory.knownClass(old.className, directory.yearFrom(old.from))
		if (!target || target.year === old.year) return []
		const now = { ...old, classGroupId: target.id, year: target.year }
		const held = staysOf(db, old.studentId)
		const stays = held.map((stay) => (stay.from === old.from ? now : stay))
		storeStays(context, findUser(db, old.studentId), held, [{ stays, old, now }])
		return [old, now]
	})
}

/** Names the students who have no class in the newest year, in each run that could have given them one. */
export function noteUnplaced(context: ImportContext, { terms, classes, students }: Sheets): void {
	const { db, directory, problems, today } = context
	const newest = directory.years.at(-1)
	if (!newest || terms.length + classes.length + students.length === 0) return
	for (const { studentId, className, from } of waitingStays(context).filter(
		({ year }) => year === newest.year,
	))
		problems.note(say.awaitsNextYear({ person: fullTitle(findUser(db, studentId)), className, from }))

	const { year, start } = newest
	if (start > today && !db.select().from(classGroups).where(eq(classGroups.year, year)).get()) return
	// Beside a lone max(), SQLite takes the other columns from the row that has it.
	const leftOut = db
		.select({
			username: users.username,
			displayName: users.displayName,
			className: classGroups.name,
			from: max(enrolments.from),
		})
		.from(users)
		.innerJoin(enrolments, eq(enrolments.studentId, users.id))
		.innerJoin(classGroups, eq(classGroups.id, enrolments.classGroupId))
		.where(or(isNull(users.activeUntil), gte(users.activeUntil, latest(start, today))))
		.groupBy(users.no)
		.having(lt(classGroups.year, year))
		.orderBy(classGroups.name, users.displayName)
	for (const [className, own] of groupBy(leftOut.all(), (student) => student.className))
		problems.note(say.leftOutOfYear({ className, year, people: own.map((student) => fullTitle(student)) }))
}
