import type { Locale } from "@school-diary/core"
import { create } from "zustand"
import { logError } from "../services/phone/errorLog"
import { readStored } from "../services/phone/readStored"
import { storage } from "../services/phone/storage"
import { KEY_ROOT } from "../services/sync/ports"

export const THEME_CHOICES = ["system", "light", "dark"] as const
export const TEXT_PERCENT = { least: 90, most: 130, step: 10 }

/** Kept for the phone, whoever is signed in. */
export interface Settings {
	/** Null until one is chosen. */
	language: Locale | null
	theme: (typeof THEME_CHOICES)[number]
	textScale: number
}

const KEY = `${KEY_ROOT}/settings`

export const useSettings = create<Settings>(() => ({ language: null, theme: "system", textScale: 1 }))

export async function loadSettings(): Promise<void> {
	useSettings.setState(JSON.parse((await readStored(KEY)) ?? "{}") as Partial<Settings>)
}

export function changeSettings(change: Partial<Settings>): void {
	useSettings.setState(change)
	// With the storage full, the choice still holds until the app closes.
	storage.setItem(KEY, JSON.stringify(useSettings.getState())).catch(logError)
}
