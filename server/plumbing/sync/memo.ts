import { LRUCache } from "lru-cache"
import type { Db } from "../database/open"
import { keysChangedSince, latestSeq, type Scope } from "./changes"

/** Remembers costly results until one of their audiences hears of a change, from any process. */
export class ChangeMemo<Value> {
	private readonly held: LRUCache<string, { value: Value; seq: number }>

	constructor(
		private readonly db: Db,
		max: number,
	) {
		this.held = new LRUCache({ max })
	}

	/** Not for use inside `school.write`, whose changes may yet be rolled back. */
	get(key: string, scopes: readonly Scope[], compute: () => Value): Value {
		const held = this.held.get(key)
		if (held && keysChangedSince(this.db, scopes, held.seq).size === 0) return held.value
		const seq = latestSeq(this.db)
		const value = compute()
		this.held.set(key, { value, seq })
		return value
	}
}
