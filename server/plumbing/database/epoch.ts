import { randomUUID } from "node:crypto"
import type Sqlite from "better-sqlite3"
import { sql } from "drizzle-orm"
import type { Db } from "./open"
import { prepared } from "./prepared"
import { syncEpoch } from "./tables"

export type Epoch = typeof syncEpoch.$inferSelect

const epochRow = prepared((db) => db.select().from(syncEpoch).prepare())

export function readEpoch(db: Db): Epoch {
	const row = epochRow(db).get()
	if (!row) throw new Error("The database was replaced while it was open. Restart the server.")
	return row
}

/** A copy with no epoch draws its own when any release opens it, however it was put in place. */
export function markAsBackup(copy: Sqlite.Database): void {
	copy.exec("delete from sync_epoch")
}

/** Draws an epoch for a database that has none: a backup, or with no `restoredAt` a new school. */
export function ensureEpoch(db: Db, restoredAt: number | null): void {
	if (epochRow(db).get()) return
	const restoredTo = restoredAt === null ? null : sql`(select coalesce(max(arrived_at), 0) from saves)`
	db.insert(syncEpoch).values({ epoch: randomUUID(), restoredAt, restoredTo }).run()
}
