import { execFile } from "node:child_process"
import { resolve as absolute } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { SECOND } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { backUpDaily } from "../../plumbing/folder/dailyBackups"
import type { Api } from "../../plumbing/http/api"
import { repeatWhileOpen } from "../../plumbing/http/repeat"
import { PROGRAM } from "./listen"

const LOOK_EVERY = 5 * SECOND
const LONGEST_PAUSE = 60 * SECOND

/** Copying and checking take seconds and much memory, so the `backup` command does them in its own process. */
function runBackupCommand(dataFolder: string, file: string, signal: AbortSignal): Promise<void> {
	const words = [PROGRAM, "backup", absolute(file), "--data", absolute(dataFolder)]
	return new Promise((resolve, reject) => {
		execFile(process.execPath, words, { signal }, (error, _stdout, stderr) =>
			error ? reject(new Error(stderr.trim() || error.message)) : resolve(),
		)
	})
}

/** Makes each day's backup while the server listens, and tries a failed one again until it works. */
export function scheduleBackups(server: Api, school: School, dataFolder: string): void {
	const closing = new AbortController()
	let isUnderWay = false
	let failures = 0

	async function backUpIfDue(): Promise<void> {
		if (isUnderWay) return
		isUnderWay = true
		try {
			await backUpDaily(dataFolder, school.clock(), (file) =>
				runBackupCommand(dataFolder, file, closing.signal),
			)
			school.events.emit("backup", null)
			failures = 0
		} catch (error) {
			if (closing.signal.aborted) return
			server.log.error(error, "The daily backup failed.")
			school.events.emit("backup", error)
			await sleep(Math.min(failures++ * LOOK_EVERY, LONGEST_PAUSE), undefined, { ref: false })
		} finally {
			isUnderWay = false
		}
	}

	repeatWhileOpen(server, LOOK_EVERY, backUpIfDue)
	server.addHook("onListen", async () => void backUpIfDue())
	server.addHook("preClose", async () => closing.abort())
}
