import { useState, type ReactElement, type ReactNode } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { briefName, dotted, givenName } from "../../helpers/format"
import { SPACE } from "../../helpers/theme"
import { useAccount, useUser } from "../../hooks/school/account"
import { useUnreadFeedCount } from "../../hooks/school/feed"
import { useUnreadMessageCountOf } from "../../hooks/school/messages"
import { useNewMarkCountOf } from "../../hooks/school/news"
import { useRouter } from "../../hooks/ui/useRouter"
import { useTextZoom } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { useSession } from "../../stores/session"
import { ChildSwitcher } from "../account/ChildSwitcher"
import { AppText, Hint } from "../ui/AppText"
import { Count } from "../ui/Count"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { IconButton } from "../ui/IconButton"
import { Initial } from "../ui/Initial"
import { Tappable } from "../ui/Tappable"

/** At the usual text size, what the longest title needs between an initial and two buttons. */
const ROOMY_WIDTH = 270

interface HeaderProps {
	title: string
	action?: ReactNode
}

/** For the header of the family's home tab, where a parent meets its count as the app opens. */
export function NewsButton(): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const count = useNewMarkCountOf([useAccount()])
	return (
		<IconButton
			icon="sparkles-outline"
			label={t("whatsNew.title")}
			count={count}
			onPress={() => navigation.navigate("News")}
		/>
	)
}

/** A tab's title over whose account it is. For a family, a tap on it switches child. */
export function TabHeader({ title, action }: HeaderProps): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const user = useUser()
	const [isSwitching, setSwitching] = useState(false)
	const unread = useUnreadFeedCount()
	const isFamily = user.role === "student"
	const name = isFamily ? givenName(user.displayName) : briefName(user.displayName)
	const others = useSession((session) => session.accounts).filter((account) => account.user.id !== user.id)
	const ofOthers = useNewMarkCountOf(others) + useUnreadMessageCountOf(others)
	const isCramped = useWindowDimensions().width < ROOMY_WIDTH * useTextZoom()

	const heading = (
		<Column fill>
			<AppText role="heading" size={isCramped ? "section" : "title"} bold color="brand">
				{title}
			</AppText>
			<Row gap="hair">
				<Hint>{dotted(name, user.className)}</Hint>
				{isFamily && <Icon name="chevron-down" size={16} color="inkSoft" />}
			</Row>
		</Column>
	)
	return (
		<Row gap="hair" style={[styles.bar, styles.tab]}>
			{isFamily ? (
				<Tappable
					aria-label={dotted(
						title,
						user.displayName,
						t("children.switch"),
						ofOthers > 0 && t("whatsNew.others", { total: ofOthers }),
					)}
					onPress={() => setSwitching(true)}
					style={styles.switcher}
				>
					<Column style={styles.initial}>
						<Initial name={name} />
						<Count value={ofOthers} style={styles.ofOthers} />
					</Column>
					{heading}
				</Tappable>
			) : (
				heading
			)}
			{action}
			<IconButton
				icon="notifications-outline"
				label={t("feed.title")}
				count={unread}
				onPress={() => navigation.navigate("Feed")}
			/>
			{isSwitching && <ChildSwitcher onClose={() => setSwitching(false)} />}
		</Row>
	)
}

/** A way back, and a title. A family also sees which child it is about. */
export function DetailHeader({ title, subtitle, action }: HeaderProps & { subtitle?: string }): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const user = useUser()
	const line = dotted(user.role === "student" && briefName(user.displayName), subtitle)
	return (
		<Row gap="hair" style={styles.bar}>
			<IconButton icon="chevron-back" label={t("common.back")} onPress={() => navigation.goBack()} />
			<Column fill>
				<AppText role="heading" size="section" bold>
					{title}
				</AppText>
				{line !== "" && <Hint>{line}</Hint>}
			</Column>
			{action}
		</Row>
	)
}

const styles = StyleSheet.create({
	bar: { minHeight: 66, paddingVertical: SPACE.tight, paddingRight: SPACE.tight },
	tab: { paddingLeft: SPACE.gutter },
	initial: { position: "relative" },
	ofOthers: { position: "absolute", top: -SPACE.tight, right: -SPACE.tight },
	switcher: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.snug },
})
