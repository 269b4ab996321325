import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"
import { classGroups } from "../classes/tables"
import { users } from "../users/tables"

export const announcements = sqliteTable(
	"announcements",
	{
		no: integer().primaryKey(),
		id: text().notNull().unique(),
		/** Null for the school office. */
		authorId: text().references(() => users.id),
		/** Null for the whole school. */
		classGroupId: text().references(() => classGroups.id),
		title: text().notNull(),
		body: text().notNull(),
		publishedAt: integer().notNull(),
		/** The `clientId` of each edit applied, so that a late repeat does not undo a newer one. */
		appliedEdits: text({ mode: "json" }).$type<string[]>().notNull(),
		/** The row stays, so that a late repeat of its creation does not bring it back. */
		deleted: integer({ mode: "boolean" }).notNull().default(false),
	},
	(table) => [index("announcements_by_class").on(table.classGroupId)],
)
