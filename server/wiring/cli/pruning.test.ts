import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { tableShapes } from "../../plumbing/database/rehearsal/shapes"
import { keysChangedSince, latestSeq, touch, touchEverything } from "../../plumbing/sync/changes"
import { sendOfficeAnnouncement, sendOfficeMessage } from "../../school/office/mail"
import { logLesson, syncAll } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { Phone, textsOf } from "../../testing/phone"
import { buildServer } from "../api/server"
import { prune, schedulePruning } from "./pruning"

const rowsOf = ({ school }, source) => school.db.$client.prepare(`select * from ${source}`).all()
const namedChanges = (world) => rowsOf(world, "changes where key != '*'")

/** The clients call now and then, and so stay signed in. */
async function letDaysPass(world, days, ...clients) {
	await prune(world.school)
	for (let left = days; left > 0; left -= 100) {
		world.advance(Math.min(left, 100) * DAY)
		for (const client of clients) expect((await client.get("/me")).status).toBe(200)
	}
}

test("changes are kept for 120 days; then a phone that missed one starts afresh, and no other does", async () => {
	const world = await sampleSchool()
	const student = await world.as("s0701")
	const [behind, abreast] = [new Phone(student), new Phone(student)]
	await behind.sync()
	const missedFrom = latestSeq(world.school.db)
	const { classGroupId } = await logLesson(world, await world.as("t.math"), "2027-01-18", { s0701: 5 })
	const [all, counter] = [namedChanges(world), latestSeq(world.school.db)]

	await letDaysPass(world, 119, student)
	await prune(world.school)
	expect(namedChanges(world)).toEqual(all)

	world.advance(DAY)
	await abreast.sync()
	const { cursor } = await syncAll(student)
	await prune(world.school)
	expect(namedChanges(world)).toEqual([])
	expect(latestSeq(world.school.db)).toBe(counter)
	for (const scope of [`class:${classGroupId}`, `some:${classGroupId}`] as const)
		expect(keysChangedSince(world.school.db, student.userId, [scope], missedFrom)).toContain("*")
	expect((await syncAll(student, cursor)).views).toEqual({})

	await sendOfficeMessage(world.school, ["s0701"], { subject: "Keys", body: "Collect them" })
	for (const phone of [behind, abreast]) {
		await phone.sync()
		phone.expectToHold(textsOf((await syncAll(student)).views), "s0701")
	}
})

test("folding old changes does not hide a newer touch of everything", async () => {
	const world = await sampleSchool()
	const { db, write } = world.school
	await write(() => touch(db, "school", "calendar"))
	await letDaysPass(world, 120)
	const seen = latestSeq(db)
	await write(() => touchEverything(db, "school"))
	await prune(world.school)
	expect(rowsOf(world, "changes where scope = 'school'")).toMatchObject([
		{ scope: "school", key: "*", seq: seen + 1 },
	])
})

test("feed items leave the server and the phone after a year, and nothing else of the school does", async () => {
	const world = await sampleSchool()
	const student = await world.as("s0701")
	await logLesson(world, await world.as("t.math"), "2027-01-18", { s0701: 5 }, { homework: "p. 4" })
	await sendOfficeMessage(world.school, ["s0701"], { subject: "Keys", body: "Collect them" })
	world.advance(DAY)
	await sendOfficeAnnouncement(world.school, undefined, { title: "Kept", body: "A year old today" })
	await letDaysPass(world, 365, student)
	const phone = new Phone(student)
	await phone.sync()
	const record = () =>
		tableShapes(world.school.db)
			.filter(({ name }) => !["changes", "change_days", "notifications", "devices"].includes(name))
			.map(({ name }) => rowsOf(world, name))
	const before = record()

	await prune(world.school)
	expect((await student.get("/notifications")).body.notifications).toMatchObject([
		{ news: { title: "Kept" } },
	])
	expect(record()).toEqual(before)
	expect(await phone.sync()).toBe(true)
	phone.expectToHold(textsOf((await syncAll(student)).views), "s0701")
})

test("a server prunes once it listens, takes a save between two steps, and stops when it closes", async () => {
	const world = await sampleSchool()
	const { db, write } = world.school
	const teacher = await world.as("t.math")
	await write(() => Array.from({ length: 50_000 }, (_, id) => touch(db, "user:gone", "log", String(id))))
	await letDaysPass(world, 120, teacher)
	const left = () =>
		db.$client.prepare("select count(*) from changes where scope = 'user:gone'").pluck().get()

	const server = buildServer(world.school)
	schedulePruning(server, world.school)
	await server.listen({ host: "127.0.0.1", port: 0 })
	await expect.poll(left, { timeout: 30_000 }).toBeLessThan(50_000)
	await logLesson(world, teacher, "2027-05-18", { s0701: 4 })
	await server.close()
	expect(left()).toBeGreaterThan(1)

	await prune(world.school)
	expect(left()).toBe(1)
})
