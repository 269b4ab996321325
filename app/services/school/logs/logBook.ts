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
import { shallow } from "zustand/vanilla/shallow"
import { Failure } from "../../sync/failure"
import type { SyncEngine } from "../../sync/syncEngine"
import { itemsOf, type ItemOf, type LogWork } from "../../sync/work"

function queuedFor({ outbox }: SyncEngine, lessonId: string): ItemOf<"lessonLog">[] {
	return itemsOf(outbox.items(), "lessonLog", lessonId)
}

/** By the last layer, since every row of a roster asks for the same log after each change. */
const layered = new WeakMap<object, { sources: unknown[]; log: Log }>()

/** The log as the teacher sees it: the server's, then the saves on their way, then the draft. */
export function shownLog(engine: SyncEngine, lessonId: string): Log {
	const held = engine.cache.get("log", lessonId) ?? EMPTY_LOG
	const draft = engine.drafts.get(lessonId)
	const layers = [...queuedFor(engine, lessonId).map((item) => item.payload), ...(draft ? [draft] : [])]
	const top = layers.at(-1)
	if (!top) return held
	const sources = [held, ...layers]
	const known = layered.get(top)
	if (known && shallow(known.sources, sources)) return known.log
	const log = layers.reduce<Log>((under, layer) => mergeLog(under, { roster: [], ...layer }), held)
	layered.set(top, { sources, log })
	return log
}

export function markIn(log: Log, studentId: string): Mark {
	const { attendance, grade, comment } = entryIn(log, studentId) ?? UNTOUCHED_MARK
	return { attendance, grade, comment }
}

export function namesIn(edits: readonly LogEdit[], roster: readonly RosterMember[]): LogWork["names"] {
	const marked = roster.filter(({ studentId }) => edits.some((edit) => edit.studentId === studentId))
	return Object.fromEntries(marked.map(({ studentId, displayName }) => [studentId, displayName]))
}

function seenVersionOf({ drafts, cache }: SyncEngine, { id, logVersion }: Lesson): number {
	return drafts.get(id)?.seenVersion ?? cache.get("log", id)?.version ?? logVersion
}

/** Values that are set together share a stamp, which is later than that of any value they replace. */
function stamp(engine: SyncEngine, lessonId: string, values: FieldValue[]): LogEdit[] {
	const shown = shownLog(engine, lessonId)
	const drafted = engine.drafts.get(lessonId)?.edits ?? []
	const editedAt = stampAfter(latestStamp(values.map((value) => heldIn(shown, value).editedAt)), engine.now())
	return values.map((value) => {
		const earlier = drafted.find((edit) => sameField(edit, value))
		return { ...value, editedAt, replaces: earlier ? earlier.replaces : heldIn(shown, value).editedAt }
	})
}

/** Shows at once, and resolves to whether the draft was also stored. */
export function editFields(engine: SyncEngine, lesson: Lesson, values: FieldValue[]): Promise<boolean> {
	const others = engine.drafts
		.get(lesson.id)
		?.edits.filter((edit) => !values.some((value) => sameField(edit, value)))
	const edits = [...(others ?? []), ...stamp(engine, lesson.id, values)]
	return engine.drafts.set(lesson.id, { lesson, edits, seenVersion: seenVersionOf(engine, lesson) })
}

export function editMark(
	engine: SyncEngine,
	lesson: Lesson,
	studentId: string,
	change: Partial<Mark>,
): Promise<boolean> {
	return editFields(engine, lesson, fieldsOfMark(studentId, change))
}

export function editText(
	engine: SyncEngine,
	lesson: Lesson,
	field: LogText,
	value: string,
): Promise<boolean> {
	return editFields(engine, lesson, [{ field, value }])
}

/** Takes what the teacher saved out of its lesson's draft. Edits made since then stay. */
export async function dropSavedEdits(
	{ drafts }: SyncEngine,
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
	engine: SyncEngine,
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
	await engine.queue({ kind: "lessonLog", payload }, async () => {
		await dropSavedEdits(engine, payload)
		await engine.outbox.discard(...replaced)
	})
}

/** Moves the draft to the outbox, with each untouched student of the roster as present. */
export async function saveLog(
	engine: SyncEngine,
	lesson: Lesson,
	roster: readonly RosterMember[],
): Promise<void> {
	await engine.load()
	await queueSave(engine, lesson, engine.drafts.get(lesson.id)?.edits ?? [], roster)
}

/** Saves one value that a conflict lost, and nothing else of the draft. */
export function putBack(engine: SyncEngine, lesson: Lesson, lost: FieldValue): Promise<void> {
	const values =
		lost.studentId === undefined ? [lost] : fieldsOfMark(lost.studentId, { [lost.field]: lost.value })
	return queueSave(engine, lesson, stamp(engine, lesson.id, values), [])
}

/** Turns the refused saves of one lesson into a draft of another. */
export async function moveSaves(engine: SyncEngine, fromLessonId: string, to: Lesson): Promise<void> {
	const items = queuedFor(engine, fromLessonId)
	const edits = latestEdits(items.flatMap((item) => item.payload.edits))
	if (!(await editFields(engine, to, edits))) throw new Failure("storage_refused")
	await engine.outbox.discard(...items)
}
