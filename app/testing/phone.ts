import stored from "./storedByFormat1.json"

const asTexts = (values) => Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])

/** An offline phone with a signed-in teacher, a queued log and a draft. Its passcode is 2580. The app is not loaded yet. */
export async function freshPhone() {
	jest.resetModules()
	jest.useFakeTimers({ now: Date.parse("2027-01-18T04:00:00Z"), advanceTimers: true })
	const keychain = new Map(asTexts(stored.keychain))
	const phone = (globalThis.phone = {
		language: "en",
		keychain,
		readKeychain: jest.fn(async (key) => keychain.get(key) ?? null),
		promptFace: jest.fn(() => new Promise(() => undefined)),
		request: jest.fn(() => Promise.reject(new Error("No network"))),
	})
	globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }))
	await require("@react-native-async-storage/async-storage").multiSet(asTexts(stored.storage))

	const { AppState } = require("react-native")
	const listeners = new Set()
	AppState.currentState = "active"
	AppState.addEventListener = (_event, listener) =>
		listeners.add(listener) && { remove: () => listeners.delete(listener) }
	phone.moveTo = (state) => {
		AppState.currentState = state
		for (const listener of [...listeners]) listener(state)
	}
	return phone
}
