import { groupBy, schoolWeekOf, skipSunday, weekdayOf } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { useWindowDimensions } from "react-native"
import { TimetableDay } from "../../components/diary/TimetableDay"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Row } from "../../components/ui/Flex"
import { LongList } from "../../components/ui/LongList"
import { Pager } from "../../components/ui/Pager"
import { COLUMN_WIDTH } from "../../helpers/theme"
import { useNow } from "../../hooks/school/calendar"
import { useDiaryDate } from "../../hooks/school/diary"
import { useRouter } from "../../hooks/ui/useRouter"
import { useFont } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"

/** A cell is this many letters' heights wide at least, which fits the longest word of a subject's name. */
const CELL_EMS = 12
const MOST_ACROSS = 3

export function TimetableScreen(): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { today } = useNow()
	const [chosen, setChosen] = useState<string>()
	const { goTo } = useDiaryDate()
	const { width } = useWindowDimensions()
	const cellWidth = CELL_EMS * useFont("small").fontSize
	const across = Math.max(1, Math.min(MOST_ACROSS, Math.floor(Math.min(width, COLUMN_WIDTH) / cellWidth)))
	const inWeek = chosen ?? skipSunday(today)
	const rows = groupBy(schoolWeekOf(inWeek), (date) => Math.ceil(weekdayOf(date) / across))

	function openDay(date: string): void {
		goTo(date)
		navigation.navigate("Tabs", { screen: "Diary", params: { screen: "List", pop: true } })
	}

	return (
		<Screen header={<TabHeader title={t("tab.Timetable")} />}>
			<Pager step="week" date={inWeek} onChange={setChosen} />
			<LongList key={inWeek} rowHeight={300}>
				{[...rows].map(([row, dates]) => (
					<Row key={row}>
						{dates.map((date) => (
							<TimetableDay key={date} date={date} isToday={date === today} onPress={() => openDay(date)} />
						))}
					</Row>
				))}
			</LongList>
		</Screen>
	)
}
