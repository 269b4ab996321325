import { loadFiles, logLesson } from "../server/testing/actions"
import { expect, test } from "./support/fixtures"
import { layoutFaults } from "./support/layoutFaults"
import { starting } from "./support/phone"

const LONG = "Основы предпринимательства и финансовой грамотности"
const CRAMPED = {
	width: 320,
	before: (page) => page.addInitScript(() => localStorage.setItem("sd1/settings", '{"textScale":1.3}')),
}

test.use({ now: "2027-01-18T13:00:00Z" })

async function openOffline(phone, name) {
	await phone.goOffline()
	await phone.relaunch()
	await phone.tab(phone.t("tab.Classes"))
	await phone.tap(name)
}

test("attendance is students by periods, with head counts and the quarter's totals, offline and as logs change", async ({
	world,
	newPhone,
}) => {
	const english = await world.as("t.eng1")
	const [absent, late] = [{ attendance: "absent" }, { attendance: "late" }]
	await logLesson(world, english, "2027-01-13", { s0701: absent, s0703: late })
	await logLesson(world, english, "2027-01-18", { s0701: absent, s0703: 5 })
	const phone = await newPhone("t.math")
	const expectShown = (...labels) =>
		Promise.all(labels.map((label) => expect(phone.chip(label)).toBeInViewport()))
	await openOffline(phone, /^My class/)
	await expectShown("Present 1", "Late 0", "Absent 1")
	await expectShown("Aliyev Jasur, Lesson 1: Not marked", "Aliyev Jasur, Lesson 2: Absent")
	await expectShown("Семёнов Артём, Lesson 2: Present", "Yo‘ldosheva Ra’no, Lesson 2: Not marked")
	await expectShown("Aliyev Jasur, Lessons missed this quarter 2", "Семёнов Артём, Times late this quarter 1")
	await expect(phone.text("Lessons marked: 1 of 4")).toBeVisible()

	await phone.tap("Previous day")
	await expect(phone.text("No lessons")).toBeVisible()
	await expectShown("Aliyev Jasur, Lessons missed this quarter 2")
	await phone.tap("Next day")

	await phone.goOnline()
	await logLesson(world, english, "2027-01-18", { s0701: late })
	await expectShown("Late 1", "Absent 0", "Aliyev Jasur, Lessons missed this quarter 1")
})

test("the timetable is the week as it stands, and the next one opens offline too", async ({
	world,
	newPhone,
}) => {
	const phone = await newPhone("t.math")
	await phone.tab("Classes")
	await phone.tap(/^My class/)
	await phone.choice("Timetable").click()
	await expect(phone.text("2. English · eng2")).toHaveCount(3)
	await loadFiles(world, {
		"substitutions.csv": "date,class,period,room,cancelled\n2027-01-19,7-A,1,,yes\n2027-01-26,7-A,1,415,",
	})
	await expect(phone.text("Cancelled")).toHaveCount(1)
	await phone.goOffline()
	await phone.tap("Next week")
	await expect(phone.text(/Room.415$/).locator("..")).toContainText(/Was: Room.204/)
	await expect(phone.text("Cancelled")).toHaveCount(0)
})

test("finals are students by subjects, with the rank and a labelled average", async ({ world, newPhone }) => {
	await logLesson(world, await world.as("t.eng1"), "2027-01-18", { s0701: 4, s0703: 5 })
	const phone = await newPhone("t.math")
	await openOffline(phone, "7-A")
	await expect(phone.chip("Семёнов Артём · Rank 1")).toBeVisible()
	await expect(phone.chip(/, Average /)).toHaveText(["5.00", "4.00", "—"])
	await expect(phone.text("Avg grade")).toBeVisible()
	await phone.choice("Q1").click()
	await expect(phone.chip("Aliyev Jasur, Matematika 5")).toBeInViewport()
	await expect(phone.chip("Yo‘ldosheva Ra’no, O‘zbek tili 4")).toBeInViewport()
})

test("on a small phone with large text, the tabs keep to one line and namesakes stay apart", async ({
	world,
	newPhone,
}) => {
	const rows = [1, 2].map((n) => `abdurahmonova.m${n},Abdurahmonova Mohinurbonu,7-A,eng1`)
	await loadFiles(
		world,
		{ "students.csv": ["username,name,class,groups", ...rows].join("\n") },
		{ confirm: true },
	)
	const phone = await newPhone("t.math", { ...CRAMPED, language: "ru" })
	async function expectToldApart() {
		for (const end of ["a.m1", "a.m2"]) await expect(phone.text(end)).toBeInViewport({ ratio: 1 })
	}
	await openOffline(phone, /^7-A ./)
	await expectToldApart()
	await phone.tap(phone.t("common.back"), starting(phone.t("myClass.title")))
	await expectToldApart()
	await phone.choice("Рейтинг").click()
	await expectToldApart()
	await expect(phone.choice("Объявления")).toBeInViewport({ ratio: 0.95 })
	const tabs = phone.page.getByRole("radiogroup", { name: "Мой класс" })
	expect((await tabs.boundingBox()).height).toBeLessThan(50)
	await phone.page.screenshot({ path: "test-results/screens/my-class/namesakes.png" })
})

test("a very long subject shows whole in Finals, which has no empty pane beside it when wide", async ({
	world,
	newPhone,
}) => {
	await loadFiles(
		world,
		{
			"substitutions.csv": `date,class,period,subject,teacher\n2027-01-19,7-A,1,${LONG},t.math`,
			"finals.csv": `term,username,subject,grade\nq1,s0701,${LONG},4`,
		},
		{ confirm: true },
	)
	const phone = await newPhone("s0701", CRAMPED)
	await phone.tab("Grades")
	await phone.choice("Finals").click()
	const fitsItsRow = (name) => name.scrollHeight <= name.parentElement.clientHeight
	expect(await phone.text(LONG).evaluate(fitsItsRow)).toBe(true)
	expect(await phone.page.evaluate(layoutFaults)).toEqual([])
	await phone.page.screenshot({ path: "test-results/screens/my-class/long-subject.png" })

	await phone.page.setViewportSize({ width: 1000, height: 740 })
	await phone.choice("Current").click()
	await expect(phone.text("Choose a subject")).toBeVisible()
	for (const section of ["Attendance", "Finals"]) {
		await phone.choice(section).click()
		await expect(phone.text("Choose a subject")).toBeHidden()
	}
	await phone.page.screenshot({ path: "test-results/screens/my-class/wide-finals.png" })
})
