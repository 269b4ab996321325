import type { Banner, BannerPermission } from "../../types/news"

const listeners: ((item: unknown) => void)[] = []
/** The tap that launched the app arrives before anything listens. */
const earlyTaps: unknown[] = []

function tellOfTap(item: unknown): void {
	if (listeners.length === 0) earlyTaps.push(item)
	for (const listener of listeners) listener(item)
}

navigator.serviceWorker?.addEventListener(
	"message",
	({ data }) => data?.tappedBanner && tellOfTap(data.tappedBanner),
)

export async function bannerPermission(): Promise<BannerPermission> {
	if (!("Notification" in window)) return "denied"
	return Notification.permission === "default" ? "undetermined" : Notification.permission
}

export async function askBannerPermission(): Promise<void> {
	if ((await bannerPermission()) === "undetermined") await Notification.requestPermission()
}

export async function showBanner({ title, body, item }: Banner): Promise<void> {
	const options = { body, tag: `${item.userId}/${item.id}`, icon: "/icons/icon-192.png", data: item }
	try {
		new Notification(title, options).onclick = (): void => {
			window.focus()
			tellOfTap(item)
		}
	} catch {
		// A phone's browser shows banners only through the service worker.
		await (await navigator.serviceWorker?.getRegistration())?.showNotification(title, options)
	}
}

export function onBannerTap(listener: (item: unknown) => void): void {
	listeners.push(listener)
	earlyTaps.splice(0).forEach(tellOfTap)
}
