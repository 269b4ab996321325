import type { Announcement } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { dotted } from "../../helpers/format"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column } from "../ui/Flex"
import { LinkedText } from "../ui/LinkedText"

export function BoardPost({ post, children }: { post: Announcement; children?: ReactNode }): ReactElement {
	const { t, format } = useWords()
	return (
		<Card>
			<Column gap="hair">
				<AppText size="section" bold>
					{post.title}
				</AppText>
				<Hint>{dotted(post.authorName ?? t("messages.office"), format.moment(post.publishedAt))}</Hint>
			</Column>
			<LinkedText>{post.body}</LinkedText>
			{children}
		</Card>
	)
}
