import type { ReactElement, ReactNode } from "react"
import { RADIUS, SPACE } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { AppText, Hint } from "./AppText"
import { Column } from "./Flex"
import { Icon, type IconName } from "./Icon"
import { Box } from "./primitives"
import { Tappable } from "./Tappable"

interface ListRowProps {
	title: string
	detail?: string | null
	icon?: IconName
	start?: ReactNode
	end?: ReactNode
	/** Shown under the detail. */
	children?: ReactNode
	onPress?: () => void
}

export function ListRow({ title, detail, icon, start, end, children, onPress }: ListRowProps): ReactElement {
	const styles = useStyles()
	const content = (
		<>
			{icon ? (
				<Box style={styles.tile}>
					<Icon name={icon} />
				</Box>
			) : (
				start
			)}
			<Column fill gap="hair">
				<AppText bold>{title}</AppText>
				{!!detail && <Hint>{detail}</Hint>}
				{children}
			</Column>
			{end}
		</>
	)
	return onPress ? (
		<Tappable onPress={() => onPress()} style={styles.row}>
			{content}
		</Tappable>
	) : (
		<Box style={styles.row}>{content}</Box>
	)
}

const useStyles = themedStyles((palette) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.snug,
		paddingHorizontal: SPACE.gutter,
		paddingVertical: SPACE.snug,
	},
	tile: { padding: SPACE.tight, borderRadius: RADIUS.tile, backgroundColor: palette.brandWash },
}))
