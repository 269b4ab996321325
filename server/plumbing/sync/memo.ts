import { schoolDate, splitViewKey, viewKey, type ViewKind } from "@school-diary/core"
import { LRUCache } from "lru-cache"
import type { School } from "../context"
import type { Db } from "../database/open"
import { prepared } from "../database/prepared"
import { changesSince, EVERYTHING, latestSeq, type Change, type Scope } from "./changes"

/** An audience's view, any of its views of a kind or, with no kind, all of its views at once. */
type Touch = [scope: Scope, kind?: ViewKind, id?: string]

interface Memo<Args extends unknown[], Value> {
	/** How many results to hold or, with `sizeOf`, how much of them. */
	max: number
	sizeOf?: (value: Value) => number
	key: (...args: Args) => string
	/** The touches that outdate a result, as one of the whole school always does. By default, any touch. */
	until?: (...argsAndValue: [...Args, Value]) => Touch[]
	read: (db: Db, ...args: Args) => Value
}

interface Held<Value> {
	value: Value
	era: number
	seq: number
}

/** Past this many it is cheaper to forget every result than to follow them. */
const MOST_TOUCHES = 30_000

/** Follows the touches that any process has committed. */
class Watch {
	isReading = false
	seq: number
	/** Rises when all that is remembered is void. */
	era = 0
	readonly followers: ((changes: Change[]) => void)[] = []
	private date = ""
	private followed = 0
	/** By audience, and then by a view's key or its kind. */
	private readonly lastTouched = new Map<string, Map<string, number>>()

	constructor(private readonly db: Db) {
		this.seq = latestSeq(db)
	}

	read<Result>(read: () => Result): Result {
		this.isReading = true
		try {
			return read()
		} finally {
			this.isReading = false
		}
	}

	catchUp(today: string): this {
		const seq = latestSeq(this.db)
		if (seq === this.seq && today === this.date) return this
		const changes = changesSince(this.db, this.seq)
		// Each day starts afresh, so that a missed touch still mends itself.
		if (today !== this.date || seq < this.seq || this.followed + changes.length > MOST_TOUCHES) {
			this.era++
			this.followed = 0
			this.lastTouched.clear()
		} else {
			for (const { scope, key } of changes) {
				const ofScope = this.lastTouched.get(scope) ?? new Map<string, number>()
				if (!ofScope.has(key)) this.followed++
				this.lastTouched.set(scope, ofScope.set(key, seq).set(splitViewKey(key)?.kind ?? key, seq))
			}
		}
		this.date = today
		this.seq = seq
		for (const follower of this.followers) follower(changes)
		return this
	}

	isTouchedSince(seq: number, [scope, kind, id]: Touch): boolean {
		const ofScope = this.lastTouched.get(scope)
		if (!ofScope) return false
		const isLater = (key: string): boolean => (ofScope.get(key) ?? 0) > seq
		if (isLater(EVERYTHING)) return true
		if (!kind) return false
		return id === undefined ? isLater(kind) : isLater(viewKey(kind, id)) || isLater(viewKey(kind, EVERYTHING))
	}
}

const watchOf = prepared((db) => new Watch(db))
const snapshotOf = prepared((db) =>
	db.$client.transaction((today: string, read: () => unknown) => watchOf(db).catchUp(today).read(read)),
)

/** Reads from one state of the database, even while an import commits. `read` must not write or await. */
export function inSnapshot<Result>({ db, clock }: Pick<School, "db" | "clock">, read: () => Result): Result {
	// An open transaction may yet be rolled back, so nothing that it sees is remembered.
	return db.$client.inTransaction ? read() : (snapshotOf(db)(schoolDate(clock()), read) as Result)
}

/** Looks for the touches that any process has committed since the last look. */
export function catchUp({ db, clock }: Pick<School, "db" | "clock">): void {
	if (!db.$client.inTransaction) watchOf(db).catchUp(schoolDate(clock()))
}

/** In place of a snapshot, for a read that has just caught up and takes all but one statement from memory. */
export function withMemory<Result>(db: Db, read: () => Result): Result {
	return db.$client.inTransaction ? read() : watchOf(db).read(read)
}

/** Calls back with the new touches whenever a read catches up with them. */
export function followChanges(db: Db, follower: (changes: Change[]) => void): void {
	watchOf(db).followers.push(follower)
}

/** The last change that a read can see. */
export function snapshotSeq(db: Db): number {
	const watch = watchOf(db)
	return watch.isReading ? watch.seq : latestSeq(db)
}

/**
 * A read whose result is shared between requests until it is touched, so callers must not alter it.
 * Anywhere but under `inSnapshot` or `withMemory`, it reads the database each time.
 */
export function remembered<Args extends unknown[], Value>({
	max,
	sizeOf,
	key,
	until,
	read,
}: Memo<Args, Value>): (db: Db, ...args: Args) => Value {
	const results = prepared(() => new LRUCache<string, Held<Value>>({ maxSize: max }))

	function holds(watch: Watch, { seq, value }: Held<Value>, args: Args): boolean {
		if (seq === watch.seq) return true
		if (!until || watch.isTouchedSince(seq, ["school"])) return false
		return !until(...args, value).some((touch) => watch.isTouchedSince(seq, touch))
	}

	return (db, ...args) => {
		const watch = watchOf(db)
		if (!watch.isReading) return read(db, ...args)
		const name = key(...args)
		const held = results(db).get(name)
		if (held?.era === watch.era && holds(watch, held, args)) {
			held.seq = watch.seq
			return held.value
		}
		const value = read(db, ...args)
		results(db).set(name, { value, era: watch.era, seq: watch.seq }, { size: sizeOf?.(value) ?? 1 })
		return value
	}
}

/** As `remembered`, for a short list of the whole school's, which any touch outdates. */
export function rememberedList<Value>(read: (db: Db) => Value): (db: Db) => Value {
	return remembered<[], Value>({ max: 1, key: () => "", read })
}
