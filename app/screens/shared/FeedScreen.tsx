import { NOTIFICATION_TYPES, type FeedItem } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { AppText, Hint } from "../../components/ui/AppText"
import { Badge } from "../../components/ui/Badge"
import { Blank, LoadingOrError } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { Choices } from "../../components/ui/Choices"
import { Row } from "../../components/ui/Flex"
import { ListRow } from "../../components/ui/ListRow"
import { OlderButton } from "../../components/ui/OlderButton"
import { destinationOf, wordNews } from "../../helpers/news"
import { useUser } from "../../hooks/school/account"
import { useNow } from "../../hooks/school/calendar"
import { useFeed, useReadFeed } from "../../hooks/school/feed"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

const ICONS = {
	homework: "book-outline",
	substitution: "swap-horizontal",
	announcement: "megaphone-outline",
	invoice: "wallet-outline",
	message: "chatbubble-outline",
} as const

function FeedRow({ item, today, isNew }: { item: FeedItem; today: string; isNew: boolean }): ReactElement {
	const { t, format } = useWords()
	const navigation = useRouter()
	const { role } = useUser()
	const { title, body } = wordNews(item.news, t, format)
	return (
		<ListRow
			icon={ICONS[item.type]}
			title={title}
			onPress={() => navigation.navigate(...destinationOf(item, role))}
		>
			<AppText size="small">{body}</AppText>
			<Row wrap>
				<Hint size="badge">{format.moment(item.createdAt, today)}</Hint>
				{isNew && <Badge tone="brand" label={t("feed.new")} />}
			</Row>
		</ListRow>
	)
}

function FeedList({ type, isNew }: { type: string; isNew: (item: FeedItem) => boolean }): ReactElement {
	const { t } = useWords()
	const { today } = useNow()
	const feed = useFeed(type)
	const items = feed.data
	if (!items) return <LoadingOrError query={feed} />
	if (items.length === 0) return <Blank icon="notifications-outline" title={t("feed.none")} />
	return (
		<>
			<RowsCard rowHeight={100}>
				{items.map((item) => (
					<FeedRow key={item.id} item={item} today={today} isNew={isNew(item)} />
				))}
			</RowsCard>
			<OlderButton older={feed.older} />
		</>
	)
}

export function FeedScreen(): ReactElement {
	const { t } = useWords()
	const [type, setType] = useState("")
	const isNew = useReadFeed()

	const options = [
		{ value: "", label: t("feed.all") },
		...NOTIFICATION_TYPES.map((value) => ({ value, label: t(`feed.${value}`) })),
	]
	return (
		<Screen header={<DetailHeader title={t("feed.title")} />}>
			<Choices label={t("feed.title")} options={options} chosen={type} onChoose={setType} />
			<FeedList key={type} type={type} isNew={isNew} />
		</Screen>
	)
}
