import { groupBy, TERMS, type FinalGrade } from "@school-diary/core"
import { useState, type ReactElement, type ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { lettersIn, linesOf, longestWord } from "../../helpers/textFit"
import { SPACE, toneOfGrade, TONES } from "../../helpers/theme"
import { useFont, useTextZoom } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Table, type FixedColumn, type TableColumn } from "../ui/Table"
import { ColumnHeading } from "../ui/TableCells"

type SubjectFinals = [name: string, finals: FinalGrade[]]

/** At the usual text size. The terms narrow first, so that all five show beside the names on a small phone. */
const WIDTHS = { name: 170, leastName: 140, leastTerm: 20, mostTerm: 44, leastYear: 30 }

function useTermColumns(): TableColumn<SubjectFinals>[] {
	const { t } = useWords()
	return TERMS.map((term) => ({
		key: term,
		isHighlighted: term === "year",
		header: <ColumnHeading title={t(`term.short.${term}`)} />,
		cell: ([name, finals]) => {
			const grade = finals.find((final) => final.term === term)?.grade
			return (
				grade && (
					<AppText
						role="img"
						aria-label={`${name}, ${t(`term.${term}`)}: ${grade}`}
						size="section"
						bold
						centered
						color={TONES[toneOfGrade(grade)].ink}
					>
						{grade}
					</AppText>
				)
			)
		},
	}))
}

/** Subjects down, and the quarters and the year across. */
export function FinalsTable({ finals, footer }: { finals: FinalGrade[]; footer: ReactNode }): ReactElement {
	const { t, format } = useWords()
	const zoom = useTextZoom()
	const { fontSize, lineHeight } = useFont("small")
	const terms = useTermColumns()
	const [width, setWidth] = useState(useWindowDimensions().width)
	const subjects = format.sorted([...groupBy(finals, (final) => final.subjectName)], ([name]) => name)
	const share = (width - WIDTHS.name * zoom) / TERMS.length
	const termWidth = Math.ceil(Math.max(WIDTHS.leastTerm * zoom, Math.min(share, WIDTHS.mostTerm)))
	const yearWidth = Math.max(termWidth, Math.ceil(WIDTHS.leastYear * zoom))
	const quarters = terms.slice(0, -1)
	const nameWidth = Math.max(WIDTHS.leastName, Math.floor(width) - termWidth * quarters.length - yearWidth)
	const letters = lettersIn(nameWidth - SPACE.snug, fontSize)
	// A name with a word that would break is set smaller.
	const lineOf = (name: string): number => Math.max(letters, longestWord(name))
	const scaleOf = (name: string): number => letters / lineOf(name)
	const names: FixedColumn<SubjectFinals> = {
		key: "subject",
		width: nameWidth,
		header: (
			<Hint size="badge" bold style={styles.name}>
				{t("finals.subject")}
			</Hint>
		),
		cell: ([name]) => (
			<AppText
				size="small"
				style={[styles.name, { fontSize: fontSize * scaleOf(name), lineHeight: lineHeight * scaleOf(name) }]}
			>
				{name}
			</AppText>
		),
	}
	return (
		// A covered screen may measure nothing.
		<View
			style={styles.fill}
			onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
		>
			<Table
				label={t("finals.title")}
				items={subjects}
				keyOf={([name]) => name}
				first={names}
				columns={quarters}
				last={terms.slice(-1).map((year) => ({ ...year, width: yearWidth }))}
				columnWidth={termWidth}
				lines={Math.max(2, ...subjects.map(([name]) => linesOf(name, lineOf(name)) * scaleOf(name)))}
				footer={footer}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	name: { paddingLeft: SPACE.snug },
})
