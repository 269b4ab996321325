import {
	logAccess,
	momentOf,
	rosterOfLog,
	type Lesson,
	type LogAccess,
	type LogText,
	type Mark,
	type RosterMember,
} from "@school-diary/core"
import { useRef, useState } from "react"
import { logUnlessExpected } from "../../services/phone/errorLog"
import { editMark, editText, markIn, moveSaves, saveLog, shownLog } from "../../services/school/logs/logBook"
import { Failure, toFailure } from "../../services/sync/failure"
import { useEngine } from "../engine/useEngine"
import { useSavedView } from "../engine/useView"
import type { Query } from "../ui/query"
import { useAction, type Action } from "../ui/useAction"
import { useWords } from "../ui/useWords"
import { useCanWrite } from "./account"
import { useCalendar, useNow } from "./calendar"
import { useEnrolments } from "./classes"
import { useKeptLessons } from "./diary"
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
	const view = useEnrolments(classGroupId)
	const data =
		view.data &&
		format.sorted(
			rosterOfLog(view.data.enrolments, { date, group }, formerStudents ?? []),
			(member) => member.displayName,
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
	const held = useSavedView("log", lesson.logVersion > 0 ? lesson.id : null).data
	const isMissing = useShownLog(lesson.id, (log) => log.version === 0) && lesson.logVersion > 0
	const isEditable = access === "full" || access === "planOnly"
	const roster = useRoster(lesson, held?.formerStudents)
	const [cleared, setCleared] = useState<LogEditor["cleared"]>(null)
	const [failure, setFailure] = useState<Failure>()
	const isSaving = useRef(false)

	const changeMark = (studentId: string, change: Partial<Mark>): void => {
		const before = markIn(shownLog(engine, lesson.id), studentId)
		if (change.attendance === "absent" && before.grade !== null) setCleared({ ...before, studentId })
		else if (change.attendance && before.attendance === "absent")
			setCleared((last) => (last?.studentId === studentId ? null : last))
		void editMark(engine, lesson, studentId, change).then(failureOfDraft).then(setFailure)
	}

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

const TARGETS_OFFERED = 8

/** The nearest lessons that could take another's refused marks, and the moving of them. */
export function useMoveMarks(
	from: Lesson,
	onMoved: (to: Lesson) => void,
): { targets: Lesson[]; move: Action<[Lesson]> } {
	const engine = useEngine()
	const { quarters } = useCalendar()
	const { now } = useNow()
	const distanceTo = ({ date }: Lesson): number => Math.abs(momentOf(date) - momentOf(from.date))
	const open = useKeptLessons().filter(
		(lesson) =>
			lesson.id !== from.id &&
			lesson.classGroupId === from.classGroupId &&
			logAccess(lesson, quarters, now) === "full",
	)
	const nearest = [...open]
		.sort((one, other) => distanceTo(one) - distanceTo(other))
		.slice(0, TARGETS_OFFERED)
	return {
		targets: open.filter((lesson) => nearest.includes(lesson)).reverse(),
		move: useAction((to: Lesson) => moveSaves(engine, from.id, to).then(() => onMoved(to))),
	}
}
