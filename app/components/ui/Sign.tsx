import type { ReactElement } from "react"
import type { ColorName } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { Box } from "./primitives"

interface SignProps {
	icon: IconName
	color: ColorName
	label: string
	size?: number
}

/** An icon that stands in place of a word, which a screen reader says. */
export function Sign({ icon, color, label, size = 16 }: SignProps): ReactElement {
	return (
		<Box accessible role="img" aria-label={label}>
			<Icon name={icon} size={size} color={color} />
		</Box>
	)
}
