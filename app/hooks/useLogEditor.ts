import { logAccess, rosterOf, type Lesson, type LogAccess, type LogText, type Mark } from "@school-diary/core"
import { useCallback, useMemo, useRef, useState } from "react"
import { Failure, toFailure } from "../services/sync/failure"
import { editMark, editText, markIn, saveLog, shownLog, type RosterMember } from "../services/sync/logBook"
import { useCanWrite, useReplica } from "./useAccount"
import { useNow } from "./useNow"
import { useCalendar, useView, type Loaded } from "./useView"
import { useWords } from "./useWords"

/** What can be done to a log. Its values are read with `useShownLog`, each by the part that shows it. */
export interface LogEditor {
	lesson: Lesson
	roster: Loaded<RosterMember[]>
	access: LogAccess | "signedOut"
	/** The mark that an absence has just taken a grade from. */
	cleared: (Mark & { studentId: string }) | null
	/** Why the last edit or save was not stored. */
	failure: Failure | undefined
	changeMark: (studentId: string, change: Partial<Mark>) => void
	changeText: (field: LogText, text: string) => void
	save: () => void
}

function useRoster({ classGroupId, date, group }: Lesson): Loaded<RosterMember[]> {
	const { format } = useWords()
	const view = useView("enrolments", classGroupId)
	const data = useMemo(
		() =>
			view.data &&
			format.sorted(rosterOf(view.data.enrolments, { date, group }), (member) => member.displayName),
		[date, format, group, view.data],
	)
	return { ...view, data }
}

function failureOfDraft(isStored: boolean): Failure | undefined {
	return isStored ? undefined : new Failure("storage_refused")
}

export function useLogEditor(lesson: Lesson): LogEditor {
	const replica = useReplica()
	const { quarters } = useCalendar()
	const { now } = useNow()
	const access = useCanWrite() ? logAccess(lesson, quarters, now) : "signedOut"
	const roster = useRoster(lesson)
	const [cleared, setCleared] = useState<LogEditor["cleared"]>(null)
	const [failure, setFailure] = useState<Failure>()
	const isSaving = useRef(false)
	// Asked for only when the server has one, so that a first log never waits for the network.
	useView("log", lesson.logVersion > 0 ? lesson.id : null)

	const changeMark = useCallback(
		(studentId: string, change: Partial<Mark>) => {
			const before = markIn(shownLog(replica, lesson.id), studentId)
			if (change.attendance === "absent" && before.grade !== null) setCleared({ ...before, studentId })
			else if (change.attendance && before.attendance === "absent")
				setCleared((last) => (last?.studentId === studentId ? null : last))
			void editMark(replica, lesson, studentId, change).then(failureOfDraft).then(setFailure)
		},
		[lesson, replica],
	)

	function save(): void {
		if (isSaving.current) return
		isSaving.current = true
		setCleared(null)
		void saveLog(replica, lesson, access === "planOnly" ? [] : (roster.data ?? []))
			.then(() => undefined, toFailure)
			.then(setFailure)
			.finally(() => (isSaving.current = false))
	}

	const changeText = (field: LogText, text: string): void =>
		void editText(replica, lesson, field, text).then(failureOfDraft).then(setFailure)
	return { lesson, roster, access, cleared, failure, changeMark, changeText, save }
}
