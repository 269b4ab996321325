import { keptQuarters, quarterId, quarterOn } from "@school-diary/core"
import type { ReactElement } from "react"
import { FinalsList } from "../../components/grades/FinalsList"
import { SubjectCard } from "../../components/grades/SubjectCard"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { Choices } from "../../components/ui/Choices"
import { dotted } from "../../helpers/format"
import { useCalendar, useNow } from "../../hooks/school/calendar"
import { useGrades, useIsNewGrade } from "../../hooks/school/grades"
import { useWords } from "../../hooks/ui/useWords"
import { usePlace } from "../../stores/place"
import type { ListPaneProps, SubjectRoute } from "../../types/navigation"

const FINALS = "finals"

function QuarterGrades({
	quarter,
	opened,
	onOpen,
}: ListPaneProps<SubjectRoute> & { quarter: string }): ReactElement {
	const { t, format } = useWords()
	const query = useGrades(quarter)
	const isNew = useIsNewGrade()
	if (!query.data) return <LoadingOrError query={query} />
	const { subjects } = query.data
	return (
		<>
			{subjects.every((subject) => subject.average === null) && (
				<Blank icon="star-outline" title={t("grades.none")} text={t("grades.noneHelp")} />
			)}
			{format
				.sorted(subjects, (subject) => subject.name)
				.map((subject) => (
					<SubjectCard
						key={subject.subjectId}
						subject={subject}
						isNew={isNew}
						isHighlighted={opened?.subjectId === subject.subjectId && opened.quarter === quarter}
						onPress={() => onOpen({ subjectId: subject.subjectId, quarter })}
					/>
				))}
		</>
	)
}

export function GradesScreen(pane: ListPaneProps<SubjectRoute>): ReactElement {
	const { t } = useWords()
	const { today } = useNow()
	const { quarters } = useCalendar()
	const current = quarterOn(quarters, today)
	const kept = keptQuarters(quarters, today)
	const options = quarters
		.filter((quarter) => kept.includes(quarter) || (quarter.year === current?.year && quarter.start <= today))
		.map((quarter) => ({
			value: quarterId(quarter),
			label: dotted(
				t(`term.${quarter.term}`),
				quarter.year !== current?.year && `${quarter.year}/${quarter.year + 1}`,
			),
		}))
	const tab = usePlace((place) => place.gradesTab) ?? options.at(-1)?.value ?? FINALS

	return (
		<Screen header={<TabHeader title={t("tab.Grades")} />}>
			<Choices
				label={t("grades.term")}
				options={[...options, { value: FINALS, label: t("finals.title") }]}
				chosen={tab}
				onChoose={(gradesTab) => usePlace.setState({ gradesTab })}
			/>
			{tab === FINALS ? <FinalsList /> : <QuarterGrades {...pane} quarter={tab} />}
		</Screen>
	)
}
