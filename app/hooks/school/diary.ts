import { type Lesson, type Mark, type ViewData } from "@school-diary/core"
import { useStore } from "zustand"
import { keptLessonsIn } from "../../services/school/lessons"
import { usePlace } from "../../stores/place"
import { useEngine } from "../engine/useEngine"
import { useView } from "../engine/useView"
import type { Query } from "../ui/query"
import { useNow } from "./calendar"

/** A student's or a teacher's lessons on a date. */
export function useDiaryDay(date: string): Query<ViewData<"day">> {
	return useView("day", date)
}

export function useLesson(lessonId: string, date: string): Lesson | undefined {
	return useDiaryDay(date).data?.lessons.find(({ id }) => id === lessonId)
}

/** Every lesson saved on the phone, in order of time. */
export function useKeptLessons(): Lesson[] {
	return useStore(useEngine().cache.views.store, keptLessonsIn)
}

/** What teachers recorded for the student on a date. */
export function useDayMarks(date: string): Mark[] {
	return useDiaryDay(date).data?.lessons.flatMap(({ entry }) => entry ?? []) ?? []
}

/** The day that a family's Diary or a teacher's Week stands on. `visit` changes with each choice, of the same day too. */
export function useDiaryDate(): { date: string; visit: unknown; goTo: (date: string) => void } {
	const { today } = useNow()
	const choice = usePlace(({ diaryDay }) => (diaryDay?.chosenOn === today ? diaryDay : null))
	return {
		date: choice?.date ?? today,
		visit: choice ?? today,
		goTo: (date) => usePlace.setState({ diaryDay: { date, chosenOn: today } }),
	}
}
