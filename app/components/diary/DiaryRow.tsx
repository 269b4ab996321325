import { hasBegun, isUnderWay, type Assignment, type Lesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { briefName, clockSpan, dotted, roomName } from "../../helpers/format"
import { SPACE } from "../../helpers/theme"
import { themedStyles, useTextZoom } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Badge } from "../ui/Badge"
import { Column, Row } from "../ui/Flex"
import { GradeChip } from "../ui/GradeChip"
import { Box } from "../ui/primitives"
import { Sign } from "../ui/Sign"
import { Tappable } from "../ui/Tappable"
import { HomeworkLine } from "./HomeworkLine"
import { LessonBadges } from "./LessonBadges"

interface DiaryRowProps {
	lesson: Lesson
	assignments: Assignment[]
	now: number
	/** This phone has not shown the lesson's mark yet. */
	isNew: boolean
	isHighlighted: boolean
	onPress: () => void
}

const EDGE = 3

/** A lesson at a glance. Long texts are cut short, and the lesson's own screen has them whole. */
export function DiaryRow({
	lesson,
	assignments,
	now,
	isNew,
	isHighlighted,
	onPress,
}: DiaryRowProps): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const { entry, cancelled, topic, period, start, end } = lesson
	// Large text needs the whole width for a subject's name, so the times leave their column.
	const isLarge = useTextZoom() > 1
	const lines = isLarge ? 2 : 1
	const isOver = hasBegun(lesson, now) && !isUnderWay(lesson, now)
	const due = isOver ? [] : assignments.filter((one) => one.due?.id === lesson.id)
	const marks = (
		<>
			{!!entry?.comment && (
				<Sign icon="chatbubble-ellipses" color="infoInk" label={t("lesson.comment")} size={20} />
			)}
			{!!entry?.grade && <GradeChip value={entry.grade} isNew={isNew} />}
		</>
	)
	return (
		<Tappable onPress={onPress} style={[styles.row, isHighlighted && styles.highlighted]}>
			{!isLarge && (
				<Box>
					<AppText bold centered color="brand">
						{period}
					</AppText>
					<Hint size="badge" centered>{`${start}\n${end}`}</Hint>
				</Box>
			)}
			<Column fill>
				{isLarge && (
					<Row>
						<Hint size="badge" bold color="brand" style={styles.when}>
							{dotted(t("lesson.period", { period }), clockSpan(lesson))}
						</Hint>
						{marks}
					</Row>
				)}
				<Row gap="hair">
					<Column fill>
						<Box style={styles.heading}>
							<AppText bold color={cancelled ? "inkSoft" : "ink"}>
								{lesson.subjectName}
							</AppText>
							<LessonBadges lesson={lesson} now={now} isSlim />
							{isNew && !entry?.grade && <Badge isSlim tone="brand" label={t("lesson.newMark")} />}
						</Box>
						<Hint size="badge">{dotted(briefName(lesson.teacherName), roomName(lesson.room, t))}</Hint>
					</Column>
					{!isLarge && marks}
				</Row>
				{!!topic && (
					<AppText size="small" numberOfLines={lines}>
						{topic}
					</AppText>
				)}
				{due.map((assignment) => (
					<HomeworkLine key={assignment.set.id} assignment={assignment} lines={lines + 1} isDue />
				))}
				{lesson.homework !== null && (
					<HomeworkLine assignment={{ set: lesson, text: lesson.homework }} lines={lines} />
				)}
			</Column>
		</Tappable>
	)
}

const useStyles = themedStyles((palette) => ({
	row: {
		flexDirection: "row",
		gap: SPACE.snug - 2,
		paddingVertical: SPACE.hair + 1,
		paddingLeft: SPACE.snug - EDGE,
		paddingRight: SPACE.snug,
		borderLeftWidth: EDGE,
		borderColor: palette.panel,
	},
	highlighted: { borderColor: palette.brand },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: SPACE.tight,
		rowGap: 2,
	},
	when: { flex: 1 },
}))
