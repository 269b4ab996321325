import { randomUUID } from "node:crypto"
import { and, desc, eq, sql, type SQL } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { found } from "../../plumbing/http/refusal"
import { postMessage } from "../messages/send"
import { IS_FROM_OFFICE, messages, threadMembers, threads } from "../messages/tables"
import { users } from "../users/tables"
import { withOffice } from "./mail"

/** A thread between the office and one account, with its last message. */
export interface Conversation {
	id: string
	subject: string
	userId: string
	displayName: string
	seq: number
	/** Null when the office wrote last. */
	authorId: string | null
	body: string
	sentAt: number
	awaitsAnswer: boolean
}

const IS_LAST = sql`not exists (select 1 from ${messages} later where later.thread_id = ${messages.threadId} and later.seq > ${messages.seq})`
const AWAITS_ANSWER = sql`(${messages.authorId} is not null and ${messages.seq} > ${threads.dismissedUpTo})`
/** Its last word in each. The office begins every thread of its own. */
const OFFICE_THREADS = sql`(select thread_id, max(seq) as seq from ${messages} where ${IS_FROM_OFFICE} group by thread_id) said`
const LAST_SEQ = sql`(select max(own.seq) from ${messages} own where own.thread_id = said.thread_id)`

function conversations(db: Db, which: SQL | undefined): Conversation[] {
	return db
		.select({
			id: threads.id,
			subject: threads.subject,
			userId: users.id,
			displayName: users.displayName,
			seq: messages.seq,
			authorId: messages.authorId,
			body: messages.body,
			sentAt: messages.sentAt,
			awaitsAnswer: sql`${AWAITS_ANSWER}`.mapWith(Boolean),
		})
		.from(messages)
		.innerJoin(threads, eq(threads.id, messages.threadId))
		.innerJoin(threadMembers, eq(threadMembers.threadId, threads.id))
		.innerJoin(users, eq(users.id, threadMembers.userId))
		.where(and(which, IS_LAST, withOffice))
		.orderBy(desc(messages.seq))
		.all()
}

export function unansweredConversations(db: Db): Conversation[] {
	const replies = sql`select reply.seq from ${OFFICE_THREADS}
		cross join ${messages} reply on reply.thread_id = said.thread_id and reply.seq > said.seq`
	return conversations(db, and(sql`${messages.seq} in (${replies})`, AWAITS_ANSWER))
}

/** The ids of the office's threads, latest first. They are many, so a list reads only one page's with `conversationsWithIds`. */
export function conversationIds(db: Db, userIds?: string[]): string[] {
	const isAmong = userIds
		? sql`said.thread_id in (select thread_id from ${threadMembers} where user_id in (select value from json_each(${JSON.stringify(userIds)})))`
		: sql`true`
	return db
		.all<{ id: string }>(
			sql`select said.thread_id as id from ${OFFICE_THREADS} where ${isAmong} order by ${LAST_SEQ} desc`,
		)
		.map(({ id }) => id)
}

export function conversationsWithIds(db: Db, ids: readonly string[]): Conversation[] {
	return conversations(db, sql`${messages.threadId} in (select value from json_each(${JSON.stringify(ids)}))`)
}

/** A thread between a teacher and a family does not exist for the office. */
export function findConversation(db: Db, id: string): Conversation {
	return found(conversationsWithIds(db, [id])[0], "thread")
}

export function messagesIn(db: Db, { id }: Conversation): (typeof messages.$inferSelect)[] {
	return db.select().from(messages).where(eq(messages.threadId, id)).orderBy(messages.seq).all()
}

export function answer(school: School, { id }: Conversation, body: string): void {
	postMessage(school, id, null, { clientId: randomUUID(), body })
}

/** Says that the replies up to the one that the clerk saw need no answer. A later one still does; 0 takes it back. */
export function dismissReplies(db: Db, { id, seq }: Conversation, upTo: number): void {
	db.update(threads)
		.set({ dismissedUpTo: Math.min(seq, upTo) })
		.where(eq(threads.id, id))
		.run()
}
