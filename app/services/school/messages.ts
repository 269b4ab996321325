import { messageSchema, toInstant } from "@school-diary/core"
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
