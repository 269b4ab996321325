import { randomUUID } from "node:crypto"
import { momentOf, type AnnouncementText } from "@school-diary/core"
import { and, eq, gte, sql } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { publishAnnouncement } from "../announcements/publish"
import { createThread, postMessage } from "../messages/send"
import { messages, threadMembers, threads } from "../messages/tables"
import { users } from "../users/tables"
import { accountNamed } from "./accounts"
import { classNamed } from "./classNamed"

interface Letter {
	subject: string
	body: string
}

export interface OfficeReply {
	sentAt: number
	username: string
	name: string
	subject: string
	body: string
}

export const withOffice = sql`(select count(*) from ${threadMembers} members where members.thread_id = ${threads.id}) = 1`

const threadAbout = prepared((db) =>
	db
		.select({ id: threads.id })
		.from(threadMembers)
		.innerJoin(threads, eq(threads.id, threadMembers.threadId))
		.where(
			and(
				eq(threadMembers.userId, sql.placeholder("userId")),
				eq(threads.subject, sql.placeholder("subject")),
				withOffice,
			),
		)
		.prepare(),
)

function officeThread(db: Db, userId: string, subject: string): string {
	const known = threadAbout(db).get({ userId, subject })
	if (known) return known.id
	const id = randomUUID()
	createThread(db, id, subject, [userId])
	return id
}

/** Gives each account a thread of its own, or continues the one with this subject. Call it inside `school.write`. */
export function writeAsOffice(school: School, userIds: string[], { subject, body }: Letter): void {
	for (const userId of new Set(userIds))
		postMessage(school, officeThread(school.db, userId, subject), null, { clientId: randomUUID(), body })
}

export function sendOfficeMessage(school: School, usernames: string[], letter: Letter): Promise<void> {
	const idOf = (username: string): string => accountNamed(school.db, username).id
	return school.write(() => writeAsOffice(school, usernames.map(idOf), letter))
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
