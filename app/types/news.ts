import type { FeedItem } from "@school-diary/core"

export type BannerPermission = "granted" | "denied" | "undetermined"

export interface Banner {
	title: string
	body: string
	item: FeedItem
}

/** How one account's notifications reach this phone. */
export interface PushChannel {
	register: (deviceId: string) => Promise<void>
	/** Returns what stops the listening. */
	onNotification: (listener: (item: FeedItem) => void) => () => void
	permissionState: () => Promise<BannerPermission>
}
