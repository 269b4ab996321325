import type { Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { LogTexts } from "../../components/log/LogTexts"
import { Roster } from "../../components/log/Roster"
import { SaveBar } from "../../components/log/SaveBar"
import { SaveReports } from "../../components/log/SaveReports"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { RemoveLessonButton } from "../../components/teacher/RemoveLessonButton"
import { IconButton } from "../../components/ui/IconButton"
import { Notice } from "../../components/ui/Notice"
import { classAndGroup, dotted } from "../../helpers/format"
import { useGradebookRoute } from "../../hooks/school/gradebook"
import { useLogEditor } from "../../hooks/school/logEditor"
import { useLogLesson } from "../../hooks/school/logs"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import type { LogRoute } from "../../types/navigation"
import { MissingLessonScreen } from "../shared/MissingLessonScreen"

function LessonLog({ lesson, studentId }: { lesson: Lesson; studentId?: string }): ReactElement {
	const { t, format } = useWords()
	const editor = useLogEditor(lesson)
	const { access } = editor
	const navigation = useRouter()
	const gradebook = useGradebookRoute(lesson)
	return (
		<Screen
			header={
				<DetailHeader
					title={dotted(classAndGroup(lesson), format.dayAndMonth(lesson.date))}
					subtitle={dotted(t("lesson.period", { period: lesson.period }), lesson.subjectName)}
					action={
						gradebook && (
							<IconButton
								icon="reader-outline"
								label={t("gradebook.title")}
								onPress={() => navigation.navigate("Gradebook", gradebook)}
							/>
						)
					}
				/>
			}
			footer={
				<>
					<SaveReports editor={editor} />
					<SaveBar editor={editor} />
				</>
			}
		>
			{access !== "full" && <Notice tone="info" text={t(`log.access.${access}`)} />}
			{editor.isMissing && <Notice tone="caution" text={t("log.notOnPhone")} />}
			<LogTexts editor={editor} />
			{access !== "planOnly" && <Roster editor={editor} soughtId={studentId} />}
			{lesson.addedInFreePeriod && editor.isEditable && <RemoveLessonButton lesson={lesson} />}
		</Screen>
	)
}

export function LogScreen({ lessonId, date, studentId }: LogRoute): ReactElement {
	const lesson = useLogLesson(lessonId, date)
	return lesson ? (
		<LessonLog key={lessonId} lesson={lesson} studentId={studentId} />
	) : (
		<MissingLessonScreen date={date} />
	)
}
