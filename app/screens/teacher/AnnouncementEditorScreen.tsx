import { announcementTextSchema, MESSAGE_LIMIT, TITLE_LIMIT, type AnnouncementText } from "@school-diary/core"
import type { ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Field } from "../../components/ui/Field"
import { FailureNotice } from "../../components/ui/Notice"
import { useReplica } from "../../hooks/useAccount"
import { useAction } from "../../hooks/useAction"
import { useKeptText } from "../../hooks/useMarks"
import { useRouter } from "../../hooks/useRouter"
import { useWords } from "../../hooks/useWords"
import { newId } from "../../services/phone/ports"
import type { AnnouncementEditorRoute } from "../../types/navigation"

export function AnnouncementEditorScreen({ classGroupId, editing }: AnnouncementEditorRoute): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const replica = useReplica()
	const [title, setTitle] = useKeptText(`title/${editing?.id ?? classGroupId}`, editing?.title)
	const [body, setBody] = useKeptText(`body/${editing?.id ?? classGroupId}`, editing?.body)
	const content = announcementTextSchema.safeParse({ title, body }).data

	const publish = useAction(async (text: AnnouncementText) => {
		await replica.queue({
			kind: "announcement",
			payload: {
				...text,
				action: editing ? "edit" : "create",
				announcementId: editing?.id ?? newId(),
				classGroupId,
			},
		})
		navigation.goBack()
		setTitle(undefined)
		setBody(undefined)
	})

	return (
		<Screen
			header={<DetailHeader title={t(editing ? "board.one" : "board.new")} />}
			footer={
				<Button
					label={t(editing ? "common.save" : "board.publish")}
					disabled={!content}
					onPress={() => content && publish.run(content)}
				/>
			}
		>
			<FailureNotice failure={publish.failure} />
			<Card>
				<Field
					label={t("board.fieldTitle")}
					multiline
					maxLength={TITLE_LIMIT}
					value={title}
					onChangeText={setTitle}
				/>
				<Field
					label={t("board.fieldBody")}
					multiline
					maxLength={MESSAGE_LIMIT}
					value={body}
					onChangeText={setBody}
				/>
			</Card>
		</Screen>
	)
}
