import { useState, type ReactElement } from "react"
import { DeviceNameForm } from "../../components/account/DeviceNameForm"
import { PasscodeChoice } from "../../components/account/PasscodeChoice"
import { WelcomePage } from "../../components/account/WelcomePage"
import { RowsCard } from "../../components/ui/Card"
import { IconButton } from "../../components/ui/IconButton"
import { ListRow } from "../../components/ui/ListRow"
import { useWords } from "../../hooks/ui/useWords"
import { useSession, type Account } from "../../stores/session"

/** It also offers to name the device, which takes no step from whoever does not want to. */
export function FirstPasscodeScreen({ account }: { account: Account }): ReactElement {
	const { t } = useWords()
	const name = useSession((session) => session.device?.name ?? "")
	const [isRenaming, setRenaming] = useState(false)
	return (
		<WelcomePage>
			{isRenaming ? (
				<DeviceNameForm
					account={account}
					device={{ id: account.deviceId, name }}
					onClose={() => setRenaming(false)}
				/>
			) : (
				<>
					<PasscodeChoice />
					<RowsCard>
						<ListRow
							title={name}
							detail={t("devices.nameHelp")}
							end={
								<IconButton
									icon="create-outline"
									label={t("devices.renameOne", { name })}
									onPress={() => setRenaming(true)}
								/>
							}
						/>
					</RowsCard>
				</>
			)}
		</WelcomePage>
	)
}
