// Stand-ins for the phone's own parts. What they hold is global, so it outlasts a relaunch of the app's modules.
process.env.EXPO_PUBLIC_SCHOOL_URL = "https://school.example"

jest.mock(
	"@react-native-async-storage/async-storage",
	() =>
		(globalThis.phone.storage ??= require("@react-native-async-storage/async-storage/jest/async-storage-mock")),
)
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default)
jest.mock("expo-font", () => ({
	...jest.requireActual("expo-font"),
	useFonts: () => [true],
	isLoaded: () => true,
}))
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes) }))
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: globalThis.phone.language }] }))
jest.mock("expo-screen-capture", () => ({
	enableAppSwitcherProtectionAsync: jest.fn(),
	preventScreenCaptureAsync: jest.fn(),
}))
jest.mock("expo-web-browser", () => ({ openBrowserAsync: async () => ({ type: "dismiss" }) }))
jest.mock("expo-task-manager", () => ({
	defineTask: (_name, task) => (globalThis.phone.backgroundTask = task),
}))
jest.mock("expo-background-task", () => ({
	registerTaskAsync: async () => undefined,
	BackgroundTaskResult: { Success: 1, Failed: 2 },
}))
jest.mock("axios", () => ({ request: (request) => globalThis.phone.request(request) }))

jest.mock("expo-secure-store", () => ({
	getItemAsync: (key) => globalThis.phone.readKeychain(key),
	setItemAsync: async (key, value) => void globalThis.phone.keychain.set(key, value),
	deleteItemAsync: async (key) => void globalThis.phone.keychain.delete(key),
}))

jest.mock("expo-local-authentication", () => ({
	hasHardwareAsync: async () => true,
	isEnrolledAsync: async () => true,
	authenticateAsync: () => globalThis.phone.promptFace(),
}))

jest.mock("expo-notifications", () => ({
	AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
	getNotificationChannelAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	deleteNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn(),
	getLastNotificationResponse: () => null,
	getPermissionsAsync: async () => ({ status: "granted" }),
	scheduleNotificationAsync: jest.fn(),
}))
