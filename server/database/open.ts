import { randomUUID } from "node:crypto"
import { fileURLToPath } from "node:url"
import Sqlite from "better-sqlite3"
import { drizzle, type BetterSQLite3Database } from "drizzle-orm/better-sqlite3"
import { migrate } from "drizzle-orm/better-sqlite3/migrator"
import { readMigrationFiles } from "drizzle-orm/migrator"
import { syncEpoch } from "../sync/tables"

export type Db = BetterSQLite3Database & { $client: Sqlite.Database }

const MIGRATIONS = fileURLToPath(new URL("./migrations", import.meta.url))

/** The stamp of the last migration that a database has had, or null if it is not one of ours. */
export function migratedTo(client: Sqlite.Database): number | null {
	if (!client.prepare("select 1 from sqlite_schema where name = '__drizzle_migrations'").get()) return null
	return (
		client.prepare<[], number | null>("select max(created_at) from __drizzle_migrations").pluck().get() ??
		null
	)
}

/** Opens the file, or `:memory:`, and brings its tables up to this release. */
export function openDatabase(file: string): Db {
	const client = new Sqlite(file)
	const newestKnown = readMigrationFiles({ migrationsFolder: MIGRATIONS }).at(-1)?.folderMillis ?? 0
	if ((migratedTo(client) ?? 0) > newestKnown) {
		client.close()
		throw new Error("This database is from a newer release of School Diary. Upgrade to open it.")
	}
	client.pragma("journal_mode = WAL")
	client.pragma("synchronous = FULL")
	// Saves keep rewriting the same pages, so a longer log means fewer writes to the main file.
	client.pragma("wal_autocheckpoint = 5000")
	// Otherwise each savepoint copies the pages that it changes to a temporary file.
	client.pragma("temp_store = MEMORY")
	client.pragma("cache_size = -32000")
	client.pragma("foreign_keys = ON")
	const db = drizzle({ client, casing: "snake_case" })
	migrate(db, { migrationsFolder: MIGRATIONS })
	if (!db.select().from(syncEpoch).get()) db.insert(syncEpoch).values({ epoch: randomUUID() }).run()
	// SQLite waits for a lock with the whole process stopped, so the writer does its own waiting.
	client.pragma("busy_timeout = 10")
	return db
}
