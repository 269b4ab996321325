import { formatAverage, overallAverage, totalOf, type Grades } from "@school-diary/core"
import type { ReactElement } from "react"
import { toneOfGrade, TONES } from "../../helpers/theme"
import { useFinals } from "../../hooks/school/grades"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Figure, Figures } from "../ui/Figures"
import { Column } from "../ui/Flex"
import { RankedBy } from "./RankedBy"

/** A quarter's overall average, and the rank that it earns. */
export function QuarterFigures({ grades: { year, term, subjects } }: { grades: Grades }): ReactElement {
	const { t } = useWords()
	const ranking = useFinals(year ?? undefined).data?.rankings.find((one) => one.term === term)
	const average = overallAverage(subjects.map(({ grades }) => totalOf(grades.map(({ grade }) => grade))))
	const { ink, wash } = TONES[toneOfGrade(average)]
	return (
		<Column gap="hair">
			<Figures>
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
			</Figures>
			{ranking && <RankedBy ranking={ranking} centered />}
		</Column>
	)
}
