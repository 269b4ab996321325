import { z } from "zod"
import { dateSchema, idSchema, instantSchema, pageQuerySchema, pageSchema } from "./common"
import { defineView } from "./view"

export const NOTIFICATION_TYPES = ["homework", "substitution", "announcement", "invoice", "message"] as const

/** A lesson put in a free period; a cancellation taken back; a substitution taken back. */
const lessonChangeSchema = z.enum(["added", "reinstated", "asPlanned"])

/** The facts of a notification. The app words them in the phone's language. */
export const newsSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("homework"), date: dateSchema, subjectName: z.string(), homework: z.string() }),
	z.object({
		type: z.literal("substitution"),
		date: dateSchema,
		period: z.int(),
		subjectName: z.string(),
		cancelled: z.boolean(),
		change: lessonChangeSchema.optional(),
	}),
	z.object({ type: z.literal("announcement"), title: z.string() }),
	z.object({
		type: z.literal("invoice"),
		title: z.string(),
		amountTiyin: z.int(),
		dueDate: dateSchema,
		/** Set once nothing is owed: paid through a provider, or settled at the office. */
		closed: z.enum(["paid", "settled"]).optional(),
	}),
	/** A null author is the school office. */
	z.object({ type: z.literal("message"), authorName: z.string().nullable(), preview: z.string() }),
])

export const notificationSchema = z.object({
	id: idSchema,
	/** Grows with each notification of the school, so it orders them. */
	seq: z.int(),
	userId: idSchema,
	type: z.enum(NOTIFICATION_TYPES),
	/** The lesson, announcement, invoice or thread. */
	targetId: idSchema,
	news: newsSchema,
	createdAt: instantSchema,
	read: z.boolean(),
})
export const feedQuerySchema = pageQuerySchema.extend({ type: z.enum(NOTIFICATION_TYPES).optional() })
/** A badge says "99+" from here on, so a device need count no further. */
export const FEED_COUNT_LIMIT = 100
export const feedSchema = pageSchema.extend({
	notifications: z.array(notificationSchema),
	/** How far the account has read, on any of its devices. */
	readUpTo: z.int().optional(),
	/**
	 * On the whole feed's first page: the `seq` of the items that follow it, to `FEED_COUNT_LIMIT` in all.
	 * Messages are left out, since the threads' tallies have theirs.
	 */
	earlier: z.array(z.int()).optional(),
})

export type LessonChange = z.infer<typeof lessonChangeSchema>
export type News = z.infer<typeof newsSchema>
export type NotificationType = News["type"]
export type FeedItem = z.infer<typeof notificationSchema>
export type FeedQuery = z.infer<typeof feedQuerySchema>
export type Feed = z.infer<typeof feedSchema>

export const notificationViews = {
	/** The id is a type, or empty for the whole feed. */
	feed: defineView("/notifications", feedSchema, { query: feedQuerySchema, keyedBy: "type" }),
}
