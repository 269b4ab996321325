import type { Log, Mark } from "../contract/lessons"
import { toInstant } from "./time"

/** A log's values with their stamps. A set of edits has the same shape, with nulls for what it leaves alone. */
export type LogContent = Omit<Log, "version">

export const LOG_TEXTS = ["topic", "homework"] as const
export type LogText = (typeof LOG_TEXTS)[number]

export const UNTOUCHED_MARK: Mark = { attendance: "present", grade: null, comment: null }
export const NO_CONTENT: LogContent = {
	topic: null,
	topicEditedAt: null,
	homework: null,
	homeworkEditedAt: null,
	entries: [],
}
export const EMPTY_LOG: Log = { version: 0, ...NO_CONTENT }

function wins(incoming: string | null, held: string | null): boolean {
	return incoming !== null && (held === null || Date.parse(incoming) >= Date.parse(held))
}

/**
 * Lays edits over a log. The later stamp wins, each entry whole, and a tie goes to the edits. A value with
 * no stamp only fills a gap. Entries that lose, or are left alone, keep their identity.
 */
export function mergeLog<Held extends LogContent>(log: Held, edits: LogContent): Held {
	const entries = new Map(log.entries.map((entry) => [entry.studentId, entry]))
	for (const entry of edits.entries) {
		const held = entries.get(entry.studentId)
		if (!held || wins(entry.editedAt, held.editedAt)) entries.set(entry.studentId, entry)
	}
	const texts: Partial<LogContent> = {}
	for (const text of LOG_TEXTS) {
		const stamp = `${text}EditedAt` as const
		if (wins(edits[stamp], log[stamp]) || (log[text] === null && log[stamp] === null)) {
			texts[text] = edits[text]
			texts[stamp] = edits[stamp]
		}
	}
	return { ...log, ...texts, entries: [...entries.values()] }
}

/** The stamp of an edit made at `now`: always later than that of the value it replaces. */
export function stampAfter(replaced: string | null | undefined, now: number): string {
	return toInstant(replaced ? Math.max(now, Date.parse(replaced) + 1) : now)
}

export function sameMark(one: Mark, other: Mark): boolean {
	return one.attendance === other.attendance && one.grade === other.grade && one.comment === other.comment
}

function tidyText(text: string | null): string | null {
	return text?.trim() || null
}

/** As the server stores it: no spaces around a text, and null for an empty one. */
export function tidyLog(content: LogContent): LogContent {
	return {
		...content,
		topic: tidyText(content.topic),
		homework: tidyText(content.homework),
		entries: content.entries.map((entry) => ({ ...entry, comment: tidyText(entry.comment) })),
	}
}

export interface LogChanges {
	texts: LogText[]
	studentIds: string[]
}

/** Where a reader of `before` would see `after` as different. Stamps do not count. */
export function logChanges(before: LogContent, after: LogContent): LogChanges {
	const held = new Map(before.entries.map((entry) => [entry.studentId, entry]))
	return {
		texts: LOG_TEXTS.filter((field) => before[field] !== after[field]),
		studentIds: after.entries
			.filter((entry) => !sameMark(entry, held.get(entry.studentId) ?? UNTOUCHED_MARK))
			.map((entry) => entry.studentId),
	}
}

/** A log is complete with a topic, and attendance for the whole roster. */
export function isLogComplete(log: LogContent, rosterIds: readonly string[]): boolean {
	const marked = new Set(log.entries.map((entry) => entry.studentId))
	return log.topic !== null && rosterIds.every((id) => marked.has(id))
}
