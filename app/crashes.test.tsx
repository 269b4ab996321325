import { acceptMessages, freshPhone } from "./testing/phone"
import { act, launch, missing, quit, shows, tap, tapBeside, typedIn, unlock, wait } from "./testing/screens"

const CRASHED = "Something went wrong"

let phone
beforeEach(async () => {
	phone = await freshPhone()
})
afterEach(quit)

/** Makes a component throw as it draws, until the returned function mends it. */
function breakComponent(path) {
	const name = path.split("/").at(-1)
	const Working = require(path)[name]
	let isBroken = true
	require(path)[name] = function Broken(props) {
		if (isBroken) throw new Error(`${name} broke`)
		return require("react").createElement(Working, props)
	}
	return () => (isBroken = false)
}

const open = () => launch().then(unlock)
const errorLog = () => require("./services/phone/errorLog")
const stored = async () =>
	JSON.parse((await phone.storage.getItem("sd1/errors")) ?? "[]").map(({ message }) => message)

test("a crash in a tab leaves the other tabs working, is logged, and can be tried again", async () => {
	const mend = breakComponent("./screens/teacher/WeekScreen")
	await open()
	await tap("Week")
	expect([shows(CRASHED), await stored()]).toEqual([true, ["Error: WeekScreen broke"]])
	await tap("Classes")
	expect([shows(CRASHED), shows(/^My class/)]).toEqual([false, true])
	mend()
	await tap("Week", "Try again")
	expect([shows(CRASHED), shows(/^Tuesday/)]).toEqual([false, true])
})

test("a crash in the log offers the way back, and its draft is whole afterwards", async () => {
	const mend = breakComponent("./screens/teacher/LogScreen")
	await open()
	await tap(/^Lesson 1/)
	expect(shows(CRASHED)).toBe(true)
	mend()
	await tap("Back", /^Lesson 1/)
	expect(typedIn("Homework")).toBe("Drafted homework")
})

test("unsent work can be reached when the screen that leads to it crashes", async () => {
	breakComponent("./screens/shared/MoreScreen")
	await open()
	await tap("More", "Unsent work")
	expect(shows("Queued message")).toBe(true)
})

test.each(["navigation/Gate", "components/shell/Presentation"])(
	"after a crash outside any screen, in %s, unsent work still goes out",
	async (name) => {
		const mend = breakComponent(`./${name}`)
		await launch()
		const sent = acceptMessages()
		await act(async () => phone.moveTo("active"))
		await wait()
		expect([shows(CRASHED), sent]).toEqual([true, ["Queued message"]])
		mend()
		await tap("Try again")
		expect(shows("Enter your passcode")).toBe(true)
	},
)

test("an error outlasts a relaunch, and is seen, shared and cleared from Settings", async () => {
	await errorLog().logError(new Error("Earlier"))
	quit()
	void errorLog().logError(new Error("Before the log was read"))
	const share = jest.spyOn(require("react-native").Share, "share").mockResolvedValue({})
	await open()
	await tap("More", "Settings", "Error log", "Share")
	expect(missing("Error: Earlier", "Error: Before the log was read")).toEqual([])
	expect(share.mock.calls[0][0].message).toMatch(/2027-01-18T\S+ Error: Earlier\nat .*crashes\.test/)
	await tap("Clear")
	await tapBeside(/will be erased/, "Clear")
	expect([shows("No errors"), await stored()]).toEqual([true, []])
})

test("the log keeps the newest 20, a repeat once, and no token", async () => {
	const [token] = Object.values(JSON.parse(phone.keychain.get("sd1.tokens")))
	for (let count = 0; count < 60; count++) await errorLog().logError(`Fault ${Math.min(count, 30)}`)
	await errorLog().logError(new Error(`Bearer ${token} ${"and more ".repeat(10_000)}`))
	const text = await phone.storage.getItem("sd1/errors")
	expect((await stored()).slice(1)).toEqual(Array.from({ length: 19 }, (_, index) => `Fault ${30 - index}`))
	expect([text.includes(token), text.length < 4000]).toEqual([false, true])
})

test("being offline is not logged, and a failed start is", async () => {
	await open()
	await tap("More", "Settings", "Devices")
	expect([shows("Not downloaded"), await stored()]).toEqual([true, []])
	quit()
	phone.readKeychain = () => Promise.reject(new Error("The keystore is locked"))
	await launch()
	expect(await stored()).toEqual(["Error: The keystore is locked"])
})

test("the last sign-out erases the log", async () => {
	await errorLog().logError(new Error("Aliyev Jasur"))
	await open()
	await tap("More", "Settings", "Sign out")
	await tapBeside(/will be erased/, "Sign out")
	expect([shows("Username"), await stored()]).toEqual([true, []])
})

test("a rejection that nothing caught is logged, and a fatal error is stored before it ends the app", async () => {
	let tracker, storedAtEnd
	globalThis.HermesInternal = { enablePromiseRejectionTracker: (options) => (tracker = options) }
	ErrorUtils.setGlobalHandler(() => (storedAtEnd = stored()))
	require("./index")
	delete globalThis.HermesInternal
	tracker.onUnhandled(1, new Error("Rejected"))
	ErrorUtils.reportFatalError(new Error("Fatal"))
	await wait()
	expect(await storedAtEnd).toEqual(["Error: Fatal", "Error: Rejected"])
})
