import { NOTIFICATION_TYPES } from "@school-diary/core"
import type { ViewSources } from "../../plumbing/sync/source"
import { readFeed } from "./feed"

export const notificationSources: ViewSources<"feed"> = {
	feed: {
		summary: "The account's feed",
		access: "account",
		// Each type has its own first page, since homework alone would fill the whole feed's.
		kept: () => ["", ...NOTIFICATION_TYPES],
		read: ({ db, viewer }, query) => readFeed(db, viewer.id, query),
	},
}
