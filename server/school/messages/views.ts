import type { ViewSources } from "../../plumbing/sync/source"
import { listThreads, readThread } from "./threads"

export const messageSources: ViewSources<"threads" | "thread"> = {
	threads: {
		summary: "The account's threads, with unread counts",
		access: "account",
		read: ({ db, viewer }, { before }) => listThreads(db, viewer.id, before),
	},
	thread: {
		summary: "A thread's messages",
		access: "account",
		kept: ({ db, viewer }) => listThreads(db, viewer.id).threads.map((thread) => thread.id),
		read: ({ db, viewer }, { id, before }) => readThread(db, viewer.id, id, before),
	},
}
