import { decidingAverage, type Term } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { dotted } from "../../helpers/format"
import { SPACE } from "../../helpers/theme"
import { useClassFinals } from "../../hooks/school/classes"
import { useWords } from "../../hooks/ui/useWords"
import type { ClassRoute } from "../../types/navigation"
import { Hint } from "../ui/AppText"
import { Blank, LoadingOrError } from "../ui/Blank"
import { RowsCard } from "../ui/Card"
import { Choices } from "../ui/Choices"
import { Column, Row } from "../ui/Flex"
import { GradeChip } from "../ui/GradeChip"
import { ListRow } from "../ui/ListRow"

function FinalsByGrade({
	subjects,
	finals,
}: {
	subjects: { name: string }[]
	finals: (number | null)[]
}): ReactElement[] {
	const grades = [...new Set(finals.filter((grade) => grade !== null))].sort().reverse()
	return grades.map((grade) => (
		<Row key={grade} style={styles.finals}>
			<GradeChip value={grade} />
			<Hint>
				{subjects
					.filter((_, index) => finals[index] === grade)
					.map(({ name }) => name)
					.join(", ")}
			</Hint>
		</Row>
	))
}

/** A class's ranking, a term at a time. */
export function ClassResults({
	classGroupId,
	withFinals,
}: ClassRoute & { withFinals?: boolean }): ReactElement {
	const { t, format } = useWords()
	const query = useClassFinals(classGroupId)
	const [chosen, setChosen] = useState<Term>()
	if (!query.data) return <LoadingOrError query={query} />

	const { terms, subjects } = query.data
	// The year comes last, after the current quarter.
	const shown = terms.find(({ term }) => term === chosen) ?? terms.at(-2)
	if (!shown) return <Blank icon="ribbon-outline" title={t("grades.none")} />
	const last = shown.students.length + 1
	const students = format
		.sorted(shown.students, (student) => student.displayName)
		.sort((one, other) => (one.rank ?? last) - (other.rank ?? last))
	return (
		<>
			<Choices
				label={t("grades.term")}
				options={terms.map(({ term }) => ({ value: term, label: t(`term.short.${term}`) }))}
				chosen={shown.term}
				onChoose={setChosen}
			/>
			<RowsCard title={dotted(t("finals.ranking"), t(`term.${shown.term}`))}>
				{students.map(({ studentId, displayName, rank, average, exactAverage, finals }) => (
					<Column key={studentId}>
						<ListRow
							title={rank ? `${rank}. ${displayName}` : displayName}
							end={
								<GradeChip
									value={average}
									isAverage
									inFull={decidingAverage({ average, exactAverage }, students)}
								/>
							}
						/>
						{withFinals && <FinalsByGrade subjects={subjects} finals={finals} />}
					</Column>
				))}
			</RowsCard>
		</>
	)
}

const styles = StyleSheet.create({
	finals: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.snug },
})
