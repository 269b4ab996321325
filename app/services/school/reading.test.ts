import { expect, test } from "vitest"
import { sendOfficeMessage } from "../../../server/school/office/mail"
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

function readAll({ engine }) {
	for (const page of engine.cache.all("thread")) markThreadShown(engine, page)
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
