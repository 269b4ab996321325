import { lessonsOn } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

test("a lesson whose reply was lost is added once and confirmed, and is removed once it has no grade", async ({
	world,
	newPhone,
}) => {
	const [teacher, laptop] = [await newPhone("t.math"), await world.as("t.math")]
	const added = async () => (await lessonsOn(laptop)).filter((lesson) => lesson.addedInFreePeriod)
	await teacher.tap("Add a lesson")
	await teacher.choice("4 · 11:15").click()
	await teacher.page.route("**/lessons", (route) => route.fetch().then(() => route.abort()))
	await teacher.tap("Add")
	await expect(teacher.text("The lesson was added")).toBeVisible()
	expect(await added()).toHaveLength(1)

	await teacher.tap("Done", /Lesson 4 .*7-A/)
	await teacher.key("Aliyev Jasur", "Grade 5").click()
	await teacher.confirm("Remove this lesson")
	await expect(teacher.text(/^This lesson has grades/)).toBeVisible()
	await teacher.key("Aliyev Jasur", "Grade 5").click()
	await teacher.confirm("Remove this lesson")
	await expect(teacher.button(/Lesson 1 .*7-A/)).toBeVisible()
	await expect(teacher.button(/Lesson 4 .*7-A|^Unsent work/)).toHaveCount(0)
	expect(await added()).toEqual([])
})

test("the error of Add a lesson clears when the network returns, and on another day", async ({
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	const error = teacher.text(teacher.t("error.offline"))
	await teacher.tap("Add a lesson")
	await teacher.choice("4 · 11:15").click()
	await teacher.goOffline()
	await teacher.tap("Add")
	await expect(error).toBeVisible()
	await teacher.goOnline()
	await expect(error).toBeHidden()

	await teacher.page.route("**/lessons", (route) => route.abort())
	await teacher.tap("Add")
	await expect(error).toBeVisible()
	await teacher.tap("Next day")
	await expect(error).toBeHidden()
})

test.describe("on a Sunday", () => {
	test.use({ now: "2027-01-17T07:00:00Z" })

	test("Today leads to the next school day, and a lesson is added on that day", async ({ newPhone }) => {
		const teacher = await newPhone("t.math")
		await teacher.tap("Add a lesson")
		await expect(teacher.text("Monday, 18 January")).toBeVisible()
		await teacher.tap("Back", "Next school day: 18 January")
		await expect(teacher.page.getByRole("tab", { name: "Week", selected: true })).toBeVisible()
		await expect(teacher.text("Monday, 18 January")).toBeVisible()
	})

	test("Week shows the coming week, with a way back, and only missed logs ask for work", async ({
		newPhone,
	}) => {
		const teacher = await newPhone("t.math")
		await teacher.tab("Week")
		await expect(teacher.text("Monday, 18 January")).toBeVisible()
		await expect(teacher.text(/^(To complete|Incomplete|This week)$/)).toHaveCount(0)
		await teacher.tap("Previous week")
		await expect(teacher.text("To complete").first()).toBeVisible()
		await teacher.tap("This week")
		await expect(teacher.text("Monday, 18 January")).toBeVisible()
	})
})
