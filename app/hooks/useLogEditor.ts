import {
	addTotals,
	averageOf,
	logAccess,
	quarterId,
	quarterOn,
	rosterOf,
	totalOf,
	UNTOUCHED_MARK,
	type Lesson,
	type Log,
	type LogAccess,
	type LogText,
	type Mark,
} from "@school-diary/core"
import { useCallback, useMemo, useState } from "react"
import { useStore } from "zustand"
import { editMark, editText, layerLog, saveLog, shownLog } from "../services/sync/logBook"
import { useCanWrite, useReplica } from "./useAccount"
import { useAction, type Action } from "./useAction"
import { useNow } from "./useNow"
import { useQueued } from "./useUnsent"
import { useCalendar, useView, type Loaded } from "./useView"
import { useWords } from "./useWords"

export interface RosterLine extends Mark {
	studentId: string
	name: string
	/** The quarter's average in this subject, with the grade now on screen. */
	average: number | null
}

export interface LogEditor {
	log: Log
	roster: Loaded<RosterLine[]>
	access: LogAccess | "signedOut"
	/** The mark that an absence has just taken a grade from. */
	cleared: (Mark & { studentId: string }) | null
	hasDraft: boolean
	isDraftStored: boolean
	changeMark: (studentId: string, change: Partial<Mark>) => void
	changeText: (field: LogText, text: string) => void
	save: Action<[]>
}

function markOf(log: Log | undefined, studentId: string): Mark {
	const { attendance, grade, comment } =
		log?.entries.find((entry) => entry.studentId === studentId) ?? UNTOUCHED_MARK
	return { attendance, grade, comment }
}

function useRoster(lesson: Lesson, held: Log | undefined, shown: Log): Loaded<RosterLine[]> {
	const { format } = useWords()
	const enrolments = useView("enrolments", lesson.classGroupId)
	const members = useMemo(
		() =>
			enrolments.data &&
			format.sorted(rosterOf(enrolments.data.enrolments, lesson), (member) => member.displayName),
		[enrolments.data, format, lesson],
	)
	const quarter = quarterOn(useCalendar().quarters, lesson.date)
	const totals = useView("classTotals", lesson.classGroupId).data?.subjects.find(
		(subject) => subject.subjectId === lesson.subjectId && quarter && subject.quarter === quarterId(quarter),
	)

	const data = members?.map(({ studentId, displayName }): RosterLine => {
		const mark = markOf(shown, studentId)
		const { sum, count } = totals?.students[studentId] ?? totalOf([])
		const counted = totalOf(count > 0 ? [markOf(held, studentId).grade] : [])
		const ofOtherLessons = { sum: sum - counted.sum, count: count - counted.count }
		return {
			...mark,
			studentId,
			name: displayName,
			average: averageOf(addTotals(ofOtherLessons, totalOf([mark.grade]))),
		}
	})
	return { ...enrolments, data }
}

export function useLogEditor(lesson: Lesson): LogEditor {
	const replica = useReplica()
	const { quarters } = useCalendar()
	const { now } = useNow()
	const access = useCanWrite() ? logAccess(lesson, quarters, now) : "signedOut"

	// Asked for only when the server has one, so that a first log never waits for the network.
	useView("log", lesson.logVersion > 0 ? lesson.id : null)
	const held = useStore(replica.cache.views.store, () => replica.cache.get("log", lesson.id))
	const draft = useStore(replica.drafts.store, (drafts) => drafts[lesson.id])
	const log = layerLog(held, useQueued("lessonLog", lesson.id), draft)
	const roster = useRoster(lesson, held, log)

	const [cleared, setCleared] = useState<LogEditor["cleared"]>(null)
	const [isDraftStored, setDraftStored] = useState(true)

	const changeMark = useCallback(
		(studentId: string, change: Partial<Mark>) => {
			const before = markOf(shownLog(replica, lesson.id), studentId)
			const losesGrade = change.attendance === "absent" && before.grade !== null
			setCleared((last) =>
				losesGrade
					? { ...before, studentId }
					: last?.studentId === studentId && change.attendance
						? null
						: last,
			)
			void editMark(replica, lesson, studentId, change).then(setDraftStored)
		},
		[lesson, replica],
	)

	const save = useAction(async () => {
		await saveLog(replica, lesson, access === "planOnly" ? [] : (roster.data ?? []))
		setCleared(null)
		setDraftStored(true)
	})

	const changeText = (field: LogText, text: string): void =>
		void editText(replica, lesson, field, text).then(setDraftStored)
	return {
		log,
		roster,
		access,
		cleared,
		hasDraft: draft !== undefined,
		isDraftStored,
		changeMark,
		changeText,
		save,
	}
}
