import type { Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { classAndGroup, dotted } from "../../helpers/format"
import { useUnsentState } from "../../hooks/useJournals"
import { useRouter } from "../../hooks/useRouter"
import { useWords } from "../../hooks/useWords"
import type { LessonRoute } from "../../types/navigation"
import { LessonSummary } from "../diary/LessonSummary"
import { Card } from "../ui/Card"
import { StateBadge } from "../ui/StateBadge"

interface JournalCardProps {
	lesson: Lesson
	showDate?: boolean
	isMarked?: boolean
	/** Otherwise the log opens as a screen of its own. */
	onOpen?: (route: LessonRoute) => void
}

/** A teacher's lesson, with the state of its log. */
export function JournalCard({ lesson, showDate, isMarked, onOpen }: JournalCardProps): ReactElement {
	const { format } = useWords()
	const navigation = useRouter()
	const state = useUnsentState(lesson.id) ?? (lesson.cancelled ? null : lesson.logStatus)
	const route = { lessonId: lesson.id, date: lesson.date }
	return (
		<Card isMarked={isMarked} onPress={() => (onOpen ? onOpen(route) : navigation.navigate("Log", route))}>
			<LessonSummary
				lesson={lesson}
				title={dotted(classAndGroup(lesson), showDate && format.dayAndMonth(lesson.date))}
				detail={lesson.subjectName}
				badge={state && <StateBadge state={state} />}
			/>
		</Card>
	)
}
