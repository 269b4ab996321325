import weakMemoize from "@emotion/weak-memoize"
import {
	groupBy,
	splitViewKey,
	viewKey,
	VIEWS_SHAPE,
	type SyncPage,
	type ViewData,
	type ViewKind,
} from "@school-diary/core"
import { createNanoEvents } from "nanoevents"
import { ITEMS_FIELD, toPage, type ListItem, type PagedKind } from "./pages"
import { isStored, type Contents, type PersistedMap } from "./persistedMap"
import { rulesOf, type RulesByKind, type StoredView } from "./viewCodec"

const EVICTION_BATCH = 25

export function viewIn<Kind extends ViewKind>(
	views: Contents<StoredView>,
	kind: Kind,
	id?: string,
): ViewData<Kind> | undefined {
	return views[viewKey(kind, id)]?.data as ViewData<Kind> | undefined
}

const NONE: unknown[] = []

const keptByKind = weakMemoize((views: Contents<StoredView>) => {
	const kept = Object.keys(views).filter((key) => !views[key]?.adHoc)
	const byKind = [...groupBy(kept.sort(), (key) => splitViewKey(key)?.kind)]
	return new Map(byKind.map(([kind, keys]) => [kind, keys.map((key) => views[key]?.data)]))
})

/** Every view of a kind that sync keeps, in order of id. All callers share the list, so none may change it. */
export function keptViewsIn<Kind extends ViewKind>(
	views: Contents<StoredView>,
	kind: Kind,
): ViewData<Kind>[] {
	return (keptByKind(views).get(kind) ?? NONE) as ViewData<Kind>[]
}

export function isOfKind(kind: ViewKind): (key: string) => boolean {
	const prefix = viewKey(kind)
	return (key) => key.startsWith(prefix)
}

export interface CachePolicy {
	rules: RulesByKind
	/** The kinds that give way first when the storage is full. */
	evictFirst: ViewKind[]
}

type ListChange<Item> = (items: Item[]) => Item[]

/** An account's downloaded data. The stored cursor never claims more than the storage holds. */
export class ViewCache {
	/** Keys whose stored value is behind the mirror's. */
	private readonly unstored = new Set<string>()
	private readonly storedPosition = new Map<string, string>()
	private readonly listChanges = createNanoEvents()

	constructor(
		readonly views: PersistedMap<StoredView>,
		private readonly position: PersistedMap<string>,
		private readonly policy: CachePolicy,
	) {}

	get cursor(): string | undefined {
		return this.position.get("cursor")
	}

	get epoch(): string | undefined {
		return this.position.get("epoch")
	}

	get<Kind extends ViewKind>(kind: Kind, id?: string): ViewData<Kind> | undefined {
		return viewIn(this.views.store.getState(), kind, id)
	}

	/** Whether anything here came from the server as it was before, or after, another restore. */
	holdsOtherEpochThan(epoch: string): boolean {
		const ofViews = this.views
			.keys()
			.map((key) => rulesOf(this.policy.rules, key)?.epochOf?.(this.views.get(key)?.data))
		return [this.epoch, ...ofViews].some((held) => held !== undefined && held !== epoch)
	}

	/** If any view cannot be read, or this release keeps other kinds, the next sync brings them all again. */
	async load(allKeys: readonly string[]): Promise<void> {
		let isWhole = false
		try {
			await this.position.load(allKeys)
			for (const key of await this.views.load(allKeys)) this.unstored.add(key)
			isWhole = this.unstored.size === 0 && this.position.get("shape") === VIEWS_SHAPE
		} finally {
			if (!isWhole && this.cursor !== undefined) await this.position.set("cursor", undefined)
		}
	}

	/** Keeps a reply to a write. */
	async put<Kind extends ViewKind>(kind: Kind, id: string, data: ViewData<Kind>): Promise<void> {
		await this.change([[viewKey(kind, id), { data }]])
	}

	/** Keeps a reply to a write in a long list: in its saved first page, and in any older pages on screen. */
	async changeList<Kind extends PagedKind>(
		kind: Kind,
		id: string,
		change: ListChange<ListItem<Kind>>,
	): Promise<void> {
		const first = this.get(kind, id)
		if (first) await this.put(kind, id, { ...first, [ITEMS_FIELD[kind]]: change(toPage(kind, first).items) })
		this.listChanges.emit(viewKey(kind, id), change)
	}

	/** Returns what stops the listening. */
	onListChange<Kind extends PagedKind>(
		kind: Kind,
		id: string,
		listener: (change: ListChange<ListItem<Kind>>) => void,
	): () => void {
		return this.listChanges.on(viewKey(kind, id), listener)
	}

	/** Keeps a screen's own read, unless sync has brought the view in the meantime. */
	async putAdHoc(key: string, data: unknown): Promise<void> {
		const held = this.views.get(key)
		if (!held || held.adHoc) await this.change([[key, { data, adHoc: true }]])
	}

	async applyPage({ views, gone, keep, cursor, epoch }: SyncPage): Promise<void> {
		const kept = new Set(keep ?? this.views.keys())
		const dropped = this.views.keys().filter((key) => gone.includes(key) || !kept.has(key))
		const known = Object.entries(views).filter(([key]) => splitViewKey(key))
		await this.change([
			...dropped.map((key) => [key, undefined] as const),
			...known.map(([key, data]) => [key, { data }] as const),
		])
		await this.store([...this.unstored])

		// The cursor goes last, and only after the other two.
		const position = Object.entries({ epoch, shape: VIEWS_SHAPE, cursor })
		const unwritten = position.filter(([key, value]) => this.storedPosition.get(key) !== value)
		this.position.setInMemory(position)
		for (const [key, value] of unwritten) {
			if (this.unstored.size > 0 || !(await isStored(this.position.persist(key, value)))) return
			if (key !== "cursor") this.storedPosition.set(key, value)
		}
	}

	/** Gives up some storage. The views stay on screen. False when none is left to give. */
	async makeRoom(): Promise<boolean> {
		const stored = this.views
			.keys()
			.filter((key) => !this.unstored.has(key))
			.sort()
		const first = this.policy.evictFirst.flatMap((kind) => stored.filter(isOfKind(kind)))
		const batch = [...new Set([...first, ...stored])].slice(0, EVICTION_BATCH)
		for (const key of batch) this.unstored.add(key)
		await this.position.persist("cursor", undefined)
		for (const key of batch) {
			// A sync may have stored it again in the meantime, and its cursor after it.
			if (this.unstored.has(key)) await this.views.persist(key, undefined)
		}
		return batch.length > 0
	}

	async clear(): Promise<void> {
		this.unstored.clear()
		this.storedPosition.clear()
		await this.position.clear()
		await this.views.clear()
	}

	private isOlder(key: string, view: StoredView | undefined): boolean {
		const held = this.views.get(key)
		return !!view && !!held && !!rulesOf(this.policy.rules, key)?.isOlder?.(view.data, held.data)
	}

	private async change(changes: (readonly [string, StoredView | undefined])[]): Promise<void> {
		const accepted = changes.filter(([key, view]) => !this.isOlder(key, view))
		this.views.setInMemory(accepted)
		for (const [key] of accepted) this.unstored.add(key)
		await this.store(accepted.map(([key]) => key))
	}

	/** Stops at the first key that the storage refuses. The rest wait for the next sync. */
	private async store(keys: string[]): Promise<void> {
		for (const key of keys) {
			const view = this.views.get(key)
			if (!(await isStored(this.views.persist(key, view)))) return
			if (this.views.get(key) === view) this.unstored.delete(key)
		}
	}
}
