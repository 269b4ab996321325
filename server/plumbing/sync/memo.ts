import { viewKey, type ViewKind } from "@school-diary/core"
import { LRUCache } from "lru-cache"
import type { Db } from "../database/open"
import { prepared } from "../database/prepared"
import { changesSince, EVERYTHING, latestSeq, type Scope } from "./changes"

/** An audience's view, any of its views of a kind or, with no kind, all of its views at once. */
type Touch = [scope: Scope, kind?: ViewKind, id?: string]

interface Memo<Args extends unknown[], Value> {
	/** How many results to hold. */
	max: number
	key: (...args: Args) => string
	/** The touches that outdate a result, as one of the whole school always does. By default, any touch. */
	until?: (...args: Args) => Touch[]
	read: (db: Db, ...args: Args) => Value
}

/** Past this many it is cheaper to forget every result than to follow them. */
const MOST_TOUCHES = 30_000

/** Follows the touches that any process has committed. */
class Watch {
	isReading = false
	seq = 0
	/** Rises when all that is remembered is void. */
	era = 0
	private date = ""
	private readonly lastTouched = new Map<string, number>()

	constructor(private readonly db: Db) {}

	catchUp(today: string): void {
		const seq = latestSeq(this.db)
		// Each day starts afresh, so that a missed touch still mends itself.
		if (today !== this.date || seq < this.seq || this.lastTouched.size + seq - this.seq > MOST_TOUCHES) {
			this.era++
			this.lastTouched.clear()
		} else if (seq > this.seq) {
			for (const { scope, key } of changesSince(this.db, this.seq))
				this.lastTouched.set(`${scope} ${key}`, seq).set(`${scope} ${key.split(":", 1)[0]}`, seq)
		}
		this.date = today
		this.seq = seq
	}

	isTouchedSince(seq: number, [scope, kind, id]: Touch): boolean {
		const keys = [EVERYTHING]
		if (kind) keys.push(...(id === undefined ? [kind] : [viewKey(kind, id), viewKey(kind, EVERYTHING)]))
		return keys.some((key) => (this.lastTouched.get(`${scope} ${key}`) ?? 0) > seq)
	}
}

const watchOf = prepared((db) => new Watch(db))
const snapshotOf = prepared((db) =>
	db.$client.transaction((today: string, read: () => unknown) => {
		const watch = watchOf(db)
		watch.catchUp(today)
		watch.isReading = true
		try {
			return read()
		} finally {
			watch.isReading = false
		}
	}),
)

/** Reads from one state of the database, even while an import commits. `read` must not write or await. */
export function inSnapshot<Result>({ db, today }: { db: Db; today: string }, read: () => Result): Result {
	// An open transaction may yet be rolled back, so nothing that it sees is remembered.
	return db.$client.inTransaction ? read() : (snapshotOf(db)(today, read) as Result)
}

/**
 * A read whose result is shared between requests until it is touched, so callers must not alter it.
 * Anywhere but under `inSnapshot`, it reads the database each time.
 */
export function remembered<Args extends unknown[], Value>({
	max,
	key,
	until,
	read,
}: Memo<Args, Value>): (db: Db, ...args: Args) => Value {
	const results = prepared(() => new LRUCache<string, { value: Value; era: number; seq: number }>({ max }))

	function holds(watch: Watch, seq: number, args: Args): boolean {
		if (seq === watch.seq) return true
		if (!until || watch.isTouchedSince(seq, ["school"])) return false
		return !until(...args).some((touch) => watch.isTouchedSince(seq, touch))
	}

	return (db, ...args) => {
		const watch = watchOf(db)
		if (!watch.isReading) return read(db, ...args)
		const name = key(...args)
		const held = results(db).get(name)
		if (held?.era === watch.era && holds(watch, held.seq, args)) {
			held.seq = watch.seq
			return held.value
		}
		const value = read(db, ...args)
		results(db).set(name, { value, era: watch.era, seq: watch.seq })
		return value
	}
}

/** As `remembered`, for a short list of the whole school's, which any touch outdates. */
export function rememberedList<Value>(read: (db: Db) => Value): (db: Db) => Value {
	return remembered<[], Value>({ max: 1, key: () => "", read })
}
