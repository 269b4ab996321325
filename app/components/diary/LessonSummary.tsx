import type { Lesson } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { clockSpan, dotted, roomName } from "../../helpers/format"
import { useNow } from "../../hooks/school/calendar"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Column, Row } from "../ui/Flex"
import { GradeChip } from "../ui/GradeChip"
import { LessonBadges } from "./LessonBadges"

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
			{/* The grade stands by the time, since a subject's longest word may need the whole width. */}
			<Row>
				<Row fill wrap gap="hair">
					<Hint bold color="brand">
						{dotted(t("lesson.period", { period }), clockSpan(lesson))}{" "}
					</Hint>
					<LessonBadges lesson={lesson} now={now} />
				</Row>
				{!!entry?.grade && <GradeChip value={entry.grade} />}
			</Row>
			<Row wrap style={styles.heading}>
				<AppText size="section" bold color={cancelled ? "inkSoft" : "ink"}>
					{title}
				</AppText>
				{badge}
			</Row>
			<Hint>{dotted(detail, roomName(room, t))}</Hint>
		</Column>
	)
}

const styles = StyleSheet.create({
	heading: { justifyContent: "space-between" },
})
