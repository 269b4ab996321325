import { VIEW_FORMAT } from "@school-diary/core"
import { freshPhone } from "./testing/phone"
import { act, launch, quit, screen, shows, tap, unlock, wait } from "./testing/screens"

const MINUTE = 60_000
let phone

beforeEach(async () => {
	phone = await freshPhone()
})
afterEach(() => {
	quit()
	jest.restoreAllMocks()
})

const moveTo = (state) => act(async () => phone.moveTo(state))
const isOpen = () => shows("Rahimova Dilnoza")

/** A server with nothing new, whose clock goes on while the phone's two stand still. */
function startServer() {
	const server = { isReachable: true, ahead: 0, answers: 0 }
	phone.request.mockImplementation(async ({ url }) => {
		const cursor = /\/sync\?since=(.*)/.exec(url)?.[1]
		if (!server.isReachable || cursor === undefined) throw new Error("No network")
		const key = (await phone.storage.getAllKeys()).find((stored) => stored.endsWith("/sync/epoch"))
		const epoch = JSON.parse(await phone.storage.getItem(key))
		const serverTime = new Date(Date.now() + server.ahead).toISOString()
		server.answers++
		return {
			status: 200,
			data: { views: {}, format: VIEW_FORMAT, gone: [], keep: null, cursor, epoch, more: false, serverTime },
		}
	})
	return server
}

async function openAndLeave() {
	await launch()
	await unlock()
	await moveTo("background")
}

async function comeBack() {
	await moveTo("active")
	await wait()
}

describe("time away", () => {
	test("setting the clock back while away locks the app", async () => {
		await launch()
		await unlock()
		await moveTo("background")
		jest.setSystemTime(Date.now() - 60_000)
		await moveTo("active")
		expect(isOpen()).toBe(false)
	})

	test.each([
		[4.9, true],
		[5.2, false],
		[600, false],
	])(
		"after %d minutes asleep, with the clock put back to when it was left, the app is open: %s",
		async (minutes, expected) => {
			const server = startServer()
			await openAndLeave()
			server.ahead += minutes * MINUTE
			await comeBack()
			expect(isOpen()).toBe(expected)
		},
	)

	test("a return with no network stays open, and locks once the server tells how long it was", async () => {
		const server = startServer()
		await openAndLeave()
		Object.assign(server, { isReachable: false, ahead: 60 * MINUTE })
		await comeBack()
		expect(isOpen()).toBe(true)
		server.isReachable = true
		await wait(MINUTE)
		expect(isOpen()).toBe(false)
		await unlock()
		await wait(6 * MINUTE)
		expect(isOpen()).toBe(true)
	})

	test("a sync in the background does not excuse the time before it", async () => {
		const server = startServer()
		await openAndLeave()
		server.ahead += 60 * MINUTE
		await act(require("./startup/startUp").syncInBackground)
		server.isReachable = false
		await comeBack()
		expect(isOpen()).toBe(false)
	})

	test("an app opened with no network goes by the server's clock as it last knew it", async () => {
		const server = Object.assign(startServer(), { isReachable: false })
		await openAndLeave()
		Object.assign(server, { isReachable: true, ahead: 60 * MINUTE })
		await comeBack()
		expect(isOpen()).toBe(false)
	})

	test("short breaks in a long offline lesson do not add up, on a phone whose clock is a day slow", async () => {
		const server = Object.assign(startServer(), { ahead: 24 * 60 * MINUTE })
		await launch()
		await unlock()
		server.isReachable = false
		for (const minutes of [4, 4]) {
			await moveTo("background")
			await wait(minutes * MINUTE)
			await comeBack()
			await wait(6 * MINUTE)
		}
		Object.assign(server, { isReachable: true, answers: 0 })
		await comeBack()
		expect([isOpen(), server.answers > 0]).toEqual([true, true])
	})

	test.each([
		[299, true],
		[301, false],
	])(
		"Android counts %d seconds asleep with no network and the clock put back; open: %s",
		async (seconds, expected) => {
			let sinceBoot = 5000
			jest.doMock("react-native-elapsed-realtime-cs", () => ({ getElapsedRealtime: () => sinceBoot }))
			jest.doMock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }))
			const { steadyNow } = require("./services/phone/steadyClock.android")
			jest.spyOn(require("./services/phone/steadyClock"), "steadyNow").mockImplementation(steadyNow)
			await openAndLeave()
			sinceBoot += seconds
			jest.setSystemTime(Date.now() + 298_000)
			await comeBack()
			expect(isOpen()).toBe(expected)
		},
	)
})

describe("under the lock", () => {
	const lock = () => act(async () => require("./stores/lock").lock())

	test("the screens keep their native views, and can be neither seen, heard nor touched", async () => {
		await launch()
		const { props } = screen().getByTestId("locked", { includeHiddenElements: true })
		const style = require("react-native").StyleSheet.flatten(props.style)
		expect([style.display, style.opacity, style.pointerEvents]).toEqual([undefined, 0, "none"])
		expect(props).toMatchObject({ collapsable: false, "aria-hidden": true })
	})

	test("Android's Back leaves the app and closes no screen, and works again after unlocking", async () => {
		const { BackHandler, Platform } = require("react-native")
		const handlers = new Set()
		jest.spyOn(BackHandler, "exitApp")
		jest
			.spyOn(BackHandler, "addEventListener")
			.mockImplementation(
				(_event, handler) => handlers.add(handler) && { remove: () => handlers.delete(handler) },
			)
		const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()))
		await launch()
		await unlock()
		await tap("More", "Settings")
		jest.replaceProperty(Platform, "OS", "android")

		await lock()
		await pressBack()
		await unlock()
		expect([shows(/^Text size/), BackHandler.exitApp.mock.calls.length]).toEqual([true, 1])
		await pressBack()
		expect([shows(/^Text size/), BackHandler.exitApp.mock.calls.length]).toEqual([false, 1])
	})
})
