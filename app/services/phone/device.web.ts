import { parse } from "bowser"
import { t } from "i18next"

export function defaultDeviceName(): string {
	const { browser, os, platform } = parse(navigator.userAgent || "unknown")
	// An iPad's browser says that it is a Mac's, but no Mac has a touch screen.
	const mac = navigator.maxTouchPoints > 1 ? "iPad" : "Mac"
	const system = os.name === "macOS" ? mac : os.name === "iOS" ? platform.model : os.name
	const name = browser.name?.replace(/ for Android$/, "") || t("devices.browser")
	return system ? t("devices.browserOn", { browser: name, system }) : name
}
