import { existsSync, renameSync, rmSync } from "node:fs"
import { HOUR } from "@school-diary/core"
import Sqlite from "better-sqlite3"
import { isUnopenedBackup } from "./backupFile"

/** SQLite would replay a killed server's log into a backup that was copied over its database. */
function setStaleLogAside(file: string): void {
	if (!existsSync(`${file}-wal`) || !existsSync(file) || !isUnopenedBackup(file)) return
	rmSync(`${file}-shm`, { force: true })
	renameSync(`${file}-wal`, `${file}-wal.replaced`)
}

/** Connects to a school's file and runs `prepare`, while any other process that wants to do so waits. */
export function connect<Ready>(file: string, prepare: (client: Sqlite.Database) => Ready): Ready {
	// An empty database serves as the lock, since the system frees it when its holder is killed.
	const lock = new Sqlite(`${file}-lock`, { timeout: HOUR })
	let client: Sqlite.Database | undefined
	try {
		lock.exec("pragma journal_mode = MEMORY; begin exclusive")
		setStaleLogAside(file)
		client = new Sqlite(file)
		return prepare(client)
	} catch (error) {
		client?.close()
		throw error
	} finally {
		lock.close()
	}
}
