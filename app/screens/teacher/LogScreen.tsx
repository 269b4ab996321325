import type { Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { LogTexts } from "../../components/log/LogTexts"
import { Roster } from "../../components/log/Roster"
import { SaveBar } from "../../components/log/SaveBar"
import { SaveReports } from "../../components/log/SaveReports"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Notice } from "../../components/ui/Notice"
import { classAndGroup, dotted } from "../../helpers/format"
import { useLogEditor } from "../../hooks/school/logEditor"
import { useLogLesson } from "../../hooks/school/logs"
import { useWords } from "../../hooks/ui/useWords"
import type { LessonRoute } from "../../types/navigation"
import { MissingLessonScreen } from "../shared/MissingLessonScreen"

function LessonLog({ lesson }: { lesson: Lesson }): ReactElement {
	const { t, format } = useWords()
	const editor = useLogEditor(lesson)
	const { access } = editor
	return (
		<Screen
			header={
				<DetailHeader
					title={dotted(classAndGroup(lesson), format.dayAndMonth(lesson.date))}
					subtitle={dotted(t("lesson.period", { period: lesson.period }), lesson.subjectName)}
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
			{access !== "planOnly" && <Roster editor={editor} />}
		</Screen>
	)
}

export function LogScreen({ lessonId, date }: LessonRoute): ReactElement {
	const lesson = useLogLesson(lessonId, date)
	return lesson ? <LessonLog key={lessonId} lesson={lesson} /> : <MissingLessonScreen date={date} />
}
