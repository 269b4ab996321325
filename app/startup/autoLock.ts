import { MINUTE, SECOND, type Clock } from "@school-diary/core"
import { AppState } from "react-native"
import { steadyNow } from "../services/phone/steadyClock"
import { lock, useLock } from "../stores/lock"

const AWAY_LIMIT = 5 * MINUTE
/** Clocks that nobody has touched disagree by less than this. */
const CLOCK_SLACK = 5 * SECOND

/** One moment by three clocks: the phone's, which can be set; a steady one, which may sleep; and the server's. */
interface Moment {
	wall: number
	steady: number
	server: number
}

let latest: Moment | null = null
let left: Moment | null = null
/** The longest time away that neither the server's clock nor the passcode has vouched for yet. */
let unconfirmed: number | null = null

/** Between the server's answers its clock is reckoned from the phone's two. */
function readClocks(firstGuess: Clock): Moment {
	const wall = Date.now()
	const steady = steadyNow()
	const server = latest ? latest.server + Math.max(wall - latest.wall, steady - latest.steady) : firstGuess()
	return (latest = { wall, steady, server })
}

function judgeReturn(from: Moment, to: Moment): void {
	const byWall = to.wall - from.wall
	const bySteady = to.steady - from.steady
	const away = Math.max(byWall, bySteady, to.server - from.server - CLOCK_SLACK)
	if (away >= AWAY_LIMIT || byWall < bySteady - CLOCK_SLACK) lock()
	else unconfirmed = Math.max(unconfirmed ?? 0, away)
}

/** Time that the server counted and the phone did not was spent asleep, so it is added to the time away. */
export function noteServerTime(server: number): void {
	const reckoned = readClocks(() => server)
	latest = { ...reckoned, server }
	const missed = server - reckoned.server
	if (unconfirmed !== null && unconfirmed + missed - CLOCK_SLACK >= AWAY_LIMIT) lock()
	unconfirmed = null
}

/**
 * Locks the app on its return from five minutes in the background by any clock, or if the phone's was set back.
 * `schoolClock` stands in for the server's until that first answers.
 */
export function lockWhenLongAway(schoolClock: Clock): void {
	useLock.subscribe(({ isLocked }, before) => {
		if (isLocked !== before.isLocked) unconfirmed = null
	})
	AppState.addEventListener("change", (state) => {
		// "inactive" is a system prompt over the app, such as the face check, and does not count.
		if (state === "background") left ??= readClocks(schoolClock)
		if (state !== "active" || !left) return
		judgeReturn(left, readClocks(schoolClock))
		left = null
	})
}
