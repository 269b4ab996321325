import { fileURLToPath } from "node:url"
import type Sqlite from "better-sqlite3"
import { readMigrationFiles, type MigrationMeta } from "drizzle-orm/migrator"
import { checkForeignKeys } from "./checks"

const MIGRATIONS = readMigrationFiles({
	migrationsFolder: fileURLToPath(new URL("./migrations", import.meta.url)),
})

/** The stamp of the last migration that a database has had, or null if it is not one of ours. */
export function migratedTo(client: Sqlite.Database): number | null {
	if (!client.prepare("select 1 from sqlite_schema where name = '__drizzle_migrations'").get()) return null
	return (
		client.prepare<[], number | null>("select max(created_at) from __drizzle_migrations").pluck().get() ??
		null
	)
}

export function refuseIfNewer(stamp: number | null): void {
	if (MIGRATIONS.every(({ folderMillis }) => folderMillis < (stamp ?? 0)))
		throw new Error("This database is from a newer release of School Diary. Upgrade to open it.")
}

export function migrationsAfter(stamp: number | null): MigrationMeta[] {
	return MIGRATIONS.filter(({ folderMillis }) => folderMillis > (stamp ?? 0))
}

/**
 * Applies all of them or none. A table can be rebuilt only with foreign keys off, and drizzle's own
 * `migrate` commits before they could be checked.
 */
export function migrate(client: Sqlite.Database, migrations: MigrationMeta[]): void {
	const applyAll = client.transaction(() => {
		client.exec(
			"create table if not exists __drizzle_migrations (id serial primary key, hash text not null, created_at numeric)",
		)
		const record = client.prepare("insert into __drizzle_migrations (hash, created_at) values (?, ?)")
		for (const { sql, hash, folderMillis } of migrations) {
			for (const statement of sql) client.exec(statement)
			record.run(hash, folderMillis)
		}
		checkForeignKeys(client)
	})
	client.pragma("foreign_keys = OFF")
	try {
		applyAll.immediate()
	} finally {
		client.pragma("foreign_keys = ON")
	}
}
