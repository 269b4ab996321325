import * as LocalAuthentication from "expo-local-authentication"
import { logError } from "./errorLog"

export async function hasBiometrics(): Promise<boolean> {
	return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync()
}

/** The phone does the checking, and tells only whether it passed. Its own PIN is no way in. */
export async function checkBiometrics(promptMessage: string, cancelLabel: string): Promise<boolean> {
	const options = { promptMessage, cancelLabel, disableDeviceFallback: true, fallbackLabel: "" }
	return LocalAuthentication.authenticateAsync(options).then(
		({ success }) => success,
		(error: unknown) => logError(error).then(() => false),
	)
}
