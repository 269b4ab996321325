import type { ReactElement } from "react"
import { RADIUS, SPACE } from "../../helpers/theme"
import { useTicks, type Tickable } from "../../hooks/school/homework"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Row } from "../ui/Flex"
import { Sign } from "../ui/Sign"

interface HomeworkLineProps {
	assignment: Tickable
	lines: number
	/** To be handed in at this lesson, which is worded and tinted. Otherwise it was set there, and has a house. */
	isDue?: boolean
}

export function HomeworkLine({ assignment, lines, isDue }: HomeworkLineProps): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const tick = useTicks().tickOf(assignment)
	const isDone = tick === "done"
	const lead = [isDue && t("homework.dueHere"), tick === "changed" && t("homework.changed")].filter(Boolean)
	return (
		<Row gap="hair" style={isDue && [styles.due, isDone && styles.done]}>
			{!isDue && <Sign icon="home" color="brand" size={14} label={t("lesson.homework")} />}
			<AppText size="small" numberOfLines={lines} style={styles.text}>
				{lead.length > 0 && (
					<AppText
						size="small"
						bold
						color={isDone ? "goodInk" : "cautionInk"}
					>{`${lead.join(" · ")}: `}</AppText>
				)}
				{assignment.text}
			</AppText>
			{isDone && <Sign icon="checkmark-circle" color="goodInk" label={t("homework.done")} />}
		</Row>
	)
}

const useStyles = themedStyles((palette) => ({
	due: {
		marginVertical: 2,
		paddingHorizontal: SPACE.tight,
		paddingVertical: 2,
		borderRadius: RADIUS.tile,
		backgroundColor: palette.cautionWash,
	},
	done: { backgroundColor: palette.goodWash },
	text: { flex: 1 },
}))
