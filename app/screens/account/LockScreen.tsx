import type { TFunction } from "i18next"
import { useEffect, useState, type ReactElement } from "react"
import { PasscodeCheck } from "../../components/account/PasscodeCheck"
import { WelcomePage } from "../../components/account/WelcomePage"
import { Hint } from "../../components/ui/AppText"
import { Button } from "../../components/ui/Button"
import { Notice } from "../../components/ui/Notice"
import { useWords } from "../../hooks/ui/useWords"
import { checkBiometrics } from "../../services/phone/biometrics"
import { changePasscode, unlock, useLock } from "../../stores/lock"
import { useSession } from "../../stores/session"
import { signOutEveryAccount } from "../../stores/signIn"

/** Nothing waits for the prompt, so the passcode works even if it never answers. */
async function promptBiometrics(t: TFunction): Promise<void> {
	if (!(await checkBiometrics(t("passcode.unlock"), t("passcode.usePasscode")))) return
	unlock()
	await changePasscode({ wrongTries: 0 })
}

export function LockScreen(): ReactElement {
	const { t } = useWords()
	const usesBiometrics = useLock((state) => state.passcode?.biometricEnabled)
	const isShared = useSession((session) => session.accounts.length > 1)
	const [hasForgotten, setForgotten] = useState(false)

	useEffect(() => {
		if (usesBiometrics) void promptBiometrics(t)
	}, [t, usesBiometrics])

	return (
		<WelcomePage>
			<PasscodeCheck onPassed={unlock} />
			{isShared && <Hint centered>{t("passcode.shared")}</Hint>}
			{usesBiometrics && (
				<Button
					look="soft"
					icon="finger-print"
					label={t("passcode.biometrics")}
					onPress={() => void promptBiometrics(t)}
				/>
			)}
			<Button look="bare" label={t("passcode.forgot")} onPress={() => setForgotten(!hasForgotten)} />
			{hasForgotten && (
				<Notice tone="caution" text={t("passcode.forgotHelp")}>
					<Button label={t("signOut.here")} onPress={() => void signOutEveryAccount()} />
				</Notice>
			)}
		</WelcomePage>
	)
}
