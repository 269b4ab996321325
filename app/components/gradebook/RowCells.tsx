import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { dotted } from "../../helpers/format"
import { SPACE, type ColorName } from "../../helpers/theme"
import type { ShownRow } from "../../hooks/school/gradebook"
import { usePalette } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Column } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { Tappable } from "../ui/Tappable"

export const SHORTFALL_ICONS = { few: "alert-circle", noneLately: "hourglass-outline" } as const

interface NameCellProps {
	row: ShownRow
	/** There is room for the whole name on one line, and a note under it. */
	isWide: boolean
	onPress: () => void
}

export function NameCell({
	row: { name, shortfall, hasLeft },
	isWide,
	onPress,
}: NameCellProps): ReactElement {
	const { t } = useWords()
	const { cautionWash } = usePalette()
	const note = hasLeft ? t("gradebook.left") : shortfall && t(`gradebook.${shortfall}`)
	const [surname, ...rest] = name.split(" ")
	const under = isWide ? note : rest.join(" ")
	return (
		<Tappable
			aria-label={dotted(name, note)}
			onPress={onPress}
			style={[styles.name, shortfall && { backgroundColor: cautionWash }]}
		>
			<Column fill>
				<AppText size="small" bold numberOfLines={1} color={hasLeft ? "inkSoft" : "ink"}>
					{isWide ? name : surname}
				</AppText>
				{!!under && (
					<Hint size="badge" numberOfLines={1} style={!!note && styles.besideSign}>
						{under}
					</Hint>
				)}
			</Column>
			{!!note && (
				<View style={styles.sign}>
					<Icon
						name={shortfall ? SHORTFALL_ICONS[shortfall] : "exit-outline"}
						size={16}
						color={shortfall ? "cautionInk" : "inkSoft"}
					/>
				</View>
			)}
		</Tappable>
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
	name: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: SPACE.snug,
		paddingRight: SPACE.hair,
	},
	besideSign: { marginRight: SPACE.gutter },
	sign: { position: "absolute", right: SPACE.hair, bottom: SPACE.hair },
})
