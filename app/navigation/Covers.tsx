import { useDeferredValue, useEffect, type PropsWithChildren, type ReactElement } from "react"
import { BackHandler, Keyboard, Platform, View } from "react-native"
import { Logo } from "../components/account/Logo"
import { themedStyles } from "../hooks/ui/useTheme"
import { IsUnderLock, useIsInFront } from "../hooks/ui/useVisibility"
import { LockScreen } from "../screens/account/LockScreen"
import { useLock } from "../stores/lock"

function leaveApp(): boolean {
	BackHandler.exitApp()
	return true
}

/** While the app is locked its screens stay in place, unseen, unheard and out of reach. */
export function UnderLock({ children }: PropsWithChildren): ReactElement {
	const styles = useStyles()
	const isLocked = useLock((state) => state.isLocked)
	// The lock shows first, and the screens are drawn while the user types.
	const screens = useDeferredValue(true, !isLocked) && children

	// A field behind the lock must not go on taking keys.
	useEffect(
		() => useLock.subscribe((state, before) => state.isLocked && !before.isLocked && Keyboard.dismiss()),
		[],
	)
	// Android asks the newest handler first, so this one is added again after any navigator that mounts below.
	useEffect(() => {
		if (!isLocked || Platform.OS !== "android") return
		const subscription = BackHandler.addEventListener("hardwareBackPress", leaveApp)
		return () => subscription.remove()
	}, [screens, isLocked])

	return (
		<View style={styles.ground}>
			<View
				testID={isLocked ? "locked" : "unlocked"}
				// Otherwise it would become a native view only on locking, and the screens would be moved into it.
				collapsable={false}
				aria-hidden={isLocked}
				style={[styles.ground, isLocked && styles.hidden]}
			>
				<IsUnderLock value={isLocked}>{screens}</IsUnderLock>
			</View>
			{isLocked && (
				<View style={styles.cover}>
					<LockScreen />
				</View>
			)}
		</View>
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
	// Under `display: none` a phone destroys the views, with their gestures and scroll positions, and a browser their layout.
	hidden: {
		...Platform.select<object>({
			web: { visibility: "hidden" },
			default: { opacity: 0, pointerEvents: "none" },
		}),
	},
	cover: { position: "absolute", inset: 0, justifyContent: "center", backgroundColor: palette.canvas },
}))
