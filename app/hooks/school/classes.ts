import { classDayId, studentsTaught, type ViewData } from "@school-diary/core"
import { useView } from "../engine/useView"
import type { Query } from "../ui/query"
import { useNow } from "./calendar"

/** The teacher's own classes. */
export function useClasses(): Query<ViewData<"classes">> {
	return useView("classes")
}

export function useClassName(classGroupId: string): string | undefined {
	return useClasses().data?.classes.find(({ id }) => id === classGroupId)?.name
}

/** A class's stays, with namesakes told apart. */
export function useEnrolments(classGroupId: string | null): Query<ViewData<"enrolments">> {
	return useView("enrolments", classGroupId)
}

export function useClassAttendance(classGroupId: string, date: string): Query<ViewData<"attendance">> {
	return useView("attendance", classDayId(classGroupId, date))
}

export function useClassTimetable(classGroupId: string): Query<ViewData<"classTimetable">> {
	return useView("classTimetable", classGroupId)
}

export function useClassFinals(classGroupId: string): Query<ViewData<"classFinals">> {
	return useView("classFinals", classGroupId)
}

/** Whether the teacher has this student today, and so may write to their family. */
export function useIsOwnStudent(classGroupId: string, studentId: string): boolean {
	const { today } = useNow()
	const taught = useClasses().data?.classes.find(({ id }) => id === classGroupId)
	const enrolments = useEnrolments(classGroupId).data?.enrolments ?? []
	return !!taught && studentsTaught(taught, enrolments, today).some((one) => one.studentId === studentId)
}
