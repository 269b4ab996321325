import weakMemoize from "@emotion/weak-memoize"
import {
	groupBy,
	retryDelay,
	SECOND,
	syncPageSchema,
	viewKey,
	type SyncPage,
	type ViewKind,
} from "@school-diary/core"
import { createNanoEvents } from "nanoevents"
import { z } from "zod"
import { coalesce } from "./coalesce"
import { Connection, type SessionEnd } from "./connection"
import { Failure } from "./failure"
import { Outbox } from "./outbox"
import { checkedBy, PersistedMap, type Codec } from "./persistedMap"
import { KEY_ROOT, type KeyValueStorage, type Ports } from "./ports"
import { outboxCodec, writeOf, type OutboxItem, type QueuedWrite, type Shown } from "./queuedWrite"
import { ViewCache, type CachePolicy } from "./viewCache"
import { viewCodec } from "./viewCodec"

/** A slower round trip says too little of when the server read its clock. */
const TRUSTED_ROUND_TRIP = 2 * SECOND

/** A storage for what must not be lost: when it is full, the cache gives way. */
function withPriority(storage: KeyValueStorage, cache: ViewCache): KeyValueStorage {
	async function setItem(key: string, value: string): Promise<void> {
		try {
			await storage.setItem(key, value)
		} catch (error) {
			if (!(await cache.makeRoom())) throw error
			await setItem(key, value)
		}
	}
	return { ...storage, setItem }
}

interface MapOptions {
	/** When the storage is full, views give way to it. */
	hasPriority?: boolean
	/** It can be downloaded or worked out again, so a failure to load it holds nothing up. */
	isDispensable?: boolean
	outlivesSignOut?: (key: string) => boolean
}

export const UNSENT_WORK: MapOptions = { hasPriority: true, outlivesSignOut: () => true }

/** Starts the keys of `localState` that hold text typed but not sent, which is unsent work too. */
export const TYPED = "typed/"

/** What the engine is told of the school's subjects. */
export interface EngineSetup extends CachePolicy {
	writes: QueuedWrite[]
}

/** All that a phone holds for one account, and the exchange of it with the server. */
export abstract class SyncEngine {
	readonly connection: Connection
	readonly cache: ViewCache
	readonly outbox: Outbox
	/** What only this phone knows: homework ticks, grades seen, the last banner, text typed but not sent. */
	readonly localState: PersistedMap<string[]>
	/** `syncedAt`, and `offset`: how far the server's clock is ahead of the phone's. */
	readonly times: PersistedMap<number>
	/** Brings what changed on the server. It never rejects: a failure is retried. */
	readonly pull: () => Promise<void> = coalesce(() => this.pullOrRetry())

	private readonly events = createNanoEvents<{ synced: () => void; serverTime: (time: number) => void }>()
	private readonly parts: (MapOptions & {
		part: Pick<PersistedMap<unknown>, "load" | "clear"> | ViewCache
	})[] = []
	/** The same item over the same data gives the same object, so that nothing is drawn again for it. */
	private readonly overlayOf = weakMemoize((item: OutboxItem) =>
		weakMemoize((shown: Shown<ViewKind>) => this.writeOf(item).overlay(shown, item, this)),
	)
	/** Once for each state of the outbox, since after a save every row and lesson on screen asks. */
	private readonly unsentByView = weakMemoize<object, Map<string, OutboxItem[]>>(() =>
		groupBy(this.outbox.items(), (item) => viewKey(...this.writeOf(item).view(item.payload))),
	)
	private loading: Promise<void> | null = null
	private storingPage: Promise<unknown> = Promise.resolve()
	private failedPulls = 0
	private cancelPullRetry?: () => void

	constructor(
		readonly userId: string,
		private readonly ports: Ports,
		onSessionEnd: (reason: SessionEnd) => void,
		private readonly setup: EngineSetup,
	) {
		this.connection = new Connection(ports.transport, onSessionEnd)
		this.cache = new ViewCache(
			this.newMap(
				"view",
				viewCodec(setup.rules, () => this.cache.epoch ?? ""),
			),
			this.newMap("sync", checkedBy(z.string())),
			setup,
		)
		this.parts.push({ part: this.cache, isDispensable: true })
		this.outbox = new Outbox(
			this.addMap("outbox", outboxCodec(setup.writes), UNSENT_WORK),
			setup.writes,
			{ ...ports, clock: (): number => this.now() },
			(item) => this.writeOf(item).deliver(this, item),
		)
		this.times = this.addMap("time", checkedBy(z.number()), { isDispensable: true })
		this.localState = this.addMap("mark", checkedBy(z.array(z.string())), {
			outlivesSignOut: (key) => key.startsWith(TYPED),
		})
	}

	/** Reads the storage, once. After a failure the next call tries again. */
	load(): Promise<void> {
		this.loading ??= this.readStorage().catch((error: unknown) => {
			this.loading = null
			throw error
		})
		return this.loading
	}

	/** The school's time, as well as this phone knows it. */
	now(): number {
		return this.ports.clock() + (this.times.get("offset") ?? 0)
	}

	newId(): string {
		return this.ports.newId()
	}

	/** Calls back after each whole sync. Returns what stops that. */
	onSynced(listener: () => void): () => void {
		return this.events.on("synced", listener)
	}

	/** Calls back with each fresh reading of the server's clock. Returns what stops that. */
	onServerTime(listener: (time: number) => void): () => void {
		return this.events.on("serverTime", listener)
	}

	/** Queued again under the same `id`, it is still one write. */
	async queue<Payload>(
		{ kind }: Pick<QueuedWrite<Payload>, "kind" | "schema">,
		payload: NoInfer<Payload>,
		beforeSending?: () => Promise<void>,
		id?: string,
	): Promise<void> {
		await this.load()
		this.connection.requireToken()
		await this.outbox.add({ kind, payload, id }, beforeSending)
	}

	writeOf(item: OutboxItem): QueuedWrite {
		return writeOf(this.setup.writes, item)
	}

	/** A view's saved data, with the unsent writes that show in it laid over it, oldest first. */
	withUnsent<Kind extends ViewKind>(kind: Kind, id: string, saved: Shown<Kind>): Shown<Kind> {
		const items = this.unsentByView(this.outbox.store.getState()).get(viewKey(kind, id)) ?? []
		return items.reduce((shown, item) => this.overlayOf(item)(shown) as Shown<Kind>, saved)
	}

	/** Sends and fetches at once: at launch, on reconnect, on foreground and from the background task. */
	async sync(): Promise<void> {
		await this.load()
		await Promise.all([this.outbox.drain(), this.pull()])
	}

	/** Forgets all but the unsent work, which waits for its owner. */
	async erase(): Promise<void> {
		this.connection.token = null
		await this.storingPage
		for (const { part, outlivesSignOut } of this.parts) await part.clear(outlivesSignOut)
	}

	/** Mends what a kill left half done. */
	protected abstract afterLoad(): Promise<void>

	/** Takes a restored server's whole data in place of the phone's. */
	protected abstract applyRestored(whole: SyncPage): Promise<void>

	/** A map under the account's keys, which loads and is erased with the rest. */
	protected addMap<Value>(name: string, codec: Codec<Value>, options: MapOptions): PersistedMap<Value> {
		const { storage } = this.ports
		const part = this.newMap(name, codec, options.hasPriority ? withPriority(storage, this.cache) : storage)
		this.parts.push({ ...options, part })
		return part
	}

	private newMap<Value>(
		name: string,
		codec: Codec<Value>,
		storage: KeyValueStorage = this.ports.storage,
	): PersistedMap<Value> {
		return new PersistedMap(storage, `${KEY_ROOT}/${this.userId}/${name}/`, codec, this.ports.logError)
	}

	private async readStorage(): Promise<void> {
		const keys = await this.ports.storage.getAllKeys()
		await Promise.all(
			this.parts.map(({ part, isDispensable }) =>
				isDispensable ? part.load(keys).catch(this.ports.logError) : part.load(keys),
			),
		)
		await this.afterLoad()
	}

	private async fetchPage(cursor: string = ""): Promise<SyncPage> {
		const sentAt = this.ports.clock()
		const page = await this.connection.ask({ method: "GET", path: `/sync?since=${cursor}` }, syncPageSchema)
		const roundTrip = this.ports.clock() - sentAt
		const serverTime = Date.parse(page.serverTime)
		if (roundTrip >= 0 && roundTrip < TRUSTED_ROUND_TRIP) {
			void this.times.set("offset", Math.round(serverTime - sentAt - roundTrip / 2))
			this.events.emit("serverTime", serverTime)
		}
		return page
	}

	/** Every view, as one page of one epoch. */
	private async fetchWhole(): Promise<SyncPage> {
		let whole = await this.fetchPage()
		while (whole.more) {
			const page = await this.fetchPage(whole.cursor)
			whole = page.epoch === whole.epoch ? { ...page, views: { ...whole.views, ...page.views } } : page
		}
		return whole
	}

	private async pullPage(): Promise<boolean> {
		const next = await this.fetchPage(this.cache.cursor)
		const isRestored = this.cache.holdsOtherEpochThan(next.epoch)
		const page = isRestored ? await this.fetchWhole() : next
		const storing = (isRestored ? this.applyRestored(page) : this.cache.applyPage(page)).then(async () => {
			if (page.more) return
			this.events.emit("synced")
			await this.times.set("syncedAt", Date.parse(page.serverTime))
		})
		this.storingPage = Promise.allSettled([storing])
		await storing
		return page.more
	}

	private async pullOrRetry(): Promise<void> {
		this.cancelPullRetry?.()
		try {
			await this.load()
			while (await this.pullPage());
			// The server answers again, whatever the phone says of its network.
			if (this.failedPulls > 0) void this.outbox.drain()
			this.failedPulls = 0
		} catch (error) {
			if (!(error instanceof Failure)) this.ports.logError(error)
			if (this.connection.token !== null)
				this.cancelPullRetry = this.ports.after(retryDelay(++this.failedPulls), () => void this.pull())
		}
	}
}
