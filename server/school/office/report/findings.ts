import { createHash, type Hash } from "node:crypto"
import { word, type Phrase } from "../phrases"
import { headingOf } from "../texts/headings"
import { bounded, boundedPhrase } from "./bounded"
import type { Finding, FindingGroup } from "./report"

/** Where a value stands in the office's files. */
export interface Place {
	source: string
	row?: number
	/** The file's own heading for each of our columns. */
	headings?: Partial<Record<string, string>>
}

const ROWS_NAMED = 10

/** Groups what is said by its phrase. Each phrase has room of its own, so that a flood of one hides no other. */
export class Findings {
	private readonly byPhrase: Map<string, { kept: Map<string, Finding>; omitted: number }>
	private readonly hash: Hash
	/** Several checks may find the same in one row. */
	private readonly told = new WeakMap<Finding, WeakSet<Place>>()

	constructor(
		private readonly room: number,
		earlier?: Findings,
	) {
		this.byPhrase = structuredClone(earlier?.byPhrase) ?? new Map()
		this.hash = earlier?.hash.copy() ?? createHash("sha256")
	}

	add(said: Phrase, place?: Place, column?: string): void {
		const heading = column && bounded(place?.headings?.[column] ?? headingOf(column))
		const where = { ...(place && { source: place.source }), ...(heading && { heading }) }
		const text = word(said, "en")
		// The files are left out, since a second upload of them may lie elsewhere.
		this.hash.update(JSON.stringify(text))

		const key = word([...Object.values(where), text], "en")
		const group = this.byPhrase.get(said.templates.en) ?? { kept: new Map<string, Finding>(), omitted: 0 }
		this.byPhrase.set(said.templates.en, group)
		if (!group.kept.has(key) && group.kept.size < this.room)
			group.kept.set(key, { phrase: boundedPhrase(said), ...where, rows: [], count: 0 })
		const finding = group.kept.get(key)
		if (!finding) group.omitted++
		else if (place) this.addRow(finding, place)
	}

	private addRow(finding: Finding, place: Place): void {
		const places = this.told.get(finding) ?? new WeakSet()
		if (place.row === undefined || places.has(place) || finding.rows.includes(place.row)) return
		this.told.set(finding, places.add(place))
		if (finding.count++ < ROWS_NAMED) finding.rows.push(place.row)
	}

	get groups(): FindingGroup[] {
		return [...this.byPhrase.values()].map(({ kept, omitted }) => ({ findings: [...kept.values()], omitted }))
	}

	get digest(): string {
		return this.hash.copy().digest("hex")
	}
}
