import { useEffect, useState, type ReactElement } from "react"
import { Keyboard, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { Logo } from "../components/account/Logo"
import { themedStyles } from "../hooks/ui/useTheme"
import { useIsInFront } from "../hooks/ui/useVisibility"
import { LockScreen } from "../screens/account/LockScreen"
import { FirstPasscodeScreen } from "../screens/account/PasscodeScreens"
import { SignInScreen } from "../screens/account/SignInScreens"
import { lock, useLock } from "../stores/lock"
import { currentAccount, useSession, type Account } from "../stores/session"
import { AccountNavigator } from "./AccountNavigator"

/** Decides what stands in front: Sign-in, the choice of a passcode, the lock, or an account's screens. */
export function Gate(): ReactElement {
	const styles = useStyles()
	const account = useSession(currentAccount)
	const hasPasscode = useLock((state) => state.passcode !== null)
	const isLocked = useLock((state) => state.isLocked)
	const isInFront = useIsInFront()
	const [readOnly, setReadOnly] = useState<Account>()

	// A field behind the lock must not go on taking keys.
	useEffect(
		() => useLock.subscribe((state, before) => state.isLocked && !before.isLocked && Keyboard.dismiss()),
		[],
	)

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
			<>
				{/* Hidden, not removed, so that unlocking returns to the same place. */}
				<View testID={isLocked ? "locked" : "unlocked"} style={isLocked ? styles.hidden : styles.ground}>
					<AccountNavigator key={account.user.id} account={account} />
				</View>
				{isLocked && <LockScreen />}
			</>
		)
	}

	return (
		<SafeAreaView edges={["left", "right"]} style={styles.ground}>
			{front()}
			{!isInFront && (
				<View style={styles.cover} testID="cover">
					<Logo />
				</View>
			)}
		</SafeAreaView>
	)
}

const useStyles = themedStyles((palette) => ({
	ground: { flex: 1, backgroundColor: palette.canvas },
	hidden: { display: "none" },
	cover: { position: "absolute", inset: 0, justifyContent: "center", backgroundColor: palette.canvas },
}))
