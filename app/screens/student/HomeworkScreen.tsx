import { assignmentsAhead, groupBy } from "@school-diary/core"
import type { ReactElement } from "react"
import { HomeworkRow } from "../../components/diary/HomeworkRow"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { LongList } from "../../components/ui/LongList"
import { useUser } from "../../hooks/school/account"
import { useNow } from "../../hooks/school/calendar"
import { useDiaryDay } from "../../hooks/school/diary"
import { useAssignments } from "../../hooks/school/homework"
import { useWords } from "../../hooks/ui/useWords"

/** What is due at the lessons still to come, by day, and then what has no next lesson. */
export function HomeworkScreen(): ReactElement {
	const { t, format } = useWords()
	const { now, today } = useNow()
	const saved = useDiaryDay(today)
	const { classGroupId } = useUser()
	const all = useAssignments()
	const coming = assignmentsAhead(all, now, classGroupId)
	return (
		<Screen header={<DetailHeader title={t("homework.title")} />}>
			{!saved.data ? (
				<LoadingOrError query={saved} />
			) : (
				coming.length === 0 && <Blank icon="happy-outline" title={t("homework.none")} />
			)}
			<LongList rowHeight={400}>
				{[...groupBy(coming, ({ due }) => due?.date ?? "")].map(([date, assignments]) => (
					<RowsCard
						rowHeight={84}
						key={date}
						title={date ? format.weekdayAndDate(date) : t("homework.undated")}
					>
						{assignments.map((assignment) => (
							<HomeworkRow
								key={assignment.set.id}
								assignment={assignment}
								title={assignment.set.subjectName}
								detail={
									date ? undefined : t("homework.setOn", { date: format.dayAndMonth(assignment.set.date) })
								}
							/>
						))}
					</RowsCard>
				))}
			</LongList>
		</Screen>
	)
}
