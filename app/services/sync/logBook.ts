import {
	EMPTY_LOG,
	LOG_TEXTS,
	mergeLog,
	NO_CONTENT,
	stampAfter,
	UNTOUCHED_MARK,
	type Enrolment,
	type Lesson,
	type Log,
	type LogContent,
	type LogText,
	type Mark,
} from "@school-diary/core"
import { shallow } from "zustand/vanilla/shallow"
import type { Replica } from "./replica"
import { itemsOf, type ItemOf } from "./work"

/** What the teacher has changed in a log since its last Save. */
export interface Draft {
	lesson: Lesson
	edits: LogContent
}

export type RosterMember = Pick<Enrolment, "studentId" | "displayName">

/** The log as the teacher sees it: the server's, then the saves on their way, then the draft. */
function layerLog(
	held: Log | undefined,
	queued: readonly ItemOf<"lessonLog">[],
	draft: Draft | undefined,
): Log {
	return [...queued.map((item) => item.payload.edits), draft?.edits ?? NO_CONTENT].reduce<Log>(
		mergeLog,
		held ?? EMPTY_LOG,
	)
}

function queuedFor({ outbox }: Replica, lessonId: string): ItemOf<"lessonLog">[] {
	return itemsOf(outbox.items(), "lessonLog", lessonId)
}

let lastShown = { sources: [] as unknown[], log: EMPTY_LOG }

/** Every row of a roster asks for it after each change, so the last answer is kept. */
export function shownLog(replica: Replica, lessonId: string): Log {
	const [held, queued, draft] = [
		replica.cache.get("log", lessonId),
		queuedFor(replica, lessonId),
		replica.drafts.get(lessonId),
	]
	const sources = [held, draft, ...queued]
	if (!shallow(sources, lastShown.sources)) lastShown = { sources, log: layerLog(held, queued, draft) }
	return lastShown.log
}

export function markIn(log: Log | undefined, studentId: string): Mark {
	const { attendance, grade, comment } =
		log?.entries.find((entry) => entry.studentId === studentId) ?? UNTOUCHED_MARK
	return { attendance, grade, comment }
}

function addToDraft({ drafts }: Replica, lesson: Lesson, edit: Partial<LogContent>): Promise<boolean> {
	return drafts.set(lesson.id, {
		lesson,
		edits: mergeLog(drafts.get(lesson.id)?.edits ?? NO_CONTENT, { ...NO_CONTENT, ...edit }),
	})
}

/** Shows at once, and resolves to whether the draft was also stored. An absent student keeps no grade. */
export function editMark(
	replica: Replica,
	lesson: Lesson,
	studentId: string,
	change: Partial<Mark>,
): Promise<boolean> {
	const replaced = shownLog(replica, lesson.id).entries.find((entry) => entry.studentId === studentId)
	const entry = {
		...UNTOUCHED_MARK,
		...replaced,
		...change,
		studentId,
		editedAt: stampAfter(replaced?.editedAt, replica.now()),
	}
	return addToDraft(replica, lesson, {
		entries: [entry.attendance === "absent" ? { ...entry, grade: null } : entry],
	})
}

export function editText(replica: Replica, lesson: Lesson, field: LogText, text: string): Promise<boolean> {
	const stamp = `${field}EditedAt` as const
	return addToDraft(replica, lesson, {
		[field]: text,
		[stamp]: stampAfter(shownLog(replica, lesson.id)[stamp], replica.now()),
	})
}

/** A phone writes all of its stamps in UTC, so they compare as text. */
function isCovered(stamp: string | null, savedStamp: string | null): boolean {
	return (stamp ?? "") <= (savedStamp ?? "")
}

/** Takes what a save holds out of its lesson's draft. Edits made since then stay. */
export async function dropSavedEdits({ drafts }: Replica, { lesson, edits: saved }: Draft): Promise<void> {
	const draft = drafts.get(lesson.id)
	if (!draft) return
	const edits = {
		...draft.edits,
		entries: draft.edits.entries.filter(
			(entry) =>
				!saved.entries.some(
					(sent) => sent.studentId === entry.studentId && isCovered(entry.editedAt, sent.editedAt),
				),
		),
	}
	for (const field of LOG_TEXTS) {
		if (isCovered(edits[`${field}EditedAt`], saved[`${field}EditedAt`]))
			edits[field] = edits[`${field}EditedAt`] = null
	}
	const isEmpty =
		edits.entries.length === 0 && edits.topicEditedAt === null && edits.homeworkEditedAt === null
	await drafts.set(lesson.id, isEmpty ? undefined : { ...draft, edits })
}

/**
 * Moves the draft to the outbox, with each untouched student of the roster as present. If an earlier save
 * failed, this one carries its content and takes its place.
 */
export async function saveLog(
	replica: Replica,
	lesson: Lesson,
	roster: readonly RosterMember[],
): Promise<void> {
	await replica.load()
	const queued = queuedFor(replica, lesson.id)
	const replaced = queued.some((item) => item.state === "failed") ? queued : []
	const untouched: Log = {
		...EMPTY_LOG,
		entries: roster.map(({ studentId }) => ({ ...UNTOUCHED_MARK, studentId, editedAt: null })),
	}
	const { version: seenVersion, ...shown } = shownLog(replica, lesson.id)
	const edits = mergeLog(NO_CONTENT, layerLog(untouched, replaced, replica.drafts.get(lesson.id)))
	const marked = roster.filter(({ studentId }) =>
		edits.entries.some((entry) => entry.studentId === studentId && entry.editedAt !== null),
	)
	const names = {
		...replaced[0]?.payload.names,
		...Object.fromEntries(marked.map(({ studentId, displayName }) => [studentId, displayName])),
	}

	await replica.queue(
		{ kind: "lessonLog", payload: { lesson, edits, names, shown, seenVersion, syncedAt: replica.syncedAt } },
		async () => {
			await dropSavedEdits(replica, { lesson, edits })
			// Newest first, so that the failed one holds the lane until the rest are gone.
			for (const { id } of replaced.reverse()) await replica.outbox.discard(id)
		},
	)
}
