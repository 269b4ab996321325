import { t } from "i18next"
import { FORMATS } from "../helpers/format"
import { wordNews } from "../helpers/news"
import { showBanner } from "../services/phone/banners"
import { logError } from "../services/phone/errorLog"
import { currentLanguage } from "../stores/language"
import type { PushChannel } from "../types/news"

/** Shows a channel's notifications as the phone's own, under the account's name. Returns what stops it. */
export function showNewsAsBanners(channel: PushChannel, accountName: () => string): () => void {
	return channel.onNotification((item) => {
		const { title, body } = wordNews(item.news, t, FORMATS[currentLanguage()])
		channel
			.permissionState()
			.then((permission) =>
				permission === "granted"
					? showBanner({ title: `${accountName()} · ${title}`, body, item })
					: undefined,
			)
			// The item is in the feed all the same.
			.catch(logError)
	})
}
