import type { Role } from "@school-diary/core"
import { eq } from "drizzle-orm"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touch, touchEverything } from "../../../plumbing/sync/changes"
import { users } from "../../users/tables"
import { userNamed, type UserRow } from "../../users/users"
import type { NewAccounts } from "../newAccounts"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import type { ImportContext } from "./context"
import { unusedId } from "./ids"

const insertUser = prepared((db) =>
	db
		.insert(users)
		.values(placeholders("id", "username", "role", "displayName", "locale", "passwordHash"))
		.returning()
		.prepare(),
)

/** Creates or updates an account. An existing account's password is never touched. */
export function loadPerson(
	context: ImportContext,
	role: Role,
	row: Row<"teachers">,
	accounts: NewAccounts,
): { user: UserRow; wasRenamed: boolean } {
	const { db } = context
	const { username, name, locale } = row
	const held = userNamed(db, username)
	if (held && held.role !== role)
		throw new BadValue(`The username "${username}" belongs to a ${held.role}.`, "username")
	const wanted = { displayName: name, locale: locale ?? held?.locale ?? "uz" }
	const differs = context.differs(`${role}s`, held, wanted)
	if (!held)
		return {
			user: insertUser(db).get({
				id: unusedId(db, "user", username),
				username,
				role,
				passwordHash: accounts.open(row),
				...wanted,
			}),
			wasRenamed: false,
		}
	if (differs) {
		db.update(users).set(wanted).where(eq(users.no, held.no)).run()
		touch(db, `user:${held.id}`, "me")
	}
	return { user: held, wasRenamed: held.displayName !== name }
}

/** Sets the last day on which the account can sign in, and says whether that is a change. */
export function setLastDay({ db }: ImportContext, user: UserRow, activeUntil: string | null): boolean {
	if (user.activeUntil === activeUntil) return false
	db.update(users).set({ activeUntil }).where(eq(users.no, user.no)).run()
	touch(db, `user:${user.id}`, "me")
	return true
}

export function loadTeachers(context: ImportContext, rows: Row<"teachers">[], accounts: NewAccounts): void {
	context.problems.each(rows, (row) => {
		const { user, wasRenamed } = loadPerson(context, "teacher", row, accounts)
		// A teacher's name stands in lessons, threads and announcements all over the school.
		if (wasRenamed) touchEverything(context.db, "school")
		if (row.until !== undefined && setLastDay(context, user, row.until))
			context.count("teachers' last days", "changed")
	})
}
