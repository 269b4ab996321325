import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { DAY, SECOND } from "@school-diary/core"
import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { closeSchool, openSchool } from "../../plumbing/context"
import { sampleSchool, scratchFolder } from "../../testing/eachTest"
import { loadTables } from "../../testing/loading"
import { madeUpTable } from "../../wiring/demo/sheets"
import { resetPassword } from "../office/accounts"
import { users } from "../users/tables"
import { hashPassword } from "./passwords"

const SCHOOL_WIFI = "192.0.2.1"
const MOBILE = "198.51.100.7"

/** Signs in through the proxy, which says that the call is `from` an address, or else straight from a `peer`. */
async function signIn(world, username, { from = SCHOOL_WIFI, peer = "127.0.0.1", ...rest } = {}) {
	const password = rest.password ?? world.passwordOf(username)
	const reply = await world.server.inject({
		method: "POST",
		url: "/auth/login",
		remoteAddress: peer,
		headers: { "x-forwarded-for": from },
		payload: { username, password, deviceName: "Phone", platform: "ios", ...rest },
	})
	return { status: reply.statusCode, header: reply.headers["retry-after"], ...reply.json() }
}

async function useUpTries(world, username, callerOf = () => ({})) {
	for (let index = 0; index < 5; index++)
		expect((await signIn(world, username, { password: "guess", ...callerOf(index) })).status).toBe(401)
}

function load({ school }, sheet, ...rows) {
	return loadTables(school, [madeUpTable(sheet, rows)])
}

function change({ school }, username, values) {
	return school.write(() => school.db.update(users).set(values).where(eq(users.username, username)).run())
}

test("a teacher gets in, on their own phone or from another address, while a student guesses whenever the wait ends", async () => {
	const world = await sampleSchool()
	await signIn(world, "t.math", { installationId: "own" })
	await useUpTries(world, "t.math")
	for (const wait of [30, 60, 120]) {
		expect((await signIn(world, "t.math", { installationId: "own" })).status).toBe(200)
		expect(await signIn(world, "t.math")).toMatchObject({ retryAfter: wait, header: String(wait) })
		world.advance(wait * SECOND)
		expect((await signIn(world, "t.math", { password: "guess" })).status).toBe(401)
	}
	expect((await signIn(world, "t.math", { from: MOBILE, installationId: "new" })).status).toBe(200)
})

test("an installation that was signed out answers for its own failures, at any address, and for no others", async () => {
	const world = await sampleSchool()
	await signIn(world, "t.math", { installationId: "stolen" })
	const { token } = await signIn(world, "t.math", { installationId: "own" })
	await world.clientFor(token).post("/auth/logout-all")
	await useUpTries(world, "t.math", () => ({ installationId: "stolen" }))
	expect((await signIn(world, "t.math", { installationId: "stolen", from: MOBILE })).status).toBe(429)
	await useUpTries(world, "t.math")
	expect((await signIn(world, "t.math", { installationId: "own" })).status).toBe(200)
})

test("an installation known to another account, or a made-up one, gets no tries of its own", async () => {
	const world = await sampleSchool()
	await signIn(world, "s0701", { installationId: "student's" })
	await useUpTries(world, "t.math", (index) => ({ installationId: `made up ${index}` }))
	expect((await signIn(world, "t.math", { installationId: "student's" })).status).toBe(429)
})

test("an account knows ten installations: those signed in, then the latest", async () => {
	const world = await sampleSchool()
	await signIn(world, "s0701", { installationId: "own" })
	for (let index = 0; index < 10; index++) {
		world.advance(SECOND)
		const { token, device } = await signIn(world, "s0701", { installationId: `spare ${index}` })
		await world.clientFor(token).delete(`/devices/${device.id}`)
	}
	await useUpTries(world, "s0701")
	for (const [installationId, status] of Object.entries({ "spare 0": 429, "spare 1": 200, own: 200 }))
		expect((await signIn(world, "s0701", { installationId })).status).toBe(status)
})

test("a reset made beside the running server clears the count", async () => {
	const file = join(scratchFolder(), "school.sqlite")
	const world = await sampleSchool({ file })
	await useUpTries(world, "t.math")
	const office = openSchool(file, { clock: world.school.clock })
	const { password } = await resetPassword(office, "t.math")
	await closeSchool(office)
	expect((await signIn(world, "t.math", { password })).status).toBe(200)
})

test("failures under a clock that was a year fast cost the usual wait", async () => {
	const world = await sampleSchool()
	world.advance(365 * DAY)
	await useUpTries(world, "s0701")
	world.advance(-365 * DAY)
	expect((await signIn(world, "s0701")).retryAfter).toBe(30)
	world.advance(30 * SECOND)
	expect((await signIn(world, "s0701")).status).toBe(200)
})

test.each([
	["a forged header that the proxy adds to", (index) => ({ from: `203.0.113.${index}, ${MOBILE}` })],
	["a forged header with no proxy", (index) => ({ from: `203.0.113.${index}`, peer: MOBILE })],
	["another address of one IPv6 prefix", (index) => ({ from: `2001:db8:0:ab0${index}::${index + 1}` })],
	["IPv4 written as IPv6", (index) => ({ from: index % 2 ? MOBILE : `::ffff:${MOBILE}` })],
	["another port", (index) => ({ from: `${index % 2 ? MOBILE : `[::ffff:${MOBILE}]`}:500${index}` })],
	["a header that is no address", (index) => ({ from: `nowhere${index}` })],
])("%s gives no fresh tries", async (_name, callerOf) => {
	const world = await sampleSchool()
	await useUpTries(world, "s0701", callerOf)
	expect((await signIn(world, "s0701", callerOf(5))).code).toBe("too_many_attempts")
	expect((await signIn(world, "s0701", { from: "2001:db8:0:ac00::1" })).status).toBe(200)
})

test("an unknown username is made to wait like a known one, however either is typed", async () => {
	const world = await sampleSchool()
	await change(world, "s0701", { username: "o‘rinov.b" })
	async function answersTo(ending) {
		const answers = []
		for (const start of ["o‘", "O'", " o`", "oʻ", "o’", "\u200eoʼ"])
			answers.push(await signIn(world, start + ending, { password: "guess" }))
		return answers
	}
	const known = await answersTo("rinov.b")
	expect(known.map((answer) => answer.status)).toEqual([401, 401, 401, 401, 401, 429])
	expect(await answersTo("nobody")).toEqual(known)
})

test.each(["o‘rinov.b", "o'rinov.b"])("%s signs in with any apostrophe", async (username) => {
	const world = await sampleSchool()
	await change(world, "s0701", { username })
	const rest = { password: world.passwordOf("s0701"), installationId: "own" }
	for (const apostrophe of "'`´‘’ʻʼ")
		expect((await signIn(world, `O${apostrophe}rinov.b `, rest)).user.username).toBe(username)
	expect((await signIn(world, "orinov.b", rest)).status).toBe(401)
})

test("two stored usernames that differ by an apostrophe each open their own account", async () => {
	const world = await sampleSchool()
	const twins = Object.entries({ s0701: "o‘rinov.b", s0702: "o'rinov.b" })
	for (const [old, username] of twins) await change(world, old, { username })
	for (const [old, username] of twins)
		expect((await signIn(world, username, { password: world.passwordOf(old) })).user.username).toBe(username)
})

test("no import makes a second username that differs only by its apostrophe", async () => {
	const world = await sampleSchool()
	await change(world, "s0701", { username: "o‘rinov.b" })
	await expect(load(world, "teachers", { username: "o'rinov.b", name: "O‘rinov Botir" })).rejects.toThrow(
		/Aliyev Jasur/,
	)
	await expect(load(world, "renames", { kind: "username", old: "s0702", new: "o'rinov.b" })).rejects.toThrow(
		/o‘rinov\.b/,
	)
	const twins = ["g‘ulomov.a", "g'ulomov.a"].map((username) => ({ username, name: "G‘ulomov Anvar" }))
	await expect(load(world, "teachers", ...twins)).rejects.toThrow(/another apostrophe/)
})

test("a sheet may name a teacher's username with another apostrophe", async () => {
	const world = await sampleSchool()
	await load(world, "teachers", { username: "g‘ulomov.a", name: "Sobirov Anvar" })
	const { changes } = await load(world, "classes", { class: "7-A", shift: 1, homeroom: "g'ulomov.a" })
	expect(changes.join()).toContain("Sobirov Anvar")
})

test("a pasted password may bring spaces and invisible marks around it, but not inside", async () => {
	const world = await sampleSchool()
	const right = world.passwordOf("s0701")
	for (const password of [`${right} `, ` ${right}\n`, `\u200e${right}\u00a0`])
		expect((await signIn(world, "s0701", { password })).status).toBe(200)
	for (const password of [`${right[0]} ${right.slice(1)}`, " "])
		expect((await signIn(world, "s0701", { password })).status).toBe(401)
})

test("a stored password that ends in a space works, and needs its space", async () => {
	const world = await sampleSchool()
	await change(world, "s0701", { passwordHash: await hashPassword("open sesame ") })
	expect((await signIn(world, "s0701", { password: "open sesame " })).status).toBe(200)
	expect((await signIn(world, "s0701", { password: "open sesame" })).status).toBe(401)
})

test("a file is read ahead of the passwords that an import has yet to hash", async () => {
	let left = 80
	const hashing = Array.from({ length: left }, () => hashPassword("password").then(() => left--))
	await readFile(import.meta.filename)
	expect(left).toBeGreaterThan(4)
	await Promise.all(hashing)
})
