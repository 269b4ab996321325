import { acceptMessages, freshPhone } from "./testing/phone"
import { act, launch, quit, shows, tap, unlock, wait } from "./testing/screens"

let phone

beforeEach(async () => {
	phone = await freshPhone()
	const passcode = JSON.parse(phone.keychain.get("sd1.passcode"))
	phone.keychain.set("sd1.passcode", JSON.stringify({ ...passcode, biometricEnabled: true }))
})
afterEach(quit)

const moveTo = (state) => act(async () => phone.moveTo(state))
const isOpen = () => shows("Rahimova Dilnoza")

test("the face prompt, which makes the app inactive, is asked once; 4:59 away stays open and 5:01 locks", async () => {
	let answer
	phone.promptFace.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)))
	await launch()
	await moveTo("inactive")
	await act(async () => answer({ success: true }))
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
	await tap("Try again")
	await unlock()
	expect([isOpen(), shows("Sign in again")]).toEqual([true, false])
})

test("the background task sends the outbox with no screen open", async () => {
	const sent = acceptMessages()
	require("./index")
	expect(await phone.backgroundTask()).toBe(1)
	expect(phone.request).toHaveBeenCalledWith(
		expect.objectContaining({
			method: "PUT",
			data: expect.objectContaining({
				edits: expect.arrayContaining([expect.objectContaining({ value: "Queued topic" })]),
			}),
		}),
	)
	expect(sent).toEqual(["Queued message"])
	const outbox = (await phone.storage.getAllKeys()).filter((key) => key.includes("/outbox/"))
	expect(String(await phone.storage.multiGet(outbox))).not.toContain("Queued message")
})
