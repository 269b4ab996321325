import { lessons } from "../server/school/lessons/tables"
import { lessonsOn, loadFiles, logLesson } from "../server/testing/actions"
import { BUDGET, counting, expectWithin } from "./support/budget"
import { expect, test } from "./support/fixtures"
import { starting } from "./support/phone"

const MATHS = /Lesson 1 .*7-A/
const PASTE_BOX = "Topics, one on each line"

async function writeList(world, topics, baseVersion = 0) {
	const laptop = await world.as("t.math")
	const [{ classGroupId, subjectId }] = await lessonsOn(laptop)
	const lines = topics.map((topic) => ({ topic, homework: `Read ${topic}` }))
	await laptop.put(`/classes/${classGroupId}/topics`, { subjectId, baseVersion, lines })
	return laptop
}

test(
	"offline, two absences, five grades, topic and homework take 10 taps and no typing, and an unsent save counts as used",
	BUDGET,
	async ({ world, newPhone }) => {
		const names = ["Boboyev Anvar", "Davronov Eldor", "Fozilova Guli", "Hakimov Ilhom"]
		const rows = names.map((name, index) => `n${index}.new,${name},7-A,2027-01-11`)
		await loadFiles(
			world,
			{ "students.csv": ["username,name,class,from", ...rows].join("\n") },
			{ confirm: true },
		)
		const laptop = await writeList(world, ["Fractions", "Powers"])
		const teacher = await newPhone("t.math")
		await teacher.goOffline()
		const taps = [
			teacher.button(MATHS),
			teacher.button("Next in the list: Fractions · Read Fractions"),
			...["Yo‘ldosheva Ra’no", "Семёнов Артём"].map((name) => teacher.key(name, "Absent")),
			...["Aliyev Jasur", ...names].map((name) => teacher.key(name, "Grade 5")),
			teacher.button("Save"),
		]
		const [tapped, typed] = [await counting(teacher, "pointerup"), await counting(teacher, "input")]
		for (const target of taps) await target.click()
		await expectWithin("Two absences, five grades, topic and homework: taps", 10, tapped)
		await expectWithin("Two absences, five grades, topic and homework: texts typed", 0, typed)
		await expect(teacher.text("Pending")).toBeVisible()

		await teacher.back()
		await teacher.tab("Week")
		await teacher.button(MATHS).nth(1).click()
		await expect(teacher.button(/^Next in the list: Powers/)).toBeVisible()

		await teacher.goOnline()
		await expect
			.poll(async () => (await lessonsOn(laptop))[0])
			.toMatchObject({ topic: "Fractions", homework: "Read Fractions", logStatus: "complete" })
		const { entries } = (await laptop.get(`/lessons/${(await lessonsOn(laptop))[0].id}/log`)).body
		expect(entries.map(({ grade, attendance }) => grade ?? attendance).sort()).toEqual([
			5,
			5,
			5,
			5,
			5,
			"absent",
			"absent",
		])
	},
)

test("a parallel class's topic is offered until a list is pasted, which is copied, and picked from without losing typed homework", async ({
	world,
	newPhone,
}) => {
	await logLesson(world, await world.as("t.math"), "2027-01-18", {}, { topic: "Angles" })
	const teacher = await newPhone("t.math")
	await teacher.tap(/Lesson 2 .*7-B/)
	await expect(teacher.button("As in 7-A: Angles")).toBeVisible()
	await teacher.field("Homework").fill("My own")
	await teacher.tap("Topic list")
	await teacher.field(PASTE_BOX).fill("x".repeat(301))
	await expect(teacher.text(/^Line 1 is too long/)).toBeVisible()
	await teacher.field(PASTE_BOX).fill("No\tTopic\tHomework\n1\tFractions\tp. 4\n2\tPowers\tp. 6\n")
	await teacher.tap("Save", "Copy to 7-A")
	await expect(teacher.text("7-A has the same list")).toBeVisible()
	await teacher.tap(/Powers/)
	await expect(teacher.field("Topic")).toHaveValue("Powers")
	await expect(teacher.field("Homework")).toHaveValue("My own")
})

test("an edit survives leaving the screen, and replaces another device's only after saying so", async ({
	world,
	newPhone,
}) => {
	await writeList(world, ["Fractions"])
	const teacher = await newPhone("t.math")
	await teacher.tap(MATHS, "Topic list", "Edit")
	await expect(teacher.field(PASTE_BOX)).toHaveValue("1. Fractions | Read Fractions")
	await teacher.field(PASTE_BOX).fill("Roots")
	await teacher.back()
	await writeList(world, ["Angles", "Circles"], 1)
	await expect(teacher.button(/^Next in the list: Angles/)).toBeVisible()
	await teacher.tap("Topic list", "Save")
	await expect(teacher.text(/changed on another device/)).toBeVisible()
	await teacher.tap("Save")
	await expect(teacher.text("Used: 0 of 1")).toBeVisible()
})

test("a teacher who catches up on missed journals gives each class's lessons their topics in order", async ({
	world,
	newPhone,
}) => {
	const topics = ["Fractions", "Powers", "Roots"]
	await writeList(world, topics)
	const teacher = await newPhone("t.math")
	await teacher.tap(/journals to complete/)
	for (const topic of topics) {
		await teacher.tap(/7-A · /, starting(`Next in the list: ${topic}`), "Save")
		await expect(teacher.text("Sent")).toBeVisible()
		await teacher.back()
	}
	const stored = world.school.db.select().from(lessons).orderBy(lessons.date, lessons.period).all()
	expect(stored.flatMap(({ topic }) => (topics.includes(topic) ? topic : []))).toEqual(topics)
})
