import { and, eq, ne, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { hasLeft } from "../accounts/sessions"
import { users } from "../users/tables"
import { threadMembers } from "./tables"

const otherSide = prepared((db) =>
	db
		.select({ activeUntil: users.activeUntil })
		.from(threadMembers)
		.innerJoin(users, eq(users.id, threadMembers.userId))
		.where(
			and(
				eq(threadMembers.threadId, sql.placeholder("threadId")),
				ne(threadMembers.userId, sql.placeholder("userId")),
			),
		)
		.prepare(),
)

/** Whether the one whom this user writes to has left the school. The office never does. */
export function isThreadClosed(db: Db, userId: string, threadId: string, now: number): boolean {
	const other = otherSide(db).get({ userId, threadId })
	return !!other && hasLeft(other, now)
}
