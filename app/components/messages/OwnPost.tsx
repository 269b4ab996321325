import type { ReactElement } from "react"
import { useCanWrite } from "../../hooks/school/account"
import {
	useDeleteAnnouncement,
	useUnsentChange,
	type ShownAnnouncement,
} from "../../hooks/school/announcements"
import { useClassName } from "../../hooks/school/classes"
import type { UnsentItem } from "../../hooks/school/unsent"
import { useAction } from "../../hooks/ui/useAction"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { UnsentActions } from "../shell/UnsentActions"
import { Button } from "../ui/Button"
import { ConfirmButton } from "../ui/Dialog"
import { Row } from "../ui/Flex"
import { FailureNotice, Notice } from "../ui/Notice"
import { StateBadge } from "../ui/StateBadge"
import { BoardPost, OtherVersion } from "./BoardPost"
import { DraftMark } from "./Drafts"

function UnsentChange({ postId, unsent }: { postId: string; unsent: UnsentItem }): ReactElement {
	const { t } = useWords()
	const change = useUnsentChange(postId)
	const isRefused = unsent.state === "failed"
	if (isRefused && change && change.action !== "create")
		return (
			<>
				{change.action === "edit" ? (
					<OtherVersion label={t("board.yourEdit")} text={change} />
				) : (
					<Notice tone="caution" text={t("board.notDeleted")} />
				)}
				<UnsentActions item={unsent} discardLabel={t("board.keep")} />
			</>
		)
	return (
		<>
			<Row>
				<StateBadge state={unsent.state} />
			</Row>
			{isRefused && <UnsentActions item={unsent} />}
		</>
	)
}

/** A post of the teacher's homeroom class, which they may change. */
export function OwnPost({
	post,
	classGroupId,
}: {
	post: ShownAnnouncement
	classGroupId: string
}): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const canWrite = useCanWrite()
	const { id, title, body, unsent } = post
	const remove = useAction(useDeleteAnnouncement(classGroupId))
	return (
		<BoardPost post={post} audience={useClassName(classGroupId)}>
			{unsent && <UnsentChange postId={id} unsent={unsent} />}
			<DraftMark id={id} />
			<FailureNotice failure={remove.failure} />
			{canWrite && unsent?.state !== "failed" && (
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
						onPress={() => remove.run(post)}
					/>
				</Row>
			)}
		</BoardPost>
	)
}
