import { AxeBuilder } from "@axe-core/playwright"
import { eq } from "drizzle-orm"
import { revokeDevices } from "../server/school/accounts/devices"
import { openSession } from "../server/school/accounts/sessions"
import { closeSchool } from "../server/plumbing/context"
import { DEMO_PASSWORD, openDemoSchool } from "../server/wiring/demo/demoSchool"
import { buildServer } from "../server/wiring/api/server"
import { feedReadPositions } from "../server/school/notifications/tables"
import { accountNamed } from "../server/school/office/accounts"
import { users } from "../server/school/users/tables"
import { loadFiles } from "../server/testing/actions"
import { TEST_PROVIDERS } from "../server/testing/sampleSchool"
import { test as base, expect } from "./support/fixtures"
import { layoutFaults } from "./support/layoutFaults"
import { starting, WEB_ROOT } from "./support/phone"
import { studentInDepth, studentRest } from "./support/studentWalk"
import { teacherInDepth, teacherRest } from "./support/teacherWalk"

const STUDENT = "s7a.1"
const LONG_NAMES = {
	[STUDENT]: "Abdurahmonova Mohinurbonu Shamsiddin qizi",
	"s7a.2": "Константинова Александра Владимировна",
	"t.math": "Преображенская Екатерина Александровна",
	"t.art": "Muhammadaliyeva Gulchehra Abdug‘aniyevna",
}

/** The demo school on a Tuesday noon, with long names. */
const test = base.extend({
	world: async ({ now }, provide) => {
		const ahead = Date.parse(now) - Date.now()
		const school = await openDemoSchool(TEST_PROVIDERS, () => Date.now() + ahead, { classSize: 6 })
		// No sheet can give an account a wholly different name.
		for (const [username, displayName] of Object.entries(LONG_NAMES))
			school.db.update(users).set({ displayName }).where(eq(users.username, username)).run()
		// With nothing read, the bell has its widest count.
		school.db.delete(feedReadPositions).run()
		await loadFiles(
			{ school },
			{
				"substitutions.csv": "date,class,period,room\n2027-01-19,7-A,6,Актовый зал",
			},
		)
		const server = buildServer(school, { webRoot: WEB_ROOT })
		await provide({ school, url: await server.listen({ host: "127.0.0.1", port: 0 }) })
		server.server.closeAllConnections()
		await server.close()
		await closeSchool(school)
	},
})

test.use({ now: "2027-01-19T07:00:00Z" })

const LARGEST = { language: "ru", theme: "dark", textScale: 1.3 }
const LOOKS = [
	{ ...LARGEST, width: 360, everyScreen: true },
	// The device's own text size is doubled too, so text is drawn at its cap.
	...[320, 360, 700].map((width) => ({ ...LARGEST, width, everyScreen: true, isCapped: true })),
	{ ...LARGEST, width: 1024 },
	{ ...LARGEST, width: 320, language: "uz" },
	...[360, 1024].flatMap((width) =>
		["ru", "uz", "en"].map((language) => ({ width, language, theme: "light", textScale: 0.9 })),
	),
]

for (const { width, everyScreen, isCapped, ...settings } of LOOKS) {
	const name = [width, ...(isCapped ? ["capped"] : []), ...Object.values(settings)].join("-")
	for (const [username, inDepth, rest] of [
		[STUDENT, studentInDepth, studentRest],
		["t.math", teacherInDepth, teacherRest],
	]) {
		test(`check 10: ${username}'s screens at ${name} have nothing clipped and no serious access fault`, async ({
			world,
			newPhone,
		}) => {
			test.slow()
			const before = async (page) => {
				await page.addInitScript(
					(stored) => localStorage.setItem("sd1/settings", stored),
					JSON.stringify(settings),
				)
				const browser = await page.context().newCDPSession(page)
				if (isCapped) await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } })
			}
			const phone = await newPhone(undefined, { width, language: settings.language, before })
			const { page, t } = phone

			async function look(screen, awaitedText?) {
				if (awaitedText) await expect(phone.text(awaitedText)).toBeVisible()
				await page.screenshot({ path: `test-results/screens/${name}/${screen}.png` })
				// Rows out of view are otherwise not laid out.
				await page.addStyleTag({ content: "* { content-visibility: visible !important }" })
				expect.soft(await page.evaluate(layoutFaults), screen).toEqual([])
				const { violations } = await new AxeBuilder({ page })
					.options({ resultTypes: ["violations"] })
					.analyze()
				const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical")
				expect
					.soft(
						serious.map(
							({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)=".*?"/g, "").slice(0, 160)}`,
						),
						screen,
					)
					.toEqual([])
			}

			await look("sign-in", t("signIn.help"))
			if (isCapped)
				await expect(page.getByRole("textbox").first()).toHaveCSS(
					"font-size",
					width < 360 ? "20.8px" : "24px",
				)
			const userId = accountNamed(world.school.db, username).id
			await world.school.write(() =>
				[1, 2, 3].map(() =>
					openSession(world.school, {
						userId,
						name: "Samsung Galaxy Z Fold Special Edition",
						platform: "android",
					}),
				),
			)
			await phone.submitCredentials(username, DEMO_PASSWORD)
			await look("device-limit", t("error.device_limit"))
			await phone.tap(t("devices.signOutOne"))
			await look("device-limit-asking", `${t("devices.signOutOne")}?`)
			await page
				.getByRole("dialog")
				.getByRole("button", { name: t("devices.signOutOne") })
				.click()
			await look("passcode", t("passcode.choose"))
			await phone.tap(starting(t("devices.renameOne", { name: "" })))
			await look("device-name", t("devices.name"))
			await phone.tap(t("common.cancel"))
			await phone.choosePasscode()
			await page.reload()
			await look("lock", t("passcode.enter"))
			await phone.unlock()
			await inDepth(phone, look, world)
			if (everyScreen) await rest(phone, look)
			await phone.goOnline()
			await world.school.write(() => revokeDevices(world.school.db, userId))
			await look("revoked", t("signIn.readSaved"))
		})
	}
}

test("the layout check itself notices each kind of fault", async ({ page }) => {
	await page.setContent(`<div style="width: 30px; overflow: hidden">Clipped</div><p>Under</p><p style="margin-top: -30px">Over</p>
		<p style="width: 30px; overflow-wrap: anywhere">Broken</p><div style="width: 3000px" role="button">Wide</div>`)
	expect((await page.evaluate(layoutFaults)).map((fault) => fault.split(":")[0])).toEqual([
		"clipped",
		"broken word",
		"overlap",
		"sideways scroll",
		"small target",
	])
})
