import { test as base, expect } from "@playwright/test"
import { startCheckoutPages } from "../../server/wiring/demo/checkoutPages"
import { startSampleSchool } from "../../server/testing/sampleSchool"
import { Phone, WEB_ROOT } from "./phone"

export { expect }

export const test = base.extend({
	/** The school's time when the test begins. */
	now: [undefined, { option: true }],

	/** The real server on the sample school, with the providers' stand-in pages. */
	world: async ({ now }, provide) => {
		const pages = await startCheckoutPages(
			() => url,
			() => world.school.clock(),
		)
		const world = await startSampleSchool({ now, ticking: true, webRoot: WEB_ROOT, payments: pages.settings })
		const url = await world.listen()
		await provide(Object.assign(world, { url }))
		world.server.server.closeAllConnections()
		await Promise.all([world.close(), pages.close()])
	},

	/** Opens the app in a new profile, signed in if a username is given. The test fails if it contacts any other host. */
	newPhone: async ({ browser, world }, provide) => {
		const allowed = [world.url, world.school.payments.providerA.checkoutUrl].map(
			(address) => new URL(address).host,
		)
		const faults = []
		const contexts = []
		const watch = (request) =>
			void (
				request.url().startsWith("data:") ||
				allowed.includes(new URL(request.url()).host) ||
				faults.push(request.url())
			)

		await provide(async (username, { language = "en", width = 360, before = undefined, ...options } = {}) => {
			const context = await browser.newContext({
				locale: language,
				viewport: { width, height: 740 },
				...options,
			})
			contexts.push(context.on("request", watch))
			context.on("page", (page) => {
				page.on("websocket", watch).on("pageerror", (error) => faults.push(error.stack))
				page.on(
					"console",
					(message) =>
						void (message.text().includes("Content Security Policy") && faults.push(message.text())),
				)
			})
			const page = await context.newPage()
			await before?.(page)
			await page.goto(world.url)
			const phone = new Phone(page, language)
			if (username) {
				await phone.submitCredentials(username, world.passwordOf(username))
				await phone.choosePasscode()
			}
			return phone
		})
		await Promise.all(contexts.map((context) => context.close()))
		expect(faults).toEqual([])
	},
})
