import { expect, test } from "./support/fixtures"
import { layoutFaults } from "./support/layoutFaults"

const LARGEST = JSON.stringify({ language: "ru", theme: "dark", textScale: 1.3 })

for (const width of [360, 700]) {
	test(`at ${width} wide a crash leaves the tab bar, and its error can be copied from Settings`, async ({
		newPhone,
	}) => {
		const phone = await newPhone("t.math", {
			width,
			language: "ru",
			permissions: ["clipboard-read"],
			before: (page) => page.addInitScript((stored) => localStorage.setItem("sd1/settings", stored), LARGEST),
		})
		const { page, t } = phone
		async function look(screen, shown = page) {
			await shown.screenshot({ path: `test-results/screens/${width}-ru-dark-1.3/${screen}.png` })
			expect(await shown.evaluate(layoutFaults)).toEqual([])
		}

		// Each screen with a date writes it through this.
		await page.evaluate(() => {
			const { getDay } = Date.prototype
			window.mend = () => void (Date.prototype.getDay = getDay)
			Date.prototype.getDay = () => {
				throw new Error("A made-up fault")
			}
		})
		await phone.tab(t("tab.Week"))
		await expect(phone.text(t("crash.title"))).toBeVisible()
		await look("crash")
		await page.evaluate(() => {
			window.mend()
			dispatchEvent(
				new PromiseRejectionEvent("unhandledrejection", {
					promise: Promise.resolve(),
					reason: "Never caught",
				}),
			)
		})

		await phone.openSettings()
		await phone.tap(t("errorLog.title"), t("errorLog.copy"))
		await expect(phone.button(t("errorLog.copied"))).toBeVisible()
		expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
			/Never caught[^]*Error: A made-up fault\nat /,
		)
		await look("error-log-copied")
		await phone.tap(t("common.back"), t("common.back"))
		await phone.tab(t("tab.Week"))
		await phone.tap(t("common.retry"))
		await expect(phone.button(t("pager.next.week"))).toBeVisible()

		const second = await phone.openAnotherTab()
		await expect(second.button(t("app.useHere"))).toBeVisible()
		await look("other-tab", second.page)
	})
}
