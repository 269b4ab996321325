import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { valuesOf } from "../../services/sync/persistedMap"
import {
	inOrder,
	itemsOf,
	type Draft,
	type ItemOf,
	type OutboxItem,
	type Work,
} from "../../services/sync/work"
import { useEngine } from "./account"

/** The queued items of a kind, oldest first: all of them, or those of one lesson, thread or announcement. */
export function useQueued<Kind extends Work["kind"]>(kind: Kind, lane?: string): ItemOf<Kind>[] {
	return useStore(
		useEngine().outbox.shelf.store,
		useShallow((items) => itemsOf(valuesOf(items), kind, lane)),
	)
}

export function useUnsent(): { items: OutboxItem[]; drafts: Draft[] } {
	const { outbox, drafts } = useEngine()
	return { items: inOrder(valuesOf(useStore(outbox.shelf.store))), drafts: valuesOf(useStore(drafts.store)) }
}

export function useUnsentCount(): number {
	const { outbox, drafts } = useEngine()
	const count = (contents: object): number => Object.keys(contents).length
	return useStore(outbox.shelf.store, count) + useStore(drafts.store, count)
}
