import { TERMS } from "@school-diary/core"
import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core"
import { subjects } from "../classes/tables"
import { users } from "../users/tables"

/** Set by the office, never computed. */
export const finals = sqliteTable(
	"finals",
	{
		id: text().notNull(),
		studentId: text()
			.notNull()
			.references(() => users.id),
		year: integer().notNull(),
		term: text({ enum: TERMS }).notNull(),
		subjectId: text()
			.notNull()
			.references(() => subjects.id),
		grade: integer().notNull(),
	},
	(table) => [primaryKey({ columns: [table.studentId, table.year, table.term, table.subjectId] })],
)
