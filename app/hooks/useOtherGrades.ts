import { groupBy, quarterOn, totalOf, type GradeTotal, type Lesson } from "@school-diary/core"
import { subjectMarks } from "../services/sync/gradebook"
import { useReplica } from "./useAccount"
import { useDerived } from "./useDerived"

/** Each student's grades of this subject and quarter in every other lesson. Null if the phone does not hold them all. */
export function useOtherGrades(lesson: Lesson): Map<string, GradeTotal> | null {
	const replica = useReplica()
	return useDerived([replica.cache.views, replica.outbox.shelf], lesson, () => {
		const quarter = quarterOn(replica.cache.get("calendar")?.quarters ?? [], lesson.date)
		const marks = quarter && subjectMarks(replica, lesson, quarter)
		if (!marks?.isWhole) return null
		const entries = marks.lessons.flatMap((other) => (other.id === lesson.id ? [] : other.entries))
		const byStudent = [...groupBy(entries, (entry) => entry.studentId)]
		return new Map(byStudent.map(([studentId, own]) => [studentId, totalOf(own.map((entry) => entry.grade))]))
	})
}
