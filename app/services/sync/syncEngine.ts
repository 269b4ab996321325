import { retryDelay, SECOND, syncPageSchema, type SyncPage } from "@school-diary/core"
import { z } from "zod"
import { upgradeDraft, upgradeOutboxItem } from "../school/logs/format1"
import { dropSavedEdits } from "../school/logs/logBook"
import { logNoticeSchema, type LogNotice } from "../school/logs/logNotices"
import { applyRestored } from "../school/logs/restore"
import { coalesce } from "./coalesce"
import { Connection, type SessionEnd } from "./connection"
import { deliver } from "./deliveries"
import { Failure } from "./failure"
import { Outbox } from "./outbox"
import { PersistedMap, type Codec } from "./persistedMap"
import { KEY_ROOT, type KeyValueStorage, type Ports } from "./ports"
import { ViewCache } from "./viewCache"
import { viewCodec } from "./viewCodec"
import { draftSchema, itemsOf, outboxItemSchema, type Draft, type Work } from "./work"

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

function checkedBy<Value>(schema: z.ZodType<Value>, upgrade?: (stored: unknown) => unknown): Codec<Value> {
	return { decode: (stored) => schema.parse(upgrade?.(stored) ?? stored) }
}

/** All that a phone holds for one account, and the exchange of it with the server. */
export class SyncEngine {
	readonly connection: Connection
	readonly cache: ViewCache
	readonly outbox: Outbox
	readonly drafts: PersistedMap<Draft>
	readonly notices: PersistedMap<LogNotice>
	/** What only this phone knows: homework ticks, grades seen, news announced, text typed but not sent. */
	readonly localState: PersistedMap<string[]>
	/** `syncedAt`, and `offset`: how far the server's clock is ahead of the phone's. */
	readonly times: PersistedMap<number>
	/** Brings what changed on the server. It never rejects: a failure is retried. */
	readonly pull: () => Promise<void> = coalesce(() => this.pullOrRetry())

	private readonly syncListeners = new Set<() => void>()
	private loading: Promise<void> | null = null
	private storingPage: Promise<unknown> = Promise.resolve()
	private failedPulls = 0
	private cancelPullRetry?: () => void

	constructor(
		readonly userId: string,
		private readonly ports: Ports,
		onSessionEnd: (reason: SessionEnd) => void,
	) {
		const shelf = <Value>(
			name: string,
			codec: Codec<Value>,
			storage: KeyValueStorage = ports.storage,
		): PersistedMap<Value> =>
			new PersistedMap(storage, `${KEY_ROOT}/${userId}/${name}/`, codec, ports.logError)
		this.connection = new Connection(ports.transport, onSessionEnd)
		this.cache = new ViewCache(
			shelf(
				"view",
				viewCodec(() => this.cache.epoch ?? ""),
			),
			shelf("sync", checkedBy(z.string())),
		)
		const priority = withPriority(ports.storage, this.cache)
		this.outbox = new Outbox(
			shelf("outbox", checkedBy(outboxItemSchema, upgradeOutboxItem), priority),
			{ ...ports, clock: (): number => this.now() },
			(item) => deliver(this, item),
		)
		this.drafts = shelf("draft", checkedBy(draftSchema, upgradeDraft), priority)
		this.notices = shelf("notice", checkedBy(logNoticeSchema), priority)
		this.localState = shelf("mark", checkedBy(z.array(z.string())))
		this.times = shelf("time", checkedBy(z.number()))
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
		this.syncListeners.add(listener)
		return () => void this.syncListeners.delete(listener)
	}

	async queue(work: Work, beforeSending?: () => Promise<void>): Promise<void> {
		await this.load()
		this.connection.requireToken()
		await this.outbox.add(work, beforeSending)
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
		for (const part of [this.cache, this.times, this.notices, this.localState]) await part.clear()
	}

	private async readStorage(): Promise<void> {
		const keys = await this.ports.storage.getAllKeys()
		const { logError } = this.ports
		await Promise.all([
			// These can all be downloaded or worked out again, so none of them stands in the way of the outbox.
			...[this.cache, this.notices, this.times].map((part) => part.load(keys).catch(logError)),
			...[this.outbox.shelf, this.drafts, this.localState].map((shelf) => shelf.load(keys)),
		])
		// The app may have been killed between storing a save and clearing its draft.
		for (const item of itemsOf(this.outbox.items(), "lessonLog")) await dropSavedEdits(this, item.payload)
	}

	private async fetchPage(cursor: string = ""): Promise<SyncPage> {
		const sentAt = this.ports.clock()
		const page = await this.connection.ask({ method: "GET", path: `/sync?since=${cursor}` }, syncPageSchema)
		const roundTrip = this.ports.clock() - sentAt
		const serverTime = Date.parse(page.serverTime)
		if (roundTrip >= 0 && roundTrip < TRUSTED_ROUND_TRIP)
			void this.times.set("offset", Math.round(serverTime - sentAt - roundTrip / 2))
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
		const storing = (isRestored ? applyRestored(this, page) : this.cache.applyPage(page)).then(async () => {
			if (page.more) return
			for (const listener of this.syncListeners) listener()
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
