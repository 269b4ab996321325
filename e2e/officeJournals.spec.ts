import { lessonsOn, loadFiles, logLesson, saveOf } from "../server/testing/actions"
import { checkLooks, expect, test } from "./support/office"

test.use({ locale: "ru", now: "2027-03-19T05:00:00Z" })

async function openTab(office, name) {
	await office.getByRole("link", { name: "Журналы", exact: true }).click()
	await office.locator(".tabs").getByRole("link", { name }).click()
}

/** Which way up each printed page lies. */
async function print(office, name) {
	const pdf = await office.pdf({ path: `test-results/screens/office-${name}.pdf`, preferCSSPageSize: true })
	const boxes = pdf.toString("latin1").matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)/g)
	return [...boxes].map(([, width, height]) => (Number(width) > Number(height) ? "landscape" : "portrait"))
}

async function download(office, control) {
	const [file] = await Promise.all([office.waitForEvent("download"), control.click()])
	return file.suggestedFilename()
}

test("the clerk finds whose logs are unfinished", async ({ office }) => {
	await openTab(office, "Незаполненные")
	await checkLooks(office, "unfinished")
	await office.getByRole("link", { name: "Ким Алёна" }).click()
	await expect(office.getByRole("row").nth(1)).toContainText(/12 января.*7-A.*Тема и посещаемость/)
	await checkLooks(office, "unfinished-teacher")
})

test("the clerk reads what a former teacher sent", async ({ office, world }) => {
	const teacher = await world.as("t.math")
	const [lesson] = await lessonsOn(teacher, "2027-03-19")
	await loadFiles(world, { "substitutions.csv": "date,class,period,teacher\n2027-03-19,7-A,1,t.art" })
	await teacher.put(
		`/lessons/${lesson.id}/log`,
		saveOf(world, { s0701: 5, s0703: { attendance: "absent" } }, { topic: "Дроби" }),
	)
	await openTab(office, "Поздние изменения")
	await expect(office.getByText("Aliyev Jasur: было «без оценки», стало «5»")).toBeVisible()
	await checkLooks(office, "late")
})

test("a journal of 40 students by 59 lessons prints on two sheets, before its topics", async ({
	office,
	world,
}) => {
	const joined = Array.from(
		{ length: 36 },
		(_, seat) => `n${seat},Abdurahmonova Shahnoza ${seat},7-A,long-secret,2026-09-02`,
	)
	await loadFiles(
		world,
		{ "students.csv": ["username,name,class,password,from", ...joined].join("\n") },
		{ confirm: true },
	)
	const teacher = await world.as("t.math")
	for (const day of [11, 12, 13, 14, 15]) {
		const marks = {
			s0701: 2 + (day % 4),
			s0702: { attendance: "late", grade: 4 },
			[`n${day}`]: { attendance: "absent" },
		}
		await logLesson(world, teacher, `2027-01-${day}`, marks, {
			topic: "Линейные уравнения",
			homework: `№ ${day}`,
		})
	}
	await openTab(office, "Классные журналы")
	await checkLooks(office, "journal-classes")
	await office.getByRole("link", { name: "7-A" }).click()
	await office.getByLabel("Предмет").selectOption("Matematika")
	await office.getByRole("button", { name: "Показать" }).click()
	await expect(office.getByRole("row", { name: "Aliyev Jasur" }).last()).toContainText("3.80")
	await checkLooks(office, "journal")
	expect(await print(office, "journal")).toEqual(Array(4).fill("landscape"))
	expect(await download(office, office.getByRole("link", { name: "Скачать за год" }))).toMatch(
		/7-A.*2026\.xlsx$/,
	)
})

test("finals are loaded from their page, and each report card prints on its own sheet", async ({
	office,
}) => {
	await openTab(office, "Итоговые оценки")
	await checkLooks(office, "finals")
	await office.getByLabel("Класс", { exact: true }).selectOption("7-A")
	expect(await download(office, office.getByRole("button", { name: "Скачать" }))).toMatch(/7-A, III.*\.xlsx$/)
	const buffer = Buffer.from("Четверть;Логин;Предмет;Оценка\n3;s0701;Matematika;4")
	await office
		.getByLabel("Заполненные ведомости")
		.setInputFiles({ name: "Итоговые.csv", mimeType: "text/csv", buffer })
	await office.getByRole("button", { name: "Проверить" }).click()
	await office.locator("form[action*=confirm] button").click()
	await expect(office.getByRole("status")).toBeVisible()

	await openTab(office, "Табели")
	await office.getByRole("link", { name: "7-A" }).click()
	const card = office.getByRole("group", { name: "Aliyev Jasur" })
	await expect(card.getByRole("row", { name: "Matematika" })).toHaveText("Matematika5—4—")
	await checkLooks(office, "cards")
	expect(await print(office, "cards")).toEqual(Array(4).fill("portrait"))
})
