import { join } from "node:path"
import { DAY, SECOND } from "@school-diary/core"
import { expect, test } from "vitest"
import { closeSchool, openSchool } from "../../plumbing/context"
import { loadFiles, openSocket } from "../../testing/actions"
import { sampleSchool, scratchFolder } from "../../testing/eachTest"
import { resetPassword } from "../office/accounts"

function signIn(world, username, rest = {}) {
	const password = rest.password ?? world.passwordOf(username.trim().toLowerCase())
	return world
		.clientFor()
		.post("/auth/login", { username, password, deviceName: "Phone", platform: "ios", ...rest })
}

test("a username ignores case and surrounding spaces", async () => {
	const world = await sampleSchool()
	const { body } = await signIn(world, " S0701 ")
	expect(body.user).toMatchObject({
		displayName: "Aliyev Jasur",
		role: "student",
		className: "7-A",
		locale: "uz",
	})
	expect((await world.clientFor(body.token).get("/me")).body).toEqual(body.user)
})

test("of ten racing sign-ins three get in, and signing one out lets a fourth finish", async () => {
	const world = await sampleSchool()
	const replies = await Promise.all(Array.from({ length: 10 }, () => signIn(world, "s0701")))
	expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 200, ...Array(7).fill(409)])
	expect(replies.find((reply) => reply.status === 409).body).toMatchObject({
		code: "device_limit",
		devices: Array(3).fill({ name: expect.stringMatching(/^Phone/), platform: "ios" }),
	})

	const { device, token } = replies.find((reply) => reply.status === 200).body
	expect((await signIn(world, "s0701", { revokeDeviceId: device.id })).status).toBe(200)
	expect((await world.clientFor(token).get("/me")).body.code).toBe("revoked")
})

test("a sign-in cannot revoke another account's device, nor any device without the password", async () => {
	const world = await sampleSchool()
	const other = await world.as("s0702")
	await signIn(world, "s0701", { revokeDeviceId: other.deviceId })
	await signIn(world, "s0702", { revokeDeviceId: other.deviceId, password: "wrong" })
	expect((await other.get("/me")).status).toBe(200)
})

test("the same installation reuses its slot, and its old token stops working", async () => {
	const world = await sampleSchool()
	const first = await signIn(world, "s0701", { installationId: "one" })
	await Promise.all([signIn(world, "s0701"), signIn(world, "s0701")])
	expect((await world.clientFor(first.body.token).get("/me")).status).toBe(200)
	const again = await signIn(world, "s0701", { installationId: "one" })
	expect(again.body.device.id).toBe(first.body.device.id)
	expect((await world.clientFor(first.body.token).get("/me")).status).toBe(401)
})

test("wrong passwords slow one username, even when sent together, and end no session", async () => {
	const world = await sampleSchool()
	const live = await world.as("s0701")
	const guesses = await Promise.all(
		Array.from({ length: 8 }, () => signIn(world, "s0701", { password: "guess" })),
	)
	expect(guesses.map((reply) => reply.status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429, 429])
	expect((await signIn(world, "s0701")).body).toMatchObject({ code: "too_many_attempts", retryAfter: 30 })
	expect((await signIn(world, "s0702")).status).toBe(200)
	expect((await live.get("/me")).status).toBe(200)
	world.advance(30 * SECOND)
	expect((await signIn(world, "s0701")).status).toBe(200)
})

test("an unknown username gets the same answer as a wrong password", async () => {
	const world = await sampleSchool()
	expect(await signIn(world, "nobody", { password: "x" })).toEqual(
		await signIn(world, "s0701", { password: "x" }),
	)
})

test("a token lasts 120 days from its last use, and an expired one holds no slot", async () => {
	const world = await sampleSchool()
	const [used, idle] = [await world.as("s0701"), await world.as("s0701")]
	world.advance(119 * DAY)
	await used.get("/me")
	world.advance(2 * DAY)
	expect((await idle.get("/me")).body.code).toBe("expired")
	expect((await used.get("/devices")).body.devices.map((device) => device.id)).toEqual([used.deviceId])
})

test("signing out all revokes every device and closes their sockets at once", async () => {
	const world = await sampleSchool()
	const [one, other] = [await world.as("s0701"), await world.as("s0701")]
	const { events, closed } = await openSocket(await world.listen(), other.token)
	await one.post("/auth/logout-all")
	expect(await closed).toBe(4401)
	expect(events).toEqual(["ready", "device.revoked"])
	expect((await one.get("/me")).body.code).toBe("revoked")
})

test("a leaver can sign in on their last day and not after", async () => {
	const world = await sampleSchool({ now: "2027-03-05T18:59:00Z" })
	const { token } = (await signIn(world, "s0706")).body
	world.setTime("2027-03-05T19:00:00Z")
	expect((await world.clientFor(token).get("/me")).body.code).toBe("revoked")
	expect((await signIn(world, "s0706")).body.code).toBe("account_closed")
})

test("a reset replaces the password and revokes the devices", async () => {
	const world = await sampleSchool()
	const device = await world.as("s0701")
	const { password } = await resetPassword(world.school, "S0701")
	expect((await device.get("/me")).body.code).toBe("revoked")
	expect((await signIn(world, "s0701")).status).toBe(401)
	expect((await signIn(world, "s0701", { password })).status).toBe(200)
})

test.each([
	["resets the password", (command) => resetPassword(command, "s0701")],
	[
		"imports a past last day",
		(school) =>
			loadFiles(
				{ school },
				{ "students.csv": "username,name,class,until\ns0701,Aliyev Jasur,7-A,2027-01-15" },
				{ confirm: true },
			),
	],
])("a token in use is refused as soon as another process %s", async (_, revoke) => {
	const file = join(scratchFolder(), "school.sqlite")
	const world = await sampleSchool({ file })
	const student = await world.as("s0701")
	expect((await student.get("/diary")).status).toBe(200)
	const command = openSchool(file, { clock: world.school.clock })
	await revoke(command)
	expect((await student.get("/diary")).body.code).toBe("revoked")
	await closeSchool(command)
})

test("no log line and no stored byte holds a password or a token", async () => {
	const lines = []
	const world = await sampleSchool({
		logger: { level: "trace", stream: { write: (line) => lines.push(line) } },
	})
	const password = world.passwordOf("s0701")
	const { token } = (await signIn(world, "s0701")).body
	await signIn(world, "s0701", { platform: 7 })
	await world.server.inject({
		method: "POST",
		url: "/auth/login",
		headers: { "content-type": "application/json" },
		payload: `{"password":"${password}",`,
	})
	await world.clientFor(token).get("/diary?date=never")
	await openSocket(await world.listen(), token)

	expect(lines.length).toBeGreaterThan(5)
	expect(world.user("s0701").passwordHash).toMatch(/^\$argon2id\$/)
	for (const secret of [password, token]) {
		expect(lines.join()).not.toContain(secret)
		expect(world.school.db.$client.serialize().includes(secret)).toBe(false)
	}
})
