import { expect, test } from "./support/fixtures"

const MATHS = /Lesson 1 .*7-A/

/** Waits until the browser stands this many entries after the app's first. */
const expectDepth = ({ page }, depth) =>
	expect.poll(() => page.evaluate(() => navigation.currentEntry.index)).toBe(depth)
const selectedTab = ({ page }) => page.getByRole("tab", { selected: true })

async function pressBack(phone, from, times = 1) {
	await expectDepth(phone, from)
	await phone.page.evaluate(
		(times) =>
			new Promise((resolve) => {
				addEventListener("popstate", () => resolve(null), { once: true })
				history.go(-times)
			}),
		times,
	)
}

test("Back closes a dialog, then a screen, then a tab, then leaves, all at one address", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("s0701")
	await phone.openSettings()
	await phone.tap(/^Sign out/)
	await expect(phone.page.getByRole("dialog")).toBeVisible()
	await expectDepth(phone, 3)
	expect([phone.page.url(), await phone.page.evaluate(() => history.state)]).toEqual([
		`${world.url}/`,
		{ backDepth: 3 },
	])

	await pressBack(phone, 3)
	await expect(phone.page.getByRole("dialog")).toBeHidden()
	await expect(phone.button("Devices")).toBeVisible()
	await pressBack(phone, 2)
	await expect(selectedTab(phone)).toHaveAccessibleName("More")
	await pressBack(phone, 1)
	await expect(selectedTab(phone)).toHaveAccessibleName("Diary")
	await phone.page.goBack()
	expect(phone.page.url()).toBe("about:blank")
})

test("the app's own arrow, a jump over several entries, Forward and a reload all keep the history in step", async ({
	newPhone,
}) => {
	const phone = await newPhone("s0701")
	await phone.openSettings()
	await phone.tap("Devices")
	await expectDepth(phone, 3)
	await phone.back()
	await pressBack(phone, 2, 2)
	await expect(selectedTab(phone)).toHaveAccessibleName("Diary")

	await phone.page.goForward()
	await expectDepth(phone, 0)
	await expect(selectedTab(phone)).toHaveAccessibleName("Diary")

	await phone.openSettings()
	await expectDepth(phone, 2)
	await phone.relaunch()
	await expect(selectedTab(phone)).toHaveAccessibleName("Diary")
	await expectDepth(phone, 0)
})

for (const width of [360, 1024]) {
	test(`at ${width} px, Back closes a log and keeps what was typed`, async ({ newPhone }) => {
		const teacher = await newPhone("t.math", { width })
		await teacher.tap(MATHS)
		await teacher.field("Topic").fill("Half written")
		await pressBack(teacher, 1)
		await expect(teacher.field("Topic")).toBeHidden()
		await teacher.tap(MATHS)
		await expect(teacher.field("Topic")).toHaveValue("Half written")
	})
}

test("Back keeps the room of a lesson that was being added", async ({ newPhone }) => {
	const teacher = await newPhone("t.math")
	await teacher.tap(teacher.t("addLesson.title"))
	await teacher.field("Room").fill("Hall")
	await pressBack(teacher, 1)
	await expect(teacher.field("Room")).toBeHidden()
	await teacher.tap(teacher.t("addLesson.title"))
	await expect(teacher.field("Room")).toHaveValue("Hall")
})

test("under the lock, Back neither opens nor closes anything", async ({ newPhone }) => {
	const teacher = await newPhone("t.math", { before: (page) => page.clock.install() })
	await teacher.tap(MATHS)
	for (const value of ["hidden", "visible"]) {
		await teacher.page.evaluate((value) => {
			Object.defineProperty(document, "visibilityState", { value, configurable: true })
			document.dispatchEvent(new Event("visibilitychange"))
		}, value)
		await teacher.page.clock.fastForward("05:01")
	}
	await expect(teacher.field("Enter your passcode")).toBeVisible()
	await pressBack(teacher, 1)
	await pressBack(teacher, 1)
	await expectDepth(teacher, 1)
	await teacher.unlock()
	await expect(teacher.field("Topic")).toBeVisible()
	await pressBack(teacher, 1)
	await expect(teacher.field("Topic")).toBeHidden()
})

test("after signing out, no entry of the history leads to the account's screens", async ({ newPhone }) => {
	const phone = await newPhone("s0701")
	await phone.openSettings()
	await phone.tap(/^Sign out/)
	await phone.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click()
	await expect(phone.field("Username")).toBeVisible()
	await expectDepth(phone, 0)
	await phone.page.goForward()
	await expectDepth(phone, 0)
	await expect(phone.field("Username")).toBeVisible()
})

test("the keyboard reaches nothing in a covered screen or tab, and a tap on the open tab closes its detail", async ({
	newPhone,
}) => {
	const teacher = await newPhone("t.math", { width: 1024 })
	const { page } = teacher
	await teacher.tap(/Lesson 1 .*7-A/)
	await teacher.openSettings()
	for (let presses = 0; presses < 30; presses++) {
		await page.keyboard.press("Tab")
		expect(await page.locator("[aria-hidden=true] :focus").count()).toBe(0)
	}
	await teacher.back()
	await teacher.tab("Today")
	await expect(teacher.field("Topic")).toBeVisible()
	await teacher.tab("Today")
	await expect(teacher.field("Topic")).toHaveCount(0)
})
