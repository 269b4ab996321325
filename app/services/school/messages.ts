import { homeroomTeacherSchema, messageSchema, threadSchema, toInstant } from "@school-diary/core"
import { z } from "zod"
import type { QueuedWrite, Shown } from "../sync/queuedWrite"

const schema = z.object({ threadId: z.string(), body: z.string() })

export const messageWrite: QueuedWrite<z.infer<typeof schema>, "thread"> = {
	kind: "message",
	schema,
	lane: ({ threadId }) => threadId,
	view: ({ threadId }) => ["thread", threadId],
	overlay(messages, unsent, { userId }) {
		const { id, payload, createdAt } = unsent
		// A message whose answer was lost is both queued and in the thread, and shows once.
		if (messages.some(({ clientId }) => clientId === id)) return messages
		return [
			{ ...payload, id, clientId: id, seq: 0, authorId: userId, sentAt: toInstant(createdAt), unsent },
			...messages,
		]
	},
	summary: ({ body }) => ({ label: "messages.text", text: body }),
	async deliver({ cache, connection }, { id: clientId, payload: { threadId, body } }) {
		const sent = await connection.ask(
			{ method: "POST", path: `/threads/${threadId}/messages`, body: { clientId, body } },
			messageSchema,
		)
		await cache.changeList("thread", threadId, (messages) =>
			sent.seq > (messages[0]?.seq ?? 0) ? [sent, ...messages] : messages,
		)
	},
}

const firstMessageSchema = schema.extend({ subject: z.string() })
const toHomeroomSchema = firstMessageSchema.extend({ teacher: homeroomTeacherSchema })
const toStudentSchema = firstMessageSchema.extend({ studentId: z.string(), displayName: z.string() })

/** A thread's first message. It is posted to `path`, with the addressee's id in `idField`. */
function firstMessageWrite<Payload extends z.infer<typeof firstMessageSchema>>({
	path,
	idField,
	addresseeOf,
	...stored
}: Pick<QueuedWrite<Payload>, "kind" | "schema"> & {
	path: string
	idField: string
	addresseeOf: (payload: Payload) => { id: string; displayName: string }
}): QueuedWrite<Payload, "threads"> {
	return {
		...stored,
		lane: ({ threadId }) => threadId,
		view: () => ["threads"],
		overlay(threads, unsent, { userId }): Shown<"threads"> {
			const { threadId: id, subject, body: preview } = unsent.payload
			if (threads.some((thread) => thread.id === id)) return threads
			const { id: withId, displayName: withName } = addresseeOf(unsent.payload)
			const updatedAt = toInstant(unsent.createdAt)
			return [
				{ id, participants: [userId, withId], withName, subject, preview, unread: 0, updatedAt, unsent },
				...threads,
			]
		},
		summary: ({ body }) => ({ label: "messages.text", text: body }),
		async deliver({ cache, connection }, { payload }): Promise<void> {
			const { threadId: clientId, subject, body } = payload
			const thread = await connection.ask(
				{ method: "POST", path, body: { clientId, [idField]: addresseeOf(payload).id, subject, body } },
				threadSchema,
			)
			await cache.changeList("threads", "", (threads) =>
				threads.some(({ id }) => id === thread.id) ? threads : [thread, ...threads],
			)
		},
	}
}

export const homeroomThreadWrite = firstMessageWrite({
	kind: "homeroomThread",
	schema: toHomeroomSchema,
	path: "/homeroom/threads",
	idField: "teacherId",
	addresseeOf: ({ teacher }) => teacher,
})

export const studentThreadWrite = firstMessageWrite({
	kind: "studentThread",
	schema: toStudentSchema,
	path: "/threads",
	idField: "studentId",
	addresseeOf: ({ studentId: id, displayName }) => ({ id, displayName }),
})
