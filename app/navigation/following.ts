import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"
import { useEffect } from "react"
import { useDiaryDate, useDiaryDay, useLesson } from "../hooks/school/diary"
import { usePlace } from "../stores/place"
import type { LessonRoute, PaneRoutes, SubjectRoute } from "../types/navigation"

/** On another day: the same subject's lesson, or else the first. */
function useFollowedLesson(opened: LessonRoute): LessonRoute | null {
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
function useFollowedSubject(opened: SubjectRoute): SubjectRoute | null {
	const hasNoSubjects = useHasNoSubjects()
	const quarter = usePlace((place) => place.gradesQuarter)
	if (hasNoSubjects) return null
	return quarter === null || quarter === opened.quarter ? opened : { ...opened, quarter }
}

/** Shows the detail which belongs beside the list as it now stands: the one opened, another, or none. */
function useFollow(opened: object, followed: object | null): null {
	const navigation = useNavigation<NativeStackNavigationProp<PaneRoutes, "Detail">>()
	useEffect(() => {
		if (followed === null) navigation.popToTop()
		else if (followed !== opened) navigation.setParams(followed)
	}, [followed, opened, navigation])
	return null
}

export function LessonFollower({ opened }: { opened: LessonRoute }): null {
	return useFollow(opened, useFollowedLesson(opened))
}

export function SubjectFollower({ opened }: { opened: SubjectRoute }): null {
	return useFollow(opened, useFollowedSubject(opened))
}
