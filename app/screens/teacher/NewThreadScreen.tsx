import {
	MESSAGE_LIMIT,
	studentsTaught,
	threadSchema,
	threadTextSchema,
	TITLE_LIMIT,
	type Enrolment,
} from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank } from "../../components/ui/Blank"
import { Button } from "../../components/ui/Button"
import { Card, RowsCard } from "../../components/ui/Card"
import { Choices } from "../../components/ui/Choices"
import { Field } from "../../components/ui/Field"
import { ListRow } from "../../components/ui/ListRow"
import { FailureNotice } from "../../components/ui/Notice"
import { useReplica } from "../../hooks/useAccount"
import { useAction } from "../../hooks/useAction"
import { useClassChoice } from "../../hooks/useClassChoice"
import { useClientId } from "../../hooks/useClientId"
import { useKeptText } from "../../hooks/useMarks"
import { useNow } from "../../hooks/useNow"
import { useRouter } from "../../hooks/useRouter"
import { useView } from "../../hooks/useView"
import { useWords } from "../../hooks/useWords"

function FirstMessage({ student: { studentId, displayName } }: { student: Enrolment }): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { connection, pull } = useReplica()
	const withClientId = useClientId()
	const [subject, setSubject] = useKeptText(`subject/${studentId}`)
	const [body, setBody] = useKeptText(`body/${studentId}`)
	const content = threadTextSchema.safeParse({ subject, body }).data

	const send = useAction(async () => {
		const thread = await connection.ask(
			{ method: "POST", path: "/threads", body: withClientId({ ...content, studentId }) },
			threadSchema,
		)
		void pull()
		navigation.replace("Thread", { threadId: thread.id })
		setSubject(undefined)
		setBody(undefined)
	})

	return (
		<Screen
			header={<DetailHeader title={t("messages.new")} subtitle={displayName} />}
			footer={
				<Button label={t("messages.send")} disabled={!content} isBusy={send.isBusy} onPress={send.run} />
			}
		>
			<FailureNotice failure={send.failure} />
			<Card>
				<Field
					label={t("messages.subject")}
					maxLength={TITLE_LIMIT}
					value={subject}
					onChangeText={setSubject}
				/>
				<Field
					label={t("messages.text")}
					multiline
					maxLength={MESSAGE_LIMIT}
					value={body}
					onChangeText={setBody}
				/>
			</Card>
		</Screen>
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
