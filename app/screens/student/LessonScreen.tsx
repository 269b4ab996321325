import type { ReactElement } from "react"
import { HomeworkRow } from "../../components/diary/HomeworkRow"
import { LessonSummary } from "../../components/diary/LessonSummary"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Card, RowsCard } from "../../components/ui/Card"
import { Fact } from "../../components/ui/Fact"
import { ListRow } from "../../components/ui/ListRow"
import { useLesson } from "../../hooks/school/diary"
import { useAssignments } from "../../hooks/school/homework"
import { useMarksShownOnLeaving } from "../../hooks/school/news"
import { useWords } from "../../hooks/ui/useWords"
import type { LessonRoute } from "../../types/navigation"
import { MissingLessonScreen } from "../shared/MissingLessonScreen"

const SUBSTITUTED = ["subjectName", "teacherName", "room"] as const

export function LessonScreen({ lessonId, date }: LessonRoute): ReactElement {
	const { t, format } = useWords()
	const assignments = useAssignments()
	const lesson = useLesson(lessonId, date)
	useMarksShownOnLeaving(lesson ? [lessonId] : [])
	if (!lesson) return <MissingLessonScreen date={date} />

	const { planned, homework } = lesson
	const dueHere = assignments.filter(({ due }) => due?.id === lessonId)
	const dueOn = assignments.find(({ set }) => set.id === lessonId)?.due?.date
	return (
		<Screen header={<DetailHeader title={format.weekdayAndDate(date)} />}>
			<Card>
				<LessonSummary lesson={lesson} title={lesson.subjectName} detail={lesson.teacherName} />
				<Fact label={t("lesson.topic")} text={lesson.topic} />
				<Fact label={t("lesson.comment")} text={lesson.entry?.comment} />
			</Card>
			{homework !== null && (
				<RowsCard>
					<HomeworkRow
						assignment={{ set: lesson, text: homework }}
						title={t("lesson.homework")}
						detail={dueOn && t("homework.dueOn", { date: format.dayAndMonth(dueOn) })}
					/>
				</RowsCard>
			)}
			{dueHere.length > 0 && (
				<RowsCard>
					{dueHere.map((assignment) => (
						<HomeworkRow
							key={assignment.set.id}
							assignment={assignment}
							title={t("lesson.due")}
							detail={t("homework.setOn", { date: format.dayAndMonth(assignment.set.date) })}
						/>
					))}
				</RowsCard>
			)}
			{planned && (
				<RowsCard title={t("lesson.whatChanged")}>
					{SUBSTITUTED.filter((field) => planned[field] !== lesson[field]).map((field) => (
						<ListRow
							key={field}
							title={`${t(`field.${field}`)}: ${lesson[field]}`}
							detail={t("lesson.was", { value: planned[field] })}
						/>
					))}
				</RowsCard>
			)}
		</Screen>
	)
}
