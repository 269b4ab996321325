import {
	HOMEWORK_LIMIT,
	readTopicText,
	TOPIC_LIMIT,
	TOPIC_LINES_LIMIT,
	TOPIC_LIST_LENGTH_LIMIT,
	topicLinesSchema,
	writeTopicText,
	type TopicLine,
} from "@school-diary/core"
import { useDeferredValue, type ReactElement, type ReactNode } from "react"
import type { TopicDraft } from "../../hooks/school/topics"
import { useAction } from "../../hooks/ui/useAction"
import { useWords } from "../../hooks/ui/useWords"
import { Screen } from "../shell/Screen"
import { Hint } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ConfirmButton } from "../ui/Dialog"
import { Field } from "../ui/Field"
import { FailureNotice, Notice } from "../ui/Notice"
import { TopicRows } from "./TopicRows"

interface TopicEditorProps {
	header: ReactNode
	saved: TopicLine[]
	draft: TopicDraft
	onClose: () => void
	/** Stands above the text. */
	children: ReactNode
}

/** Which limit the lines pass, in words. */
function useExcess(lines: TopicLine[]): string | undefined {
	const { t } = useWords()
	const issue = topicLinesSchema.safeParse(lines).error?.issues[0]
	if (!issue) return undefined
	return issue.path.length > 0
		? t("topics.lineTooLong", {
				line: Number(issue.path[0]) + 1,
				topic: TOPIC_LIMIT,
				homework: HOMEWORK_LIMIT,
			})
		: t("topics.listTooLong", { lines: TOPIC_LINES_LIMIT, length: TOPIC_LIST_LENGTH_LIMIT })
}

/** A screen with the list as text, above the lines that it is read as. */
export function TopicEditor({ header, saved, draft, onClose, children }: TopicEditorProps): ReactElement {
	const { t } = useWords()
	const text = draft.text ?? writeTopicText(saved)
	const lines = readTopicText(text)
	const previewed = useDeferredValue(lines)
	const excess = useExcess(lines)
	const save = useAction(() => draft.save(lines).then(onClose))
	const preview = (
		<TopicRows
			title={t("topics.preview", { count: previewed.length })}
			lines={previewed.slice(0, TOPIC_LINES_LIMIT)}
		/>
	)
	function discard(): void {
		draft.change(undefined)
		save.forget()
		onClose()
	}
	return (
		<Screen
			header={header}
			footer={
				<>
					{excess ? <Notice tone="alert" text={excess} /> : <FailureNotice failure={save.failure} />}
					<Button
						label={t("common.save")}
						disabled={!!excess || lines.length + saved.length === 0}
						isBusy={save.isBusy}
						onPress={save.run}
					/>
				</>
			}
		>
			{children}
			<Card>
				<Field
					label={t("topics.field")}
					placeholder={t("topics.example")}
					multiline
					isTall
					value={text}
					onChangeText={draft.change}
				/>
				<Hint>{t("topics.help")}</Hint>
				{draft.text !== undefined ? (
					<ConfirmButton
						look="bare"
						label={t("topics.discard")}
						text={t("topics.discardHelp")}
						onPress={discard}
					/>
				) : (
					saved.length > 0 && <Button look="bare" label={t("common.cancel")} onPress={onClose} />
				)}
			</Card>
			{previewed.length > 0 && preview}
		</Screen>
	)
}
