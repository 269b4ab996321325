import { keptQuarters, quarterId, quarterOn } from "@school-diary/core"
import type { ReactElement } from "react"
import { AttendanceOfQuarter, NothingMarked } from "../../components/attendance/AttendanceOfQuarter"
import { FinalsByYear } from "../../components/grades/FinalsByYear"
import { GradesOfQuarter } from "../../components/grades/GradesOfQuarter"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Hint } from "../../components/ui/AppText"
import { Blank } from "../../components/ui/Blank"
import { Choices } from "../../components/ui/Choices"
import { Column, Row } from "../../components/ui/Flex"
import { Sections } from "../../components/ui/Sections"
import { dotted, schoolYearName } from "../../helpers/format"
import { useCalendar, useNow } from "../../hooks/school/calendar"
import { useWords } from "../../hooks/ui/useWords"
import { usePlace } from "../../stores/place"
import type { ListPaneProps, SubjectRoute } from "../../types/navigation"

export function GradesScreen(pane: ListPaneProps<SubjectRoute>): ReactElement {
	const { t } = useWords()
	const { today } = useNow()
	const { quarters } = useCalendar()
	const current = quarterOn(quarters, today)
	const kept = keptQuarters(quarters, today)
	const options = quarters
		.filter((one) => kept.includes(one) || (one.year === current?.year && one.start <= today))
		.map((one) => ({
			value: quarterId(one),
			label: dotted(t(`term.short.${one.term}`), one.year !== current?.year && schoolYearName(one.year)),
		}))
	const section = usePlace((place) => place.gradesSection)
	const quarter = usePlace((place) => place.gradesQuarter) ?? options.at(-1)?.value

	const header = (
		<>
			<TabHeader title={t("tab.Grades")} />
			<Sections
				label={t("tab.Grades")}
				options={[
					{ value: "grades", label: t("grades.current") },
					{ value: "finals", label: t("finals.title") },
					{ value: "attendance", label: t("attendance.title") },
				]}
				chosen={section}
				onChoose={(gradesSection) => usePlace.setState({ gradesSection })}
			/>
		</>
	)
	return (
		<Screen header={header} isList={section === "finals"} page={section}>
			{section === "finals" ? (
				<FinalsByYear />
			) : quarter === undefined && section === "attendance" ? (
				<NothingMarked />
			) : quarter === undefined ? (
				<Blank icon="star-outline" title={t("grades.none")} text={t("grades.noneHelp")} />
			) : (
				<>
					<Row>
						<Hint aria-hidden>{t("grades.term")}</Hint>
						<Column fill>
							<Choices
								label={t("grades.term")}
								options={options}
								chosen={quarter}
								onChoose={(gradesQuarter) => usePlace.setState({ gradesQuarter })}
							/>
						</Column>
					</Row>
					{section === "grades" && <GradesOfQuarter {...pane} quarter={quarter} />}
					{section === "attendance" && <AttendanceOfQuarter quarter={quarter} />}
				</>
			)}
		</Screen>
	)
}
