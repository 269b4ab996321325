import { eq, sql, type SQL } from "drizzle-orm"
import type { SQLiteTable } from "drizzle-orm/sqlite-core"
import type { Db } from "../../plumbing/database/open"
import { bells, classGroups, quarters, timetableSlots } from "../classes/tables"
import { users } from "../users/tables"
import type { SheetName } from "./sheets/layouts"
import { nameplates } from "./tables"

const NEEDED: [sheet: SheetName, table: SQLiteTable, where?: SQL][] = [
	["school", nameplates],
	["terms", quarters],
	["bells", bells],
	["teachers", users, eq(users.role, "teacher")],
	["classes", classGroups],
	["students", users, eq(users.role, "student")],
	["timetable", timetableSlots],
]

/** The sheets that a school needs before its first lesson, and of which it has no row. */
export function unloadedSheets(db: Db): SheetName[] {
	return NEEDED.filter(
		([, table, where]) =>
			!db
				.select({ one: sql`1` })
				.from(table)
				.where(where)
				.get(),
	).map(([sheet]) => sheet)
}

export function isEmptySchool(unloaded: SheetName[]): boolean {
	return unloaded.length === NEEDED.length
}
