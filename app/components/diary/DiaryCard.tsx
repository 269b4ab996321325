import type { Assignment, Lesson } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { Card } from "../ui/Card"
import { Fact } from "../ui/Fact"
import { LessonSummary } from "./LessonSummary"

interface DiaryCardProps {
	lesson: Lesson
	assignments: Assignment[]
	isHighlighted?: boolean
	onPress?: () => void
	children?: ReactNode
}

export function DiaryCard({ lesson, assignments, children, ...card }: DiaryCardProps): ReactElement {
	const { t } = useWords()
	const due = assignments.filter((assignment) => assignment.due?.id === lesson.id)
	return (
		<Card {...card}>
			<LessonSummary lesson={lesson} title={lesson.subjectName} detail={lesson.teacherName} />
			<Fact label={t("lesson.topic")} text={lesson.topic} />
			<Fact label={t("lesson.homework")} text={lesson.homework} />
			<Fact label={t("lesson.due")} text={due.map((assignment) => assignment.text).join("\n")} />
			{children}
		</Card>
	)
}
