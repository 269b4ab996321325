import { bodySchema, MESSAGE_LIMIT } from "@school-diary/core"
import type { ReactElement } from "react"
import { RADIUS } from "../../helpers/theme"
import { useReplyDraft, useSendMessage } from "../../hooks/school/messages"
import { useAction } from "../../hooks/ui/useAction"
import { themedStyles } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { Field } from "../ui/Field"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { FailureNotice } from "../ui/Notice"
import { Tappable } from "../ui/Tappable"

export function Composer({ threadId }: { threadId: string }): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const sendMessage = useSendMessage(threadId)
	const [text, setText] = useReplyDraft(threadId)
	const body = bodySchema.safeParse(text).data
	const send = useAction(async (message: string) => {
		await sendMessage(message)
		setText(undefined)
	})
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
						value={text}
						onChangeText={setText}
					/>
				</Column>
				<Tappable
					aria-label={t("messages.send")}
					disabled={!body}
					onPress={() => body && send.run(body)}
					style={[styles.send, !!body && styles.ready]}
				>
					<Icon name="send" size={20} color={body ? "onBrand" : "inkSoft"} />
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
