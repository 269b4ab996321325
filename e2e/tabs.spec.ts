import { lessonsOn } from "../server/testing/actions"
import { LAUNCH_OPTIONS } from "./support/chromium"
import { test as base, expect } from "./support/fixtures"

const MATHS = /Lesson 1 .*7-A/
const ELSEWHERE = /open in another tab/
const HOST = "school.test"

/** The browser reaches the test's server by a name, so it trusts it no more than an address on a school's network. */
const test = base.extend({
	world: ({ world }, provide) => provide({ ...world, url: world.url.replace("127.0.0.1", HOST) }),
})
test.use({
	launchOptions: {
		...LAUNCH_OPTIONS,
		args: [`--host-resolver-rules=MAP ${HOST} 127.0.0.1`, "--no-proxy-server"],
	},
})

async function grade(tab, student, key) {
	await tab.tap(MATHS)
	await tab.key(student, key).click()
}

test("on plain HTTP one tab is live, and grades given in two tabs in turn are all kept", async ({
	world,
	newPhone,
}) => {
	const first = await newPhone("t.math")
	expect(await first.page.evaluate(() => "locks" in navigator)).toBe(false)
	await grade(first, "Aliyev Jasur", "Grade 5")

	const second = await first.openAnotherTab()
	await expect(second.text(ELSEWHERE)).toBeVisible()
	await first.key("Yo‘ldosheva", "Grade 3").click()
	await second.tap("Use it here")
	await expect(first.text(ELSEWHERE)).toBeVisible()
	await second.unlock()
	await grade(second, "Семёнов Артём", "Grade 4")

	await first.tap("Use it here")
	await expect(second.text(ELSEWHERE)).toBeVisible()
	await first.unlock()
	await first.tap(MATHS, "Save")
	await expect(first.text("Sent")).toBeVisible()
	const teacher = await world.as("t.math")
	const { entries } = (await teacher.get(`/lessons/${(await lessonsOn(teacher))[0].id}/log`)).body
	expect(entries.map((entry) => entry.grade)).toEqual([5, 3, 4])
})

test("on plain HTTP the app says that installing needs HTTPS", async ({ newPhone }) => {
	const phone = await newPhone()
	await expect(phone.text(phone.t("install.needsHttps"))).toBeVisible()
	await expect(phone.button(/Install the app/)).toBeHidden()
})

test("a reload makes no second live tab, and closing the live one frees one other", async ({ newPhone }) => {
	const first = await newPhone("t.math")
	await grade(first, "Aliyev Jasur", "Grade 5")
	const tabs = new Set([first, await first.openAnotherTab(), await first.openAnotherTab()])

	async function onlyLiveTab() {
		let live
		await expect(async () => {
			live = []
			for (const tab of tabs) if (!(await tab.text(ELSEWHERE).isVisible())) live.push(tab)
			expect(live.length).toBe(1)
			expect(await live[0].field("Enter your passcode").isVisible()).toBe(true)
		}).toPass({ timeout: 30_000 })
		return live[0]
	}

	for (const tab of tabs) {
		await tab.page.reload()
		await onlyLiveTab()
	}
	const closing = await onlyLiveTab()
	tabs.delete(closing)
	await closing.page.close()
	const freed = await onlyLiveTab()
	await freed.unlock()
	await freed.tap(MATHS)
	await expect(freed.key("Aliyev Jasur", "Grade 5")).toBeChecked()
})

test("a tab that was frozen is replaced, and stores nothing when it wakes to a late reply", async ({
	newPhone,
}) => {
	const first = await newPhone("t.math")
	let held
	await first.page.route("**/log", (route) => void (held = route))
	await grade(first, "Aliyev Jasur", "Grade 5")
	await first.tap("Save")
	await expect.poll(() => !!held).toBe(true)
	const devTools = await first.page.context().newCDPSession(first.page)
	await devTools.send("Debugger.enable")
	await devTools.send("Debugger.pause")

	const second = await first.openAnotherTab()
	await second.unlock()
	await second.tap(MATHS)
	await expect(second.key("Aliyev Jasur", "Grade 5")).toBeChecked()

	await devTools.send("Debugger.disable")
	await expect(first.text(ELSEWHERE)).toBeVisible()
	await first.page.evaluate(() => {
		window.written = []
		Storage.prototype.setItem = Storage.prototype.removeItem = (key) => window.written.push(key)
	})
	await Promise.all([first.page.waitForEvent("requestfinished"), held.continue()])
	await first.page.waitForTimeout(500)
	expect(await first.page.evaluate(() => window.written)).toEqual([])
})
