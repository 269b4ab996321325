import family from "./release-0.1.0/family.json"
import teacher from "./release-0.1.0/teacher.json"

/** An offline phone as release 0.1.0 left it, with unsent work. The app is not loaded yet. */
export async function freshPhone(owner = "teacher") {
	const stored = { teacher, family }[owner]
	const keychain = new Map(Object.entries(stored.keychain))
	const phone = (globalThis.phone = {
		language: "en",
		keychain,
		consoleErrors: [],
		readKeychain: jest.fn(async (key) => keychain.get(key) ?? null),
		promptFace: jest.fn(() => new Promise(() => undefined)),
		request: jest.fn(() => Promise.reject(new Error("No network"))),
	})
	console.error = (...said) => void phone.consoleErrors.push(said.join(" "))
	globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }))
	restart(Date.parse("2027-01-18T04:00:00Z"))
	await require("@react-native-async-storage/async-storage").multiSet(Object.entries(stored.storage))
	return phone
}

/** Forgets the app's modules and timers, as a kill does. */
export function restart(now = Date.now()) {
	jest.resetModules()
	// The testing library resets the fake clock as it loads, so it loads first.
	require("@testing-library/react-native/pure")
	jest.useFakeTimers({ now, advanceTimers: true })

	const { AppState, Dimensions } = require("react-native")
	Dimensions.set({ window: { ...Dimensions.get("window"), width: 360, height: 740 } })
	const listeners = new Set()
	AppState.currentState = "active"
	AppState.addEventListener = (_event, listener) =>
		listeners.add(listener) && { remove: () => listeners.delete(listener) }
	globalThis.phone.moveTo = (state) => {
		AppState.currentState = state
		for (const listener of [...listeners]) listener(state)
	}
}

/** Lets messages through to the server, and nothing else. Returns the list that their texts arrive in. */
export function acceptMessages() {
	const arrived = []
	globalThis.phone.request.mockImplementation(async ({ method, url, data }) => {
		const threadId = /threads\/(.+)\/messages$/.exec(url)?.[1]
		if (method !== "POST" || !threadId) throw new Error("No network")
		const seq = 100 + arrived.push(data.body)
		return {
			status: 200,
			data: { ...data, id: data.clientId, seq, threadId, authorId: null, sentAt: new Date().toISOString() },
		}
	})
	return arrived
}
