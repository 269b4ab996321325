import { offRosterLessonsOf } from "../lessons/offRoster"
import { staysOf } from "../school/enrolments"
import { metClassIds } from "../school/teaching"
import type { Scope } from "./changes"
import type { Reading } from "./source"

/** Every audience that the viewer belongs to. */
export function scopesOf(reading: Reading): Scope[] {
	const { db, viewer, range } = reading
	const ofClasses =
		viewer.role === "teacher"
			? metClassIds(reading).map((id): Scope => `staff:${id}`)
			: [
					...staysOf(db, viewer.id),
					...offRosterLessonsOf(db, viewer.no).map((lesson) => ({ ...lesson, until: lesson.date })),
				]
					.filter(({ until }) => until === null || until >= range.from)
					.map(({ classGroupId }): Scope => `class:${classGroupId}`)
	return ["school", `user:${viewer.id}`, ...new Set(ofClasses)]
}
