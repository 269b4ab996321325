import { useEffect, type PropsWithChildren, type ReactElement } from "react"
import { Keyboard, View } from "react-native"
import { Logo } from "../components/account/Logo"
import { themedStyles } from "../hooks/ui/useTheme"
import { useIsInFront } from "../hooks/ui/useVisibility"
import { LockScreen } from "../screens/account/LockScreen"
import { useLock } from "../stores/lock"

/** Keeps its screens under the lock, so that unlocking returns to the same place. */
export function UnderLock({ children }: PropsWithChildren): ReactElement {
	const styles = useStyles()
	const isLocked = useLock((state) => state.isLocked)

	// A field behind the lock must not go on taking keys.
	useEffect(
		() => useLock.subscribe((state, before) => state.isLocked && !before.isLocked && Keyboard.dismiss()),
		[],
	)

	return (
		<>
			<View testID={isLocked ? "locked" : "unlocked"} style={isLocked ? styles.hidden : styles.ground}>
				{children}
			</View>
			{isLocked && <LockScreen />}
		</>
	)
}

/** What the phone's app switcher pictures in place of the diary. */
export function SwitcherCover(): ReactElement | null {
	const styles = useStyles()
	if (useIsInFront()) return null
	return (
		<View style={styles.cover} testID="cover">
			<Logo />
		</View>
	)
}

const useStyles = themedStyles((palette) => ({
	ground: { flex: 1, backgroundColor: palette.canvas },
	hidden: { display: "none" },
	cover: { position: "absolute", inset: 0, justifyContent: "center", backgroundColor: palette.canvas },
}))
