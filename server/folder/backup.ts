import { randomUUID } from "node:crypto"
import { chmodSync, copyFileSync, existsSync, readdirSync, renameSync, rmSync } from "node:fs"
import { join } from "node:path"
import { schoolDate } from "@school-diary/core"
import Sqlite from "better-sqlite3"
import type { School } from "../context"
import { migratedTo, openDatabase, type Db } from "../database/open"
import { syncEpoch } from "../sync/tables"
import { databaseIn, makePrivateFolder } from "./dataFolder"

const DAILY_BACKUPS_KEPT = 14
const DAILY_NAME = /^school-\d{4}-\d\d-\d\d\.sqlite$/
/** Small steps let the server answer in between. Its own writes join the copy as it goes. */
const PAGES_BESIDE_REQUESTS = 200
/** Another process's write would restart a copy made in steps. */
const ALL_PAGES = 2 ** 31 - 1

/** Writes a consistent copy, which gets its name only once it is whole. */
export async function backUp(db: Db, file: string, pagesPerStep: number = ALL_PAGES): Promise<void> {
	if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`)
	const partial = `${file}.partial`
	try {
		await db.$client.backup(partial, { progress: () => pagesPerStep })
		chmodSync(partial, 0o600)
		renameSync(partial, file)
	} finally {
		rmSync(partial, { force: true })
	}
}

/** Makes today's backup if there is none, and drops the oldest. */
export async function backUpDaily({ db, clock }: School, dataFolder: string): Promise<void> {
	const folder = join(dataFolder, "backups")
	const file = join(folder, `school-${schoolDate(clock())}.sqlite`)
	if (existsSync(file)) return
	makePrivateFolder(folder)
	for (const name of readdirSync(folder).filter((entry) => entry.includes(".sqlite.partial")))
		rmSync(join(folder, name))
	await backUp(db, file, PAGES_BESIDE_REQUESTS)
	const daily = readdirSync(folder).filter((name) => DAILY_NAME.test(name))
	for (const name of daily.sort().slice(0, -DAILY_BACKUPS_KEPT)) rmSync(join(folder, name))
}

function isWholeBackup(file: string): boolean {
	const client = new Sqlite(file)
	try {
		return migratedTo(client) !== null && client.pragma("quick_check", { simple: true }) === "ok"
	} catch (error) {
		if (error instanceof Sqlite.SqliteError) return false
		throw error
	} finally {
		client.close()
	}
}

export function restore(file: string, folder: string): void {
	if (existsSync(folder) && readdirSync(folder).length > 0)
		throw new Error(`${folder} is not empty. Restore into an empty folder.`)
	if (!existsSync(file)) throw new Error(`There is no file ${file}.`)
	makePrivateFolder(folder)
	const partial = `${databaseIn(folder)}.partial`
	try {
		copyFileSync(file, partial)
		chmodSync(partial, 0o600)
		if (!isWholeBackup(partial)) throw new Error(`${file} is not a School Diary backup, or is damaged.`)
		const db = openDatabase(partial)
		db.update(syncEpoch).set({ epoch: randomUUID() }).run()
		db.$client.close()
		renameSync(partial, databaseIn(folder))
	} finally {
		rmSync(partial, { force: true })
	}
}
