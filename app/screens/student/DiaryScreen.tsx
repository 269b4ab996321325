import { addDays, isUnderWay, weekdayOf } from "@school-diary/core"
import type { ReactElement } from "react"
import { DiaryRow } from "../../components/diary/DiaryRow"
import { HomeworkCount } from "../../components/diary/HomeworkCount"
import { NoLessons } from "../../components/diary/NoLessons"
import { Swipe } from "../../components/diary/Swipe"
import { WeekStrip } from "../../components/diary/WeekStrip"
import { NewsButton, TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { LoadingOrError } from "../../components/ui/Blank"
import { Button } from "../../components/ui/Button"
import { RowsCard } from "../../components/ui/Card"
import { Row } from "../../components/ui/Flex"
import { useNow } from "../../hooks/school/calendar"
import { useDiaryDate, useDiaryDay } from "../../hooks/school/diary"
import { useAssignments } from "../../hooks/school/homework"
import { useIsNewMark } from "../../hooks/school/news"
import { useWords } from "../../hooks/ui/useWords"
import type { LessonRoute, ListPaneProps } from "../../types/navigation"

export function DiaryScreen({ opened, onOpen }: ListPaneProps<LessonRoute>): ReactElement {
	const { t } = useWords()
	const { now, today } = useNow()
	const { date, visit, goTo } = useDiaryDate()
	const day = useDiaryDay(date)
	const assignments = useAssignments()
	const isNew = useIsNewMark()

	const step = (direction: number): void =>
		goTo(addDays(date, weekdayOf(addDays(date, direction)) === 7 ? 2 * direction : direction))

	return (
		<Screen header={<TabHeader title={t("tab.Diary")} action={<NewsButton />} />} page={visit}>
			<WeekStrip date={date} today={today} onChange={goTo}>
				<Row gap="hair">
					<HomeworkCount assignments={assignments} today={today} />
					{date !== today && <Button look="bare" label={t("diary.today")} onPress={() => goTo(today)} />}
				</Row>
			</WeekStrip>
			<Swipe onSwipe={step}>
				{!day.data ? (
					<LoadingOrError query={day} />
				) : day.data.lessons.length === 0 ? (
					<NoLessons date={date} onGoTo={goTo} />
				) : (
					<RowsCard>
						{day.data.lessons.map((lesson) => (
							<DiaryRow
								key={lesson.id}
								lesson={lesson}
								assignments={assignments}
								now={now}
								isNew={isNew(lesson.id)}
								isHighlighted={opened ? opened.lessonId === lesson.id : isUnderWay(lesson, now)}
								onPress={() => onOpen({ lessonId: lesson.id, date })}
							/>
						))}
					</RowsCard>
				)}
			</Swipe>
		</Screen>
	)
}
