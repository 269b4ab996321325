import {
	compareRestored,
	EMPTY_LOG,
	momentOf,
	toInstant,
	viewKey,
	type Lesson,
	type Log,
	type SyncPage,
	type ViewData,
	type ViewKind,
} from "@school-diary/core"
import { heldLessons } from "../lessons"
import { LOG_WRITE_KIND, namesIn, type LogEngine, type LogWork } from "./logEngine"
import { addLogNotice, unreadConflicts } from "./logNotices"

// After a restore, this phone may hold the last copy of a log. It queues what the server lost before it replaces any.

async function giveBack(
	engine: LogEngine,
	lesson: Lesson,
	own: Log,
	restored: Log | undefined,
): Promise<void> {
	const { lost, overtaken } = compareRestored(own, restored ?? EMPTY_LOG)
	const conflicts = [
		...unreadConflicts(engine, own),
		...overtaken.map((values) => ({ id: engine.newId(), deviceIds: null, ...values })),
	]
	// Even an empty save posts an added lesson again.
	const wasResent = lost.edits.length + lost.roster.length > 0 || (!restored && lesson.addedInFreePeriod)
	if (wasResent) {
		const edits = [...lost.edits]
		await engine.outbox.add({
			kind: LOG_WRITE_KIND,
			payload: {
				lesson,
				edits,
				roster: [...lost.roster],
				names: namesIn(edits, engine.cache.get("enrolments", lesson.classGroupId)?.enrolments ?? []),
				savedAt: toInstant(momentOf(lesson.date, lesson.start)),
				seenVersion: own.version,
				shown: null,
			} satisfies LogWork,
		})
	}
	if (wasResent || conflicts.length > 0) await addLogNotice(engine, { lesson, conflicts, wasResent })
}

/**
 * Calls `replace` once nothing of another epoch is left to give back. A reply may land while the storage is
 * written, so the logs are looked over again after each one.
 */
async function replaceLogs(
	engine: LogEngine,
	lessons: Lesson[],
	epoch: string,
	restoredLog: (lesson: Lesson) => Log | undefined,
	replace: () => Promise<void>,
): Promise<void> {
	const givenBack = new Set<Log | undefined>([undefined])
	const ownLog = (lesson: Lesson): Log | undefined => engine.cache.get("log", lesson.id)
	for (;;) {
		const lesson = lessons.find((one) => !givenBack.has(ownLog(one)) && ownLog(one)?.epoch !== epoch)
		const own = lesson && ownLog(lesson)
		if (!own) return replace()
		await giveBack(engine, lesson, own, restoredLog(lesson))
		givenBack.add(own)
	}
}

/** Keeps the log that a save was answered with. */
export async function keepLog(engine: LogEngine, lesson: Lesson, log: Log): Promise<void> {
	const { cache } = engine
	await replaceLogs(
		engine,
		[lesson],
		log.epoch,
		() => log,
		() => cache.put("log", lesson.id, log),
	)
	if (log.epoch !== cache.epoch) void engine.pull()
}

/** Takes a restored server's whole data in place of the phone's. */
export async function applyRestored(engine: LogEngine, whole: SyncPage): Promise<void> {
	const { cache, userId } = engine
	const restored = <Kind extends ViewKind>(kind: Kind, id: string): ViewData<Kind> | undefined =>
		whole.views[viewKey(kind, id)] as ViewData<Kind> | undefined
	const firstDay = Object.keys(whole.views).find((key) => key.startsWith(viewKey("day"))) ?? ""
	const own = heldLessons(cache).filter(
		({ teacherId, date }) => teacherId === userId && viewKey("day", date) >= firstDay,
	)

	for (const lesson of own.filter(
		({ id, addedInFreePeriod, cancelled }) => addedInFreePeriod && !cancelled && !cache.get("log", id),
	)) {
		if (!restored("day", lesson.date)?.lessons.some(({ id }) => id === lesson.id))
			await giveBack(engine, lesson, EMPTY_LOG, undefined)
	}
	await replaceLogs(
		engine,
		own,
		whole.epoch,
		({ id }) => restored("log", id),
		() => cache.applyPage(whole),
	)
}
