import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture"
import { Platform } from "react-native"
import { newId } from "./ports"

/**
 * Call it each time the app's root mounts. Android hides an app from its switcher only by forbidding screenshots
 * of one activity. The library skips a key that it has seen, even for a new activity, so each call has its own.
 */
export function hideFromAppSwitcher(): Promise<void> {
	return Platform.OS === "ios" ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync(newId())
}
