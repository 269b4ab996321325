import type { Lesson } from "../contract/lessons"

export interface Assignment {
	/** The lesson where it was set. */
	set: Lesson
	text: string
	/** That subject's next lesson on a later day; null when the given lessons hold none. */
	due: Lesson | null
}

/** The homework in a student's lessons, which are given in order of time. */
export function assignmentsIn(lessons: readonly Lesson[]): Assignment[] {
	const all: Assignment[] = []
	const waiting = new Set<Assignment>()
	for (const lesson of lessons.filter(({ cancelled }) => !cancelled)) {
		for (const assignment of waiting) {
			if (assignment.set.subjectId !== lesson.subjectId || assignment.set.date === lesson.date) continue
			assignment.due = lesson
			waiting.delete(assignment)
		}
		if (lesson.homework === null) continue
		const assignment: Assignment = { set: lesson, text: lesson.homework, due: null }
		all.push(assignment)
		waiting.add(assignment)
	}
	return all
}
