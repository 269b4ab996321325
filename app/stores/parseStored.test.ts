import { freshPhone } from "../testing/phone"
import { launch, quit, shows, unlock } from "../testing/screens"

const storage = () => require("@react-native-async-storage/async-storage")
const unsentKeys = async () => (await storage().getAllKeys()).filter((key) => /\/(outbox|draft)\//.test(key))

afterEach(quit)

test("a setting that cannot be read takes its default, and the others stay", async () => {
	await freshPhone()
	await storage().setItem("sd1/settings", '{"language": "xx", "theme": "dark", "textScale": 40}')
	await launch()
	expect(require("./settings").useSettings.getState()).toEqual({
		language: null,
		theme: "dark",
		textScale: 1,
	})
})

test.each(["{", '{"accounts": 5}'])(
	"the session %s leads to Sign-in, and unsent work stays",
	async (text) => {
		await freshPhone()
		const unsent = await unsentKeys()
		await storage().setItem("sd1/session", text)
		await launch()
		expect(shows("Sign in")).toBe(true)
		expect(unsent).not.toEqual([])
		expect(await unsentKeys()).toEqual(unsent)
	},
)

test("a passcode that cannot be read opens nothing", async () => {
	const { keychain } = await freshPhone()
	keychain.set("sd1.passcode", "{}")
	await launch()
	expect([shows("Sign in"), keychain.size]).toEqual([true, 0])
})

test("tokens that cannot be read leave the saved data open, and ask for a sign-in", async () => {
	const { keychain } = await freshPhone()
	keychain.set("sd1.tokens", "{")
	await launch()
	await unlock()
	expect([shows("Today"), shows("Sign in again")]).toEqual([true, true])
})
