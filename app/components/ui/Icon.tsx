import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"
import type { ColorName } from "../../helpers/theme"
import { usePalette } from "../../hooks/ui/useTheme"

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
	name: IconName
	size?: number
	color?: ColorName
}

export function Icon({ name, size = 24, color = "brand" }: IconProps): ReactElement {
	return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />
}
