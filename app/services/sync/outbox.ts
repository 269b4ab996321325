import { retryDelay } from "@school-diary/core"
import { coalesce } from "./coalesce"
import { Failure, toFailure } from "./failure"
import { valuesOf, type PersistedMap } from "./persistedMap"
import type { Ports } from "./ports"
import { writeOf, type OutboxItem, type QueuedWrite } from "./queuedWrite"

interface Lane {
	send: () => Promise<void>
	cancelRetry?: () => void
}

function inOrder(items: readonly OutboxItem[]): OutboxItem[] {
	return [...items].sort((one, other) => one.seq - other.seq)
}

/** An account's unsent work, and the sending of it. */
export class Outbox {
	private readonly lanes = new Map<string, Lane>()
	private lastSeq = 0

	constructor(
		private readonly map: PersistedMap<OutboxItem>,
		private readonly writes: readonly QueuedWrite[],
		private readonly ports: Pick<Ports, "clock" | "after" | "newId" | "logError">,
		private readonly deliver: (item: OutboxItem) => Promise<void>,
	) {}

	get store(): PersistedMap<OutboxItem>["store"] {
		return this.map.store
	}

	items(): OutboxItem[] {
		return inOrder(valuesOf(this.store.getState()))
	}

	/** The items of a kind, oldest first: all of them, or one lane's. */
	itemsOf<Payload>(
		{ kind }: Pick<QueuedWrite<Payload>, "kind" | "schema">,
		lane?: string,
	): OutboxItem<Payload>[] {
		return this.items().filter(
			(item): item is OutboxItem<Payload> =>
				item.kind === kind && (lane === undefined || this.laneOf(item) === lane),
		)
	}

	/** A pending item at the head of its lane has been tried, and a lost answer looks like no network. */
	mayHaveArrived(item: OutboxItem): boolean {
		return item.state === "pending" && this.headOf(this.laneOf(item))?.id === item.id
	}

	/** Resolves once the item is on disk; only then does it show as pending. `beforeSending` runs in between. */
	async add(
		work: Pick<OutboxItem, "kind" | "payload"> & { id?: string },
		beforeSending?: () => Promise<void>,
	): Promise<void> {
		this.lastSeq = Math.max(this.lastSeq, this.items().at(-1)?.seq ?? 0) + 1
		const item: OutboxItem = {
			...work,
			id: work.id ?? this.ports.newId(),
			seq: this.lastSeq,
			state: "pending",
			attempts: 0,
			reason: null,
			createdAt: this.ports.clock(),
		}
		await this.map.persist(item.id, item)
		this.map.setInMemory([[item.id, item]])
		await beforeSending?.()
		void this.lane(item).send()
	}

	/** Tries every lane now, whatever it was waiting for. */
	async drain(): Promise<void> {
		await Promise.all(this.items().map((item) => this.lane(item).send()))
	}

	async retry(id: string): Promise<void> {
		const item = this.map.get(id)
		if (!item) return
		await this.map.set(id, { ...item, state: "pending", attempts: 0 })
		await this.lane(item).send()
	}

	/** Newest first, so that a failed one holds its lane until the rest are gone. */
	async discard(...items: OutboxItem[]): Promise<void> {
		for (const { id } of inOrder(items).reverse()) await this.map.set(id, undefined)
		for (const item of items) void this.lane(item).send()
	}

	private laneOf(item: OutboxItem): string {
		return writeOf(this.writes, item).lane(item.payload)
	}

	private headOf(lane: string): OutboxItem | undefined {
		return this.items().find((item) => this.laneOf(item) === lane)
	}

	private lane(item: OutboxItem): Lane {
		const name = this.laneOf(item)
		const lane: Lane = this.lanes.get(name) ?? { send: coalesce(() => this.sendInOrder(name, lane)) }
		this.lanes.set(name, lane)
		return lane
	}

	/** A failed item holds back those behind it, so that a later edit is never overtaken by an earlier one. */
	private async sendInOrder(name: string, lane: Lane): Promise<void> {
		lane.cancelRetry?.()
		for (;;) {
			const item = this.headOf(name)
			if (item?.state !== "pending") return
			try {
				await this.deliver(item)
				await this.map.persist(item.id, undefined)
				this.map.setInMemory([[item.id, undefined]])
			} catch (error) {
				if (!(error instanceof Failure)) this.ports.logError(error)
				if (!this.map.get(item.id)) continue
				const { code, status, isFinal } = toFailure(error)
				const attempts = item.attempts + 1
				if (!isFinal && status !== 401)
					lane.cancelRetry = this.ports.after(retryDelay(attempts), () => void lane.send())
				await this.map.set(item.id, {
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
