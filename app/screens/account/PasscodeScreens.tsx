import { useState, type ReactElement, type ReactNode } from "react"
import { DeviceNameForm } from "../../components/account/DeviceNameForm"
import { PasscodeCheck } from "../../components/account/PasscodeCheck"
import { PasscodeChoice } from "../../components/account/PasscodeChoice"
import { WelcomePage } from "../../components/account/WelcomePage"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Card, RowsCard } from "../../components/ui/Card"
import { IconButton } from "../../components/ui/IconButton"
import { ListRow } from "../../components/ui/ListRow"
import { useRouter } from "../../hooks/ui/useRouter"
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

/** A screen that asks for the passcode before it shows its content. */
export function BehindPasscode({ title, children }: { title: string; children: ReactNode }): ReactElement {
	const [hasPassed, setPassed] = useState(false)
	return (
		<Screen header={<DetailHeader title={title} />}>
			<Card>{hasPassed ? children : <PasscodeCheck onPassed={() => setPassed(true)} />}</Card>
		</Screen>
	)
}

export function ChangePasscodeScreen(): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	return (
		<BehindPasscode title={t("passcode.change")}>
			<PasscodeChoice onDone={() => navigation.goBack()} />
		</BehindPasscode>
	)
}
