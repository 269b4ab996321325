import type { Lesson, LogEdit } from "@school-diary/core"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { logWrite } from "../../services/school/logs/logWrite"
import { valuesOf } from "../../services/sync/persistedMap"
import type { OutboxItem, WriteSummary } from "../../services/sync/queuedWrite"
import { useEngine } from "../engine/useEngine"
import { useQueued } from "../engine/useQueued"
import { useAction, type Action } from "../ui/useAction"

export type UnsentItem = OutboxItem
type UnsentText = Exclude<WriteSummary, { lesson: unknown }> & { item: UnsentItem }

/** All that the server does not have yet, oldest first. A lesson stands once, however many saves it has. */
export function useUnsent(): { lessons: Lesson[]; texts: UnsentText[] } {
	const engine = useEngine()
	const items = useStore(
		engine.outbox.store,
		useShallow(() => engine.outbox.items()),
	)
	const drafted = useStore(
		engine.drafts.store,
		useShallow((drafts) => valuesOf(drafts).map(({ lesson }) => lesson)),
	)
	const queued = items.map((item) => ({ item, ...engine.writeOf(item).summary(item.payload) }))
	const lessons = [...queued.flatMap((one) => ("lesson" in one ? [one.lesson] : [])), ...drafted]
	return {
		lessons: [...new Map(lessons.map((lesson) => [lesson.id, lesson])).values()],
		texts: queued.flatMap((one) => ("lesson" in one ? [] : [one])),
	}
}

export function useUnsentCount(): number {
	const { lessons, texts } = useUnsent()
	return lessons.length + texts.length
}

/** A lesson's saves and draft, taken together. The saves go in order, so the first holds up the rest. */
export function useUnsentLog(lessonId: string): {
	first: UnsentItem | undefined
	edits: LogEdit[]
	discard: () => void
} {
	const { outbox, drafts } = useEngine()
	const saves = useQueued(logWrite, lessonId)
	const draft = useStore(drafts.store, (held) => held[lessonId])
	return {
		first: saves[0],
		edits: [...saves.flatMap(({ payload }) => payload.edits), ...(draft?.edits ?? [])],
		discard: () => void Promise.all([drafts.set(lessonId, undefined), outbox.discard(...saves)]),
	}
}

export function useUnsentActions(item: UnsentItem): {
	retry: Action<[]>
	discard: () => void
	mayHaveArrived: boolean
} {
	const { outbox } = useEngine()
	return {
		retry: useAction(() => outbox.retry(item.id)),
		discard: () => void outbox.discard(item),
		mayHaveArrived: useStore(outbox.store, () => outbox.mayHaveArrived(item)),
	}
}
