import type { User } from "@school-diary/core"
import { stayOn } from "../classes/enrolments"
import { homeroomClassIds } from "../classes/teaching"
import type { Reading } from "../../plumbing/sync/source"
import { findUser } from "../users/users"

export function readProfile(reading: Reading): User {
	const { db, viewer, today } = reading
	const { id, username, role, displayName, locale } = findUser(db, viewer.id)
	const stay = stayOn(db, id, today)
	return {
		id,
		username,
		role,
		displayName,
		locale,
		classGroupId: stay?.classGroupId ?? null,
		className: stay?.className ?? null,
		homeroomOfId: homeroomClassIds(reading)[0] ?? null,
	}
}
