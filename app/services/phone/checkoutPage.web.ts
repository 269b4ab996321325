import { onForeground } from "./foreground"

/**
 * Opens a provider's page, and resolves when the payer is at the app's tab again. The other tab cannot be watched:
 * under either side's opener policy it reads as closed as soon as it has loaded.
 */
export function visitCheckoutPage(url: string): Promise<void> {
	return new Promise((resolve) => {
		const page = window.open(url)
		// With pop-ups blocked this tab goes there itself, and the server's recheck stands in for the return.
		if (!page) return window.location.assign(url)
		page.opener = null

		const listening = new AbortController()
		const stop = onForeground(onReturn)
		function onReturn(): void {
			stop()
			listening.abort()
			resolve()
		}
		for (const sign of ["focus", "pointerdown"])
			window.addEventListener(sign, onReturn, { signal: listening.signal })
	})
}
