import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { RADIUS, SPACE, type ColorName } from "../../helpers/theme"
import { usePalette } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"

interface FigureProps {
	label: string
	spoken: string
	wash: ColorName
	children: ReactNode
}

/** A large number over its name. */
export function Figure({ label, spoken, wash, children }: FigureProps): ReactElement {
	const palette = usePalette()
	return (
		<View
			accessible
			role="img"
			aria-label={`${label} ${spoken}`}
			style={[styles.figure, { backgroundColor: palette[wash], borderColor: palette.hairline }]}
		>
			<View style={styles.value}>{children}</View>
			<AppText size="badge" centered>
				{label}
			</AppText>
		</View>
	)
}

export function Figures({ children }: { children: ReactNode }): ReactElement {
	return <View style={styles.figures}>{children}</View>
}

const styles = StyleSheet.create({
	figures: { flexDirection: "row", gap: SPACE.tight },
	figure: { flex: 1, padding: SPACE.tight, borderRadius: RADIUS.card, borderWidth: 1 },
	value: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "center",
		columnGap: SPACE.hair,
	},
})
