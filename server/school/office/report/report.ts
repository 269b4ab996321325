import type { Phrase, Wordable } from "../phrases"
import type { changedThings } from "../texts/report"

export type What = keyof typeof changedThings
export type Change = "added" | "changed" | "cancelled"

/** One thing that an import changes, by name, with each column's old and new value. */
export interface Detail {
	what: What
	change: Change
	name: Wordable
	columns?: Record<string, [old: Wordable, now: Wordable]>
}

export interface ChangeGroup {
	what: What
	counts: Partial<Record<Change, number>>
	/** The first of each change. */
	details: Detail[]
}

/** One thing said, and where. A note has no place. */
export interface Finding {
	phrase: Phrase
	source?: string
	heading?: Wordable
	/** The first few of the `count` rows that it was said of. */
	rows: number[]
	count: number
}

/** The findings that share a phrase, whatever its values. */
export interface FindingGroup {
	findings: Finding[]
	/** How many more were found than are kept. */
	omitted: number
}

/** What an import did or would do. It is plain JSON, of bounded size, and holds no password. */
export interface ImportReport {
	/** Only `stored` has changed anything. An `unconfirmed` import would be stored with `confirm`. */
	outcome: "stored" | "previewed" | "unconfirmed" | "refused"
	/** Empty when refused, since the rows that failed are missing from them. */
	changes: ChangeGroup[]
	notes: FindingGroup[]
	/** What needs confirming, or was confirmed. */
	doubts: FindingGroup[]
	isConfirmed: boolean
	refusals: FindingGroup[]
	/** Two runs share it if they change and doubt the same things, those beyond the bounds included. */
	fingerprint: string
}
