import type { Lesson } from "@school-diary/core"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { valuesOf } from "../../services/sync/persistedMap"
import type { OutboxItem, WriteSummary } from "../../services/sync/queuedWrite"
import { useEngine } from "../engine/useEngine"
import { useAction, type Action } from "../ui/useAction"

export type UnsentItem = OutboxItem
export type UnsentSummary = WriteSummary

/** All that the server does not have yet: queued writes, oldest first, and the lessons with unsaved edits. */
export function useUnsent(): {
	items: (UnsentItem & { summary: UnsentSummary })[]
	drafted: Lesson[]
	discardDraft: (lessonId: string) => void
} {
	const engine = useEngine()
	const items = useStore(
		engine.outbox.store,
		useShallow(() => engine.outbox.items()),
	)
	return {
		items: items.map((item) => ({ ...item, summary: engine.writeOf(item).summary(item.payload) })),
		drafted: valuesOf(useStore(engine.drafts.store)).map(({ lesson }) => lesson),
		discardDraft: (lessonId) => void engine.drafts.set(lessonId, undefined),
	}
}

export function useUnsentCount(): number {
	const { outbox, drafts } = useEngine()
	const count = (contents: object): number => Object.keys(contents).length
	return useStore(outbox.store, count) + useStore(drafts.store, count)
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
