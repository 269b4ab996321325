import { randomUUID } from "node:crypto"
import { sendOfficeMessage } from "../server/school/office/mail"
import { lessonsOn, loadFiles, logLesson } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

test("a message read offline in its thread leaves the bell, and is not new in the feed", async ({
	world,
	newPhone,
}) => {
	await sendOfficeMessage(world.school, ["s0701"], { subject: "Form", body: "Please sign" })
	const phone = await newPhone("s0701")
	await expect(phone.button(/^Notifications.*3/)).toBeVisible()
	await phone.goOffline()
	await phone.tab("Messages, 1")
	await phone.tap(/Please sign/, "Back", /^Notifications.*2/)
	await expect(phone.button(/^Invoice /)).toContainText("New")
	await expect(phone.button(/^School office/)).not.toContainText("New")
})

test("items under Show earlier follow their lessons, and each change says what happened", async ({
	world,
	newPhone,
}) => {
	const teacher = await world.as("t.math")
	const [{ classGroupId, subjectId, date }] = await lessonsOn(teacher)
	const setHomework = (homework) => logLesson(world, teacher, date, {}, { homework })
	const cancel = (cell) =>
		loadFiles(world, { "substitutions.csv": `date,class,period,cancelled\n2027-01-20,7-A,1,${cell}` })
	await setHomework("p. 14")
	await cancel("yes")
	for (let count = 0; count < 30; count++)
		await sendOfficeMessage(world.school, ["s0701"], { subject: "News", body: "Text" })
	const phone = await newPhone("s0701")
	await phone.tap(/^Notifications/, "Show earlier")
	const [homework, lessons] = [phone.button(/^Homework: /), phone.button(/^Lesson /)]
	await expect(homework).toHaveText([/p\. 14/])
	await expect(lessons).toHaveText([/Lesson cancelled/])

	await setHomework("p. 15")
	await expect(homework).toHaveText([/p\. 15/])
	await setHomework("")
	await expect(homework).toHaveCount(0)

	await cancel("")
	const clientId = randomUUID()
	await teacher.post("/lessons", { clientId, classGroupId, subjectId, date, period: 5, room: "" })
	await expect(lessons).toHaveText([/Lesson added/, /Lesson is back on/])
	await teacher.delete(`/lessons/${clientId}`)
	await expect(lessons).toHaveText([/Lesson cancelled/, /Lesson is back on/])
})
