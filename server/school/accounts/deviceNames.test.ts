import { DAY, HOUR, toInstant } from "@school-diary/core"
import { expect, test } from "vitest"
import { logLesson } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { releasedSchool } from "../../testing/releasedSchool"
import { historyGrid } from "../office/exports"

async function signIn(world, username, rest = {}) {
	const body = {
		username,
		password: world.passwordOf(username),
		deviceName: "iPhone",
		platform: "ios",
		...rest,
	}
	const reply = await world.clientFor().post("/auth/login", body)
	return { ...reply.body, status: reply.status, ...world.clientFor(reply.body.token) }
}
const rename = (client, name, id = client.device.id) => client.put(`/devices/${id}/name`, { name })

async function devicesInHistory(world) {
	const { classGroupId } = (await (await world.as("s0701")).get("/me")).body
	const [headings, ...rows] = historyGrid(world.school.db, classGroupId)
	return rows.map((row) => row[headings.indexOf("device")])
}

test("like devices are numbered, and the fourth sees when each signed in and was last used", async () => {
	const world = await sampleSchool()
	const start = world.school.clock()
	const phones = []
	for (let count = 0; count < 3; count++) {
		phones.push(await signIn(world, "s0701"))
		world.advance(DAY)
	}
	await phones[0].get("/devices")
	const day = (days) => toInstant(start + days * DAY)
	expect((await signIn(world, "s0701")).devices).toMatchObject([
		{ name: "iPhone", signedInAt: day(0), lastSeenAt: day(3) },
		{ name: "iPhone (3)", signedInAt: day(2), lastSeenAt: day(2) },
		{ name: "iPhone (2)", signedInAt: day(1), lastSeenAt: day(1) },
	])
})

test("a numbered device keeps its number when it signs in again", async () => {
	const world = await sampleSchool()
	const first = await signIn(world, "s0701")
	await signIn(world, "s0701", { installationId: "two" })
	await first.delete(`/devices/${first.device.id}`)
	expect((await signIn(world, "s0701", { installationId: "two" })).device.name).toBe("iPhone (2)")
})

test("a chosen name outlasts a new sign-in and a revocation, and a default one gives way", async () => {
	const world = await sampleSchool()
	const again = (rest = {}) => signIn(world, "s0701", { installationId: "one", ...rest })
	await again({ deviceName: "SM-A155F" })
	const phone = await again()
	expect(phone.device).toMatchObject({ name: "iPhone", isNameChosen: false })

	await rename(phone, "Mum's phone")
	await (await again()).post("/auth/logout-all")
	expect((await again()).device).toMatchObject({ name: "Mum's phone", isNameChosen: true })
	expect((await signIn(world, "s0702", { installationId: "one" })).device.name).toBe("iPhone")
})

test("a new name is put on one line and told apart; an empty or long one, or a gone device, is refused", async () => {
	const world = await sampleSchool()
	const [one, other] = [await signIn(world, "s0701"), await signIn(world, "s0701")]
	expect((await rename(one, "  Телефон\n мамы ", other.device.id)).body.name).toBe("Телефон мамы")
	expect((await rename(one, "телефон мамы")).body.name).toBe("телефон мамы (2)")
	await rename(other, "x".repeat(100))
	expect((await rename(one, "x".repeat(100))).body.name).toBe(`${"x".repeat(96)} (2)`)

	for (const name of [" ", "x".repeat(101)]) expect((await rename(one, name)).status).toBe(400)
	await one.delete(`/devices/${other.device.id}`)
	expect((await rename(one, "Old phone", other.device.id)).status).toBe(404)
})

test("the grade history keeps the name that the device had at each save", async () => {
	const world = await sampleSchool()
	const phone = await signIn(world, "t.math")
	await logLesson(world, phone, "2027-01-18", { s0701: 4 })
	await rename(phone, "Classroom computer")
	world.advance(HOUR)
	await logLesson(world, phone, "2027-01-18", { s0701: 5 })
	expect(await devicesInHistory(world)).toEqual(["iPhone", "Classroom computer"])
})

test("the history that release 0.1.0 stored keeps its devices' names through a rename", async () => {
	const world = await releasedSchool()
	const before = await devicesInHistory(world)
	const teacher = await world.as("t.math")
	const old = (await teacher.get("/devices")).body.devices.filter(({ signedInAt }) => signedInAt === null)
	expect(before).toContain(old[0].name)
	for (const { id } of old) expect((await rename(teacher, "Renamed", id)).status).toBe(200)
	expect(await devicesInHistory(world)).toEqual(before)
})

test("a teacher is refused on a child's phone before any device is listed or signed out", async () => {
	const world = await sampleSchool()
	const [held] = await Promise.all([1, 2, 3].map(() => world.as("t.math")))
	const beside = (username) => [{ id: world.user(username).id, role: world.user(username).role }]
	for (const revokeDeviceId of [undefined, held.deviceId]) {
		const reply = await signIn(world, "t.math", { alongside: beside("s0701"), revokeDeviceId })
		expect(reply).toMatchObject({ status: 403, code: "teacher_alone" })
	}
	expect((await held.get("/devices")).body.devices).toHaveLength(3)

	expect((await signIn(world, "s0701", { alongside: beside("t.lang") })).code).toBe("teacher_alone")
	expect((await signIn(world, "t.lang", { alongside: beside("t.lang") })).status).toBe(200)
	expect((await signIn(world, "s0701", { alongside: beside("s0702") })).status).toBe(200)
})
