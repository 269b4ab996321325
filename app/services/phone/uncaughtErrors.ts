import { SECOND } from "@school-diary/core"

interface Hermes {
	enablePromiseRejectionTracker?: (options: {
		allRejections: boolean
		onUnhandled: (id: number, reason: unknown) => void
	}) => void
}

const LONGEST_WAIT = SECOND

/** Reports each error and rejection that nothing caught. */
export function onUncaughtError(listener: (error: unknown) => Promise<void>): void {
	const systemHandler = ErrorUtils.getGlobalHandler()
	ErrorUtils.setGlobalHandler((error, isFatal) => {
		// The system's handler ends the app on a fatal error, so the listener finishes first.
		const timeout = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT))
		void Promise.race([listener(error), timeout]).finally(() => systemHandler(error, isFatal))
	})

	// React Native itself tracks rejections only in development.
	const { HermesInternal: hermes } = globalThis as { HermesInternal?: Hermes }
	hermes?.enablePromiseRejectionTracker?.({
		allRejections: true,
		onUnhandled: (_id, reason) => void listener(reason),
	})
}
