import type { FeedItem, Lesson, Mark } from "@school-diary/core"

export type BannerPermission = "granted" | "denied" | "undetermined"

export type MarkedLesson = Lesson & { entry: Mark }

/** A lesson's mark, beside the one that this phone knew before. */
export interface MarkNews {
	lesson: MarkedLesson
	was: Mark
}

/** A notification from the server, or the phone's own word of new marks. */
export type BannerItem = FeedItem | { type: "marks"; id: string; userId: string }

export interface Banner {
	title: string
	body: string
	item: BannerItem
}

/** How one account's notifications reach this phone. */
export interface PushChannel {
	register: (deviceId: string) => Promise<void>
	/** Returns what stops the listening. */
	onNotification: (listener: (item: FeedItem) => void) => () => void
	permissionState: () => Promise<BannerPermission>
}
