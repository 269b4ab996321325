// Hermes has no plural rules of its own, and i18next looks for them as it starts.
import "intl-pluralrules"
import { localeSchema, type Locale } from "@school-diary/core"
import { getLocales } from "expo-localization"
import i18next, { changeLanguage, use as addPlugin } from "i18next"
import { initReactI18next } from "react-i18next"
import { Platform } from "react-native"
import { currentAccount, useSession } from "./session"
import { useSettings } from "./settings"
import { en, ru, uz } from "../locales/strings"

/** Each language's name in itself. */
export const LANGUAGE_NAMES: Record<Locale, string> = { ru: "Русский", uz: "O‘zbekcha", en: "English" }

/** The one chosen on this phone, or else the phone's own, or else the account's. */
export function currentLanguage(): Locale {
	const ofPhone = localeSchema.safeParse(getLocales()[0].languageCode).data
	return (
		useSettings.getState().language ?? ofPhone ?? currentAccount(useSession.getState())?.user.locale ?? "en"
	)
}

function applyLanguage(): void {
	const language = currentLanguage()
	if (i18next.language !== language) void changeLanguage(language)
	if (Platform.OS === "web") document.documentElement.lang = language
}

export function followLanguage(): void {
	void addPlugin(initReactI18next).init({
		resources: { en: { translation: en }, ru: { translation: ru }, uz: { translation: uz } },
		lng: currentLanguage(),
		keySeparator: false,
		initAsync: false,
		// React shows text as text, and escaping would mangle the apostrophes of Uzbek.
		interpolation: { escapeValue: false },
	})
	applyLanguage()
	useSettings.subscribe(applyLanguage)
	useSession.subscribe(applyLanguage)
}
