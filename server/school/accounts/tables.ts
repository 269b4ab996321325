import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"
import { users } from "../users/tables"

export const devices = sqliteTable(
	"devices",
	{
		id: text().primaryKey(),
		userId: text()
			.notNull()
			.references(() => users.id),
		installationId: text(),
		name: text().notNull(),
		/** A person gave the name, so it outlasts a new sign-in. */
		isNameChosen: integer({ mode: "boolean" }).notNull().default(false),
		platform: text().notNull(),
		/** Null for a sign-in under release 0.1.0, which did not record it. */
		signedInAt: integer(),
		tokenHash: text().notNull().unique(),
		lastSeenAt: integer().notNull(),
		revoked: integer({ mode: "boolean" }).notNull().default(false),
		pushToken: text(),
	},
	(table) => [index("devices_by_user").on(table.userId)],
)
