import { addDays, groupBy, mondayOf } from "@school-diary/core"
import type { ReactElement } from "react"
import { clockSpan, dotted, roomName } from "../../helpers/format"
import { useNow } from "../../hooks/school/calendar"
import { useClassTimetable } from "../../hooks/school/classes"
import { useWords } from "../../hooks/ui/useWords"
import type { ClassRoute } from "../../types/navigation"
import { Blank, LoadingOrError } from "../ui/Blank"
import { RowsCard } from "../ui/Card"
import { ListRow } from "../ui/ListRow"

/** A class's weekly timetable, with every group's lessons. */
export function ClassWeek({ classGroupId }: ClassRoute): ReactElement {
	const { t, format } = useWords()
	const monday = mondayOf(useNow().today)
	const query = useClassTimetable(classGroupId)
	if (!query.data) return <LoadingOrError query={query} />
	if (query.data.slots.length === 0) return <Blank icon="calendar-outline" title={t("diary.noLessons")} />
	return (
		<>
			{[...groupBy(query.data.slots, (slot) => slot.weekday)].map(([weekday, slots]) => (
				<RowsCard key={weekday} title={format.weekday(addDays(monday, weekday - 1))}>
					{slots.map(({ period, group, room, ...slot }) => (
						<ListRow
							key={`${period} ${group}`}
							title={`${period}. ${dotted(slot.subjectName, group)}`}
							detail={dotted(clockSpan(slot), slot.teacherName, roomName(room, t))}
						/>
					))}
				</RowsCard>
			))}
		</>
	)
}
