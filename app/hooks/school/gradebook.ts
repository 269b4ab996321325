import { groupBy, quarterId, quarterOn, totalOf, type GradeTotal, type Lesson } from "@school-diary/core"
import { subjectMarks } from "../../services/school/logs/gradebook"
import type { GradebookRoute } from "../../types/navigation"
import { useDerived } from "../engine/useDerived"
import { useEngine } from "../engine/useEngine"
import { useCalendar } from "./calendar"
import { useClasses } from "./classes"

/** Each student's grades of this subject and quarter in every other lesson. Null if the phone does not hold them all. */
export function useOtherGrades(lesson: Lesson): Map<string, GradeTotal> | null {
	const engine = useEngine()
	return useDerived([engine.cache.views, engine.outbox], lesson, () => {
		const quarter = quarterOn(engine.cache.get("calendar")?.quarters ?? [], lesson.date)
		const marks = quarter && subjectMarks(engine, lesson, quarter)
		if (!marks?.isWhole) return null
		const entries = marks.lessons.flatMap((other) => (other.id === lesson.id ? [] : other.entries))
		const byStudent = [...groupBy(entries, (entry) => entry.studentId)]
		return new Map(byStudent.map(([studentId, own]) => [studentId, totalOf(own.map((entry) => entry.grade))]))
	})
}

/** The gradebook that shows a lesson. Null for a substitute, who has none of that class and subject. */
export function useGradebookRoute({ classGroupId, group, subjectId, date }: Lesson): GradebookRoute | null {
	const quarter = quarterOn(useCalendar().quarters, date)
	const taught = useClasses().data?.classes.find(({ id }) => id === classGroupId)
	const isOwn = taught?.subjects.some((course) => course.id === subjectId && course.group === group)
	return quarter && isOwn ? { classGroupId, group, subjectId, quarter: quarterId(quarter) } : null
}
