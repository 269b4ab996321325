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
