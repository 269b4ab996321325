import type { ReactElement } from "react"
import { SPACE } from "../../helpers/theme"
import type { UnsentItem } from "../../hooks/school/unsent"
import { themedStyles } from "../../hooks/ui/useTheme"
import { UnsentActions } from "../shell/UnsentActions"
import { AppText } from "../ui/AppText"
import { Column } from "../ui/Flex"
import { LinkedText } from "../ui/LinkedText"
import { Box } from "../ui/primitives"
import { StateBadge } from "../ui/StateBadge"

interface BubbleProps {
	body: string
	isOwn: boolean
	time: string
	/** Set while the message is still on this phone. */
	unsent?: UnsentItem
}

export function Bubble({ body, isOwn, time, unsent }: BubbleProps): ReactElement {
	const styles = useStyles()
	return (
		<Column gap="hair" style={isOwn ? styles.right : styles.left}>
			<Box style={[styles.bubble, isOwn && styles.own]}>
				<LinkedText color={isOwn ? "onBright" : "ink"}>{body}</LinkedText>
				<AppText size="badge" color={isOwn ? "onBright" : "inkSoft"} style={styles.time}>
					{time}
				</AppText>
			</Box>
			{unsent && <StateBadge state={unsent.state} />}
			{unsent?.state === "failed" && <UnsentActions item={unsent} />}
		</Column>
	)
}

const useStyles = themedStyles((palette) => ({
	left: { alignItems: "flex-start" },
	right: { alignItems: "flex-end" },
	bubble: {
		maxWidth: "85%",
		paddingHorizontal: SPACE.snug,
		paddingVertical: SPACE.tight,
		borderRadius: SPACE.gutter,
		borderWidth: 1,
		borderColor: palette.hairline,
		backgroundColor: palette.panel,
	},
	own: { borderColor: palette.blush, backgroundColor: palette.blush },
	time: { textAlign: "right" },
}))
