import { NOTIFICATION_TYPES, type News } from "@school-diary/core"
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"
import { users } from "../users/tables"

/** One row for a whole audience, so that homework for thirty costs one insert. */
export const notifications = sqliteTable(
	"notifications",
	{
		no: integer().primaryKey({ autoIncrement: true }),
		id: text().notNull(),
		scope: text().notNull(),
		/** Narrows a class to one of its groups. */
		group: text(),
		type: text({ enum: NOTIFICATION_TYPES }).notNull(),
		targetId: text().notNull(),
		news: text({ mode: "json" }).$type<News>().notNull(),
		createdAt: integer().notNull(),
	},
	(table) => [
		index("notifications_by_scope").on(table.scope),
		index("notifications_by_type").on(table.scope, table.type),
		index("notifications_by_target").on(table.targetId, table.scope, table.type),
	],
)

/** How far each account has read its feed. */
export const feedReadPositions = sqliteTable("feed_marks", {
	userId: text()
		.primaryKey()
		.references(() => users.id),
	readUpTo: integer().notNull(),
})
