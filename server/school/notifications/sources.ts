import { NOTIFICATION_TYPES, type notificationViews } from "@school-diary/core"
import type { ViewSources } from "../../plumbing/sync/source"
import { readFeed } from "./feed"

export const notificationSources: ViewSources<typeof notificationViews> = {
	// Each type has its own first page, since homework alone would fill the whole feed's.
	feed: {
		ids: () => ["", ...NOTIFICATION_TYPES],
		read: ({ db, viewer }, id) =>
			readFeed(db, viewer.id, { type: NOTIFICATION_TYPES.find((type) => type === id) }),
	},
}
