import {
	conflictSchema,
	fieldValueSchema,
	lessonSchema,
	LOG_TEXTS,
	type Conflict,
	type Log,
} from "@school-diary/core"
import { z } from "zod"
import { valuesOf } from "../../sync/persistedMap"
import { heldLessons } from "../lessons"
import type { LogEngine } from "./logEngine"

/** What the teacher should be told of a log, until they have read it. */
export const logNoticeSchema = z.object({
	lesson: lessonSchema,
	/** What another device's edits changed; null when no other device wrote. */
	elsewhere: z
		.object({ texts: z.array(z.enum(LOG_TEXTS)), studentIds: z.array(z.string()) })
		.nullable()
		.default(null),
	conflicts: z.array(conflictSchema).default([]),
	/** The names of students whose marks were not taken, since they are no longer on the roster. */
	leftOut: z.array(z.string()).default([]),
	/** What was not taken since the lesson's new teacher had filled it in. */
	notTaken: z.array(z.object({ name: z.string().optional(), edit: fieldValueSchema })).default([]),
	/** The server was restored from a backup, and this phone gave the log back. */
	wasResent: z.boolean().default(false),
})

export type LogNotice = z.infer<typeof logNoticeSchema>

const READ_CONFLICTS = "readConflicts"
const READ_CONFLICTS_KEPT = 1000

function union<Item>(one: Item[] = [], other: Item[] = []): Item[] {
	return [...new Map([...one, ...other].map((item) => [JSON.stringify(item), item])).values()]
}

function combine(
	earlier: LogNotice | undefined,
	later: Pick<LogNotice, "lesson"> & Partial<LogNotice>,
): LogNotice {
	const elsewhere = {
		texts: union(earlier?.elsewhere?.texts, later.elsewhere?.texts),
		studentIds: union(earlier?.elsewhere?.studentIds, later.elsewhere?.studentIds),
	}
	return {
		lesson: later.lesson,
		elsewhere: earlier?.elsewhere || later.elsewhere ? elsewhere : null,
		conflicts: union(earlier?.conflicts, later.conflicts),
		leftOut: union(earlier?.leftOut, later.leftOut),
		notTaken: union(earlier?.notTaken, later.notTaken),
		wasResent: !!(earlier?.wasResent || later.wasResent),
	}
}

/** Rejects if the storage refuses it, so that its cause is met again. */
export function addLogNotice(
	{ notices }: LogEngine,
	news: Pick<LogNotice, "lesson"> & Partial<LogNotice>,
): Promise<void> {
	return notices.setOrThrow(news.lesson.id, combine(notices.get(news.lesson.id), news))
}

/** The conflicts in a log that this device had a part in, and has not shown to their end. */
export function unreadConflicts({ connection, localState }: LogEngine, log: Log | undefined): Conflict[] {
	return (log?.conflicts ?? []).filter(
		({ id, deviceIds }) =>
			(deviceIds?.includes(connection.deviceId ?? "") ?? true) &&
			!localState.get(READ_CONFLICTS)?.includes(id),
	)
}

/** The stored notices, with the conflicts that the logs themselves hold. */
export function logNotices(engine: LogEngine): LogNotice[] {
	const all = new Map(valuesOf(engine.notices.store.getState()).map((notice) => [notice.lesson.id, notice]))
	for (const lesson of heldLessons(engine.cache)) {
		const conflicts = unreadConflicts(engine, engine.cache.get("log", lesson.id))
		if (conflicts.length > 0) all.set(lesson.id, combine(all.get(lesson.id), { lesson, conflicts }))
	}
	return [...all.values()]
}

export async function dismissLogNotice(
	{ notices, localState }: LogEngine,
	{ lesson, conflicts }: LogNotice,
): Promise<void> {
	const read = union(
		localState.get(READ_CONFLICTS),
		conflicts.map(({ id }) => id),
	)
	await Promise.all([
		localState.set(READ_CONFLICTS, read.slice(-READ_CONFLICTS_KEPT)),
		notices.set(lesson.id, undefined),
	])
}
