import { SECOND } from "@school-diary/core"
import { isRunningInExpoGo } from "expo"
import { getElapsedRealtime } from "react-native-elapsed-realtime-cs"

/**
 * Android's `elapsedRealtime`, which runs through sleep; `performance.now` and expo-device's uptime do not.
 * The library's iOS half does not compile under the New Architecture, so package.json leaves it unlinked.
 */
export function steadyNow(): number {
	return isRunningInExpoGo() ? performance.now() : getElapsedRealtime() * SECOND
}
