import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import type { OutboxItem, QueuedWrite } from "../../services/sync/queuedWrite"
import { useEngine } from "./useEngine"

/** The queued items of a kind, oldest first: all of them, or one lane's. */
export function useQueued<Payload>(
	write: Pick<QueuedWrite<Payload>, "kind" | "schema">,
	lane?: string,
): OutboxItem<Payload>[] {
	const { outbox } = useEngine()
	return useStore(
		outbox.store,
		useShallow(() => outbox.itemsOf(write, lane)),
	)
}
