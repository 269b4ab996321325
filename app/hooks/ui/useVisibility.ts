import { useIsFocused } from "@react-navigation/native"
import { okSchema } from "@school-diary/core"
import { useEffect, useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { useStore } from "zustand"
import { logUnlessExpected } from "../../services/phone/errorLog"
import { useLock } from "../../stores/lock"
import { useEngine } from "../school/account"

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

/** Whether the account's screens can be seen: the app is in front and unlocked. */
export function useIsUncovered(): boolean {
	const isLocked = useLock((state) => state.isLocked)
	return useIsInFront() && !isLocked
}

export function useIsOnScreen(): boolean {
	const isFocused = useIsFocused()
	return useIsUncovered() && isFocused
}

/** Tells the server that what is on screen has been read, now or once the network is back. */
export function useReadReceipt(path: string, seq: number | undefined): void {
	const { connection } = useEngine()
	const isOffline = useStore(connection.store, (state) => state.isOffline)
	const isOnScreen = useIsOnScreen()
	useEffect(() => {
		if (isOnScreen && !isOffline && seq !== undefined)
			connection.ask({ method: "POST", path, body: { seq } }, okSchema).catch(logUnlessExpected)
	}, [connection, isOffline, isOnScreen, path, seq])
}
