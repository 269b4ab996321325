import { DAY, MINUTE, SECOND, type Clock } from "@school-diary/core"
import { LRUCache } from "lru-cache"

/** Says how failures fade, and how long they make the next try wait. `quietFor` is the time since the last. */
interface Rule {
	left: (failures: number, quietFor: number) => number
	wait: (failures: number, quietFor: number) => number
}

const FIRST_WAIT = 30 * SECOND
const LONGEST_WAIT = 15 * MINUTE
/** Pushing one count out takes this many hashed guesses, and wins back a few. */
const KEYS_KEPT = 50_000

/** After the free tries each wait is twice the last. A quiet day clears the count. */
export function doublingWaits(free: number): Rule {
	return {
		left: (failures, quietFor) => (quietFor > DAY ? 0 : failures),
		wait: (failures, quietFor) =>
			failures < free ? 0 : Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** (failures - free)) - quietFor,
	}
}

/** A used try comes back every so often, so failures slower than that never add up to a wait. */
export function steadyPace(free: number, oneEvery: number): Rule {
	return {
		left: (failures, quietFor) => Math.max(0, failures - quietFor / oneEvery),
		wait: (failures, quietFor) => Math.round((failures + 1 - free) * oneEvery) - quietFor,
	}
}

/** Failures by key. They are kept in memory, so that guessing costs the disk nothing. */
export class FailureCounts {
	private readonly counts = new LRUCache<string, { failures: number; lastAt: number }>({ max: KEYS_KEPT })

	constructor(
		private readonly clock: Clock,
		private readonly rule: Rule,
	) {}

	/** In milliseconds; zero when a try may be made now. */
	waitOf(key: string): number {
		return Math.max(0, this.rule.wait(...this.read(key)))
	}

	failuresOf(key: string): number {
		return this.rule.left(...this.read(key))
	}

	add(key: string): void {
		this.counts.set(key, { failures: this.failuresOf(key) + 1, lastAt: this.clock() })
	}

	forgive(key: string, failures: number): void {
		const count = this.counts.get(key)
		if (count && count.failures > failures) count.failures -= failures
		else this.counts.delete(key)
	}

	private read(key: string): [failures: number, quietFor: number] {
		const now = this.clock()
		const count = this.counts.get(key) ?? { failures: 0, lastAt: now }
		// A failure that lies in the future was timed by a clock that has since been set back.
		count.lastAt = Math.min(count.lastAt, now)
		return [count.failures, now - count.lastAt]
	}
}
