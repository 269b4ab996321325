import { eq, sql } from "drizzle-orm"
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

/** Usernames ignore case and surrounding spaces. */
export function normalizeUsername(username: string): string {
	return username.trim().toLowerCase()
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

export function userNamed(db: Db, username: string): UserRow | undefined {
	return byUsername(db).get({ username: normalizeUsername(username) })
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
