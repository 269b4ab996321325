import { not, sql } from "drizzle-orm"
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core"

/**
 * One save can change thirty students' grades, and indexing those rows would cost thirty pages on disk.
 * A student has only a few, so the primary key finds them.
 */
export const ABOUT_GRADES = sql`(key glob 'grades:*')`

/** When each view last changed for each audience, on one counter for the whole school. */
export const changes = sqliteTable(
	"changes",
	{ scope: text().notNull(), key: text().notNull(), seq: integer().notNull() },
	(table) => [
		primaryKey({ columns: [table.scope, table.key] }),
		index("changes_by_scope").on(table.scope, table.seq).where(not(ABOUT_GRADES)),
		index("changes_by_seq").on(table.seq),
	],
)

/** Where that counter stood on each recent day, which tells how old a change is. */
export const changeDays = sqliteTable("change_days", { date: text().primaryKey(), seq: integer().notNull() })
