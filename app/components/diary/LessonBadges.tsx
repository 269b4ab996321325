import { isUnderWay, type ClassLesson, type Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { Badge } from "../ui/Badge"
import { StateBadge } from "../ui/StateBadge"

interface LessonBadgesProps {
	lesson: Omit<ClassLesson, "roll"> & Partial<Pick<Lesson, "entry">>
	now: number
	isSlim?: boolean
}

/** What is special about a lesson, and the student's absence or lateness. */
export function LessonBadges({ lesson, now, ...size }: LessonBadgesProps): ReactElement {
	const { t } = useWords()
	const { entry, cancelled } = lesson
	return (
		<>
			{!cancelled && isUnderWay(lesson, now) && (
				<Badge {...size} tone="brand" icon="play" label={t("lesson.now")} />
			)}
			{cancelled && <Badge {...size} tone="alert" icon="ban" label={t("lesson.cancelled")} />}
			{lesson.isSubstitution && (
				<Badge {...size} tone="info" icon="swap-horizontal" label={t("lesson.substitution")} />
			)}
			{lesson.addedInFreePeriod && <Badge {...size} tone="info" icon="add" label={t("lesson.added")} />}
			{entry && entry.attendance !== "present" && <StateBadge {...size} state={entry.attendance} />}
		</>
	)
}
