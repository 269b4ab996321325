import { bodySchema, MESSAGE_LIMIT } from "@school-diary/core"
import type { ReactElement } from "react"
import { RADIUS } from "../../helpers/theme"
import { useReplyDraft } from "../../hooks/school/messages"
import { useAction } from "../../hooks/ui/useAction"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { Field } from "../ui/Field"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { FailureNotice, Notice } from "../ui/Notice"
import { Tappable } from "../ui/Tappable"
import { DraftActions } from "./Drafts"

/** Stands in the composer's place. What was typed before the thread closed can still be copied. */
export function ClosedThread({ threadId }: { threadId: string }): ReactElement {
	const { t } = useWords()
	const draft = useReplyDraft(threadId)
	return (
		<>
			<Notice tone="info" text={t("error.thread_closed")} />
			{draft.isKept && (
				<>
					<Field
						label={t("messages.text")}
						labelInside
						multiline
						value={draft.text.reply}
						onChangeText={(text) => draft.change("reply", text)}
					/>
					<DraftActions onDiscard={draft.discard} />
				</>
			)}
		</>
	)
}

export function Composer({ threadId }: { threadId: string }): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const draft = useReplyDraft(threadId)
	const { reply } = draft.text
	const isReady = bodySchema.safeParse(reply).success
	const send = useAction(draft.send, [draft.isKept])
	return (
		<>
			<FailureNotice failure={send.failure} />
			<Row>
				<Column fill>
					<Field
						label={t("messages.text")}
						labelInside
						multiline
						maxLength={MESSAGE_LIMIT}
						value={reply}
						onChangeText={(text) => draft.change("reply", text)}
					/>
				</Column>
				<Tappable
					aria-label={t("messages.send")}
					disabled={!isReady}
					onPress={() => send.run()}
					style={[styles.send, isReady && styles.ready]}
				>
					<Icon name="send" size={20} color={isReady ? "onBrand" : "inkSoft"} />
				</Tappable>
			</Row>
		</>
	)
}

const useStyles = themedStyles((palette) => ({
	send: {
		width: 48,
		height: 48,
		alignItems: "center",
		borderRadius: RADIUS.pill,
		backgroundColor: palette.hairline,
	},
	ready: { backgroundColor: palette.brand },
}))
