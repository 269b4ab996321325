import { hash, randomBytes } from "node:crypto"
import { HOUR, MINUTE } from "@school-diary/core"
import { and, eq, lte } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import { readEpoch } from "../../../plumbing/database/epoch"
import type { Db } from "../../../plumbing/database/open"
import { hashPassword } from "../../accounts/passwords"
import { throttleOf } from "../../accounts/throttle"
import { lookOfUsername } from "../../users/users"
import type { Phrase } from "../phrases"
import { officeBrowsers, officeSessions } from "../tables"
import { officeAccountNamed, storeOfficeAccount, type OfficeAccount } from "./accounts"
import { addToRecord } from "./record"

const IDLE_LIMIT = 2 * HOUR
const SESSION_LIMIT = 12 * HOUR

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

/** With the epoch in it, a restored backup brings back no session that has ended since. */
function hashOfToken(db: Db, token: string): string {
	return digest(token, readEpoch(db).epoch)
}

/** The account, if the password is right. Refuses with a 429 while the caller has to wait. */
async function checkPassword(
	school: School,
	{ username: typed, password, address, browser }: OfficeAttempt,
): Promise<OfficeAccount | undefined> {
	const { db } = school
	const username = lookOfUsername(typed)
	const account = officeAccountNamed(db, username)
	const known = db
		.select()
		.from(officeBrowsers)
		.where(and(eq(officeBrowsers.username, username), eq(officeBrowsers.browserHash, digest(browser))))
		.get()
	const isRight = await throttleOf(school).check({
		account: `office:${username}`,
		passwordHash: account?.passwordHash,
		password,
		address,
		installationId: browser,
		isKnown: known !== undefined,
	})
	return isRight ? account : undefined
}

/** A reset may come while a password is being checked. */
function isUnchanged(db: Db, { username, passwordHash }: OfficeAccount): boolean {
	return officeAccountNamed(db, username)?.passwordHash === passwordHash
}

function startSession(
	{ db, clock }: School,
	username: string,
	browser: string,
	token: string = newSecret(),
): string {
	const now = clock()
	db.delete(officeSessions)
		.where(lte(officeSessions.startedAt, now - SESSION_LIMIT))
		.run()
	db.insert(officeSessions)
		.values({ tokenHash: hashOfToken(db, token), username, startedAt: now, seenAt: now })
		.run()
	db.insert(officeBrowsers)
		.values({ username, browserHash: digest(browser) })
		.onConflictDoNothing()
		.run()
	return token
}

/** The new session's token, of which only a hash is stored, or null for a wrong username or password. */
export async function openOfficeSession(school: School, attempt: OfficeAttempt): Promise<string | null> {
	const account = await checkPassword(school, attempt)
	if (!account) return null
	return school.write(() =>
		isUnchanged(school.db, account) ? startSession(school, account.username, attempt.browser) : null,
	)
}

/** Ends every session of the account but this one. False if the present password is wrong. */
export async function changeOfficePassword(
	school: School,
	attempt: OfficeAttempt & { session: string },
	newPassword: string,
	forRecord: Phrase,
): Promise<boolean> {
	const account = await checkPassword(school, attempt)
	if (!account) return false
	const passwordHash = await hashPassword(newPassword)
	return school.write(() => {
		if (!isUnchanged(school.db, account)) return false
		storeOfficeAccount(school.db, { ...account, passwordHash })
		startSession(school, account.username, attempt.browser, attempt.session)
		addToRecord(school, account.username, forRecord)
		return true
	})
}

/** Whose live session this is. Using it puts off its idle end. */
export function clerkOfSession({ db, write, clock }: School, token: string): string | null {
	const own = eq(officeSessions.tokenHash, hashOfToken(db, token))
	const session = db.select().from(officeSessions).where(own).get()
	if (!session) return null
	const now = clock()
	// In either direction, so that setting the server's clock back does not prolong it.
	const idle = Math.abs(now - session.seenAt)
	if (idle >= IDLE_LIMIT || now - session.startedAt >= SESSION_LIMIT) return null
	// A page is read also while the disk is full or a command holds the lock. Health reports a failed write.
	if (idle >= MINUTE)
		write(() => db.update(officeSessions).set({ seenAt: now }).where(own).run()).catch(() => {})
	return session.username
}

export async function endOfficeSession({ db, write }: School, token: string): Promise<void> {
	await write(() =>
		db
			.delete(officeSessions)
			.where(eq(officeSessions.tokenHash, hashOfToken(db, token)))
			.run(),
	)
}
