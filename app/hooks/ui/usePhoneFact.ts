import useSWR from "swr"
import { bannerPermission } from "../../services/phone/banners"
import { hasBiometrics } from "../../services/phone/biometrics"

export { useInstallState } from "../../services/phone/installState"

// Both can change in the phone's settings, and SWR asks again each time that the app comes to the front.

export function useHasBiometrics(): boolean {
	return useSWR("phone/biometrics", hasBiometrics).data ?? false
}

export function useAreBannersDenied(): boolean {
	return useSWR("phone/banners", bannerPermission).data === "denied"
}
