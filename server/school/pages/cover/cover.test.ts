import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles, logLesson } from "../../../testing/actions"
import { sampleOffice } from "../../../testing/eachTest"

const [COVER, ARRANGED, DAYS_OFF] = ["", "/arranged", "/days-off"].map((end) => `/office/cover${end}`)
const [MONDAY, TUESDAY, WEDNESDAY] = ["2027-01-18", "2027-01-19", "2027-01-20"]
const substitutions = (...rows) => ({
	"substitutions.csv": ["date,class,period,teacher,room,cancelled", ...rows].join("\n"),
})

async function withAbsent(username: string) {
	const { world, clerk } = await sampleOffice()
	const teacher = await world.as(username)
	return {
		world,
		clerk,
		teacher,
		idOf: (colleague) => world.user(colleague).id,
		open: (from, until = "") => clerk.open(`${COVER}?teacher=${teacher.userId}&from=${from}&until=${until}`),
	}
}

/** The names under each heading of a lesson's list. */
function offered({ $ }, lesson) {
	return $(`[name="teacher-${lesson.id}"] optgroup`)
		.toArray()
		.map((group) => [group.attribs.label, ...group.children.map((option) => $(option).text())])
}

test("free colleagues are offered, those of the subject first, and no leaver", async () => {
	const { world, teacher, open } = await withAbsent("t.eng1")
	await loadFiles(world, {
		"teachers.csv": `username,name,until\nt.eng3,Usmonova Zebo,\nt.old,Karimov Olim,${TUESDAY}\nt.new,Valiyev Umid,`,
		"timetable.csv": "class,weekday,period,subject,teacher\n7-B,Fri,1,English,t.eng3",
		...substitutions(`${WEDNESDAY},7-A,3,t.art,,`),
	})
	const [english] = await lessonsOn(teacher, WEDNESDAY)
	expect(offered(await open(WEDNESDAY), english)).toEqual([
		["Free, and teach this subject", "Usmonova Zebo"],
		["Free, with other lessons that day", "Rahimova Dilnoza", "Ким Алёна"],
		["No lessons that day", "Valiyev Umid"],
		["Are replaced themselves that day", "G‘aniyeva Malika"],
	])
})

test("a colleague in the other shift's overlapping lesson is not free, until it is cancelled", async () => {
	const { world, teacher, open } = await withAbsent("t.art")
	await loadFiles(world, { "timetable.csv": "class,weekday,period,subject,teacher\n7-A,Tue,6,Musiqa,t.art" })
	const [sixth] = await lessonsOn(teacher, TUESDAY)
	expect(offered(await open(TUESDAY), sixth).flat()).not.toContain("G‘aniyeva Malika")
	await loadFiles(world, substitutions(`${TUESDAY},7-B,1,,,yes`))
	expect(offered(await open(TUESDAY), sixth).flat()).toContain("G‘aniyeva Malika")
})

test("one form covers and cancels lessons, keeping a changed room, and each can be taken back", async () => {
	const { world, clerk, teacher, idOf, open } = await withAbsent("t.math")
	const [student, ofB, colleague] = [
		await world.as("s0701"),
		await world.as("s0705"),
		await world.as("t.art"),
	]
	const [[first, second], [art]] = [await lessonsOn(teacher, TUESDAY), await lessonsOn(colleague, TUESDAY)]
	await loadFiles(world, substitutions(`${TUESDAY},7-A,1,,Zal,`))
	const page = await clerk.submit(await open(TUESDAY, WEDNESDAY), COVER, {
		[`teacher-${first.id}`]: idOf("t.art"),
		[`subject-${first.id}`]: art.subjectId,
		[`teacher-${second.id}`]: "cancel",
	})
	expect(page.notice).toBe(
		"Saved for Rahimova Dilnoza, 19–20 January — lessons covered: 1, lessons cancelled: 1. Covering: Ким Алёна.",
	)
	expect((await lessonsOn(colleague, TUESDAY))[0]).toMatchObject({
		id: first.id,
		subjectId: art.subjectId,
		room: "Zal",
	})
	expect((await lessonsOn(ofB, TUESDAY))[1].cancelled).toBe(true)

	await clerk.submit(page, COVER, { [`teacher-${second.id}`]: "take-back" })
	await clerk.submit(ARRANGED, ARRANGED, { id: first.id })
	expect((await lessonsOn(ofB, TUESDAY))[1].cancelled).toBe(false)
	expect((await lessonsOn(student, TUESDAY))[0]).toMatchObject({
		subjectName: "Matematika",
		isSubstitution: false,
	})
})

test("cancelling one group's lesson leaves the other's", async () => {
	const { world, clerk, teacher, open } = await withAbsent("t.eng1")
	const [own] = await lessonsOn(teacher, WEDNESDAY)
	await clerk.submit(await open(WEDNESDAY), COVER, { [`teacher-${own.id}`]: "cancel" })
	expect(await lessonsOn(teacher, WEDNESDAY)).toMatchObject([{ cancelled: true }])
	expect(await lessonsOn(await world.as("t.eng2"), WEDNESDAY)).toMatchObject([{ cancelled: false }])
})

test("a colleague who was booked meanwhile is refused beside that lesson, and the other choices are kept", async () => {
	const { world, clerk, teacher, idOf, open } = await withAbsent("t.eng1")
	const [[monday], [wednesday]] = [await lessonsOn(teacher, MONDAY), await lessonsOn(teacher, WEDNESDAY)]
	const stale = await open(MONDAY, WEDNESDAY)
	await loadFiles(world, {
		"substitutions.csv": `date,class,period,group,teacher\n${WEDNESDAY},7-A,2,eng2,t.art`,
	})
	const page = await clerk.submit(stale, COVER, {
		[`teacher-${monday.id}`]: "cancel",
		[`teacher-${wednesday.id}`]: idOf("t.art"),
	})
	expect(page.errors).toEqual({
		[`teacher-${wednesday.id}`]: expect.stringContaining("Ким Алёна is not free"),
	})
	expect(page.$(`[name="teacher-${monday.id}"] [selected]`).attr("value")).toBe("cancel")
	expect(await lessonsOn(teacher, MONDAY)).toMatchObject([{ cancelled: false }])
})

test("a lesson that was logged meanwhile is not said to be cancelled", async () => {
	const { world, clerk, teacher, open } = await withAbsent("t.math")
	const stale = await open(MONDAY)
	const lesson = await logLesson(world, teacher, MONDAY, { s0701: 5 })
	const page = await clerk.submit(stale, COVER, { [`teacher-${lesson.id}`]: "cancel" })
	expect(page.errors.form).toContain("A lesson was logged")
	expect(page.text).toContain("Already logged")
})

test("a lesson added in a cancelled one's period offers nothing that would change the other", async () => {
	const { world, teacher, open } = await withAbsent("t.art")
	await loadFiles(world, substitutions(`${WEDNESDAY},7-A,1,,,yes`))
	const [{ classGroupId, subjectId }] = await lessonsOn(teacher, TUESDAY)
	await teacher.post("/lessons", {
		clientId: randomUUID(),
		classGroupId,
		subjectId,
		date: WEDNESDAY,
		period: 1,
		room: "105",
	})
	const page = await open(WEDNESDAY)
	expect(page.text).toContain("The teacher added this lesson")
	expect(page.$(".lesson select")).toHaveLength(0)
})

test("wrong dates and an untouched form each say what to do", async () => {
	const { clerk, open } = await withAbsent("t.math")
	expect((await open(TUESDAY, MONDAY)).text).toContain("The last day is before the first.")
	expect((await open(MONDAY, "2028-01-18")).text).toContain("Too many days")
	expect((await open("2027-01-17")).text).toContain("has no lessons on these days")
	expect((await clerk.submit(await open(MONDAY), COVER)).errors.form).toContain("Choose a colleague")
})

test("the first page leads to a leaver's lessons until they are covered", async () => {
	const { world, clerk } = await withAbsent("t.art")
	await loadFiles(world, { "teachers.csv": "username,name,until\nt.art,Ким Алёна,2027-01-16" })
	const link = async () => (await clerk.open("/office")).$("main a[href*='/cover?']").attr("href")
	const page = await clerk.open(await link())
	const fields = page.$("[name^=teacher-]").toArray()
	expect(fields).toHaveLength(3)
	await clerk.submit(page, COVER, Object.fromEntries(fields.map(({ attribs }) => [attribs.name, "cancel"])))
	expect(await link()).toBeUndefined()
})

test.each([
	["the school", "", 0],
	["a class", "7-A", 2],
])(
	"days off for %s are previewed, stored, and taken back one at a time",
	async (_whom, className, leftToOthers) => {
		const { world, clerk } = await sampleOffice()
		const [student, other] = [await world.as("s0701"), await world.as("s0705")]
		const preview = await clerk.submit(DAYS_OFF, DAYS_OFF, {
			from: TUESDAY,
			until: WEDNESDAY,
			class: className,
		})
		expect(await lessonsOn(student, TUESDAY)).toHaveLength(3)
		await clerk.confirm(preview)
		expect(await lessonsOn(student, TUESDAY)).toEqual([])
		expect(await lessonsOn(other, TUESDAY)).toHaveLength(leftToOthers)

		await clerk.submit(DAYS_OFF, `${DAYS_OFF}/undo`, { date: TUESDAY })
		expect(await lessonsOn(student, TUESDAY)).toHaveLength(3)
		expect(await lessonsOn(student, WEDNESDAY)).toEqual([])
	},
)

test("a day off on a date with no school is refused", async () => {
	const { clerk } = await sampleOffice()
	for (const from of ["2026-01-19", "2027-01-24"])
		expect((await clerk.submit(DAYS_OFF, DAYS_OFF, { from })).errors.from).toContain(
			"no school on these dates",
		)
})

test("the pages open in an empty school", async () => {
	const { clerk } = await sampleOffice({ sheets: null })
	expect((await clerk.open(COVER)).text).toContain("There are no teachers yet")
	expect((await clerk.open(ARRANGED)).text).toContain("No lesson is covered")
	expect((await clerk.open(DAYS_OFF)).text).toContain("None is declared")
})
