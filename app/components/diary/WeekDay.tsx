import type { ReactElement } from "react"
import { dotted } from "../../helpers/format"
import { RADIUS, toneOfGrade, TONES, type Tone } from "../../helpers/theme"
import { useDayMarks } from "../../hooks/school/diary"
import { themedStyles, useGrounds, useTextZoom } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Icon, type IconName } from "../ui/Icon"
import { Box } from "../ui/primitives"
import { Tappable } from "../ui/Tappable"

interface WeekDayProps {
	date: string
	isToday: boolean
	isChosen: boolean
	onPress: () => void
}

interface Disc {
	tone: Tone
	face: IconName | number
	label: string
}

const DISC = 16

/** A day of the week strip, with a disc each for its lowest grade, an absence or lateness, and a comment. */
export function WeekDay({ date, isToday, isChosen, onPress }: WeekDayProps): ReactElement {
	const { t, format } = useWords()
	const styles = useStyles()
	const grounds = useGrounds()
	const isLarge = useTextZoom() > 1
	const marks = useDayMarks(date)
	const grades = marks.flatMap(({ grade }) => grade ?? [])
	const lowest = Math.min(...grades)

	const discs: Disc[] = []
	if (grades.length > 0)
		discs.push({
			tone: toneOfGrade(lowest),
			face: lowest,
			label: `${t("grades.grade")} ${grades.join(", ")}`,
		})
	if (marks.some(({ attendance }) => attendance === "absent"))
		discs.push({ tone: "alert", face: "close", label: t("state.absent") })
	else if (marks.some(({ attendance }) => attendance === "late"))
		discs.push({ tone: "caution", face: "time-outline", label: t("state.late") })
	if (marks.some(({ comment }) => comment))
		discs.push({ tone: "info", face: "chatbubble", label: t("lesson.comment") })

	return (
		<Tappable
			role="radio"
			aria-checked={isChosen}
			aria-label={dotted(format.weekdayAndDate(date), ...discs.map(({ label }) => label))}
			testID={isToday ? "today" : undefined}
			onPress={onPress}
			style={[styles.day, isToday && styles.today, isChosen && styles.chosen]}
		>
			<AppText size="small" bold centered color={isChosen ? "onBrand" : isToday ? "infoInk" : "ink"}>
				{[format.shortWeekday(date), Number(date.slice(-2))].join(isLarge ? "\n" : " ")}
			</AppText>
			<Box style={styles.discs}>
				{discs.length === 0 && <Box style={styles.nothing} />}
				{discs.map(({ tone, face }) => (
					<Box key={face} style={[styles.disc, grounds[TONES[tone].wash]]}>
						{typeof face === "number" ? (
							<AppText size="badge" bold color={TONES[tone].ink}>
								{face}
							</AppText>
						) : (
							<Icon name={face} size={11} color={TONES[tone].ink} />
						)}
					</Box>
				))}
			</Box>
		</Tappable>
	)
}

const useStyles = themedStyles((palette) => ({
	day: {
		flex: 1,
		justifyContent: "flex-start",
		paddingTop: 2,
		paddingBottom: 4,
		borderRadius: RADIUS.tile,
		borderWidth: 1,
		borderColor: palette.panel,
	},
	today: { borderColor: palette.infoInk, backgroundColor: palette.infoWash },
	chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
	discs: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
		gap: 1,
		minHeight: DISC + 1,
	},
	disc: {
		minWidth: DISC,
		minHeight: DISC,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
	},
	nothing: { width: 4, height: 4, borderRadius: RADIUS.pill, backgroundColor: palette.hairline },
}))
