import { freshPhone } from "../../testing/phone"

let phone
beforeEach(async () => {
	phone = await freshPhone()
})
afterEach(() => jest.restoreAllMocks())

test.each([
	["https://school.example/", false, "https://school.example"],
	["http://school.example", false, null],
	["http://school.example", true, "http://school.example"],
	["", true, null],
])("the address %j, in development: %s, gives %j", (given, isDevelopment, expected) => {
	jest.replaceProperty(globalThis, "__DEV__", isDevelopment)
	jest.replaceProperty(process.env, "EXPO_PUBLIC_SCHOOL_URL", given)
	expect(require("./serverAddress").serverAddress()).toBe(expected)
})

test("NetInfo is pointed at the school's server before anything listens to it", () => {
	require("./network")
	const NetInfo = require("@react-native-community/netinfo")
	expect(NetInfo.configure).toHaveBeenCalledWith(
		expect.objectContaining({ reachabilityUrl: "https://school.example/health" }),
	)
	expect(NetInfo.addEventListener).not.toHaveBeenCalled()
})

test("a server that reports trouble of its own still counts as reachable", async () => {
	require("./network")
	const [{ reachabilityTest }] = require("@react-native-community/netinfo").configure.mock.lastCall
	const verdicts = await Promise.all([200, 503, 502].map((status) => reachabilityTest({ status })))
	expect(verdicts).toEqual([true, true, false])
})

test("a call that gets no answer at all is given up on our own timer", async () => {
	phone.request.mockImplementation(
		({ signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
	)
	const gaveUp = jest.fn()
	require("./ports").phonePorts.transport({ method: "GET", path: "/sync" }).catch(gaveUp)
	await jest.advanceTimersByTimeAsync(10_000)
	expect(gaveUp).not.toHaveBeenCalled()
	await jest.advanceTimersByTimeAsync(5_000)
	expect(gaveUp).toHaveBeenCalled()
})

test("on Android the payer is back at the next foreground, not when the browser's promise ends", async () => {
	jest.replaceProperty(require("react-native").Platform, "OS", "android")
	const isBack = jest.fn()
	require("./checkoutPage").visitCheckoutPage("https://provider.example").then(isBack)
	await jest.advanceTimersByTimeAsync(1000)
	phone.moveTo("background")
	await jest.advanceTimersByTimeAsync(1000)
	expect(isBack).not.toHaveBeenCalled()
	phone.moveTo("active")
	await jest.advanceTimersByTimeAsync(0)
	expect(isBack).toHaveBeenCalled()
})

test.each([
	["granted", ["Jasur · Счёт на оплату: Январь · 4\u00a0500\u00a0000,50\u00a0сум · Срок оплаты: 10 января"]],
	["denied", []],
])("a scripted channel with permission %s shows %j", async (permission, expected) => {
	phone.language = "ru"
	require("../../stores/language").followLanguage()
	const script = [
		{ news: { type: "invoice", title: "Январь", amountTiyin: 450_000_050, dueDate: "2027-01-10" } },
	]
	const channel = {
		onNotification: (listener) => script.forEach(listener),
		permissionState: async () => permission,
	}
	require("../../startup/newsBanners").showNewsAsBanners(channel, () => "Jasur")
	await jest.advanceTimersByTimeAsync(0)
	expect(
		require("expo-notifications").scheduleNotificationAsync.mock.calls.map(
			([{ content }]) => `${content.title}: ${content.body}`,
		),
	).toEqual(expected)
})

test("on Android each new activity is hidden from the switcher under a key that the library has not seen", async () => {
	jest.replaceProperty(require("react-native").Platform, "OS", "android")
	await require("./appSwitcher").hideFromAppSwitcher()
	await require("./appSwitcher").hideFromAppSwitcher()
	expect(new Set(require("expo-screen-capture").preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2)
})

test.each([
	[null, "HIGH"],
	["DEFAULT", "HIGH"],
	["NONE", "NONE"],
])(
	"on Android with the first release's channel at %s, a banner sounds on one at %s",
	async (former, expected) => {
		jest.replaceProperty(require("react-native").Platform, "OS", "android")
		const system = require("expo-notifications")
		system.getNotificationChannelAsync.mockResolvedValue(
			former && { importance: system.AndroidImportance[former] },
		)
		await require("./banners").showBanner({ title: "Jasur", body: "5", item: { userId: "a", id: "b" } })

		const [channelId, { importance }] = system.setNotificationChannelAsync.mock.lastCall
		expect(importance).toBe(system.AndroidImportance[expected])
		expect(system.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId })
		expect(system.deleteNotificationChannelAsync.mock.calls).toEqual(former ? [["school"]] : [])
		const [{ handleNotification }] = system.setNotificationHandler.mock.lastCall
		expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true })
	},
)
