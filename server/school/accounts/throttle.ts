import { DAY, MINUTE, SECOND, type Clock } from "@school-diary/core"
import { LRUCache } from "lru-cache"
import type { School } from "../../plumbing/context"
import { Refusal } from "../../plumbing/http/refusal"

interface Tries {
	wrong: number
	lastWrongAt: number
	/** The check under way, which the next one waits for. */
	turn: Promise<unknown>
}

const FREE_TRIES = 5
const FIRST_WAIT = 30 * SECOND
const LONGEST_WAIT = 15 * MINUTE

/** Slows wrong passwords by username, since a whole school shares one address. */
class PasswordThrottle {
	private readonly byUsername = new LRUCache<string, Tries>({ max: 200_000 })

	constructor(private readonly clock: Clock) {}

	/** Runs one username's checks one at a time, so that guesses sent together are all counted. */
	check(username: string, isRight: () => Promise<boolean>): Promise<boolean> {
		const tries = this.byUsername.get(username) ?? { wrong: 0, lastWrongAt: 0, turn: Promise.resolve() }
		this.byUsername.set(username, tries)
		const result = tries.turn.then(() => this.take(tries, isRight))
		tries.turn = result.catch(() => undefined)
		return result
	}

	private async take(tries: Tries, isRight: () => Promise<boolean>): Promise<boolean> {
		const quietFor = this.clock() - tries.lastWrongAt
		if (quietFor > DAY) tries.wrong = 0
		const wait = Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** (tries.wrong - FREE_TRIES)) - quietFor
		if (tries.wrong >= FREE_TRIES && wait > 0) {
			const retryAfter = Math.ceil(wait / SECOND)
			throw new Refusal(429, "too_many_attempts", `Too many wrong passwords. Try again in ${retryAfter} s.`, {
				retryAfter,
			})
		}
		const right = await isRight()
		tries.wrong = right ? 0 : tries.wrong + 1
		if (!right) tries.lastWrongAt = this.clock()
		return right
	}
}

const throttles = new WeakMap<School, PasswordThrottle>()

/** One for each school, whichever route takes the password. */
export function throttleOf(school: School): PasswordThrottle {
	const throttle = throttles.get(school) ?? new PasswordThrottle(school.clock)
	throttles.set(school, throttle)
	return throttle
}
