import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { RADIUS, SPACE, type ColorName } from "../../helpers/theme"
import { usePalette } from "../../hooks/ui/useTheme"
import { AppText } from "./AppText"
import { Box } from "./primitives"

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
		<Box
			accessible
			role="img"
			aria-label={`${label} ${spoken}`}
			style={[styles.figure, { backgroundColor: palette[wash], borderColor: palette.hairline }]}
		>
			<Box style={styles.value}>{children}</Box>
			<AppText size="badge" centered>
				{label}
			</AppText>
		</Box>
	)
}

export function Figures({ children }: { children: ReactNode }): ReactElement {
	return <Box style={styles.figures}>{children}</Box>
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
