import { addDays, isUnderWay, weekdayOf } from "@school-diary/core"
import type { ReactElement } from "react"
import { DiaryCard } from "../../components/diary/DiaryCard"
import { NoLessons } from "../../components/diary/NoLessons"
import { Swipe } from "../../components/diary/Swipe"
import { WeekStrip } from "../../components/diary/WeekStrip"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { LoadingOrError } from "../../components/ui/Blank"
import { Button } from "../../components/ui/Button"
import { Row } from "../../components/ui/Flex"
import { useNow } from "../../hooks/school/calendar"
import { useAssignments, useDiaryDay } from "../../hooks/school/diary"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { usePlace } from "../../stores/place"
import type { LessonRoute, ListPaneProps } from "../../types/navigation"

export function DiaryScreen({ opened, onOpen }: ListPaneProps<LessonRoute>): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { now, today } = useNow()
	const date = usePlace((place) => place.diaryDate) ?? today
	const day = useDiaryDay(date)
	const assignments = useAssignments()

	const goTo = (chosen: string): void => usePlace.setState({ diaryDate: chosen === today ? null : chosen })
	const step = (direction: number): void =>
		goTo(addDays(date, weekdayOf(addDays(date, direction)) === 7 ? 2 * direction : direction))

	return (
		<Screen header={<TabHeader title={t("tab.Diary")} />}>
			<WeekStrip date={date} today={today} onChange={goTo} />
			<Row wrap>
				<Button
					grow
					icon="checkbox-outline"
					label={t("homework.title")}
					onPress={() => navigation.navigate("Homework")}
				/>
				{date !== today && <Button grow look="soft" label={t("diary.today")} onPress={() => goTo(today)} />}
			</Row>
			<Swipe onSwipe={step}>
				{!day.data && <LoadingOrError query={day} />}
				{day.data?.lessons.length === 0 && <NoLessons date={date} onGoTo={goTo} />}
				{day.data?.lessons.map((lesson) => (
					<DiaryCard
						key={lesson.id}
						lesson={lesson}
						assignments={assignments}
						isHighlighted={opened ? opened.lessonId === lesson.id : isUnderWay(lesson, now)}
						onPress={() => onOpen({ lessonId: lesson.id, date })}
					/>
				))}
			</Swipe>
		</Screen>
	)
}
