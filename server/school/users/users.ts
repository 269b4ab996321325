import { tidyApostrophes } from "@school-diary/core"
import { between, eq, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { found } from "../../plumbing/http/refusal"
import { touch } from "../../plumbing/sync/changes"
import { formerUsernames, users } from "./tables"

export type UserRow = typeof users.$inferSelect

const byId = prepared((db) =>
	db
		.select()
		.from(users)
		.where(eq(users.id, sql.placeholder("id")))
		.prepare(),
)
const byUsername = prepared((db) =>
	db
		.select()
		.from(users)
		.where(eq(users.username, sql.placeholder("username")))
		.prepare(),
)
const usernamesBetween = prepared((db) =>
	db
		.select({ username: users.username })
		.from(users)
		.where(between(users.username, sql.placeholder("first"), sql.placeholder("last")))
		.prepare(),
)

/** Without the spaces and invisible marks that copying from a message leaves around a word. */
export function withoutPadding(text: string): string {
	return text.replace(/^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu, "")
}

/** Usernames ignore case and surrounding spaces. */
export function normalizeUsername(username: string): string {
	return username.trim().toLowerCase()
}

/** Equal for usernames that look the same on paper, whichever apostrophe a keyboard gave. */
export function lookOfUsername(username: string): string {
	return tidyApostrophes(normalizeUsername(withoutPadding(username)))
}

export function findUser(db: Db, id: string): UserRow {
	return found(byId(db).get({ id }), "account")
}

/** Leavers too. */
export function usersWithRole(db: Db, role: UserRow["role"]): UserRow[] {
	return db.select().from(users).where(eq(users.role, role)).orderBy(users.no).all()
}

/** `Aliyev Jasur (s0701)`, which tells namesakes apart. */
export function fullTitle(user: Pick<UserRow, "displayName" | "username">, className?: string): string {
	return `${user.displayName} (${[user.username, className].filter(Boolean).join(", ")})`
}

function usernamesLike(db: Db, typed: string): string[] {
	const look = lookOfUsername(typed)
	const stem = look.replace(/[‘’].*/su, "")
	return usernamesBetween(db)
		.all({ first: stem, last: stem === look ? stem : `${stem}\u{10FFFF}` })
		.map((row) => row.username)
		.filter((username) => username.length === look.length && lookOfUsername(username) === look)
}

/** The account with exactly this username, or else the only one whose username looks the same. */
export function userNamed(db: Db, typed: string): UserRow | undefined {
	const exact = byUsername(db).get({ username: normalizeUsername(typed) })
	if (exact) return exact
	const alike = usernamesLike(db, typed)
	return alike.length === 1 ? byUsername(db).get({ username: alike[0] }) : undefined
}

export function changeUsername(db: Db, user: UserRow, username: string): void {
	db.insert(formerUsernames).values({ username: user.username }).onConflictDoNothing().run()
	db.update(users).set({ username }).where(eq(users.no, user.no)).run()
	touch(db, `user:${user.id}`, "me")
}

/** Every username that an account has, or has had. */
export function usernamesEverUsed(db: Db): string[] {
	const rows = db.select({ username: users.username }).from(users).unionAll(db.select().from(formerUsernames))
	return rows.all().map((row) => row.username)
}
