import { loadFiles } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

const MATHS = /Lesson 1 .*7-A/
const NAMES = Array.from({ length: 37 }, (_, index) => `Zokirov Bek${index + 10}`)
const LAST = "Семёнов Артём"

test.beforeEach(async ({ world }) => {
	const rows = NAMES.map((name, index) => `x${index},${name},7-A`)
	await loadFiles(world, { "students.csv": ["username,name,class", ...rows].join("\n") })
})

test("a log of 40 is full at its first paint, and draws the far rows as it is scrolled", async ({
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	const watch = await teacher.page.evaluateHandle(() => ({
		lowest: new Promise((resolve) => {
			const look = () => {
				const row = [...document.querySelectorAll("[role=group]")].at(-1)
				if (document.querySelector("textarea")) resolve(row?.getBoundingClientRect().bottom)
				else requestAnimationFrame(look)
			}
			look()
		}),
	}))
	await teacher.tap(MATHS)
	const { y: bar } = await teacher.button("Save").boundingBox()
	expect(await watch.evaluate(({ lowest }) => lowest)).toBeGreaterThan(bar - 10)
	await expect(teacher.text(NAMES[12])).toBeAttached()
	await expect(teacher.text(LAST)).not.toBeAttached()

	await teacher.page.mouse.move(180, 500)
	await expect(async () => {
		await teacher.page.mouse.wheel(0, 1000)
		await expect(teacher.text(LAST)).toBeInViewport({ timeout: 500 })
	}).toPass()
	await expect(teacher.page.getByRole("group")).toHaveCount(40)
})

test("the keyboard grades all 40, and a log opens at the last of them", async ({ newPhone }) => {
	const teacher = await newPhone("t.math")
	const { page } = teacher
	await teacher.tap(MATHS)
	await page.getByRole("group").first().getByRole("button").first().focus()
	// Faster than any scrolling is reported.
	await page.evaluate(async (keys) => {
		for (const key of keys) {
			document.activeElement.dispatchEvent(new KeyboardEvent("keydown", { key, bubbles: true }))
			await Promise.resolve()
		}
	}, "4".repeat(39))
	await page.keyboard.type("5")
	await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(40)
	await teacher.tap("Save", "Gradebook")
	await teacher.choice(teacher.t("gradebook.sort.average")).click()
	await teacher.tap(new RegExp(`${LAST}, 18 January`))
	await expect(teacher.key(LAST, "Grade 5")).toBeInViewport({ ratio: 1 })
})

test("a section that follows a table has its rows at its first paint", async ({ newPhone }) => {
	const teacher = await newPhone("t.math")
	await teacher.tab("Classes")
	await teacher.tap(/^My class/)
	const lessons = await teacher.choice("Timetable").evaluate(async (button) => {
		const count = () => document.body.textContent.split("Matematika").length
		const before = count()
		button.click()
		await new Promise(requestAnimationFrame)
		return count() - before
	})
	expect(lessons).toBeGreaterThan(0)
})
