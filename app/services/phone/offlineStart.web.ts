import { SECOND } from "@school-diary/core"
import { KEY_ROOT } from "../sync/ports"
import { logError } from "./errorLog"
import { onForeground } from "./foreground"
import { useInstallState } from "./installState"

/** Every tab of the app holds this lock, shared, for as long as it is open. */
const OPEN_TAB_LOCK = `${KEY_ROOT}/openTab`
/** A release that has not taken over by then no longer holds up the start. */
const TAKEOVER_WAIT = 3 * SECOND
const QUIET_TIME = SECOND / 2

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

/** Counts this tab as open from now on, and says whether it is the only one. */
function joinOpenTabs(): Promise<boolean> {
	return new Promise((resolve, reject) => {
		navigator.locks
			.request(OPEN_TAB_LOCK, { mode: "shared" }, async () => {
				const { held = [] } = await navigator.locks.query()
				resolve(held.filter(({ name }) => name === OPEN_TAB_LOCK).length === 1)
				return new Promise<never>(() => undefined)
			})
			.catch(reject)
	})
}

/** The browser fetches the manifest and icons by itself, a little after the page. */
function whenNothingLoads(): Promise<void> {
	return new Promise((resolve) => {
		let timer = setTimeout(finish, QUIET_TIME)
		const loads = new PerformanceObserver(() => {
			clearTimeout(timer)
			timer = setTimeout(finish, QUIET_TIME)
		})
		function finish(): void {
			loads.disconnect()
			resolve()
		}
		loads.observe({ type: "resource" })
	})
}

/**
 * The browser starts a waiting release once every page of the site has closed. A reload does not count, and an open
 * office page holds it back, so a tab that starts as the app's only one starts the release itself.
 */
async function startWaitingRelease(): Promise<void> {
	if (!("locks" in navigator) || !(await joinOpenTabs())) return
	const waiting = (await navigator.serviceWorker.getRegistration())?.waiting
	if (!waiting) return
	navigator.serviceWorker.addEventListener("controllerchange", () => location.reload())
	await whenNothingLoads()
	waiting.postMessage({ type: "SKIP_WAITING" })
	await new Promise((resolve) => setTimeout(resolve, TAKEOVER_WAIT))
}

/** With no network this fails, and the next call tries again. */
function fetchRelease(): void {
	navigator.serviceWorker
		.register("/sw.js")
		.then((registration) => registration.update())
		.catch(console.warn)
}

/** Starts the newest release that the browser holds, and has it fetch each new one in the background. */
export function startFromDevice(startApp: () => void): void {
	watchInstalling()
	// Plain HTTP has no service workers, and Metro's development server builds none.
	if (!("serviceWorker" in navigator) || __DEV__) return startApp()
	void navigator.serviceWorker.ready.then(() => useInstallState.setState({ startsOffline: true }))
	// Any request wakes the old worker, which would put the takeover, and its reload, off until the app is in use.
	void startWaitingRelease()
		.catch(logError)
		.then(() => {
			startApp()
			fetchRelease()
			window.addEventListener("online", fetchRelease)
			onForeground(fetchRelease)
		})
}
