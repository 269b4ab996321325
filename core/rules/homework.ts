import type { Diary, Lesson } from "../contract/lessons"
import { hasBegun } from "./lessonTime"

export interface Assignment {
	/** The lesson where it was set. */
	set: Lesson
	text: string
	/** That class's next lesson in the subject, on a later day; null when the given lessons hold none. */
	due: Lesson | null
}

/** Whether the same students sit in both lessons. A lesson of the whole class takes in each of its groups. */
function shareStudents(one: Lesson, other: Lesson): boolean {
	return (
		one.classGroupId === other.classGroupId &&
		(one.group === null || other.group === null || one.group === other.group)
	)
}

/**
 * The homework in a student's lessons, which are given in order of time. What was set in a class or group
 * that the student leaves before its next lesson is left out.
 */
export function assignmentsIn(lessons: readonly Lesson[]): Assignment[] {
	const all = new Set<Assignment>()
	const waiting = new Set<Assignment>()
	for (const lesson of lessons.filter(({ cancelled }) => !cancelled)) {
		for (const assignment of waiting) {
			if (assignment.set.subjectId !== lesson.subjectId || assignment.set.date >= lesson.date) continue
			if (shareStudents(assignment.set, lesson)) assignment.due = lesson
			else all.delete(assignment)
			waiting.delete(assignment)
		}
		if (lesson.homework === null) continue
		const assignment: Assignment = { set: lesson, text: lesson.homework, due: null }
		all.add(assignment)
		waiting.add(assignment)
	}
	return [...all]
}

/** The homework in a student's days, with what a new class was given before they joined it. */
export function assignmentsInDays(days: readonly Diary[]): Assignment[] {
	const lessons = days.flatMap((day) => [...(day.beforeJoining ?? []), ...day.lessons])
	// A student who changes only their group has already had the whole class's lessons.
	return assignmentsIn([...new Map(lessons.map((lesson) => [lesson.id, lesson])).values()])
}

/** What is still to be handed in, soonest first, and then the class's homework that has no next lesson. */
export function assignmentsAhead(
	assignments: readonly Assignment[],
	now: number,
	classGroupId: string | null,
): Assignment[] {
	const dated = assignments
		.flatMap(({ due, ...rest }) => (due && !hasBegun(due, now) ? [{ ...rest, due }] : []))
		.sort((one, other) => (one.due.date + one.due.start).localeCompare(other.due.date + other.due.start))
	const undated = assignments.filter(
		({ set, due }) => !due && set.classGroupId === classGroupId && hasBegun(set, now),
	)
	return [...dated, ...undated]
}
