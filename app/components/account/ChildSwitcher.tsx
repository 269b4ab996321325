import type { ReactElement } from "react"
import { dotted } from "../../helpers/format"
import { useAccount, useUserOf } from "../../hooks/school/account"
import { useUnreadMessageCountOf } from "../../hooks/school/messages"
import { useNewMarkCountOf } from "../../hooks/school/news"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { changeSession, useSession, type Account } from "../../stores/session"
import { Badge } from "../ui/Badge"
import { Button } from "../ui/Button"
import { RowsCard } from "../ui/Card"
import { Dialog } from "../ui/Dialog"
import { Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"

interface ChildSwitcherProps {
	onClose: () => void
}

function ChildRow({ account, onClose }: ChildSwitcherProps & { account: Account }): ReactElement {
	const { t } = useWords()
	const user = useUserOf(account)
	const isShown = useAccount() === account
	const marks = useNewMarkCountOf([account])
	const unread = useUnreadMessageCountOf([account])
	function show(): void {
		onClose()
		void changeSession({ currentId: user.id })
	}
	return (
		<ListRow
			title={user.displayName}
			detail={dotted(user.className, account.status !== "active" && t("signIn.again"))}
			end={isShown && <Icon name="checkmark-circle" />}
			onPress={show}
		>
			{marks + unread > 0 && (
				<Row wrap gap="hair">
					{marks > 0 && <Badge tone="brand" label={t("whatsNew.count", { total: marks })} />}
					{unread > 0 && <Badge tone="brand" label={t("whatsNew.unread", { total: unread })} />}
				</Row>
			)}
		</ListRow>
	)
}

export function ChildSwitcher({ onClose }: ChildSwitcherProps): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const accounts = useSession((session) => session.accounts)
	function add(): void {
		onClose()
		navigation.navigate("AddAccount")
	}
	return (
		<Dialog title={t("children.switch")} onClose={onClose}>
			<RowsCard>
				{accounts.map((account) => (
					<ChildRow key={account.user.id} account={account} onClose={onClose} />
				))}
			</RowsCard>
			<Button look="soft" icon="person-add-outline" label={t("children.add")} onPress={add} />
		</Dialog>
	)
}
