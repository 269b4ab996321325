import { randomUUID } from "node:crypto"
import { loadFiles } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

async function withPost(world, newPhone) {
	const laptop = await world.as("t.math")
	const [clientId, classGroupId] = [randomUUID(), (await laptop.get("/me")).body.homeroomOfId]
	const path = `/announcements/${clientId}`
	await laptop.post("/announcements", { clientId, classGroupId, title: "Trip", body: "On Friday" })
	const teacher = await newPhone("t.math")
	await teacher.tab("More")
	await teacher.tap("Announcements", "Edit")
	return {
		teacher,
		editElsewhere: (body) => laptop.put(path, { clientId: randomUUID(), title: "Trip", body }),
		published: async () => (await laptop.get(path)).body.body,
	}
}

async function typeToJasur(teacher) {
	await teacher.tab("Messages")
	await teacher.tap("New message", "Aliyev Jasur")
	await teacher.field("Subject").fill("Essay")
	await teacher.field("Message").fill("Where is it?")
}

const threadsOf = async (account) => (await account.get("/threads")).body.threads
const outboxOf = async (phone) => (await phone.storedKeys()).filter((key) => key.includes("/outbox/"))

test("an abandoned edit is a marked draft that shows the newer text, and can be discarded", async ({
	world,
	newPhone,
}) => {
	const { teacher, editElsewhere, published } = await withPost(world, newPhone)
	await teacher.field("Text").fill("On Saturday")
	await teacher.back()
	await expect(teacher.text("Draft")).toBeVisible()
	await editElsewhere("On Sunday")
	await teacher.tap("Edit")
	await expect(teacher.page.getByRole("alert")).toContainText(/changed after you began.*On Sunday/)
	await expect(teacher.field("Text")).toHaveValue("On Saturday")
	await expect(teacher.button("Replace with my draft")).toBeVisible()

	await teacher.confirm("Discard draft")
	await expect(teacher.field("Text")).toHaveValue("On Sunday")
	await teacher.back()
	await expect(teacher.text("Draft")).toBeHidden()
	expect(await published()).toBe("On Sunday")
})

test("an edit saved offline replaces a newer text only once the teacher has seen both", async ({
	world,
	newPhone,
}) => {
	const { teacher, editElsewhere, published } = await withPost(world, newPhone)
	await teacher.goOffline()
	await teacher.field("Text").fill("On Saturday")
	await teacher.tap("Save")
	await expect(teacher.text("Pending")).toBeVisible()
	await editElsewhere("On Sunday")
	await teacher.goOnline()
	for (const text of [/changed on another device/, "On Sunday", "On Saturday"])
		await expect(teacher.text(text)).toBeVisible()
	expect(await published()).toBe("On Sunday")
	await teacher.tap("Try again")
	await expect.poll(published).toBe("On Saturday")
})

test("each of two homerooms has its own posts and its own draft", async ({ world, newPhone }) => {
	await loadFiles(world, { "classes.csv": "year,class,shift,homeroom\n2026,7-B,2,t.math" })
	const laptop = await world.as("t.math")
	for (const { id, name } of (await laptop.get("/classes")).body.classes)
		await laptop.post("/announcements", {
			clientId: randomUUID(),
			classGroupId: id,
			title: `For ${name}`,
			body: "Text",
		})
	const teacher = await newPhone("t.math")
	await teacher.tab("Classes")
	for (const name of ["7-A", "7-B"]) {
		await teacher.tap(new RegExp(`^My class.*${name}`))
		await teacher.text(teacher.t("myClass.announcements")).click()
		await expect(teacher.text(/^For /)).toHaveText([`For ${name}`])
		await teacher.tap("New announcement")
		await teacher.field("Title").fill("Begun")
		await teacher.back()
		await expect(teacher.button("Continue the draft")).toBeVisible()
		await teacher.back()
	}
})

test("a teacher's first message waits offline, and makes one thread though its answer is lost", async ({
	world,
	newPhone,
}) => {
	const [teacher, family] = [await newPhone("t.eng1"), await world.as("s0701")]
	await teacher.goOffline()
	await typeToJasur(teacher)
	await teacher.tap("Back", "New message", /^Aliyev Jasur.*Draft/, "Send")
	await expect(teacher.text("Pending")).toBeVisible()
	await teacher.page.route("**/threads", (route) => route.fetch().then(() => route.abort()), { times: 1 })
	await teacher.goOnline()
	await expect.poll(() => outboxOf(teacher), { timeout: 30_000 }).toEqual([])
	expect(await threadsOf(family)).toMatchObject([{ subject: "Essay", unread: 1 }])
	await teacher.tap("New message", "Aliyev Jasur")
	await expect(teacher.field("Message")).toHaveValue("")
})

test("a draft that outlives its sending is the same message when sent again", async ({ world, newPhone }) => {
	const [teacher, family] = [await newPhone("t.eng1"), await world.as("s0701")]
	await typeToJasur(teacher)
	// The storage is left as by a kill before the draft was cleared.
	await teacher.page.evaluate(() => {
		const remove = localStorage.removeItem.bind(localStorage)
		Storage.prototype.removeItem = (key) => void (key.includes("/typed/") || remove(key))
	})
	await teacher.tap("Send")
	await expect(teacher.button(/Where is it/)).toBeVisible()
	await teacher.relaunch()
	await teacher.tab("Messages")
	await teacher.tap("New message", /^Aliyev Jasur.*Draft/)
	await Promise.all([teacher.page.waitForResponse("**/threads"), teacher.tap("Send")])
	expect(await threadsOf(family)).toMatchObject([{ subject: "Essay", unread: 1 }])
})

test("a thread with a teacher who has left says so, and keeps a queued reply and a typed one", async ({
	world,
	newPhone,
}) => {
	const first = {
		clientId: randomUUID(),
		studentId: world.user("s0701").id,
		subject: "Essay",
		body: "Where is it?",
	}
	await (await world.as("t.eng1")).post("/threads", first)
	const family = await newPhone("s0701")
	await family.tab("Messages")
	await family.tap(/Where is it/)
	await family.goOffline()
	await family.field("Message").fill("Tomorrow")
	await family.tap("Send")
	await expect(family.text("Pending")).toBeVisible()
	await family.field("Message").fill("And also")
	await loadFiles(world, {
		"teachers.csv": `username,name,until\nt.eng1,${world.user("t.eng1").displayName},2027-01-15`,
	})
	await family.goOnline()
	await expect(family.page.getByRole("alert")).toContainText("This conversation is closed")
	await expect(family.button("Send")).toBeHidden()
	await expect(family.text(family.t("state.failed"))).toBeVisible()
	await expect(family.text("Tomorrow")).toBeVisible()
	await expect(family.field("Message")).toHaveValue("And also")
	await family.back()
	await expect(family.button(/Where is it.*Draft/)).toBeVisible()
})
