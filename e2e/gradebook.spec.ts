import { loadFiles, logLesson } from "../server/testing/actions"
import { BUDGET, counting, expectWithin } from "./support/budget"
import { expect, test } from "./support/fixtures"

const COURSE = "7-A Matematika"

test(
	"a grade of unknown date is corrected in five taps, offline, and is marked until it is sent",
	BUDGET,
	async ({ world, newPhone }) => {
		const tablet = await world.as("t.math")
		await logLesson(world, tablet, "2027-01-15", { s0701: 2 })
		const teacher = await newPhone("t.math")
		await teacher.goOffline()
		await teacher.relaunch()
		const tapped = await counting(teacher, "pointerup")

		await teacher.tab("Classes")
		await teacher.tap(COURSE, "Aliyev Jasur, 15 January, Grade 2")
		await teacher.key("Aliyev Jasur", "Grade 4").click()
		await teacher.tap("Save")
		await expectWithin("Correcting a grade of unknown date: taps", 5, tapped)

		await teacher.back()
		await expect(teacher.button("Aliyev Jasur, 15 January, Grade 4, Not sent yet")).toBeVisible()
		await teacher.goOnline()
		await expect(teacher.button("Aliyev Jasur, 15 January, Grade 4")).toBeVisible()
		await logLesson(world, tablet, "2027-01-16", { s0701: 5 })
		await expect(teacher.chip("Aliyev Jasur, Average 4.50")).toBeVisible()
	},
)

test("a gradebook opens at today with names and dates staying in view, and an old quarter needs the network", async ({
	world,
	newPhone,
}) => {
	const letters = [..."bcdfghjklmnpqrstvxyz"]
	const pupils = letters.map(
		(one) => `z.${one},Z${one.repeat(6)} ${one.toUpperCase().repeat(5)},7-A,2026-09-02`,
	)
	await loadFiles(world, { "students.csv": ["username,name,class,from", ...pupils].join("\n") })
	const teacher = await newPhone("t.math")
	await teacher.goOffline()
	await teacher.tab("Classes")
	await teacher.tap(COURSE)
	await expect(teacher.button(/^18 January/)).toBeInViewport()

	await teacher.button("Aliyev Jasur, 18 January").hover()
	await teacher.page.mouse.wheel(-2000, 0)
	await expect(teacher.button(/^11 January/)).toBeInViewport()
	await expect(async () => {
		await teacher.page.mouse.wheel(0, 2000)
		await expect(teacher.button("Zzzzzzz ZZZZZ, 11 January")).toBeInViewport({ timeout: 1000 })
	}).toPass()
	await expect(teacher.button("Zzzzzzz ZZZZZ")).toBeInViewport()
	await expect(teacher.button(/^11 January/)).toBeInViewport()

	await teacher.choice("Q2").click()
	await expect(teacher.button("Aliyev Jasur")).toBeVisible()
	await teacher.choice("Q1").click()
	await expect(teacher.text("Not downloaded")).toBeVisible()
	await teacher.goOnline()
	await expect(teacher.button("Aliyev Jasur")).toBeVisible()
})

test("a colleague's grade is read-only, and the student's page shows no classmate and writes to the family", async ({
	world,
	newPhone,
}) => {
	await loadFiles(world, {
		"teachers.csv": "username,name\nt.new,Yangi Ustoz",
		"substitutions.csv": "date,class,period,teacher\n2027-01-16,7-A,1,t.new",
	})
	await logLesson(world, await world.as("t.new"), "2027-01-16", { s0701: 3, s0702: 5 })
	const tablet = await world.as("t.math")
	await logLesson(world, tablet, "2027-01-15", { s0701: { grade: 4, comment: "Neat" } }, { topic: "Powers" })
	await logLesson(world, tablet, "2027-01-14", { s0701: { attendance: "absent" } })
	const teacher = await newPhone("t.math")
	await teacher.tab("Classes")
	await teacher.tap(COURSE)
	await expect(teacher.chip("Aliyev Jasur, 16 January, Grade 3")).toBeVisible()

	await teacher.choice("Sort by average").click()
	await expect(teacher.chip(/, Average /)).toHaveText(["5.00", "3.50", "—", "—"])
	// One of the two with no grade has yet to join the class.
	const toCallOn = teacher.page.getByRole("checkbox", { name: "To call on: 1" })
	await toCallOn.click()
	await expect(teacher.chip(/, Average /)).toHaveText(["—"])
	await toCallOn.click()

	await teacher.tap("Aliyev Jasur")
	await expect(teacher.chip("Average 3.50")).toBeVisible()
	for (const text of ["Powers", "Neat", "Absent", "Yangi Ustoz"])
		await expect(teacher.text(text)).toBeVisible()
	await expect(teacher.text(/ldosheva/)).toBeHidden()
	await teacher.tap("Write to the family")
	await teacher.field(teacher.t("messages.subject")).fill("Powers")
	await teacher.field(teacher.t("messages.text")).fill("Please come in")
	await teacher.tap("Send")
	const family = await world.as("s0701")
	await expect
		.poll(async () => (await family.get("/threads")).body.threads)
		.toMatchObject([{ subject: "Powers" }])
})
