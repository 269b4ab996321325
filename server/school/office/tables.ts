import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

/** The rows of the renames sheet that have been applied. So each acts once, and a former name is known. */
export const renames = sqliteTable("renames", {
	kind: text({ enum: ["subject", "class", "username"] }).notNull(),
	/** A class's school year, and otherwise 0. */
	year: integer().notNull(),
	old: text().notNull(),
	new: text().notNull(),
})

/** Each import that changed something. It tells whether a killed run was stored, and whether another came first. */
export const imports = sqliteTable("imports", {
	id: text().primaryKey(),
	storedAt: integer().notNull(),
})

/** The one row of the school sheet. A school that has not loaded it has none. */
export const nameplates = sqliteTable("nameplate", {
	no: integer().primaryKey(),
	name: text().notNull(),
	/** The server's public origin, such as `https://diary.example.uz`. */
	address: text(),
})
