export function onUncaughtError(listener: (error: unknown) => Promise<void>): void {
	window.addEventListener("error", ({ error, message }) => void listener(error ?? message))
	window.addEventListener("unhandledrejection", ({ reason }) => void listener(reason))
}
