import { DAY } from "@school-diary/core"
import { lessonsOn, loadFiles, logLesson, saveOf } from "../server/testing/actions"
import { BUDGET, expectWithin, inView } from "./support/budget"
import { expect, test } from "./support/fixtures"
import { layoutFaults } from "./support/layoutFaults"

const LONG_SUBJECT = "Основы предпринимательства"
const MARKS = [
	5,
	{ attendance: "late" },
	{ grade: 2, comment: "Daftari yo‘q" },
	3,
	{ attendance: "absent" },
	4,
]

/** Monday evening, after six lessons with a topic and homework each. */
async function fullDay(world) {
	world.setTime("2027-01-18T01:00:00Z")
	const slots = [
		["Matematika", "t.math", "204"],
		["English", "t.eng1", "301"],
		["O‘zbek tili", "t.lang", "210"],
		["Fizika", "t.math", "204"],
		["История", "t.art", "105"],
		[LONG_SUBJECT, "t.eng2", "Актовый зал"],
	]
	const rows = slots.map((slot, index) => `7-A,Mon,${index + 1},${slot},2027-01-18`)
	await loadFiles(world, {
		"timetable.csv": ["class,weekday,period,subject,teacher,room,from", ...rows].join("\n"),
	})
	world.setTime("2027-01-18T13:00:00Z")
	for (const [index, { id }] of (await lessonsOn(await world.as("s0701"))).entries()) {
		const texts = {
			topic: "Сложение дробей с разными знаменателями",
			homework: "Стр. 45, упр. 135, выучить правило",
		}
		const teacher = await world.as(slots[index][1])
		const reply = await teacher.put(`/lessons/${id}/log`, saveOf(world, { s0701: MARKS[index] }, texts))
		expect(reply.status).toBe(200)
	}
}

test(
	"five full lessons are in view at 360 × 740, and the week strip sums up the day",
	BUDGET,
	async ({ world, newPhone }) => {
		await fullDay(world)
		const phone = await newPhone("s0701", { language: "ru" })
		await phone.page.screenshot({ path: "test-results/screens/glance/360.png" })
		const lessons = phone.button(/Сложение дробей.*выучить правило/)
		await expectWithin("Lessons in the diary", { atLeast: 5 }, inView(lessons))
		await expect(lessons.nth(2).getByRole("img", { name: "Комментарий учителя" })).toBeVisible()
		await expect(lessons.nth(0)).toContainText("каб. 204")
		await expect(lessons.nth(5)).toContainText("· Актовый зал")
		await expect(phone.choice(/^Понедельник/)).toHaveAccessibleName(
			`Понедельник, 18 января · Оценка 5, 2, 3, 4 · ${phone.t("state.absent")} · Комментарий учителя`,
		)
	},
)

test("a long subject leaves its grade in the card, and a class's name stays whole, at 130%", async ({
	world,
	newPhone,
}) => {
	await fullDay(world)
	const settings = JSON.stringify({ language: "ru", theme: "dark", textScale: 1.3 })
	const before = (page) =>
		page.addInitScript((stored) => localStorage.setItem("sd1/settings", stored), settings)
	const phone = await newPhone("s0701", { language: "ru", before })
	await expect(phone.text("7-A")).toHaveCSS("white-space", "nowrap")
	for (const screen of ["diary", "lesson"]) {
		if (screen === "lesson") await phone.tap(new RegExp(LONG_SUBJECT))
		for (const width of [320, 700]) {
			await phone.page.setViewportSize({ width, height: 1300 })
			await expect(phone.chip(/ценка 4$/)).toHaveCount(screen === "lesson" && width === 700 ? 2 : 1)
			await phone.page.screenshot({ path: `test-results/screens/glance/${screen}-${width}.png` })
			expect.soft(await phone.page.evaluate(layoutFaults), `${screen} at ${width}`).toEqual([])
		}
	}
})

test("a day opened from the timetable starts at its top, and gives way to today overnight", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("s0701", { viewport: { width: 360, height: 320 } })
	await phone.button(/O‘zbek tili/).scrollIntoViewIfNeeded()
	await expect(phone.text("18 January 2027")).not.toBeInViewport()
	await phone.tab("Timetable")
	await phone.tap(/^Th 21/)
	await expect(phone.text("21 January 2027")).toBeInViewport()

	await phone.tab("Timetable")
	await phone.tap(/^Mo 18/)
	world.advance(DAY)
	await phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")))
	await expect(phone.choice("Tuesday, 19 January")).toBeChecked()
})

test("tomorrow's homework is counted until it is ticked, and reads as changed once it is corrected", async ({
	world,
	newPhone,
}) => {
	const teacher = await world.as("t.math")
	await logLesson(world, teacher, "2027-01-18", {}, { homework: "Raed https://school.example/p4" })
	const phone = await newPhone("s0701")
	await phone.tap("Homework due · Tomorrow: 1 left")
	await expect(phone.page.getByRole("link", { name: "https://school.example/p4" })).toBeVisible()
	await phone.page.getByRole("checkbox", { name: "Raed" }).click()
	await phone.back()
	await expect(phone.button("Homework due · Tomorrow: all done")).toBeVisible()
	await expect(phone.chip("Done")).toBeVisible()

	await phone.choice("Tuesday, 19 January").click()
	await logLesson(world, teacher, "2027-01-18", {}, { homework: "Read p. 4" })
	await expect(phone.text("Due · Changed: Read p. 4")).toBeVisible()
	await phone.tap("Homework due · Tomorrow: 1 left")
	await expect(phone.text("Changed since you ticked it")).toBeVisible()
	await phone.page.getByRole("checkbox", { name: "Read" }).click()
	await expect(phone.text("Changed since you ticked it")).toBeHidden()
})

test("at 700 wide the right pane follows the day and the quarter", async ({ world, newPhone }) => {
	await logLesson(world, await world.as("t.math"), "2027-01-15", { s0701: 3 }, { topic: "Powers" })
	const phone = await newPhone("s0701", { width: 700 })
	await phone.tap(/O‘zbek tili/)
	await phone.choice("Tuesday, 19 January").click()
	await expect(phone.text("Tuesday, 19 January")).toBeVisible()
	await expect(phone.text("O‘zbek tili")).toHaveCount(2)
	await phone.tap("Previous week", "Previous week")
	await expect(phone.text(phone.t("pane.lesson"))).toBeVisible()

	await phone.tab("Grades")
	await phone.tap(/Matematika/)
	await expect(phone.text("Powers")).toBeVisible()
	await phone.choice("Q2").click()
	await expect(phone.text("Powers")).toBeHidden()
	await expect(phone.page.getByRole("heading", { name: "Matematika" })).toBeVisible()
})
