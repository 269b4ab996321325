import type { ReactElement } from "react"
import { FlatList, StyleSheet } from "react-native"
import { Bubble } from "../../components/messages/Bubble"
import { ClosedThread, Composer } from "../../components/messages/Composer"
import { SharedAccountHint } from "../../components/messages/SharedAccountHint"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { LoadingOrError } from "../../components/ui/Blank"
import { OlderButton } from "../../components/ui/OlderButton"
import { COLUMN_WIDTH, SPACE } from "../../helpers/theme"
import { useCanWrite, useUser } from "../../hooks/school/account"
import { useNow } from "../../hooks/school/calendar"
import { useThread } from "../../hooks/school/messages"
import { useWords } from "../../hooks/ui/useWords"

export function ThreadScreen({ threadId }: { threadId: string }): ReactElement {
	const { t, format } = useWords()
	const { today } = useNow()
	const user = useUser()
	const messages = useThread(threadId)
	const canWrite = useCanWrite()
	const { thread, isClosed } = messages
	const isWithFamily = user.role === "teacher" && !!thread?.withName
	const bubbles = messages.data?.map(({ clientId, body, authorId, sentAt, unsent }) => ({
		id: clientId,
		body,
		isOwn: authorId === user.id,
		time: format.moment(sentAt, today),
		unsent,
	}))

	return (
		<Screen
			isList
			header={
				<DetailHeader
					title={thread ? (thread.withName ?? t("messages.office")) : t("tab.Messages")}
					subtitle={thread?.subject}
				/>
			}
			footer={
				isClosed ? (
					<ClosedThread threadId={threadId} />
				) : (
					canWrite && (
						<>
							{isWithFamily && <SharedAccountHint />}
							<Composer threadId={threadId} />
						</>
					)
				)
			}
		>
			<FlatList
				inverted
				tabIndex={0}
				data={bubbles}
				renderItem={({ item }) => <Bubble {...item} />}
				ListFooterComponent={
					thread ? <OlderButton older={messages.older} /> : <LoadingOrError query={messages} />
				}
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
