import type { Term } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { dotted } from "../../helpers/format"
import { useView } from "../../hooks/useView"
import { useWords } from "../../hooks/useWords"
import type { ClassRoute } from "../../types/navigation"
import { AppText } from "../ui/AppText"
import { Awaited, Blank } from "../ui/Blank"
import { RowsCard } from "../ui/Card"
import { Choices } from "../ui/Choices"
import { GradeChip } from "../ui/GradeChip"
import { ListRow } from "../ui/ListRow"

/** A class's ranking and final grades, a term at a time. */
export function ClassResults({ classGroupId }: ClassRoute): ReactElement {
	const { t, format } = useWords()
	const view = useView("classFinals", classGroupId)
	const [chosen, setChosen] = useState<Term>()
	if (!view.data) return <Awaited source={view} />

	const { terms, subjects } = view.data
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
				{students.map(({ studentId, displayName, rank, average, finals }) => (
					<ListRow
						key={studentId}
						title={displayName}
						detail={dotted(
							...subjects.map(({ name }, index) => !!finals[index] && `${name}\u00a0${finals[index]}`),
						)}
						start={
							<AppText bold centered color="brand" style={styles.rank}>
								{rank ?? "—"}
							</AppText>
						}
						end={<GradeChip value={average} isAverage />}
					/>
				))}
			</RowsCard>
		</>
	)
}

const styles = StyleSheet.create({
	rank: { minWidth: 24, flexShrink: 0 },
})
