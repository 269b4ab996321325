import { createHash } from "node:crypto"
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { test as base, chromium, expect } from "@playwright/test"
import { writeServiceWorker } from "../scripts/serviceWorker.mjs"
import { lessonsOn } from "../server/testing/actions"
import { startSampleSchool } from "../server/testing/sampleSchool"
import { LAUNCH_OPTIONS } from "./support/chromium"
import { Phone, WEB_ROOT } from "./support/phone"

const MATHS = /Lesson 1 .*7-A/

const test = base.extend({
	folder: async ({}, provide) => {
		const folder = mkdtempSync(join(tmpdir(), "school-diary-offline-"))
		cpSync(WEB_ROOT, join(folder, "web"), { recursive: true })
		await provide(folder)
		rmSync(folder, { recursive: true, maxRetries: 5 })
	},

	/** A server on its own copy of the web build. Once it stops, nothing listens at its address. */
	server: async ({ folder }, provide) => {
		const options = { file: join(folder, "school.sqlite"), webRoot: join(folder, "web"), ticking: true }
		let world = await startSampleSchool(options)
		const url = await world.listen()
		async function stop() {
			world.server.server.closeAllConnections()
			await world.close()
			await expect(fetch(url)).rejects.toThrow()
		}
		await provide({
			url,
			stop,
			webRoot: options.webRoot,
			password: world.passwordOf("t.math"),
			async start() {
				world = await startSampleSchool({
					...options,
					sheets: null,
					now: new Date(world.school.clock()).toISOString(),
				})
				await world.listen(Number(new URL(url).port))
			},
			async firstGrade() {
				const teacher = await world.as("t.math")
				return (await teacher.get(`/lessons/${(await lessonsOn(teacher))[0].id}/log`)).body.entries[0].grade
			},
		})
		if (world.server.server.listening) await stop()
	},

	/** Ends the browser, starts it again on the same profile with an empty HTTP cache, and opens the app. */
	coldStart: async ({ folder, server }, provide) => {
		let context
		await provide(async () => {
			await context?.close()
			context = await chromium.launchPersistentContext(join(folder, "profile"), {
				...LAUNCH_OPTIONS,
				locale: "en",
				viewport: { width: 360, height: 740 },
			})
			const page = await context.newPage()
			await (await context.newCDPSession(page)).send("Network.clearBrowserCache")
			await page.goto(server.url)
			return new Phone(page)
		})
		await context?.close()
	},

	/** Signed in, in a browser that holds the app's files. */
	teacher: async ({ server, coldStart }, provide) => {
		const phone = await coldStart()
		await phone.submitCredentials("t.math", server.password)
		await phone.choosePasscode()
		await phone.tab("More")
		await expect(phone.text(phone.t("install.startsOffline"))).toBeVisible()
		await phone.tab("Today")
		await provide(phone)
	},
})

/** Replaces the build with one whose bundle has another name and tells its release, and which has one more chunk. */
async function release({ webRoot }, name) {
	const page = readFileSync(join(webRoot, "index.html"), "utf8")
	const [before] = /_expo\/[^"]+\.js/.exec(page)
	const code = `${readFileSync(join(webRoot, before), "utf8")}\n;window.release = "${name}"`
	const after = before.replace(/[\da-f]{32}/, createHash("md5").update(code).digest("hex"))
	rmSync(join(webRoot, before))
	writeFileSync(join(webRoot, after), code)
	writeFileSync(join(webRoot, "_expo/chunk.js"), `// ${name}`)
	writeFileSync(join(webRoot, "index.html"), page.replace(before, after))
	await writeServiceWorker(webRoot)
	return { before, after }
}

const releaseOn = ({ page }) => page.evaluate(() => window.release ?? "first").catch(() => "reloading")
const isWaiting = ({ page }) => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)
const statusOf = ({ page }, path) =>
	page.evaluate(
		(path) =>
			fetch(path, { cache: "no-store" }).then(
				({ status }) => status,
				() => "unreachable",
			),
		path,
	)

async function saveGradeOffline(phone) {
	await phone.tap(MATHS)
	await phone.key("Aliyev Jasur", "Grade 4").click()
	await phone.tap("Save")
	await expect(phone.text("Pending")).toBeVisible()
}

async function expectSentOnReturn(phone, server) {
	await phone.unlock()
	await phone.tap(MATHS)
	await expect(phone.key("Aliyev Jasur", "Grade 4")).toBeChecked()
	await expect(phone.text("Pending")).toBeVisible()
	await server.start()
	await expect(phone.text("Sent")).toBeVisible({ timeout: 60_000 })
	expect(await server.firstGrade()).toBe(4)
}

test("with the server stopped: a cold start, a log saved, another cold start, and the log is sent on its return", async ({
	server,
	coldStart,
	teacher,
}) => {
	await server.stop()
	teacher = await coldStart()
	await teacher.unlock()
	await saveGradeOffline(teacher)
	const fonts = await teacher.page.evaluate(() => [...document.fonts].map(({ status }) => status))
	expect(fonts).toEqual(["loaded", "loaded", "loaded"])
	await expectSentOnReturn(await coldStart(), server)
})

test("a new release waits while an older tab is open, takes over at the next start, and sends the pending log", async ({
	server,
	coldStart,
	teacher,
}) => {
	await server.stop()
	await saveGradeOffline(teacher)
	const { before } = await release(server, "second")
	// The signal lasts for the release, and not for the log.
	await teacher.page.route(/\/log$/, (route) => route.abort())
	await server.start()
	const other = await teacher.openAnotherTab()
	await expect.poll(() => isWaiting(other)).toBe(true)
	await server.stop()

	await other.page.reload()
	await expect(other.text(/open in another tab/)).toBeVisible()
	expect([await releaseOn(teacher), await releaseOn(other), await isWaiting(other)]).toEqual([
		"first",
		"first",
		true,
	])
	expect(await statusOf(teacher, before)).toBe(200)

	teacher = await coldStart()
	await expect.poll(() => releaseOn(teacher)).toBe("second")
	expect([await statusOf(teacher, before), await statusOf(teacher, "_expo/chunk.js")]).toEqual([
		"unreachable",
		200,
	])
	await expectSentOnReturn(teacher, server)
})

test("reloading the app's only tab starts a waiting release, though another page of the site is open", async ({
	server,
	teacher,
}) => {
	await (await teacher.page.context().newPage()).goto(`${server.url}/health`)
	await release(server, "second")
	await teacher.page.reload()
	await expect.poll(() => isWaiting(teacher)).toBe(true)
	expect(await releaseOn(teacher)).toBe("first")
	await teacher.page.reload({ waitUntil: "commit" })
	await expect.poll(() => releaseOn(teacher)).toBe("second")
})

test("a release with a wrong file is not installed, and the last one still starts", async ({
	server,
	coldStart,
	teacher,
}) => {
	const { after } = await release(server, "second")
	writeFileSync(join(server.webRoot, after), "<h1>Top up your balance</h1>")
	const outcome = await teacher.page.evaluate(async () => {
		const { installing } = await (await navigator.serviceWorker.ready).update()
		return new Promise((resolve) => (installing.onstatechange = () => resolve(installing.state)))
	})
	expect(outcome).toBe("redundant")
	await server.stop()
	teacher = await coldStart()
	await teacher.unlock()
	await expect(teacher.button(MATHS)).toBeVisible()
	expect(await releaseOn(teacher)).toBe("first")
})

test("the service worker holds only the build's files, and answers for no other address", async ({
	server,
	teacher,
}) => {
	const { page } = teacher
	const kept = await page.evaluate(async () => {
		const requests = await Promise.all(
			(await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
		)
		return requests.flat().map(({ url }) => new URL(url).pathname)
	})
	expect(kept).toContain("/index.html")
	expect(kept.filter((path) => !existsSync(join(server.webRoot, path)))).toEqual([])

	await server.stop()
	for (const path of ["/office", "/office/", "/office/import", "/health", "/me", "/payments/return"]) {
		expect(await statusOf(teacher, path), path).toBe("unreachable")
		await expect((await page.context().newPage()).goto(server.url + path)).rejects.toThrow(
			"ERR_CONNECTION_REFUSED",
		)
	}
	await page.goto(`${server.url}/?from=chat`)
	await expect(teacher.field("Enter your passcode")).toBeVisible()
})

test("Chromium finds the app installable, and must ask the server for whatever tells of a release", async ({
	server,
	coldStart,
}) => {
	const { page } = await coldStart()
	const devTools = await page.context().newCDPSession(page)
	expect((await devTools.send("Page.getAppManifest")).errors).toEqual([])
	expect((await devTools.send("Page.getInstallabilityErrors")).installabilityErrors).toEqual([])

	const cachingOf = async (path) =>
		(await fetch(server.url + path, { method: "HEAD" })).headers.get("cache-control")
	for (const path of ["/", "/sw.js", "/banner-taps.js", "/manifest.webmanifest"])
		expect(await cachingOf(path), path).toBe("no-cache")
	expect(await cachingOf(await page.locator("script").last().getAttribute("src"))).toContain("immutable")
})

test("a file that the service worker would leave out fails the build", async ({ folder }) => {
	writeFileSync(join(folder, "web/huge.js"), Buffer.alloc(9 * 2 ** 20))
	await expect(writeServiceWorker(join(folder, "web"))).rejects.toThrow("huge.js")
})
