import { notificationSchema, type FeedItem } from "@school-diary/core"
import { create } from "zustand"

/** The tapped notification whose target opens once the app is unlocked. */
export const useTappedNews = create<{ item: FeedItem | null }>(() => ({ item: null }))

const handled = new Set<string>()

export function noteBannerTap(data: unknown): void {
	const item = notificationSchema.safeParse(data).data
	if (!item || handled.has(item.userId + item.id)) return
	handled.add(item.userId + item.id)
	useTappedNews.setState({ item })
}
