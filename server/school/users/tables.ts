import { LOCALES, ROLES } from "@school-diary/core"
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

export const users = sqliteTable("users", {
	/** A compact key for the tables that hold millions of rows. It never leaves the server. */
	no: integer().primaryKey(),
	id: text().notNull().unique(),
	/** Trimmed and in lower case. */
	username: text().notNull().unique(),
	role: text({ enum: ROLES }).notNull(),
	displayName: text().notNull(),
	locale: text({ enum: LOCALES }).notNull(),
	passwordHash: text().notNull(),
	/** A leaver's last day of signing in. */
	activeUntil: text(),
})

/** Usernames that a rename has freed. The office may give one again, but none is ever made again. */
export const formerUsernames = sqliteTable("former_usernames", { username: text().primaryKey() })
