import { offRosterLessonsOf } from "../../school/lessons/offRoster"
import { staysOf } from "../../school/classes/enrolments"
import { metClassIds } from "../../school/classes/teaching"
import type { Scope } from "../../plumbing/sync/changes"
import type { Reading } from "../../plumbing/sync/source"

/** Every audience that the viewer belongs to. A student's feed and board keep items of every former class. */
export function scopesOf(reading: Reading): Scope[] {
	const { db, viewer } = reading
	const ofClasses =
		viewer.role === "teacher"
			? metClassIds(reading).map((id): Scope => `staff:${id}`)
			: [...staysOf(db, viewer.id), ...offRosterLessonsOf(db, viewer.no)].map(
					({ classGroupId }): Scope => `class:${classGroupId}`,
				)
	return ["school", `user:${viewer.id}`, ...new Set(ofClasses)]
}
