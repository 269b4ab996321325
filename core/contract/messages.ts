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
	/** By the account, on any of its devices. */
	unread: z.int(),
	/** How many messages the other side has written. */
	received: z.int().optional(),
	updatedAt: instantSchema,
})
/** The other side's messages in one thread, from which a device works out its own unread count. */
const threadTallySchema = z.object({
	id: idSchema,
	received: z.int(),
	lastSeq: z.int(),
	unread: z.int(),
	readUpTo: z.int(),
	/** The `seq` of their notifications, newest first, up to `FEED_COUNT_LIMIT`. */
	feedSeqs: z.array(z.int()).optional(),
})
export const threadsSchema = pageSchema.extend({
	threads: z.array(threadSchema),
	/** On the first page, for the threads of every page. */
	tallies: z.array(threadTallySchema).optional(),
})

export const homeroomTeacherSchema = z.object({ id: idSchema, displayName: z.string() })
export const homeroomSchema = z.object({ teacher: homeroomTeacherSchema.nullable() })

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
	/** The other side has left the school, so a reply is refused. */
	closed: z.boolean().optional(),
})

export const newMessageSchema = z.object({ clientId: idSchema, body: bodySchema })
export const threadTextSchema = z.object({ subject: titleSchema, body: bodySchema })
export const newThreadSchema = threadTextSchema.extend({ clientId: idSchema, studentId: idSchema })
/** It names the teacher, so that a message which waited offline never goes to someone it was not written for. */
export const newHomeroomThreadSchema = threadTextSchema.extend({ clientId: idSchema, teacherId: idSchema })
/** Marks everything up to a `seq` as read. */
export const readUpToSchema = z.object({ seq: z.int().min(0) })

export type Thread = z.infer<typeof threadSchema>
export type Threads = z.infer<typeof threadsSchema>
export type Message = z.infer<typeof messageSchema>
export type ThreadPage = z.infer<typeof threadPageSchema>
export type NewMessage = z.infer<typeof newMessageSchema>
export type NewThread = z.infer<typeof newThreadSchema>
export type ThreadTally = z.infer<typeof threadTallySchema>
export type HomeroomTeacher = z.infer<typeof homeroomTeacherSchema>
export type Homeroom = z.infer<typeof homeroomSchema>
export type NewHomeroomThread = z.infer<typeof newHomeroomThreadSchema>

export type MessageErrorCode =
	"not_your_student" | "not_your_homeroom_teacher" | "thread_closed" | "stale_announcement"

export const messageViews = {
	homeroom: defineView("/homeroom", homeroomSchema),
	threads: defineView("/threads", threadsSchema, { query: pageQuerySchema }),
	thread: defineView("/threads/:id/messages", threadPageSchema, { query: pageQuerySchema }),
}
