import { lessonSchema, logEditSchema } from "@school-diary/core"
import { z } from "zod"

/** What the teacher has changed in a log since its last Save. */
export const draftSchema = z.object({
	/** As it was on screen, since the office may take the lesson off the teacher's days. */
	lesson: lessonSchema,
	edits: z.array(logEditSchema),
	/** The server's version of the log when the draft began. */
	seenVersion: z.int(),
})

export const logWorkSchema = draftSchema.extend({
	roster: z.array(z.string()),
	savedAt: z.string(),
	/** Of the students marked, by id, in case the office takes one off the roster. */
	names: z.record(z.string(), z.string()),
	/** The whole log as the teacher saw it on saving. Null for what the phone itself sends again after a restore. */
	shown: z.array(logEditSchema).nullable(),
})

const workSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("lessonLog"), payload: logWorkSchema }),
	z.object({ kind: z.literal("message"), payload: z.object({ threadId: z.string(), body: z.string() }) }),
	z.object({
		kind: z.literal("announcement"),
		payload: z.object({
			action: z.enum(["create", "edit", "delete"]),
			announcementId: z.string(),
			classGroupId: z.string(),
			title: z.string(),
			body: z.string(),
		}),
	}),
])

/** An item that has been sent is removed. */
export const outboxItemSchema = workSchema.and(
	z.object({
		/** Also the write's `clientId`. */
		id: z.string(),
		/** Orders the items, whatever the phone's clock has done. */
		seq: z.int(),
		state: z.enum(["pending", "failed"]),
		attempts: z.int(),
		/** Why the last try did not succeed. */
		reason: z.string().nullable(),
		createdAt: z.number(),
	}),
)

export type Draft = z.infer<typeof draftSchema>
export type LogWork = z.infer<typeof logWorkSchema>
/** A write that can wait for the network. */
export type Work = z.infer<typeof workSchema>
export type OutboxItem = z.infer<typeof outboxItemSchema>
export type ItemOf<Kind extends Work["kind"]> = Extract<OutboxItem, { kind: Kind }>

/** The lesson, thread or announcement. Items of one lane go one at a time, oldest first. */
export function laneOf({ kind, payload }: Work): string {
	if (kind === "lessonLog") return payload.lesson.id
	return kind === "message" ? payload.threadId : payload.announcementId
}

export function inOrder(items: readonly OutboxItem[]): OutboxItem[] {
	return [...items].sort((one, other) => one.seq - other.seq)
}

/** The items of a kind, oldest first: all of them, or one lane's. */
export function itemsOf<Kind extends Work["kind"]>(
	items: readonly OutboxItem[],
	kind: Kind,
	lane?: string,
): ItemOf<Kind>[] {
	return inOrder(items).filter(
		(item): item is ItemOf<Kind> => item.kind === kind && (lane === undefined || laneOf(item) === lane),
	)
}

/** A pending item at the head of its lane has been tried, and a lost answer looks like no network. */
export function mayHaveArrived(item: OutboxItem, items: readonly OutboxItem[]): boolean {
	return item.state === "pending" && itemsOf(items, item.kind, laneOf(item))[0]?.id === item.id
}
