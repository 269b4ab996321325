import type { Device } from "@school-diary/core"
import { useState, type ReactElement } from "react"
import { DeviceNameForm } from "../../components/account/DeviceNameForm"
import { DeviceRow } from "../../components/account/DeviceRow"
import { SignOutButton } from "../../components/account/SignOutButton"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Hint } from "../../components/ui/AppText"
import { Badge } from "../../components/ui/Badge"
import { LoadingOrError } from "../../components/ui/Blank"
import { Card, RowsCard } from "../../components/ui/Card"
import { ConfirmButton } from "../../components/ui/Dialog"
import { IconButton } from "../../components/ui/IconButton"
import { FailureNotice } from "../../components/ui/Notice"
import { useAccount, useDevices } from "../../hooks/school/account"
import { useWords } from "../../hooks/ui/useWords"

interface DeviceCardProps {
	device: Device
	onRenamed: () => void
	onSignOut: () => void
}

function DeviceCard({ device, onRenamed, onSignOut }: DeviceCardProps): ReactElement {
	const { t } = useWords()
	const account = useAccount()
	const [isRenaming, setRenaming] = useState(false)
	const { name } = device
	function close(): void {
		setRenaming(false)
		onRenamed()
	}
	if (isRenaming)
		return (
			<Card>
				<DeviceNameForm account={account} device={device} onClose={close} />
			</Card>
		)
	return (
		<RowsCard>
			<DeviceRow
				device={device}
				end={
					<IconButton
						icon="create-outline"
						label={t("devices.renameOne", { name })}
						onPress={() => setRenaming(true)}
					/>
				}
			>
				{device.id === account.deviceId ? (
					<Badge tone="good" icon="checkmark" label={t("devices.thisOne")} />
				) : (
					<ConfirmButton
						look="soft"
						label={t("devices.signOutOne")}
						text={t("devices.signOutOneEffect", { name })}
						onPress={onSignOut}
					/>
				)}
			</DeviceRow>
		</RowsCard>
	)
}

export function DevicesScreen(): ReactElement {
	const { t } = useWords()
	const { revoke, ...list } = useDevices()
	return (
		<Screen header={<DetailHeader title={t("devices.title")} />}>
			<Hint centered>{t("devices.help")}</Hint>
			{list.data?.map((device) => (
				<DeviceCard
					key={device.id}
					device={device}
					onRenamed={list.retry}
					onSignOut={() => revoke.run(device.id)}
				/>
			)) ?? <LoadingOrError query={list} />}
			<FailureNotice failure={revoke.failure} />
			<SignOutButton reach="everywhere" />
		</Screen>
	)
}
