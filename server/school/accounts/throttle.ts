import { hash } from "node:crypto"
import { availableParallelism } from "node:os"
import { MINUTE, SECOND, type Clock } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { FairQueue } from "../../plumbing/http/fairQueue"
import { networkOf } from "../../plumbing/http/limits"
import { Refusal } from "../../plumbing/http/refusal"
import { doublingWaits, FailureCounts, steadyPace } from "./failureCounts"
import { passwordMatches } from "./passwords"

export interface Attempt {
	/** The kind of account and the name asked for, such as `app:s0701`, the same however the name was typed. */
	account: string
	/** Undefined when there is no such account. It is then counted and timed like any other. */
	passwordHash: string | undefined
	password: string
	/** The request's `ip`. */
	address: string
	/** A random id that the caller keeps, in the app's storage or in a cookie. */
	installationId: string | undefined
	/** Whether that installation has signed in to this account before. */
	isKnown: boolean
}

type Tally = [counts: FailureCounts, key: string]

const FREE_TRIES = 5
/** One address may take half of it, which is more than a whole school signing in at once. */
const WAITING_ROOM = 4000

function keyOf(...parts: (string | undefined)[]): string {
	return hash("sha256", JSON.stringify(parts), "base64")
}

function refuseIfWaiting(tallies: Tally[]): void {
	const retryAfter = Math.ceil(Math.max(...tallies.map(([counts, key]) => counts.waitOf(key))) / SECOND)
	if (retryAfter === 0) return
	throw new Refusal(429, "too_many_attempts", `Too many wrong passwords. Try again in ${retryAfter} s.`, {
		retryAfter,
	})
}

/** Slows the guessing of passwords, without letting a guesser lock the owner out. */
export class PasswordThrottle {
	private readonly byCaller: FailureCounts
	private readonly byAccount: FailureCounts
	private readonly byNetwork: FailureCounts
	private readonly byInstallation: FailureCounts
	// Together these take at most three of Node's four worker threads, which also read files and compress.
	private readonly known = new FairQueue({ atOnce: 1, room: WAITING_ROOM })
	private readonly strangers = new FairQueue({
		atOnce: availableParallelism() > 2 ? 2 : 1,
		room: WAITING_ROOM,
	})

	constructor(
		clock: Clock,
		private readonly matches: typeof passwordMatches,
	) {
		this.byCaller = new FailureCounts(clock, doublingWaits(FREE_TRIES))
		// Much faster than one caller may fail, so that it takes many addresses to reach.
		this.byAccount = new FailureCounts(clock, steadyPace(30, 2 * MINUTE))
		this.byNetwork = new FailureCounts(clock, steadyPace(1000, 5 * SECOND))
		// Half of that, so that one device does not use up the tries of everyone behind its address.
		this.byInstallation = new FailureCounts(clock, steadyPace(500, 10 * SECOND))
	}

	/** Whether the password is right. Refuses with a 429 while the caller has to wait. */
	async check(attempt: Attempt): Promise<boolean> {
		// A new password starts new counts, so a reset clears them from whichever process it is made.
		const account = keyOf(attempt.account, attempt.passwordHash)
		if (attempt.isKnown) {
			const own = keyOf(account, "installation", attempt.installationId)
			return this.checkInTurn(attempt, this.known, account, own, [])
		}
		const network = networkOf(attempt.address)
		return this.checkInTurn(attempt, this.strangers, network, keyOf(account, "network", network), [
			[this.byAccount, account],
			[this.byNetwork, network],
			[this.byInstallation, keyOf(network, attempt.installationId)],
		])
	}

	private checkInTurn(
		{ passwordHash, password }: Attempt,
		queue: FairQueue,
		lane: string,
		caller: string,
		shared: Tally[],
	): Promise<boolean> {
		const tallies: Tally[] = [[this.byCaller, caller], ...shared]
		refuseIfWaiting(tallies)
		return queue.run(lane, async () => {
			// Asked again, and counted as wrong until shown right, so that guesses sent together gain nothing.
			refuseIfWaiting(tallies)
			for (const [counts, key] of tallies) counts.add(key)
			const isRight = await this.matches(passwordHash, password)
			if (isRight) this.forgive(caller, shared)
			return isRight
		})
	}

	/** The caller's last few tries were typos, so they no longer count against anyone else either. */
	private forgive(caller: string, shared: Tally[]): void {
		const tries = Math.max(1, Math.min(FREE_TRIES, this.byCaller.failuresOf(caller)))
		this.byCaller.forgive(caller, Infinity)
		for (const [counts, key] of shared) counts.forgive(key, tries)
	}
}

const throttles = new WeakMap<School, PasswordThrottle>()

/** One for each school, whichever route takes the password. */
export function throttleOf(school: School): PasswordThrottle {
	const throttle = throttles.get(school) ?? new PasswordThrottle(school.clock, passwordMatches)
	throttles.set(school, throttle)
	return throttle
}
