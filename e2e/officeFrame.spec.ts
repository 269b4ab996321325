import { checkLooks, expect, test } from "./support/office"

test("the first page opens", async ({ office }) => {
	await expect(office.getByRole("heading", { name: "Overview" })).toBeVisible()
	await checkLooks(office, "home")
})
