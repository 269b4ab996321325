import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { sampleSchool } from "../../testing/eachTest"
import { repliesToOffice, sendOfficeAnnouncement, sendOfficeMessage } from "../office/mail"

async function inConversation() {
	const world = await sampleSchool()
	const [teacher, student] = [await world.as("t.eng1"), await world.as("s0701")]
	const start = (username) =>
		teacher.post("/threads", {
			clientId: randomUUID(),
			studentId: world.user(username).id,
			subject: "Essay",
			body: "0",
		})
	const path = `/threads/${(await start("s0701")).body.id}`
	return {
		world,
		teacher,
		student,
		start,
		path,
		reply: (body, clientId = randomUUID()) => student.post(`${path}/messages`, { clientId, body }),
	}
}

test("a repeated send is one message, and the same text typed twice is two", async () => {
	const { teacher, path, reply } = await inConversation()
	const clientId = randomUUID()
	expect(await reply("Yes", clientId)).toEqual(await reply("Yes", clientId))
	const { seq } = (await reply("Yes")).body
	expect((await teacher.get("/threads")).body.threads).toMatchObject([
		{ withName: "Aliyev Jasur", unread: 2, preview: "Yes" },
	])
	await teacher.post(`${path}/read`, { seq })
	expect((await teacher.get("/threads")).body.threads[0].unread).toBe(0)
})

test("a reply has 1 to 2,000 characters", async () => {
	const { reply } = await inConversation()
	expect([
		(await reply("я".repeat(2000))).status,
		(await reply("я".repeat(2001))).status,
		(await reply("  ")).status,
	]).toEqual([200, 400, 400])
})

test("a teacher cannot write to the other half of a split class", async () => {
	expect((await (await inConversation()).start("s0702")).body.code).toBe("not_your_student")
})

test("a long thread and a long feed come in pages that miss and repeat nothing", async () => {
	const { teacher, path, reply } = await inConversation()
	for (let number = 1; number <= 70; number++) await reply(String(number))
	async function all(url, field) {
		const items = []
		for (let query = ""; ;) {
			const { body } = await teacher.get(url + query)
			expect(body[field].length).toBeLessThanOrEqual(30)
			items.push(...body[field])
			if (body.next === null) return items
			query = `?before=${body.next}`
		}
	}
	const countdown = Array.from({ length: 71 }, (_, index) => String(70 - index))
	expect((await all(`${path}/messages`, "messages")).map((message) => message.body)).toEqual(countdown)
	expect((await all("/notifications", "notifications")).map((item) => item.news.preview)).toEqual(
		countdown.slice(0, -1),
	)
})

test("the office reads replies to its own threads and no others", async () => {
	const { world, student, reply } = await inConversation()
	await reply("For the teacher")
	for (const body of ["Bring it", "By Friday"])
		await sendOfficeMessage(world.school, ["s0701"], { subject: "Certificate", body })
	const [thread] = (await student.get("/threads")).body.threads
	expect(thread).toMatchObject({ withName: null, unread: 2 })
	await student.post(`/threads/${thread.id}/messages`, { clientId: randomUUID(), body: "We will" })
	expect(repliesToOffice(world.school.db, "2027-01-01")).toMatchObject([
		{ username: "s0701", subject: "Certificate", body: "We will" },
	])
})

test("an announcement notifies once, and late repeats undo neither an edit nor a deletion", async () => {
	const world = await sampleSchool()
	const [homeroom, student] = [await world.as("t.math"), await world.as("s0701")]
	const created = {
		clientId: randomUUID(),
		classGroupId: (await homeroom.get("/me")).body.homeroomOfId,
		title: "Trip",
		body: "Friday",
	}
	const path = `/announcements/${created.clientId}`
	const [first, second] = ["Saturday", "Sunday"].map((title) => ({
		clientId: randomUUID(),
		title,
		body: title,
	}))
	const feed = async () => (await student.get("/notifications?type=announcement")).body.notifications

	await homeroom.post("/announcements", created)
	for (const edit of [first, second, first]) await homeroom.put(path, edit)
	await homeroom.post("/announcements", created)
	expect((await student.get(path)).body.title).toBe("Sunday")
	expect(await feed()).toMatchObject([{ targetId: created.clientId, read: false, news: { title: "Sunday" } }])

	await homeroom.delete(path)
	expect([
		(await homeroom.post("/announcements", created)).status,
		(await homeroom.delete(path)).status,
	]).toEqual([200, 200])
	expect([await feed(), (await student.get("/announcements")).body.announcements]).toEqual([[], []])
})

test("a teacher cannot alter the office's announcement to their class", async () => {
	const world = await sampleSchool()
	const homeroom = await world.as("t.math")
	await sendOfficeAnnouncement(world.school, "7 a", { title: "Photos", body: "Tomorrow" })
	const [{ id }] = (await homeroom.get("/announcements")).body.announcements
	expect((await homeroom.delete(`/announcements/${id}`)).status).toBe(403)
})
