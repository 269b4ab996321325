import { randomUUID } from "node:crypto"
import {
	studentsTaught,
	type Message,
	type NewHomeroomThread,
	type NewMessage,
	type NewThread,
	type Thread,
} from "@school-diary/core"
import { and, eq, lt, sql } from "drizzle-orm"
import type { School, Viewer } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { placeholders, prepared } from "../../plumbing/database/prepared"
import { Refusal } from "../../plumbing/http/refusal"
import { touch } from "../../plumbing/sync/changes"
import { staysOf } from "../classes/enrolments"
import { readContextOf } from "../classes/readContext"
import { classesTaught } from "../classes/teaching"
import { notify, previewOf } from "../notifications/notify"
import { findUser } from "../users/users"
import { isThreadClosed } from "./closed"
import { readHomeroom } from "./homeroom"
import { messages, threadMembers, threads } from "./tables"
import { findThread, toMessage, touchThread } from "./threads"

// Prepared, since the office writes to a whole class in one transaction.
const sentBefore = prepared((db) =>
	db
		.select()
		.from(messages)
		.where(
			and(
				eq(messages.threadId, sql.placeholder("threadId")),
				eq(messages.clientId, sql.placeholder("clientId")),
			),
		)
		.prepare(),
)
const insertMessage = prepared((db) =>
	db
		.insert(messages)
		.values(placeholders("id", "threadId", "authorId", "body", "clientId", "sentAt"))
		.returning()
		.prepare(),
)
const membersOfThread = prepared((db) =>
	db
		.select()
		.from(threadMembers)
		.where(eq(threadMembers.threadId, sql.placeholder("threadId")))
		.prepare(),
)
const insertThread = prepared((db) => db.insert(threads).values(placeholders("id", "subject")).prepare())
const insertMember = prepared((db) =>
	db.insert(threadMembers).values(placeholders("threadId", "userId")).prepare(),
)

/** Adds a message, once for each `clientId`. A null author is the school office. */
export function postMessage(
	school: School,
	threadId: string,
	authorId: string | null,
	{ clientId, body }: NewMessage,
): Message {
	const { db } = school
	const repeated = sentBefore(db).get({ threadId, clientId })
	if (repeated) return toMessage(repeated)

	const row = insertMessage(db).get({
		id: randomUUID(),
		threadId,
		authorId,
		body,
		clientId,
		sentAt: school.clock(),
	})
	const authorName = authorId === null ? null : findUser(db, authorId).displayName
	for (const { userId } of membersOfThread(db).all({ threadId })) {
		const scope = `user:${userId}` as const
		touchThread(db, userId, threadId)
		if (userId !== authorId)
			notify(school, { scope }, threadId, { type: "message", authorName, preview: previewOf(body) })
	}
	return toMessage(row)
}

/** A repeat of a reply that arrived while the thread was open still succeeds. */
export function replyInThread(
	school: School,
	authorId: string,
	threadId: string,
	reply: NewMessage,
): Message {
	const { db } = school
	const { id } = findThread(db, authorId, threadId)
	if (
		isThreadClosed(db, authorId, id, school.clock()) &&
		!sentBefore(db).get({ threadId, clientId: reply.clientId })
	)
		throw new Refusal(409, "thread_closed", "The other side has left the school.")
	return postMessage(school, id, authorId, reply)
}

export function createThread(db: Db, id: string, subject: string, userIds: string[]): void {
	insertThread(db).run({ id, subject })
	for (const userId of userIds) insertMember(db).run({ threadId: id, userId })
}

/** The thread takes `clientId` as its id, so a repeat finds it, even if `addressee` would refuse by then. */
function startOnce(
	school: School,
	authorId: string,
	first: NewMessage & { subject: string },
	addressee: () => string,
): Thread {
	const { db } = school
	const id = first.clientId
	if (!db.select().from(threads).where(eq(threads.id, id)).get()) {
		createThread(db, id, first.subject, [authorId, addressee()])
		postMessage(school, id, authorId, first)
	}
	return findThread(db, authorId, id)
}

/** Starts a teacher's thread with a student of theirs. */
export function startThread(school: School, teacher: Viewer, request: NewThread): Thread {
	return startOnce(school, teacher.id, request, () => {
		const context = readContextOf(school, teacher)
		const stays = staysOf(school.db, request.studentId)
		const isOwn = classesTaught(context).some(
			(taught) =>
				studentsTaught(
					taught,
					stays.filter((stay) => stay.classGroupId === taught.id),
					context.today,
				).length > 0,
		)
		if (!isOwn) throw new Refusal(403, "not_your_student", "You do not teach this student.")
		return request.studentId
	})
}

/** Starts a family's thread with their homeroom teacher. */
export function startHomeroomThread(school: School, student: Viewer, request: NewHomeroomThread): Thread {
	return startOnce(school, student.id, request, () => {
		if (readHomeroom(readContextOf(school, student)).teacher?.id !== request.teacherId)
			throw new Refusal(403, "not_your_homeroom_teacher", "This is not your homeroom teacher.")
		return request.teacherId
	})
}

export function markThreadRead(db: Db, userId: string, threadId: string, seq: number): void {
	const readUpTo = Math.min(seq, findThread(db, userId, threadId).seq)
	const { changes } = db
		.update(threadMembers)
		.set({ readUpTo })
		.where(
			and(
				eq(threadMembers.threadId, threadId),
				eq(threadMembers.userId, userId),
				lt(threadMembers.readUpTo, readUpTo),
			),
		)
		.run()
	if (changes > 0) touch(db, `user:${userId}`, "threads")
}
