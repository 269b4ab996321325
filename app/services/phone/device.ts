import { brand, deviceType, DeviceType } from "expo-device"
import { t } from "i18next"
import { Platform } from "react-native"

/** What a family calls such a device. Android's model is a code like SM-A155F, so the brand stands for it. */
export function defaultDeviceName(): string {
	const isTablet = deviceType === DeviceType.TABLET
	if (Platform.OS === "ios") return isTablet ? "iPad" : "iPhone"
	const maker = brand || "Android"
	return t(isTablet ? "devices.tablet" : "devices.phone", {
		brand: maker.charAt(0).toUpperCase() + maker.slice(1),
	})
}
