import type { ReactElement } from "react"
import { DraftMark } from "../../components/messages/Drafts"
import { UnsentThread } from "../../components/messages/UnsentThread"
import { TabHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { AppText } from "../../components/ui/AppText"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { Count } from "../../components/ui/Count"
import { Row } from "../../components/ui/Flex"
import { IconButton } from "../../components/ui/IconButton"
import { Initial } from "../../components/ui/Initial"
import { ListRow } from "../../components/ui/ListRow"
import { OlderButton } from "../../components/ui/OlderButton"
import { dotted } from "../../helpers/format"
import { useCanWrite, useUser } from "../../hooks/school/account"
import { useNow } from "../../hooks/school/calendar"
import { useThreads } from "../../hooks/school/messages"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

export function ThreadsScreen(): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const { today } = useNow()
	const { role } = useUser()
	const canStart = useCanWrite()
	const query = useThreads()
	const threads = query.data
	return (
		<Screen
			header={
				<TabHeader
					title={t("tab.Messages")}
					action={
						canStart && (
							<IconButton
								icon="create-outline"
								label={t("messages.new")}
								onPress={() => navigation.navigate(role === "teacher" ? "NewThread" : "WriteToHomeroom")}
							/>
						)
					}
				/>
			}
		>
			{!threads ? (
				<LoadingOrError query={query} />
			) : threads.length === 0 ? (
				<Blank icon="chatbubbles-outline" title={t("messages.none")} text={t(`messages.noneHelp.${role}`)} />
			) : (
				<RowsCard rowHeight={96}>
					{threads.map((thread) => {
						const { id, withName, subject, preview, unread, updatedAt, unsent } = thread
						if (unsent) return <UnsentThread key={id} thread={thread} unsent={unsent} />
						const name = withName ?? t("messages.office")
						return (
							<ListRow
								key={id}
								title={name}
								detail={dotted(subject, format.moment(updatedAt, today))}
								start={<Initial name={name} />}
								onPress={() => navigation.navigate("Thread", { threadId: id })}
							>
								<Row>
									<Count value={unread} />
									<AppText size="small" bold={unread > 0} numberOfLines={1}>
										{preview}
									</AppText>
								</Row>
								<DraftMark id={id} />
							</ListRow>
						)
					})}
				</RowsCard>
			)}
			<OlderButton older={query.older} />
		</Screen>
	)
}
