import { Children, type ReactElement, type ReactNode } from "react"
import { RADIUS, SPACE } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"
import { LongList, type LongListProps } from "./LongList"
import { Box } from "./primitives"
import { Tappable } from "./Tappable"

interface CardProps {
	children: ReactNode
	onPress?: () => void
	/** Outlined, as the one open beside the list or the one that matters now. */
	isHighlighted?: boolean
	/** For controls, whose targets bring their own room. */
	isTight?: boolean
}

interface RowsCardProps extends Partial<LongListProps> {
	title?: string
}

export function Card({ children, onPress, isHighlighted, isTight }: CardProps): ReactElement {
	const styles = useStyles()
	const style = [styles.card, styles.padded, isTight && styles.tight, isHighlighted && styles.highlighted]
	return onPress ? (
		<Tappable onPress={onPress} style={style}>
			{children}
		</Tappable>
	) : (
		<Box style={style}>{children}</Box>
	)
}

/** Rows divided by lines, under a pale band when there is a title. With a `rowHeight`, they are a `LongList`. */
export function RowsCard({ title, rowHeight, atFirst, children }: RowsCardProps): ReactElement {
	const styles = useStyles()
	const rows = Children.map(Children.toArray(children), (row, index) => (
		<Box style={index > 0 && styles.divided}>{row}</Box>
	))
	return (
		<Box style={[styles.card, styles.clipped]}>
			{title !== undefined && (
				<Box style={styles.band}>
					<AppText role="heading" bold centered color="brand">
						{title}
					</AppText>
				</Box>
			)}
			{rowHeight ? (
				<LongList rowHeight={rowHeight} atFirst={atFirst}>
					{rows}
				</LongList>
			) : (
				rows
			)}
		</Box>
	)
}

const useStyles = themedStyles((palette) => ({
	card: {
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: palette.hairline,
		backgroundColor: palette.panel,
		boxShadow: `0 4px 12px ${palette.shadow}`,
	},
	padded: { padding: SPACE.gutter, gap: SPACE.snug },
	tight: { paddingHorizontal: SPACE.tight, paddingTop: 2, paddingBottom: SPACE.tight, gap: 2 },
	highlighted: { borderColor: palette.brand, borderWidth: 2, padding: SPACE.gutter - 1 },
	clipped: { overflow: "hidden" },
	band: { paddingHorizontal: SPACE.snug, paddingVertical: SPACE.tight, backgroundColor: palette.brandWash },
	divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
}))
