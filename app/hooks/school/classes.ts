import {
	classDayId,
	datesSoFar,
	missedTotals,
	studentsTaught,
	type MissedTotals,
	type QuarterSpan,
	type ViewData,
} from "@school-diary/core"
import { allKept } from "../../services/school/absences"
import { useDerived } from "../engine/useDerived"
import { useEngine } from "../engine/useEngine"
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

/** A homeroom class's lessons on a date, and who missed them. */
export function useClassDay(classGroupId: string, date: string): Query<ViewData<"classDay">> {
	return useView("classDay", classDayId(classGroupId, date))
}

/** A quarter's absences and lateness by student, from the days that sync keeps. With one lacking there are none, since they would be too few. */
export function useClassMissed(
	classGroupId: string,
	quarter: QuarterSpan | undefined,
): Map<string, MissedTotals> | undefined {
	const { cache } = useEngine()
	const { today } = useNow()
	const ids = quarter ? datesSoFar(quarter, today).map((date) => classDayId(classGroupId, date)) : []
	const days = useDerived([cache.views], `${ids[0]} ${ids.length}`, () => allKept(cache, "classDay", ids))
	return days?.length ? missedTotals(days) : undefined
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
