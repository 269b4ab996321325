import { LOCALES, ROLES } from "@school-diary/core"
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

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

export const devices = sqliteTable(
	"devices",
	{
		id: text().primaryKey(),
		userId: text()
			.notNull()
			.references(() => users.id),
		installationId: text(),
		name: text().notNull(),
		platform: text().notNull(),
		tokenHash: text().notNull().unique(),
		lastSeenAt: integer().notNull(),
		revoked: integer({ mode: "boolean" }).notNull().default(false),
		pushToken: text(),
	},
	(table) => [index("devices_by_user").on(table.userId)],
)
