import {
	logAccess,
	rosterOfLog,
	type Lesson,
	type LogAccess,
	type LogText,
	type Mark,
	type RosterMember,
} from "@school-diary/core"
import { useCallback, useMemo, useRef, useState } from "react"
import { logUnlessExpected } from "../../services/phone/errorLog"
import { editMark, editText, markIn, saveLog, shownLog } from "../../services/school/logs/logBook"
import { Failure, toFailure } from "../../services/sync/failure"
import { useCalendar, useView, type Query } from "../engine/useView"
import { useWords } from "../ui/useWords"
import { useCanWrite, useEngine } from "./account"
import { useNow } from "./calendar"
import { useShownLog } from "./logs"

/** What can be done to a log. Its values are read with `useShownLog`, each by the part that shows it. */
export interface LogEditor {
	lesson: Lesson
	roster: Query<RosterMember[]>
	access: LogAccess | "signedOut"
	isEditable: boolean
	/** The server has a log, and this phone has no copy of it. */
	isMissing: boolean
	/** The mark that an absence has just taken a grade from. */
	cleared: (Mark & { studentId: string }) | null
	/** Why the last edit or save was not stored. */
	failure: Failure | undefined
	changeMark: (studentId: string, change: Partial<Mark>) => void
	changeText: (field: LogText, text: string) => void
	save: () => void
}

function useRoster(
	{ classGroupId, date, group }: Lesson,
	formerStudents: RosterMember[] | undefined,
): Query<RosterMember[]> {
	const { format } = useWords()
	const view = useView("enrolments", classGroupId)
	const data = useMemo(
		() =>
			view.data &&
			format.sorted(
				rosterOfLog(view.data.enrolments, { date, group }, formerStudents ?? []),
				(member) => member.displayName,
			),
		[date, format, formerStudents, group, view.data],
	)
	return { ...view, data }
}

function failureOfDraft(isStored: boolean): Failure | undefined {
	return isStored ? undefined : new Failure("storage_refused")
}

export function useLogEditor(lesson: Lesson): LogEditor {
	const engine = useEngine()
	const { quarters } = useCalendar()
	const { now } = useNow()
	const access = useCanWrite() ? logAccess(lesson, quarters, now) : "signedOut"
	// Asked for only when the server has one, so that a first log never waits for the network.
	const held = useView("log", lesson.logVersion > 0 ? lesson.id : null).data
	const isMissing = useShownLog(lesson.id, (log) => log.version === 0) && lesson.logVersion > 0
	const isEditable = access === "full" || access === "planOnly"
	const roster = useRoster(lesson, held?.formerStudents)
	const [cleared, setCleared] = useState<LogEditor["cleared"]>(null)
	const [failure, setFailure] = useState<Failure>()
	const isSaving = useRef(false)

	const changeMark = useCallback(
		(studentId: string, change: Partial<Mark>) => {
			const before = markIn(shownLog(engine, lesson.id), studentId)
			if (change.attendance === "absent" && before.grade !== null) setCleared({ ...before, studentId })
			else if (change.attendance && before.attendance === "absent")
				setCleared((last) => (last?.studentId === studentId ? null : last))
			void editMark(engine, lesson, studentId, change).then(failureOfDraft).then(setFailure)
		},
		[lesson, engine],
	)

	function save(): void {
		if (isSaving.current) return
		isSaving.current = true
		setCleared(null)
		void saveLog(engine, lesson, access === "planOnly" ? [] : (roster.data ?? []))
			.then(
				() => undefined,
				(error: unknown) => {
					logUnlessExpected(error)
					return toFailure(error)
				},
			)
			.then(setFailure)
			.finally(() => (isSaving.current = false))
	}

	const changeText = (field: LogText, text: string): void =>
		void editText(engine, lesson, field, text).then(failureOfDraft).then(setFailure)
	return { lesson, roster, access, isEditable, isMissing, cleared, failure, changeMark, changeText, save }
}
