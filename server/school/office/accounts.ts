import { schoolDate } from "@school-diary/core"
import { eq } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { revokeDevices } from "../accounts/devices"
import { generatePassword, hashPassword } from "../accounts/passwords"
import { stayOn } from "../classes/enrolments"
import { users } from "../users/tables"
import { userNamed, type UserRow } from "../users/users"
import type { Credentials } from "./newAccounts"
import { BadValue } from "./problems"
import { say } from "./texts/directory"

export function accountNamed(db: Db, username: string): UserRow {
	const user = userNamed(db, username)
	if (!user) throw new BadValue(say.noSuchAccount({ username }))
	return user
}

/** What an account's slip says today. */
export function credentialsOf({ db, clock }: School, user: UserRow, password: string): Credentials {
	const { username, displayName: name, role, locale } = user
	const className = stayOn(db, user.id, schoolDate(clock()))?.className ?? null
	return { username, name, role, locale, className, password }
}

/** Gives an account a new password, and signs out all of its devices. */
export async function resetPassword(school: School, username: string): Promise<Credentials> {
	const { db, write } = school
	const user = accountNamed(db, username)
	const password = generatePassword()
	const passwordHash = await hashPassword(password)
	await write(() => {
		db.update(users).set({ passwordHash }).where(eq(users.no, user.no)).run()
		revokeDevices(db, user.id)
	})
	return credentialsOf(school, user, password)
}
