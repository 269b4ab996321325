import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import { loadFiles, syncAll } from "../../../testing/actions"
import { sampleOffice } from "../../../testing/eachTest"
import { classNamed } from "../../office/classNamed"

const WRITE = "/office/messages/write"
const BOARD = "/office/messages/announcements"
const LETTER = { subject: "Photos", body: "Bring <b>two</b>" }

const threadsOf = async (client) => (await client.get("/threads")).body.threads

async function inConversation() {
	const { world, clerk } = await sampleOffice()
	await clerk.submit(`${WRITE}?name=aliyev`, WRITE, LETTER)
	const family = await world.as("s0701")
	const [{ id }] = await threadsOf(family)
	return {
		world,
		clerk,
		family,
		url: `/office/messages/conversations/${id}`,
		reply: (body) => family.post(`/threads/${id}/messages`, { clientId: randomUUID(), body }),
		isAwaited: async () => (await clerk.open("/office")).text.includes("await an answer: 1"),
	}
}

describe("writing", () => {
	test("gives each family of a class its own thread, once, and warns that the child reads it too", async () => {
		const { world, clerk } = await sampleOffice()
		const page = await clerk.open(`${WRITE}?group=${classNamed(world.school, "7-B").id}`)
		expect(page.text).toContain("The child and the parents share one account")
		const [{ notice }] = await Promise.all([
			clerk.submit(page, WRITE, LETTER),
			clerk.submit(page, WRITE, LETTER),
		])
		expect(world.record().filter((line) => line.includes("Photos"))).toEqual([notice])
		expect(await threadsOf(await world.as("s0705"))).toMatchObject([{ withName: null, unread: 1 }])
		expect(await threadsOf(await world.as("s0706"))).toHaveLength(1)
		expect(await threadsOf(await world.as("s0701"))).toEqual([])
		expect((await clerk.open("/office/messages?name=пак")).texts(".letters b")).toEqual(["Пак Виктория, 7-B"])
	})

	test("sends a message with no recipient, or too long a text, back as it was typed", async () => {
		const { clerk } = await sampleOffice()
		const body = "x".repeat(2001)
		const { errors, $, text } = await clerk.submit(`${WRITE}?group=teachers`, WRITE, {
			...LETTER,
			body,
			to: [],
		})
		expect(Object.keys(errors)).toEqual(expect.arrayContaining(["to", "body"]))
		expect($("textarea").text()).toBe(body)
		expect(text).not.toContain("share one account")
	})

	test("is refused to someone who has left since the page was opened", async () => {
		const { world, clerk, url } = await inConversation()
		const [letter, thread] = [await clerk.open(`${WRITE}?name=aliyev`), await clerk.open(url)]
		await loadFiles(world, { "students.csv": "username,name,class,until\ns0701,Aliyev Jasur,7-A,2027-01-16" })
		expect((await clerk.submit(letter, WRITE, LETTER)).text).toContain("has left the school")
		expect((await clerk.submit(thread, url, { body: "Hello" })).texts(".letter p")).toEqual([LETTER.body])
	})
})

describe("a reply", () => {
	test("stands first and on the first page until it is answered", async () => {
		const { clerk, family, url, reply, isAwaited } = await inConversation()
		await reply("<i>Which size?</i>")
		const list = await clerk.submit(`${WRITE}?group=teachers`, WRITE, LETTER)
		expect([list.$(".letters a").attr("href"), await isAwaited()]).toEqual([url, true])

		const answered = await clerk.submit(url, url, { body: "3 by 4" })
		expect(answered.texts(".letter p")).toEqual([LETTER.body, "<i>Which size?</i>", "3 by 4"])
		expect(await threadsOf(family)).toMatchObject([{ preview: "3 by 4" }])
		expect(await isAwaited()).toBe(false)
	})

	test("may need no answer, but one that the clerk has not seen still does", async () => {
		const { clerk, url, reply, isAwaited } = await inConversation()
		await reply("Thanks")
		const seen = await clerk.open(url)
		await reply("By when?")
		for (const [page, expected] of [
			[seen, true],
			[url, false],
			[url, true],
		]) {
			await clerk.submit(page, `${url}/dismiss`)
			expect(await isAwaited()).toBe(expected)
		}
	})
})

test("a teacher's thread and announcement are closed to the office", async () => {
	const { world, clerk } = await sampleOffice()
	const { id: classGroupId } = classNamed(world.school, "7-A")
	const teacher = await world.as("t.math")
	const clientId = randomUUID()
	const made = [
		await teacher.post("/threads", {
			clientId,
			studentId: world.user("s0701").id,
			subject: "Private",
			body: "Private",
		}),
		await teacher.post("/announcements", { clientId, classGroupId, title: "Private", body: "Private" }),
	]
	expect(made.map(({ status }) => status)).toEqual([200, 200])
	for (const list of ["/office/messages", "/office/messages?name=aliyev", BOARD])
		expect((await clerk.open(list)).text).not.toContain("Private")
	for (const page of ["/office/messages/conversations", BOARD])
		expect((await clerk.open(`${page}/${clientId}`)).status).toBe(404)
})

test("an announcement reaches its class alone, and is edited, deleted and brought back", async () => {
	const { world, clerk } = await sampleOffice()
	const [reader, outsider] = [await world.as("s0701"), await world.as("s0705")]
	const titles = async (client) =>
		(await client.get("/announcements")).body.announcements.map(({ title }) => title)
	const to = classNamed(world.school, "7-A").id
	const board = await clerk.submit(`${BOARD}/new`, `${BOARD}/new`, {
		to,
		title: "Trip",
		body: "<b>Friday</b>",
	})
	expect(board.texts(".written")).toEqual(["<b>Friday</b>"])
	expect([await titles(reader), await titles(outsider)]).toEqual([["Trip"], []])

	const url = board.$("a:contains(Edit)").attr("href")
	await clerk.submit(url, url, { title: "Museum" })
	expect((await reader.get("/announcements")).body.announcements).toMatchObject([
		{ title: "Museum", body: "<b>Friday</b>" },
	])
	await clerk.submit(BOARD, `${url}/deleted`)
	expect(await titles(reader)).toEqual([])
	expect((await clerk.submit(url, url)).errors.form).toContain("has been deleted")
	await clerk.submit(BOARD, `${url}/deleted`)
	expect(await titles(reader)).toEqual(["Museum"])
})

test("an announcement that is brought back has its old place in the feed", async () => {
	const { world, clerk } = await sampleOffice()
	const reader = await world.as("s0701")
	for (const title of ["Trip", "Fair"])
		await clerk.submit(`${BOARD}/new`, `${BOARD}/new`, { to: "school", title, body: "Friday" })
	let { cursor, views } = await syncAll(reader)
	const [fair, trip, ...older] = views["feed:"].notifications
	for (const expected of [
		[fair, ...older],
		[fair, trip, ...older],
	]) {
		await clerk.submit(BOARD, `${BOARD}/${trip.targetId}/deleted`)
		;({ cursor, views } = await syncAll(reader, cursor))
		expect(views["feed:"].notifications).toEqual(expected)
	}
})

test("an edit begun before a colleague's comes back under their text, and replaces it only when sent again", async () => {
	const { clerk } = await sampleOffice()
	const board = await clerk.submit(`${BOARD}/new`, `${BOARD}/new`, {
		to: "school",
		title: "Trip",
		body: "Friday",
	})
	const url = board.$("a:contains(Edit)").attr("href")
	const openedEarlier = await clerk.open(url)
	await clerk.submit(url, url, { body: "Saturday" })

	const refused = await clerk.submit(openedEarlier, url, { body: "Friday at 9" })
	expect(refused.errors.form).toContain("was changed while")
	expect([refused.texts(".written"), refused.$("textarea").val()]).toEqual([["Saturday"], "Friday at 9"])
	expect((await clerk.submit(refused, url)).texts(".written")).toEqual(["Friday at 9"])
})
