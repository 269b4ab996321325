import weakMemoize from "@emotion/weak-memoize"
import {
	isOnRecord,
	MARK_FIELDS,
	markSchema,
	sameMark,
	UNTOUCHED_MARK,
	type Lesson,
	type Mark,
} from "@school-diary/core"
import { z } from "zod"
import type { MarkedLesson, MarkNews } from "../../types/news"
import type { PersistedMap } from "../sync/persistedMap"
import type { SyncEngine } from "../sync/syncEngine"
import { keptLessonsIn } from "./lessons"

/** More than the lessons of the two quarters that a phone keeps. */
const LEDGER_LIMIT = 1200
/** Release 0.1.0 listed here each `<lesson>:<grade>` that it had shown. */
const RELEASED_KEY = "seenGrades"

/** Marks by lesson. It outlives the views, so one that is dropped and sent again brings nothing new. */
export const ledgerSchema = z.record(z.string(), markSchema.extend({ date: z.string() }))
export type Ledger = z.infer<typeof ledgerSchema>
/** What this phone last showed on a screen, and last told in a banner. */
type LedgerName = "shown" | "announced"

export interface MarksEngine extends SyncEngine {
	readonly ledgers: PersistedMap<Ledger>
}

const markedAmong = weakMemoize((lessons: Lesson[]) =>
	lessons.filter((lesson): lesson is MarkedLesson => lesson.entry !== null),
)

/** In order of time. */
function markedLessons({ cache }: SyncEngine): MarkedLesson[] {
	return markedAmong(keptLessonsIn(cache.views.store.getState()))
}

/** Made once for the header, the tab bar and the screens, which all ask. */
const besideLedger = weakMemoize((lessons: MarkedLesson[]) =>
	weakMemoize((ledger: Ledger): MarkNews[] =>
		lessons.map((lesson) => ({ lesson, was: ledger[lesson.id] ?? UNTOUCHED_MARK })).reverse(),
	),
)
const changedAmong = weakMemoize((marks: MarkNews[]) => marks.filter(isChanged))

/** Each mark beside a ledger's, latest first. There is no ledger before the first whole sync. */
export function marksBeside(engine: SyncEngine, ledger: Ledger | undefined): MarkNews[] {
	return ledger ? besideLedger(markedLessons(engine))(ledger) : []
}

export function isChanged({ lesson, was }: MarkNews): boolean {
	return !sameMark(lesson.entry, was)
}

export function newMarks(engine: MarksEngine, name: LedgerName = "shown"): MarkNews[] {
	return changedAmong(marksBeside(engine, engine.ledgers.get(name)))
}

function enter({ ledgers }: MarksEngine, name: LedgerName, lessons: MarkedLesson[]): Promise<boolean> {
	const entered = Object.fromEntries(lessons.map(({ id, date, entry }) => [id, { ...entry, date }]))
	const kept = Object.entries({ ...ledgers.get(name), ...entered })
		.filter(([, mark]) => isOnRecord(mark))
		.sort(([, one], [, other]) => Date.parse(one.date) - Date.parse(other.date))
		.slice(-LEDGER_LIMIT)
	return ledgers.set(name, Object.fromEntries(kept))
}

/** A screen that draws only some fields of a mark leaves the others new. */
export function recordShown(
	engine: MarksEngine,
	isShown: (lesson: Lesson) => boolean,
	fields: readonly (keyof Mark)[] = MARK_FIELDS,
): void {
	const lessons = newMarks(engine)
		.filter(({ lesson }) => isShown(lesson))
		.map(({ lesson, was }) => ({
			...lesson,
			entry: { ...was, ...Object.fromEntries(fields.map((field) => [field, lesson.entry[field]])) },
		}))
	if (lessons.length > 0) void enter(engine, "shown", lessons)
}

/** All that the phone holds counts as shown, but for grades that the earlier release still had as new. */
function takeAsHistory(engine: MarksEngine): Promise<boolean> {
	const seen = engine.localState.get(RELEASED_KEY)
	const history = markedLessons(engine).filter(
		({ id, entry }) => !seen || entry.grade === null || seen.includes(`${id}:${entry.grade}`),
	)
	return enter(engine, "shown", history)
}

/** Needs no network. The released list stays until the first sync, which may bring days that were evicted. */
export async function upgradeSeenGrades(engine: MarksEngine): Promise<void> {
	if (engine.localState.get(RELEASED_KEY) && !engine.ledgers.get("shown")) await takeAsHistory(engine)
}

/** Call it after a whole sync, for the marks that no banner has told of. The first one brings only history. */
export function takeUnannounced(engine: MarksEngine): MarkNews[] {
	const isFirst = !engine.ledgers.get("announced") || !engine.ledgers.get("shown")
	const fresh = isFirst ? [] : newMarks(engine, "announced")
	if (isFirst) void takeAsHistory(engine)
	else if (engine.localState.get(RELEASED_KEY)) void engine.localState.set(RELEASED_KEY, undefined)
	if (isFirst || fresh.length > 0) void enter(engine, "announced", markedLessons(engine))
	return fresh
}
