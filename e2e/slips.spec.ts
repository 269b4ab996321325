import { mkdirSync } from "node:fs"
import { createRequire } from "node:module"
import { pathToFileURL } from "node:url"
import { writePasswordFiles } from "../server/school/office/slips/files"
import { loadFiles } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

const NAME = "Специализированная школа «Пример» № 5"
const LANGUAGES = ["en", "ru", "uz"]

// Near a printer's resolution.
test.use({ deviceScaleFactor: 3 })

/** What a camera would read in a picture. */
async function scan(browser, picture: Buffer) {
	const camera = await browser.newPage()
	await camera.addScriptTag({ path: createRequire(import.meta.url).resolve("jsqr") })
	const read = await camera.evaluate(
		async (bytes) => {
			const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]))
			const { width, height } = image
			const canvas = new OffscreenCanvas(width, height).getContext("2d")
			canvas.drawImage(image, 0, 0)
			return globalThis.jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data
		},
		[...picture],
	)
	await camera.close()
	return read
}

test("slips print eight to a sheet, and one leads from its code to the diary", async ({
	world,
	page,
	browser,
	newPhone,
}, { outputDir }) => {
	const rows = Array.from({ length: 16 }, (_, at) => `n${at},Abdurahmonova Gulnoza,7-B,${LANGUAGES[at % 3]}`)
	const { passwords } = await loadFiles(world, {
		"school.csv": `name,address\n${NAME},${world.url}`,
		"students.csv": ["username,name,class,locale", ...rows].join("\n"),
		"teachers.csv": "name,locale\nВалиев Умид,ru",
	})
	mkdirSync(outputDir, { recursive: true })
	const complaints = []
	page.on("console", (message) => complaints.push(message.text()))
	await page.goto(pathToFileURL(writePasswordFiles(world.school, outputDir, passwords)[1]).href)
	const printed = await page.pdf({ preferCSSPageSize: true, path: "test-results/screens/slips.pdf" })
	expect([printed.toString("latin1").match(/\/Type \/Page\b/g).length, complaints]).toEqual([3, []])

	const slip = page.getByRole("article").last()
	await expect(slip).toContainText(NAME)
	await expect(slip.getByRole("listitem")).toHaveCount(3)
	const [address, username, password] = await slip.getByRole("definition").allInnerTexts()
	expect([address, await scan(browser, await slip.screenshot())]).toEqual([world.url, world.url])

	const phone = await newPhone()
	await expect(phone.text(NAME)).toBeVisible()
	await phone.submitCredentials(username, password)
	await phone.choosePasscode()
	await expect(phone.page.getByRole("tab", { name: "Diary" })).toBeVisible()
})

test("Sign-in keeps the school's name while the server is silent, and follows a new one", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone()
	const { page } = phone
	await expect(phone.text("Bog‘ishamol namuna maktabi")).toBeVisible()
	await loadFiles(world, { "school.csv": `name\n${NAME}` })
	await page.route("**/school", (route) => route.abort())
	await Promise.all([
		page.waitForEvent("requestfailed", (request) => request.url().endsWith("/school")),
		page.reload(),
	])
	await expect(phone.text("Bog‘ishamol namuna maktabi")).toBeVisible()
	await page.unroute("**/school")
	await page.reload()
	await expect(phone.text(NAME)).toBeVisible()
})
