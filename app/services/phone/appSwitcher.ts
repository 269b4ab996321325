import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture"
import { Platform } from "react-native"

/** Android hides an app from its switcher only by forbidding screenshots of it too. */
export function hideFromAppSwitcher(): Promise<void> {
	return Platform.OS === "ios" ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync()
}
