import type { messageViews } from "@school-diary/core"
import { oneIf, type ViewSources } from "../../plumbing/sync/source"
import { listThreads, readThread } from "./threads"

export const messageSources: ViewSources<typeof messageViews> = {
	threads: { ids: () => oneIf(true), read: ({ db, viewer }) => listThreads(db, viewer.id) },
	thread: {
		ids: ({ db, viewer }) => listThreads(db, viewer.id).threads.map((thread) => thread.id),
		read: ({ db, viewer }, id) => readThread(db, viewer.id, id),
	},
}
