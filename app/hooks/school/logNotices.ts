import type { FieldValue } from "@school-diary/core"
import { putBack } from "../../services/school/logs/logBook"
import { dismissLogNotice, logNotices, type LogNotice } from "../../services/school/logs/logNotices"
import { useDerived } from "../engine/useDerived"
import { useEngine } from "../engine/useEngine"
import { useAction, type Action } from "../ui/useAction"

export type { LogNotice }

/** What the teacher has yet to read of their logs. */
export function useLogNotices(): LogNotice[] {
	const engine = useEngine()
	return useDerived([engine.notices, engine.localState, engine.cache.views], engine, () => logNotices(engine))
}

export function useLogNoticeActions(notice: LogNotice): {
	dismiss: () => void
	putBack: Action<[FieldValue]>
} {
	const engine = useEngine()
	return {
		dismiss: () => void dismissLogNotice(engine, notice),
		putBack: useAction((lost: FieldValue) => putBack(engine, notice.lesson, lost)),
	}
}
