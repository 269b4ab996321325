import { expect, test } from "vitest"
import { sampleOffice } from "../../../testing/eachTest"
import { officeClient } from "../../../testing/officeClient"
import { passwordMatches } from "../../accounts/passwords"
import { setOfficePassword } from "../../office/clerks/accounts"

const SHEETS = "/office/sheets"
const NEW_TEACHER = { "Учителя.csv": "Логин;ФИО\nn1;<b>Aliyev</b> Sardor" }

const upload = (clerk, files) =>
	clerk.submit(SHEETS, `${SHEETS}/upload`, {
		files: Object.entries(files).map(([name, content]) => new File([content], name)),
	})
const press = (clerk, page, button, values = {}) =>
	clerk.submit(page, page.$(`form[action*=${button}]`).attr("action"), values)
const slipsUrl = (page) => page.$("a[href*='/slips/']").attr("href")

test("an upload is previewed, is stored once when confirmed, and leaves slips that sign in", async () => {
	const { world, clerk } = await sampleOffice()
	const preview = await upload(clerk, NEW_TEACHER)
	expect(preview.texts("[data-kind=changes] li")[0]).toContain("<b>Aliyev</b> Sardor")
	expect(world.user("n1")).toBeUndefined()

	const otherTab = await clerk.open(preview.url)
	const [done] = await Promise.all([press(clerk, preview, "confirm"), press(clerk, preview, "confirm")])
	expect((await press(clerk, otherTab, "confirm")).title).toBe("Done")
	expect(done.notice).toBe("Loaded from Учителя.csv — teachers: 1 added.")
	expect(world.record().filter((line) => line.startsWith("Loaded"))).toEqual([done.notice])
	expect((await clerk.open(SHEETS)).text).toContain("Not printed yet")

	const [username, password] = (await clerk.open(slipsUrl(done))).texts("code")
	expect(await passwordMatches(world.user(username).passwordHash, password)).toBe(true)
	const later = await clerk.open(SHEETS)
	expect((await clerk.open(slipsUrl(later))).texts("code")).toEqual(["n1", password])
	expect((await press(clerk, later, "erase")).errors).toEqual({ printed: "Tick this box first." })
	expect(slipsUrl(await press(clerk, later, "erase", { printed: "on" }))).toBeUndefined()
	expect((await clerk.open(slipsUrl(done))).text).toContain("no longer kept")
})
