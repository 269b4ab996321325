import { modelName } from "expo-device"
import { Platform } from "react-native"

/** The model, and not the name that its owner gave it. */
export function deviceName(): string {
	return modelName ?? Platform.OS
}
