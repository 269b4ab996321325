import { assignmentsIn, type Assignment, type Lesson } from "@school-diary/core"
import { useMemo } from "react"
import { useKeptViews } from "../engine/useView"

/** Every lesson saved on the phone, in order of time. */
export function useKeptLessons(): Lesson[] {
	const days = useKeptViews("day")
	return useMemo(() => days.flatMap((day) => day.lessons), [days])
}

export function useAssignments(): Assignment[] {
	const lessons = useKeptLessons()
	return useMemo(() => assignmentsIn(lessons), [lessons])
}
