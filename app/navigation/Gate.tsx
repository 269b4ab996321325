import { useState, type ReactElement } from "react"
import { SafeAreaView } from "react-native-safe-area-context"
import { LoadingOrError } from "../components/ui/Blank"
import { OwnReads } from "../hooks/school/account"
import { themedStyles } from "../hooks/ui/useTheme"
import { FirstPasscodeScreen } from "../screens/account/FirstPasscodeScreen"
import { RevokedScreen, SignInScreen } from "../screens/account/SignInScreens"
import { lock, useLock } from "../stores/lock"
import { currentAccount, useSession, type Account } from "../stores/session"
import { SwitcherCover, UnderLock } from "./Covers"
import { useAccountScreens } from "./useAccountScreens"

/** Decides what stands in front: Sign-in, the choice of a passcode, the lock, or an account's screens. */
export function Gate(): ReactElement {
	const styles = useStyles()
	const account = useSession(currentAccount)
	const hasPasscode = useLock((state) => state.passcode !== null)
	const [readOnly, setReadOnly] = useState<Account>()
	const screens = useAccountScreens()

	function readSavedData(): void {
		lock()
		setReadOnly(account)
	}

	function front(): ReactElement {
		if (!account) return <SignInScreen />
		if (!hasPasscode) return <FirstPasscodeScreen account={account} />
		if (account.status === "revoked" && readOnly !== account)
			return <RevokedScreen key={account.user.id} account={account} onReadSaved={readSavedData} />
		return (
			<UnderLock>
				<OwnReads key={account.user.id}>
					{screens.data ? (
						<screens.data.AccountNavigator account={account} />
					) : (
						<LoadingOrError query={screens} />
					)}
				</OwnReads>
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
