import { MINUTE, schoolDate, SECOND } from "@school-diary/core"
import { useCallback, useSyncExternalStore } from "react"
import { onForeground } from "../../services/phone/foreground"
import { useEngine } from "./account"

const CHECK_EVERY = 5 * SECOND

/** The school's time to the minute, and its date. */
export function useNow(): { now: number; today: string } {
	const engine = useEngine()
	const subscribe = useCallback(
		(onChange: () => void) => {
			const timer = setInterval(onChange, CHECK_EVERY)
			const stops = [
				onForeground(onChange),
				engine.times.store.subscribe(onChange),
				(): void => clearInterval(timer),
			]
			return (): void => stops.forEach((stop) => stop())
		},
		[engine],
	)
	const now = useSyncExternalStore(subscribe, () => Math.floor(engine.now() / MINUTE) * MINUTE)
	return { now, today: schoolDate(now) }
}
