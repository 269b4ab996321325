import { setTimeout as sleep } from "node:timers/promises"
import { HOUR, schoolDate } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { repeatWhileOpen, runLogged } from "../../plumbing/http/repeat"
import { foldChanges, markChangeDay } from "../../plumbing/sync/prune"
import { dropOldFeedItems } from "../../school/notifications/prune"

const ROWS_PER_STEP = 250
const REST_MS = 5

/** Removes what is only bookkeeping, in writes so short that requests go on between them. */
export async function prune({ db, clock, write }: School, signal?: AbortSignal): Promise<void> {
	async function inSteps(step: (after: number) => number | null): Promise<void> {
		for (let next: number | null = 0; next !== null && !signal?.aborted; await sleep(REST_MS)) {
			const after: number = next
			next = await write(() => step(after))
		}
	}

	const today = schoolDate(clock())
	const floor = await write(() => markChangeDay(db, today))
	await inSteps((after) => foldChanges(db, floor, after, ROWS_PER_STEP))
	await inSteps((after) => dropOldFeedItems(db, today, after, ROWS_PER_STEP))
}

/** Prunes as the server starts and in the first hour of each day. A failure is tried again in an hour. */
export function schedulePruning(server: Api, school: School): void {
	const closing = new AbortController()
	let prunedOn = ""

	async function pruneIfDue(): Promise<void> {
		const today = schoolDate(school.clock())
		if (today !== prunedOn) await prune(school, closing.signal)
		prunedOn = today
	}

	repeatWhileOpen(server, HOUR, pruneIfDue)
	server.addHook("onListen", async () => void runLogged(server, pruneIfDue))
	server.addHook("preClose", async () => closing.abort())
}
