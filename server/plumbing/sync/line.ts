import type { Server } from "node:http"
import { atNextLull } from "../database/lull"

/** For this long a crowd's requests are only taken in, which finds the saves among them. */
const INTAKE_MS = 1000
/** A few milliseconds' work, after which other requests are heard. */
const AT_A_TIME = 8

/** A line for work that gives way to every other request. */
export class Line {
	private readonly waiting: { start: () => void; since: number }[] = []
	private arrivals = 0

	constructor(server: Server) {
		for (const event of ["connection", "request"]) server.on(event, () => this.arrivals++)
	}

	/** Resolves when it is the caller's turn. */
	turn(): Promise<void> {
		return new Promise((start) => {
			if (this.waiting.push({ start, since: performance.now() }) === 1) this.serveNext()
		})
	}

	/** As `turn`, but until `deadline` it also lets those who come later go first. */
	async lastTurn(deadline: number): Promise<void> {
		do await this.turn()
		while (this.waiting.length > 0 && performance.now() < deadline)
	}

	private serveNext(): void {
		const [first] = this.waiting
		if (!first) return
		atNextLull(
			() => this.arrivals,
			first.since + INTAKE_MS - performance.now(),
			() => {
				for (const { start } of this.waiting.splice(0, AT_A_TIME)) start()
				this.serveNext()
			},
		)
	}
}
