import {
	groupBy,
	presenceOver,
	PRESENCES,
	type ClassLesson,
	type Enrolment,
	type MissedTotals,
	type Presence,
} from "@school-diary/core"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { dotted } from "../../helpers/format"
import { TONES } from "../../helpers/theme"
import { useGrounds, useIsWide, useTextZoom } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { Box } from "../ui/primitives"
import { STATE_LOOKS, StateBadge } from "../ui/StateBadge"
import { Table, type FixedColumn, type TableColumn } from "../ui/Table"
import { ColumnHeading, FigureCell, useNameWidth } from "../ui/TableCells"
import { NameRow, NamesHeading, TableNotes } from "./TableParts"

interface AttendanceTableProps {
	students: Enrolment[]
	/** Those that are not cancelled. */
	lessons: ClassLesson[]
	/** The quarter's, when the phone has all of it. */
	missed: Map<string, MissedTotals> | undefined
}

/** At the usual text size. Seven periods fit a phone. */
const WIDTHS = { period: 22, total: 42 }
const TOTALS = [
	["absences", STATE_LOOKS.absent],
	["lates", STATE_LOOKS.late],
] as const

function PresenceCell({ label, state }: { label: string; state: Presence }): ReactElement {
	const grounds = useGrounds()
	const { icon, tone } = STATE_LOOKS[state]
	const { ink, wash } = TONES[tone]
	const isMissed = state === "absent" || state === "late"
	return (
		<Box accessible role="img" aria-label={label} style={[styles.cell, isMissed && grounds[wash]]}>
			<Icon name={icon} size={isMissed ? 20 : 14} color={ink} />
		</Box>
	)
}

function usePeriodColumns(lessons: ClassLesson[]): TableColumn<Enrolment>[] {
	const { t } = useWords()
	const isWide = useIsWide()
	return [...groupBy(lessons, ({ period }) => period)].map(([period, held]) => {
		const title = t("lesson.period", { period })
		const subjects = dotted(...new Set(held.map(({ subjectName }) => subjectName)))
		return {
			key: String(period),
			header: (
				<Box accessible role="img" aria-label={dotted(title, subjects)}>
					<AppText size="small" bold centered>
						{period}
					</AppText>
					{isWide && <ColumnHeading title={subjects} />}
				</Box>
			),
			cell: (student) => {
				const state = presenceOver(held, student)
				return (
					state && (
						<PresenceCell state={state} label={`${student.displayName}, ${title}: ${t(`state.${state}`)}`} />
					)
				)
			},
		}
	})
}

function useTotalColumns(missed: AttendanceTableProps["missed"]): FixedColumn<Enrolment>[] {
	const { t } = useWords()
	const width = Math.ceil(WIDTHS.total * useTextZoom())
	if (!missed) return []
	return TOTALS.map(([key, { icon, tone }]) => ({
		key,
		width,
		isHighlighted: true,
		header: (
			<Box accessible role="img" aria-label={t(`myClass.quarter.${key}`)} style={styles.cell}>
				<Icon name={icon} size={18} color={TONES[tone].ink} />
				<ColumnHeading title={t("myClass.quarter.short")} />
			</Box>
		),
		cell: ({ studentId, displayName }) => {
			const value = missed.get(studentId)?.[key] ?? 0
			return (
				<FigureCell
					label={`${displayName}, ${t(`myClass.quarter.${key}`)}`}
					value={value}
					color={value > 0 ? TONES[tone].ink : undefined}
				/>
			)
		},
	}))
}

/** Students down and a day's periods across, then each student's totals for the quarter. */
export function AttendanceTable({ students, lessons, missed }: AttendanceTableProps): ReactElement {
	const { t } = useWords()
	const names: FixedColumn<Enrolment> = {
		key: "name",
		width: useNameWidth(),
		header: (
			<NamesHeading title={t(lessons.length > 0 ? "myClass.studentByPeriod" : "gradebook.short.name")} />
		),
		cell: ({ displayName }) => <NameRow name={displayName} />,
	}
	return (
		<Table
			label={t("myClass.attendance")}
			items={students}
			keyOf={({ studentId }) => studentId}
			first={names}
			columns={usePeriodColumns(lessons)}
			last={useTotalColumns(missed)}
			columnWidth={WIDTHS.period}
			peeks
			footer={
				<TableNotes>
					<Row wrap gap="hair">
						{PRESENCES.map((state) => (
							<StateBadge key={state} state={state} />
						))}
					</Row>
					<Hint>{t("myClass.countsHelp")}</Hint>
					{missed && <Hint>{t("myClass.quarter.help")}</Hint>}
				</TableNotes>
			}
		/>
	)
}

const styles = StyleSheet.create({
	cell: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
})
