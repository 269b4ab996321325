import type { ReactElement } from "react"
import { Board } from "../../components/messages/Board"
import { BoardPost } from "../../components/messages/BoardPost"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { useAnnouncement } from "../../hooks/school/announcements"
import { useWords } from "../../hooks/ui/useWords"

export function BoardScreen(): ReactElement {
	const { t } = useWords()
	return (
		<Screen header={<DetailHeader title={t("board.title")} />}>
			<Board />
		</Screen>
	)
}

export function BoardPostScreen({ announcementId }: { announcementId: string }): ReactElement {
	const { t } = useWords()
	const query = useAnnouncement(announcementId)
	return (
		<Screen header={<DetailHeader title={t("board.one")} />}>
			{query.isDeleted ? (
				<Blank icon="trash-outline" title={t("board.deleted")} text={t("board.deletedHelp")} />
			) : query.data ? (
				<BoardPost post={query.data} />
			) : (
				<LoadingOrError query={query} />
			)}
		</Screen>
	)
}
