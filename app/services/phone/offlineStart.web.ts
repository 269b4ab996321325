import { KEY_ROOT } from "../sync/ports"
import { logError } from "./errorLog"
import { onForeground } from "./foreground"
import { useInstallState } from "./installState"

/** Every tab of the app holds this lock, shared, for as long as it is open. */
const OPEN_TAB_LOCK = `${KEY_ROOT}/openTab`

/** Asks the browser not to erase the app's data when the device runs short of room. It may refuse. */
export async function askToKeepStorage(): Promise<void> {
	await navigator.storage?.persist?.().catch(logError)
}

function watchInstalling(): void {
	if (matchMedia("(display-mode: standalone)").matches) return
	// An iPad calls itself a Mac, and no Mac has a touch screen.
	const isIos = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0
	useInstallState.setState({ way: !isSecureContext ? "needsHttps" : isIos ? "share" : "menu" })

	window.addEventListener("beforeinstallprompt", (event) => {
		event.preventDefault()
		function prompt(): void {
			// Each offer can be shown once.
			useInstallState.setState({ prompt: null })
			void (event as Event & { prompt: () => Promise<unknown> }).prompt().catch(logError)
		}
		useInstallState.setState({ prompt })
	})
	window.addEventListener("appinstalled", () => {
		useInstallState.setState({ way: null, prompt: null })
		void askToKeepStorage()
	})
}

/**
 * The browser starts a waiting release once every page of the site has closed. A reload does not count, and an open
 * office page holds it back, so a tab that starts as the app's only one starts the release itself.
 */
async function startWaitingRelease(): Promise<void> {
	const registration = await navigator.serviceWorker.getRegistration()
	const { held = [] } = await navigator.locks.query()
	if (!registration?.waiting || held.filter(({ name }) => name === OPEN_TAB_LOCK).length > 1) return
	navigator.serviceWorker.addEventListener("controllerchange", () => location.reload())
	registration.waiting.postMessage({ type: "SKIP_WAITING" })
}

/** With no network this fails, and the next call tries again. */
function fetchRelease(): void {
	navigator.serviceWorker
		.register("/sw.js")
		.then((registration) => registration.update())
		.catch(console.warn)
}

/** Has the browser keep the app's files, and fetch each new release in the background. */
export function keepAppOnDevice(): void {
	watchInstalling()
	// Plain HTTP has no service workers, and Metro's development server builds none.
	if (!("serviceWorker" in navigator) || __DEV__) return
	if ("locks" in navigator) {
		void navigator.locks.request(OPEN_TAB_LOCK, { mode: "shared" }, () => {
			startWaitingRelease().catch(logError)
			return new Promise<never>(() => undefined)
		})
	}
	void navigator.serviceWorker.ready.then(() => useInstallState.setState({ startsOffline: true }))
	window.addEventListener("load", fetchRelease)
	window.addEventListener("online", fetchRelease)
	onForeground(fetchRelease)
}
