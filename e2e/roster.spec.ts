import { loadFiles, logLesson } from "../server/testing/actions"
import { BUDGET, expectWithin, inView } from "./support/budget"
import { expect, test } from "./support/fixtures"

const MATHS = /Lesson 1 .*7-A/

test(
	"a log opens on 5 names under a long last homework, shows 7 further down, and opens at the right namesake",
	BUDGET,
	async ({ world, newPhone }) => {
		const names = [..."BCDEFGHIJKLMNOPQRS"].map((letter) => `Abbosov ${letter}ek`)
		const rows = [...names, "Kim Anna", "Kim Anna"].map((name, index) => `x${index},${name},7-A`)
		await logLesson(
			world,
			await world.as("t.math"),
			"2027-01-16",
			{},
			{ topic: "Powers", homework: "p. 12 ".repeat(250) },
		)
		await loadFiles(world, { "students.csv": ["username,name,class", ...rows].join("\n") })
		const teacher = await newPhone("t.math")
		await teacher.tap(MATHS)
		const namesInView = inView(teacher.text(/^Abbosov .ek$/))
		await expectWithin("Names as a log opens", { atLeast: 5 }, namesInView)
		await expect(teacher.text(names[0])).toBeInViewport({ ratio: 1 })
		await teacher.text(names[8]).evaluate((name) => name.scrollIntoView())
		await expect(teacher.text(names[15])).toBeInViewport({ ratio: 1 })
		await expectWithin("Names further down", { atLeast: 7 }, namesInView)
		await expect(teacher.page.getByText(/^Kim Anna/)).toHaveText(["Kim Anna (x18)", "Kim Anna (x19)"])

		await teacher.tap("Gradebook")
		await teacher.button(names[14]).evaluate((name) => name.scrollIntoView())
		await teacher.tap(/Kim Anna \(x18\).*18 January/)
		await expect(teacher.key("Kim Anna (x18)", "Grade 5")).toBeInViewport({ ratio: 1 })
		await teacher.text("Kim Anna (x18)").click()
		await expect(teacher.page.getByRole("heading", { name: "Kim Anna (x18)" })).toBeVisible()
	},
)

test("a written test is entered and saved from the keyboard alone", async ({ world, newPhone }) => {
	await loadFiles(world, {
		"students.csv": "username,name,class\nx1,Kim Anna,7-A\nx2,Li Vera,7-A\nx3,Pak Oleg,7-A",
	})
	const teacher = await newPhone("t.math", { width: 1280 })
	const { keyboard } = teacher.page
	await teacher.tap(MATHS)
	const rows = teacher.page.getByRole("group")
	await expect(rows).toHaveCount(6)
	await teacher.field("Homework").focus()
	while ((await rows.locator(":focus").count()) === 0) await keyboard.press("Tab")
	for (const key of ["5", "-", "ArrowDown", "2", "ArrowUp", "0", "ArrowDown", "3", "Control+s"])
		await keyboard.press(key)
	await expect(teacher.text("Sent")).toBeVisible()
	const chosen = await rows.evaluateAll((all) =>
		all.slice(0, 6).map((row) => row.querySelector("[aria-checked=true]")?.ariaLabel),
	)
	expect(chosen).toEqual(["Grade 5", "Absent", undefined, undefined, "Grade 3", undefined])
})

test("a double tap on Save stays in the log, which asks for its topic, and its saves and draft are one piece of unsent work", async ({
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	await teacher.goOffline()
	await teacher.tap(MATHS)
	await teacher.key("Aliyev Jasur", "Grade 5").click()
	await teacher.button("Save").dblclick({ delay: 80 })
	await expect(teacher.text("Add a topic to complete this log.")).toBeVisible()
	await teacher.key("Aliyev Jasur", "Absent").click()
	await expect(teacher.text("Aliyev Jasur is marked absent, so the 5 was cleared.")).toBeVisible()
	await teacher.tap("Save")
	await teacher.field("Topic").fill("Fractions")
	await teacher.tap("Back", /^Unsent work/)
	await expect(teacher.text(/^Discard would lose/)).toHaveText([
		"Discard would lose: Topic · Students marked: 1",
	])
	const promise = teacher.text("It is saved on this phone, and will be sent by itself.")
	await expect(promise).toHaveCount(0)
	await teacher.tap("Open", "Save", "Back")
	await expect(promise).toBeVisible()
	await teacher.confirm("Discard")
	await expect(teacher.text("Everything has been sent")).toBeVisible()
})

test("a draft says that its lesson has gone to another teacher", async ({ world, newPhone }) => {
	const teacher = await newPhone("t.math")
	await teacher.tap(MATHS)
	await teacher.key("Aliyev Jasur", "Grade 5").click()
	await loadFiles(world, { "substitutions.csv": "date,class,period,teacher\n2027-01-18,7-A,1,t.art" })
	await expect(teacher.text(/no longer in your timetable/)).toBeVisible()
})
