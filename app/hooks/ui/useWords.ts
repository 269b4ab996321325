import type { Locale } from "@school-diary/core"
import { t, type TFunction } from "i18next"
import { createContext, use } from "react"
import { FORMATS, type Format } from "../../helpers/format"

interface Wording {
	t: TFunction
	format: Format
	language: Locale
}

export const Words = createContext<Wording>({ t, format: FORMATS.en, language: "en" })

export function useWords(): Wording {
	return use(Words)
}
