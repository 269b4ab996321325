import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { dotted } from "../../helpers/format"
import { SPACE } from "../../helpers/theme"
import type { ShownRow } from "../../hooks/school/gradebook"
import { useGrounds } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { Icon } from "../ui/Icon"
import { Box } from "../ui/primitives"
import { StudentName } from "../ui/TableCells"
import { Tappable } from "../ui/Tappable"

export const SHORTFALL_ICONS = { few: "alert-circle", noneLately: "hourglass-outline" } as const

interface NameCellProps {
	row: ShownRow
	onPress: () => void
}

export function NameCell({ row: { name, shortfall, hasLeft }, onPress }: NameCellProps): ReactElement {
	const { t } = useWords()
	const { cautionWash } = useGrounds()
	const note = hasLeft ? t("gradebook.left") : shortfall && t(`gradebook.${shortfall}`)
	return (
		<Tappable
			aria-label={dotted(name, note)}
			onPress={onPress}
			style={[styles.name, shortfall && cautionWash]}
		>
			<StudentName
				title={name}
				note={note}
				color={hasLeft ? "inkSoft" : "ink"}
				underStyle={!!note && styles.besideSign}
			/>
			{!!note && (
				<Box style={styles.sign}>
					<Icon
						name={shortfall ? SHORTFALL_ICONS[shortfall] : "exit-outline"}
						size={16}
						color={shortfall ? "cautionInk" : "inkSoft"}
					/>
				</Box>
			)}
		</Tappable>
	)
}

const styles = StyleSheet.create({
	name: {
		position: "relative",
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: SPACE.snug,
		paddingRight: SPACE.hair,
	},
	besideSign: { marginRight: SPACE.gutter },
	sign: { position: "absolute", right: SPACE.hair, bottom: SPACE.hair },
})
