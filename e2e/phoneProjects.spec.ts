import { execFileSync } from "node:child_process"
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import plist from "@expo/plist"
import { expect, test } from "@playwright/test"
import configPlugins from "expo/config-plugins.js"

// The projects that `expo prebuild` writes, read as files. No platform SDK is needed.
const ROOT = join(import.meta.dirname, "..")
const ANDROID = "android/app/src/main"
let copy

const run = (tool, ...words) =>
	execFileSync(join(ROOT, "node_modules/.bin", tool), words, {
		cwd: copy,
		encoding: "utf8",
		stdio: "pipe",
		env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	})
const autolinking = (command, platform) =>
	JSON.parse(run("expo-modules-autolinking", command, "--platform", platform, "--json"))
const readXml = (...path) => configPlugins.XML.readXMLAsync({ path: join(...path) })
const readPlist = (name) => plist.default.parse(readFileSync(join(copy, "ios/SchoolDiary", name), "utf8"))

test.beforeAll(() => {
	copy = mkdtempSync(join(tmpdir(), "phone-projects-"))
	for (const name of ["app.json", "package.json", "assets", "locales/native", "plugins"])
		cpSync(join(ROOT, "app", name), join(copy, name), { recursive: true })
	symlinkSync(join(ROOT, "node_modules"), join(copy, "node_modules"))
	run("expo", "prebuild", "--no-install")
})
test.afterAll(() => rmSync(copy, { recursive: true }))

test("the iOS app has a scene manifest, without which iOS 27 ends it at launch", () => {
	expect(readPlist("Info.plist").UIApplicationSceneManifest).toMatchObject({
		UIApplicationSupportsMultipleScenes: false,
		UISceneConfigurations: {
			UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
		},
	})
})

test("the iOS app asks only for Face ID and background work, and claims no entitlement", () => {
	const info = readPlist("Info.plist")
	expect(Object.keys(info).filter((key) => key.endsWith("UsageDescription"))).toEqual([
		"NSFaceIDUsageDescription",
	])
	expect(info.UIBackgroundModes).toEqual(["fetch", "processing"])
	expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
	expect(Object.keys(readPlist("SchoolDiary.entitlements"))).toEqual([])
})

test("the Android app and its linked packages ask for exactly these permissions", async () => {
	const folders = [
		join(copy, "android/app"),
		...autolinking("resolve", "android").modules.flatMap(({ projects }) =>
			projects.map(({ sourceDir }) => sourceDir),
		),
		...Object.values(autolinking("react-native-config", "android").dependencies).map(
			({ platforms }) => platforms.android.sourceDir,
		),
	]
	const paths = folders.map((folder) => join(folder, "src/main/AndroidManifest.xml")).filter(existsSync)
	const manifests = await Promise.all(paths.map((path) => readXml(path)))
	const asked = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []).map(({ $ }) => $)
	const kept = new Set(asked.map((permission) => permission["android:name"]))
	for (const permission of asked)
		if (permission["tools:node"] === "remove") kept.delete(permission["android:name"])

	expect([...kept].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
		"ACCESS_NETWORK_STATE",
		"ACCESS_WIFI_STATE",
		// expo-screen-capture registers a callback as it loads, which Android 14 refuses without this.
		"DETECT_SCREEN_CAPTURE",
		"INTERNET",
		"POST_NOTIFICATIONS",
		"RECEIVE_BOOT_COMPLETED",
		"USE_BIOMETRIC",
		"USE_FINGERPRINT",
		"VIBRATE",
	])
})

test("saved data goes into no backup, and to no new phone", async () => {
	expect(readPlist("Info.plist").RCTAsyncStorageExcludeFromBackup).toBe(true)

	const [{ $: application }] = (await readXml(copy, ANDROID, "AndroidManifest.xml")).manifest.application
	expect(application["android:allowBackup"]).toBe("false")
	const rules = await readXml(
		copy,
		ANDROID,
		"res",
		`${application["android:dataExtractionRules"].slice(1)}.xml`,
	)
	const nothing = [
		{
			exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
				$: { domain, path: "." },
			})),
		},
	]
	expect(rules["data-extraction-rules"]).toEqual({ "cloud-backup": nothing, "device-transfer": nothing })
})

test("the clock that runs through sleep is linked on Android, and not on iOS, where it would not compile", () => {
	const isLinked = (platform) =>
		"react-native-elapsed-realtime-cs" in autolinking("react-native-config", platform).dependencies
	expect([isLinked("android"), isLinked("ios")]).toEqual([true, false])
})
