import type { FeedItem } from "@school-diary/core"
import { useEffect, useState } from "react"
import { countUnreadFeed, feedShownUpTo, markFeedShown, messageItems } from "../../services/school/reading"
import { useDerived } from "../engine/useDerived"
import { useEngine } from "../engine/useEngine"
import { usePagedView } from "../engine/usePagedView"
import { useSavedView } from "../engine/useView"
import type { PagedQuery } from "../ui/query"
import { useIsOnScreen } from "../ui/useVisibility"

/** The notifications of one type or, given "", of all. */
export function useFeed(type: string): PagedQuery<FeedItem> {
	return usePagedView("feed", type)
}

/** The notifications that this phone has not shown. */
export function useUnreadFeedCount(): number {
	const engine = useEngine()
	return useDerived([engine.cache.views, engine.reading], engine, () => countUnreadFeed(engine))
}

/**
 * The whole feed counts as read while the caller is in view. Returns whether an item was new as it opened, or came
 * since. A message that has been read in its thread is not.
 */
export function useReadFeed(): (item: FeedItem) => boolean {
	const engine = useEngine()
	const isOnScreen = useIsOnScreen()
	const newest = useSavedView("feed").data?.notifications[0]?.seq
	const [readBefore] = useState(() => feedShownUpTo(engine))
	useEffect(() => {
		if (isOnScreen && newest !== undefined) markFeedShown(engine, newest)
	}, [engine, isOnScreen, newest])
	const readInThreads = useDerived(
		[engine.cache.views, engine.reading],
		engine,
		() => messageItems(engine).read,
	)
	return ({ seq, read }) =>
		(readBefore === undefined ? !read : seq > readBefore) && !readInThreads.includes(seq)
}
