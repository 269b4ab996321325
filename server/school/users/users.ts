import { eq, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { found } from "../../plumbing/http/refusal"
import { users } from "./tables"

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

export function userNamed(db: Db, username: string): UserRow | undefined {
	return byUsername(db).get({ username: normalizeUsername(username) })
}
