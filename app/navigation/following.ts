import { useDiaryDate, useDiaryDay, useLesson } from "../hooks/school/diary"
import { usePlace } from "../stores/place"
import type { LessonRoute, SubjectRoute } from "../types/navigation"

/** On another day: the same subject's lesson, or else the first. */
export function useFollowedLesson(opened: LessonRoute): LessonRoute | null {
	const { date } = useDiaryDate()
	const lessons = useDiaryDay(date).data?.lessons ?? []
	const before = useLesson(opened.lessonId, opened.date)
	if (opened.date === date) return opened
	const lesson = lessons.find(({ subjectId }) => subjectId === before?.subjectId) ?? lessons[0]
	return lesson ? { lessonId: lesson.id, date } : null
}

/** Finals and Attendance open no subject. */
export function useHasNoSubjects(): boolean {
	return usePlace((place) => place.gradesSection !== "grades")
}

/** In another quarter: the same subject. */
export function useFollowedSubject(opened: SubjectRoute): SubjectRoute | null {
	const hasNoSubjects = useHasNoSubjects()
	const quarter = usePlace((place) => place.gradesQuarter)
	if (hasNoSubjects) return null
	return quarter === null || quarter === opened.quarter ? opened : { ...opened, quarter }
}
