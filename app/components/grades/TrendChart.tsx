import { averageOf, formatAverage, totalOf } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Circle, G, Line, Polyline, Svg, Text } from "react-native-svg"
import { FONT, TEXT_SIZES } from "../../helpers/theme"
import { usePalette } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"

const HEIGHT = 150
const MARGIN = 10
const AXIS = 24
const LEVELS = [2, 3, 4, 5]

/** The average after each grade. */
export function TrendChart({ grades }: { grades: number[] }): ReactElement {
	const { t } = useWords()
	const palette = usePalette()
	const [width, setWidth] = useState(0)
	const averages = grades.map((_, index) => averageOf(totalOf(grades.slice(0, index + 1))) ?? 0)
	const heightOf = (value: number): number => MARGIN + ((5 - value) / 3) * (HEIGHT - 2 * MARGIN)
	const points = averages.map((average, index) => ({
		cx: AXIS + ((index + 0.5) / averages.length) * (width - AXIS),
		cy: heightOf(average),
	}))
	return (
		<View
			accessible
			role="img"
			aria-label={`${t("grades.trend")}: ${averages.map(formatAverage).join(", ")}`}
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
			style={styles.chart}
		>
			<Svg width="100%" height={HEIGHT}>
				{LEVELS.map((level) => (
					<G key={level} y={heightOf(level)}>
						<Text x={2} y={4} fill={palette.inkSoft} fontFamily={FONT.regular} fontSize={TEXT_SIZES.badge}>
							{level}
						</Text>
						<Line x1={AXIS} x2={width} stroke={palette.hairline} />
					</G>
				))}
				<Polyline
					points={points.map(({ cx, cy }) => `${cx},${cy}`).join(" ")}
					fill="none"
					stroke={palette.brand}
					strokeWidth={2.5}
					strokeLinejoin="round"
				/>
				{points.map((point, index) => (
					<Circle key={index} {...point} r={4} fill={palette.brand} />
				))}
			</Svg>
		</View>
	)
}

const styles = StyleSheet.create({
	chart: { height: HEIGHT },
})
