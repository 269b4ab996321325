import { logLesson } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

test.use({ now: "2026-10-05T13:00:00Z" })

test("absences open their lessons offline, by day and by subject, and an older quarter waits for the network", async ({
	world,
	newPhone,
}) => {
	const mark = async (username, date, attendance, topic) =>
		logLesson(world, await world.as(username), date, { s0701: { attendance } }, { topic })
	await mark("t.math", "2026-10-05", "late", "Integers")
	world.setTime("2027-01-18T13:00:00Z")
	await mark("t.math", "2027-01-12", "absent", "Powers")
	await mark("t.art", "2027-01-12", "absent", "Still life")
	const phone = await newPhone("s0701")
	await phone.goOffline()
	await phone.relaunch()
	await phone.tab("Grades")
	await phone.choice("Attendance").click()
	await expect(phone.chip("Lessons missed 2")).toBeVisible()
	await expect(phone.text("Days with absences: 1")).toBeVisible()
	await phone.tap(/^Изобразительное искусство/)
	await expect(phone.text("Still life")).toBeVisible()
	await phone.back()
	await phone.choice("By subject").click()
	await phone.tap(/^Matematika.*Absent: 1/, /^Tuesday, 12 January/)
	await expect(phone.text("Powers")).toBeVisible()
	await phone.back()

	await phone.choice(phone.t("term.short.q1")).click()
	await expect(phone.text("Not downloaded")).toBeVisible()
	await expect(phone.chip(/^Lessons missed/)).toBeHidden()
	await phone.goOnline()
	await expect(phone.chip("Times late 1")).toBeVisible()
	await phone.tap(/^Matematika.*Late: 1/, /^Monday, 5 October/)
	await expect(phone.text("Integers")).toBeVisible()
	await phone.back()

	await phone.choice(phone.t("term.short.q3")).click()
	await mark("t.art", "2027-01-12", "present", "Still life")
	await expect(phone.chip("Lessons missed 1")).toBeVisible()
	await expect(phone.text("Lessons attended: 1 of 2")).toBeVisible()
})
