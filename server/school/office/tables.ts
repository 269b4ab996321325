import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core"
import type { Phrase } from "./phrases"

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

/** Who may open the office's pages. These are no accounts of the app. */
export const officeAccounts = sqliteTable("office_accounts", {
	username: text().primaryKey(),
	passwordHash: text().notNull(),
})

export const officeSessions = sqliteTable("office_sessions", {
	tokenHash: text().primaryKey(),
	username: text().notNull(),
	startedAt: integer().notNull(),
	seenAt: integer().notNull(),
})

/** The browsers that have signed in to an office account, which a guesser cannot lock out. */
export const officeBrowsers = sqliteTable(
	"office_browsers",
	{ username: text().notNull(), browserHash: text().notNull() },
	(table) => [primaryKey({ columns: [table.username, table.browserHash] })],
)

/** The forms sent lately, so that each acts once. One that leads nowhere has not finished. */
export const officeForms = sqliteTable("office_forms", {
	key: text().primaryKey(),
	sentAt: integer().notNull(),
	leadsTo: text(),
	notice: text({ mode: "json" }).$type<Phrase>(),
})

/** Who changed what. A line holds its own wording, so it outlives the texts of the release that wrote it. */
export const officeRecord = sqliteTable("office_record", {
	no: integer().primaryKey(),
	at: integer().notNull(),
	/** Null for a command. */
	username: text(),
	what: text({ mode: "json" }).$type<Phrase>().notNull(),
})
