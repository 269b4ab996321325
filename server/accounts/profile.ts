import type { User } from "@school-diary/core"
import { stayOn } from "../school/enrolments"
import { homeroomClassIds } from "../school/teaching"
import type { Reading } from "../sync/source"
import { findUser } from "./users"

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
