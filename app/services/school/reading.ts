import { okSchema, type Feed, type Thread, type ThreadPage, type ThreadTally } from "@school-diary/core"
import { z } from "zod"
import type { PersistedMap } from "../sync/persistedMap"
import type { SyncEngine } from "../sync/syncEngine"

/** How far this phone has read. The server knows only how far the account has, on any of its phones. */
export const readingSchema = z.object({
	/** Of the sync that gave this phone its start. Until there is one, the account's figures stand. */
	epoch: z.string().optional(),
	feedSeq: z.int().optional(),
	/** The newest message shown from the other side, and how many of theirs that makes. */
	threads: z.record(z.string(), z.object({ seq: z.int(), count: z.int() })),
})
export type Reading = z.infer<typeof readingSchema>
export type ReadingEngine = SyncEngine & { reading: PersistedMap<Reading> }

const HERE = "here"
const UNOPENED = { seq: 0, count: 0 }

function readingOf({ reading }: ReadingEngine): Reading {
	return reading.get(HERE) ?? { threads: {} }
}

function change(engine: ReadingEngine, changed: Partial<Reading>): void {
	void engine.reading.set(HERE, { ...readingOf(engine), ...changed })
}

/** The messages that this phone has not shown, by thread. */
export function unreadByThread(engine: ReadingEngine): Record<string, number> {
	const { epoch, threads: shown } = readingOf(engine)
	const { threads = [], tallies } = engine.cache.get("threads") ?? {}
	const ofAccount = ({ id, unread }: Thread): [string, number] => [id, shown[id] ? 0 : unread]
	const ofPhone = ({ id, received }: ThreadTally): [string, number] => [
		id,
		Math.max(0, received - (shown[id]?.count ?? 0)),
	]
	return Object.fromEntries(epoch !== undefined && tallies ? tallies.map(ofPhone) : threads.map(ofAccount))
}

export function markThreadShown(engine: ReadingEngine, { thread, messages }: ThreadPage): void {
	const { threads } = readingOf(engine)
	const seq = messages.find(({ authorId }) => authorId !== engine.userId)?.seq ?? messages[0]?.seq ?? 0
	const held = threads[thread.id] ?? UNOPENED
	const count = Math.max(held.count, thread.received ?? 0)
	if (seq <= held.seq && count === held.count) return
	change(engine, { threads: { ...threads, [thread.id]: { seq, count } } })
	sendReceipts(engine)
}

function readByAccount({ notifications, readUpTo }: Feed): number {
	return readUpTo ?? notifications.find((item) => item.read)?.seq ?? 0
}

/** The `seq` of the newest notification that counts as read on this phone. */
export function feedShownUpTo(engine: ReadingEngine): number | undefined {
	const feed = engine.cache.get("feed")
	return readingOf(engine).feedSeq ?? (feed && readByAccount(feed))
}

/** The `seq` of the notifications about messages, by whether this phone has shown the message in its thread. */
export function messageItems(engine: ReadingEngine): { unread: number[]; read: number[] } {
	const counts = unreadByThread(engine)
	const tallies = engine.cache.get("threads")?.tallies ?? []
	return {
		unread: tallies.flatMap(({ id, unread, feedSeqs = [] }) => feedSeqs.slice(0, counts[id] ?? unread)),
		read: tallies.flatMap(({ id, unread, feedSeqs = [] }) => feedSeqs.slice(counts[id] ?? unread)),
	}
}

/** The notifications that this phone has shown neither in the feed nor in their thread. */
export function countUnreadFeed(engine: ReadingEngine): number {
	const { notifications = [], earlier = [] } = engine.cache.get("feed") ?? {}
	const shownUpTo = feedShownUpTo(engine)
	if (shownUpTo === undefined) return 0
	const { unread, read } = messageItems(engine)
	const items = new Set([...notifications.map(({ seq }) => seq), ...earlier, ...unread])
	for (const seq of read) items.delete(seq)
	return [...items].filter((seq) => seq > shownUpTo).length
}

export function markFeedShown(engine: ReadingEngine, seq: number): void {
	if (seq <= (feedShownUpTo(engine) ?? 0)) return
	change(engine, { feedSeq: seq })
	sendReceipts(engine)
}

/** Tells the server of whatever this phone has read and the account has not. */
function sendReceipts(engine: ReadingEngine): void {
	const { cache, connection } = engine
	const { feedSeq = 0, threads } = readingOf(engine)
	// One that fails is still owed after the next sync, and goes again then.
	const send = (path: string, seq: number): void =>
		void Promise.allSettled([connection.ask({ method: "POST", path, body: { seq } }, okSchema)])

	for (const { id, readUpTo, lastSeq } of cache.get("threads")?.tallies ?? []) {
		const seq = Math.min(threads[id]?.seq ?? 0, lastSeq)
		if (seq > readUpTo) send(`/threads/${id}/read`, seq)
	}
	const feed = cache.get("feed")
	if (feed && feedSeq > readByAccount(feed)) send("/notifications/read", feedSeq)
}

/** Call it after each whole sync. The first gives this phone its start: what the account has read. */
export function settleReading(engine: ReadingEngine): void {
	const { cache } = engine
	const held = readingOf(engine)
	const [tallies, feed] = [cache.get("threads")?.tallies, cache.get("feed")]
	if (!tallies || !feed) return

	if (held.epoch !== cache.epoch) {
		// A restored server gives its lost numbers out again, so only what both sides call read stays read.
		const isRestored = held.epoch !== undefined
		const threads = tallies.map(({ id, received, unread, lastSeq }) => {
			const { seq, count } = held.threads[id] ?? UNOPENED
			const read = received - unread
			return [
				id,
				isRestored
					? { seq: 0, count: Math.min(count, read) }
					: { seq, count: seq >= lastSeq ? received : Math.max(count, read) },
			] as const
		})
		change(engine, {
			epoch: cache.epoch,
			feedSeq: (isRestored ? Math.min : Math.max)(held.feedSeq ?? 0, readByAccount(feed)),
			threads: Object.fromEntries(threads),
		})
	}
	sendReceipts(engine)
}
