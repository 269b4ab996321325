import {
	announcementSchema,
	logChanges,
	logConflictSchema,
	logSchema,
	messageSchema,
	okSchema,
	savedLogSchema,
	tidyLog,
	type Announcement,
	type LogChanges,
	type LogSave,
	type SavedLog,
} from "@school-diary/core"
import { Failure, toFailure } from "./failure"
import type { Replica } from "./replica"
import type { ItemOf, LogWork, OutboxItem } from "./work"

/** What the teacher should be told of a save that went through. */
export interface LogNotice {
	lesson: LogWork["lesson"]
	/** What another device's edits changed; null when no other device wrote. */
	elsewhere: LogChanges | null
	/** The names of students whose marks were not taken, since they are no longer on the roster. */
	leftOut: string[]
}

/** Other devices would have to save this many times in the space of as many round trips. */
const MERGE_ROUNDS = 5

function union<Item>(one: Item[] = [], other: Item[] = []): Item[] {
	return [...new Set([...one, ...other])]
}

async function noteOutcome(
	{ notices }: Replica,
	{ lesson, names, shown, seenVersion }: LogWork,
	saved: SavedLog,
): Promise<void> {
	const leftOut = saved.leftOut.flatMap((studentId) => names[studentId] ?? [])
	const hasOtherWritten = saved.otherDeviceVersion > seenVersion
	if (!hasOtherWritten && leftOut.length === 0) return

	const earlier = notices.get(lesson.id)
	const changes = logChanges(tidyLog(shown), saved)
	const elsewhere = {
		texts: union(earlier?.elsewhere?.texts, changes.texts),
		studentIds: union(earlier?.elsewhere?.studentIds, changes.studentIds),
	}
	await notices.set(lesson.id, {
		lesson,
		elsewhere: hasOtherWritten ? elsewhere : (earlier?.elsewhere ?? null),
		leftOut: union(earlier?.leftOut, leftOut),
	})
}

async function deliverLog(replica: Replica, { id: clientId, payload }: ItemOf<"lessonLog">): Promise<void> {
	const { cache, connection } = replica
	const { lesson, edits, syncedAt } = payload
	let baseVersion = cache.get("log", lesson.id)?.version ?? 0
	for (let round = 0; round < MERGE_ROUNDS; round++) {
		const body: LogSave = { ...edits, clientId, baseVersion, syncedAt }
		const saved = await connection
			.ask({ method: "PUT", path: `/lessons/${lesson.id}/log`, body }, savedLogSchema)
			.catch(toFailure)
		const log = saved instanceof Failure ? logConflictSchema.safeParse(saved.body).data?.log : saved
		if (!log) throw saved
		// The screen lays the queued edits over this log, by the same rule as the server will.
		await cache.put("log", lesson.id, logSchema.parse(log))
		if (!(saved instanceof Failure)) return noteOutcome(replica, payload, saved)
		baseVersion = log.version
	}
	throw new Failure("stale_log")
}

async function deliverMessage(
	{ cache, connection }: Replica,
	{ id: clientId, payload: { threadId, body } }: ItemOf<"message">,
): Promise<void> {
	const sent = await connection.ask(
		{ method: "POST", path: `/threads/${threadId}/messages`, body: { clientId, body } },
		messageSchema,
	)
	const page = cache.get("thread", threadId)
	if (page && sent.seq > (page.messages[0]?.seq ?? 0))
		await cache.put("thread", threadId, { ...page, messages: [sent, ...page.messages] })
}

/** A list with one announcement put in its place or, given null, taken out. */
export function withAnnouncement<Listed extends { id: string }>(
	list: readonly Listed[],
	id: string,
	announcement: Listed | null,
): Listed[] {
	if (announcement && !list.some((listed) => listed.id === id)) return [announcement, ...list]
	return list.flatMap((listed) => (listed.id === id ? (announcement ?? []) : listed))
}

async function deliverAnnouncement(
	{ cache, connection }: Replica,
	{ id: clientId, payload }: ItemOf<"announcement">,
): Promise<void> {
	const { action, announcementId, ...content } = payload
	const path = `/announcements/${announcementId}`
	let sent: Announcement | null = null
	if (action === "create")
		sent = await connection.ask(
			{ method: "POST", path: "/announcements", body: { ...content, clientId: announcementId } },
			announcementSchema,
		)
	else if (action === "edit")
		sent = await connection.ask({ method: "PUT", path, body: { ...content, clientId } }, announcementSchema)
	else await connection.ask({ method: "DELETE", path }, okSchema)

	const board = cache.get("announcements")
	if (board)
		await cache.put("announcements", "", {
			...board,
			announcements: withAnnouncement(board.announcements, announcementId, sent),
		})
}

export function deliver(replica: Replica, item: OutboxItem): Promise<void> {
	if (item.kind === "lessonLog") return deliverLog(replica, item)
	return item.kind === "message" ? deliverMessage(replica, item) : deliverAnnouncement(replica, item)
}
