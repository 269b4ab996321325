import { isUnderWay } from "@school-diary/core"
import type { ReactElement } from "react"
import { NoLessons } from "../../components/diary/NoLessons"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { AddLessonButton } from "../../components/teacher/AddLessonButton"
import { JournalCard } from "../../components/teacher/JournalCard"
import { AppText } from "../../components/ui/AppText"
import { LoadingOrError } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { Count } from "../../components/ui/Count"
import { ListRow } from "../../components/ui/ListRow"
import { classAndGroup, dotted } from "../../helpers/format"
import { titleOfNotice } from "../../helpers/logNotices"
import { useNow } from "../../hooks/school/calendar"
import { useDiaryDate, useDiaryDay } from "../../hooks/school/diary"
import { useLogNotices } from "../../hooks/school/logNotices"
import { useJournals } from "../../hooks/school/logs"
import { useUnsentCount } from "../../hooks/school/unsent"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import type { LessonRoute, ListPaneProps } from "../../types/navigation"

/** What waits for the teacher, from any day. */
function Reminders({ onOpen }: ListPaneProps<LessonRoute>): ReactElement | null {
	const { t, format } = useWords()
	const navigation = useRouter()
	const count = useJournals().length
	const unsent = useUnsentCount()
	const notices = useLogNotices()
	if (count + unsent + notices.length === 0) return null
	return (
		<RowsCard>
			{count > 0 && (
				<ListRow
					icon="reader-outline"
					title={t("journals.count", { count })}
					onPress={() => navigation.navigate("Journals")}
				/>
			)}
			{unsent > 0 && (
				<ListRow
					icon="cloud-upload-outline"
					title={t("unsent.title")}
					end={<Count value={unsent} />}
					onPress={() => navigation.navigate("Unsent")}
				/>
			)}
			{notices.map((notice) => (
				<ListRow
					key={notice.lesson.id}
					icon="information-circle-outline"
					title={titleOfNotice(notice, t)}
					detail={dotted(classAndGroup(notice.lesson), format.dayAndMonth(notice.lesson.date))}
					onPress={() => onOpen({ lessonId: notice.lesson.id, date: notice.lesson.date })}
				/>
			))}
		</RowsCard>
	)
}

export function TodayScreen({ opened, onOpen }: ListPaneProps<LessonRoute>): ReactElement {
	const { t, format } = useWords()
	const { now, today } = useNow()
	const day = useDiaryDay(today)
	const navigation = useRouter()
	const { goTo } = useDiaryDate()

	function openWeekOf(date: string): void {
		goTo(date)
		navigation.navigate("Tabs", { screen: "Week" })
	}

	return (
		<Screen header={<TabHeader title={t("tab.Today")} action={<AddLessonButton date={today} />} />}>
			<Reminders onOpen={onOpen} />
			<AppText size="section" bold centered>
				{format.weekdayAndDate(today)}
			</AppText>
			{!day.data && <LoadingOrError query={day} />}
			{day.data?.lessons.length === 0 && <NoLessons date={today} onGoTo={openWeekOf} />}
			{day.data?.lessons.map((lesson) => (
				<JournalCard
					key={lesson.id}
					lesson={lesson}
					isHighlighted={opened ? opened.lessonId === lesson.id : isUnderWay(lesson, now)}
					onOpen={onOpen}
				/>
			))}
		</Screen>
	)
}
