import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"
import { StyleSheet, Text } from "react-native"
import type { ColorName } from "../../helpers/theme"
import { useInks } from "../../hooks/ui/useTheme"

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
	name: IconName
	size?: number
	color?: ColorName
}

/** The app loads the font as it starts. The library's own component would look for it again for each icon. */
export function Icon({ name, size = 24, color = "brand" }: IconProps): ReactElement {
	return (
		<Text aria-hidden allowFontScaling={false} style={[styles.icon, useInks()[color], { fontSize: size }]}>
			{String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
		</Text>
	)
}

const styles = StyleSheet.create({
	icon: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
})
