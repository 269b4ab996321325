import weakMemoize from "@emotion/weak-memoize"
import { MINUTE, schoolDate, SECOND, type Calendar } from "@school-diary/core"
import { useSyncExternalStore } from "react"
import { useStore } from "zustand"
import { onForeground } from "../../services/phone/foreground"
import type { SchoolEngine } from "../../services/schoolEngine"
import { viewIn } from "../../services/sync/viewCache"
import { useEngine } from "../engine/useEngine"

const CHECK_EVERY = 5 * SECOND
const NO_CALENDAR: Calendar = { quarters: [], daysOff: [], bells: [] }

/** Every sync keeps it, so it is never fetched. */
export function useCalendar(): Calendar {
	return useStore(useEngine().cache.views.store, (views) => viewIn(views, "calendar")) ?? NO_CALENDAR
}

/** One timer serves all that show an account's time, and runs only while there are any. */
const onTickOf = weakMemoize((engine: SchoolEngine) => {
	const listeners = new Set<() => void>()
	const tick = (): void => listeners.forEach((listener) => listener())
	let stops: (() => void)[] = []
	return (listener: () => void) => {
		if (listeners.add(listener).size === 1) {
			const timer = setInterval(tick, CHECK_EVERY)
			stops = [onForeground(tick), engine.times.store.subscribe(tick), (): void => clearInterval(timer)]
		}
		return (): void => {
			listeners.delete(listener)
			if (listeners.size === 0) stops.forEach((stop) => stop())
		}
	}
})

/** The school's time to the minute, and its date. */
export function useNow(): { now: number; today: string } {
	const engine = useEngine()
	const now = useSyncExternalStore(onTickOf(engine), () => Math.floor(engine.now() / MINUTE) * MINUTE)
	return { now, today: schoolDate(now) }
}
