import type { Ranking } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { schoolYearName } from "../../helpers/format"
import { COLUMN_WIDTH, SPACE } from "../../helpers/theme"
import { useFinals, useFinalsYears } from "../../hooks/school/grades"
import { useWords } from "../../hooks/ui/useWords"
import { Announced } from "../ui/Announced"
import { AppText } from "../ui/AppText"
import { Blank, LoadingOrError } from "../ui/Blank"
import { RowsCard } from "../ui/Card"
import { Row } from "../ui/Flex"
import { GradeChip } from "../ui/GradeChip"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { Box } from "../ui/primitives"
import { FinalsTable } from "./FinalsTable"
import { RankedBy } from "./RankedBy"

function Ranks({ rankings }: { rankings: Ranking[] }): ReactElement | null {
	const { t } = useWords()
	if (rankings.length === 0) return null
	return (
		<Box style={styles.ranks}>
			<RowsCard title={t("finals.ranking")}>
				{rankings.map((ranking) => (
					<ListRow
						key={ranking.term}
						title={t("finals.rank", { rank: ranking.rank, classSize: ranking.classSize })}
						detail={t(`term.${ranking.term}`)}
						end={<GradeChip value={ranking.average} isAverage />}
					>
						<RankedBy ranking={ranking} />
					</ListRow>
				))}
			</RowsCard>
		</Box>
	)
}

function FinalsOfYear({ year }: { year: number | undefined }): ReactElement {
	const { t } = useWords()
	const query = useFinals(year)
	if (!query.data) return <LoadingOrError query={query} />
	const { finals, rankings } = query.data
	if (finals.length > 0) return <FinalsTable finals={finals} footer={<Ranks rankings={rankings} />} />
	return (
		<ScrollView tabIndex={0}>
			<Blank icon="ribbon-outline" title={t("finals.none")} text={t("finals.noneHelp")} />
			<Ranks rankings={rankings} />
		</ScrollView>
	)
}

/** A school year's finals over its ranks. It fills its parent, and opens on the latest year. */
export function FinalsByYear(): ReactElement {
	const { t } = useWords()
	const years = useFinalsYears()
	const [chosen, setChosen] = useState<number>()
	const at = chosen !== undefined && years.includes(chosen) ? years.indexOf(chosen) : years.length - 1
	const [earlier, year, later] = [years[at - 1], years[at], years[at + 1]]
	return (
		<Box style={styles.column}>
			{year !== undefined && (
				<Row style={styles.years}>
					<Box style={styles.turn}>
						{earlier !== undefined && (
							<IconButton
								icon="chevron-back"
								label={t("finals.earlier")}
								onPress={() => setChosen(earlier)}
							/>
						)}
					</Box>
					<Announced text={schoolYearName(year)} onlyChanges style={styles.year}>
						<AppText role="heading" bold>
							{schoolYearName(year)}
						</AppText>
					</Announced>
					<Box style={styles.turn}>
						{later !== undefined && (
							<IconButton icon="chevron-forward" label={t("finals.later")} onPress={() => setChosen(later)} />
						)}
					</Box>
				</Row>
			)}
			<FinalsOfYear key={year} year={year} />
		</Box>
	)
}

const styles = StyleSheet.create({
	column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
	years: { justifyContent: "space-between", paddingHorizontal: SPACE.tight },
	year: { paddingVertical: SPACE.tight },
	turn: { minWidth: 48 },
	ranks: { padding: SPACE.snug },
})
