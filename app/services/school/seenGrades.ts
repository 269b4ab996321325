import type { GivenGrade, Grades } from "@school-diary/core"
import type { SyncEngine } from "../sync/syncEngine"
import { keptViewsIn } from "../sync/viewCache"

export const SEEN_GRADES = "seenGrades"

/** A changed grade is a new one. */
export function gradeKey({ lessonId, grade }: GivenGrade): string {
	return `${lessonId}:${grade}`
}

export function gradeKeysIn(quarters: readonly Grades[]): string[] {
	return quarters.flatMap((quarter) => quarter.subjects.flatMap((subject) => subject.grades.map(gradeKey)))
}

export function recordGradesSeen({ cache, localState }: SyncEngine): void {
	// With no cursor the account is signed out or not yet synced, and nothing is to be kept for it.
	if (cache.cursor !== undefined)
		void localState.set(SEEN_GRADES, gradeKeysIn(keptViewsIn(cache.views.store.getState(), "grades")))
}

/** What the first sync brings is history, not news. Returns what stops the watching. */
export function takeFirstGradesAsSeen(engine: SyncEngine): () => void {
	return engine.onSynced(() => {
		if (!engine.localState.get(SEEN_GRADES)) recordGradesSeen(engine)
	})
}
