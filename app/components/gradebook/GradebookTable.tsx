import { attends, formatAverage, sameCourse, UNTOUCHED_MARK } from "@school-diary/core"
import type { ReactElement } from "react"
import { TARGET, toneOfGrade, TONES } from "../../helpers/theme"
import { useUser } from "../../hooks/school/account"
import { useNow } from "../../hooks/school/calendar"
import type { ShownGradebook, ShownRow } from "../../hooks/school/gradebook"
import { useRouter } from "../../hooks/ui/useRouter"
import { useIsWide, useTextZoom } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import type { GradebookRoute } from "../../types/navigation"
import { Table, type FixedColumn, type TableColumn } from "../ui/Table"
import { ColumnHeading, FigureCell, useNameWidth } from "../ui/TableCells"
import { LessonHeading, SortHeading } from "./Headings"
import { Legend } from "./Legend"
import { MarkCell } from "./MarkCell"
import { NameCell } from "./NameCell"

export type GradebookOrder = "name" | "average"

interface GradebookTableProps extends ShownGradebook {
	route: GradebookRoute
	order: GradebookOrder
	onOrder: (order: GradebookOrder) => void
}

/** At the usual text size. */
const WIDTHS = { lesson: 34, figure: 44 }

function useLessonColumns(
	route: GradebookRoute,
	lessons: ShownGradebook["lessons"],
): TableColumn<ShownRow>[] {
	const { format } = useWords()
	const navigation = useRouter()
	const { today } = useNow()
	const userId = useUser().id
	return lessons.map((lesson) => {
		const { id: lessonId, date } = lesson
		const day = format.dayAndMonth(date)
		const isOwn = lesson.teacherId === userId
		const isElsewhere = !sameCourse(lesson, route)
		const open = (studentId?: string): void => navigation.push("Log", { lessonId, date, studentId })
		const isInLog = ({ marks, stays }: ShownRow): boolean =>
			marks.has(lessonId) || (!isElsewhere && date <= today && stays.some((stay) => attends(stay, lesson)))
		return {
			key: lessonId,
			isHighlighted: date === today,
			header: (
				<LessonHeading
					lesson={lesson}
					isToday={date === today}
					isElsewhere={isElsewhere}
					onPress={isOwn ? () => open() : undefined}
				/>
			),
			cell: (row) => (
				<MarkCell
					place={`${row.name}, ${day}`}
					mark={row.marks.get(lessonId) ?? UNTOUCHED_MARK}
					isUnsent={lesson.unsent?.includes(row.studentId)}
					onPress={isOwn && isInLog(row) ? () => open(row.studentId) : undefined}
				/>
			),
		}
	})
}

/** The number of grades, the absences and the final. */
function useTotalColumns(width: number): FixedColumn<ShownRow>[] {
	const { t } = useWords()
	return (["count", "absences", "final"] as const).map((key) => ({
		key,
		width,
		header: <ColumnHeading title={t(`gradebook.short.${key}`)} />,
		cell: ({ name, grades, absences, final }) => (
			<FigureCell
				label={`${name}, ${t(`gradebook.${key}`)}`}
				value={{ count: grades.length, absences, final: final ?? "—" }[key]}
				color={key === "final" ? TONES[toneOfGrade(final)].ink : undefined}
			/>
		),
	}))
}

/** On a phone only the average stays in view, and the other totals follow the last lesson. */
export function GradebookTable({ route, lessons, rows, order, onOrder }: GradebookTableProps): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { today } = useNow()
	const isWide = useIsWide()
	const zoom = useTextZoom()
	const dates = useLessonColumns(route, lessons)
	const figureWidth = Math.max(TARGET, WIDTHS.figure * zoom)
	const totals = useTotalColumns(figureWidth)

	const sorter = (by: GradebookOrder): ReactElement => (
		<SortHeading
			title={t(`gradebook.short.${by}`)}
			label={t(`gradebook.sort.${by}`)}
			isChosen={order === by}
			isFirst={by === "name"}
			onPress={() => onOrder(by)}
		/>
	)
	const names: FixedColumn<ShownRow> = {
		key: "name",
		width: useNameWidth(),
		header: sorter("name"),
		cell: (row) => (
			<NameCell
				row={row}
				onPress={() => navigation.push("Student", { ...route, studentId: row.studentId })}
			/>
		),
	}
	const averages: FixedColumn<ShownRow> = {
		key: "average",
		width: figureWidth,
		header: sorter("average"),
		cell: ({ name, average }) => (
			<FigureCell
				label={`${name}, ${t("grades.average")}`}
				value={formatAverage(average)}
				color={TONES[toneOfGrade(average)].ink}
			/>
		),
	}
	return (
		<Table
			label={t("gradebook.title")}
			items={
				order === "name" ? rows : [...rows].sort((one, other) => (other.average ?? 0) - (one.average ?? 0))
			}
			keyOf={(row) => row.studentId}
			first={names}
			columns={isWide ? dates : [...dates, ...totals]}
			last={isWide ? [averages, ...totals] : [averages]}
			columnWidth={Math.max(TARGET, WIDTHS.lesson * zoom)}
			openAt={lessons.filter(({ date }) => date <= today).length - 1}
			footer={<Legend />}
		/>
	)
}
