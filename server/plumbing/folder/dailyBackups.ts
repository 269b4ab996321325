import { existsSync, readdirSync, rmSync, statSync } from "node:fs"
import { join } from "node:path"
import { schoolDate } from "@school-diary/core"
import { isUnopenedBackup } from "../database/backupFile"
import { backupsIn } from "../database/upgrade"
import { removeUnfinishedCopies } from "./backup"
import { makePrivateFolder } from "./dataFolder"

const DAILY_BACKUPS_KEPT = 14
const DAILY_NAME = /^school-\d{4}-\d\d-\d\d\.sqlite$/

/** Has today's backup made if there is none, and only then drops the oldest. */
export async function backUpDaily(
	dataFolder: string,
	now: number,
	backUpTo: (file: string) => unknown,
): Promise<void> {
	const folder = backupsIn(dataFolder)
	const todays = `school-${schoolDate(now)}.sqlite`
	if (existsSync(join(folder, todays))) return
	makePrivateFolder(folder)
	removeUnfinishedCopies(folder)
	await backUpTo(join(folder, todays))
	const others = readdirSync(folder).filter((name) => DAILY_NAME.test(name) && name !== todays)
	for (const name of others.sort().slice(0, 1 - DAILY_BACKUPS_KEPT)) rmSync(join(folder, name))
}

/** The newest backup in the data folder that passed the full check. Release 0.1.0 checked none of its own. */
export function lastGoodBackup(dataFolder: string): { file: string; madeAt: number } | null {
	const folder = backupsIn(dataFolder)
	if (!existsSync(folder)) return null
	const checked = readdirSync(folder)
		.map((name) => join(folder, name))
		.filter((file) => file.endsWith(".sqlite") && isUnopenedBackup(file))
		.map((file) => ({ file, madeAt: statSync(file).mtime.getTime() }))
	return checked.sort((one, other) => one.madeAt - other.madeAt).at(-1) ?? null
}
