import type { ReactElement } from "react"
import { useCanWrite, useUser } from "../../hooks/school/account"
import { useBoard, useBoardActions, type ShownAnnouncement } from "../../hooks/school/announcements"
import { useAction } from "../../hooks/ui/useAction"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { Blank, LoadingOrError } from "../ui/Blank"
import { Button } from "../ui/Button"
import { ConfirmButton } from "../ui/Dialog"
import { Row } from "../ui/Flex"
import { FailureNotice } from "../ui/Notice"
import { OlderButton } from "../ui/OlderButton"
import { StateBadge } from "../ui/StateBadge"
import { BoardPost } from "./BoardPost"

function OwnPostActions({
	post,
	classGroupId,
}: {
	post: ShownAnnouncement
	classGroupId: string
}): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const { id, title, body, unsent } = post
	const board = useBoardActions(classGroupId)
	const remove = useAction(() => board.remove(post))
	return (
		<>
			{unsent && (
				<Row>
					<StateBadge state={unsent.state} />
				</Row>
			)}
			<FailureNotice failure={remove.failure} />
			{useCanWrite() && (
				<Row wrap>
					<Button
						grow
						look="soft"
						label={t("common.edit")}
						onPress={() =>
							navigation.navigate("AnnouncementEditor", { classGroupId, editing: { id, title, body } })
						}
					/>
					<ConfirmButton
						grow
						label={t("common.delete")}
						text={t("board.deleteEffect")}
						onPress={remove.run}
					/>
				</Row>
			)}
		</>
	)
}

/** The account's announcements, with a teacher's unsent changes laid over them. */
export function Board(): ReactElement {
	const { t } = useWords()
	const user = useUser()
	const board = useBoard()
	const posts = board.data ?? []

	if (posts.length === 0)
		return board.data ? (
			<Blank icon="megaphone-outline" title={t("board.none")} />
		) : (
			<LoadingOrError query={board} />
		)
	return (
		<>
			{posts.map((post) => (
				<BoardPost key={post.id} post={post}>
					{user.role === "teacher" && post.authorId !== null && post.classGroupId !== null && (
						<OwnPostActions post={post} classGroupId={post.classGroupId} />
					)}
				</BoardPost>
			))}
			<OlderButton older={board.older} />
		</>
	)
}
