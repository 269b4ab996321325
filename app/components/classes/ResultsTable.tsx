import { decidingAverage, formatAverage, type ClassFinals } from "@school-diary/core"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { dotted } from "../../helpers/format"
import { linesOf, longestWord, textWidth } from "../../helpers/textFit"
import { SPACE, toneOfGrade, TONES } from "../../helpers/theme"
import { useFont } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Box } from "../ui/primitives"
import { Table, type FixedColumn, type TableColumn } from "../ui/Table"
import { FigureCell, useNameWidth } from "../ui/TableCells"
import { NameRow, NamesHeading, TableNotes } from "./TableParts"

type Result = ClassFinals["terms"][number]["students"][number]

interface ResultsTableProps {
	/** None while the term has no finals. */
	subjects: ClassFinals["subjects"] | undefined
	students: Result[]
}

/** A heading grows up to this many letters tall, and after that its column widens. */
const MOST_LETTERS = 19

function lettersForTwoLines(name: string): number {
	let letters = longestWord(name)
	while (letters < MOST_LETTERS && linesOf(name, letters) > 2) letters += 1
	return letters
}

/** Subjects' names run upwards, as in a paper journal, so that several show at once and none is cut. */
function useSubjectColumns(subjects: ResultsTableProps["subjects"]): {
	columns: TableColumn<Result>[]
	columnWidth?: number
} {
	const { fontSize, lineHeight } = useFont("badge")
	if (!subjects) return { columns: [] }
	const letters = Math.max(...subjects.map(({ name }) => lettersForTwoLines(name)))
	const lines = Math.max(2, ...subjects.map(({ name }) => linesOf(name, letters)))
	const length = textWidth(letters + 1, fontSize)
	return {
		columnWidth: lines * lineHeight + SPACE.hair,
		columns: subjects.map(({ id, name }, index) => ({
			key: id,
			isHighlighted: index % 2 === 0,
			header: (
				<Box style={[styles.upright, { height: length + SPACE.tight }]}>
					<Hint size="badge" color="ink" style={[styles.turned, { width: length }]}>
						{name}
					</Hint>
				</Box>
			),
			cell: ({ displayName, finals }) => {
				const grade = finals[index]
				return (
					grade && (
						<FigureCell
							label={`${displayName}, ${name}`}
							value={grade}
							color={TONES[toneOfGrade(grade)].ink}
						/>
					)
				)
			},
		})),
	}
}

/** Students down by rank, their finals across, and the average that ranks them. */
export function ResultsTable({ subjects, students }: ResultsTableProps): ReactElement {
	const { t } = useWords()
	const { fontSize } = useFont("small")
	const rankWidth = textWidth(2, fontSize) + 2
	const averageOf = (result: Result): string =>
		decidingAverage(result, students) ?? formatAverage(result.average)
	const names: FixedColumn<Result> = {
		key: "name",
		width: useNameWidth() + rankWidth,
		header: <NamesHeading title={t("classes.rankAndStudent")} />,
		cell: ({ displayName, rank }) => (
			<NameRow name={displayName} label={dotted(displayName, rank !== null && t("classes.rank", { rank }))}>
				<AppText size="small" bold color="brand" style={{ minWidth: rankWidth, flexShrink: 0 }}>
					{rank ?? "–"}
				</AppText>
			</NameRow>
		),
	}
	const averages: FixedColumn<Result> = {
		key: "average",
		width: textWidth(Math.max(4, ...students.map((one) => averageOf(one).length)), fontSize) + SPACE.gutter,
		header: (
			<Hint size="badge" bold centered>
				{t("classes.average")}
			</Hint>
		),
		cell: (result) => (
			<FigureCell
				label={`${result.displayName}, ${t("grades.average")}`}
				value={averageOf(result)}
				color={TONES[toneOfGrade(result.average)].ink}
			/>
		),
	}
	return (
		<Table
			label={t("finals.ranking")}
			items={students}
			keyOf={({ studentId }) => studentId}
			first={names}
			{...useSubjectColumns(subjects)}
			peeks
			last={[averages]}
			footer={
				<TableNotes>
					<Hint>{t("classes.averageHelp")}</Hint>
				</TableNotes>
			}
		/>
	)
}

const styles = StyleSheet.create({
	upright: { alignItems: "center", justifyContent: "center" },
	turned: { flexShrink: 0, transform: [{ rotate: "-90deg" }] },
})
