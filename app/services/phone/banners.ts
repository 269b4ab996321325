import * as Notifications from "expo-notifications"
import { t } from "i18next"
import { Platform } from "react-native"
import type { Banner, BannerPermission } from "../../types/news"

const CHANNEL = "school"

Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: false,
		shouldSetBadge: false,
	}),
})

export async function bannerPermission(): Promise<BannerPermission> {
	return (await Notifications.getPermissionsAsync()).status
}

/** Only local notifications are used. No push token is asked of any service. */
export async function askBannerPermission(): Promise<void> {
	// Android 13 shows its prompt only once a channel exists.
	if (Platform.OS === "android") {
		await Notifications.setNotificationChannelAsync(CHANNEL, {
			name: t("feed.title"),
			importance: Notifications.AndroidImportance.DEFAULT,
		})
	}
	await Notifications.requestPermissionsAsync()
}

export async function showBanner({ title, body, item }: Banner): Promise<void> {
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
