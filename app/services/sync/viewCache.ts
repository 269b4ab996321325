import {
	splitViewKey,
	viewKey,
	type Log,
	type LogEntry,
	type SyncPage,
	type ViewData,
	type ViewKind,
} from "@school-diary/core"
import type { Contents, Packing, Shelf } from "./shelf"

export interface StoredView {
	data: unknown
	/** Fetched for one screen. Sync does not keep it fresh, and drops it at its next pruning. */
	adHoc?: true
}

const EVICTION_BATCH = 25
const ENTRY_FIELDS = ["studentId", "attendance", "grade", "comment", "editedAt"] as const

export function viewIn<Kind extends ViewKind>(
	views: Contents<StoredView>,
	kind: Kind,
	id?: string,
): ViewData<Kind> | undefined {
	return views[viewKey(kind, id)]?.data as ViewData<Kind> | undefined
}

/** Every view of a kind that sync keeps, in order of id. */
export function keptViewsIn<Kind extends ViewKind>(
	views: Contents<StoredView>,
	kind: Kind,
): ViewData<Kind>[] {
	const keys = Object.keys(views).filter((key) => key.startsWith(viewKey(kind)) && !views[key]?.adHoc)
	return keys.sort().map((key) => views[key]?.data as ViewData<Kind>)
}

function isOfKind(kind: ViewKind): (key: string) => boolean {
	return (key) => key.startsWith(viewKey(kind))
}

function withEntries<From, To>(view: StoredView, key: string, convert: (entry: From) => To): StoredView {
	if (!isOfKind("log")(key)) return view
	const log = view.data as { entries: From[] }
	return { ...view, data: { ...log, entries: log.entries.map(convert) } }
}

/** Entries are most of a teacher's storage, and without their field names they take half the room. */
export const VIEW_PACKING: Packing<StoredView> = {
	pack: (view, key) => withEntries(view, key, (entry: LogEntry) => ENTRY_FIELDS.map((field) => entry[field])),
	unpack: (view, key) =>
		withEntries(view as StoredView, key, (cells: unknown[]) =>
			Object.fromEntries(ENTRY_FIELDS.map((field, index) => [field, cells[index]])),
		),
}

/** An account's downloaded data. The stored cursor never claims more than the storage holds. */
export class ViewCache {
	/** Keys whose stored value is behind the mirror's. */
	private readonly unstored = new Set<string>()

	constructor(
		readonly views: Shelf<StoredView>,
		private readonly position: Shelf<string>,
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

	/** Keeps a reply to a write. */
	async put<Kind extends ViewKind>(kind: Kind, id: string, data: ViewData<Kind>): Promise<void> {
		await this.change([[viewKey(kind, id), { data }]])
	}

	/** Keeps a screen's own read, unless sync has brought the view in the meantime. */
	async putAdHoc(key: string, data: unknown): Promise<void> {
		const held = this.views.get(key)
		if (!held || held.adHoc) await this.change([[key, { data, adHoc: true }]])
	}

	async applyPage({ views, gone, keep, cursor, epoch }: SyncPage): Promise<void> {
		// After a restore the server's logs may be older than ours, and are right all the same.
		const isRestored = epoch !== (this.epoch ?? epoch)
		const outdated = this.change(
			isRestored
				? this.views
						.keys()
						.filter(isOfKind("log"))
						.map((key) => [key, undefined])
				: [],
		)

		const kept = new Set(keep ?? this.views.keys())
		const dropped = this.views.keys().filter((key) => gone.includes(key) || !kept.has(key))
		const known = Object.entries(views).filter(([key]) => splitViewKey(key))
		await Promise.all([
			outdated,
			this.change([
				...dropped.map((key) => [key, undefined] as const),
				...known.map(([key, data]) => [key, { data }] as const),
			]),
		])
		await this.store([...this.unstored])

		if (epoch !== this.epoch) await this.position.set("epoch", epoch)
		if (this.unstored.size === 0) await this.position.set("cursor", cursor)
		else this.position.show([["cursor", cursor]])
	}

	/** Gives up some storage, old logs and days first. The views stay on screen. False when none is left to give. */
	async makeRoom(): Promise<boolean> {
		const stored = this.views
			.keys()
			.filter((key) => !this.unstored.has(key))
			.sort()
		const batch = [
			...new Set([...stored.filter(isOfKind("log")), ...stored.filter(isOfKind("day")), ...stored]),
		].slice(0, EVICTION_BATCH)
		for (const key of batch) this.unstored.add(key)
		await this.position.write("cursor", undefined)
		for (const key of batch) {
			// A sync may have stored it again in the meantime, and its cursor after it.
			if (this.unstored.has(key)) await this.views.write(key, undefined)
		}
		return batch.length > 0
	}

	async clear(): Promise<void> {
		this.unstored.clear()
		await this.position.clear()
		await this.views.clear()
	}

	private isOlderLog(key: string, view: StoredView | undefined): boolean {
		const held = this.views.get(key)
		return isOfKind("log")(key) && !!view && !!held && (view.data as Log).version < (held.data as Log).version
	}

	private async change(changes: (readonly [string, StoredView | undefined])[]): Promise<void> {
		const accepted = changes.filter(([key, view]) => !this.isOlderLog(key, view))
		this.views.show(accepted)
		for (const [key] of accepted) this.unstored.add(key)
		await this.store(accepted.map(([key]) => key))
	}

	/** Stops at the first key that the storage refuses. The rest wait for the next sync. */
	private async store(keys: string[]): Promise<void> {
		try {
			for (const key of keys) {
				const view = this.views.get(key)
				await this.views.write(key, view)
				if (this.views.get(key) === view) this.unstored.delete(key)
			}
		} catch {
			// The mirror still serves the screens.
		}
	}
}
