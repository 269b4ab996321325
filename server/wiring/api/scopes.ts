import type { Scope } from "../../plumbing/sync/changes"
import type { ReadContext } from "../../plumbing/sync/source"
import { staysOf } from "../../school/classes/enrolments"
import { offRosterDaysOf } from "../../school/lessons/offRoster"
import { rosterReadableClassIds } from "../../school/lessons/views"

/** Every audience that the viewer belongs to. A student's feed and board keep items of every former class. */
export function scopesOf(context: ReadContext): Scope[] {
	const { db, viewer } = context
	const ofClasses =
		viewer.role === "teacher"
			? rosterReadableClassIds(context).map((id): Scope => `staff:${id}`)
			: [...staysOf(db, viewer.id), ...offRosterDaysOf(db, viewer)].map(
					({ classGroupId }): Scope => `class:${classGroupId}`,
				)
	return ["school", `user:${viewer.id}`, ...new Set(ofClasses)]
}
