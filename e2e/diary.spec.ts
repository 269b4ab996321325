import { DAY } from "@school-diary/core"
import { FORMATS } from "../app/helpers/format"
import { sendOfficeMessage } from "../server/school/office/mail"
import { loadFiles, logLesson } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"

for (const language of ["ru", "uz", "en"]) {
	test(`check 3 and check 11 (${language}): 5, 4 and 4 average 4.33, and saved screens open offline three days later`, async ({
		world,
		newPhone,
	}) => {
		const teacher = await world.as("t.math")
		for (const [day, grade] of [
			[14, 5],
			[15, 4],
			[18, 4],
		])
			await logLesson(world, teacher, `2027-01-${day}`, { s0701: grade })
		await logLesson(world, teacher, "2027-01-21", {}, { topic: "Kasrlar" })
		await sendOfficeMessage(world.school, ["s0701"], { subject: "Photo", body: "Bring one" })
		const phone = await newPhone("s0701", { language })
		const { t } = phone

		await phone.goOffline()
		// Chromium may let a request through as an offline page reloads, and a sync would undo the three days.
		world.server.server.close().closeAllConnections()
		await phone.page.clock.install({ time: Date.now() + 3 * DAY })
		await phone.relaunch()
		const banner = phone.text(
			new RegExp(t("status.offline", { time: `${FORMATS[language].dayAndMonth("2027-01-18")}, 08:4.` })),
		)
		for (const [tab, saved] of [
			["Diary", phone.text("Kasrlar")],
			["Grades", phone.chip(`${t("grades.average")} 4.33`)],
			["Messages", phone.text("Bring one")],
		]) {
			await phone.tab(t(`tab.${tab}`))
			await expect(saved).toBeVisible()
			await expect(banner).toBeVisible()
		}
	})

	test(`a Sunday (${language}) has no lessons, shows the coming week, and offers Monday`, async ({
		world,
		newPhone,
	}) => {
		world.setTime("2027-01-17T07:00:00Z")
		const phone = await newPhone("s0701", { language })
		await expect(phone.text(phone.t("diary.noLessonsToday"))).toBeVisible()
		await expect(phone.choice(/./)).toHaveText([/18$/, /19$/, /20$/, /21$/, /22$/, /23$/])
		await expect(phone.page.getByTestId("today")).toHaveCount(0)
		await phone.tap(phone.t("diary.nextSchoolDay", { date: FORMATS[language].dayAndMonth("2027-01-18") }))
		await expect(phone.text("Matematika")).toBeVisible()
	})
}

for (const timezoneId of ["America/New_York", "Pacific/Auckland"]) {
	test(`a phone set to ${timezoneId} opens on the school's date and bell times`, async ({
		world,
		newPhone,
	}) => {
		world.setTime("2027-01-10T19:30:00Z")
		const phone = await newPhone("s0701", { timezoneId })
		await expect(phone.choice("Monday, 11 January")).toBeChecked()
		await expect(phone.button(/Matematika/)).toContainText("08:30 09:15")
	})
}

test("a swipe changes the day, a day never downloaded says so, and a timetable cell opens its day", async ({
	newPhone,
}) => {
	const phone = await newPhone("s0701")
	const { mouse } = phone.page
	await mouse.move(60, 400)
	await mouse.down()
	await mouse.move(300, 400, { steps: 8 })
	await mouse.up()
	await expect(phone.choice("Saturday, 16 January")).toBeChecked()

	await phone.goOffline()
	await phone.tap(...Array(11).fill("Previous week"))
	await expect(phone.text("Not downloaded")).toBeVisible()
	await phone.goOnline()
	await expect(phone.text("Matematika")).toBeVisible()
	await phone.tap("Today")
	await expect(phone.choice("Monday, 18 January")).toBeChecked()

	await phone.tab("Timetable")
	await phone.tap(/^Th 21/)
	await expect(phone.choice("Thursday, 21 January")).toBeChecked()
})

test("a lesson's detail has the comment and what a substitution changed, and follows a cleared grade", async ({
	world,
	newPhone,
}) => {
	const teacher = await world.as("t.math")
	const phone = await newPhone("s0701")
	await phone.tap(/Matematika/)
	await logLesson(world, teacher, "2027-01-18", { s0701: { grade: 2, comment: "<b>See me</b>" } })
	await loadFiles(world, { "substitutions.csv": "date,class,period,room\n2027-01-18,7-A,1,Hall" })
	for (const text of ["<b>See me</b>", "Substitution", "Room: Hall", "Was: 204", "2"])
		await expect(phone.text(text)).toBeVisible()
	await logLesson(world, teacher, "2027-01-18", { s0701: { attendance: "late" } })
	await expect(phone.text("Late")).toBeVisible()
	await expect(phone.chip(/grade 2$/i)).toBeHidden()
})

test("homework is due at the subject's next lesson, and its tick stays on the phone", async ({
	world,
	newPhone,
}) => {
	await logLesson(world, await world.as("t.eng1"), "2027-01-18", {}, { homework: "Learn the words" })
	const phone = await newPhone("s0701")
	await phone.tap(/^Homework due/)
	await expect(phone.text("Wednesday, 20 January")).toBeVisible()
	await phone.page.getByRole("checkbox", { name: "Learn the words" }).click()
	await phone.relaunch()
	await phone.tap(/^Homework due/)
	await expect(phone.page.getByRole("checkbox", { name: "Learn the words" })).toBeChecked()
})

test("a subject has its history and the 5s needed, and Finals the quarters and the rank", async ({
	world,
	newPhone,
}) => {
	const teacher = await world.as("t.math")
	await logLesson(world, teacher, "2027-01-15", { s0701: 3, s0702: 5 }, { topic: "Powers" })
	await logLesson(world, teacher, "2027-01-16", { s0701: 4 })
	const phone = await newPhone("s0701")
	await phone.tab("Grades")
	await phone.tap(/Matematika/)
	await expect(phone.chip("The average after each grade: 3.00, 3.50")).toBeVisible()
	await expect(phone.text("Powers")).toBeVisible()
	await phone.choice("4.50").click()
	await expect(phone.text("It takes 4 more 5s in a row.")).toBeVisible()
	await phone.back()
	await phone.choice("Q1").click()
	await expect(phone.chip("Average —")).toHaveCount(4)
	await phone.choice("Finals").click()
	await expect(phone.text("2 of 3")).toHaveCount(2)
	await expect(phone.chip(/^Matematika, /)).toHaveAccessibleName("Matematika, Quarter 1: 5")
})

test("with the socket down, a grade given in the background shows on foreground", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("s0701", { before: (page) => page.routeWebSocket(/ws$/, () => undefined) })
	await logLesson(world, await world.as("t.math"), "2027-01-18", { s0701: 5 })
	await phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")))
	await expect(phone.chip(/grade 5$/i)).toBeVisible()
})

test("a dropped socket reconnects, and grades arrive live again", async ({ world, newPhone }) => {
	const phone = await newPhone("s0701")
	const { clients } = world.server.websocketServer
	const [first] = clients
	first.terminate()
	await expect.poll(() => clients.size === 1 && !clients.has(first)).toBe(true)
	await logLesson(world, await world.as("t.math"), "2027-01-18", { s0701: 5 })
	await expect(phone.chip(/grade 5$/i)).toBeVisible()
})

test("the account's language serves when the phone's is none of the three, until one is chosen", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone(undefined, { locale: "de" })
	await phone.submitCredentials("s0703", world.passwordOf("s0703"))
	for (const label of ["Придумайте код-пароль", "Повторите код-пароль"])
		await phone.field(label).fill("123456")
	await phone.tab("Ещё")
	await phone.tap("Настройки")
	await phone.choice("O‘zbekcha").click()
	await expect(phone.text("Sozlamalar")).toBeVisible()
	await phone.page.reload()
	await expect(phone.text("Kirish kodini kiriting")).toBeVisible()
})
