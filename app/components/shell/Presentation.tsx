import type { Locale } from "@school-diary/core"
import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import type { TFunction } from "i18next"
import { useEffect, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useColorScheme } from "react-native"
import { FORMATS } from "../../helpers/format"
import { memoize } from "../../helpers/memoize"
import { PALETTES, TEXT_ZOOM } from "../../helpers/theme"
import { useSystemTextScale } from "../../hooks/ui/useSystemTextScale"
import { Scheme, TextScale, useLargestTextZoom } from "../../hooks/ui/useTheme"
import { Words } from "../../hooks/ui/useWords"
import { useSettings } from "../../stores/settings"

/** A table asks for the same few texts hundreds of times. Those with no values in them are looked up once. */
function remembering(t: TFunction): TFunction {
	const lookUp = t as (key: string, values?: object) => string
	const plain = memoize(lookUp)
	return ((key: string, values?: object) => (values ? lookUp(key, values) : plain(key))) as TFunction
}

/** Gives every screen its theme, text size and language. They are watched here once, not by each of thousands of texts. */
export function Presentation({ children }: { children: ReactNode }): ReactElement {
	const { theme, textScale } = useSettings()
	const zoom = Math.min(useLargestTextZoom(), Math.max(TEXT_ZOOM.least, textScale * useSystemTextScale()))
	const isSystemDark = useColorScheme() === "dark"
	const scheme = theme === "system" ? (isSystemDark ? "dark" : "light") : theme
	useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].canvas), [scheme])

	const { t, i18n } = useTranslation()
	const language = i18n.language as Locale
	const words = { t: remembering(t), language, format: FORMATS[language] }

	return (
		<Scheme value={scheme}>
			<StatusBar style={scheme === "dark" ? "light" : "dark"} />
			<TextScale value={zoom}>
				<Words value={words}>{children}</Words>
			</TextScale>
		</Scheme>
	)
}
