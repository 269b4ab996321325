import { studentsTaught, type RosterMember } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { useClassChoice } from "../../components/classes/useClassChoice"
import { DraftMark } from "../../components/messages/Drafts"
import { FirstMessageForm } from "../../components/messages/FirstMessageForm"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { Choices } from "../../components/ui/Choices"
import { ListRow } from "../../components/ui/ListRow"
import { useNow } from "../../hooks/school/calendar"
import { useEnrolments } from "../../hooks/school/classes"
import { useDraftToStudent } from "../../hooks/school/messages"
import { useWords } from "../../hooks/ui/useWords"
import type { NewThreadRoute } from "../../types/navigation"

function FirstMessage({ student }: { student: RosterMember }): ReactElement {
	const { t } = useWords()
	const draft = useDraftToStudent(student)
	return (
		<FirstMessageForm
			header={<DetailHeader title={t("messages.new")} subtitle={student.displayName} />}
			draft={draft}
		/>
	)
}

export function NewThreadScreen({ to }: NewThreadRoute): ReactElement {
	const { t, format } = useWords()
	const { today } = useNow()
	const { taught, choices } = useClassChoice()
	const enrolments = useEnrolments(taught?.id ?? null).data?.enrolments ?? []
	const [student, setStudent] = useState(to)
	if (student) return <FirstMessage student={student} />

	return (
		<Screen header={<DetailHeader title={t("messages.new")} />}>
			{taught ? (
				<>
					<Choices {...choices} />
					<RowsCard rowHeight={48} title={t("messages.chooseStudent")}>
						{format
							.sorted(studentsTaught(taught, enrolments, today), (one) => one.displayName)
							.map((one) => (
								<ListRow key={one.studentId} title={one.displayName} onPress={() => setStudent(one)}>
									<DraftMark id={one.studentId} />
								</ListRow>
							))}
					</RowsCard>
				</>
			) : (
				<Blank icon="people-outline" title={t("classes.none")} text={t("classes.noneHelp")} />
			)}
		</Screen>
	)
}
