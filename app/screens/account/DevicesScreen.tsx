import type { ReactElement } from "react"
import { DeviceRow } from "../../components/account/DeviceRow"
import { SignOutButton } from "../../components/account/SignOutButton"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Hint } from "../../components/ui/AppText"
import { Badge } from "../../components/ui/Badge"
import { LoadingOrError } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { ConfirmButton } from "../../components/ui/Dialog"
import { FailureNotice } from "../../components/ui/Notice"
import { useAccount, useDevices } from "../../hooks/school/account"
import { useWords } from "../../hooks/ui/useWords"

export function DevicesScreen(): ReactElement {
	const { t } = useWords()
	const { deviceId } = useAccount()
	const { revoke, ...list } = useDevices()
	return (
		<Screen header={<DetailHeader title={t("devices.title")} />}>
			<Hint centered>{t("devices.help")}</Hint>
			{list.data ? (
				<RowsCard>
					{list.data.map((device) => (
						<DeviceRow key={device.id} device={device}>
							{device.id === deviceId ? (
								<Badge tone="good" icon="checkmark" label={t("devices.thisOne")} />
							) : (
								<ConfirmButton
									look="soft"
									label={t("devices.signOutOne")}
									text={t("devices.signOutOneEffect", { name: device.name })}
									onPress={() => revoke.run(device.id)}
								/>
							)}
						</DeviceRow>
					))}
				</RowsCard>
			) : (
				<LoadingOrError query={list} />
			)}
			<FailureNotice failure={revoke.failure} />
			<SignOutButton reach="everywhere" />
		</Screen>
	)
}
