import { groupBy, type Absence } from "@school-diary/core"
import type { ReactElement } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { RowsCard } from "../ui/Card"
import { LongList } from "../ui/LongList"
import { AbsenceRow } from "./AbsenceRow"

/** The latest day first, and each day's lessons in their order. */
export function AbsencesByDay({ lessons }: { lessons: Absence[] }): ReactElement {
	const { format } = useWords()
	const days = [...groupBy(lessons, ({ date }) => date)].reverse()
	return (
		<LongList rowHeight={160}>
			{days.map(([date, ofDay]) => (
				<RowsCard key={date} title={format.weekdayAndDate(date)}>
					{ofDay.map((lesson) => (
						<AbsenceRow key={lesson.id} lesson={lesson} title={lesson.subjectName} />
					))}
				</RowsCard>
			))}
		</LongList>
	)
}
