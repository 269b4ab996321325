import type { Clock } from "@school-diary/core"
import Sqlite from "better-sqlite3"
import { drizzle, type BetterSQLite3Database } from "drizzle-orm/better-sqlite3"
import { connect } from "./connect"
import { ensureEpoch } from "./epoch"
import { migrate, migratedTo, migrationsAfter, refuseIfNewer } from "./migrate"
import { upgrade } from "./upgrade"

export type Db = BetterSQLite3Database & { $client: Sqlite.Database }

function prepare(client: Sqlite.Database, clock: Clock): Db {
	const stamp = migratedTo(client)
	refuseIfNewer(stamp)
	client.pragma("journal_mode = WAL")
	client.pragma("synchronous = FULL")
	// Saves keep rewriting the same pages, so a longer log means fewer writes to the main file.
	client.pragma("wal_autocheckpoint = 10000")
	// Otherwise each savepoint copies the pages that it changes to a temporary file.
	client.pragma("temp_store = MEMORY")
	client.pragma("foreign_keys = ON")

	const isNew = stamp === null
	const migrations = migrationsAfter(stamp)
	if (migrations.length > 0) {
		if (isNew || client.memory) migrate(client, migrations)
		else upgrade(client, migrations, clock())
	}
	const db = drizzle({ client, casing: "snake_case" })
	ensureEpoch(db, isNew ? null : clock())
	// SQLite waits for a lock with the whole process stopped, so the writer does its own waiting.
	client.pragma("busy_timeout = 10")
	return db
}

/** Opens a file, `:memory:` or a database's bytes, and brings its tables up to this release. */
export function openDatabase(source: string | Buffer, clock: Clock): Db {
	if (typeof source !== "string" || source === ":memory:") return prepare(new Sqlite(source), clock)
	return connect(source, (client) => prepare(client, clock))
}
