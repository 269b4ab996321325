import { groupBy, type StudentDay } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { useNow } from "../../hooks/school/calendar"
import { useClassAttendance } from "../../hooks/school/classes"
import { useWords } from "../../hooks/ui/useWords"
import type { ClassRoute } from "../../types/navigation"
import { NoLessons } from "../diary/NoLessons"
import { Hint } from "../ui/AppText"
import { LoadingOrError } from "../ui/Blank"
import { Card, RowsCard } from "../ui/Card"
import { Row } from "../ui/Flex"
import { ListRow } from "../ui/ListRow"
import { Pager } from "../ui/Pager"
import { StateBadge } from "../ui/StateBadge"

/** A student's day counts as the first of these that any of their lessons has. */
const DAY_STATES = ["absent", "late", "present", "notMarked"] as const

function dayStateOf({ marks }: StudentDay): (typeof DAY_STATES)[number] {
	return DAY_STATES.find((state) => marks.some((mark) => mark.attendance === state)) ?? "notMarked"
}

function StudentDayRow({ student }: { student: StudentDay }): ReactElement {
	const byState = groupBy(student.marks, (mark) => mark.attendance ?? ("notMarked" as const))
	return (
		<ListRow title={student.displayName}>
			<Row wrap gap="hair">
				{[...byState].map(([state, marks]) => (
					<StateBadge key={state} state={state} detail={marks.map((mark) => mark.period).join(", ")} />
				))}
			</Row>
		</ListRow>
	)
}

/** A class's attendance on a day, as its lesson logs have it. Those missing come first. */
export function DayAttendance({ classGroupId }: ClassRoute): ReactElement {
	const { t, format } = useWords()
	const [date, setDate] = useState(useNow().today)
	const query = useClassAttendance(classGroupId, date)
	const expected = (query.data?.students ?? []).filter((student) => student.marks.length > 0)
	const byState = groupBy(
		format.sorted(expected, (student) => student.displayName),
		dayStateOf,
	)
	return (
		<>
			<Pager step="day" date={date} onChange={setDate} />
			{!query.data ? (
				<LoadingOrError query={query} />
			) : expected.length === 0 ? (
				<NoLessons date={date} />
			) : (
				<>
					<Card>
						<Row wrap gap="hair">
							{DAY_STATES.map((state) => (
								<StateBadge key={state} state={state} detail={String(byState.get(state)?.length ?? 0)} />
							))}
						</Row>
					</Card>
					<Hint centered>{t("myClass.periodsHelp")}</Hint>
					<RowsCard>
						{DAY_STATES.flatMap((state) => byState.get(state) ?? []).map((student) => (
							<StudentDayRow key={student.studentId} student={student} />
						))}
					</RowsCard>
				</>
			)}
		</>
	)
}
