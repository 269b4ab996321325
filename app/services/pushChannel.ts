import { okSchema, type FeedItem } from "@school-diary/core"
import type { PushChannel } from "../types/news"
import { askBannerPermission, bannerPermission } from "./phone/banners"
import type { Replica } from "./sync/replica"

/** The items that this phone has not announced. A first sync, or one after a restore, has none. */
function takeFreshItems({ cache, marks }: Replica): FeedItem[] {
	const items = cache.get("feed")?.notifications
	if (!items || cache.epoch === undefined) return []
	const [epoch, seq] = marks.get("announced") ?? []
	const isFirst = epoch !== cache.epoch
	const fresh = isFirst ? [] : items.filter((item) => item.seq > Number(seq))
	if (isFirst || fresh.length > 0) void marks.set("announced", [cache.epoch, String(items[0]?.seq ?? 0)])
	return fresh.reverse()
}

/** The school's own channel: whatever its socket or the background task makes the phone sync. */
export function schoolChannel(replica: Replica): PushChannel {
	return {
		async register(deviceId) {
			const body = { pushToken: "school-socket" }
			await Promise.all([
				askBannerPermission(),
				replica.connection.ask({ method: "PUT", path: `/devices/${deviceId}/push`, body }, okSchema),
			])
		},
		onNotification: (listener) => replica.onSynced(() => takeFreshItems(replica).forEach(listener)),
		permissionState: bannerPermission,
	}
}
