import { freshPhone } from "../../testing/phone"

afterEach(() => jest.restoreAllMocks())

test.each([
	["android", "samsung", "PHONE", "en", "Samsung phone"],
	["android", "Redmi", "TABLET", "ru", "Планшет Redmi"],
	["android", null, "PHONE", "uz", "Android telefoni"],
	["ios", "Apple", "PHONE", "ru", "iPhone"],
	["ios", "Apple", "TABLET", "en", "iPad"],
])("on %s, a %s %s in %s is called %s", async (system, brand, kind, language, expected) => {
	Object.assign(await freshPhone(), { language })
	const { DeviceType } = jest.requireActual("expo-device")
	jest.doMock("expo-device", () => ({ brand, DeviceType, deviceType: DeviceType[kind] }))
	require("../../stores/language").followLanguage()
	jest.replaceProperty(require("react-native").Platform, "OS", system)
	expect(require("./device").defaultDeviceName()).toBe(expected)
})
