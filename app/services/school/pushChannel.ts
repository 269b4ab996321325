import { okSchema, type FeedItem } from "@school-diary/core"
import type { PushChannel } from "../../types/news"
import { askBannerPermission, bannerPermission } from "../phone/banners"
import type { SyncEngine } from "../sync/syncEngine"

/** Holds the epoch and `seq` of the last item that raised a banner. */
const LAST_BANNER = "announced"

/** The items that have raised no banner on this phone. A first sync, or one after a restore, has none. */
function takeFreshItems({ cache, localState }: SyncEngine): FeedItem[] {
	const items = cache.get("feed")?.notifications
	if (!items || cache.epoch === undefined) return []
	const [epoch, seq] = localState.get(LAST_BANNER) ?? []
	const isFirst = epoch !== cache.epoch
	const fresh = isFirst ? [] : items.filter((item) => item.seq > Number(seq))
	if (isFirst || fresh.length > 0) void localState.set(LAST_BANNER, [cache.epoch, String(items[0]?.seq ?? 0)])
	return fresh.reverse()
}

/** The school's own channel: whatever its socket or the background task makes the phone sync. */
export function schoolChannel(engine: SyncEngine): PushChannel {
	return {
		async register(deviceId) {
			const body = { pushToken: "school-socket" }
			await Promise.all([
				askBannerPermission(),
				engine.connection.ask({ method: "PUT", path: `/devices/${deviceId}/push`, body }, okSchema),
			])
		},
		onNotification: (listener) => engine.onSynced(() => takeFreshItems(engine).forEach(listener)),
		permissionState: bannerPermission,
	}
}
