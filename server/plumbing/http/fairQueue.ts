import { Refusal } from "./refusal"

interface Lane {
	waiting: (() => void)[]
	served: number
}

interface Size {
	/** How many jobs run together. */
	atOnce: number
	/** How many may wait. A lane holds no more than is still free, so it leaves room for the others. */
	room: number
}

/** Shares out slow work. Lanes take turns, so a crowded lane keeps no other waiting. */
export class FairQueue {
	/** In the order of their turns. None is empty. */
	private readonly lanes = new Map<string, Lane>()
	private running = 0
	private waiting = 0

	constructor(private readonly size: Size) {}

	async run<Result>(laneName: string, job: () => Promise<Result>): Promise<Result> {
		if (this.running < this.size.atOnce) this.running++
		else await this.turnIn(laneName)
		try {
			return await job()
		} finally {
			this.passTurnOn()
		}
	}

	private turnIn(name: string): Promise<void> {
		const lane = this.lanes.get(name) ?? { waiting: [], served: 0 }
		if (lane.waiting.length >= this.size.room - this.waiting)
			throw new Refusal(429, "rate_limited", "The server is busy. Try again in a minute.", { retryAfter: 60 })
		this.lanes.set(name, lane)
		this.waiting++
		return new Promise((start) => lane.waiting.push(start))
	}

	private passTurnOn(): void {
		const [next] = this.lanes
		if (!next) {
			this.running--
			return
		}
		const [name, lane] = next
		// Oldest and newest in turn: nobody waits for ever, and whoever comes after a burst does not sit it out.
		const start = lane.served++ % 2 === 0 ? lane.waiting.shift() : lane.waiting.pop()
		this.waiting--
		this.lanes.delete(name)
		if (lane.waiting.length > 0) this.lanes.set(name, lane)
		start?.()
	}
}
