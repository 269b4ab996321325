import type { ReactElement } from "react"
import { useUser } from "../../hooks/school/account"
import { useBoard } from "../../hooks/school/announcements"
import { useWords } from "../../hooks/ui/useWords"
import { Blank, LoadingOrError } from "../ui/Blank"
import { LongList } from "../ui/LongList"
import { OlderButton } from "../ui/OlderButton"
import { BoardPost } from "./BoardPost"
import { OwnPost } from "./OwnPost"

/** The account's announcements, with a teacher's unsent changes laid over them: all, or those that one class reads. */
export function Board({ classGroupId }: { classGroupId?: string }): ReactElement {
	const { t } = useWords()
	const user = useUser()
	const board = useBoard()
	const posts = (board.data ?? []).filter(
		(post) => !classGroupId || [classGroupId, null].includes(post.classGroupId),
	)

	if (posts.length === 0 && !board.older.hasMore)
		return board.data ? (
			<Blank icon="megaphone-outline" title={t("board.none")} />
		) : (
			<LoadingOrError query={board} />
		)
	return (
		<>
			<LongList rowHeight={160}>
				{posts.map((post) =>
					user.role === "teacher" && post.authorId !== null && post.classGroupId !== null ? (
						<OwnPost key={post.id} post={post} classGroupId={post.classGroupId} />
					) : (
						<BoardPost key={post.id} post={post} />
					),
				)}
			</LongList>
			<OlderButton older={board.older} />
		</>
	)
}
