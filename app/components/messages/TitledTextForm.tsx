import { announcementTextSchema, MESSAGE_LIMIT, TITLE_LIMIT, type AnnouncementText } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { useTitledDraft } from "../../hooks/school/messages"
import { useAction } from "../../hooks/ui/useAction"
import { Screen } from "../shell/Screen"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Field } from "../ui/Field"
import { FailureNotice } from "../ui/Notice"
import { SharedAccountHint } from "./SharedAccountHint"

interface TitledTextFormProps {
	header: ReactNode
	/** What is typed is kept under this id until it is submitted. */
	keptAs: string
	initial?: AnnouncementText
	labels: { title: string; body: string; submit: string }
	onSubmit: (text: AnnouncementText) => Promise<void>
}

/** A screen for writing an announcement, or a thread's first message. */
export function TitledTextForm({
	header,
	keptAs,
	initial,
	labels,
	onSubmit,
}: TitledTextFormProps): ReactElement {
	const draft = useTitledDraft(keptAs, initial)
	const [title, setTitle] = draft.title
	const [body, setBody] = draft.body
	const content = announcementTextSchema.safeParse({ title, body }).data
	const submit = useAction(async (text: AnnouncementText) => {
		await onSubmit(text)
		setTitle(undefined)
		setBody(undefined)
	})
	return (
		<Screen
			header={header}
			footer={
				<Button
					label={labels.submit}
					disabled={!content}
					isBusy={submit.isBusy}
					onPress={() => content && submit.run(content)}
				/>
			}
		>
			<FailureNotice failure={submit.failure} />
			<SharedAccountHint />
			<Card>
				<Field label={labels.title} maxLength={TITLE_LIMIT} value={title} onChangeText={setTitle} />
				<Field label={labels.body} multiline maxLength={MESSAGE_LIMIT} value={body} onChangeText={setBody} />
			</Card>
		</Screen>
	)
}
