import { setImmediate } from "node:timers/promises"
import { DAY, MINUTE, SECOND } from "@school-diary/core"
import { expect, test } from "vitest"
import { PasswordThrottle } from "./throttle"

/** The throttle with a hash that costs nothing, for counts in the thousands. credentials.test.ts has the real one. */
function startThrottle() {
	const state = { now: Date.UTC(2027, 0, 18), hashing: 0, mostAtOnce: 0, hashed: 0 }
	const throttle = new PasswordThrottle(
		() => state.now,
		async (stored, typed) => {
			state.hashed++
			state.mostAtOnce = Math.max(state.mostAtOnce, ++state.hashing)
			await setImmediate()
			state.hashing--
			return stored === typed
		},
	)
	/** True, false, or the seconds to wait. */
	const attempt = (account, password, rest = {}) =>
		throttle
			.check({ account, password, passwordHash: "right", address: "192.0.2.1", isKnown: false, ...rest })
			.catch((refusal) => refusal.extra.retryAfter)
	return { state, attempt }
}

const together = (length, each) => Promise.all(Array.from({ length }, (_, index) => each(index)))
const howMany = (answers, answer) => answers.filter((one) => one === answer).length

test("waits double up to 15 minutes, asking during one does not lengthen it, and a quiet day clears them", async () => {
	const { state, attempt } = startThrottle()
	await together(4, () => attempt("t", "guess"))
	for (const wait of [30, 60, 120, 240, 480, 900, 900]) {
		expect(await attempt("t", "guess")).toBe(false)
		expect(await together(2, () => attempt("t", "guess"))).toEqual([wait, wait])
		state.now += wait * SECOND
	}
	state.now += DAY
	expect(howMany(await together(9, () => attempt("t", "guess")), false)).toBe(5)
})

test("three addresses that guess for a week never keep the owner out at a fourth", async () => {
	const { state, attempt } = startThrottle()
	for (const end = state.now + 7 * DAY; state.now < end; state.now += 5 * MINUTE)
		await together(3, (index) => attempt("t", "guess", { address: `192.0.2.${index}` }))
	expect(state.hashed).toBeGreaterThan(2000)
	expect(await attempt("t", "right", { address: "192.0.2.9" })).toBe(true)
})

test("many addresses get 30 guesses at a username, then one every two minutes; its known installation gets in", async () => {
	const { state, attempt } = startThrottle()
	const spread = () => together(200, (index) => attempt("t", "guess", { address: `192.0.2.${index}` }))
	expect(howMany(await spread(), false)).toBe(30)
	expect(await attempt("t", "right", { installationId: "own", isKnown: true })).toBe(true)
	expect(await attempt("t", "right", { address: "198.51.100.1" })).toBe(120)
	state.now += 2 * MINUTE
	expect(howMany(await spread(), false)).toBe(1)
})

test("one device that tries 1,500 usernames is stopped, and its neighbours still sign in", async () => {
	const { state, attempt } = startThrottle()
	await together(1500, (index) => attempt(`s${index}`, "guess"))
	expect(state.hashed).toBe(500)
	expect(await attempt("s1", "right", { installationId: "new phone" })).toBe(true)
})

test("made-up installations are stopped by their address, which holds back no other and no known one", async () => {
	const { state, attempt } = startThrottle()
	await together(1500, (index) => attempt(`s${index}`, "guess", { installationId: `made up ${index}` }))
	expect(state.hashed).toBe(1000)
	expect(await attempt("s1", "right", { installationId: "own", isKnown: true })).toBe(true)
	expect(await attempt("s2", "right", { address: "198.51.100.1" })).toBe(true)
	expect(await attempt("s3", "right")).toBe(5)
	state.now += 5 * SECOND
	expect(await attempt("s3", "right")).toBe(true)
})

test("signing in to one's own account wins back no guesses at others", async () => {
	const { attempt } = startThrottle()
	const answers = []
	for (let index = 0; index < 600; index++) {
		answers.push(await attempt(`s${index}`, "guess"))
		await attempt("own", "right")
	}
	expect(howMany(answers, false)).toBe(500)
})

test("1,500 families behind one address get in within half an hour, each after two typos and half after a wrong username", async () => {
	const { state, attempt } = startThrottle()
	for (let minute = 0; minute < 30; minute++, state.now += MINUTE) {
		const answers = await together(50, async (seat) => {
			const [account, phone] = [`s${minute}.${seat}`, { installationId: `${minute}.${seat}` }]
			if (seat % 2) await attempt(`${account}x`, "right", { ...phone, passwordHash: undefined })
			await attempt(account, "rihgt", phone)
			await attempt(account, "Right", phone)
			return attempt(account, "right", phone)
		})
		expect(howMany(answers, true)).toBe(50)
	}
})

test("a whole school may sign in at one instant, with a worker thread always left free", async () => {
	const { state, attempt } = startThrottle()
	const answers = await together(1600, (index) => attempt(`s${index}`, "right", { isKnown: index >= 1500 }))
	expect(howMany(answers, true)).toBe(1600)
	expect(state.mostAtOnce).toBeLessThan(4)
})

test.each([
	["a known installation", { isKnown: true }],
	["another address", { address: "198.51.100.1" }],
	["the same address", {}],
])("a sign-in from %s passes a flood that came before it", async (_name, caller) => {
	const { state, attempt } = startThrottle()
	const flood = together(1500, (index) => attempt(`s${index}`, "guess"))
	expect(await attempt("t", "right", { installationId: "own", ...caller })).toBe(true)
	expect(state.hashed).toBeLessThan(10)
	await flood
})
