import { AppState } from "react-native"

/** Returns what stops the listening. */
export function onForeground(listener: () => void): () => void {
	const subscription = AppState.addEventListener("change", (state) => {
		if (state === "active") listener()
	})
	return () => subscription.remove()
}
