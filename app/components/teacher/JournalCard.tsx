import { hasBegun, needsCompleting, type Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { classAndGroup, dotted } from "../../helpers/format"
import { SPACE } from "../../helpers/theme"
import { useCalendar, useNow } from "../../hooks/school/calendar"
import { useUnsentState } from "../../hooks/school/logs"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import type { LessonRoute } from "../../types/navigation"
import { LessonSummary } from "../diary/LessonSummary"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { StateBadge } from "../ui/StateBadge"
import { Tappable } from "../ui/Tappable"

interface JournalCardProps {
	lesson: Lesson
	showDate?: boolean
	isHighlighted?: boolean
	/** A row of a day's card, in place of a card of its own. */
	isRow?: boolean
	/** Otherwise the log opens as a screen of its own. */
	onOpen?: (route: LessonRoute) => void
}

/** Only a log that can and should be completed now asks for work. */
function IncompleteState({ lesson }: { lesson: Lesson }): ReactElement | null {
	const { t } = useWords()
	const { now } = useNow()
	const { quarters } = useCalendar()
	if (needsCompleting(lesson, quarters, now))
		return <Badge tone="caution" icon="pencil" label={t("week.toComplete")} />
	if (hasBegun(lesson, now)) return <StateBadge state="incomplete" />
	return lesson.topic ? <Badge tone="quiet" icon="list-outline" label={t("week.planned")} /> : null
}

function LogState({ lesson }: { lesson: Lesson }): ReactElement | null {
	const state = useUnsentState(lesson.id) ?? (lesson.cancelled ? null : lesson.logStatus)
	if (state === "incomplete") return <IncompleteState lesson={lesson} />
	return state && <StateBadge state={state} />
}

/** A teacher's lesson, with the state of its log. */
export function JournalCard({
	lesson,
	showDate,
	isHighlighted,
	isRow,
	onOpen,
}: JournalCardProps): ReactElement {
	const { format } = useWords()
	const navigation = useRouter()
	const route = { lessonId: lesson.id, date: lesson.date }
	const open = (): void => (onOpen ? onOpen(route) : navigation.navigate("Log", route))
	const summary = (
		<LessonSummary
			lesson={lesson}
			title={dotted(classAndGroup(lesson), showDate && format.dayAndMonth(lesson.date))}
			detail={lesson.subjectName}
			badge={<LogState lesson={lesson} />}
		/>
	)
	return isRow ? (
		<Tappable onPress={open} style={styles.row}>
			{summary}
		</Tappable>
	) : (
		<Card isHighlighted={isHighlighted} onPress={open}>
			{summary}
		</Card>
	)
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.snug },
})
