import { randomBytes } from "node:crypto"
import { mkdirSync, rmSync } from "node:fs"
import { dirname, join } from "node:path"
import { schoolDate } from "@school-diary/core"
import Sqlite from "better-sqlite3"
import type { MigrationMeta } from "drizzle-orm/migrator"
import { writeBackup } from "./backupFile"
import { failure } from "./faults"
import { migrate } from "./migrate"

export function backupsIn(dataFolder: string): string {
	return join(dataFolder, "backups")
}

/** An earlier release's server would go on writing rows in its own format. */
function shutOthersOut(client: Sqlite.Database): void {
	try {
		// A log that was first read under this lock could never be shared again.
		client.exec("select 1 from sqlite_schema; pragma locking_mode = EXCLUSIVE; begin immediate; commit")
	} catch (error) {
		if (!(error instanceof Sqlite.SqliteError && error.code.startsWith("SQLITE_BUSY"))) throw error
		throw new Error("Another program has it open. Stop the running server, and try again.")
	}
}

/** Migrates a school's file, once a backup that its own release can restore is safe beside it. */
export function upgrade(client: Sqlite.Database, migrations: MigrationMeta[], now: number): void {
	const folder = backupsIn(dirname(client.name))
	const backup = join(folder, `before-upgrade-${schoolDate(now)}-${randomBytes(4).toString("hex")}.sqlite`)
	try {
		shutOthersOut(client)
		mkdirSync(folder, { recursive: true, mode: 0o700 })
		writeBackup(client, backup)
	} catch (error) {
		throw failure("The database was not upgraded, since it could not be backed up first.", error)
	}
	try {
		migrate(client, migrations)
	} catch (error) {
		// A service that keeps restarting would fill the disk with copies of an unchanged school.
		rmSync(backup)
		throw failure("The upgrade failed, and the database is unchanged.", error)
	}
	// The lock goes with the next read.
	client.exec("pragma locking_mode = NORMAL; select 1 from sqlite_schema")
}
