import type { Announcement, AnnouncementText } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { dotted } from "../../helpers/format"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column } from "../ui/Flex"
import { LinkedText } from "../ui/LinkedText"
import { Notice } from "../ui/Notice"

interface BoardPostProps {
	post: Announcement
	/** The class that it is for, where the reader may have several. */
	audience?: string
	children?: ReactNode
}

export function BoardPost({ post, audience, children }: BoardPostProps): ReactElement {
	const { t, format } = useWords()
	return (
		<Card>
			<Column gap="hair">
				<AppText size="section" bold>
					{post.title}
				</AppText>
				<Hint>
					{dotted(audience, post.authorName ?? t("messages.office"), format.moment(post.publishedAt))}
				</Hint>
			</Column>
			<LinkedText>{post.body}</LinkedText>
			{children}
		</Card>
	)
}

/** Another text of the post, to compare with the one on screen. */
export function OtherVersion({ label, text }: { label: string; text: AnnouncementText }): ReactElement {
	return (
		<Notice tone="caution" text={label}>
			<AppText bold>{text.title}</AppText>
			<LinkedText>{text.body}</LinkedText>
		</Notice>
	)
}
