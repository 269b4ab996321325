import { chmodSync, copyFileSync, existsSync, readdirSync, rmSync } from "node:fs"
import { join } from "node:path"
import { writeBackup, writeCheckedCopy } from "../database/backupFile"
import { connect } from "../database/connect"
import { failure } from "../database/faults"
import { databaseIn, makePrivateFolder } from "./dataFolder"

/** Writes a checked copy of the school in a data folder, in the format that it has: nothing is migrated. */
export function backUp(folder: string, file: string): void {
	try {
		const client = connect(databaseIn(folder), (connected) => connected)
		try {
			writeBackup(client, file)
		} finally {
			client.close()
		}
	} catch (error) {
		throw failure("No backup was made.", error)
	}
}

function isUnfinishedCopy(name: string): boolean {
	return /^(school|before-upgrade).*\.sqlite\.partial/.test(name)
}

/** Clears away what a killed backup or restore left. */
export function removeUnfinishedCopies(folder: string): void {
	for (const name of readdirSync(folder).filter(isUnfinishedCopy)) rmSync(join(folder, name), { force: true })
}

/** Puts a checked copy of a backup in an empty folder. It is migrated, and gets its epoch, when it is opened. */
export function restore(file: string, folder: string): void {
	if (existsSync(folder) && !readdirSync(folder).every(isUnfinishedCopy))
		throw new Error(`${folder} is not empty. Restore into an empty folder.`)
	if (!existsSync(file)) throw new Error(`There is no file ${file}.`)
	makePrivateFolder(folder)
	removeUnfinishedCopies(folder)
	try {
		writeCheckedCopy(databaseIn(folder), (partial) => {
			copyFileSync(file, partial)
			chmodSync(partial, 0o600)
		})
	} catch (error) {
		throw failure(`${file} was not restored.`, error)
	}
}
