import { eq, sql } from "drizzle-orm"
import { v5 } from "uuid"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { classGroups, mergedSubjects, subjects } from "../../classes/tables"
import { users } from "../../users/tables"

const NAMESPACE = "6f1d3c0e-52b7-4a55-9d0c-1b8f6a4e7c21"

/** The same id for the same thing, whenever and wherever it is loaded. */
export function stableId(...parts: (string | number | null)[]): string {
	return v5(JSON.stringify(parts), NAMESPACE)
}

const holdersOfId = prepared((db) =>
	[users, classGroups, subjects, mergedSubjects].map((table) =>
		db
			.select({ id: table.id })
			.from(table)
			.where(eq(table.id, sql.placeholder("id")))
			.prepare(),
	),
)

/** As `stableId`, unless something that has since been renamed holds that id. */
export function unusedId(db: Db, kind: "user" | "class" | "subject", ...name: (string | number)[]): string {
	let id = stableId(kind, ...name)
	while (holdersOfId(db).some((holder) => holder.get({ id }))) id = stableId(id)
	return id
}

/** Starts with the date, so that one day's lessons lie together in the index. */
export function lessonId(slotId: string, date: string): string {
	return date.replaceAll("-", "") + slotId.slice(8)
}
