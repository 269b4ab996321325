import { HOUR } from "@school-diary/core"
import { runCommand } from "../server/testing/commandLine"
import { CLERK } from "../server/testing/officeClient"
import { checkLooks, expect, signInToOffice, test } from "./support/office"

test("the first page shows what needs attention, in the language chosen", async ({ office, world }) => {
	world.school.events.emit("backup", new Error("no room"))
	await office.reload()
	await expect(office.getByRole("listitem").first()).toContainText("Today’s backup failed")
	await checkLooks(office, "home")
	await office.getByRole("link", { name: "O‘zbekcha" }).click()
	await office.getByRole("link", { name: "Bugun", exact: true }).click()
	await expect(office.getByRole("heading", { level: 1 })).toHaveText("Dushanba, 18-yanvar")
})

test("after signing out, Back shows nothing, and a wrong password is named", async ({ office }) => {
	expect(await office.evaluate(() => document.cookie)).toBe("")
	await office.getByRole("button", { name: "Sign out" }).click()
	await office.waitForURL("/office/sign-in")
	await office.goBack()
	await expect(office.getByRole("heading", { level: 1 })).toHaveText("Office sign-in")
	await signInToOffice(office, { ...CLERK, password: "wrong" })
	await expect(office.getByLabel("Password")).toHaveAccessibleDescription("Wrong username or password.")
	await expect(office.getByLabel("Password")).toBeFocused()
	await expect(office.getByLabel("Username")).toHaveValue("clerk")
	await checkLooks(office, "sign-in")
})

test("a clerk changes their password, though the session ended meanwhile", async ({ office, world }) => {
	async function change() {
		await office.getByLabel("Present password").fill(CLERK.password)
		await office.getByLabel("New password", { exact: true }).fill("qor olma daftar")
		await office.getByLabel("New password again").fill("qor olma daftar")
		await office.getByRole("button", { name: "Change password" }).click()
	}
	await office.getByRole("link", { name: "My password" }).click()
	world.advance(3 * HOUR)
	await change()
	await expect(office.getByText("Your session has ended")).toBeVisible()
	await signInToOffice(office)
	await expect(office.getByRole("alert")).toContainText("That was not done")
	await change()
	await expect(office.getByRole("status")).toContainText("was changed")
	await checkLooks(office, "password")
})

test("the record finds a change by a part of the name", async ({ office, world }) => {
	for (const username of ["s0701", "s0703"])
		await runCommand("reset-password", username, "--data", world.data)
	await office.getByRole("link", { name: "Who changed what" }).click()
	await expect(office.getByRole("listitem")).toHaveCount(2)
	await checkLooks(office, "record")
	await office.getByLabel("Name or number").fill("jasur")
	await office.getByRole("button", { name: "Show" }).click()
	await expect(office.getByRole("listitem")).toHaveText([/On the server.*Aliyev Jasur/])
})
