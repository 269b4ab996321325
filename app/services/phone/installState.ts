import { create } from "zustand"

interface InstallState {
	/** How the web app gets onto this device's home screen. Null once it is there, and in the phone apps. */
	way: "menu" | "share" | "needsHttps" | null
	/** Opens the browser's own prompt, while it offers one. */
	prompt: (() => void) | null
	/** Whether the browser holds all of the app's files. */
	startsOffline: boolean
}

export const useInstallState = create<InstallState>(() => ({ way: null, prompt: null, startsOffline: false }))
