import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core"

/** When each view last changed for each audience, on one counter for the whole school. */
export const changes = sqliteTable(
	"changes",
	{
		scope: text().notNull(),
		key: text().notNull(),
		seq: integer().notNull(),
		/** Narrows the audience to these accounts, each with the `seq` of its own last change. */
		seqByUser: text({ mode: "json" }).$type<Record<string, number>>(),
	},
	(table) => [
		primaryKey({ columns: [table.scope, table.key] }),
		index("changes_by_scope").on(table.scope, table.seq),
		index("changes_by_seq").on(table.seq),
	],
)

/** Where that counter stood on each recent day, which tells how old a change is. */
export const changeDays = sqliteTable("change_days", { date: text().primaryKey(), seq: integer().notNull() })
