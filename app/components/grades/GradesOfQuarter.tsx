import type { ReactElement } from "react"
import { useGrades } from "../../hooks/school/grades"
import { useIsNewGrade } from "../../hooks/school/news"
import { useWords } from "../../hooks/ui/useWords"
import type { ListPaneProps, SubjectRoute } from "../../types/navigation"
import { Blank, LoadingOrError } from "../ui/Blank"
import { LongList } from "../ui/LongList"
import { QuarterFigures } from "./QuarterFigures"
import { SubjectCard } from "./SubjectCard"

export function GradesOfQuarter({
	quarter,
	opened,
	onOpen,
}: ListPaneProps<SubjectRoute> & { quarter: string }): ReactElement {
	const { t, format } = useWords()
	const query = useGrades(quarter)
	const isNew = useIsNewGrade()
	const subjects = format.sorted(query.data?.subjects ?? [], (subject) => subject.name)
	if (!query.data) return <LoadingOrError query={query} />
	return (
		<>
			{subjects.every((subject) => subject.average === null) ? (
				<Blank icon="star-outline" title={t("grades.none")} text={t("grades.noneHelp")} />
			) : (
				<QuarterFigures grades={query.data} />
			)}
			<LongList key={quarter} rowHeight={200}>
				{subjects.map((subject) => (
					<SubjectCard
						key={subject.subjectId}
						subject={subject}
						isNew={isNew}
						isHighlighted={opened?.subjectId === subject.subjectId && opened.quarter === quarter}
						onPress={() => onOpen({ subjectId: subject.subjectId, quarter })}
					/>
				))}
			</LongList>
		</>
	)
}
