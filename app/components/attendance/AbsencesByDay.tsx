import { groupBy, type Absence } from "@school-diary/core"
import type { ReactElement } from "react"
import { useFirstThenAll } from "../../hooks/ui/useFirstThenAll"
import { useWords } from "../../hooks/ui/useWords"
import { RowsCard } from "../ui/Card"
import { AbsenceRow } from "./AbsenceRow"

const DAYS_IN_VIEW = 2

/** The latest day first, and each day's lessons in their order. */
export function AbsencesByDay({ lessons }: { lessons: Absence[] }): ReactElement {
	const { format } = useWords()
	const days = useFirstThenAll([...groupBy(lessons, ({ date }) => date)].reverse(), DAYS_IN_VIEW)
	return (
		<>
			{days.map(([date, ofDay]) => (
				<RowsCard key={date} title={format.weekdayAndDate(date)}>
					{ofDay.map((lesson) => (
						<AbsenceRow key={lesson.id} lesson={lesson} title={lesson.subjectName} />
					))}
				</RowsCard>
			))}
		</>
	)
}
