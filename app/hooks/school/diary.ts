import { assignmentsIn, type Assignment, type Lesson, type ViewData } from "@school-diary/core"
import { useMemo } from "react"
import { useLocalState } from "../engine/useLocalState"
import { useKeptViews, useView } from "../engine/useView"
import type { Query } from "../ui/query"

const TICKS_KEPT = 100

/** A student's or a teacher's lessons on a date. */
export function useDiaryDay(date: string): Query<ViewData<"day">> {
	return useView("day", date)
}

export function useLesson(lessonId: string, date: string): Lesson | undefined {
	return useDiaryDay(date).data?.lessons.find(({ id }) => id === lessonId)
}

/** Every lesson saved on the phone, in order of time. */
export function useKeptLessons(): Lesson[] {
	const days = useKeptViews("day")
	return useMemo(() => days.flatMap((day) => day.lessons), [days])
}

export function useAssignments(): Assignment[] {
	const lessons = useKeptLessons()
	return useMemo(() => assignmentsIn(lessons), [lessons])
}

/** Homework that the teacher rewrites is no longer done. */
export function useDoneTick({ set, text }: Assignment): [boolean, () => void] {
	const [ticks = [], keep] = useLocalState("doneHomework")
	const tick = `${set.id}:${text}`
	const isDone = ticks.includes(tick)
	return [
		isDone,
		(): void => keep(isDone ? ticks.filter((held) => held !== tick) : [...ticks, tick].slice(-TICKS_KEPT)),
	]
}
