import type { ReactElement } from "react"
import { DiaryCard } from "../../components/diary/DiaryCard"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { RowsCard } from "../../components/ui/Card"
import { Fact } from "../../components/ui/Fact"
import { ListRow } from "../../components/ui/ListRow"
import { useAssignments, useLesson } from "../../hooks/school/diary"
import { useWords } from "../../hooks/ui/useWords"
import type { LessonRoute } from "../../types/navigation"
import { MissingLessonScreen } from "../shared/MissingLessonScreen"

const SUBSTITUTED = ["subjectName", "teacherName", "room"] as const

export function LessonScreen({ lessonId, date }: LessonRoute): ReactElement {
	const { t, format } = useWords()
	const assignments = useAssignments()
	const lesson = useLesson(lessonId, date)
	if (!lesson) return <MissingLessonScreen date={date} />

	const { planned } = lesson
	return (
		<Screen header={<DetailHeader title={format.weekdayAndDate(date)} />}>
			<DiaryCard lesson={lesson} assignments={assignments}>
				<Fact label={t("lesson.comment")} text={lesson.entry?.comment} />
			</DiaryCard>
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
