// Part of the service worker. It hands a tapped banner to the app, opening the app if need be.
self.addEventListener("notificationclick", (event) => {
	event.notification.close()
	event.waitUntil(handToApp(event.notification.data))
})

async function handToApp(tappedBanner) {
	const pages = await self.clients.matchAll({ type: "window" })
	const open = pages.find(({ url }) => new URL(url).pathname === "/")
	const page = open ?? (await self.clients.openWindow("/"))
	page?.postMessage({ tappedBanner })
	await open?.focus()
}
