import { useFocusEffect } from "@react-navigation/native"
import {
	gradebookId,
	gradebookOf,
	groupBy,
	quarterId,
	quarterOn,
	schoolYearOn,
	totalOf,
	type GradebookRow,
	type GradeTotal,
	type Lesson,
	type QuarterSpan,
} from "@school-diary/core"
import { useCallback, useState } from "react"
import { classAndGroup } from "../../helpers/format"
import { subjectMarks, type ShownLesson } from "../../services/school/logs/gradebook"
import { Failure } from "../../services/sync/failure"
import type { GradebookRoute } from "../../types/navigation"
import { useDerived } from "../engine/useDerived"
import { useEngine, useIsOffline } from "../engine/useEngine"
import { useSavedView } from "../engine/useView"
import type { Query } from "../ui/query"
import { useWords } from "../ui/useWords"
import { useCalendar, useNow } from "./calendar"
import { useClasses, useClassFinals, useEnrolments } from "./classes"

export interface ShownRow extends GradebookRow {
	/** Tells namesakes apart. */
	name: string
	final: number | null
}

export interface ShownGradebook {
	lessons: ShownLesson[]
	/** In order of name. */
	rows: ShownRow[]
}

function totalsIn(lessons: ShownLesson[]): Map<string, GradeTotal> {
	const graded = lessons.flatMap(({ entries }) => entries.filter(({ grade }) => grade !== null))
	const byStudent = [...groupBy(graded, (entry) => entry.studentId)]
	return new Map(byStudent.map(([studentId, own]) => [studentId, totalOf(own.map((entry) => entry.grade))]))
}

/** Each student's grades of this subject and quarter in every other lesson. Null if the phone does not hold them all. */
export function useOtherGrades(lesson: Lesson): Map<string, GradeTotal> | null {
	const engine = useEngine()
	const others = useDerived([engine.cache.views, engine.outbox], lesson, () => {
		const quarter = quarterOn(engine.cache.get("calendar")?.quarters ?? [], lesson.date)
		const marks = quarter && subjectMarks(engine, lesson, quarter)
		return marks?.isWhole ? marks.lessons.filter(({ id }) => id !== lesson.id) : null
	})
	return others && totalsIn(others)
}

/** The gradebook that shows a lesson. Null for a substitute, who has none of that class and subject. */
export function useGradebookRoute({ classGroupId, group, subjectId, date }: Lesson): GradebookRoute | null {
	const quarter = quarterOn(useCalendar().quarters, date)
	const taught = useClasses().data?.classes.find(({ id }) => id === classGroupId)
	const isOwn = taught?.subjects.some((course) => course.id === subjectId && course.group === group)
	return quarter && isOwn ? { classGroupId, group, subjectId, quarter: quarterId(quarter) } : null
}

/** This year's quarters that have begun or, before a new school's first, that one. */
export function useGradebookQuarters(): QuarterSpan[] {
	const { quarters } = useCalendar()
	const { today } = useNow()
	return quarters
		.filter(({ year }) => year === schoolYearOn(quarters, today))
		.filter(({ start }, index) => index === 0 || start <= today)
}

export function useQuarter(id: string): QuarterSpan | undefined {
	return useCalendar().quarters.find((quarter) => quarterId(quarter) === id)
}

/** Undefined once the course is no longer the teacher's. */
export function useCourseNames({
	classGroupId,
	group,
	subjectId,
}: GradebookRoute): { className: string; subjectName: string } | undefined {
	const taught = useClasses().data?.classes.find(({ id }) => id === classGroupId)
	const subject = taught?.subjects.find((course) => course.id === subjectId && course.group === group)
	return (
		taught &&
		subject && { className: classAndGroup({ className: taught.name, group }), subjectName: subject.name }
	)
}

/** Drafts are read on coming back into view. Watching them would work out the whole quarter at each tap in a log. */
function useSubjectMarks(
	{ classGroupId, subjectId }: GradebookRoute,
	quarter: QuarterSpan | undefined,
): ShownLesson[] | undefined {
	const engine = useEngine()
	const [drafts, setDrafts] = useState(engine.drafts.store.getState)
	useFocusEffect(useCallback(() => setDrafts(engine.drafts.store.getState()), [engine]))
	const asked = { classGroupId, subjectId, quarter, drafts }
	return useDerived([engine.cache.views, engine.outbox], asked, () => {
		const marks = quarter && subjectMarks(engine, asked, quarter)
		return marks?.isWhole ? marks.lessons : undefined
	})
}

/** A course's quarter from what the phone holds, unsent marks included. An older quarter is fetched. */
export function useGradebook(route: GradebookRoute): Query<ShownGradebook> {
	const { classGroupId, group, subjectId } = route
	const engine = useEngine()
	const { format } = useWords()
	const { today } = useNow()
	const isOffline = useIsOffline()
	const quarter = useQuarter(route.quarter)
	const view = useSavedView("gradebook", gradebookId(classGroupId, route.quarter))
	const members = useEnrolments(classGroupId)
	const enrolments = members.data?.enrolments
	const finals = useClassFinals(classGroupId).data
	const marks = useSubjectMarks(route, quarter)

	function workOut(): ShownGradebook | undefined {
		if (!quarter || !enrolments || !marks) return undefined
		const course = { classGroupId, group, subjectId }
		const { lessons, rows } = gradebookOf({ course, quarter, enrolments, lessons: marks, today })
		const results = finals?.terms.find(({ term }) => term === quarter.term)?.students
		const column = finals?.subjects.findIndex(({ id }) => id === subjectId) ?? -1
		const shown = rows.map((row) => ({
			...row,
			name: row.displayName,
			final: results?.find(({ studentId }) => studentId === row.studentId)?.finals[column] ?? null,
		}))
		return { lessons, rows: format.sorted(shown, (row) => row.name) }
	}
	const data = workOut()

	function retry(): void {
		view.retry()
		members.retry()
		void engine.pull()
	}
	// Logs that are missing come with the next sync, so only a lack of network keeps them away.
	return {
		data,
		failure: view.failure ?? members.failure ?? (isOffline && !data ? new Failure("offline") : undefined),
		retry,
	}
}
