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
			: staysOf(db, viewer.id)
					.filter((stay) => stay.until === null || stay.until >= range.from)
					.map((stay): Scope => `class:${stay.classGroupId}`)
	return ["school", `user:${viewer.id}`, ...new Set(ofClasses)]
}
