import { hash, randomBytes } from "node:crypto"
import { HOUR, MINUTE } from "@school-diary/core"
import { and, eq, lte } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import { throttleOf } from "../../accounts/throttle"
import { normalizeUsername } from "../../users/users"
import { officeBrowsers, officeSessions } from "../tables"
import { officeAccountNamed } from "./accounts"

export const IDLE_LIMIT = 2 * HOUR
export const SESSION_LIMIT = 12 * HOUR

export interface OfficeAttempt {
	username: string
	password: string
	address: string
	/** The random id in the browser's cookie. */
	browser: string
}

export function newSecret(): string {
	return randomBytes(32).toString("base64url")
}

export function digest(...parts: unknown[]): string {
	return hash("sha256", JSON.stringify(parts), "base64url")
}

/** The account's username if the password is right. Refuses with a 429 while the caller has to wait. */
export async function checkOfficePassword(school: School, attempt: OfficeAttempt): Promise<string | null> {
	const username = normalizeUsername(attempt.username)
	const passwordHash = officeAccountNamed(school.db, username)?.passwordHash
	const known = school.db
		.select()
		.from(officeBrowsers)
		.where(
			and(eq(officeBrowsers.username, username), eq(officeBrowsers.browserHash, digest(attempt.browser))),
		)
		.get()
	const isRight = await throttleOf(school).check({
		account: `office:${username}`,
		passwordHash,
		password: attempt.password,
		address: attempt.address,
		installationId: attempt.browser,
		isKnown: known !== undefined,
	})
	return isRight ? username : null
}

/** Call it within `school.write`. Gives the token, of which only a hash is stored. */
export function openOfficeSession({ db, clock }: School, username: string, browser: string): string {
	const token = newSecret()
	const now = clock()
	db.delete(officeSessions)
		.where(lte(officeSessions.startedAt, now - SESSION_LIMIT))
		.run()
	db.insert(officeSessions)
		.values({ tokenHash: digest(token), username, startedAt: now, seenAt: now })
		.run()
	db.insert(officeBrowsers)
		.values({ username, browserHash: digest(browser) })
		.onConflictDoNothing()
		.run()
	return token
}

/** Whose live session this is. Using it puts off its idle end. */
export function clerkOfSession(school: School, token: string): string | null {
	const own = eq(officeSessions.tokenHash, digest(token))
	const session = school.db.select().from(officeSessions).where(own).get()
	const now = school.clock()
	if (!session || now - session.seenAt >= IDLE_LIMIT || now - session.startedAt >= SESSION_LIMIT) return null
	// A page is read also while the disk is full or a command holds the lock. Health reports a failed write.
	if (now - session.seenAt >= MINUTE)
		school.write(() => school.db.update(officeSessions).set({ seenAt: now }).where(own).run()).catch(() => {})
	return session.username
}

export async function endOfficeSession({ db, write }: School, token: string): Promise<void> {
	await write(() =>
		db
			.delete(officeSessions)
			.where(eq(officeSessions.tokenHash, digest(token)))
			.run(),
	)
}
