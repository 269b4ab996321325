import { DAY } from "@school-diary/core"
import { lessonsOn, logLesson } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

const savedViews = async (phone) => (await phone.storedKeys()).filter((key) => key.includes("/view/"))

test("check 1: a fresh install signs in, sets a passcode and shows today's lessons", async ({
	world,
	newPhone,
}) => {
	await logLesson(
		world,
		await world.as("t.math"),
		"2027-01-18",
		{},
		{ topic: "Fractions", homework: "p. 14" },
	)
	const phone = await newPhone("s0701")
	await expect(phone.button(/^\d \d\d:\d\d /)).toHaveCount(3)
	await expect(phone.button(/Matematika/)).toContainText(/Rahimova Dilnoza · Room\s204.*Fractions.*p\. 14/)
})

test("no network, a wrong password and too many tries each say what to do", async ({ newPhone }) => {
	const phone = await newPhone()
	await expect(phone.field("Password")).toHaveAttribute("autocomplete", "current-password")
	await phone.goOffline()
	await phone.submitCredentials("s0701", "guess")
	await expect(phone.text(/Check your connection/)).toBeVisible()
	await phone.goOnline()
	for (let tries = 0; tries < 6; tries++) {
		await phone.tap("Sign in")
		await expect(phone.button("Sign in")).toHaveAttribute("aria-busy", "false")
		await expect(phone.text(tries < 5 ? /ask the school office/ : /Try again in \d+ seconds/)).toBeVisible()
	}
})

test("check 2: a fourth device sees the three, and signing one out finishes its sign-in", async ({
	world,
	newPhone,
}) => {
	const first = await newPhone("s0701")
	await Promise.all([world.as("s0701"), world.as("s0701")])
	const fourth = await newPhone()
	await fourth.submitCredentials("s0701", world.passwordOf("s0701"))
	await expect(fourth.text("Device limit reached")).toBeVisible()
	for (const time of [/^Signed in 18 January/, /^Last used 18 January/])
		await expect(fourth.text(time)).toHaveCount(3)
	await fourth.button("Sign it out").last().click()
	await expect(fourth.text(/^Chrome on \w+ will need the password again/)).toBeVisible()
	await expect(first.text("Matematika")).toBeVisible()
	await fourth.page.getByRole("dialog").getByRole("button", { name: "Sign it out" }).click()
	await fourth.choosePasscode()

	// The revoked one is back at Sign-in, with its saved data behind the passcode.
	await first.tap("Read saved data")
	await first.unlock()
	await expect(first.text("Matematika")).toBeVisible()
	await expect(first.button("Sign in again")).toBeVisible()
})

test("check 9: Sign out all returns both devices to Sign-in", async ({ newPhone }) => {
	const [one, other] = [await newPhone("s0701"), await newPhone("s0701")]
	await one.openSettings()
	await one.tap("Devices")
	await expect(one.text("This device")).toHaveCount(1)
	await one.confirm("Sign out all")
	for (const phone of [one, other]) await expect(phone.field("Username")).toBeVisible()
	await expect.poll(() => savedViews(one)).toEqual([])
})

test("a parent adds a second child behind the passcode, and switches in two taps offline", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("s0701")
	await phone.tap(/Switch child/, "Add a child")
	await phone.unlock()
	await phone.submitCredentials("t.math", world.passwordOf("t.math"))
	await expect(phone.text(/cannot share a phone/)).toBeVisible()
	await phone.submitCredentials("s0705", world.passwordOf("s0705"))
	await expect(phone.text("Bekzod · 7-B")).toBeVisible()
	await phone.synced(2)

	await phone.goOffline()
	for (const [child, time] of [
		[/^Aliyev Jasur/, "08:30"],
		[/^O‘rinov Bekzod/, "14:25"],
	]) {
		await phone.tap(/Switch child/, child)
		await expect(phone.button(/Matematika/)).toContainText(time)
	}
	await phone.tap(/Matematika/)
	await expect(phone.text("O‘rinov Bekzod")).toBeVisible()
})

test("each of a family's phones has its own language and its own new marks", async ({ world, newPhone }) => {
	const [child, father] = [await newPhone("s0701"), await newPhone("s0701", { language: "ru" })]
	await logLesson(world, await world.as("t.math"), "2027-01-18", { s0701: 5 })
	await child.tab("Grades, 1")
	await expect(child.chip("New grade 5")).toBeVisible()
	await child.tab("Diary")
	await child.tab("Grades")
	await expect(child.chip(/grade 5$/i)).toBeVisible()
	await father.tab("Оценки")
	await expect(father.chip("Новая оценка 5")).toBeVisible()
})

test("wrong passcodes are counted across a restart, and the fifth erases the account", async ({
	newPhone,
}) => {
	const phone = await newPhone("s0701")
	for (const left of [4, 3, 2, 1]) {
		await phone.page.reload()
		await phone.unlock("0000")
		await expect(phone.text(new RegExp(`${left} tr(y|ies) left`))).toBeVisible()
		await expect(phone.page.getByText("Matematika")).toBeHidden()
	}
	await phone.unlock("0000")
	await expect(phone.field("Username")).toBeVisible()
	await expect.poll(async () => (await phone.storedKeys()).sort()).toEqual(["sd1/school", "sd1/session"])
})

test("five minutes in the background lock the app, and unlocking returns to the unsaved log", async ({
	newPhone,
}) => {
	const teacher = await newPhone("t.math", { before: (page) => page.clock.install() })
	await teacher.tap(/Lesson 1 /)
	await teacher.field("Topic").fill("Half written")
	const show = (value) =>
		teacher.page.evaluate((value) => {
			Object.defineProperty(document, "visibilityState", { value, configurable: true })
			document.dispatchEvent(new Event("visibilitychange"))
		}, value)
	await show("hidden")
	await expect(teacher.page.getByTestId("cover")).toBeVisible()
	await teacher.page.clock.fastForward("05:01")
	await show("visible")
	await expect(teacher.field("Topic")).toBeHidden()
	await teacher.unlock()
	await expect(teacher.field("Topic")).toHaveValue("Half written")
})

test("changing the passcode asks for the old one", async ({ newPhone }) => {
	const phone = await newPhone("s0701")
	await phone.openSettings()
	await phone.tap("Change the passcode")
	await phone.unlock()
	for (const label of ["Choose a passcode", "Repeat the passcode"]) await phone.field(label).fill("654321")
	await expect(phone.button("Devices")).toBeVisible()
	await phone.page.reload()
	await phone.unlock("654321")
	await expect(phone.text("Matematika")).toBeVisible()
})

test("an expired session stays readable and takes no edits until the teacher signs in again", async ({
	world,
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	world.advance(121 * DAY)
	await teacher.relaunch()
	await teacher.tap(/Lesson 1 /)
	await expect(teacher.key("Aliyev Jasur", "Grade 5")).toBeDisabled()
	world.advance(-121 * DAY)
	await teacher.tap("Sign in again")
	await teacher.submitCredentials("t.math", world.passwordOf("t.math"))
	await expect(teacher.key("Aliyev Jasur", "Grade 5")).toBeEnabled()
})

test("a signed-out teacher's pending log is hidden from the next, and is sent when its owner returns", async ({
	world,
	newPhone,
}) => {
	const student = await world.as("s0701")
	const grade = async () => (await lessonsOn(student))[0].entry?.grade
	const phone = await newPhone("t.math")
	await phone.goOffline()
	await phone.tap(/Lesson 1 /)
	await phone.key("Aliyev Jasur", "Grade 5").click()
	await phone.tap("Save", "Back")
	await phone.openSettings()
	await phone.tap("Sign out")
	await expect(phone.text(/1 item has not been sent/)).toBeVisible()
	await phone.button("Sign out").last().click()

	await phone.goOnline()
	await phone.submitCredentials("t.lang", world.passwordOf("t.lang"))
	await phone.choosePasscode()
	await expect(phone.text("Unsent work")).toBeHidden()
	expect(await grade()).toBeUndefined()
	await phone.openSettings()
	await phone.confirm("Sign out")

	await phone.submitCredentials("t.math", world.passwordOf("t.math"))
	await expect.poll(grade).toBe(5)
})
