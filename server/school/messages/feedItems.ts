import { eq } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { renameAuthor, scopesTold } from "../notifications/notify"
import { threadMembers } from "./tables"

/** Puts a corrected name on what the user has written, in the feeds of those who got it. */
export function renameAuthorInFeeds(db: Db, userId: string, name: string): void {
	for (const { threadId } of db.select().from(threadMembers).where(eq(threadMembers.userId, userId)).all())
		for (const scope of scopesTold(db, "message", threadId))
			if (scope !== `user:${userId}`) renameAuthor(db, scope, threadId, name)
}
