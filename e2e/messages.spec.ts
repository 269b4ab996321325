import { randomUUID } from "node:crypto"
import { sendOfficeMessage } from "../server/school/office/mail"
import { loadFiles, logLesson } from "../server/testing/actions"
import { bannersOn, recordBanners } from "./support/banners"
import { expect, test } from "./support/fixtures"

test("check 12: an announcement written offline reaches the class as a notification and a feed item", async ({
	newPhone,
}) => {
	const [teacher, student] = [
		await newPhone("t.math"),
		await newPhone("s0701", { before: recordBanners("granted") }),
	]
	await teacher.goOffline()
	await teacher.tab("Classes")
	await teacher.tap(/^My class/)
	await teacher.choice("Announcements").click()
	await teacher.tap("New announcement")
	await teacher.field("Title").fill("Museum trip")
	await teacher.field("Text").fill("On Friday")
	await teacher.tap("Publish", "Edit")
	await teacher.field("Text").fill("On Saturday")
	await teacher.tap("Save")
	await expect(teacher.text("Pending")).toBeVisible()
	await teacher.goOnline()

	await expect.poll(() => bannersOn(student)).toEqual(["Aliyev Jasur · Announcement: Museum trip"])
	await student.tap(/^Notifications/)
	await student.choice("Announcements").click()
	await expect(student.button(/^(Announcement|Invoice) /)).toHaveCount(1)
	await student.tap(/Museum trip/)
	await expect(student.text("On Saturday")).toBeVisible()

	await teacher.confirm("Delete")
	await expect(student.text("Deleted")).toBeVisible()
	await student.back()
	await expect(student.text("No notifications")).toBeVisible()
})

test("200 old items bring no banner, a new one brings one, and a double tap opens it once after the lock", async ({
	world,
	newPhone,
}) => {
	const write = (body) => sendOfficeMessage(world.school, ["s0701"], { subject: "News", body })
	for (let count = 0; count < 200; count++) await write(`Old ${count}`)
	const phone = await newPhone("s0701", { before: recordBanners("granted") })
	expect(await bannersOn(phone)).toEqual([])

	await phone.page.reload()
	await write("Fresh")
	await expect.poll(() => bannersOn(phone)).toHaveLength(1)
	await Promise.all([
		phone.page.waitForResponse(/sync/),
		phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange"))),
	])
	await phone.page.evaluate(() => [1, 2].forEach(() => window.banners[0].onclick()))
	await expect(phone.text("Fresh")).toBeHidden()
	await phone.unlock()
	await expect(phone.text("Fresh")).toBeVisible()
	await phone.back()

	await phone.tap(/^Notifications/, "Show earlier")
	await expect(phone.button(/^School office/)).toHaveCount(60)
	await expect(phone.text("Fresh")).toHaveCount(1)
	expect(await bannersOn(phone)).toEqual(["Aliyev Jasur · School office: Fresh"])
})

test("with notifications denied the feed still fills, and Settings has a hint", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("s0701", { before: recordBanners("denied") })
	await logLesson(world, await world.as("t.math"), "2027-01-18", {}, { homework: "p. 14" })
	await phone.tap(/^Notifications/, /^Homework: Matematika/)
	await expect(phone.text("Monday, 18 January")).toBeVisible()
	await phone.tap("Back", "Back")
	await phone.openSettings()
	await expect(phone.text(/Notifications are turned off/)).toBeVisible()
	expect(await bannersOn(phone)).toEqual([])
})

test("a teacher starts a thread, and replies written offline are sent once each, in order", async ({
	newPhone,
}) => {
	const [teacher, student] = [await newPhone("t.eng1"), await newPhone("s0701")]
	await teacher.tab("Messages")
	await expect(teacher.text("No messages")).toBeVisible()
	await teacher.tap("New message", "Aliyev Jasur")
	await teacher.field("Subject").fill("Essay")
	await teacher.field("Message").fill("Where is it?")
	await teacher.tap("Send", /Where is it/)

	await student.tab("Messages, 1")
	await student.tap(/Where is it/)
	await student.goOffline()
	for (const text of ["Reply one", "Reply two", "Reply two"]) {
		await student.field("Message").fill(text)
		await student.tap("Send")
	}
	await expect(student.text("Pending")).toHaveCount(3)
	await student.goOnline()
	await expect(student.text("Pending")).toHaveCount(0)
	// The list is drawn from the bottom up.
	for (const phone of [teacher, student])
		await expect(phone.text(/^Reply/)).toHaveText(["Reply two", "Reply two", "Reply one"])
	await student.back()
	await expect(student.page.getByRole("tab", { name: "Messages", exact: true })).toBeVisible()
})

test("posts under Show earlier follow edits and deletes, and none repeats or is skipped as new ones come", async ({
	world,
	newPhone,
}) => {
	const author = await world.as("t.math")
	const classGroupId = (await author.get("/me")).body.homeroomOfId
	let posts = []
	async function publish(count, word) {
		for (let index = 0; index < count; index++) {
			const post = { clientId: randomUUID(), classGroupId, title: `Post ${word} ${index}`, body: "Text" }
			await author.post("/announcements", post)
			posts = [post, ...posts]
		}
	}
	await publish(65, "old")
	const [teacher, student] = [await newPhone("t.math"), await newPhone("s0701")]
	async function expectShown(count) {
		for (const phone of [teacher, student])
			await expect(phone.text(/^Post /)).toHaveText(posts.slice(0, count).map(({ title }) => title))
	}
	for (const phone of [teacher, student]) {
		await phone.tab("More")
		await phone.tap("Announcements", "Show earlier")
	}
	await expectShown(60)

	posts[40].title = "Post edited"
	await teacher.goOffline()
	await teacher.button("Edit").nth(40).click()
	await teacher.field("Title").fill("Post edited")
	await teacher.tap("Save")
	await expect(teacher.text(/^Post /).nth(40)).toHaveText("Post edited")
	await teacher.goOnline()
	await expectShown(60)

	await author.delete(`/announcements/${posts.splice(50, 1)[0].clientId}`)
	await expectShown(60)
	posts.splice(45, 1)
	await teacher.button("Delete").nth(45).click()
	await teacher.page.getByRole("dialog").getByRole("button", { name: "Delete" }).click()
	await expectShown(60)
	await publish(3, "new")
	await expectShown(63)

	for (const phone of [teacher, student]) await phone.tap("Show earlier")
	await expectShown(66)
	await expect(student.button("Show earlier")).toBeHidden()
})

test("what the child reads first stays unread for the parent, who reads and answers it offline", async ({
	world,
	newPhone,
}) => {
	const [child, parent] = [await newPhone("s0701"), await newPhone("s0701")]
	const url = new URL("/health", parent.page.url()).href
	await sendOfficeMessage(world.school, ["s0701"], {
		subject: "Form",
		body: `See «${url}», <b>today</b> javascript:alert(1)`,
	})
	await child.tab("Messages, 1")
	await child.tap(/School office/)
	const account = await world.as("s0701")
	await expect.poll(async () => (await account.get("/threads")).body.threads[0].unread).toBe(0)

	const links = child.text(/<b>today<\/b>/).getByRole("link")
	await expect(links).toHaveText([url])
	const [opened] = await Promise.all([child.page.context().waitForEvent("page"), links.click()])
	await expect(opened).toHaveURL(url)

	await parent.tab("Messages, 1")
	await parent.goOffline()
	await parent.tap(/School office/)
	await parent.field("Message").fill("Done")
	await parent.tap("Send", "Back", /^Notifications.*2/, "Back")
	await expect(parent.page.getByRole("tab", { name: "Messages", exact: true })).toBeVisible()
	await expect(parent.button(/^Notifications$/)).toBeVisible()
})

test("a family writes first while offline, and chooses to send it to a new homeroom teacher", async ({
	world,
	newPhone,
}) => {
	const family = await newPhone("s0701")
	await family.goOffline()
	await family.tab("Messages")
	await family.tap("New message")
	await family.field("Subject").fill("Ill")
	await family.field("Message").fill("Jasur stays at home")
	await family.tap("Send")
	await expect(family.text("Pending")).toBeVisible()
	await loadFiles(world, { "classes.csv": "year,class,shift,homeroom\n2026,7-A,1,t.eng1" })
	await family.goOnline()
	await expect(family.text("This is no longer your homeroom teacher.")).toBeVisible()
	await family.tap(/^Send to /)

	const teacher = await newPhone("t.eng1")
	await teacher.tab("Messages, 1")
	await teacher.tap(/Jasur stays at home/)
	await expect(teacher.text(/share one account/)).toBeVisible()
})
