import type { ReactElement } from "react"
import { dotted, roomName } from "../../helpers/format"
import { RADIUS, SPACE } from "../../helpers/theme"
import { useDiaryDay } from "../../hooks/school/diary"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Column } from "../ui/Flex"
import { Box } from "../ui/primitives"
import { Tappable } from "../ui/Tappable"

interface TimetableDayProps {
	date: string
	isToday: boolean
	onPress: () => void
}

/** One cell of the week's grid. */
export function TimetableDay({ date, isToday, onPress }: TimetableDayProps): ReactElement {
	const { t, format } = useWords()
	const styles = useStyles()
	const { data, failure } = useDiaryDay(date)
	return (
		<Tappable onPress={onPress} style={[styles.cell, isToday && styles.today]}>
			<Box style={[styles.band, isToday && styles.todayBand]}>
				<AppText size="small" bold centered color={isToday ? "brand" : "ink"}>
					{dotted(`${format.shortWeekday(date)} ${Number(date.slice(-2))}`, isToday && t("diary.today"))}
				</AppText>
			</Box>
			<Column gap="tight" style={styles.lessons}>
				{!data && <Hint centered>{t(failure ? "common.notDownloaded" : "common.loading")}</Hint>}
				{data?.lessons.length === 0 && <Hint centered>{t("diary.noLessons")}</Hint>}
				{data?.lessons.map(({ id, period, start, room, subjectName, cancelled, isSubstitution }) => (
					<Box key={id}>
						<Hint size="badge">{dotted(String(period), start, roomName(room, t))}</Hint>
						<AppText size="small" bold color={cancelled ? "inkSoft" : "ink"}>
							{subjectName}
						</AppText>
						{(cancelled || isSubstitution) && (
							<AppText size="badge" bold color={cancelled ? "alertInk" : "infoInk"}>
								{t(cancelled ? "lesson.cancelled" : "lesson.substitution")}
							</AppText>
						)}
					</Box>
				))}
			</Column>
		</Tappable>
	)
}

const useStyles = themedStyles((palette) => ({
	cell: {
		flex: 1,
		alignSelf: "stretch",
		justifyContent: "flex-start",
		overflow: "hidden",
		borderRadius: RADIUS.chip,
		borderWidth: 1,
		borderColor: palette.hairline,
		backgroundColor: palette.panel,
	},
	today: { borderColor: palette.brand },
	band: { padding: SPACE.tight, borderBottomWidth: 1, borderColor: palette.hairline },
	todayBand: { backgroundColor: palette.brandWash },
	lessons: { padding: SPACE.snug },
}))
