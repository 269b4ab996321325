import { MINUTE, schoolDate, SECOND, type Calendar } from "@school-diary/core"
import { useSyncExternalStore } from "react"
import { onForeground } from "../../services/phone/foreground"
import { useEngine } from "../engine/useEngine"
import { useView } from "../engine/useView"

const CHECK_EVERY = 5 * SECOND
const NO_CALENDAR: Calendar = { quarters: [], daysOff: [], bells: [] }

export function useCalendar(): Calendar {
	return useView("calendar").data ?? NO_CALENDAR
}

/** The school's time to the minute, and its date. */
export function useNow(): { now: number; today: string } {
	const engine = useEngine()
	const subscribe = (onChange: () => void): (() => void) => {
		const timer = setInterval(onChange, CHECK_EVERY)
		const stops = [
			onForeground(onChange),
			engine.times.store.subscribe(onChange),
			(): void => clearInterval(timer),
		]
		return (): void => stops.forEach((stop) => stop())
	}
	const now = useSyncExternalStore(subscribe, () => Math.floor(engine.now() / MINUTE) * MINUTE)
	return { now, today: schoolDate(now) }
}
