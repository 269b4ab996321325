import type { FieldValue } from "@school-diary/core"
import { putBack } from "../services/sync/logBook"
import { dismissLogNotice, logNotices, type LogNotice } from "../services/sync/logNotices"
import { useReplica } from "./useAccount"
import { useAction, type Action } from "./useAction"
import { useDerived } from "./useDerived"

export type { LogNotice }

/** What the teacher has yet to read of their logs. */
export function useLogNotices(): LogNotice[] {
	const replica = useReplica()
	return useDerived([replica.notices, replica.marks, replica.cache.views], replica, () => logNotices(replica))
}

export function useLogNoticeActions(notice: LogNotice): {
	dismiss: () => void
	putBack: Action<[FieldValue]>
} {
	const replica = useReplica()
	return {
		dismiss: () => void dismissLogNotice(replica, notice),
		putBack: useAction((lost: FieldValue) => putBack(replica, notice.lesson, lost)),
	}
}
