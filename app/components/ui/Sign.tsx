import type { ReactElement } from "react"
import { View } from "react-native"
import type { ColorName } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"

interface SignProps {
	icon: IconName
	color: ColorName
	label: string
	size?: number
}

/** An icon that stands in place of a word, which a screen reader says. */
export function Sign({ icon, color, label, size = 16 }: SignProps): ReactElement {
	return (
		<View accessible role="img" aria-label={label}>
			<Icon name={icon} size={size} color={color} />
		</View>
	)
}
