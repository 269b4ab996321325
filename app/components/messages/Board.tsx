import { toInstant, type Announcement } from "@school-diary/core"
import type { ReactElement } from "react"
import { usePages } from "../../hooks/engine/useRemoteQuery"
import { useCanWrite, useEngine, useUser } from "../../hooks/school/account"
import { useQueued } from "../../hooks/school/unsent"
import { useAction } from "../../hooks/ui/useAction"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { withAnnouncement } from "../../services/sync/deliveries"
import { Blank, LoadingOrError } from "../ui/Blank"
import { Button } from "../ui/Button"
import { ConfirmButton } from "../ui/Dialog"
import { Row } from "../ui/Flex"
import { FailureNotice } from "../ui/Notice"
import { OlderButton } from "../ui/OlderButton"
import { StateBadge } from "../ui/StateBadge"
import { BoardPost } from "./BoardPost"

function OwnPostActions({
	post: { id, title, body },
	classGroupId,
}: {
	post: Announcement
	classGroupId: string
}): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const engine = useEngine()
	const [unsent] = useQueued("announcement", id)
	const remove = useAction(() =>
		engine.queue({
			kind: "announcement",
			payload: { action: "delete", announcementId: id, classGroupId, title, body },
		}),
	)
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
	const pages = usePages("announcements")
	const posts = useQueued("announcement").reduce(
		(list, { payload, createdAt }) => {
			const { announcementId: id, action } = payload
			const held = list.find((post) => post.id === id) ?? {
				id,
				authorId: user.id,
				authorName: user.displayName,
				publishedAt: toInstant(createdAt),
			}
			return withAnnouncement(list, id, action === "delete" ? null : { ...held, ...payload })
		},
		pages.data?.flatMap((page) => page.announcements) ?? [],
	)

	if (posts.length === 0)
		return pages.data ? (
			<Blank icon="megaphone-outline" title={t("board.none")} />
		) : (
			<LoadingOrError source={pages} />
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
			<OlderButton older={pages.older} />
		</>
	)
}
