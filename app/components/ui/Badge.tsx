import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { RADIUS, SPACE, TONES, type Tone } from "../../helpers/theme"
import { useGrounds } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"
import { Row } from "./Flex"
import { Icon, type IconName } from "./Icon"

export interface BadgeLook {
	tone: Tone
	icon?: IconName
}

interface BadgeProps extends BadgeLook {
	label: string
	/** No taller than the line of text that it stands in. */
	isSlim?: boolean
}

export function Badge({ label, tone, icon, isSlim }: BadgeProps): ReactElement {
	const { ink, wash } = TONES[tone]
	return (
		<Row gap="hair" style={[styles.badge, isSlim && styles.slim, useGrounds()[wash]]}>
			{icon && <Icon name={icon} size={isSlim ? 12 : 16} color={ink} />}
			<AppText size="badge" bold color={ink}>
				{label}
			</AppText>
		</Row>
	)
}

const styles = StyleSheet.create({
	badge: {
		maxWidth: "100%",
		paddingHorizontal: SPACE.tight,
		paddingVertical: SPACE.hair,
		borderRadius: RADIUS.tile,
	},
	slim: { paddingHorizontal: SPACE.hair + 2, paddingVertical: 1 },
})
