import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { ShownRow } from "../../hooks/school/gradebook"
import { useWords } from "../../hooks/ui/useWords"
import { TrendChart } from "../grades/TrendChart"
import { AppText, Hint } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Flex"
import { GradeChip } from "../ui/GradeChip"

/** A student's quarter in figures, over the trend of their average. */
export function StudentFigures({ row }: { row: ShownRow }): ReactElement {
	const { t } = useWords()
	const { grades, average, absences, lates, final } = row
	const figures = [
		["count", grades.length],
		["absences", absences],
		["lates", lates],
	] as const
	return (
		<Card>
			<Row>
				<Column fill>
					<AppText bold>{t("grades.average")}</AppText>
				</Column>
				<GradeChip value={average} isAverage />
			</Row>
			{final !== null && (
				<Row>
					<Column fill>
						<AppText bold>{t("gradebook.final")}</AppText>
					</Column>
					<GradeChip value={final} />
				</Row>
			)}
			{grades.length > 1 && <TrendChart grades={grades} />}
			<Row wrap>
				{figures.map(([figure, value]) => (
					<Column
						key={figure}
						accessible
						role="img"
						aria-label={`${t(`gradebook.${figure}`)} ${value}`}
						style={styles.figure}
					>
						<AppText size="title" bold>
							{value}
						</AppText>
						<Hint size="badge">{t(`gradebook.${figure}`)}</Hint>
					</Column>
				))}
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({
	figure: { flexGrow: 1, alignItems: "center" },
})
