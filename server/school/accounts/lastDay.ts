import { eq } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import { touch } from "../../plumbing/sync/changes"
import { users } from "../users/tables"
import type { UserRow } from "../users/users"
import { revokeDevices } from "./devices"
import { hasLeft } from "./sessions"

/** Sets the last day on which the account can sign in. Null keeps it open. */
export function setLastDay({ db, clock }: School, user: UserRow, activeUntil: string | null): void {
	db.update(users).set({ activeUntil }).where(eq(users.no, user.no)).run()
	touch(db, `user:${user.id}`, "me")
	if (user.role === "teacher") touch(db, "school", "homeroom")
	// Nothing runs when a last day passes: only the date shuts those tokens out, so they must not outlive it.
	if (hasLeft(user, clock()) || hasLeft({ activeUntil }, clock())) revokeDevices(db, user.id)
}
