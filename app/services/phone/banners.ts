import * as Notifications from "expo-notifications"
import { t } from "i18next"
import { Platform } from "react-native"
import type { Banner, BannerPermission } from "../../types/news"

const CHANNEL = "school-news"
/** Release 0.1.0 made it too quiet to drop a banner, and an app cannot raise a channel's importance. */
const FORMER_CHANNEL = "school"

Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		// Android drops no banner for a silent notification.
		shouldPlaySound: Platform.OS === "android",
		shouldSetBadge: false,
	}),
})

/** Makes Android's channel, or renames it in today's language. What the user has set for it stays. */
async function openChannel(): Promise<void> {
	if (Platform.OS !== "android") return
	const { DEFAULT, HIGH } = Notifications.AndroidImportance
	const former = await Notifications.getNotificationChannelAsync(FORMER_CHANNEL)
	await Notifications.setNotificationChannelAsync(CHANNEL, {
		name: t("feed.title"),
		importance: former && former.importance < DEFAULT ? former.importance : HIGH,
	})
	if (former) await Notifications.deleteNotificationChannelAsync(FORMER_CHANNEL)
}

export async function bannerPermission(): Promise<BannerPermission> {
	return (await Notifications.getPermissionsAsync()).status
}

/** Only local notifications are used. No push token is asked of any service. */
export async function askBannerPermission(): Promise<void> {
	// Android 13 shows its prompt only once a channel exists.
	await openChannel()
	await Notifications.requestPermissionsAsync()
}

export async function showBanner({ title, body, item }: Banner): Promise<void> {
	await openChannel()
	await Notifications.scheduleNotificationAsync({
		identifier: `${item.userId}/${item.id}`,
		content: { title, body, data: item },
		trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
	})
}

/** Reports the tap that launched the app as well, so one tap may be reported twice. */
export function onBannerTap(listener: (item: unknown) => void): void {
	const report = (response: Notifications.NotificationResponse | null): void => {
		if (!response) return
		Notifications.clearLastNotificationResponse()
		listener(response.notification.request.content.data)
	}
	Notifications.addNotificationResponseReceivedListener(report)
	report(Notifications.getLastNotificationResponse())
}
