import type { Log, Mark } from "@school-diary/core"
import { useCallback, useSyncExternalStore } from "react"
import { useShallow } from "zustand/react/shallow"
import { markIn, shownLog } from "../services/sync/logBook"
import { useReplica } from "./useAccount"

/** A part of the log as the teacher sees it. Only a change of that part draws the caller again, so a tap draws one row. */
export function useShownLog<Part>(lessonId: string, pick: (log: Log) => Part): Part {
	const replica = useReplica()
	const subscribe = useCallback(
		(onChange: () => void) => {
			const stops = [replica.cache.views, replica.outbox.shelf, replica.drafts].map((shelf) =>
				shelf.store.subscribe(onChange),
			)
			return (): void => stops.forEach((stop) => stop())
		},
		[replica],
	)
	const pickStably = useShallow(pick)
	return useSyncExternalStore(subscribe, () => pickStably(shownLog(replica, lessonId)))
}

export function useShownMark(lessonId: string, studentId: string): Mark {
	return useShownLog(lessonId, (log) => markIn(log, studentId))
}
