import type { Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { LogTexts } from "../../components/log/LogTexts"
import { Roster } from "../../components/log/Roster"
import { SaveBar } from "../../components/log/SaveBar"
import { SaveReports } from "../../components/log/SaveReports"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Notice } from "../../components/ui/Notice"
import { classAndGroup, dotted } from "../../helpers/format"
import { useView } from "../../hooks/engine/useView"
import { useEngine } from "../../hooks/school/account"
import { useLogEditor } from "../../hooks/school/logEditor"
import { useQueued } from "../../hooks/school/unsent"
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
	const { drafts, notices } = useEngine()
	const listed = useView("day", date).data?.lessons.find(({ id }) => id === lessonId)
	// The office may have taken the lesson off this teacher's day while their work on it is still here.
	const drafted = useStore(drafts.store, (held) => (listed ? undefined : held[lessonId]?.lesson))
	const noticed = useStore(notices.store, (held) => held[lessonId]?.lesson)
	const [queued] = useQueued("lessonLog", lessonId)
	const lesson = listed ?? drafted ?? queued?.payload.lesson ?? noticed
	return lesson ? <LessonLog key={lessonId} lesson={lesson} /> : <MissingLessonScreen date={date} />
}
