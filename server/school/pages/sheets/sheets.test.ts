import { expect, test } from "vitest"
import { sampleOffice } from "../../../testing/eachTest"
import { officeClient } from "../../../testing/officeClient"
import { passwordMatches } from "../../accounts/passwords"
import { resetPassword } from "../../office/accounts"
import { tablesOfRows } from "../../office/apart/importJob"
import { setOfficePassword } from "../../office/clerks/accounts"
import { importTables } from "../../office/import"
import { keepSlips } from "../../office/slips/batches"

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

test("problems are named by file, row and column, and the sound file beside them is not stored", async () => {
	const { world, clerk } = await sampleOffice()
	const page = await upload(clerk, {
		...NEW_TEACHER,
		"students.csv": "name,class\nOlimov Bek,7-Z",
		"a.pdf": "%",
	})
	expect(page.texts("[data-kind=refusals] li")).toEqual([
		expect.stringContaining("a.pdf: "),
		expect.stringContaining('students.csv, row 2, column "class": '),
	])
	expect([page.$("main form").length, world.user("n1")]).toEqual([0, undefined])
})

test("no file, too many, or too many bytes is refused with the limit", async () => {
	const { clerk } = await sampleOffice()
	expect((await upload(clerk, {})).errors).toEqual({ files: "Choose a file first." })
	const many = Object.fromEntries(Array.from({ length: 101 }, (_, at) => [`${at}.csv`, "x"]))
	for (const files of [many, { "students.csv": Buffer.alloc(20 * 2 ** 20 + 1) }])
		expect((await upload(clerk, files)).errors.form).toContain("100, and 20 MB")
})

test("a doubt must be ticked, and a preview that the school has overtaken is shown anew instead of stored", async () => {
	const { world, clerk } = await sampleOffice()
	const preview = await upload(clerk, {
		"teachers.csv": "username,name\nt.math,Raximova Dilnoza\nn1,Olimov Bek",
	})
	expect(preview.texts("[data-kind=doubts] li")).toHaveLength(1)
	expect((await press(clerk, preview, "confirm")).errors).toEqual({ checked: "Tick this box first." })

	await importTables(world.school, tablesOfRows({ teachers: [{ username: "n1", name: "Olimov Bek" }] }))
	const anew = await press(clerk, preview, "confirm", { checked: "on" })
	expect(anew.errors.form).toContain("changed while you were reading")
	expect([anew.text.includes("Olimov"), world.user("t.math").displayName]).toEqual([
		false,
		"Rahimova Dilnoza",
	])
	expect(anew.$("[name=checked]").is(":checked")).toBe(false)
	await press(clerk, anew, "confirm", { checked: "on" })
	expect(world.user("t.math").displayName).toBe("Raximova Dilnoza")
})

test("a preview is its own clerk's, and cannot be confirmed after going back", async () => {
	const { world, clerk } = await sampleOffice()
	const preview = await upload(clerk, NEW_TEACHER)
	const account = { username: "other", password: "other-password" }
	await setOfficePassword(world.school, account.username, account.password)
	const other = officeClient(world.url)
	await other.signIn(account)
	expect((await other.open(preview.url)).title).toBe("This page is out of date")

	expect(await press(clerk, preview, "cancel")).toMatchObject({
		title: "Sheets",
		notice: "Nothing was stored.",
	})
	expect((await press(clerk, preview, "confirm")).errors.form).toContain("no longer kept")
	expect(world.user("n1")).toBeUndefined()
})

test("the downloaded school and the empty template load back with no change", async () => {
	const { clerk } = await sampleOffice()
	const [school, template] = await Promise.all(
		["school", "template"].map((name) => clerk.open(`${SHEETS}/${name}`)),
	)
	expect(school.headers.get("content-disposition")).toContain("School%202027-01-18.xlsx")
	const page = await upload(clerk, {
		"School 2027-01-18.xlsx": school.bytes,
		"Template.xlsx": template.bytes,
	})
	expect(page.title).toBe("Nothing would change")
})

test("a whole school's slips are drawn too, until their passwords change", async () => {
	const { world, clerk } = await sampleOffice()
	const id = keepSlips(world.school, world.data, Array(1500).fill(await resetPassword(world.school, "s0701")))
	expect((await (await clerk.request(`${SHEETS}/slips/${id}`)).text()).match(/<article/g)).toHaveLength(1500)
	await resetPassword(world.school, "s0701")
	expect((await clerk.open(`${SHEETS}/slips/${id}`)).text).toContain("their passwords have changed")
})
