import type { GivenGrade, Grades } from "@school-diary/core"
import type { Replica } from "./sync/replica"
import { keptViewsIn } from "./sync/viewCache"

export const SEEN_GRADES = "seenGrades"

/** A changed grade is a new one. */
export function gradeKey({ lessonId, grade }: GivenGrade): string {
	return `${lessonId}:${grade}`
}

export function gradeKeysIn(quarters: readonly Grades[]): string[] {
	return quarters.flatMap((quarter) => quarter.subjects.flatMap((subject) => subject.grades.map(gradeKey)))
}

export function markGradesSeen({ cache, marks }: Replica): void {
	// With no cursor the account is signed out or not yet synced, and nothing is to be kept for it.
	if (cache.cursor !== undefined)
		void marks.set(SEEN_GRADES, gradeKeysIn(keptViewsIn(cache.views.store.getState(), "grades")))
}

/** What the first sync brings is history, not news. Returns what stops the watching. */
export function takeFirstGradesAsSeen(replica: Replica): () => void {
	return replica.onSynced(() => {
		if (!replica.marks.get(SEEN_GRADES)) markGradesSeen(replica)
	})
}
