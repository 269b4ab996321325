import { useIsFocused } from "@react-navigation/native"
import { createContext, use, useSyncExternalStore } from "react"
import { AppState, Keyboard } from "react-native"

/** True in the screens that the lock covers, and false on the lock's own. */
export const IsUnderLock = createContext(false)

function onAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener("change", onChange)
	return () => subscription.remove()
}

export function useIsInFront(): boolean {
	return useSyncExternalStore(
		onAppState,
		() => AppState.currentState !== "background" && AppState.currentState !== "inactive",
	)
}

/** Whether this screen can be seen: the app is in front, and no lock covers it. */
export function useIsUncovered(): boolean {
	const isLocked = use(IsUnderLock)
	return useIsInFront() && !isLocked
}

export function useIsOnScreen(): boolean {
	const isFocused = useIsFocused()
	return useIsUncovered() && isFocused
}

function onKeyboard(onChange: () => void): () => void {
	const subscriptions = [
		Keyboard.addListener("keyboardDidShow", onChange),
		Keyboard.addListener("keyboardDidHide", onChange),
	]
	return () => subscriptions.forEach((subscription) => subscription.remove())
}

export function useIsKeyboardOpen(): boolean {
	return useSyncExternalStore(onKeyboard, () => Keyboard.isVisible())
}
