import { mondayOf, schoolWeekOf, skipSunday } from "@school-diary/core"
import type { ReactElement } from "react"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { AddLessonButton } from "../../components/teacher/AddLessonButton"
import { JournalCard } from "../../components/teacher/JournalCard"
import { Button } from "../../components/ui/Button"
import { RowsCard } from "../../components/ui/Card"
import { ListRow } from "../../components/ui/ListRow"
import { LongList } from "../../components/ui/LongList"
import { Pager } from "../../components/ui/Pager"
import { dotted } from "../../helpers/format"
import { useNow } from "../../hooks/school/calendar"
import { useDiaryDate, useDiaryDay } from "../../hooks/school/diary"
import { useWords } from "../../hooks/ui/useWords"

function WeekDay({ date }: { date: string }): ReactElement {
	const { t, format } = useWords()
	const { today } = useNow()
	const { data, failure } = useDiaryDay(date)
	return (
		<RowsCard rowHeight={100} title={dotted(format.weekdayAndDate(date), date === today && t("diary.today"))}>
			{!data?.lessons.length && (
				<ListRow title={t(data ? "diary.noLessons" : failure ? "common.notDownloaded" : "common.loading")} />
			)}
			{data?.lessons.map((lesson) => (
				<JournalCard key={lesson.id} lesson={lesson} isRow />
			))}
		</RowsCard>
	)
}

export function WeekScreen(): ReactElement {
	const { t } = useWords()
	const { today } = useNow()
	const { date: chosen, goTo } = useDiaryDate()
	const date = skipSunday(chosen)
	return (
		<Screen header={<TabHeader title={t("tab.Week")} action={<AddLessonButton date={date} />} />}>
			<Pager step="week" date={date} onChange={goTo} />
			{mondayOf(date) !== mondayOf(skipSunday(today)) && (
				<Button look="soft" label={t("week.back")} onPress={() => goTo(today)} />
			)}
			<LongList key={mondayOf(date)} rowHeight={500}>
				{schoolWeekOf(date).map((day) => (
					<WeekDay key={day} date={day} />
				))}
			</LongList>
		</Screen>
	)
}
