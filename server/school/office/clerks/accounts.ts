import { eq } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import type { Db } from "../../../plumbing/database/open"
import { hashPassword } from "../../accounts/passwords"
import { normalizeUsername } from "../../users/users"
import { officeAccounts, officeBrowsers, officeSessions } from "../tables"

export type OfficeAccount = typeof officeAccounts.$inferSelect

export function officeAccountNamed(db: Db, typed: string): OfficeAccount | undefined {
	return db
		.select()
		.from(officeAccounts)
		.where(eq(officeAccounts.username, normalizeUsername(typed)))
		.get()
}

export function hasOfficeAccount(db: Db): boolean {
	return db.select().from(officeAccounts).limit(1).get() !== undefined
}

function forgetBrowsers(db: Db, username: string): void {
	db.delete(officeSessions).where(eq(officeSessions.username, username)).run()
	db.delete(officeBrowsers).where(eq(officeBrowsers.username, username)).run()
}

/** Makes the account or replaces its password, and signs it out everywhere. */
export async function setOfficePassword(school: School, username: string, password: string): Promise<void> {
	const passwordHash = await hashPassword(password)
	await school.write(() => {
		school.db
			.insert(officeAccounts)
			.values({ username, passwordHash })
			.onConflictDoUpdate({ target: officeAccounts.username, set: { passwordHash } })
			.run()
		forgetBrowsers(school.db, username)
	})
}
