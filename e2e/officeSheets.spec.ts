import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { read, utils, write } from "@e965/xlsx"
import { schoolDate } from "@school-diary/core"
import { runCommand, startCommand } from "../server/testing/commandLine"
import { madeUpQuarters } from "../server/wiring/demo/sheets"
import { checkLooks, expect, signInToOffice, test as base } from "./support/office"
import { Phone } from "./support/phone"

const test = base.extend({
	/** The built command on an empty data folder, with the sign-in that `office-account` printed. */
	served: async ({}, provide) => {
		const data = mkdtempSync(join(tmpdir(), "school-diary-"))
		const { stdout } = await runCommand("office-account", "zavuch", "--data", data)
		const account = { username: "zavuch", password: /password is (\S+)/.exec(stdout)[1] }
		const server = await startCommand(["serve", "--data", data])
		await provide({ ...server, data, account })
		await server.stop()
		rmSync(data, { recursive: true })
	},
})
test.use({ locale: "ru" })

/** The template as a clerk would fill it in, under its own headings. */
function filledIn(template: Buffer, secondClass: string) {
	const book = read(template)
	const tabs = {
		Школа: [["Школа «Пример» № 5", "https://diary.example.uz"]],
		Четверти: madeUpQuarters({ today: schoolDate(Date.now()), quarterIndex: 1, weeksGone: 2 }).map(
			({ year, term, start, end }) => [year, term, start, end],
		),
		Звонки: [[1, 1, "08:30", "09:15"]],
		Учителя: [["", "Соколова Ирина", "ru"]],
		Классы: [["", "5-А", 1, "Соколова Ирина"]],
		Ученики: [
			["", "Семёнов Артём", "5-А", "", "", "", "ru"],
			["", "Yo‘ldosheva Ra’no", secondClass],
		],
		Расписание: ["Пн", "Вт", "Ср", "Чт", "Пт", "Сб"].map((day) => [
			"5-А",
			day,
			1,
			"Математика",
			"Соколова Ирина",
			"204",
		]),
	}
	for (const [name, rows] of Object.entries(tabs))
		utils.sheet_add_aoa(book.Sheets[name], rows, { origin: "A2" })
	return {
		name: "Наша школа.xlsx",
		mimeType: "application/octet-stream",
		buffer: write(book, { type: "buffer" }),
	}
}

async function upload(page, files) {
	await page.getByLabel("Файлы").setInputFiles(files)
	await page.getByRole("button", { name: "Загрузить и проверить" }).click({ timeout: 60_000 })
}

test("a clerk goes from an empty data folder to a student's first sign-in, in Russian", async ({
	served,
	page,
	browser,
}) => {
	test.slow()
	await page.goto(`${served.url}/office`)
	await signInToOffice(page, served.account)
	await page.getByRole("link", { name: "Начните с загрузки таблиц" }).click()
	await expect(page.getByRole("heading", { level: 2 })).toHaveText([/^1\./, /^2\./, /^3\./])
	await checkLooks(page, "sheets-empty")

	const [download] = await Promise.all([
		page.waitForEvent("download", { timeout: 60_000 }),
		page.getByRole("link", { name: "Скачать шаблон" }).click({ timeout: 60_000 }),
	])
	expect(download.suggestedFilename()).toBe("Шаблон.xlsx")
	const template = readFileSync(await download.path())

	await upload(page, filledIn(template, "5-Я"))
	await expect(page.getByText("Наша школа.xlsx [Ученики], строка 3, столбец «Класс»")).toBeVisible()
	await checkLooks(page, "sheets-problems")
	await page.getByRole("link", { name: "Попробовать ещё раз" }).click()

	await upload(page, filledIn(template, "5-А"))
	await page.getByText("ученики: добавлено 2").click()
	await expect(page.getByText("Семёнов Артём").first()).toBeVisible()
	await checkLooks(page, "sheets-preview")
	await page.getByRole("button", { name: "Подтвердить и сохранить" }).click({ timeout: 60_000 })
	await expect(page.getByRole("status")).toContainText("Загружено из Наша школа.xlsx")
	await checkLooks(page, "sheets-done")

	const [slips] = await Promise.all([
		page.waitForEvent("popup"),
		page.getByRole("link", { name: "Открыть для печати" }).click(),
	])
	await expect(slips.getByRole("article")).toHaveCount(3)
	const printed = await slips.pdf({ preferCSSPageSize: true, path: "test-results/screens/office-slips.pdf" })
	expect(printed.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(2)
	const [username, password] = await slips
		.getByRole("article")
		.filter({ hasText: "Семёнов Артём" })
		.locator("code")
		.allInnerTexts()

	await page.getByRole("link", { name: "Продолжить" }).click()
	await expect(page.getByText("Хранятся до")).toBeVisible()
	await checkLooks(page, "sheets")
	await page.getByLabel("Все напечатаны").check()
	await page.getByRole("button", { name: "Стереть с сервера" }).click()
	await expect(page.getByRole("status")).toContainText("стёрто карточек: 3")
	expect(readdirSync(join(served.data, "slips"))).toEqual([])

	const phone = new Phone(
		await browser.newPage({ locale: "ru", viewport: { width: 360, height: 740 } }),
		"ru",
	)
	await phone.page.goto(served.url)
	await expect(phone.text("Школа «Пример» № 5")).toBeVisible()
	await phone.submitCredentials(username, password)
	await phone.choosePasscode()
	await phone.tab("Оценки")
	await expect(phone.text("Математика").first()).toBeVisible()
	await phone.page.close()
})

test("several files are previewed together, and a doubt is confirmed only once it is ticked", async ({
	office,
	world,
}) => {
	const csv = (name, text) => ({ name, mimeType: "text/csv", buffer: Buffer.from(text) })
	await office.getByRole("link", { name: "Таблицы", exact: true }).click()
	await upload(office, [
		csv("Учителя.csv", "Логин;ФИО;Телефон\nt.math;Raximova Dilnoza;1"),
		csv("Счета.csv", "Номер;Логин;Название;Сумма;Срок\nA-1;s0701;Автобус;650000;01.02.2027"),
		csv("Итоговые.csv", "Четверть;Логин;Предмет;Оценка\n2;s0703;Matematika;4"),
		csv("Замены.csv", "Дата;Класс;Урок;Отменён\n25.01.2027;7-A;1;да"),
	])
	await expect(office.locator("[data-kind=doubts]")).toContainText("станет Raximova Dilnoza")
	await expect(office.locator("[data-kind=changes]")).toContainText(
		/II четверть 2026 года.*650\s000\sсум.*1 февраля 2027/,
	)
	await checkLooks(office, "sheets-doubts")
	const confirm = office.getByRole("button", { name: "Подтвердить и сохранить" })
	await confirm.click()
	await expect(office.getByRole("checkbox")).toBeFocused()
	await office.getByRole("checkbox").check()
	await confirm.click()
	await expect(office.getByRole("heading", { name: "Готово" })).toBeVisible()
	expect(world.user("t.math").displayName).toBe("Raximova Dilnoza")
})
