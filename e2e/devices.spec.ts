import { devices } from "@playwright/test"
import { sendOfficeMessage } from "../server/school/office/mail"
import { lessonsOn } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

const namesOn = async (client) => (await client.get("/devices")).body.devices.map(({ name }) => name).sort()
const signOutEverywhere = async (world, username) => (await world.as(username)).post("/auth/logout-all")

async function addChild(world, phone, username) {
	await phone.tap(/Switch child/, "Add a child")
	await phone.unlock()
	await phone.submitCredentials(username, world.passwordOf(username))
	await phone.synced(2)
}

/** Jasur's and Bekzod's, with Bekzod shown. */
async function parentsPhone(world, newPhone) {
	const phone = await newPhone("s0701")
	await addChild(world, phone, "s0705")
	return phone
}

test("browsers are named by what they run on, in the phone's language, and like ones are numbered", async ({
	world,
	newPhone,
}) => {
	for (const [username, model, language, name] of [
		["s0701", "Pixel 7", "en", "Chrome on Android"],
		["s0701", "Galaxy S24", "en", "Chrome on Android (2)"],
		["s0701", "iPhone 13", "ru", "Safari на iPhone"],
		["s0702", "Desktop Edge", "en", "Microsoft Edge on Windows"],
	]) {
		const phone = await newPhone(undefined, { language, userAgent: devices[model].userAgent })
		await phone.submitCredentials(username, world.passwordOf(username))
		await expect(phone.text(name)).toBeVisible()
	}
})

test("a phone named at its first sign-in has that name for each child, and again after signing out", async ({
	world,
	newPhone,
}) => {
	const [jasur, bekzod] = [await world.as("s0701"), await world.as("s0705")]
	const phone = await newPhone()
	await phone.submitCredentials("s0701", world.passwordOf("s0701"))
	await phone.tap(/^Rename /)
	await phone.choice("Mum's phone").click()
	await phone.tap("Save")
	await phone.choosePasscode()
	await addChild(world, phone, "s0705")
	for (const child of [jasur, bekzod]) expect(await namesOn(child)).toEqual(["Mum's phone", "Test phone"])

	await phone.openSettings()
	await phone.tap("Devices", "Rename Mum's phone")
	await phone.field("Device name").fill("Oyim")
	await phone.goOffline()
	await phone.tap("Save")
	await expect(phone.text(/Check your connection/)).toBeVisible()
	await phone.goOnline()
	await phone.tap("Save", "Rename Test phone")
	await expect(phone.text("Oyim")).toBeVisible()
	await phone.field("Device name").fill("Old tablet")
	await phone.tap("Save")
	await expect(phone.text("Old tablet")).toBeVisible()
	expect(await namesOn(bekzod)).toEqual(["Old tablet", "Oyim"])
	expect(await namesOn(jasur)).toEqual(["Oyim", "Test phone"])

	await phone.tap("Back", "Sign out", "Aliyev Jasur and O‘rinov Bekzod")
	await phone.submitCredentials("s0701", world.passwordOf("s0701"))
	await expect(phone.text("Oyim")).toBeVisible()
})

test("when the child shown is signed out from elsewhere, Sign-in names them and the other is one tap away", async ({
	world,
	newPhone,
}) => {
	const phone = await parentsPhone(world, newPhone)
	await signOutEverywhere(world, "s0705")
	await expect(phone.text(/^O‘rinov Bekzod was signed out on this device/)).toBeVisible()
	await expect(phone.field("Username")).toHaveValue("s0705")
	await phone.tap("Switch to Aliyev Jasur")
	await expect(phone.text("Jasur · 7-A")).toBeVisible()

	// A stranger's password does not open the child who is still signed in.
	await phone.tap(/Switch child/, /^O‘rinov Bekzod/)
	await phone.submitCredentials("s0702", world.passwordOf("s0702"))
	await expect(phone.text(/share one passcode/)).toBeVisible()
	await expect(phone.field("Enter your passcode")).toBeVisible()
})

for (const [choice, jasursStatus] of [
	["Only O‘rinov Bekzod", 200],
	["Aliyev Jasur and O‘rinov Bekzod", 401],
]) {
	test(`with two children, Sign out all offers "${choice}"`, async ({ world, newPhone }) => {
		const [jasur, bekzod] = [await world.as("s0701"), await world.as("s0705")]
		const phone = await parentsPhone(world, newPhone)
		await phone.openSettings()
		await phone.tap("Devices", "Sign out all", choice)
		await phone.synced(jasursStatus === 200 ? 1 : 0)
		await expect(jasursStatus === 200 ? phone.text("Jasur · 7-A") : phone.field("Username")).toBeVisible()
		expect([(await jasur.get("/me")).status, (await bekzod.get("/me")).status]).toEqual([jasursStatus, 401])
	})
}

test("another student on a revoked phone chooses their own passcode, and finds nothing of the first", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("s0701")
	await phone.tap("Next week")
	await phone.page.evaluate(() => dispatchEvent(new ErrorEvent("error", { error: new Error("Jasur's") })))
	await signOutEverywhere(world, "s0701")
	await phone.submitCredentials("s0702", world.passwordOf("s0702"))
	await phone.choosePasscode()
	await expect(phone.page.getByRole("radio", { name: /18 January/ })).toBeChecked()
	const left = (await phone.storedKeys()).filter(
		(key) => key.includes(world.user("s0701").id) || key === "sd1/errors",
	)
	expect(left).toEqual([])
})

test('"Forgot it?" keeps a typed announcement and reply', async ({ world, newPhone }) => {
	await sendOfficeMessage(world.school, ["t.math"], { subject: "Meeting", body: "At three" })
	const phone = await newPhone("t.math")
	async function inEachField(act) {
		await phone.tab("Messages")
		await phone.tap(/Meeting/)
		await act(phone.page.getByRole("textbox"), "I will come")
		await phone.back()
		await phone.tab("Classes")
		await phone.tap(/^My class/)
		await phone.choice("Announcements").click()
		await phone.tap(/^(New announcement|Continue the draft)$/)
		await act(phone.field("Title"), "Museum trip")
	}
	await inEachField((field, text) => field.fill(text))
	await phone.page.reload()
	await phone.tap("Forgot it?", "Sign out")
	await phone.submitCredentials("t.math", world.passwordOf("t.math"))
	await phone.choosePasscode()
	await phone.relaunch()
	await inEachField((field, text) => expect(field).toHaveValue(text))
})

test("Sign-in tells of unsent logs after a revocation, and of five wrong passcodes after a restart too", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("t.math")
	await phone.goOffline()
	await phone.tap(/Lesson 1 /)
	await phone.key("Aliyev Jasur", "Grade 5").click()
	await phone.tap("Save")
	await signOutEverywhere(world, "t.math")
	await phone.goOnline()
	await expect(phone.text(/^1 item has not been sent/)).toBeVisible()

	await phone.tap("Read saved data")
	await phone.unlock()
	await phone.tap("Sign in again")
	await expect(phone.button(/^Sign in/)).toHaveText(["Sign in"])

	await phone.page.reload()
	await phone.tap("Read saved data")
	for (const left of [4, 3, 2, 1]) {
		await phone.unlock("0000")
		await expect(phone.text(new RegExp(`${left} tr(y|ies) left`))).toBeVisible()
	}
	await phone.unlock("0000")
	await expect(phone.text(/wrong five times/)).toBeVisible()
	await phone.page.reload()
	for (const words of [/wrong five times/, /^1 item has not been sent/])
		await expect(phone.text(words)).toBeVisible()

	await phone.submitCredentials("t.math", world.passwordOf("t.math"))
	await phone.choosePasscode()
	const student = await world.as("s0701")
	await expect.poll(async () => (await lessonsOn(student))[0].entry?.grade).toBe(5)
	await phone.openSettings()
	await phone.confirm("Sign out")
	await expect(phone.field("Username")).toBeVisible()
	await expect(phone.text(/wrong five times|not been sent/)).toHaveCount(0)
})
