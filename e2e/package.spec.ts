import { execFile } from "node:child_process"
import { mkdirSync, mkdtempSync, readdirSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"
import { expect, test } from "@playwright/test"
import { startCommand } from "../server/testing/commandLine"
import { Phone } from "./support/phone"

const CHECKOUT = new URL("..", import.meta.url)
// The variables that `npm run` sets would point the inner npm back at the checkout.
const env = Object.fromEntries(
	Object.entries(process.env).filter(
		([name]) => !/^npm_(package|lifecycle|command|config_local_prefix)/.test(name),
	),
)
const npm = (cwd, ...words) => promisify(execFile)("npm", words, { cwd, env, maxBuffer: 2 ** 26 })

const SOURCES = {
	async "npm pack"(folder) {
		await npm(fileURLToPath(CHECKOUT), "pack", "--pack-destination", folder)
		return join(folder, readdirSync(folder)[0])
	},
	// This one installs what is committed.
	"a git URL": async () => `git+${CHECKOUT.href.replace(/\/$/, "")}`,
}

for (const [name, sourceIn] of Object.entries(SOURCES)) {
	test(`installed from ${name}, the demo runs the main job`, async ({ browser }) => {
		test.setTimeout(25 * 60_000)
		const folder = mkdtempSync(join(tmpdir(), "school-diary-package-"))
		const source = await sourceIn(folder)
		const home = join(folder, "home")
		mkdirSync(home)
		await npm(home, "install", "--prefix", home, source)

		const demo = await startCommand(["demo"], [join(home, "node_modules/.bin/school-diary")])
		try {
			await expect.poll(demo.output).toMatch(/t\.math/)
			const [teacher, student] = await Promise.all(
				["t.math", "s7a.1"].map(async (username) => {
					const phone = new Phone(
						await browser.newPage({ locale: "en", viewport: { width: 360, height: 740 } }),
					)
					await phone.page.goto(demo.url)
					await phone.submitCredentials(username, new RegExp(`${username} +/ (\\S+)`).exec(demo.output())[1])
					await phone.choosePasscode()
					return phone
				}),
			)
			const [, child] = (await student.button(/Switch child/).getAttribute("aria-label")).split(" · ")
			await student.tab("Grades")
			await teacher.tab("Week")
			await teacher.tap("Previous week", /7-A/)
			// It installs only if the package holds every file of the build.
			await teacher.page.waitForFunction(() => navigator.serviceWorker.controller)
			await teacher.page.context().setOffline(true)
			await teacher.key(child, "Late").first().click()
			await teacher.key(child, "Grade").and(teacher.page.locator("[aria-checked=false]")).first().click()
			await teacher.tap("Save")
			await expect(teacher.text("Pending")).toBeVisible()
			await teacher.goOnline()
			await expect(student.chip(/^New grade/)).toBeVisible()
		} finally {
			expect(await demo.stop()).toBe(0)
			rmSync(folder, { recursive: true })
		}
	})
}
