import { schoolWeekOf, skipSunday, type ClassLesson } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { clockSpan, dotted, roomName } from "../../helpers/format"
import { useNow } from "../../hooks/school/calendar"
import { useClassDay } from "../../hooks/school/classes"
import { useWords } from "../../hooks/ui/useWords"
import type { ClassRoute } from "../../types/navigation"
import { LessonBadges } from "../diary/LessonBadges"
import { Hint } from "../ui/AppText"
import { RowsCard } from "../ui/Card"
import { Row } from "../ui/Flex"
import { ListRow } from "../ui/ListRow"
import { LongList } from "../ui/LongList"
import { Pager } from "../ui/Pager"

function LessonRow({ lesson, now }: { lesson: ClassLesson; now: number }): ReactElement {
	const { t } = useWords()
	const { period, subjectName, group, teacherName, room, planned } = lesson
	const was =
		planned &&
		dotted(
			planned.subjectName !== subjectName && planned.subjectName,
			planned.teacherName !== teacherName && planned.teacherName,
			planned.room !== room && roomName(planned.room, t),
		)
	return (
		<ListRow
			title={`${period}. ${dotted(subjectName, group)}`}
			detail={dotted(clockSpan(lesson), !lesson.cancelled && dotted(teacherName, roomName(room, t)))}
		>
			<Row wrap gap="hair">
				<LessonBadges lesson={lesson} now={now} isSlim />
				{!!was && <Hint>{t("lesson.was", { value: was })}</Hint>}
			</Row>
		</ListRow>
	)
}

function DayCard({ classGroupId, date }: ClassRoute & { date: string }): ReactElement {
	const { t, format } = useWords()
	const { now, today } = useNow()
	const { data, failure, retry } = useClassDay(classGroupId, date)
	return (
		<RowsCard rowHeight={80} title={dotted(format.weekdayAndDate(date), date === today && t("diary.today"))}>
			{!data && !failure && <ListRow title={t("common.loading")} />}
			{!data && failure && (
				<ListRow title={t("common.notDownloaded")} detail={t("common.retry")} onPress={retry} />
			)}
			{data?.lessons.length === 0 && <ListRow title={t("diary.noLessons")} />}
			{data?.lessons.map((lesson, index) => (
				<LessonRow key={index} lesson={lesson} now={now} />
			))}
		</RowsCard>
	)
}

/** A class's week as it stands, with every group's lessons. */
export function ClassWeek({ classGroupId }: ClassRoute): ReactElement {
	const { today } = useNow()
	const [chosen, setChosen] = useState<string>()
	const inWeek = chosen ?? skipSunday(today)
	return (
		<>
			<Pager step="week" date={inWeek} onChange={setChosen} />
			<LongList key={inWeek} rowHeight={500}>
				{schoolWeekOf(inWeek).map((date) => (
					<DayCard key={date} classGroupId={classGroupId} date={date} />
				))}
			</LongList>
		</>
	)
}
