import type { User } from "@school-diary/core"
import type { ReadContext } from "../../plumbing/sync/source"
import { ownStay } from "../classes/ownStays"
import { homeroomClassIds } from "../classes/teaching"
import { findUser } from "../users/users"

export function readProfile(context: ReadContext): User {
	const { db, viewer } = context
	const { id, username, role, displayName, locale } = findUser(db, viewer.id)
	const stay = ownStay(context)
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
