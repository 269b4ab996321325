import { formatAverage, overallAverage, totalOf, type Grades } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { RADIUS, SPACE, toneOfGrade, TONES, type ColorName } from "../../helpers/theme"
import { useFinals } from "../../hooks/school/grades"
import { usePalette } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Column } from "../ui/Flex"
import { RankedBy } from "./RankedBy"

interface FigureProps {
	label: string
	spoken: string
	wash: ColorName
	children: ReactNode
}

function Figure({ label, spoken, wash, children }: FigureProps): ReactElement {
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

/** A quarter's overall average, and the rank that it earns. */
export function QuarterFigures({ grades: { year, term, subjects } }: { grades: Grades }): ReactElement {
	const { t } = useWords()
	const ranking = useFinals(year ?? undefined).data?.rankings.find((one) => one.term === term)
	const average = overallAverage(subjects.map(({ grades }) => totalOf(grades.map(({ grade }) => grade))))
	const { ink, wash } = TONES[toneOfGrade(average)]
	return (
		<Column gap="hair">
			<View style={styles.figures}>
				<Figure label={t("grades.overall")} spoken={formatAverage(average)} wash={wash}>
					<AppText size="hero" bold color={ink}>
						{formatAverage(average)}
					</AppText>
				</Figure>
				{ranking && (
					<Figure
						label={t("grades.rank")}
						spoken={t("finals.rank", { rank: ranking.rank, classSize: ranking.classSize })}
						wash="panel"
					>
						<AppText size="hero" bold>
							{ranking.rank}
						</AppText>
						<AppText color="inkSoft">{t("grades.outOf", { classSize: ranking.classSize })}</AppText>
					</Figure>
				)}
			</View>
			{ranking && <RankedBy ranking={ranking} centered />}
		</Column>
	)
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
