import type { Banner, BannerPermission } from "../../types/news"

const listeners: ((item: unknown) => void)[] = []

export async function bannerPermission(): Promise<BannerPermission> {
	if (!("Notification" in window)) return "denied"
	return Notification.permission === "default" ? "undetermined" : Notification.permission
}

export async function askBannerPermission(): Promise<void> {
	if ((await bannerPermission()) === "undetermined") await Notification.requestPermission()
}

export async function showBanner({ title, body, item }: Banner): Promise<void> {
	new Notification(title, { body, tag: `${item.userId}/${item.id}` }).onclick = (): void => {
		window.focus()
		for (const listener of listeners) listener(item)
	}
}

export function onBannerTap(listener: (item: unknown) => void): void {
	listeners.push(listener)
}
