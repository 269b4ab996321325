import type { Log, Mark } from "@school-diary/core"
import { useCallback, useSyncExternalStore } from "react"
import { useShallow } from "zustand/react/shallow"
import { markIn, shownLog } from "../../services/school/logs/logBook"
import { useEngine } from "./account"

/** A part of the log as the teacher sees it. Only a change of that part draws the caller again, so a tap draws one row. */
export function useShownLog<Part>(lessonId: string, pick: (log: Log) => Part): Part {
	const engine = useEngine()
	const subscribe = useCallback(
		(onChange: () => void) => {
			const stops = [engine.cache.views, engine.outbox.shelf, engine.drafts].map((shelf) =>
				shelf.store.subscribe(onChange),
			)
			return (): void => stops.forEach((stop) => stop())
		},
		[engine],
	)
	const pickStably = useShallow(pick)
	return useSyncExternalStore(subscribe, () => pickStably(shownLog(engine, lessonId)))
}

export function useShownMark(lessonId: string, studentId: string): Mark {
	return useShownLog(lessonId, (log) => markIn(log, studentId))
}
