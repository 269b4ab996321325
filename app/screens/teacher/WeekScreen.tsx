import { isUnderWay, schoolWeekOf } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { AddLessonButton } from "../../components/teacher/AddLessonButton"
import { JournalCard } from "../../components/teacher/JournalCard"
import { AppText, Hint } from "../../components/ui/AppText"
import { Pager } from "../../components/ui/Pager"
import { dotted } from "../../helpers/format"
import { useNow } from "../../hooks/useNow"
import { useView } from "../../hooks/useView"
import { useWords } from "../../hooks/useWords"

function WeekDay({ date }: { date: string }): ReactElement {
	const { t, format } = useWords()
	const { now, today } = useNow()
	const { data, failure } = useView("day", date)
	return (
		<>
			<AppText role="heading" bold centered color="brand">
				{dotted(format.weekdayAndDate(date), date === today && t("diary.today"))}
			</AppText>
			{!data?.lessons.length && (
				<Hint centered>
					{t(data ? "diary.noLessons" : failure ? "common.notDownloaded" : "common.loading")}
				</Hint>
			)}
			{data?.lessons.map((lesson) => (
				<JournalCard key={lesson.id} lesson={lesson} isMarked={isUnderWay(lesson, now)} />
			))}
		</>
	)
}

export function WeekScreen(): ReactElement {
	const { t } = useWords()
	const { today } = useNow()
	const [date = today, setDate] = useState<string>()
	return (
		<Screen header={<TabHeader title={t("tab.Week")} action={<AddLessonButton date={date} />} />}>
			<Pager step="week" date={date} onChange={setDate} />
			{schoolWeekOf(date).map((day) => (
				<WeekDay key={day} date={day} />
			))}
		</Screen>
	)
}
