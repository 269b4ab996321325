import type { ViewSources } from "../../plumbing/sync/source"
import { isThreadClosed } from "./closed"
import { readHomeroom } from "./homeroom"
import { listThreads, readThread } from "./threads"

export const messageSources: ViewSources<"homeroom" | "threads" | "thread"> = {
	homeroom: { summary: "The student's homeroom teacher", access: "student", read: readHomeroom, daily: true },
	threads: {
		summary: "The account's threads, with unread counts",
		access: "account",
		read: ({ db, viewer }, { before }) => listThreads(db, viewer.id, before),
	},
	thread: {
		summary: "A thread's messages",
		access: "account",
		kept: ({ db, viewer }) => listThreads(db, viewer.id).threads.map((thread) => thread.id),
		read: ({ db, viewer, now }, { id, before }) => ({
			...readThread(db, viewer.id, id, before),
			closed: isThreadClosed(db, viewer.id, id, now),
		}),
		daily: (id, { db, viewer, now }) => isThreadClosed(db, viewer.id, id, now),
	},
}
