import type { Device } from "@school-diary/core"
import type { ReactElement } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { RowsCard } from "../ui/Card"
import { ConfirmButton } from "../ui/Dialog"
import { Column } from "../ui/Flex"
import { Notice } from "../ui/Notice"
import { DeviceRow } from "./DeviceRow"

interface DeviceLimitProps {
	devices: Device[]
	isBusy: boolean
	onSignOut: (deviceId: string) => void
	onCancel: () => void
}

/** The devices that hold the account's slots. Choosing one asks before it gives way to this one. */
export function DeviceLimit({ devices, isBusy, onSignOut, onCancel }: DeviceLimitProps): ReactElement {
	const { t } = useWords()
	return (
		<Column gap="gutter">
			<Notice tone="caution" text={t("error.device_limit")}>
				<AppText size="small">{t("signIn.limitHelp")}</AppText>
			</Notice>
			<RowsCard>
				{devices.map((device) => (
					<DeviceRow key={device.id} device={device}>
						<ConfirmButton
							look="soft"
							label={t("devices.signOutOne")}
							text={t("devices.signOutOneEffect", { name: device.name })}
							disabled={isBusy}
							onPress={() => onSignOut(device.id)}
						/>
					</DeviceRow>
				))}
			</RowsCard>
			<Button look="bare" label={t("common.cancel")} onPress={onCancel} />
		</Column>
	)
}
