import { randomUUID } from "node:crypto"
import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { loadFiles, syncAll } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { ART, inClass } from "../../testing/inClass"
import { TEST_PROVIDERS } from "../../testing/sampleSchool"
import { callAsProviderA } from "../../wiring/demo/providerCalls"

/** Gives a target's items as a phone that only syncs has them, so a missed touch fails. */
function following(client, targetId) {
	let cursor
	const views = {}
	return async () => {
		const page = await syncAll(client, cursor)
		cursor = page.cursor
		Object.assign(views, page.views)
		return views["feed:"].notifications
			.filter((item) => item.targetId === targetId)
			.map(({ seq, news }) => ({ seq, ...news }))
	}
}
const happened = async (items) =>
	(await items()).map(({ change, cancelled }) => change ?? (cancelled ? "cancelled" : "substituted"))

test("each change of a lesson is announced in place of the last, and says what happened", async () => {
	const { student, teacher, lesson, substitute } = await inClass("2027-01-20")
	const feeds = [student, teacher].map((client) => following(client, lesson.id))
	let lastSeq = 0
	for (const [row, expected] of [
		[",,yes", "cancelled"],
		[",,", "reinstated"],
		[`t.art,${ART},`, "substituted"],
		[",,", "asPlanned"],
	]) {
		await substitute(row)
		for (const items of feeds) expect(await happened(items)).toEqual([expected])
		const [{ seq }] = await feeds[0]()
		expect(seq).toBeGreaterThan(lastSeq)
		lastSeq = seq
	}
})

test("a substitution's item follows a renamed subject and a day off, and is not announced again", async () => {
	const { world, student, lesson, substitute } = await inClass("2027-01-20")
	const items = following(student, lesson.id)
	await substitute(`t.art,${ART},`)
	const [{ seq }] = await items()
	await loadFiles(world, { "renames.csv": `kind,old,new\nsubject,${ART},Rasm` }, { confirm: true })
	expect(await items()).toMatchObject([{ seq, subjectName: "Rasm", cancelled: false }])
	await loadFiles(world, { "days-off.csv": "date\n2027-01-20" }, { confirm: true })
	expect(await items()).toMatchObject([{ seq, cancelled: true }])
})

test("a cancelled lesson that marks bring back no longer reads as cancelled", async () => {
	const { student, lesson, substitute, save } = await inClass()
	const items = following(student, lesson.id)
	await substitute(",,yes")
	expect(await happened(items)).toEqual(["cancelled"])
	await save({ s0701: 5 })
	expect(await happened(items)).toEqual(["reinstated"])
})

test("a change to a past lesson corrects its item and announces nothing", async () => {
	const { world, student, lesson, substitute } = await inClass()
	const items = following(student, lesson.id)
	await substitute(",,yes")
	const [{ seq }] = await items()
	world.advance(DAY)
	await substitute(",,")
	expect(await items()).toMatchObject([{ seq, change: "reinstated" }])
})

test("the class hears once of an added lesson, and then of its removal", async () => {
	const { student, teacher, lesson } = await inClass()
	const { classGroupId, subjectId, date } = lesson
	const added = { clientId: randomUUID(), classGroupId, subjectId, date, period: 5, room: "" }
	const items = following(student, added.clientId)
	for (let sent = 0; sent < 2; sent++) await teacher.post("/lessons", added)
	expect(await happened(items)).toEqual(["added"])
	await teacher.delete(`/lessons/${added.clientId}`)
	expect(await happened(items)).toEqual(["cancelled"])
})

test("an invoice's item follows a new amount, a payment, its refund and a withdrawal", async () => {
	const world = await sampleSchool()
	const [url, family] = [await world.listen(), await world.as("s0704")]
	const bill = (amount, withdrawn = "") =>
		loadFiles(
			world,
			{
				"invoices.csv": `number,username,title,amount,due,withdrawn\n9,s0704,Trip,${amount},2027-02-01,${withdrawn}`,
			},
			{ confirm: true },
		)
	await bill(50000)
	const [{ id }] = (await family.get("/invoices")).body.invoices
	const items = following(family, id)
	const shown = async () => (await items()).map(({ amountTiyin, closed }) => [amountTiyin, closed])
	await bill(60000)
	expect(await shown()).toEqual([[6_000_000, undefined]])

	const { paymentId } = (await family.post(`/invoices/${id}/pay`, { provider: "providerA" })).body
	const call = {
		id: "txn",
		time: world.school.clock(),
		amount: 6_000_000,
		account: { order_id: paymentId },
		reason: 5,
	}
	const asProvider = (method) => callAsProviderA(url, TEST_PROVIDERS.providerA, method, call)
	await asProvider("CreateTransaction")
	await asProvider("PerformTransaction")
	expect(await shown()).toEqual([[6_000_000, "paid"]])
	await asProvider("CancelTransaction")
	expect(await shown()).toEqual([[6_000_000, undefined]])
	await bill(60000, "yes")
	expect(await shown()).toEqual([])
})

test("a message's item follows its author's corrected name", async () => {
	const { world, teacher, student } = await inClass()
	const id = randomUUID()
	await teacher.post("/threads", {
		clientId: id,
		studentId: world.user("s0701").id,
		subject: "Trip",
		body: "Coming?",
	})
	await student.post(`/threads/${id}/messages`, { clientId: randomUUID(), body: "Yes" })
	const feeds = [student, teacher].map((client) => following(client, id))
	const authors = () => Promise.all(feeds.map(async (items) => (await items())[0].authorName))
	expect(await authors()).toEqual(["Rahimova Dilnoza", "Aliyev Jasur"])
	await loadFiles(world, { "teachers.csv": "username,name\nt.math,Raximova Dilnoza" }, { confirm: true })
	expect(await authors()).toEqual(["Raximova Dilnoza", "Aliyev Jasur"])
})
