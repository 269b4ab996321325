import { retryDelay } from "@school-diary/core"
import { coalesce } from "./coalesce"
import { Failure, toFailure } from "./failure"
import { valuesOf, type PersistedMap } from "./persistedMap"
import type { Ports } from "./ports"
import { inOrder, laneOf, type OutboxItem, type Work } from "./work"

interface Lane {
	send: () => Promise<void>
	cancelRetry?: () => void
}

/** Sends one item and stores its reply, or throws a `Failure`. */
export type Deliver = (item: OutboxItem) => Promise<void>

/** An account's unsent work, and the sending of it. */
export class Outbox {
	private readonly lanes = new Map<string, Lane>()
	private lastSeq = 0

	constructor(
		readonly shelf: PersistedMap<OutboxItem>,
		private readonly ports: Pick<Ports, "clock" | "after" | "newId" | "logError">,
		private readonly deliver: Deliver,
	) {}

	items(): OutboxItem[] {
		return inOrder(valuesOf(this.shelf.store.getState()))
	}

	/** Resolves once the item is on disk; only then does it show as pending. `beforeSending` runs in between. */
	async add(work: Work, beforeSending?: () => Promise<void>): Promise<void> {
		this.lastSeq = Math.max(this.lastSeq, this.items().at(-1)?.seq ?? 0) + 1
		const item: OutboxItem = {
			...work,
			id: this.ports.newId(),
			seq: this.lastSeq,
			state: "pending",
			attempts: 0,
			reason: null,
			createdAt: this.ports.clock(),
		}
		await this.shelf.persist(item.id, item)
		this.shelf.setInMemory([[item.id, item]])
		await beforeSending?.()
		void this.lane(item).send()
	}

	/** Tries every lane now, whatever it was waiting for. */
	async drain(): Promise<void> {
		await Promise.all(this.items().map((item) => this.lane(item).send()))
	}

	async retry(id: string): Promise<void> {
		const item = this.shelf.get(id)
		if (!item) return
		await this.shelf.set(id, { ...item, state: "pending", attempts: 0 })
		await this.lane(item).send()
	}

	/** Newest first, so that a failed one holds its lane until the rest are gone. */
	async discard(...items: OutboxItem[]): Promise<void> {
		for (const { id } of inOrder(items).reverse()) await this.shelf.set(id, undefined)
		for (const item of items) void this.lane(item).send()
	}

	private lane(work: Work): Lane {
		const name = laneOf(work)
		const lane: Lane = this.lanes.get(name) ?? { send: coalesce(() => this.sendInOrder(name, lane)) }
		this.lanes.set(name, lane)
		return lane
	}

	/** A failed item holds back those behind it, so that a later edit is never overtaken by an earlier one. */
	private async sendInOrder(name: string, lane: Lane): Promise<void> {
		lane.cancelRetry?.()
		for (;;) {
			const item = this.items().find((candidate) => laneOf(candidate) === name)
			if (item?.state !== "pending") return
			try {
				await this.deliver(item)
				await this.shelf.persist(item.id, undefined)
				this.shelf.setInMemory([[item.id, undefined]])
			} catch (error) {
				if (!(error instanceof Failure)) this.ports.logError(error)
				if (!this.shelf.get(item.id)) continue
				const { code, status, isFinal } = toFailure(error)
				const attempts = item.attempts + 1
				if (!isFinal && status !== 401)
					lane.cancelRetry = this.ports.after(retryDelay(attempts), () => void lane.send())
				await this.shelf.set(item.id, {
					...item,
					attempts,
					reason: code,
					state: isFinal ? "failed" : "pending",
				})
				return
			}
		}
	}
}
