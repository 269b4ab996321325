import { randomUUID } from "node:crypto"
import { DAY } from "@school-diary/core"
import { lessonsOn, loadFiles, logLesson } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

const MATHS = /Lesson 1 .*7-A/

async function storedLog(world) {
	const teacher = await world.as("t.math")
	return (await teacher.get(`/lessons/${(await lessonsOn(teacher))[0].id}/log`)).body
}

test("check 5: a log saved offline is pending, then sent, and the student sees the grade and the new average untouched", async ({
	world,
	newPhone,
}) => {
	const earlier = await world.as("t.math")
	await logLesson(world, earlier, "2027-01-15", { s0701: 5 })
	await logLesson(world, earlier, "2027-01-16", { s0701: 4 }, { topic: "Powers", homework: "p. 12" })
	const [teacher, student, mother] = [
		await newPhone("t.math"),
		await newPhone("s0701"),
		await newPhone("s0701"),
	]
	await mother.tab("Grades")
	await expect(mother.chip("Average 4.50")).toBeVisible()

	await teacher.goOffline()
	await teacher.tap(MATHS)
	await expect(teacher.text("Powers · p. 12")).toBeVisible()
	await teacher.field("Topic").fill("Fractions")
	await teacher.key("Aliyev Jasur", "Grade 4").click()
	await expect(teacher.chip("Average 4.33")).toBeVisible()
	await teacher.tap("Save")
	await expect(teacher.text("Pending")).toBeVisible()
	await expect(student.chip(/grade 4$/i)).toBeHidden()

	await teacher.goOnline()
	await expect(teacher.text("Sent")).toBeVisible()
	await expect(student.chip(/grade 4$/i)).toBeVisible()
	await expect(mother.chip("Average 4.33")).toBeVisible()
	await expect(mother.chip("New grade 4")).toBeVisible()
})

test("check 4: there is no grade 6, an absent student takes no grade, and Undo gives a cleared one back", async ({
	world,
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	await teacher.tap(MATHS)
	await expect(teacher.key("Aliyev Jasur", "Grade")).toHaveText(["2", "3", "4", "5"])
	for (const student of ["Семёнов Артём", "Aliyev Jasur"]) {
		await teacher.key(student, "Grade 5").click()
		await teacher.key(student, "Absent").click()
		await expect(teacher.key(student, "Grade 5")).toBeDisabled()
		await expect(teacher.key(student, "Grade 5")).not.toBeChecked()
	}
	await teacher.tap("Undo", "Save")
	await expect(teacher.text("Sent")).toBeVisible()
	expect((await storedLog(world)).entries.map(({ attendance, grade }) => [attendance, grade])).toEqual([
		["present", 5],
		["present", null],
		["absent", null],
	])
})

test("two absences, five grades, topic and homework take 11 taps from Today, and Save leads to the next journal", async ({
	world,
	newPhone,
}) => {
	const names = ["B", "C", "D", "E", "F", "G", "H"].map((letter) => `${letter} Pupil`)
	await loadFiles(world, {
		"students.csv": `username,name,class\n${names.map((name, index) => `x${index},${name},7-A`).join("\n")}`,
	})
	const teacher = await newPhone("t.math")
	await teacher.page.evaluate(() =>
		addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true),
	)
	await expect(teacher.text("13 journals to complete")).toBeVisible()

	await teacher.tap(MATHS)
	for (const label of ["Topic", "Homework"]) {
		await teacher.field(label).click()
		await teacher.page.keyboard.type(`The ${label}`)
	}
	for (const [index, name] of names.entries())
		await teacher.key(name, index < 2 ? "Absent" : "Grade 5").click()
	await teacher.tap("Save")
	await expect(teacher.text("Sent")).toBeVisible()
	expect(await teacher.page.evaluate(() => window.taps)).toBe(11)
	const { topic, homework, entries } = await storedLog(world)
	expect([topic, homework, entries.filter((entry) => entry.grade).length, entries.length]).toEqual([
		"The Topic",
		"The Homework",
		5,
		10,
	])

	await teacher.tap("Next journal")
	await expect(teacher.text("7-A · 11 January")).toBeVisible()
	await teacher.back()
	await expect(teacher.button(MATHS)).toContainText(/Now.*Complete/)
	await expect(teacher.text("12 journals to complete")).toBeVisible()
})

test("check 6: a busy period is not offered or is refused, and a lesson in a free one appears in Today", async ({
	world,
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	await teacher.tap("Add a lesson")
	await expect(teacher.choice(/^\d · /)).toHaveText(["4 · 11:15", "5 · 12:10", "6 · 13:05"])
	await teacher.choice("4 · 11:15").click()

	const rival = await world.as("t.lang")
	const [{ classGroupId, subjectId }] = await lessonsOn(rival)
	await rival.post("/lessons", {
		clientId: randomUUID(),
		classGroupId,
		subjectId,
		date: "2027-01-18",
		period: 4,
		room: "1",
	})
	await teacher.tap("Add")
	await expect(teacher.text(/That period is already taken/)).toBeVisible()
	expect(await lessonsOn(await world.as("t.math"))).toHaveLength(2)

	await teacher.choice("5 · 12:10").click()
	await teacher.tap("Add")
	await expect(teacher.button(/Lesson 5 .*Extra.*7-A/)).toBeVisible()
})

test("a draft survives a new first row, unfolding and a relaunch, and so does a pending save", async ({
	world,
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	await teacher.tap(MATHS)
	await teacher.field("Topic").fill("Unsaved topic")
	await teacher.key("Yo‘ldosheva Ra’no", "Grade 5").click()
	await teacher.button("Comment").nth(1).click()
	await teacher.page.keyboard.type("Well")
	await loadFiles(world, { "students.csv": "username,name,class\nx1,Abbosov First,7-A" })
	await expect(teacher.page.getByRole("group").first()).toContainText("Abbosov First")

	await teacher.page.setViewportSize({ width: 840, height: 740 })
	await expect(teacher.button(MATHS)).toContainText("Unsaved")
	await teacher.page.keyboard.type(" done")
	await teacher.goOffline()
	await teacher.relaunch()
	await teacher.tap(MATHS)
	await expect(teacher.field("Topic")).toHaveValue("Unsaved topic")
	await teacher.tap("Save")
	await expect(teacher.button(MATHS)).toContainText("Pending")
	await teacher.relaunch()
	await expect(teacher.button(MATHS)).toContainText("Pending")

	await teacher.goOnline()
	await expect(teacher.button(MATHS)).toContainText("Complete")
	expect((await storedLog(world)).entries.filter((entry) => entry.grade)).toMatchObject([
		{ studentId: world.user("s0702").id, grade: 5, comment: "Well done" },
	])
})

test("when storage refuses the save, the log stays on screen with an error and is never pending", async ({
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	await teacher.tap(MATHS)
	await teacher.key("Aliyev Jasur", "Grade 5").click()
	await teacher.page.evaluate(() => {
		Storage.prototype.setItem = () => {
			throw new DOMException("Full", "QuotaExceededError")
		}
	})
	await teacher.tap("Save")
	await expect(teacher.text(/could not store this/)).toBeVisible()
	await expect(teacher.text("Unsaved")).toBeVisible()
	await expect(teacher.key("Aliyev Jasur", "Grade 5")).toBeChecked()
})

test("a save that the server refuses is failed, with its reason and content, until it is discarded", async ({
	world,
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	await teacher.goOffline()
	await teacher.tap(MATHS)
	await teacher.key("Aliyev Jasur", "Grade 5").click()
	await teacher.tap("Save", "Back")
	world.advance(90 * DAY)
	await teacher.goOnline()

	await teacher.tap(/^Unsent work/)
	await expect(teacher.text("Failed")).toBeVisible()
	await expect(teacher.text(/its logs are locked/)).toBeVisible()
	await teacher.tap("Open")
	await expect(teacher.text(/this log is read-only/)).toBeVisible()
	await expect(teacher.key("Aliyev Jasur", "Grade 5")).toBeChecked()
	await expect(teacher.key("Aliyev Jasur", "Grade 4")).toBeDisabled()
	await teacher.confirm("Discard")
	await teacher.back()
	await expect(teacher.text("Everything has been sent")).toBeVisible()
})

test("when a keyboard takes half the screen, the comment being typed and Save both stay in view", async ({
	newPhone,
}) => {
	const teacher = await newPhone("t.math")
	await teacher.tap(MATHS)
	await teacher.button("Comment").last().click()
	await teacher.page.setViewportSize({ width: 360, height: 380 })
	for (const part of [teacher.field("Comment"), teacher.button("Save")])
		await expect(part).toBeInViewport({ ratio: 1 })
})
