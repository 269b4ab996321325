import { devicesSchema, okSchema } from "@school-diary/core"
import type { ReactElement } from "react"
import { DeviceRow } from "../../components/account/DeviceRow"
import { SignOutButton } from "../../components/account/SignOutButton"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Hint } from "../../components/ui/AppText"
import { Badge } from "../../components/ui/Badge"
import { Awaited } from "../../components/ui/Blank"
import { RowsCard } from "../../components/ui/Card"
import { ConfirmButton } from "../../components/ui/Dialog"
import { FailureNotice } from "../../components/ui/Notice"
import { useAccount, useReplica } from "../../hooks/useAccount"
import { useAction } from "../../hooks/useAction"
import { useOnline } from "../../hooks/useOnline"
import { useWords } from "../../hooks/useWords"

export function DevicesScreen(): ReactElement {
	const { t } = useWords()
	const { deviceId } = useAccount()
	const { connection } = useReplica()
	const list = useOnline("/devices", devicesSchema)
	const revoke = useAction((id: string) =>
		connection.ask({ method: "DELETE", path: `/devices/${id}` }, okSchema).then(list.retry),
	)
	return (
		<Screen header={<DetailHeader title={t("devices.title")} />}>
			<Hint centered>{t("devices.help")}</Hint>
			{list.data ? (
				<RowsCard>
					{list.data.devices.map((device) => (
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
				<Awaited source={list} />
			)}
			<FailureNotice failure={revoke.failure} />
			<SignOutButton reach="everywhere" />
		</Screen>
	)
}
