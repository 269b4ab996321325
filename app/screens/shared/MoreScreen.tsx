import type { ReactElement } from "react"
import { TabHeader } from "../../components/shell/Headers"
import { InstallHint } from "../../components/shell/InstallHint"
import { Screen } from "../../components/shell/Screen"
import { RowsCard } from "../../components/ui/Card"
import { Count } from "../../components/ui/Count"
import { ListRow } from "../../components/ui/ListRow"
import { useUser } from "../../hooks/school/account"
import { useInvoices } from "../../hooks/school/tuition"
import { useUnsentCount } from "../../hooks/school/unsent"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"

export function MoreScreen(): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const isFamily = useUser().role === "student"
	const unpaid = useInvoices().data?.invoices.filter((invoice) => invoice.status !== "paid") ?? []
	return (
		<Screen header={<TabHeader title={t("tab.More")} />}>
			<RowsCard>
				{isFamily && (
					<ListRow
						icon="wallet-outline"
						title={t("tuition.title")}
						end={<Count value={unpaid.length} />}
						onPress={() => navigation.navigate("Tuition", {})}
					/>
				)}
				<ListRow
					icon="megaphone-outline"
					title={t("board.title")}
					onPress={() => navigation.navigate("Board")}
				/>
				<ListRow
					icon="cloud-upload-outline"
					title={t("unsent.title")}
					end={<Count value={useUnsentCount()} />}
					onPress={() => navigation.navigate("Unsent")}
				/>
				<ListRow
					icon="settings-outline"
					title={t("settings.title")}
					onPress={() => navigation.navigate("Settings")}
				/>
			</RowsCard>
			<InstallHint />
		</Screen>
	)
}
