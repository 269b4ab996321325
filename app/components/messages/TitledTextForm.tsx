import { announcementTextSchema, MESSAGE_LIMIT, TITLE_LIMIT } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import type { TitledDraft } from "../../hooks/school/messages"
import { useAction } from "../../hooks/ui/useAction"
import { Screen } from "../shell/Screen"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Field } from "../ui/Field"
import { FailureNotice } from "../ui/Notice"
import { DraftActions } from "./Drafts"
import { SharedAccountHint } from "./SharedAccountHint"

interface TitledTextFormProps {
	header: ReactNode
	draft: TitledDraft
	labels: { title: string; body: string; submit: string }
	onQueued: () => void
	/** Stands above the fields. */
	children?: ReactNode
}

/** A screen for writing an announcement, or a thread's first message. */
export function TitledTextForm({
	header,
	draft,
	labels,
	onQueued,
	children,
}: TitledTextFormProps): ReactElement {
	const submit = useAction(() => draft.send().then(onQueued), [draft.isKept])
	return (
		<Screen
			header={header}
			footer={
				<>
					<FailureNotice failure={submit.failure} />
					<Button
						label={labels.submit}
						disabled={!draft.isKept || !announcementTextSchema.safeParse(draft.text).success}
						isBusy={submit.isBusy}
						onPress={submit.run}
					/>
				</>
			}
		>
			{children}
			<SharedAccountHint />
			<Card>
				<Field
					label={labels.title}
					maxLength={TITLE_LIMIT}
					value={draft.text.title}
					onChangeText={(text) => draft.change("title", text)}
				/>
				<Field
					label={labels.body}
					multiline
					maxLength={MESSAGE_LIMIT}
					value={draft.text.body}
					onChangeText={(text) => draft.change("body", text)}
				/>
				{draft.isKept && <DraftActions onDiscard={draft.discard} />}
			</Card>
		</Screen>
	)
}
