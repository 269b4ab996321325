import { isDeepStrictEqual } from "node:util"
import { addDays, type Locale, type Role } from "@school-diary/core"
import type { School } from "../../../plumbing/context"
import type { Db } from "../../../plumbing/database/open"
import { found } from "../../../plumbing/http/refusal"
import { stayOn, staysOf, type Stay } from "../../classes/enrolments"
import { usernamesEverUsed, usersWithRole, type UserRow } from "../../users/users"
import type { FormRows } from "../apart/importJob"
import { fullDate } from "../figures"
import { Directory } from "../load/directory"
import { describeUser, NAMESAKES_SHOWN } from "../load/usernames"
import { mayBecome, parseName } from "../names/likeness"
import { makeUsername } from "../names/makeUsername"
import { Namesakes } from "../names/namesakes"
import { BadValue } from "../problems"
import { say } from "../texts/register"
import { lastMove, lastStay } from "./people"

type StudentRow = NonNullable<FormRows["students"]>[number]

export interface Place {
	class: string
	groups: string[]
	from: string
}

export interface Newcomer {
	name: string
	locale: Locale
	/** The office has seen who has a like name, and says that this is not them. */
	isSomeoneElse: boolean
}

/** Loaded as it is, this row changes nothing. */
function rowOfStay({ username, displayName }: UserRow, { className, groups, from, until }: Stay): StudentRow {
	return { username, name: displayName, class: className, groups: groups.join(" "), from, until }
}

/** Null leaves it to the importer, which would take a namesake's row for the person whom the school already has. */
function usernameFor({ db, clock }: School, role: Role, newcomer: Newcomer): string | null {
	const name = parseName(newcomer.name)
	const alike = new Namesakes(usersWithRole(db, role), (user) => user.displayName).like(name, NAMESAKES_SHOWN)
	if (alike.length === 0) return null
	if (newcomer.isSomeoneElse) return makeUsername(name, role, new Set(usernamesEverUsed(db)))
	const others = alike.map((user) => describeUser({ db, now: clock() }, user, fullDate))
	throw new BadValue(say.mayBeHeld({ others }), "isSomeoneElse")
}

export function rowsToHire(school: School, newcomer: Newcomer): FormRows {
	const { name, locale } = newcomer
	return { teachers: [{ username: usernameFor(school, "teacher", newcomer), name, locale }] }
}

export function rowsToAdmit(school: School, newcomer: Newcomer & Place): FormRows {
	const { name, locale, groups, from } = newcomer
	const username = usernameFor(school, "student", newcomer)
	return { students: [{ username, name, locale, class: newcomer.class, groups: groups.join(" "), from }] }
}

export function rowsToCorrect(
	db: Db,
	user: UserRow,
	{ name, locale }: { name: string; locale: Locale },
): FormRows {
	if (name !== user.displayName && !mayBecome(parseName(user.displayName), parseName(name)))
		throw new BadValue(say.someoneElsesName({ name, old: user.displayName }), "name")
	return user.role === "teacher"
		? { teachers: [{ username: user.username, name, locale }] }
		: { students: [{ ...rowOfStay(user, lastStay(db, user)), name, locale }] }
}

/** A leaver who is moved comes back. */
export function rowsToMove(db: Db, student: UserRow, place: Place): FormRows {
	const { from, groups } = place
	const held = staysOf(db, student.id).find((stay) => stay.from <= from && from <= (stay.until ?? from))
	// The importer would read that row as a correction of the stay's first day.
	if (held?.className === place.class && isDeepStrictEqual(held.groups, groups.toSorted()))
		if (held.year === new Directory(db).yearFrom(from)) throw new BadValue(say.alreadyThere(held), "class")
	const { username, displayName: name } = student
	return { students: [{ username, name, class: place.class, groups: groups.join(" "), from }] }
}

/** `from` names the move, so that a stale page cannot take back an earlier one. */
export function rowsToUndoMove(db: Db, student: UserRow, from: string): FormRows {
	const stays = staysOf(db, student.id)
	const move = lastMove(stays)
	if (move?.joined.from !== from) return {}
	const { className, groups } = move.left
	const since = stays.filter((stay) => stay.from >= from)
	return { students: since.map((stay) => rowOfStay(student, { ...stay, className, groups })) }
}

/** Corrects the day on which the student's last stay began. */
export function rowsToRedate(db: Db, student: UserRow, from: string): FormRows {
	const [stay, before] = [lastStay(db, student), staysOf(db, student.id).at(-2)]
	if (new Directory(db).yearFrom(from) !== stay.year || (before && from <= before.from))
		throw new BadValue(say.firstDayOutOfPlace(), "from")
	return { students: [rowOfStay(student, { ...stay, from })] }
}

/** Sets a person's last day. Null takes it back. */
export function rowsToEnd(db: Db, user: UserRow, until: string | null): FormRows {
	if (user.role === "teacher")
		return { teachers: [{ username: user.username, name: user.displayName, until }] }
	if (until === null) return { students: [rowOfStay(user, { ...lastStay(db, user), until })] }

	const stay = found(stayOn(db, user.id, until), "class")
	const next = staysOf(db, user.id).find(({ from }) => from > stay.from && from === addDays(until, 1))
	if (!next || stay.until !== until) return { students: [rowOfStay(user, { ...stay, until })] }

	// One row that ends on the eve of a move would only repeat the stay, so the last day gets its own.
	if (next.year !== stay.year || stay.from === until)
		throw new BadValue(say.eveOfMove({ className: next.className }), "until")
	const spans = [{ until: addDays(until, -1) }, { from: until }]
	return { students: spans.map((span) => rowOfStay(user, { ...stay, ...span })) }
}
