import type { SubjectGrades } from "@school-diary/core"
import type { ReactElement } from "react"
import { useGrades } from "../../hooks/school/grades"
import { useIsNewGrade } from "../../hooks/school/news"
import { useFirstThenAll } from "../../hooks/ui/useFirstThenAll"
import { useWords } from "../../hooks/ui/useWords"
import type { ListPaneProps, SubjectRoute } from "../../types/navigation"
import { Blank, LoadingOrError } from "../ui/Blank"
import { QuarterFigures } from "./QuarterFigures"
import { SubjectCard } from "./SubjectCard"

const IN_VIEW = { cards: 5, grades: 45 }

/** Late in a quarter, a card or two fill the screen. */
function countInView(subjects: SubjectGrades[]): number {
	const gradesAbove = (index: number): number =>
		subjects.slice(0, index).flatMap(({ grades }) => grades).length
	return subjects.slice(0, IN_VIEW.cards).filter((_, index) => gradesAbove(index) < IN_VIEW.grades).length
}

export function GradesOfQuarter({
	quarter,
	opened,
	onOpen,
}: ListPaneProps<SubjectRoute> & { quarter: string }): ReactElement {
	const { t, format } = useWords()
	const query = useGrades(quarter)
	const isNew = useIsNewGrade()
	const subjects = format.sorted(query.data?.subjects ?? [], (subject) => subject.name)
	const drawn = useFirstThenAll(subjects, countInView(subjects))
	if (!query.data) return <LoadingOrError query={query} />
	return (
		<>
			{subjects.every((subject) => subject.average === null) ? (
				<Blank icon="star-outline" title={t("grades.none")} text={t("grades.noneHelp")} />
			) : (
				<QuarterFigures grades={query.data} />
			)}
			{drawn.map((subject) => (
				<SubjectCard
					key={subject.subjectId}
					subject={subject}
					isNew={isNew}
					isHighlighted={opened?.subjectId === subject.subjectId && opened.quarter === quarter}
					onPress={() => onOpen({ subjectId: subject.subjectId, quarter })}
				/>
			))}
		</>
	)
}
