import { freshPhone } from "./testing/phone"

let phone, library

beforeEach(async () => {
	phone = await freshPhone()
	library = require("@testing-library/react-native/pure")
})
afterEach(() => {
	library.cleanup()
	jest.clearAllTimers()
})

const wait = (ms = 100) => library.act(() => jest.advanceTimersByTimeAsync(ms))
const moveTo = (state) => library.act(async () => phone.moveTo(state))
const shows = (text) => library.screen.queryAllByText(text).length > 0
const isOpen = () => shows("Made-up Teacher")

async function launch() {
	library.render(require("react").createElement(require("./App").App))
	await wait()
}

async function unlock() {
	library.fireEvent.changeText(library.screen.getByLabelText("Enter your passcode"), "2580")
	await wait()
}

test("settings, a queued log and a draft stored in format 1 open whole", async () => {
	await launch()
	await unlock()
	for (const text of ["Unsent work", "Open"]) {
		library.fireEvent.press(library.screen.getAllByText(text)[0])
		await wait()
	}
	expect(["Topic", "Homework"].map((label) => library.screen.getByLabelText(label).props.value)).toEqual([
		"Queued topic",
		"Drafted homework",
	])
	expect(require("./stores/settings").useSettings.getState()).toMatchObject({ theme: "dark", textScale: 1.1 })
})

test("the face prompt, which makes the app inactive, is asked once; 4:59 away stays open and 5:01 locks", async () => {
	let answer
	phone.promptFace.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)))
	await launch()
	await moveTo("inactive")
	await library.act(async () => answer({ success: true }))
	await moveTo("active")
	expect([isOpen(), phone.promptFace.mock.calls.length]).toEqual([true, 1])

	for (const [seconds, staysOpen] of [
		[299, true],
		[301, false],
	]) {
		await moveTo("background")
		await wait(seconds * 1000)
		await moveTo("active")
		expect(isOpen()).toBe(staysOpen)
	}
})

test("setting the clock back while away locks the app", async () => {
	await launch()
	await unlock()
	await moveTo("background")
	jest.setSystemTime(Date.now() - 60_000)
	await moveTo("active")
	expect(isOpen()).toBe(false)
})

test.each([
	["never settles", () => new Promise(() => undefined)],
	["is refused", async () => ({ success: false })],
	["throws", () => Promise.reject(new Error("No sensor"))],
])("when the biometric prompt %s, no try is counted and the passcode unlocks", async (_name, prompt) => {
	phone.promptFace.mockImplementation(prompt)
	await launch()
	expect([isOpen(), JSON.parse(phone.keychain.get("sd1.passcode")).wrongTries]).toEqual([false, 0])
	await unlock()
	expect(isOpen()).toBe(true)
})

test("after a reinstall the keychain's leftovers are cleared, and Sign-in shows", async () => {
	await phone.storage.clear()
	await launch()
	expect([shows("Username"), phone.keychain.size]).toEqual([true, 0])
})

test("one secure-store read that throws leaves the teacher signed in, with the outbox whole", async () => {
	phone.readKeychain.mockRejectedValueOnce(new Error("The keystore is busy"))
	await launch()
	await unlock()
	expect([isOpen(), shows("Unsent work"), shows("Sign in again")]).toEqual([true, true, false])
})

test("a secure store that keeps failing erases nothing, and the app opens once it answers", async () => {
	const working = phone.readKeychain
	phone.readKeychain = () => Promise.reject(new Error("The keystore is locked"))
	await launch()
	phone.readKeychain = working
	library.fireEvent.press(library.screen.getByText("Try again"))
	await wait()
	await unlock()
	expect([isOpen(), shows("Sign in again")]).toEqual([true, false])
})

test("the background task sends the outbox with no screen open", async () => {
	const log = {
		version: 1,
		topic: "Queued topic",
		topicEditedAt: null,
		homework: null,
		homeworkEditedAt: null,
		entries: [],
	}
	phone.request.mockImplementation(async ({ method }) => ({
		status: method === "PUT" ? 200 : 503,
		data: { ...log, roster: [], leftOut: [], otherDeviceVersion: 0 },
	}))
	require("./index")
	expect(await phone.backgroundTask()).toBe(1)
	expect(phone.request).toHaveBeenCalledWith(
		expect.objectContaining({ method: "PUT", data: expect.objectContaining({ topic: "Queued topic" }) }),
	)
	expect((await phone.storage.getAllKeys()).filter((key) => key.includes("/outbox/"))).toEqual([])
})
