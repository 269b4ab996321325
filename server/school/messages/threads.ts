import {
	toInstant,
	type Message,
	type Thread,
	type ThreadPage,
	type Threads,
	type ThreadTally,
} from "@school-diary/core"
import { and, count, desc, eq, lt, ne, sql, type SQL } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"
import type { Db } from "../../plumbing/database/open"
import { NEWEST, PAGE_PROBE, pageOf } from "../../plumbing/database/paging"
import { prepared } from "../../plumbing/database/prepared"
import { found } from "../../plumbing/http/refusal"
import { touch } from "../../plumbing/sync/changes"
import { feedSeqsByThread } from "../notifications/feed"
import { previewOf } from "../notifications/notify"
import { users } from "../users/tables"
import { messages, threadMembers, threads } from "./tables"

type ThreadQuery = (values: Record<string, unknown> & { userId: string }) => (Thread & { seq: number })[]

const others = alias(threadMembers, "others")

function threadQuery(db: Db, which: SQL): ThreadQuery {
	const query = db
		.select({
			id: threads.id,
			subject: threads.subject,
			withId: users.id,
			withName: users.displayName,
			seq: messages.seq,
			body: messages.body,
			sentAt: messages.sentAt,
			unread: sql<number>`(
				select count(*) from ${messages} later
				where later.thread_id = ${threads.id} and later.seq > ${threadMembers.readUpTo} and later.author_id is not ${threadMembers.userId}
			)`,
			received: sql<number>`(
				select count(*) from ${messages} theirs
				where theirs.thread_id = ${threads.id} and theirs.author_id is not ${threadMembers.userId}
			)`,
		})
		.from(threadMembers)
		.innerJoin(threads, eq(threads.id, threadMembers.threadId))
		.innerJoin(
			messages,
			eq(messages.seq, sql`(select max(seq) from ${messages} own where own.thread_id = ${threads.id})`),
		)
		.leftJoin(others, and(eq(others.threadId, threads.id), ne(others.userId, threadMembers.userId)))
		.leftJoin(users, eq(users.id, others.userId))
		.where(and(eq(threadMembers.userId, sql.placeholder("userId")), which))
		.orderBy(desc(messages.seq))
		.limit(PAGE_PROBE)
		.prepare()
	return (values) =>
		query.all(values).map(({ withId, body, sentAt, ...row }) => ({
			...row,
			participants: withId === null ? [values.userId] : [values.userId, withId],
			preview: previewOf(body),
			updatedAt: toInstant(sentAt),
		}))
}

const threadsBefore = prepared((db) => threadQuery(db, lt(messages.seq, sql.placeholder("before"))))
const threadWithId = prepared((db) =>
	threadQuery(db, eq(threadMembers.threadId, sql.placeholder("threadId"))),
)
const talliesOf = prepared((db) =>
	db
		.select({
			id: threadMembers.threadId,
			received: count(),
			lastSeq: sql<number>`max(${messages.seq})`,
			unread: sql<number>`sum(${messages.seq} > ${threadMembers.readUpTo})`,
			readUpTo: threadMembers.readUpTo,
		})
		.from(threadMembers)
		.innerJoin(messages, eq(messages.threadId, threadMembers.threadId))
		.where(
			and(
				eq(threadMembers.userId, sql.placeholder("userId")),
				sql`${messages.authorId} is not ${threadMembers.userId}`,
			),
		)
		.groupBy(threadMembers.threadId)
		.prepare(),
)
const messagesBefore = prepared((db) =>
	db
		.select()
		.from(messages)
		.where(
			and(eq(messages.threadId, sql.placeholder("threadId")), lt(messages.seq, sql.placeholder("before"))),
		)
		.orderBy(desc(messages.seq))
		.limit(PAGE_PROBE)
		.prepare(),
)

export function toMessage(row: typeof messages.$inferSelect): Message {
	return { ...row, sentAt: toInstant(row.sentAt) }
}

function readTallies(db: Db, userId: string): ThreadTally[] {
	const feedSeqs = feedSeqsByThread(db, userId)
	return talliesOf(db)
		.all({ userId })
		.map((tally) => ({ ...tally, feedSeqs: feedSeqs.get(tally.id) ?? [] }))
}

export function listThreads(db: Db, userId: string, before: number = NEWEST): Threads {
	const { rows, next } = pageOf(threadsBefore(db)({ userId, before }), (row) => row.seq)
	return { threads: rows, next, ...(before === NEWEST && { tallies: readTallies(db, userId) }) }
}

/** A thread that the user is not in does not exist for them. */
export function findThread(db: Db, userId: string, threadId: string): Thread & { seq: number } {
	return found(threadWithId(db)({ userId, threadId })[0], "thread")
}

export function readThread(db: Db, userId: string, threadId: string, before: number = NEWEST): ThreadPage {
	const thread = findThread(db, userId, threadId)
	const { rows, next } = pageOf(messagesBefore(db).all({ threadId, before }), (row) => row.seq)
	return { thread, messages: rows.map(toMessage), next }
}

/** Tells everyone who has a thread with this user. */
export function touchThreadsWith(db: Db, userId: string): void {
	const partners = db
		.select({ userId: others.userId, threadId: others.threadId })
		.from(threadMembers)
		.innerJoin(others, and(eq(others.threadId, threadMembers.threadId), ne(others.userId, userId)))
		.where(eq(threadMembers.userId, userId))
	for (const partner of partners.all()) touchThread(db, partner.userId, partner.threadId)
}

export function touchThread(db: Db, userId: string, threadId: string): void {
	touch(db, `user:${userId}`, "threads")
	touch(db, `user:${userId}`, "thread", threadId)
}
