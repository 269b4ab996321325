import { createHash } from "node:crypto"
import { word } from "../phrases"
import { bounded } from "./bounded"
import type { Change, ChangeGroup, Detail, What } from "./report"

/** What replaces something deserves more room than what is new. */
const LISTED: Record<Change, number> = { added: 40, changed: 200, cancelled: 200 }

/** Counts all of an import's changes, and keeps the first of each kind by name. */
export class ChangeLog {
	private readonly byWhat = new Map<What, ChangeGroup>()
	private readonly listed = new Map<string, number>()
	private readonly hash = createHash("sha256")

	count(what: What, change: Change): ChangeGroup {
		const group = this.byWhat.get(what) ?? { what, counts: {}, details: [] }
		group.counts[change] = (group.counts[change] ?? 0) + 1
		this.byWhat.set(what, group)
		return group
	}

	record({ what, change, name, columns = {} }: Detail): void {
		const { details } = this.count(what, change)
		const values = Object.entries(columns)
		this.hash.update(JSON.stringify([what, change, name, ...values.flat(2)].map((part) => word(part, "en"))))

		const listed = this.listed.get(what + change) ?? 0
		if (listed === LISTED[change]) return
		this.listed.set(what + change, listed + 1)
		const kept = values.map(([column, pair]) => [column, pair.map(bounded)])
		details.push({ what, change, name: bounded(name), columns: Object.fromEntries(kept) })
	}

	get groups(): ChangeGroup[] {
		return [...this.byWhat.values()]
	}

	get digest(): string {
		const counts = this.groups.map((group) => [group.what, group.counts])
		return this.hash.copy().update(JSON.stringify(counts)).digest("hex")
	}
}
