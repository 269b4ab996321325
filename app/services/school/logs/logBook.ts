import weakMemoize from "@emotion/weak-memoize"
import {
	editsIn,
	EMPTY_LOG,
	entryIn,
	fieldsOfMark,
	heldIn,
	latestEdits,
	latestStamp,
	mergeLog,
	sameField,
	stampAfter,
	toInstant,
	UNTOUCHED_MARK,
	type FieldValue,
	type Lesson,
	type Log,
	type LogEdit,
	type LogText,
	type Mark,
	type RosterMember,
} from "@school-diary/core"
import { Failure } from "../../sync/failure"
import type { OutboxItem } from "../../sync/queuedWrite"
import { namesIn, type Draft, type LogEngine, type LogWork } from "./logEngine"
import { logWrite } from "./logWrite"

function queuedFor({ outbox }: LogEngine, lessonId: string): OutboxItem<LogWork>[] {
	return outbox.itemsOf(logWrite, lessonId)
}

/** Memoized, since every row of a roster asks for the same log after each change. */
const draftOver = weakMemoize(({ edits }: Draft) =>
	weakMemoize((log: Log) => mergeLog(log, { edits, roster: [] })),
)

/** The server's log, with the saves on their way. */
export function logAsSaved(engine: LogEngine, lessonId: string): Log {
	return engine.withUnsent("log", lessonId, engine.cache.get("log", lessonId) ?? EMPTY_LOG)
}

/** The log as the teacher sees it, draft included. */
export function shownLog(engine: LogEngine, lessonId: string): Log {
	const saved = logAsSaved(engine, lessonId)
	const draft = engine.drafts.get(lessonId)
	return draft ? draftOver(draft)(saved) : saved
}

export function markIn(log: Log, studentId: string): Mark {
	const { attendance, grade, comment } = entryIn(log, studentId) ?? UNTOUCHED_MARK
	return { attendance, grade, comment }
}

function seenVersionOf({ drafts, cache }: LogEngine, { id, logVersion }: Lesson): number {
	return drafts.get(id)?.seenVersion ?? cache.get("log", id)?.version ?? logVersion
}

/** Values that are set together share a stamp, which is later than that of any value they replace. */
function stamp(engine: LogEngine, lessonId: string, values: FieldValue[]): LogEdit[] {
	const shown = shownLog(engine, lessonId)
	const drafted = engine.drafts.get(lessonId)?.edits ?? []
	const editedAt = stampAfter(latestStamp(values.map((value) => heldIn(shown, value).editedAt)), engine.now())
	return values.map((value) => {
		const earlier = drafted.find((edit) => sameField(edit, value))
		return { ...value, editedAt, replaces: earlier ? earlier.replaces : heldIn(shown, value).editedAt }
	})
}

/** Shows at once, and resolves to whether the draft was also stored. */
export function editFields(engine: LogEngine, lesson: Lesson, values: FieldValue[]): Promise<boolean> {
	const others = engine.drafts
		.get(lesson.id)
		?.edits.filter((edit) => !values.some((value) => sameField(edit, value)))
	const edits = [...(others ?? []), ...stamp(engine, lesson.id, values)]
	return engine.drafts.set(lesson.id, { lesson, edits, seenVersion: seenVersionOf(engine, lesson) })
}

export function editMark(
	engine: LogEngine,
	lesson: Lesson,
	studentId: string,
	change: Partial<Mark>,
): Promise<boolean> {
	return editFields(engine, lesson, fieldsOfMark(studentId, change))
}

export function editText(engine: LogEngine, lesson: Lesson, field: LogText, value: string): Promise<boolean> {
	return editFields(engine, lesson, [{ field, value }])
}

/** Takes what the teacher saved out of its lesson's draft. Edits made since then stay. */
export async function dropSavedEdits(
	{ drafts }: LogEngine,
	{ lesson, edits: saved, shown }: LogWork,
): Promise<void> {
	const draft = drafts.get(lesson.id)
	if (!draft || !shown) return
	const edits = draft.edits.filter(
		(edit) => !saved.some((sent) => sameField(sent, edit) && edit.editedAt <= sent.editedAt),
	)
	await drafts.set(lesson.id, edits.length === 0 ? undefined : { ...draft, edits })
}

/** If an earlier save failed, this one carries its content and takes its place. */
async function queueSave(
	engine: LogEngine,
	lesson: Lesson,
	fresh: LogEdit[],
	roster: readonly RosterMember[],
): Promise<void> {
	const queued = queuedFor(engine, lesson.id)
	const replaced = queued.some((item) => item.state === "failed") ? queued : []
	const carried = replaced.map((item) => item.payload)
	const edits = latestEdits([...carried.flatMap((work) => work.edits), ...fresh])
	const payload: LogWork = {
		lesson,
		edits,
		roster: [
			...new Set([...carried.flatMap((work) => work.roster), ...roster.map((member) => member.studentId)]),
		],
		names: Object.assign({}, ...carried.map((work) => work.names), namesIn(edits, roster)),
		savedAt: toInstant(engine.now()),
		seenVersion: Math.min(seenVersionOf(engine, lesson), ...carried.map((work) => work.seenVersion)),
		shown: editsIn(mergeLog(shownLog(engine, lesson.id), { edits, roster: [] })),
	}
	await engine.queue(logWrite, payload, async () => {
		await dropSavedEdits(engine, payload)
		await engine.outbox.discard(...replaced)
	})
}

/** Moves the draft to the outbox, with each untouched student of the roster as present. */
export async function saveLog(
	engine: LogEngine,
	lesson: Lesson,
	roster: readonly RosterMember[],
): Promise<void> {
	await engine.load()
	await queueSave(engine, lesson, engine.drafts.get(lesson.id)?.edits ?? [], roster)
}

/** Saves one value that a conflict lost, and nothing else of the draft. */
export function putBack(engine: LogEngine, lesson: Lesson, lost: FieldValue): Promise<void> {
	const values =
		lost.studentId === undefined ? [lost] : fieldsOfMark(lost.studentId, { [lost.field]: lost.value })
	return queueSave(engine, lesson, stamp(engine, lesson.id, values), [])
}

/** Turns the refused saves of one lesson into a draft of another. */
export async function moveSaves(engine: LogEngine, fromLessonId: string, to: Lesson): Promise<void> {
	const items = queuedFor(engine, fromLessonId)
	const edits = latestEdits(items.flatMap((item) => item.payload.edits))
	if (!(await editFields(engine, to, edits))) throw new Failure("storage_refused")
	await engine.outbox.discard(...items)
}
