import { sameCourse } from "@school-diary/core"
import type { ReactElement } from "react"
import { StudentFigures } from "../../components/gradebook/StudentFigures"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { AppText, Hint } from "../../components/ui/AppText"
import { Badge } from "../../components/ui/Badge"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { Button } from "../../components/ui/Button"
import { RowsCard } from "../../components/ui/Card"
import { Row } from "../../components/ui/Flex"
import { GradeChip } from "../../components/ui/GradeChip"
import { ListRow } from "../../components/ui/ListRow"
import { Notice } from "../../components/ui/Notice"
import { StateBadge } from "../../components/ui/StateBadge"
import { briefName, classAndGroup, dotted } from "../../helpers/format"
import { useUser } from "../../hooks/school/account"
import { useIsOwnStudent } from "../../hooks/school/classes"
import { useCourseNames, useGradebook, useQuarter } from "../../hooks/school/gradebook"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import type { StudentRoute } from "../../types/navigation"

/** One student's quarter in a subject. It may be shown to a parent, so it says nothing of any classmate. */
export function StudentScreen({ studentId, ...route }: StudentRoute): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const userId = useUser().id
	const names = useCourseNames(route)
	const term = useQuarter(route.quarter)?.term
	const query = useGradebook(route)
	const canWriteTo = useIsOwnStudent(route.classGroupId, studentId)
	const row = names && query.data?.rows.find((one) => one.studentId === studentId)
	const header = (
		<DetailHeader
			title={row?.name ?? t("gradebook.short.name")}
			subtitle={dotted(names?.className, names?.subjectName, term && t(`term.${term}`))}
		/>
	)
	if (!query.data || !row)
		return (
			<Screen header={header}>
				{names && !query.data ? (
					<LoadingOrError query={query} />
				) : (
					<Blank icon="person-outline" title={t("student.notHere")} text={t("gradebook.notYoursHelp")} />
				)}
			</Screen>
		)

	const marked = query.data.lessons.flatMap((lesson) => {
		const mark = row.marks.get(lesson.id)
		return mark ? { lesson, ...mark, isUnsent: !!lesson.unsent?.includes(studentId) } : []
	})
	return (
		<Screen
			header={header}
			footer={
				canWriteTo && (
					<Button
						look="soft"
						icon="chatbubble-outline"
						label={t("student.write")}
						onPress={() => navigation.navigate("NewThread", { to: { studentId, displayName: row.name } })}
					/>
				)
			}
		>
			{row.hasLeft && <Notice tone="info" text={t("student.left")} />}
			<StudentFigures row={row} />
			{marked.length === 0 ? (
				<Blank icon="star-outline" title={t("grades.none")} text={t("student.noneHelp")} />
			) : (
				<RowsCard rowHeight={72} title={t("student.marks")}>
					{marked.reverse().map(({ lesson, attendance, grade, comment, isUnsent }) => {
						const source = dotted(
							!sameCourse(lesson, route) && classAndGroup(lesson),
							lesson.teacherId !== userId && briefName(lesson.teacherName),
						)
						return (
							<ListRow
								key={lesson.id}
								title={format.dayAndMonth(lesson.date)}
								detail={lesson.topic}
								end={grade !== null && <GradeChip value={grade} />}
							>
								{source !== "" && <Hint size="badge">{source}</Hint>}
								{comment !== null && <AppText size="small">{comment}</AppText>}
								{(attendance !== "present" || isUnsent) && (
									<Row wrap>
										{attendance !== "present" && <StateBadge state={attendance} />}
										{isUnsent && (
											<Badge tone="brand" icon="cloud-upload-outline" label={t("gradebook.unsent")} />
										)}
									</Row>
								)}
							</ListRow>
						)
					})}
				</RowsCard>
			)}
		</Screen>
	)
}
