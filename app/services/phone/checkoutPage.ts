import { openBrowserAsync } from "expo-web-browser"
import { Platform } from "react-native"
import { onForeground } from "./foreground"

/** Opens a provider's page, and resolves when the payer is back. What the browser reports proves nothing. */
export async function visitCheckoutPage(url: string): Promise<void> {
	await openBrowserAsync(url)
	// On iOS the page is a sheet over the app, and that promise ends with it. On Android it ends at once.
	if (Platform.OS !== "android") return
	await new Promise<void>((resolve) => {
		const stop = onForeground(() => {
			stop()
			resolve()
		})
	})
}
