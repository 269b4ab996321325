import type { Term } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { dotted } from "../../helpers/format"
import { COLUMN_WIDTH, SPACE } from "../../helpers/theme"
import { useClassFinals } from "../../hooks/school/classes"
import { useWords } from "../../hooks/ui/useWords"
import type { ClassRoute } from "../../types/navigation"
import { Hint } from "../ui/AppText"
import { Blank, LoadingOrError } from "../ui/Blank"
import { Choices } from "../ui/Choices"
import { Column } from "../ui/Flex"
import { ResultsTable } from "./ResultsTable"

/** A class's ranking and finals, a term at a time. It fills its parent. */
export function ClassResults({ classGroupId }: ClassRoute): ReactElement {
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
	const hasFinals = students.some(({ finals }) => finals.some((grade) => grade !== null))
	return (
		<>
			<Column gap="tight" style={styles.terms}>
				<Choices
					label={t("grades.term")}
					options={terms.map(({ term }) => ({ value: term, label: t(`term.short.${term}`) }))}
					chosen={shown.term}
					onChoose={setChosen}
				/>
				<Hint centered>
					{dotted(t(`term.${shown.term}`), t(hasFinals ? "classes.finalGrades" : "finals.none"))}
				</Hint>
			</Column>
			{students.length === 0 ? (
				<Blank icon="people-outline" title={t("gradebook.nobody")} text={t("gradebook.nobodyHelp")} />
			) : (
				<ResultsTable key={shown.term} subjects={hasFinals ? subjects : undefined} students={students} />
			)}
		</>
	)
}

const styles = StyleSheet.create({
	terms: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		alignSelf: "center",
		paddingHorizontal: SPACE.snug,
		paddingVertical: SPACE.tight,
	},
})
