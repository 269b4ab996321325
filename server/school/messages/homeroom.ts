import type { Homeroom } from "@school-diary/core"
import type { ReadContext } from "../../plumbing/sync/source"
import { hasLeft } from "../accounts/sessions"
import { findClass } from "../classes/lookups"
import { ownStay } from "../classes/ownStays"
import { findUser } from "../users/users"

/** Whom a family may write to first. A teacher who has left would never read it. */
export function readHomeroom(context: ReadContext): Homeroom {
	const { db, now } = context
	const stay = ownStay(context)
	const id = stay && findClass(db, stay.classGroupId).homeroomId
	const user = id ? findUser(db, id) : undefined
	return { teacher: user && !hasLeft(user, now) ? { id: user.id, displayName: user.displayName } : null }
}
