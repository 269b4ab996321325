import { groupBy, hasBegun } from "@school-diary/core"
import type { ReactElement } from "react"
import { HomeworkRow } from "../../components/diary/HomeworkRow"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { useNow } from "../../hooks/school/calendar"
import { useAssignments, useDiaryDay } from "../../hooks/school/diary"
import { useWords } from "../../hooks/ui/useWords"

/** What is due at the lessons still to come, by day. */
export function HomeworkScreen(): ReactElement {
	const { t, format } = useWords()
	const { now, today } = useNow()
	const saved = useDiaryDay(today)
	const coming = useAssignments()
		.flatMap(({ due, ...assignment }) => (due && !hasBegun(due, now) ? [{ ...assignment, due }] : []))
		.sort((one, other) => (one.due.date + one.due.start).localeCompare(other.due.date + other.due.start))
	return (
		<Screen header={<DetailHeader title={t("homework.title")} />}>
			{!saved.data ? (
				<LoadingOrError query={saved} />
			) : (
				coming.length === 0 && <Blank icon="happy-outline" title={t("homework.none")} />
			)}
			{[...groupBy(coming, ({ due }) => due.date)].map(([date, assignments]) => (
				<RowsCard key={date} title={format.weekdayAndDate(date)}>
					{assignments.map((assignment) => (
						<HomeworkRow key={assignment.set.id} assignment={assignment} />
					))}
				</RowsCard>
			))}
		</Screen>
	)
}
