import {
	EMPTY_LOG,
	lessonSchema,
	logChanges,
	logSchema,
	mergeLog,
	newLessonSchema,
	savedLogSchema,
	staleLogSchema,
	tidyEdit,
	withValue,
	type LogSave,
	type SavedLog,
} from "@school-diary/core"
import { Failure } from "../../sync/failure"
import type { OutboxItem, QueuedWrite } from "../../sync/queuedWrite"
import { upgradeLogWork } from "./format1"
import { LOG_WRITE_KIND, logWorkSchema, type LogEngine, type LogWork } from "./logEngine"
import { addLogNotice, type LogNotice } from "./logNotices"
import { keepLog } from "./restore"

/** Other devices would have to save this many times in the space of as many round trips. */
const ROUNDS = 5

/** Null when the save went in just as the teacher made it. */
function newsOf({ edits, names, shown, seenVersion }: LogWork, saved: SavedLog): Partial<LogNotice> | null {
	if (saved.isHandedOver) {
		const notTaken = edits
			.filter((edit) => [...saved.leftOut, ...saved.leftOutTexts].includes(edit.studentId ?? edit.field))
			.map((edit) => ({ name: names[edit.studentId ?? ""], edit: withValue(edit, edit.value) }))
		return notTaken.length > 0 ? { notTaken } : null
	}
	const leftOut = saved.leftOut.flatMap((studentId) => names[studentId] ?? [])
	const elsewhere =
		shown && saved.otherDeviceVersion > seenVersion
			? logChanges(mergeLog(EMPTY_LOG, { edits: shown.map(tidyEdit), roster: [] }), saved)
			: null
	return elsewhere || leftOut.length > 0 ? { elsewhere, leftOut } : null
}

async function deliverLog(engine: LogEngine, { id: clientId, payload }: OutboxItem<LogWork>): Promise<void> {
	const { cache, connection } = engine
	const { lesson, edits, roster, savedAt, shown } = payload
	let baseVersion = cache.get("log", lesson.id)?.version ?? 0

	/** Answers null once it has cleared what stood in the save's way. */
	async function mend(error: unknown): Promise<null> {
		if (!(error instanceof Failure)) throw error
		const newer = staleLogSchema.safeParse(error.body).data?.log
		if (newer) {
			// The screen lays the queued edits over this log, by the same rule as the server will.
			await keepLog(engine, lesson, logSchema.parse(newer))
			baseVersion = newer.version
		} else if (error.code === "not_found" && lesson.addedInFreePeriod) {
			// Lessons are never deleted, so a restore has lost this one.
			const body = newLessonSchema.parse({ ...lesson, clientId: lesson.id })
			await connection.ask({ method: "POST", path: "/lessons", body }, lessonSchema)
		} else throw error
		return null
	}

	for (let round = 0; round < ROUNDS; round++) {
		const body: LogSave = {
			clientId,
			baseVersion,
			subjectId: lesson.subjectId,
			savedAt,
			isResent: !shown,
			edits,
			roster,
		}
		const saved = await connection
			.ask({ method: "PUT", path: `/lessons/${lesson.id}/log`, body }, savedLogSchema)
			.catch(mend)
		if (!saved) continue
		if (!saved.isHandedOver) await keepLog(engine, lesson, logSchema.parse(saved))
		const news = newsOf(payload, saved)
		if (news) await addLogNotice(engine, { lesson, ...news })
		return
	}
	throw new Failure("stale_log")
}

export const logWrite: QueuedWrite<LogWork, "log", LogEngine> = {
	kind: LOG_WRITE_KIND,
	schema: logWorkSchema,
	upgrade: upgradeLogWork,
	lane: ({ lesson }) => lesson.id,
	view: ({ lesson }) => ["log", lesson.id],
	overlay: (log, { payload }) => mergeLog(log, payload),
	summary: ({ lesson }) => ({ lesson }),
	deliver: deliverLog,
}
