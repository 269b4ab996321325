import { z } from "zod"
import { idSchema, instantSchema, pageQuerySchema, pageSchema } from "./common"
import { defineView } from "./view"

export const MESSAGE_LIMIT = 2000
export const TITLE_LIMIT = 120

export const bodySchema = z.string().trim().min(1).max(MESSAGE_LIMIT)
export const titleSchema = z.string().trim().min(1).max(TITLE_LIMIT)

export const threadSchema = z.object({
	id: idSchema,
	participants: z.array(idSchema),
	/** The other side's name; null for the school office. */
	withName: z.string().nullable(),
	subject: z.string(),
	preview: z.string(),
	unread: z.int(),
	updatedAt: instantSchema,
})
export const threadsSchema = pageSchema.extend({ threads: z.array(threadSchema) })

export const messageSchema = z.object({
	id: idSchema,
	/** Grows with each message of the school, so it orders them. */
	seq: z.int(),
	threadId: idSchema,
	/** Null for the school office. */
	authorId: idSchema.nullable(),
	body: z.string(),
	sentAt: instantSchema,
	clientId: idSchema,
})
export const threadPageSchema = pageSchema.extend({
	thread: threadSchema.omit({ unread: true }),
	messages: z.array(messageSchema),
})

export const newMessageSchema = z.object({ clientId: idSchema, body: bodySchema })
export const threadTextSchema = z.object({ subject: titleSchema, body: bodySchema })
export const newThreadSchema = threadTextSchema.extend({ clientId: idSchema, studentId: idSchema })
/** Marks everything up to a `seq` as read. */
export const readUpToSchema = z.object({ seq: z.int().min(0) })

export type Thread = z.infer<typeof threadSchema>
export type Threads = z.infer<typeof threadsSchema>
export type Message = z.infer<typeof messageSchema>
export type ThreadPage = z.infer<typeof threadPageSchema>
export type NewMessage = z.infer<typeof newMessageSchema>
export type NewThread = z.infer<typeof newThreadSchema>

export type MessageErrorCode = "not_your_student"

export const messageViews = {
	threads: defineView("/threads", threadsSchema, { query: pageQuerySchema }),
	thread: defineView("/threads/:id/messages", threadPageSchema, { query: pageQuerySchema }),
}
