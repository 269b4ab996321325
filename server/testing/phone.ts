import { expect } from "vitest"
import { fromJson } from "../plumbing/http/json"
import { syncPage } from "../plumbing/sync/page"
import { SYNC_WIRING } from "../wiring/api/views"
import { syncAll } from "./actions"

/** What a first sync must give, read from the tables alone: nothing that the server remembers is used. */
export function freshViews(school, viewer, since?: string) {
	const { json } = syncPage(school, SYNC_WIRING, viewer, since)
	const { views, more, cursor } = fromJson(json)
	return more ? { ...views, ...freshViews(school, viewer, cursor) } : views
}

/** Views as text, which compares many times faster than objects do. */
export function textsOf(views: object) {
	return new Map(Object.entries(views).map(([key, view]) => [key, JSON.stringify(view)]))
}

/** The views that a phone holds, having synced only what changed. */
export class Phone {
	private held = new Map<string, string>()
	private cursor = ""

	constructor(readonly client) {}

	/** Says whether any view changed or went. */
	async sync() {
		const { views, gone, keep, cursor } = await syncAll(this.client, this.cursor)
		const before = this.held
		const kept = keep && new Set(keep)
		this.held = new Map(
			[...before, ...textsOf(views)].filter(([key]) => !gone.includes(key) && (kept?.has(key) ?? true)),
		)
		this.cursor = cursor
		return this.keysUnlike(before).length > 0
	}

	expectToHold(fresh: Map<string, string>, whose: string) {
		for (const key of this.keysUnlike(fresh)) {
			const [held, wanted] = [this.held, fresh].map((views) => JSON.parse(views.get(key) ?? "null"))
			expect(held, `${key} of ${whose}`).toEqual(wanted)
		}
	}

	private keysUnlike(other: Map<string, string>) {
		return [...new Set([...this.held.keys(), ...other.keys()])].filter(
			(key) => this.held.get(key) !== other.get(key),
		)
	}
}
