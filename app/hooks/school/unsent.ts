import type { LogEdit } from "@school-diary/core"
import { useStore } from "zustand"
import { logWrite } from "../../services/school/logs/logWrite"
import { countUnsent, unsentIn, type Unsent } from "../../services/school/unsent"
import type { OutboxItem } from "../../services/sync/queuedWrite"
import { engineOf, type Account } from "../../stores/session"
import { useDerived } from "../engine/useDerived"
import { useAccount, useEngine } from "../engine/useEngine"
import { useQueued } from "../engine/useQueued"
import { useAction, type Action } from "../ui/useAction"

export type UnsentItem = OutboxItem

export function useUnsent(): Unsent {
	const engine = useEngine()
	return useDerived([engine.outbox, engine.drafts], engine, () => unsentIn(engine))
}

export function useUnsentCountOf(accounts: readonly Account[]): number {
	const engines = accounts.map(({ user }) => engineOf(user.id))
	return useDerived(
		engines.flatMap(({ outbox, drafts }) => [outbox, drafts]),
		engines.map(({ userId }) => userId).join(),
		() => countUnsent(engines),
	)
}

export function useUnsentCount(): number {
	return useUnsentCountOf([useAccount()])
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
