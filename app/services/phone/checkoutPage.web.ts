const CLOSED_CHECK_MS = 400

export function visitCheckoutPage(url: string): Promise<void> {
	return new Promise((resolve) => {
		const page = window.open(url)
		// With pop-ups blocked this tab goes there itself, and the server's recheck stands in for the return.
		if (!page) return window.location.assign(url)
		page.opener = null

		const watch = setInterval(() => page.closed && onReturn(), CLOSED_CHECK_MS)
		function onReturn(): void {
			clearInterval(watch)
			window.removeEventListener("focus", onReturn)
			resolve()
		}
		window.addEventListener("focus", onReturn)
	})
}
