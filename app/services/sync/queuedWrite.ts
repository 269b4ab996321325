import type { Lesson, ViewData, ViewKind } from "@school-diary/core"
import type { ParseKeys } from "i18next"
import { z } from "zod"
import type { ListItem, PagedKind } from "./pages"
import type { Codec } from "./persistedMap"
import type { SyncEngine } from "./syncEngine"

const itemSchema = z.object({
	kind: z.string(),
	payload: z.unknown(),
	/** Also the write's `clientId`. */
	id: z.string(),
	/** Orders the items, whatever the phone's clock has done. */
	seq: z.int(),
	state: z.enum(["pending", "failed"]),
	attempts: z.int(),
	/** Why the last try did not succeed. */
	reason: z.string().nullable(),
	createdAt: z.number(),
})

/** One unsent write. It is removed once it has been sent. */
export type OutboxItem<Payload = unknown> = z.infer<typeof itemSchema> & { payload: Payload }

/** `unsent` is set while the item, or a change to it, is still on this phone. */
export type ShownItem<Kind extends PagedKind> = ListItem<Kind> & { unsent?: OutboxItem }

/** A view as screens get it: a long list as its items, and any other whole. */
export type Shown<Kind extends ViewKind> = Kind extends PagedKind ? ShownItem<Kind>[] : ViewData<Kind>

export type WriteSummary = { label: ParseKeys; text: string } | { lesson: Lesson }

/** All that the app knows of one kind of write that can wait for the network. */
export interface QueuedWrite<
	Payload = unknown,
	Kind extends ViewKind = ViewKind,
	Engine extends SyncEngine = SyncEngine,
> {
	/** Stored with each item, so it never changes. */
	kind: string
	schema: z.ZodType<Payload>
	/** Gives the payload of a stored item in today's shape. */
	upgrade?(item: OutboxItem): unknown
	/** Items of one lane go one at a time, oldest first. */
	lane(payload: Payload): string
	/** The view that shows the write. */
	view(payload: Payload): [kind: Kind, id?: string]
	/** That view as it will be once the write has arrived, which it may have already. */
	overlay(shown: Shown<Kind>, item: OutboxItem<Payload>, engine: Engine): Shown<Kind>
	/** What the list of unsent work says of it. */
	summary(payload: Payload): WriteSummary
	/** Sends it and stores the reply, or throws a `Failure`. */
	deliver(engine: Engine, item: OutboxItem<Payload>): Promise<void>
}

export function writeOf(writes: readonly QueuedWrite[], { kind }: { kind: string }): QueuedWrite {
	const write = writes.find((one) => one.kind === kind)
	if (!write) throw new Error(`The queued write "${kind}" is not listed`)
	return write
}

export function outboxCodec(writes: readonly QueuedWrite[]): Codec<OutboxItem> {
	return {
		decode(stored) {
			const item = itemSchema.parse(stored)
			const write = writeOf(writes, item)
			return { ...item, payload: write.schema.parse(write.upgrade?.(item) ?? item.payload) }
		},
	}
}
