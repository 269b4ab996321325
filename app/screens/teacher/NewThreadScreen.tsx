import { studentsTaught, threadSchema, type Enrolment } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { TitledTextForm } from "../../components/messages/TitledTextForm"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { Choices } from "../../components/ui/Choices"
import { ListRow } from "../../components/ui/ListRow"
import { useClientId } from "../../hooks/engine/useClientId"
import { useView } from "../../hooks/engine/useView"
import { useEngine } from "../../hooks/school/account"
import { useNow } from "../../hooks/school/calendar"
import { useClassChoice } from "../../hooks/school/classes"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

function FirstMessage({ student: { studentId, displayName } }: { student: Enrolment }): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { connection, pull } = useEngine()
	const withClientId = useClientId()

	async function send({ title: subject, body }: { title: string; body: string }): Promise<void> {
		const thread = await connection.ask(
			{ method: "POST", path: "/threads", body: withClientId({ studentId, subject, body }) },
			threadSchema,
		)
		void pull()
		navigation.replace("Thread", { threadId: thread.id })
	}

	return (
		<TitledTextForm
			header={<DetailHeader title={t("messages.new")} subtitle={displayName} />}
			keptAs={studentId}
			labels={{ title: t("messages.subject"), body: t("messages.text"), submit: t("messages.send") }}
			onSubmit={send}
		/>
	)
}

export function NewThreadScreen(): ReactElement {
	const { t, format } = useWords()
	const { today } = useNow()
	const { taught, choices } = useClassChoice()
	const enrolments = useView("enrolments", taught?.id ?? null).data?.enrolments ?? []
	const [student, setStudent] = useState<Enrolment>()
	if (student) return <FirstMessage student={student} />

	return (
		<Screen header={<DetailHeader title={t("messages.new")} />}>
			{taught ? (
				<>
					<Choices {...choices} />
					<RowsCard title={t("messages.chooseStudent")}>
						{format
							.sorted(studentsTaught(taught, enrolments, today), (one) => one.displayName)
							.map((one) => (
								<ListRow key={one.studentId} title={one.displayName} onPress={() => setStudent(one)} />
							))}
					</RowsCard>
				</>
			) : (
				<Blank icon="people-outline" title={t("classes.none")} text={t("classes.noneHelp")} />
			)}
		</Screen>
	)
}
