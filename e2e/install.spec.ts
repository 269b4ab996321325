import { devices } from "@playwright/test"
import { logLesson } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"
import { layoutFaults } from "./support/layoutFaults"
import { starting } from "./support/phone"

const OFFER = /Install the app/
const IPHONE = { userAgent: devices["iPhone 13"].userAgent, hasTouch: true }

test("the offer opens the browser's prompt once, then gives the steps, and is gone after installing", async ({
	newPhone,
}) => {
	const phone = await newPhone()
	await phone.page.evaluate(() => {
		window.prompts = 0
		dispatchEvent(Object.assign(new Event("beforeinstallprompt"), { prompt: async () => window.prompts++ }))
	})
	await phone.tap(OFFER, OFFER)
	await expect(phone.text(/In the browser’s menu/)).toBeVisible()
	expect(await phone.page.evaluate(() => window.prompts)).toBe(1)
	await phone.page.evaluate(() => dispatchEvent(new Event("appinstalled")))
	await expect(phone.button(OFFER)).toBeHidden()
})

for (const language of ["ru", "uz"]) {
	test(`an iPhone is told in ${language} to install before signing in, with nothing clipped`, async ({
		newPhone,
	}) => {
		const settings = JSON.stringify({ language, theme: "dark", textScale: 1.3 })
		const before = (page) =>
			page.addInitScript((stored) => localStorage.setItem("sd1/settings", stored), settings)
		const phone = await newPhone(undefined, { ...IPHONE, language, width: 320, before })
		const { page, t } = phone
		const offer = phone.button(starting(t("install.title")))
		await expect(offer).toContainText(t("install.beforeSignIn"))
		expect((await offer.boundingBox()).y).toBeLessThan(
			(await phone.field(t("signIn.username")).boundingBox()).y,
		)
		await offer.click()
		await phone.text(t("install.ownStorage")).scrollIntoViewIfNeeded()
		await page.screenshot({ path: `test-results/screens/install-${language}.png` })
		expect(await page.evaluate(layoutFaults)).toEqual([])
	})
}

test("the browser is asked to keep the storage once somebody has signed in", async ({ world, newPhone }) => {
	const before = (page) =>
		page.addInitScript(() => void (navigator.storage.persist = async () => (window.wasAsked = true)))
	const phone = await newPhone(undefined, { before })
	await expect(phone.button(OFFER)).toBeVisible()
	expect(await phone.page.evaluate(() => window.wasAsked)).toBeUndefined()
	await phone.submitCredentials("s0701", world.passwordOf("s0701"))
	await phone.choosePasscode()
	expect(await phone.page.evaluate(() => window.wasAsked)).toBe(true)
})

test("where a page may not show a banner, the service worker does, and a tap on it opens the news", async ({
	world,
	newPhone,
}) => {
	const before = (page) =>
		page.addInitScript(() => {
			window.Notification = Object.assign(
				function () {
					throw new TypeError("Illegal constructor")
				},
				{ permission: "granted" },
			)
			ServiceWorkerRegistration.prototype.showNotification = async (_title, { data }) =>
				void (window.shown = data)
		})
	const { page } = await newPhone("s0701", { before })
	await page.evaluate(() => navigator.serviceWorker.ready)
	await logLesson(world, await world.as("t.math"), "2027-01-16", { s0701: 5 })
	const data = await (await page.waitForFunction(() => window.shown)).jsonValue()
	await page
		.context()
		.serviceWorkers()[0]
		.evaluate((data) => {
			const tap = { notification: { data, close() {} }, waitUntil: (work) => work.catch(() => undefined) }
			self.dispatchEvent(Object.assign(new Event("notificationclick"), tap))
		}, data)
	await expect(page.getByRole("heading", { name: "New on this phone" })).toBeVisible()
})
