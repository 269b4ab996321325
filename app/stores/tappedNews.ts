import { notificationSchema } from "@school-diary/core"
import { z } from "zod"
import { create } from "zustand"
import type { BannerItem } from "../types/news"

const bannerItemSchema: z.ZodType<BannerItem> = notificationSchema.or(
	z.object({ type: z.literal("marks"), id: z.string(), userId: z.string() }),
)

/** The tapped notification whose target opens once the app is unlocked. */
export const useTappedNews = create<{ item: BannerItem | null }>(() => ({ item: null }))

const handled = new Set<string>()

export function noteBannerTap(data: unknown): void {
	const item = bannerItemSchema.safeParse(data).data
	if (!item || handled.has(item.userId + item.id)) return
	handled.add(item.userId + item.id)
	useTappedNews.setState({ item })
}
