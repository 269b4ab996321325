import AxeBuilder from "@axe-core/playwright"
import { test as base, expect, type Page } from "@playwright/test"
import { CLERK } from "../../server/testing/officeClient"
import { startOfficeSchool } from "../../server/testing/officeSchool"
import { WEB_ROOT } from "./phone"

export { expect }

const LOOKS = [
	{ name: "360-ru-dark", width: 360, lang: "ru", colorScheme: "dark", fontSize: "130%" },
	{ name: "1280-light", width: 1280, lang: undefined, colorScheme: "light", fontSize: "" },
] as const

export async function signInToOffice(page: Page, { username, password } = CLERK) {
	await page.locator("[name=username]").fill(username)
	await page.locator("[name=password]").fill(password)
	await page.locator("main button").click()
}

/**
 * Loads the page again, narrow in Russian and then wide in its own language. Each must fit its width and pass
 * axe, and leaves a picture in test-results/screens.
 */
export async function checkLooks(page: Page, name: string) {
	const url = new URL(page.url())
	const own = await page.locator("html").getAttribute("lang")
	url.hash = ""
	for (const { width, lang, colorScheme, fontSize, ...look } of LOOKS) {
		url.searchParams.set("lang", lang ?? own!)
		await page.setViewportSize({ width, height: 800 })
		await page.emulateMedia({ colorScheme })
		await page.goto(url.href)
		await page.evaluate((size) => {
			document.documentElement.style.fontSize = size
			return document.fonts.ready
		}, fontSize)
		await page.screenshot({
			path: `test-results/screens/office-${name}-${look.name}.png`,
			fullPage: true,
			caret: "initial",
		})
		expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), `${name} fits`).toBe(width)
		const { violations } = await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze()
		expect
			.soft(
				violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
				name,
			)
			.toEqual([])
	}
}

export const test = base.extend({
	/** The school's time when the test begins. */
	now: [undefined, { option: true }],

	/** The real server on the sample school, in a data folder. */
	world: async ({ now }, provide) => {
		const world = await startOfficeSchool({ now, ticking: true, webRoot: WEB_ROOT })
		await provide(world)
		await world.close()
	},

	/** A signed-in page at /office, in the language of the `locale` option. It must keep to its policy. */
	office: async ({ browser, world, locale }, provide) => {
		const context = await browser.newContext({
			baseURL: world.url,
			locale,
			viewport: { width: 1280, height: 800 },
		})
		const page = await context.newPage()
		const faults = []
		page.on(
			"console",
			(message) => void (message.text().includes("Applying inline style") && faults.push(message.text())),
		)
		await page.goto("/office")
		await signInToOffice(page)
		await page.waitForURL("/office")
		await provide(page)
		await context.close()
		expect(faults).toEqual([])
	},
})
