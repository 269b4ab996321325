import { sendOfficeMessage } from "../server/school/office/mail"
import { expect, test } from "./support/fixtures"

test("a wrong password's error goes when the password is changed", async ({ newPhone }) => {
	const phone = await newPhone()
	const error = phone.text(phone.t("error.wrong_credentials"))
	await phone.submitCredentials("s0701", "not the one")
	await expect(error).toBeVisible()
	await phone.field("Password").fill("another")
	await expect(error).toBeHidden()
})

test("a failed read and a failed action clear when the server answers, with no change of network", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("s0701")
	const error = phone.text(phone.t("error.offline"))
	const cutOff = () => phone.page.route(/\/devices/, (route) => route.abort())
	async function restore() {
		await phone.page.unrouteAll()
		await sendOfficeMessage(world.school, ["s0701"], { subject: "News", body: "Back" })
	}
	await phone.openSettings()
	await cutOff()
	await phone.tap(new RegExp(`^${phone.t("devices.title")}`))
	await expect(error).toBeVisible()
	await restore()
	await expect(phone.text(phone.t("devices.thisOne"))).toBeVisible({ timeout: 4000 })

	await cutOff()
	await phone.tap(/^Rename/, "Save")
	await expect(error).toBeVisible()
	await restore()
	await expect(error).toBeHidden()
	await expect(phone.button("Save")).toBeVisible()
})
