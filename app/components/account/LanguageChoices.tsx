import { LOCALES } from "@school-diary/core"
import type { ReactElement } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { LANGUAGE_NAMES } from "../../stores/language"
import { changeSettings } from "../../stores/settings"
import { Choices } from "../ui/Choices"

const OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))

export function LanguageChoices({ showLabel }: { showLabel?: boolean }): ReactElement {
	const { t, language: chosen } = useWords()
	return (
		<Choices
			label={t("settings.language")}
			showLabel={showLabel}
			options={OPTIONS}
			chosen={chosen}
			onChoose={(language) => changeSettings({ language })}
		/>
	)
}
