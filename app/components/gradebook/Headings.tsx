import type { GradebookLesson } from "@school-diary/core"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { classAndGroup, dotted } from "../../helpers/format"
import { SPACE } from "../../helpers/theme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { Box } from "../ui/primitives"
import { Tappable } from "../ui/Tappable"

interface LessonHeadingProps {
	lesson: GradebookLesson
	isToday: boolean
	/** Of another class or group, from which a student brought a mark. */
	isElsewhere: boolean
	/** With none, the lesson is a colleague's. */
	onPress?: () => void
}

export function LessonHeading({ lesson, isToday, isElsewhere, onPress }: LessonHeadingProps): ReactElement {
	const { t, format } = useWords()
	const label = dotted(
		format.dayAndMonth(lesson.date),
		t("lesson.period", { period: lesson.period }),
		isElsewhere && classAndGroup(lesson),
		!onPress && lesson.teacherName,
		lesson.topic,
	)
	const content = (
		<>
			<Row style={styles.day}>
				<AppText size="small" bold color={isToday ? "brand" : "ink"}>
					{Number(lesson.date.slice(-2))}
				</AppText>
				{(isElsewhere || !onPress) && (
					<Icon name={isElsewhere ? "enter-outline" : "lock-closed"} size={12} color="inkSoft" />
				)}
			</Row>
			<Hint size="badge" bold={isToday} color={isToday ? "brand" : "inkSoft"}>
				{format.shortMonth(lesson.date)}
			</Hint>
		</>
	)
	return onPress ? (
		// Focus would scroll the header apart from its cells. A keyboard opens the log by a cell.
		<Tappable aria-label={label} tabIndex={-1} onPress={onPress} style={styles.lesson}>
			{content}
		</Tappable>
	) : (
		<Box accessible role="img" aria-label={label} style={styles.lesson}>
			{content}
		</Box>
	)
}

interface SortHeadingProps {
	title: string
	label: string
	isChosen: boolean
	isFirst?: boolean
	onPress: () => void
}

export function SortHeading({ title, label, isChosen, isFirst, onPress }: SortHeadingProps): ReactElement {
	const color = isChosen ? "brand" : "inkSoft"
	return (
		<Tappable
			role="radio"
			aria-checked={isChosen}
			aria-label={label}
			onPress={onPress}
			style={isFirst ? styles.names : styles.lesson}
		>
			<AppText size="badge" bold color={color}>
				{title}
			</AppText>
			<Icon name={isChosen ? "arrow-down" : "swap-vertical"} size={14} color={color} />
		</Tappable>
	)
}

const styles = StyleSheet.create({
	lesson: { flex: 1, alignItems: "center", justifyContent: "center" },
	day: { gap: 2 },
	names: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-start",
		gap: SPACE.hair,
		paddingLeft: SPACE.snug,
	},
})
