import type { GradebookLesson } from "../contract/gradebook"
import type { Mark } from "../contract/lessons"
import type { Enrolment, QuarterSpan } from "../contract/school"
import { averageOf, totalOf } from "./average"
import { groupBy } from "./grouping"
import { isOnRecord } from "./logFields"
import { inOrder, sameCourse } from "./plans"
import { attends, courseMembers } from "./roster"

/** A quarter's final customarily rests on at least this many grades. */
const ENOUGH_GRADES = 3
/** "Lately" is this many of the lessons in which anyone was graded. */
const RECENT_LESSONS = 8

export interface GradebookRow {
	studentId: string
	displayName: string
	/** Their stays in the course during the quarter. None for one whom only a mark keeps here. */
	stays: Enrolment[]
	/** Whatever says more than that they were there, by lesson, earliest first. */
	marks: Map<string, Mark>
	/** Earliest first. */
	grades: number[]
	average: number | null
	absences: number
	lates: number
	hasLeft: boolean
	/** Why the teacher should call on them. */
	shortfall: "few" | "noneLately" | null
}

export interface Gradebook<Sitting extends GradebookLesson = GradebookLesson> {
	/** Earliest first: the course's own, and those of other classes and groups that its students brought marks from. */
	lessons: Sitting[]
	rows: GradebookRow[]
}

type Entry = GradebookLesson["entries"][number]

interface GradebookSource<Sitting> {
	course: Pick<GradebookLesson, "classGroupId" | "group" | "subjectId">
	quarter: Pick<QuarterSpan, "start" | "end">
	enrolments: readonly Enrolment[]
	/** The quarter's lessons. Those that do not bear on the course are passed over. */
	lessons: readonly Sitting[]
	today: string
}

/** "Few" is measured against the class, so nobody is singled out in a quarter's first days. */
function shortfallOf(
	{ grades, marks }: Pick<GradebookRow, "grades" | "marks">,
	usualCount: number,
	recent: readonly GradebookLesson[],
): GradebookRow["shortfall"] {
	if (grades.length < Math.max(Math.min(usualCount, ENOUGH_GRADES), usualCount / 2)) return "few"
	const isOverlooked = recent.length === RECENT_LESSONS && !recent.some(({ id }) => marks.get(id)?.grade)
	return isOverlooked ? "noneLately" : null
}

/** A course's quarter. A row holds the student's marks in the subject, wherever given, until they left the course. */
export function gradebookOf<Sitting extends GradebookLesson>({
	course,
	quarter,
	enrolments,
	lessons,
	today,
}: GradebookSource<Sitting>): Gradebook<Sitting> {
	const stays = groupBy(courseMembers(enrolments, course.group, quarter), (stay) => stay.studentId)
	const ofSubject = inOrder(lessons.filter(({ subjectId }) => subjectId === course.subjectId))
	const counts = (lesson: Sitting, studentId: string): boolean =>
		sameCourse(lesson, course) ||
		!!stays.get(studentId)?.some(({ until }) => until === null || lesson.date <= until)
	const marksOf = new Map([...stays.keys()].map((studentId) => [studentId, new Map<string, Entry>()]))
	const marked = new Set<Sitting>()
	for (const lesson of ofSubject)
		for (const entry of lesson.entries.filter((one) => isOnRecord(one) && counts(lesson, one.studentId))) {
			const marks = marksOf.get(entry.studentId) ?? new Map<string, Entry>()
			marksOf.set(entry.studentId, marks.set(lesson.id, entry))
			marked.add(lesson)
		}
	const lastDay = today < quarter.end ? today : quarter.end

	const rows = [...marksOf].map(([studentId, marks]) => {
		const own = [...marks.values()]
		const ownStays: Enrolment[] = stays.get(studentId) ?? []
		const grades = own.map(({ grade }) => grade).filter((grade) => grade !== null)
		const named = enrolments.find((stay) => stay.studentId === studentId) ?? own[0]
		return {
			studentId,
			displayName: named?.displayName ?? "",
			stays: ownStays,
			marks,
			grades,
			average: averageOf(totalOf(grades)),
			absences: own.filter(({ attendance }) => attendance === "absent").length,
			lates: own.filter(({ attendance }) => attendance === "late").length,
			hasLeft: ownStays.every(({ until }) => until !== null && until < lastDay),
		}
	})

	const sizes = rows
		.flatMap((row) => (row.hasLeft ? [] : row.grades.length))
		.sort((one, other) => one - other)
	const usualCount = sizes[Math.floor(sizes.length / 2)] ?? 0
	const recent = ofSubject
		.filter((lesson) => sameCourse(lesson, course) && lesson.entries.some(({ grade }) => grade !== null))
		.slice(-RECENT_LESSONS)
	return {
		lessons: ofSubject.filter((lesson) => sameCourse(lesson, course) || marked.has(lesson)),
		rows: rows.map((row) => {
			const canBeGraded =
				today <= quarter.end && row.stays.some((stay) => attends(stay, { date: today, group: course.group }))
			return { ...row, shortfall: canBeGraded ? shortfallOf(row, usualCount, recent) : null }
		}),
	}
}
