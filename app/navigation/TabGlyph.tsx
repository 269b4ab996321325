import type { ReactElement } from "react"
import { View } from "react-native"
import { Count } from "../components/ui/Count"
import { Icon } from "../components/ui/Icon"
import { RADIUS } from "../helpers/theme"
import { themedStyles } from "../hooks/ui/useTheme"
import type { TabRoutes } from "../types/navigation"

interface TabGlyphProps {
	tab: keyof TabRoutes
	isActive: boolean
	count: number
}

export const GLYPH_SIZE = 48

const ICONS = {
	Timetable: "calendar",
	Grades: "star",
	Diary: "book",
	Week: "calendar",
	Classes: "people",
	Today: "book",
	Messages: "chatbubbles",
	More: "grid",
} as const

export function TabGlyph({ tab, isActive, count }: TabGlyphProps): ReactElement {
	const styles = useStyles()
	return (
		<View style={[styles.disc, isActive && styles.active]} aria-hidden>
			<Icon
				name={isActive ? ICONS[tab] : `${ICONS[tab]}-outline`}
				size={26}
				color={isActive ? "onBrand" : "inkSoft"}
			/>
			<Count value={count} style={styles.count} />
		</View>
	)
}

const useStyles = themedStyles((palette) => ({
	disc: {
		width: GLYPH_SIZE,
		height: GLYPH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
	},
	active: { backgroundColor: palette.brand },
	count: { position: "absolute", top: -2, right: -4 },
}))
