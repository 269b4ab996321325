import { expect, test } from "vitest"
import { sendOfficeAnnouncement, sendOfficeMessage } from "../../../server/school/office/mail"
import { sampleSchool } from "../../../server/testing/eachTest"
import { Simulation } from "../sync/testing/simulation"
import { countUnreadFeed, markFeedShown, markThreadShown, unreadByThread } from "./reading"

async function family() {
	const world = await sampleSchool()
	const simulation = new Simulation(world)
	return {
		world,
		simulation,
		newPhone: () => simulation.phone("s0701"),
		write: (subject = "Form") => sendOfficeMessage(world.school, ["s0701"], { subject, body: "Text" }),
		async sync(...phones) {
			await simulation.flush()
			for (const phone of phones) void phone.engine.sync()
			await simulation.flush()
		},
	}
}

function readThreads({ engine }) {
	for (const { id } of engine.cache.get("threads").threads)
		markThreadShown(engine, engine.cache.get("thread", id))
}

function readAll({ engine }) {
	readThreads({ engine })
	markFeedShown(engine, engine.cache.get("feed").notifications[0].seq)
}

const unreadOn = ({ engine }) => ({
	messages: Object.values(unreadByThread(engine)).reduce((sum, count) => sum + count, 0),
	feed: countUnreadFeed(engine),
})
const NONE = { messages: 0, feed: 0 }

test("a child who reads first hides nothing from a parent, and a new phone starts from the account", async () => {
	const { newPhone, write, sync } = await family()
	const [child, parent] = [await newPhone(), await newPhone()]
	const { feed } = unreadOn(parent)
	await write()
	await sync(child)
	readAll(child)
	await write()
	await sync(child, parent)
	expect([child, parent, await newPhone()].map(unreadOn)).toEqual([
		{ messages: 1, feed: 1 },
		{ messages: 2, feed: feed + 2 },
		{ messages: 1, feed: 1 },
	])
})

test("what is read offline stays read over a restart, and the account hears of it later", async () => {
	const { simulation, newPhone, write, sync } = await family()
	await write()
	const phone = await newPhone()
	readAll(phone)
	await simulation.flush("lost")
	phone.launch()
	await simulation.flush("lost")
	expect(unreadOn(phone)).toEqual(NONE)
	await sync(phone)
	expect(unreadOn(await newPhone())).toEqual(NONE)
})

test("the counts reach past the first page", async () => {
	const { newPhone, write, sync } = await family()
	const phone = await newPhone()
	const { feed } = unreadOn(phone)
	for (let number = 0; number < 45; number++) await write(`Subject ${number}`)
	await sync(phone)
	expect(unreadOn(phone)).toEqual({ messages: 45, feed: feed + 45 })
})

test("a message read in its thread leaves the bell of that phone and of new ones, and the next one counts", async () => {
	const { newPhone, write, sync } = await family()
	const [child, parent] = [await newPhone(), await newPhone()]
	const { feed } = unreadOn(child)
	await write()
	await sync(child)
	readThreads(child)
	expect(unreadOn(child)).toEqual({ messages: 0, feed })
	await write()
	await sync(child, parent)
	expect([child, parent, await newPhone()].map((phone) => unreadOn(phone).feed - feed)).toEqual([1, 2, 1])
})

test("two unread threads and a post still count under 120 newer messages that were read", async () => {
	const { world, newPhone, write, sync } = await family()
	const phone = await newPhone()
	readAll(phone)
	await sendOfficeAnnouncement(world.school, "7-A", { title: "Photos", body: "Tomorrow" })
	for (const subject of ["Old one", "Old two"]) await write(subject)
	for (let number = 0; number < 120; number++) await write(`Subject ${number % 30}`)
	await sync(phone)
	readThreads(phone)
	expect(unreadOn(phone)).toEqual({ messages: 2, feed: 3 })
})

test("a message that takes a number lost in a restore is unread", async () => {
	const { world, newPhone, write, sync } = await family()
	await write()
	const phone = await newPhone()
	readAll(phone)
	await sync(phone)
	const backup = world.backUp()
	await write()
	await sync(phone)
	readAll(phone)
	await sync(phone)
	await world.restore(backup)
	await write()
	await sync(phone)
	expect(unreadOn(phone)).toEqual({ messages: 1, feed: 1 })
})
