import { randomUUID } from "node:crypto"
import { momentOf, type AnnouncementText } from "@school-diary/core"
import { and, eq, gte, sql } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { publishAnnouncement } from "../announcements/publish"
import { createThread, postMessage } from "../messages/send"
import { messages, threadMembers, threads } from "../messages/tables"
import { users } from "../users/tables"
import { accountNamed } from "./accounts"
import { classNamed } from "./classNamed"

export interface OfficeReply {
	sentAt: number
	username: string
	name: string
	subject: string
	body: string
}

const withOffice = sql`(select count(*) from ${threadMembers} members where members.thread_id = ${threads.id}) = 1`

function officeThread(db: Db, userId: string, subject: string): string {
	const known = db
		.select({ id: threads.id })
		.from(threadMembers)
		.innerJoin(threads, eq(threads.id, threadMembers.threadId))
		.where(and(eq(threadMembers.userId, userId), eq(threads.subject, subject), withOffice))
		.get()
	if (known) return known.id
	const id = randomUUID()
	createThread(db, id, subject, [userId])
	return id
}

/** Writes to each account. The same subject again continues that thread. */
export function sendOfficeMessage(
	school: School,
	usernames: string[],
	{ subject, body }: { subject: string; body: string },
): Promise<void> {
	return school.write(() => {
		for (const userId of new Set(usernames.map((username) => accountNamed(school.db, username).id))) {
			postMessage(school, officeThread(school.db, userId, subject), null, { clientId: randomUUID(), body })
		}
	})
}

/** Announces to one class, or to the whole school. */
export function sendOfficeAnnouncement(
	school: School,
	className: string | undefined,
	text: AnnouncementText,
): Promise<void> {
	const classGroupId = className === undefined ? null : classNamed(school, className).id
	return school.write(() =>
		publishAnnouncement(school, { id: randomUUID(), authorId: null, classGroupId, ...text }),
	)
}

export function repliesToOffice(db: Db, since: string): OfficeReply[] {
	return db
		.select({
			sentAt: messages.sentAt,
			username: users.username,
			name: users.displayName,
			subject: threads.subject,
			body: messages.body,
		})
		.from(messages)
		.innerJoin(threads, eq(threads.id, messages.threadId))
		.innerJoin(users, eq(users.id, messages.authorId))
		.where(and(gte(messages.sentAt, momentOf(since)), withOffice))
		.orderBy(messages.seq)
		.all()
}
