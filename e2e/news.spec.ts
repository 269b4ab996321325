import { sendOfficeMessage } from "../server/school/office/mail"
import { logLesson } from "../server/testing/actions"
import { bannersOn, recordBanners } from "./support/banners"
import { expect, test } from "./support/fixtures"

test("a 2, an absence and a bare comment raise one banner, a count, and a list that opens offline", async ({
	world,
	newPhone,
}) => {
	const teacher = await world.as("t.math")
	await logLesson(world, teacher, "2027-01-18", { s0701: 5 })
	const phone = await newPhone("s0701", { before: recordBanners("granted") })
	await expect(phone.button("What's new")).toBeVisible()
	expect(await bannersOn(phone)).toEqual([])

	const address = phone.page.url()
	await phone.page.goto("about:blank")
	await logLesson(world, teacher, "2027-01-14", { s0701: 2 })
	await logLesson(world, teacher, "2027-01-15", { s0701: { attendance: "absent" } })
	await logLesson(world, teacher, "2027-01-16", { s0701: { comment: "No workbook" } })
	await phone.page.goto(address)
	await phone.unlock()
	await expect(phone.button("What's new, 3")).toBeVisible()
	await expect
		.poll(() => bannersOn(phone))
		.toEqual([expect.stringMatching(/^Aliyev Jasur · New in the diary: 3.*comment.*Absent.*Grade 2$/s)])

	await phone.goOffline()
	await phone.page.evaluate(() => window.banners[0].onclick())
	await expect(phone.button(/Absent|Grade 2|No workbook/)).toHaveCount(3)
	await phone.tap(/No workbook/)
	await expect(phone.text(/^Saturday/)).toBeVisible()
	await phone.back()
	await expect(phone.text("New on this phone")).toBeVisible()
	await phone.relaunch()
	await expect(phone.button("What's new")).toBeVisible()
})

test("the switcher shows which other child has news or unread messages", async ({ world, newPhone }) => {
	const phone = await newPhone("s0701")
	await phone.tap(/Switch child/, "Add a child")
	await phone.unlock()
	await phone.submitCredentials("s0705", world.passwordOf("s0705"))
	await phone.synced(2)
	await logLesson(world, await world.as("t.math"), "2027-01-15", { s0701: 2 })
	await sendOfficeMessage(world.school, ["s0701"], { subject: "Photo", body: "Bring one" })

	await phone.tap(/New for your other children: 2/, /^Aliyev Jasur.*New in the diary: 1.*Unread messages: 1/)
	await expect(phone.button("What's new, 1")).toBeVisible()
	await expect(phone.button(/Switch child$/)).toBeVisible()
})
