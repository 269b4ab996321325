import { checkLooks, expect, test } from "./support/office"

test("a student is found, moved, and given a new password on a slip", async ({ office, world }) => {
	await world.as("s0702")
	await office.getByRole("link", { name: "People", exact: true }).click()
	await checkLooks(office, "people")
	await office.getByLabel("Part of a name").fill("yo'ldosh")
	await office.keyboard.press("Enter")
	await expect(office.getByText("Found: 1", { exact: true })).toBeVisible()
	await office.getByRole("link", { name: "Yo‘ldosheva Ra’no" }).click()

	await office.getByLabel("Class", { exact: true }).selectOption("7-B")
	await office.getByRole("checkbox", { name: "eng2" }).uncheck()
	await office.getByRole("button", { name: "Move", exact: true }).click()
	await expect(office.getByRole("status")).toContainText("is in 7-B from 19 January 2027")
	await checkLooks(office, "student")

	await office.getByLabel("The old password will stop working").check()
	await office.getByRole("button", { name: "Issue a new password" }).click()
	const opened = office.context().waitForEvent("page")
	await office.getByRole("link", { name: "Open the slip to print" }).click()
	await expect((await opened).locator("code").first()).toHaveText("s0702")
})

test("a namesake is added once the clerk says that it is someone else", async ({ office }) => {
	await office.goto("/office/people")
	await office.getByRole("link", { name: "Add a student" }).click()
	await office.getByLabel("Full name").fill("Алиев Жасур")
	await office.getByLabel("Class", { exact: true }).selectOption("7-B")
	await office.getByRole("button", { name: "Add" }).click()
	await expect(office.getByText("The school already has Aliyev Jasur")).toBeVisible()
	await checkLooks(office, "new-student")
	await office.getByLabel("This is someone else").check()
	await office.getByRole("button", { name: "Add" }).click()
	await expect(office.getByRole("status")).toContainText("Алиев Жасур is added to 7-B")
})

test("a teacher is added, and another's leaving names the lessons that are left", async ({
	office,
	world,
}) => {
	await office.goto("/office/people/new-teacher")
	await checkLooks(office, "new-teacher")
	await office.getByLabel("Full name").fill("Karimov Olim")
	await office.getByRole("button", { name: "Add" }).click()
	await expect(office.getByRole("status")).toHaveText("Karimov Olim is added as a teacher.")

	const page = `/office/people/person/${world.user("t.math").id}`
	await office.goto(page)
	await office.getByLabel("Last day").fill("2027-01-30")
	await office.getByRole("button", { name: "Set the last day" }).click()
	await expect(office.getByText("7-A Matematika")).toBeVisible()
	await office.goto(page)
	await checkLooks(office, "teacher")
})
