import { sql } from "drizzle-orm"
import { index, integer, primaryKey, sqliteTable, text, unique } from "drizzle-orm/sqlite-core"
import { users } from "../users/tables"

export const threads = sqliteTable("threads", {
	id: text().primaryKey(),
	subject: text().notNull(),
	/** The `seq` of the last reply that the office said needs no answer. */
	dismissedUpTo: integer().notNull().default(0),
})

/** A thread with one member is between that user and the school office. */
export const threadMembers = sqliteTable(
	"thread_members",
	{
		threadId: text()
			.notNull()
			.references(() => threads.id),
		userId: text()
			.notNull()
			.references(() => users.id),
		readUpTo: integer().notNull().default(0),
	},
	(table) => [
		primaryKey({ columns: [table.threadId, table.userId] }),
		index("threads_by_user").on(table.userId),
	],
)

export const IS_FROM_OFFICE = sql`author_id is null`

export const messages = sqliteTable(
	"messages",
	{
		seq: integer().primaryKey(),
		id: text().notNull(),
		threadId: text()
			.notNull()
			.references(() => threads.id),
		/** Null for the school office. */
		authorId: text().references(() => users.id),
		body: text().notNull(),
		sentAt: integer().notNull(),
		clientId: text().notNull(),
	},
	(table) => [
		index("messages_by_thread").on(table.threadId),
		index("office_messages").on(table.threadId).where(IS_FROM_OFFICE),
		unique().on(table.threadId, table.clientId),
	],
)
