import { isUnderWay, type Lesson } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { clockSpan, dotted } from "../../helpers/format"
import { useNow } from "../../hooks/school/calendar"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Badge } from "../ui/Badge"
import { Column, Row } from "../ui/Flex"
import { GradeChip } from "../ui/GradeChip"
import { StateBadge } from "../ui/StateBadge"

interface LessonSummaryProps {
	lesson: Lesson
	title: string
	/** Stands before the room. */
	detail: string
	badge?: ReactNode
}

/** When and where a lesson is and what is special about it, with the student's own mark. */
export function LessonSummary({ lesson, title, detail, badge }: LessonSummaryProps): ReactElement {
	const { t } = useWords()
	const { now } = useNow()
	const { entry, cancelled, room, period } = lesson
	return (
		<Column gap="hair">
			<Row wrap gap="hair">
				<Hint bold color="brand">
					{dotted(t("lesson.period", { period }), clockSpan(lesson))}{" "}
				</Hint>
				{!cancelled && isUnderWay(lesson, now) && <Badge tone="brand" icon="play" label={t("lesson.now")} />}
				{cancelled && <Badge tone="alert" icon="ban" label={t("lesson.cancelled")} />}
				{lesson.isSubstitution && (
					<Badge tone="info" icon="swap-horizontal" label={t("lesson.substitution")} />
				)}
				{lesson.addedInFreePeriod && <Badge tone="info" icon="add" label={t("lesson.added")} />}
				{entry && entry.attendance !== "present" && <StateBadge state={entry.attendance} />}
			</Row>
			<Row wrap={!!badge} style={styles.heading}>
				<AppText size="section" bold color={cancelled ? "inkSoft" : "ink"}>
					{title}
				</AppText>
				{entry?.grade ? <GradeChip value={entry.grade} /> : badge}
			</Row>
			<Hint>{dotted(detail, room && t("lesson.room", { room }))}</Hint>
		</Column>
	)
}

const styles = StyleSheet.create({
	heading: { justifyContent: "space-between" },
})
