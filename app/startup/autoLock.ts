import { MINUTE, SECOND } from "@school-diary/core"
import { AppState } from "react-native"
import { lock } from "../stores/lock"

const AWAY_LIMIT = 5 * MINUTE
/** The phone corrects its own clock by less than this. */
const CLOCK_SLACK = 5 * SECOND

/** Locks the app on its return from five minutes in the background, or if the clock was set back meanwhile. */
export function lockWhenLongAway(): void {
	let left: { wall: number; steady: number } | null = null
	AppState.addEventListener("change", (state) => {
		// "inactive" is a system prompt over the app, such as the face check, and does not count.
		if (state === "background") left ??= { wall: Date.now(), steady: performance.now() }
		if (state !== "active" || !left) return
		const byWall = Date.now() - left.wall
		const bySteady = performance.now() - left.steady
		left = null
		if (Math.max(byWall, bySteady) >= AWAY_LIMIT || byWall < bySteady - CLOCK_SLACK) lock()
	})
}
