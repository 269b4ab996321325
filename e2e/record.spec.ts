import { DAY } from "@school-diary/core"
import { lessonsOn, loadFiles, logLesson } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

const MATHS = /Lesson 1 .*7-A/
const JASUR = "Aliyev Jasur"

const entryOn = async (world, date) => (await lessonsOn(await world.as("s0701"), date))[0].entry
const substitute = (world, date, rest) =>
	loadFiles(world, {
		"substitutions.csv": `date,class,period,teacher,subject,cancelled\n${date},7-A,1,${rest}`,
	})

test("of two devices' edits the later wins per field, both are told of the loser, and one tap puts it back", async ({
	newPhone,
}) => {
	const [phone, tablet] = [await newPhone("t.math"), await newPhone("t.math", { width: 1024 })]
	await phone.goOffline()
	await phone.tap(MATHS)
	await phone.key(JASUR, "Grade 4").click()
	// Each device knows the server's clock to within a second.
	await tablet.page.waitForTimeout(2000)
	await tablet.tap(MATHS)
	for (const student of [JASUR, "Семёнов Артём"]) await tablet.key(student, "Grade 5").click()
	await tablet.tap("Save")
	await expect(tablet.text("Sent")).toBeVisible()

	await phone.key("Семёнов Артём", "Late").click()
	await phone.goOnline()
	await expect(phone.key(JASUR, "Grade 5")).toBeChecked()
	await phone.tap("Save")
	for (const device of [phone, tablet]) {
		await expect(device.page.getByRole("alert")).toContainText(
			`Updated by another device${JASUR}: 5 was kept, not 4`,
		)
		for (const key of ["Late", "Grade 5"]) await expect(device.key("Семёнов Артём", key)).toBeChecked()
	}
	await phone.tap("Put back 4")
	await expect(tablet.key(JASUR, "Grade 4")).toBeChecked()
	await expect(tablet.text("4 has been put back.")).toBeVisible()
})

test("a log that is not on the phone says so, and a tap on Late in it changes only that", async ({
	world,
	newPhone,
}) => {
	await logLesson(
		world,
		await world.as("t.math"),
		"2027-01-18",
		{ s0701: { grade: 5, comment: "Good" } },
		{ topic: "Powers" },
	)
	const teacher = await newPhone("t.math")
	await teacher.goOffline()
	const evicted = (await teacher.storedKeys()).filter((key) => /view\/log:|cursor/.test(key))
	await teacher.page.evaluate((keys) => keys.forEach((key) => localStorage.removeItem(key)), evicted)
	await teacher.relaunch()
	await teacher.tap(MATHS)
	await expect(teacher.text(/This log is not on this phone/)).toBeVisible()
	await expect(teacher.field("Topic")).toHaveValue("Powers")
	await teacher.key(JASUR, "Late").click()
	await teacher.tap("Save")
	await teacher.goOnline()
	await expect(teacher.text("Sent")).toBeVisible()
	await expect(teacher.text(/This log is not on this phone/)).toBeHidden()
	expect(await entryOn(world)).toEqual({ attendance: "late", grade: 5, comment: "Good" })
})

test("a row's average is right after a save that no sync follows", async ({ world, newPhone }) => {
	await logLesson(world, await world.as("t.math"), "2027-01-16", { s0701: 5 })
	const teacher = await newPhone("t.math")
	await teacher.page.route(/\/sync/, (route) => route.abort())
	await teacher.tap(MATHS)
	await teacher.key(JASUR, "Grade 2").click()
	await teacher.tap("Save")
	await expect(teacher.text("Sent")).toBeVisible()
	await expect(teacher.chip("Average 3.50")).toBeVisible()
})

test("after a restore the phone gives its 5 back, and says so", async ({ world, newPhone }) => {
	const teacher = await newPhone("t.math")
	const backup = world.backUp()
	await teacher.tap(MATHS)
	await teacher.key(JASUR, "Grade 5").click()
	await teacher.tap("Save")
	await expect(teacher.text("Sent")).toBeVisible()
	await world.restore(backup)
	await expect(teacher.text(/This phone queued its own copy again/)).toBeVisible()
	await expect.poll(() => entryOn(world)).toMatchObject({ grade: 5 })
})

test("a cancelled lesson's plan is offered at the next one, and refused marks move to another", async ({
	world,
	newPhone,
}) => {
	await logLesson(world, await world.as("t.math"), "2027-01-15", {}, { topic: "Powers", homework: "p. 12" })
	await substitute(world, "2027-01-15", ",,yes")
	const teacher = await newPhone("t.math")
	await teacher.goOffline()
	await teacher.tap(MATHS)
	await teacher.key(JASUR, "Grade 5").click()
	await teacher.tap("Save")
	await substitute(world, "2027-01-18", "t.art,Music,")
	await teacher.goOnline()
	await teacher.tap("Move to another lesson", /^16 January/, "Use this plan")
	await expect(teacher.field("Homework")).toHaveValue("p. 12")
	await teacher.tap("Save")
	await expect(teacher.text("Sent")).toBeVisible()
	expect([await entryOn(world), (await entryOn(world, "2027-01-16")).grade]).toEqual([null, 5])
})

test("Discard does not claim that a save whose reply was lost is only on this phone", async ({
	world,
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	await teacher.page.route(/\/log$/, (route) => route.fetch().then(() => route.abort()))
	await teacher.tap(MATHS)
	await teacher.key(JASUR, "Grade 5").click()
	await teacher.tap("Save", "Back", /^Unsent work/, "Discard")
	await expect(teacher.page.getByRole("dialog")).toContainText("This may already have reached the school")
	expect((await entryOn(world)).grade).toBe(5)
})

test("an older quarter that a sync drops while it is open stays, and is fetched again", async ({
	world,
	newPhone,
}) => {
	const teacher = await world.as("t.math")
	const gradeInOctober = async (date, grade) => {
		world.advance(-90 * DAY)
		await logLesson(world, teacher, date, { s0701: grade })
		world.advance(90 * DAY)
	}
	await gradeInOctober("2026-10-12", 5)
	const student = await newPhone("s0701")
	await student.tab("Grades")
	await student.choice("Q1").click()
	await expect(student.chip("Average 5.00")).toBeVisible()
	await gradeInOctober("2026-10-13", 4)
	await expect(student.chip("Average 4.50")).toBeVisible()
})
