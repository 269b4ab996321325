import { useStore } from "zustand"
import type { QueuedWrite } from "../../services/sync/queuedWrite"
import { TYPED } from "../../services/sync/syncEngine"
import { useEngine } from "./useEngine"

const FIELDS = ["title", "body", "reply"] as const
type DraftField = (typeof FIELDS)[number]

/** Text that stays on the phone until it is sent or discarded. */
export interface Draft<Field extends DraftField> {
	/** A field that was not touched follows the saved text. */
	text: Record<Field, string>
	isKept: boolean
	/** Sending it would replace a saved text other than the one that it was begun from. */
	isBehind: boolean
	change: (field: Field, text: string) => void
	discard: () => void
	send: () => Promise<void>
}

interface Sending<Field extends DraftField, Payload> {
	write: Pick<QueuedWrite<Payload>, "kind" | "schema">
	payloadOf: (text: Record<Field, string>, clientId: string) => NoInfer<Payload>
}

/** A field holds its text, then the saved text that it was begun from. `sent` holds a payload, then its `clientId`. */
function keyOf(part: DraftField | "sent", id: string): string {
	return `${TYPED}${part}/${id}`
}

/** `id` is of whom or what the text is for. */
export function useDraft<Field extends DraftField, Payload>(
	id: string,
	saved: Record<Field, string>,
	{ write, payloadOf }: Sending<Field, Payload>,
): Draft<Field> {
	const engine = useEngine()
	const { localState } = engine
	const held = useStore(localState.store)
	const fields = Object.keys(saved) as Field[]
	const byField = (valueOf: (field: Field) => string): Record<Field, string> =>
		Object.fromEntries(fields.map((field) => [field, valueOf(field)])) as Record<Field, string>
	const text = byField((field) => held[keyOf(field, id)]?.[0] ?? saved[field])
	const changed = fields.filter((field) => text[field] !== saved[field])
	const begunFrom = byField((field) =>
		changed.includes(field) ? (held[keyOf(field, id)]?.[1] ?? "") : saved[field],
	)

	async function clear(): Promise<void> {
		await Promise.all([...fields, "sent" as const].map((part) => localState.set(keyOf(part, id), undefined)))
	}

	// The app may be killed after queueing the draft and before clearing it. Sent again, it is the same write.
	async function send(): Promise<void> {
		const trimmed = byField((field) => text[field].trim())
		const content = JSON.stringify(payloadOf(trimmed, ""))
		const [lastContent, lastId] = localState.get(keyOf("sent", id)) ?? []
		const clientId = lastId && lastContent === content ? lastId : engine.newId()
		await localState.set(keyOf("sent", id), [content, clientId])
		await engine.queue(write, payloadOf(trimmed, clientId), clear, clientId)
	}

	return {
		text,
		isKept: changed.length > 0,
		isBehind: changed.some((field) => begunFrom[field] !== saved[field]),
		change: (field, typed) =>
			void localState.set(keyOf(field, id), typed === saved[field] ? undefined : [typed, begunFrom[field]]),
		discard: () => void clear(),
		send,
	}
}

export function useHasDraft(id: string): boolean {
	return useStore(useEngine().localState.store, (held) =>
		FIELDS.some((field) => {
			const [text = "", begunFrom = ""] = held[keyOf(field, id)] ?? []
			return text !== begunFrom
		}),
	)
}
