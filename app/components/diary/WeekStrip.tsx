import { schoolWeekOf } from "@school-diary/core"
import type { ReactElement } from "react"
import { RADIUS, SPACE, type ColorName } from "../../helpers/theme"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Flex"
import { Pager } from "../ui/Pager"
import { Tappable } from "../ui/Tappable"

interface WeekStripProps {
	date: string
	today: string
	onChange: (date: string) => void
}

export function WeekStrip({ date, today, onChange }: WeekStripProps): ReactElement {
	const { format } = useWords()
	const styles = useStyles()
	const inkOf = (day: string): ColorName => (day === date ? "onBrand" : day === today ? "infoInk" : "ink")
	return (
		<Card>
			<Column gap="tight" style={styles.strip}>
				<Pager step="week" date={date} onChange={onChange}>
					<AppText size="section" bold centered color="brand">
						{format.weekday(date)}
					</AppText>
					<Hint centered>{format.fullDate(date)}</Hint>
				</Pager>
				<Row style={styles.days} role="radiogroup">
					{schoolWeekOf(date).map((day) => {
						const color = inkOf(day)
						return (
							<Tappable
								key={day}
								role="radio"
								aria-checked={day === date}
								aria-label={format.weekdayAndDate(day)}
								testID={day === today ? "today" : undefined}
								onPress={() => onChange(day)}
								style={[styles.day, day === today && styles.today, day === date && styles.chosen]}
							>
								<AppText size="small" centered color={color}>
									{format.shortWeekday(day)}
								</AppText>
								<AppText bold centered color={color}>
									{Number(day.slice(-2))}
								</AppText>
							</Tappable>
						)
					})}
				</Row>
			</Column>
		</Card>
	)
}

const useStyles = themedStyles((palette) => ({
	strip: { margin: -SPACE.tight },
	days: { gap: 2 },
	day: {
		flex: 1,
		paddingVertical: SPACE.hair,
		borderRadius: RADIUS.chip,
		borderWidth: 1,
		borderColor: palette.panel,
	},
	today: { borderColor: palette.infoInk, backgroundColor: palette.infoWash },
	chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
}))
