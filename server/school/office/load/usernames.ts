import { groupBy, type Role } from "@school-diary/core"
import { hasLeft } from "../../accounts/sessions"
import { staysOf } from "../../classes/enrolments"
import {
	fullTitle,
	lookOfUsername,
	userNamed,
	usernamesEverUsed,
	usersWithRole,
	type UserRow,
} from "../../users/users"
import { parseName } from "../names/likeness"
import { makeUsername } from "../names/makeUsername"
import { Namesakes } from "../names/namesakes"
import type { Wordable } from "../phrases"
import { BadValue } from "../problems"
import type { Row, Sheets } from "../sheets/rows"
import { fold } from "../sheets/words"
import { say } from "../texts/people"
import type { ImportContext } from "./context"
import { repeatable, yearOfStudentRow } from "./placeStudent"
import type { RowYears } from "./years"

export type Named<PersonRow> = PersonRow & { username: string }
type AnyRow = Row<"teachers"> & Partial<Row<"students">>

export const NAMESAKES_SHOWN = 5

export function describeUser(
	{ db, now }: Pick<ImportContext, "db" | "now">,
	user: UserRow,
	wordDate: (date: string) => Wordable = String,
): Wordable {
	const { displayName: name, username, activeUntil: until } = user
	if (until && hasLeft(user, now)) return say.personWhoLeft({ name, username, until: wordDate(until) })
	return fullTitle(user, staysOf(db, user.id).at(-1)?.className)
}

function whereIs({ name, place }: AnyRow): Record<"name" | "source" | "row", Wordable> {
	return { name, source: place.source, row: place.row ?? null }
}

/** Equal for two rows that speak of one person from one date. */
function identityOf({ username, name, class: className, from }: AnyRow): string {
	return JSON.stringify([username ?? [fold(name), className], from])
}

/** Two spellings would load as one person, unless the school already has an account under each. */
function refuseSecondSpellings({ db, problems }: ImportContext, rows: Named<AnyRow>[]): void {
	const isHeld = ({ username }: Named<AnyRow>): boolean => userNamed(db, username)?.username === username
	for (const [first, ...others] of groupBy(rows, (row) => lookOfUsername(row.username)).values())
		problems.each(others, (row) => {
			if (row.username !== first.username && !(isHeld(row) && isHeld(first)))
				throw new BadValue(say.usernameSpeltTwice(whereIs(first)), "username")
		})
}

/**
 * Gives each row a username: its own, that of the person whom it matches, or a new one.
 * `inItsClass` narrows the people of a row's name to those whom it can mean.
 */
function nameRows<PersonRow extends AnyRow>(
	context: ImportContext,
	role: Role,
	rows: PersonRow[],
	{ teachers, students }: Sheets,
	inItsClass: (row: PersonRow, people: UserRow[]) => UserRow[],
): Named<PersonRow>[] {
	const named = rows.filter((row): row is Named<PersonRow> => Boolean(row.username))
	refuseSecondSpellings(context, named)
	if (named.length === rows.length) return named

	const people = usersWithRole(context.db, role)
	const held = new Set(people.map((user) => user.username))
	const byName = groupBy(people, (user) => fold(user.displayName))
	const byIdentity = groupBy(rows, identityOf)
	const unmatched: PersonRow[] = []
	context.problems.each(rows, (row) => {
		if (row.username) return
		const active = (byName.get(fold(row.name)) ?? []).filter(
			// The row that made someone a leaver may be loaded again.
			(user) => !hasLeft(user, context.now) || user.activeUntil === row.until,
		)
		const matches = inItsClass(row, active)
		const username = matches.length === 1 ? matches[0]?.username : undefined
		const twin =
			byIdentity.get(identityOf(row))?.find((other) => other !== row) ??
			(username && byIdentity.get(identityOf({ ...row, username }))?.[0])
		if (twin) throw new BadValue(say.identicalRows(whereIs(twin)), "name")
		if (username) named.push({ ...row, username })
		else unmatched.push(row)
	})
	if (unmatched.length === 0) return named

	const given = [...teachers, ...students].flatMap((row) => row.username ?? [])
	const used = new Set([...usernamesEverUsed(context.db), ...given])
	const inSchool = new Namesakes(people, (user) => user.displayName)
	const inRun = new Namesakes(
		[...unmatched, ...named.filter((row) => !held.has(row.username))],
		(row) => row.name,
	)
	context.problems.each(unmatched, (row) => {
		const name = parseName(row.name)
		const others = [
			...inSchool.like(name, NAMESAKES_SHOWN).map((user) => describeUser(context, user)),
			...inRun
				.like(name, NAMESAKES_SHOWN)
				.flatMap((other) => (other === row ? [] : say.personInRow(whereIs(other)))),
		]
		if (others.length > 0) throw new BadValue(say.likeName({ name: row.name, others }), "name")
		const username = makeUsername(name, role, used)
		used.add(username)
		named.push({ ...row, username })
	})
	return named
}

export function teachersWithUsernames(context: ImportContext, sheets: Sheets): Named<Row<"teachers">>[] {
	return nameRows(context, "teacher", sheets.teachers, sheets, (_row, people) => people)
}

export function studentsWithUsernames(
	context: ImportContext,
	years: RowYears,
	sheets: Sheets,
): Named<Row<"students">>[] {
	return nameRows(context, "student", sheets.students, sheets, (row, people) => {
		const matches = people.filter((user) => {
			const stays = staysOf(context.db, user.id)
			const year = yearOfStudentRow(years, stays, row)
			const ofYear = stays.filter((stay) => stay.year === year)
			return repeatable(context, ofYear, row).some((stay) => stay.className === row.class)
		})
		// A mistyped class is the cause to tell, before any like name.
		if (matches.length === 0) context.directory.classNamed(row.class, years.ofRow(row))
		return matches
	})
}
