import { checkLooks, expect, test } from "./support/office"

test("an absent teacher's lessons are covered or cancelled, and one is taken back", async ({ office }) => {
	const lesson = (name: string) => office.getByRole("group", { name: `19 January, ${name}` })
	await office.getByRole("link", { name: "Cover", exact: true }).click()
	await office.getByLabel("Absent teacher").selectOption("Rahimova Dilnoza")
	await office.getByLabel("Last day").fill("2027-01-19")
	await office.getByRole("button", { name: "Show the lessons" }).click()
	await lesson("Period 1, 7-A").getByLabel("Who takes it").selectOption("Ким Алёна")
	await lesson("Period 2, 7-B").getByLabel("Who takes it").selectOption("Cancel the lesson")
	await office.getByRole("button", { name: "Save the cover" }).click()
	await expect(lesson("Period 1, 7-A")).toContainText("Substitution: Ким Алёна")
	await checkLooks(office, "cover")

	await office.getByRole("link", { name: "What is arranged" }).click()
	await checkLooks(office, "arranged")
	await lesson("Period 2, 7-B").getByRole("button", { name: "Return to the timetable" }).click()
	await expect(office.getByRole("status")).toContainText("is as on the timetable again")
	await expect(lesson("Period 2, 7-B")).toHaveCount(0)
})

test("a class's day off is declared and taken back", async ({ office }) => {
	await office.goto("/office/cover/days-off")
	await office.getByLabel("First day").fill("2027-01-22")
	await office.getByLabel("For whom").selectOption("7-A")
	await office.getByRole("button", { name: "Declare a day off" }).click()
	await office.locator("form[action$='/confirm'] button").click()
	await expect(office.getByRole("status")).toHaveText("7-A: no school on 22 January 2027.")
	await checkLooks(office, "days-off")
	await office.getByRole("row", { name: "22 January" }).getByRole("button").click()
	await expect(office.getByRole("status")).toHaveText("7-A: the day off on 22 January 2027 is taken back.")
})
