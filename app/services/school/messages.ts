import { homeroomTeacherSchema, messageSchema, threadSchema, toInstant } from "@school-diary/core"
import { z } from "zod"
import type { QueuedWrite } from "../sync/queuedWrite"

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

const firstMessageSchema = schema.extend({ teacher: homeroomTeacherSchema, subject: z.string() })
export type FirstMessage = z.infer<typeof firstMessageSchema>

export const homeroomThreadWrite: QueuedWrite<FirstMessage, "threads"> = {
	kind: "homeroomThread",
	schema: firstMessageSchema,
	lane: ({ threadId }) => threadId,
	view: () => ["threads"],
	overlay(threads, unsent, { userId }) {
		const { threadId: id, teacher, subject, body } = unsent.payload
		if (threads.some((thread) => thread.id === id)) return threads
		const participants = [userId, teacher.id]
		const updatedAt = toInstant(unsent.createdAt)
		return [
			{
				id,
				participants,
				withName: teacher.displayName,
				subject,
				preview: body,
				unread: 0,
				updatedAt,
				unsent,
			},
			...threads,
		]
	},
	summary: ({ body }) => ({ label: "messages.text", text: body }),
	async deliver({ cache, connection }, { payload: { threadId: clientId, teacher, subject, body } }) {
		const thread = await connection.ask(
			{ method: "POST", path: "/homeroom/threads", body: { clientId, teacherId: teacher.id, subject, body } },
			threadSchema,
		)
		await cache.changeList("threads", "", (threads) =>
			threads.some(({ id }) => id === thread.id) ? threads : [thread, ...threads],
		)
	},
}
