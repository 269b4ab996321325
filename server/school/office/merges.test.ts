import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { lessonsOn, loadFiles, logLesson, saveOf } from "../../testing/actions"
import { ART, inClass, TIMETABLE_OF_7A } from "../../testing/inClass"

const merge = (world, row = "Matematka,Matematika", confirm = true) =>
	loadFiles(world, { "renames.csv": `kind,old,new\nsubject,${row}` }, { confirm })
const spelt = (name, from) => ({
	"timetable.csv": TIMETABLE_OF_7A.replaceAll("Matematika", name).replace(/,$/gm, `,${from}`),
})
const finals = (...rows) => ({ "finals.csv": ["term,username,subject,grade,removed", ...rows].join("\n") })

/** 7-A has had "Matematka" since the quarter began. */
async function misspelt() {
	const school = await inClass()
	await loadFiles(school.world, spelt("Matematka", "2027-01-11"))
	return school
}

/** A day off on the first Sunday has the whole year planned again. */
async function expectReplanToChangeNoLesson(world) {
	const all = () => world.school.db.$client.prepare("select * from lessons").all()
	const before = all()
	await loadFiles(world, { "days-off.csv": "date\n2026-09-06" })
	expect(all()).toEqual(before)
}

test("grades 5, 5, 5 in a misspelt subject and a 2 in the right one average 4.25, once the merge is confirmed", async () => {
	const { world, teacher, averages } = await misspelt()
	for (const day of [11, 12, 13]) await logLesson(world, teacher, `2027-01-${day}`, { s0701: 5 })
	await loadFiles(world, spelt("Matematika", "2027-01-18"))
	await logLesson(world, teacher, "2027-01-18", { s0701: 2 })
	await expect(merge(world, undefined, false)).rejects.toThrow('This merges "Matematka" into "Matematika"')
	expect(await averages()).toEqual({ Matematka: 5, Matematika: 2 })
	await merge(world)
	expect(await averages()).toEqual({ Matematika: 4.25 })
	expect((await merge(world, undefined, false)).tally.size).toBe(0)
	await expectReplanToChangeNoLesson(world)
})

test("lessons keep their ids and plans through two merges and a new timetable", async () => {
	const { world, teacher, student } = await misspelt()
	const { id } = await logLesson(world, teacher, "2027-01-20", {}, { topic: "Fractions" })
	await merge(world)
	await merge(world, "Matematika,English")
	await expectReplanToChangeNoLesson(world)
	await loadFiles(world, {
		"timetable.csv": TIMETABLE_OF_7A.replaceAll("Matematika,t.math,204", "English,t.math,1"),
	})
	expect((await lessonsOn(student, "2027-01-20")).filter(({ period }) => period === 1)).toMatchObject([
		{ id, subjectName: "English", topic: "Fractions", room: "1" },
	])
})

test("a save and an added lesson that name the merged-away subject still go in", async () => {
	const { world, teacher, averages } = await misspelt()
	const [{ id, classGroupId, subjectId, date }] = await lessonsOn(teacher)
	await merge(world)
	expect((await teacher.put(`/lessons/${id}/log`, saveOf(world, { s0701: 4 }, { subjectId }))).status).toBe(
		200,
	)
	expect(await averages()).toEqual({ Matematika: 4 })
	const added = { clientId: randomUUID(), classGroupId, subjectId, date, period: 5, room: "1" }
	expect((await teacher.post("/lessons", added)).body.subjectName).toBe("Matematika")
})

test("a plan that a substitution of the other subject set aside returns to its lesson", async () => {
	const { world, save, substitute, seen } = await inClass("2027-01-20")
	await save({}, { topic: "Fractions", homework: "No. 12" })
	await substitute(`,${ART},`)
	await save({}, { baseVersion: 2, topic: "Symmetry" })
	await merge(world, `Matematika,${ART}`)
	expect(await seen()).toMatchObject({ topic: "Symmetry", homework: "No. 12", isSubstitution: false })
})

test("a merge is refused while finals contradict, and joins those that agree", async () => {
	const { world, student } = await misspelt()
	await loadFiles(world, finals("q1,s0701,Matematka,3,", "q2,s0701,Matematka,4,"))
	await expect(merge(world)).rejects.toThrow(
		'Aliyev Jasur (s0701) has two finals for q1 of 2026: 3 in "Matematka" and 5 in "Matematika"',
	)
	await loadFiles(world, finals("q1,s0701,Matematka,5,"))
	await merge(world)
	expect((await student.get("/finals")).body.finals).toMatchObject([
		{ term: "q1", subjectName: "Matematika", grade: 5 },
		{ term: "q2", subjectName: "Matematika", grade: 4 },
	])
})

test("a misspelling that an old sheet brings back is a new subject, and can be merged again", async () => {
	const { world, student } = await misspelt()
	await merge(world)
	await loadFiles(world, spelt("Matematka", "2027-01-20"))
	const subjects = () =>
		Promise.all(["19", "20"].map(async (day) => (await lessonsOn(student, `2027-01-${day}`))[0].subjectName))
	expect(await subjects()).toEqual(["Matematika", "Matematka"])
	await merge(world)
	expect(await subjects()).toEqual(["Matematika", "Matematika"])
	await expectReplanToChangeNoLesson(world)
})

test("a merge knows every table that names a subject", async () => {
	const { world } = await inClass()
	const naming = `select distinct own.name from sqlite_schema own, pragma_foreign_key_list(own.name) where "table" = 'subjects' order by 1`
	expect(world.school.db.$client.prepare(naming).pluck().all()).toEqual([
		"entries",
		"finals",
		"handovers",
		"lessons",
		"merged_subjects",
		"set_aside_plans",
		"timetable_slots",
		"topic_lists",
	])
})
