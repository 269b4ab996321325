import type { ReactElement } from "react"
import { FlatList, StyleSheet } from "react-native"
import { Bubble, type BubbleProps } from "../../components/messages/Bubble"
import { Composer } from "../../components/messages/Composer"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { LoadingOrError } from "../../components/ui/Blank"
import { OlderButton } from "../../components/ui/OlderButton"
import { COLUMN_WIDTH, SPACE } from "../../helpers/theme"
import { usePages } from "../../hooks/engine/useRemoteQuery"
import { useCanWrite, useUser } from "../../hooks/school/account"
import { useNow } from "../../hooks/school/calendar"
import { useQueued } from "../../hooks/school/unsent"
import { useReadReceipt } from "../../hooks/ui/useVisibility"
import { useWords } from "../../hooks/ui/useWords"

export function ThreadScreen({ threadId }: { threadId: string }): ReactElement {
	const { t, format } = useWords()
	const { today } = useNow()
	const user = useUser()
	const pages = usePages("thread", threadId)
	const thread = pages.data?.[0]?.thread
	const messages = pages.data?.flatMap((page) => page.messages) ?? []
	useReadReceipt(`/threads/${threadId}/read`, messages.find((message) => message.authorId !== user.id)?.seq)

	// A message whose answer was lost is both queued and in the thread, and shows once.
	const unsent = useQueued("message", threadId).filter(
		(item) => !messages.some((message) => message.clientId === item.id),
	)
	const bubbles: (BubbleProps & { id: string })[] = [
		...unsent.reverse().map((item) => ({
			id: item.id,
			body: item.payload.body,
			isOwn: true,
			time: format.moment(item.createdAt, today),
			unsent: item,
		})),
		...messages.map(({ clientId, body, authorId, sentAt }) => ({
			id: clientId,
			body,
			isOwn: authorId === user.id,
			time: format.moment(sentAt, today),
		})),
	]

	return (
		<Screen
			isList
			header={
				<DetailHeader
					title={thread ? (thread.withName ?? t("messages.office")) : t("tab.Messages")}
					subtitle={thread?.subject}
				/>
			}
			footer={useCanWrite() && <Composer threadId={threadId} />}
		>
			<FlatList
				inverted
				tabIndex={0}
				data={bubbles}
				renderItem={({ item }) => <Bubble {...item} />}
				ListFooterComponent={thread ? <OlderButton older={pages.older} /> : <LoadingOrError source={pages} />}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.bubbles}
			/>
		</Screen>
	)
}

const styles = StyleSheet.create({
	bubbles: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		alignSelf: "center",
		gap: SPACE.tight,
		padding: SPACE.snug,
	},
})
