import { t } from "i18next"
import { FORMATS } from "../helpers/format"
import { wordMarkNews, wordNews } from "../helpers/news"
import { showBanner } from "../services/phone/banners"
import { logError } from "../services/phone/errorLog"
import { takeUnannounced, type MarksEngine } from "../services/school/newMarks"
import { currentLanguage } from "../stores/language"
import type { Banner, PushChannel } from "../types/news"

let raising: Promise<unknown> = Promise.resolve()

function raise(channel: PushChannel, accountName: string, banner: Banner): void {
	raising = raising
		.then(async () => {
			if ((await channel.permissionState()) === "granted")
				await showBanner({ ...banner, title: `${accountName} · ${banner.title}` })
		})
		// The news is in the app all the same.
		.catch(logError)
}

/** The phone may suspend the app as soon as a background task ends, so the task waits for this. */
export async function bannersRaised(): Promise<void> {
	await raising
}

/** Shows a channel's notifications as the phone's own, under the account's name. Returns what stops it. */
export function showNewsAsBanners(channel: PushChannel, accountName: () => string): () => void {
	return channel.onNotification((item) =>
		raise(channel, accountName(), { ...wordNews(item.news, t, FORMATS[currentLanguage()]), item }),
	)
}

/** One banner tells of all the marks that a sync brought. Returns what stops it. */
export function showMarksAsBanners(
	engine: MarksEngine,
	channel: PushChannel,
	accountName: () => string,
): () => void {
	return engine.onSynced(() => {
		const fresh = takeUnannounced(engine)
		if (fresh.length === 0) return
		raise(channel, accountName(), {
			...wordMarkNews(fresh, t, FORMATS[currentLanguage()]),
			item: { type: "marks", id: engine.newId(), userId: engine.userId },
		})
	})
}
