import type { GivenGrade, SubjectGrades } from "@school-diary/core"
import type { ReactElement } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Flex"
import { GradeChip } from "../ui/GradeChip"

interface SubjectCardProps {
	subject: SubjectGrades
	isNew: (given: GivenGrade) => boolean
	isHighlighted: boolean
	onPress: () => void
}

export function SubjectCard({ subject, isNew, ...card }: SubjectCardProps): ReactElement {
	const { t } = useWords()
	return (
		<Card {...card}>
			<Column gap="hair">
				<AppText bold>{subject.name}</AppText>
				<Row gap="gutter">
					<Row fill wrap gap="hair">
						{subject.grades.length === 0 && <Hint>{t("grades.none")}</Hint>}
						{subject.grades.map((given) => (
							<GradeChip key={given.lessonId} value={given.grade} isNew={isNew(given)} />
						))}
					</Row>
					<GradeChip value={subject.average} isAverage />
				</Row>
			</Column>
		</Card>
	)
}
