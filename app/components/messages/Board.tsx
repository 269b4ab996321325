import { toInstant, type Announcement } from "@school-diary/core"
import type { ReactElement } from "react"
import { useCanWrite, useReplica, useUser } from "../../hooks/useAccount"
import { useAction } from "../../hooks/useAction"
import { usePages } from "../../hooks/useOnline"
import { useRouter } from "../../hooks/useRouter"
import { useQueued } from "../../hooks/useUnsent"
import { useWords } from "../../hooks/useWords"
import { withAnnouncement } from "../../services/sync/deliveries"
import { Awaited, Blank } from "../ui/Blank"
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
	const replica = useReplica()
	const [unsent] = useQueued("announcement", id)
	const remove = useAction(() =>
		replica.queue({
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
			<Awaited source={pages} />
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
