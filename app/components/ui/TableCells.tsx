import type { ReactElement } from "react"
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native"
import { splitNamesake } from "../../helpers/format"
import { SPACE, type ColorName } from "../../helpers/theme"
import { useIsWide, useTextZoom } from "../../hooks/ui/useTheme"
import { AppText, Hint } from "./AppText"
import { Column } from "./Flex"
import { Box } from "./primitives"

/** At the usual text size. A phone's names stop growing, so that some other columns always show. */
const NAME_WIDTHS = { usual: 112, largest: 132, wide: 220 }
/** Namesakes' usernames differ at the end, so this many letters are never cut. */
const TAIL = 4

export function useNameWidth(): number {
	const zoom = useTextZoom()
	return useIsWide()
		? NAME_WIDTHS.wide * Math.max(1, zoom)
		: Math.min(NAME_WIDTHS.usual * zoom, NAME_WIDTHS.largest)
}

interface StudentNameProps {
	title: string
	color?: ColorName
	/** Shown on a wide screen, where the whole name takes one line. */
	note?: string | null
	underStyle?: StyleProp<ViewStyle>
}

/** The surname over the rest of the name. A namesake's username is the last thing to be cut. */
export function StudentName({ title, color, note, underStyle }: StudentNameProps): ReactElement {
	const isWide = useIsWide()
	const { name, username } = splitNamesake(title)
	const [surname, ...rest] = name.split(" ")
	const under = isWide ? note : rest.join(" ")
	return (
		<Column fill>
			<AppText size="small" bold numberOfLines={1} color={color}>
				{isWide ? name : surname}
			</AppText>
			<Box style={[styles.under, underStyle]}>
				{username !== undefined && (
					<>
						<Hint size="badge" bold numberOfLines={1}>
							{username.slice(0, -TAIL)}
						</Hint>
						<Hint size="badge" bold numberOfLines={1} style={styles.tail}>
							{username.slice(-TAIL)}
						</Hint>
					</>
				)}
				{!!under && (
					<Hint size="badge" numberOfLines={1} style={styles.rest}>
						{under}
					</Hint>
				)}
			</Box>
		</Column>
	)
}

export function ColumnHeading({ title }: { title: string }): ReactElement {
	return (
		<Hint size="badge" bold centered numberOfLines={1}>
			{title}
		</Hint>
	)
}

interface FigureCellProps {
	label: string
	value: string | number
	color?: ColorName
}

export function FigureCell({ label, value, color }: FigureCellProps): ReactElement {
	return (
		<AppText role="img" aria-label={`${label} ${value}`} size="small" bold={!!color} centered color={color}>
			{value}
		</AppText>
	)
}

const styles = StyleSheet.create({
	under: { flexDirection: "row" },
	tail: { flexShrink: 0, marginRight: SPACE.hair },
	rest: { flex: 1 },
})
