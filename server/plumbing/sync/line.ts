import { atNextLull } from "../database/lull"

/** For this long a crowd's requests are only taken in, which finds the saves among them. */
const INTAKE_MS = 300
/** A few milliseconds' work, after which other requests are heard. */
const AT_A_TIME = 8

/** Resolves when it is the caller's turn. */
export type Line = () => Promise<void>

/** A line for work that gives way to every other request. */
export function createLine(): Line {
	const waiting: { start: () => void; since: number }[] = []

	function serveNext(): void {
		const [first] = waiting
		if (!first) return
		atNextLull(
			() => waiting.length,
			first.since + INTAKE_MS - performance.now(),
			() => {
				for (const { start } of waiting.splice(0, AT_A_TIME)) start()
				serveNext()
			},
		)
	}

	return () =>
		new Promise((start) => {
			if (waiting.push({ start, since: performance.now() }) === 1) serveNext()
		})
}
