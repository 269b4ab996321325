import {
	groupBy,
	presenceOver,
	PRESENCES,
	quarterOn,
	rosterOf,
	type Enrolment,
	type Presence,
} from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { COLUMN_WIDTH, SPACE, TONES } from "../../helpers/theme"
import { useCalendar, useNow } from "../../hooks/school/calendar"
import { useClassDay, useClassMissed, useEnrolments } from "../../hooks/school/classes"
import { useWords } from "../../hooks/ui/useWords"
import type { ClassRoute } from "../../types/navigation"
import { AppText, Hint } from "../ui/AppText"
import { Blank, LoadingOrError } from "../ui/Blank"
import { Figure, Figures } from "../ui/Figures"
import { Column } from "../ui/Flex"
import { Pager } from "../ui/Pager"
import { STATE_LOOKS } from "../ui/StateBadge"
import { AttendanceTable } from "./AttendanceTable"

const COUNTED = ["present", "late", "absent"] as const

function HeadCounts({ byState }: { byState: Map<Presence | null, Enrolment[]> }): ReactElement {
	const { t } = useWords()
	return (
		<Figures>
			{COUNTED.map((state) => {
				const count = byState.get(state)?.length ?? 0
				const { ink, wash } = TONES[STATE_LOOKS[state].tone]
				return (
					<Figure
						key={state}
						label={t(`myClass.count.${state}`)}
						spoken={String(count)}
						wash={count > 0 ? wash : "panel"}
					>
						<AppText size="title" bold color={count > 0 ? ink : "ink"}>
							{count}
						</AppText>
					</Figure>
				)
			})}
		</Figures>
	)
}

/** A class's attendance on a day, as its lesson logs have it. Those missing come first. It fills its parent. */
export function DayAttendance({ classGroupId }: ClassRoute): ReactElement {
	const { t, format } = useWords()
	const { today } = useNow()
	const [chosen, setChosen] = useState<string>()
	const date = chosen ?? today
	const day = useClassDay(classGroupId, date)
	const members = useEnrolments(classGroupId)
	const missed = useClassMissed(classGroupId, quarterOn(useCalendar().quarters, date))
	const lessons = day.data?.lessons.filter(({ cancelled }) => !cancelled) ?? []
	const roster = rosterOf(members.data?.enrolments ?? [], { date, group: null })
	const byState = groupBy(
		format.sorted(roster, ({ displayName }) => displayName),
		(stay) => presenceOver(lessons, stay),
	)
	const marked = lessons.filter(({ roll }) => roll).length
	const lacking = [day, members].find(({ data }) => !data)
	return (
		<>
			<Column gap="hair" style={styles.summary}>
				<Pager step="day" date={date} onChange={(next) => setChosen(next === today ? undefined : next)} />
				{!lacking && marked > 0 && <HeadCounts byState={byState} />}
				{!lacking && (
					<Hint centered>
						{lessons.length > 0
							? t("myClass.marked", { marked, total: lessons.length })
							: t(date === today ? "diary.noLessonsToday" : "diary.noLessons")}
					</Hint>
				)}
			</Column>
			{lacking ? (
				<LoadingOrError query={lacking} />
			) : byState.size === 0 ? (
				<Blank icon="people-outline" title={t("myClass.nobody")} text={t("gradebook.nobodyHelp")} />
			) : (
				<AttendanceTable
					key={date}
					students={[...PRESENCES, null].flatMap((state) => byState.get(state) ?? [])}
					lessons={lessons}
					missed={missed}
				/>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	summary: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		alignSelf: "center",
		paddingHorizontal: SPACE.snug,
		paddingBottom: SPACE.tight,
	},
})
