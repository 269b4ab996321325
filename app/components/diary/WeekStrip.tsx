import { schoolWeekOf, skipSunday } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { SPACE } from "../../helpers/theme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { RowsCard } from "../ui/Card"
import { Pager } from "../ui/Pager"
import { Box } from "../ui/primitives"
import { WeekDay } from "./WeekDay"

interface WeekStripProps {
	date: string
	today: string
	onChange: (date: string) => void
	/** A row under the days. */
	children: ReactNode
}

export function WeekStrip({ date, today, onChange, children }: WeekStripProps): ReactElement {
	const { format } = useWords()
	const inWeek = skipSunday(date)
	return (
		<RowsCard>
			<Box>
				<Pager step="week" date={inWeek} onChange={onChange}>
					<AppText bold centered color="brand">
						{format.weekday(date)}
					</AppText>
					<Hint size="badge" centered>
						{format.fullDate(date)}
					</Hint>
				</Pager>
				<Box style={styles.days} role="radiogroup">
					{schoolWeekOf(inWeek).map((day, place) => (
						<WeekDay
							key={place}
							date={day}
							isToday={day === today}
							isChosen={day === date}
							onPress={() => onChange(day)}
						/>
					))}
				</Box>
			</Box>
			{children}
		</RowsCard>
	)
}

const styles = StyleSheet.create({
	days: { flexDirection: "row", paddingHorizontal: SPACE.hair, paddingBottom: SPACE.hair },
})
