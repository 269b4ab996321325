import type { Role } from "@school-diary/core"
import { eq } from "drizzle-orm"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touch, touchEverything } from "../../../plumbing/sync/changes"
import { setLastDay } from "../../accounts/lastDay"
import { hasLeft } from "../../accounts/sessions"
import { touchThreadsWith } from "../../messages/threads"
import { renameAuthorInFeeds } from "../../messages/feedItems"
import { users } from "../../users/tables"
import { fullTitle, userNamed, type UserRow } from "../../users/users"
import { mayBecome, parseName } from "../names/likeness"
import type { NewAccounts } from "../newAccounts"
import { BadValue, type Place } from "../problems"
import type { Row } from "../sheets/rows"
import { say } from "../texts/people"
import { changedColumns } from "./changedColumns"
import type { ImportContext } from "./context"
import { unusedId } from "./ids"
import type { Named } from "./usernames"
import { doubtYearOf } from "./years"

type PersonRow = Named<Row<"teachers">>

const insertUser = prepared((db) =>
	db
		.insert(users)
		.values(placeholders("id", "username", "role", "displayName", "locale", "passwordHash"))
		.returning()
		.prepare(),
)

function usernameTaken({ now }: ImportContext, held: UserRow, name: string): BadValue {
	const both = { username: held.username, holder: held.displayName, name }
	const ofRole = held.role === "student" ? say.usernameOfStudent : say.usernameOfTeacher
	const phrase = hasLeft(held, now)
		? say.usernameOfLeaver({ ...both, until: held.activeUntil })
		: ofRole(both)
	return new BadValue(phrase, "username")
}

/** Creates or updates an account. An existing account's password is never touched. */
export function loadPerson(
	context: ImportContext,
	role: Role,
	row: PersonRow,
	accounts: NewAccounts,
): { user: UserRow; hasChanged: boolean; wasRenamed: boolean } {
	const { db } = context
	const { username, name } = row
	const held = userNamed(db, username)
	const wasRenamed = held !== undefined && held.displayName !== name
	if (held && held.role !== role) throw usernameTaken(context, held, name)
	if (wasRenamed) {
		if (!mayBecome(parseName(held.displayName), parseName(name))) throw usernameTaken(context, held, name)
		context.needsConfirming(row.place, say.nameCorrected({ username, old: held.displayName, name }), "name")
	}

	const wanted = { displayName: name, locale: row.locale ?? held?.locale ?? "uz" }
	if (!wasRenamed && held?.locale === wanted.locale) return { user: held, hasChanged: false, wasRenamed }
	context.record({
		what: `${role}s`,
		change: held ? "changed" : "added",
		name: fullTitle({ username, ...wanted }),
		columns:
			held &&
			changedColumns({ name: held.displayName, locale: held.locale }, { name, locale: wanted.locale }),
	})
	if (held) {
		db.update(users).set(wanted).where(eq(users.no, held.no)).run()
		touch(db, `user:${held.id}`, "me")
		if (wasRenamed) renameAuthorInFeeds(db, held.id, name)
		return { user: { ...held, ...wanted }, hasChanged: true, wasRenamed }
	}
	const id = unusedId(db, "user", username)
	const passwordHash = accounts.open({ ...row, role, locale: wanted.locale })
	const user = insertUser(db).get({ id, username, role, passwordHash, ...wanted })
	return { user, hasChanged: true, wasRenamed }
}

/** Sets the last day on which the account can sign in, and says whether that is a change. */
export function loadLastDay(
	context: ImportContext,
	place: Place,
	user: UserRow,
	activeUntil: string | null,
): boolean {
	const { school, now } = context
	if (user.activeUntil === activeUntil) return false
	if (activeUntil === null || (hasLeft(user, now) && !hasLeft({ activeUntil }, now)))
		context.needsConfirming(
			place,
			say.leaverMadeActive({ person: fullTitle(user), until: user.activeUntil }),
			"until",
		)
	setLastDay(school, user, activeUntil)
	touchThreadsWith(school.db, user.id)
	return true
}

export function loadTeachers(context: ImportContext, rows: PersonRow[], accounts: NewAccounts): void {
	context.problems.each(rows, (row) => {
		const isNew = !userNamed(context.db, row.username)
		const { user, wasRenamed } = loadPerson(context, "teacher", row, accounts)
		// A teacher's name stands in lessons, threads and announcements all over the school.
		if (wasRenamed) touchEverything(context.db, "school")
		if (row.until === undefined || !loadLastDay(context, row.place, user, row.until)) return
		doubtYearOf(context, row, "until", { mayBeHistory: isNew })
		context.record({
			what: "teachers' last days",
			change: "changed",
			name: fullTitle(user),
			columns: { until: [user.activeUntil, row.until] },
		})
	})
}
