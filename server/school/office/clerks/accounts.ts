import { eq } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import type { Db } from "../../../plumbing/database/open"
import { generatePassword, hashPassword } from "../../accounts/passwords"
import { lookOfUsername } from "../../users/users"
import { officeAccounts, officeBrowsers, officeSessions } from "../tables"
import { say } from "../texts/record"
import { addToRecord } from "./record"

export type OfficeAccount = typeof officeAccounts.$inferSelect

export function officeAccountNamed(db: Db, typed: string): OfficeAccount | undefined {
	return db
		.select()
		.from(officeAccounts)
		.where(eq(officeAccounts.username, lookOfUsername(typed)))
		.get()
}

export function officeUsernames(db: Db): string[] {
	return db
		.select()
		.from(officeAccounts)
		.orderBy(officeAccounts.username)
		.all()
		.map(({ username }) => username)
}

function forgetBrowsers(db: Db, username: string): void {
	db.delete(officeSessions).where(eq(officeSessions.username, username)).run()
	db.delete(officeBrowsers).where(eq(officeBrowsers.username, username)).run()
}

/** Makes the account or replaces its password, and signs it out everywhere. Call it within `school.write`. */
export function storeOfficeAccount(db: Db, account: OfficeAccount): void {
	db.insert(officeAccounts)
		.values(account)
		.onConflictDoUpdate({ target: officeAccounts.username, set: account })
		.run()
	forgetBrowsers(db, account.username)
}

/** An account with a known password, for a made-up school. */
export async function setOfficePassword(
	{ db, write }: School,
	username: string,
	password: string,
): Promise<void> {
	const passwordHash = await hashPassword(password)
	await write(() => storeOfficeAccount(db, { username, passwordHash }))
}

/** Makes the account, or resets it, with a generated password. */
export async function issueOfficeAccount(
	school: School,
	typed: string,
): Promise<{ username: string; password: string; isNew: boolean }> {
	const username = lookOfUsername(typed)
	// Twice as long as a family's, since it opens every child's data.
	const password = `${generatePassword()}-${generatePassword()}`
	const passwordHash = await hashPassword(password)
	return school.write(() => {
		const isNew = !officeAccountNamed(school.db, username)
		storeOfficeAccount(school.db, { username, passwordHash })
		addToRecord(school, null, (isNew ? say.accountMade : say.accountReset)({ username }))
		return { username, password, isNew }
	})
}

/** False if there was no such account. Its lines stay in the record. */
export function removeOfficeAccount(school: School, typed: string): Promise<boolean> {
	const username = lookOfUsername(typed)
	return school.write(() => {
		if (school.db.delete(officeAccounts).where(eq(officeAccounts.username, username)).run().changes === 0)
			return false
		forgetBrowsers(school.db, username)
		addToRecord(school, null, say.accountRemoved({ username }))
		return true
	})
}
