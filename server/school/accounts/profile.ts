import type { User } from "@school-diary/core"
import type { ReadContext } from "../../plumbing/sync/source"
import { stayOn } from "../classes/enrolments"
import { homeroomClassIds } from "../classes/teaching"
import { findUser } from "../users/users"

export function readProfile(context: ReadContext): User {
	const { db, viewer, today } = context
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
		homeroomOfId: homeroomClassIds(context)[0] ?? null,
	}
}
