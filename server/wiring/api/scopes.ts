import type { Scope } from "../../plumbing/sync/changes"
import type { ReadContext } from "../../plumbing/sync/source"
import { staysOf } from "../../school/classes/enrolments"
import { offRosterDaysOf } from "../../school/lessons/offRoster"
import { rosterReadableClassIds } from "../../school/lessons/views"

/** Every audience that the viewer belongs to. A student's feed and board keep items of every former class. */
export function scopesOf(context: ReadContext): Scope[] {
	const { db, viewer } = context
	const scopes = new Set<Scope>(["school", `user:${viewer.id}`])
	if (viewer.role === "teacher") for (const id of rosterReadableClassIds(context)) scopes.add(`staff:${id}`)
	else
		for (const { classGroupId } of [...staysOf(db, viewer.id), ...offRosterDaysOf(db, viewer)])
			scopes.add(`class:${classGroupId}`).add(`some:${classGroupId}`)
	return [...scopes]
}
