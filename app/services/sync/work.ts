import type { AnnouncementText, Lesson, LogContent } from "@school-diary/core"

export interface LogWork {
	/** As it was when saved, since the office may take the lesson off the teacher's days. */
	lesson: Lesson
	edits: LogContent
	/** Of the students marked, by id, in case the office takes one off the roster. */
	names: Partial<Record<string, string>>
	/** The whole log as the teacher saw it on saving, and the server's version behind that. */
	shown: LogContent
	seenVersion: number
	syncedAt: string | null
}

export interface MessageWork {
	threadId: string
	body: string
}

export interface AnnouncementWork extends AnnouncementText {
	action: "create" | "edit" | "delete"
	announcementId: string
	classGroupId: string
}

/** A write that can wait for the network. */
export type Work =
	| { kind: "lessonLog"; payload: LogWork }
	| { kind: "message"; payload: MessageWork }
	| { kind: "announcement"; payload: AnnouncementWork }

/** An item that has been sent is removed. */
export type OutboxItem = Work & {
	/** Also the write's `clientId`. */
	id: string
	/** Orders the items, whatever the phone's clock has done. */
	seq: number
	state: "pending" | "failed"
	attempts: number
	/** Why the last try did not succeed. */
	reason: string | null
	createdAt: number
}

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
