import { useState, type ReactElement } from "react"
import { SafeAreaView } from "react-native-safe-area-context"
import { themedStyles } from "../hooks/ui/useTheme"
import { FirstPasscodeScreen } from "../screens/account/PasscodeScreens"
import { SignInScreen } from "../screens/account/SignInScreens"
import { lock, useLock } from "../stores/lock"
import { currentAccount, useSession, type Account } from "../stores/session"
import { AccountNavigator } from "./AccountNavigator"
import { SwitcherCover, UnderLock } from "./Covers"

/** Decides what stands in front: Sign-in, the choice of a passcode, the lock, or an account's screens. */
export function Gate(): ReactElement {
	const styles = useStyles()
	const account = useSession(currentAccount)
	const hasPasscode = useLock((state) => state.passcode !== null)
	const [readOnly, setReadOnly] = useState<Account>()

	function readSavedData(): void {
		lock()
		setReadOnly(account)
	}

	function front(): ReactElement {
		if (!account) return <SignInScreen />
		if (!hasPasscode) return <FirstPasscodeScreen />
		if (account.status === "revoked" && readOnly !== account)
			return <SignInScreen onReadSaved={readSavedData} />
		return (
			<UnderLock>
				<AccountNavigator key={account.user.id} account={account} />
			</UnderLock>
		)
	}

	return (
		<SafeAreaView edges={["left", "right"]} style={styles.ground}>
			{front()}
			<SwitcherCover />
		</SafeAreaView>
	)
}

const useStyles = themedStyles((palette) => ({
	ground: { flex: 1, backgroundColor: palette.canvas },
}))
