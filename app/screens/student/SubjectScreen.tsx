import { totalOf } from "@school-diary/core"
import type { ReactElement } from "react"
import { GoalCard } from "../../components/grades/GoalCard"
import { TrendChart } from "../../components/grades/TrendChart"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { AppText } from "../../components/ui/AppText"
import { Blank } from "../../components/ui/Blank"
import { Card, RowsCard } from "../../components/ui/Card"
import { Column, Row } from "../../components/ui/Flex"
import { GradeChip } from "../../components/ui/GradeChip"
import { ListRow } from "../../components/ui/ListRow"
import { useGrades } from "../../hooks/school/grades"
import { useIsNewGrade } from "../../hooks/school/news"
import { useWords } from "../../hooks/ui/useWords"
import type { SubjectRoute } from "../../types/navigation"

export function SubjectScreen({ subjectId, quarter }: SubjectRoute): ReactElement {
	const { t, format } = useWords()
	const isNew = useIsNewGrade()
	const { data } = useGrades(quarter)
	const subject = data?.subjects.find((candidate) => candidate.subjectId === subjectId)
	const header = (
		<DetailHeader
			title={subject?.name ?? t("tab.Grades")}
			subtitle={data?.term ? t(`term.${data.term}`) : undefined}
		/>
	)
	if (!subject?.grades.length)
		return (
			<Screen header={header}>
				<Blank icon="star-outline" title={t("grades.none")} text={t("grades.noneHelp")} />
			</Screen>
		)

	const values = subject.grades.map((given) => given.grade)
	return (
		<Screen header={header}>
			<Card>
				<Row>
					<Column fill>
						<AppText bold>{t("grades.average")}</AppText>
					</Column>
					<GradeChip value={subject.average} isAverage />
				</Row>
				<TrendChart grades={values} />
			</Card>
			<GoalCard total={totalOf(values)} />
			<RowsCard rowHeight={72} title={t("tab.Grades")}>
				{[...subject.grades].reverse().map((given) => (
					<ListRow
						key={given.lessonId}
						title={format.dayAndMonth(given.date)}
						detail={given.topic}
						end={<GradeChip value={given.grade} isNew={isNew(given)} />}
					>
						{given.comment !== null && <AppText size="small">{given.comment}</AppText>}
					</ListRow>
				))}
			</RowsCard>
		</Screen>
	)
}
