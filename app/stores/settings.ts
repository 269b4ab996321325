import { localeSchema } from "@school-diary/core"
import { z } from "zod"
import { create } from "zustand"
import { logError } from "../services/phone/errorLog"
import { readStored } from "../services/phone/readStored"
import { storage } from "../services/phone/storage"
import { KEY_ROOT } from "../services/sync/ports"
import { parseStored } from "./parseStored"

export const THEME_CHOICES = ["system", "light", "dark"] as const
export const TEXT_PERCENT = { least: 90, most: 130, step: 10 }

/** Kept for the phone, whoever is signed in. */
const settingsSchema = z.object({
	/** Null until one is chosen. */
	language: localeSchema.nullable().catch(null),
	theme: z.enum(THEME_CHOICES).catch("system"),
	textScale: z
		.number()
		.min(TEXT_PERCENT.least / 100)
		.max(TEXT_PERCENT.most / 100)
		.catch(1),
})

type Settings = z.infer<typeof settingsSchema>

const KEY = `${KEY_ROOT}/settings`

export const useSettings = create<Settings>(() => settingsSchema.parse({}))

export async function loadSettings(): Promise<void> {
	useSettings.setState(parseStored(KEY, await readStored(KEY), settingsSchema) ?? {})
}

export function changeSettings(change: Partial<Settings>): void {
	useSettings.setState(change)
	// With the storage full, the choice still holds until the app closes.
	storage.setItem(KEY, JSON.stringify(useSettings.getState())).catch(logError)
}
