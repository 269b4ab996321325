import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"
import { StyleSheet, type TextStyle } from "react-native"
import { memoize } from "../../helpers/memoize"
import type { ColorName } from "../../helpers/theme"
import { useInks } from "../../hooks/ui/useTheme"
import { Span } from "./primitives"

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
	name: IconName
	size?: number
	color?: ColorName
}

const fontOfSize = memoize(
	(fontSize: number): TextStyle =>
		StyleSheet.create({ icon: { fontFamily: Ionicons.getFontFamily(), fontSize, userSelect: "none" } }).icon,
)

/** The app loads the font as it starts. The library's own component would look for it again for each icon. */
export function Icon({ name, size = 24, color = "brand" }: IconProps): ReactElement {
	return (
		<Span aria-hidden style={[fontOfSize(size), useInks()[color]]}>
			{String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
		</Span>
	)
}
