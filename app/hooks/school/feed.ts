import type { FeedItem } from "@school-diary/core"
import { useState } from "react"
import { usePagedView } from "../engine/usePagedView"
import { useReadReceipt } from "../engine/useReadReceipt"
import { useSavedView } from "../engine/useView"
import type { PagedQuery } from "../ui/query"

/** The notifications of one type or, given "", of all. */
export function useFeed(type: string): PagedQuery<FeedItem> {
	return usePagedView("feed", type)
}

export function useUnreadFeedCount(): number | undefined {
	return useSavedView("feed").data?.notifications.filter((item) => !item.read).length
}

/** The whole feed counts as read while the caller is in view. Returns whether an item was new as it opened, or came since. */
export function useReadFeed(): (item: FeedItem) => boolean {
	const latest = useSavedView("feed").data?.notifications ?? []
	const [readBefore] = useState(latest.find((item) => item.read)?.seq ?? (latest.at(-1)?.seq ?? 1) - 1)
	useReadReceipt("/notifications/read", latest.find((item) => !item.read)?.seq)
	return (item) => item.seq > readBefore
}
