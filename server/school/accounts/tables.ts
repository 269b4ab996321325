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
		platform: text().notNull(),
		tokenHash: text().notNull().unique(),
		lastSeenAt: integer().notNull(),
		revoked: integer({ mode: "boolean" }).notNull().default(false),
		pushToken: text(),
	},
	(table) => [index("devices_by_user").on(table.userId)],
)
