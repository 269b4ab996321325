import type { Locale } from "@school-diary/core"
import type { TFunction } from "i18next"
import { useTranslation } from "react-i18next"
import { FORMATS, type Format } from "../helpers/format"

export function useWords(): { t: TFunction; format: Format; language: Locale } {
	const { t, i18n } = useTranslation()
	const language = i18n.language as Locale
	return { t, format: FORMATS[language], language }
}
