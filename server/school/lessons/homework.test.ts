import { assignmentsAhead, assignmentsIn, assignmentsInDays, HOUR, viewKey } from "@school-diary/core"
import { expect, onTestFinished, test } from "vitest"
import { lessonsOn, loadFiles, logLesson, saveOf, syncAll } from "../../testing/actions"
import { startSampleSchool } from "../../testing/sampleSchool"

async function mondayEvening() {
	const world = await startSampleSchool()
	onTestFinished(world.close)
	world.advance(10 * HOUR)
	const teacher = await world.as("t.math")
	await logLesson(world, teacher, "2027-01-18", {}, { homework: "For 7-A" })
	return { world, teacher, student: await world.as("s0701") }
}

test("a student who moves overnight owes the new class's homework, and hears of its correction", async () => {
	const { world, teacher, student } = await mondayEvening()
	const lesson = (await lessonsOn(teacher)).find(({ className }) => className === "7-B")
	const set = (homework, baseVersion) =>
		teacher.put(`/lessons/${lesson.id}/log`, saveOf(world, {}, { homework, baseVersion }))
	await set("For 7-B", 0)
	await loadFiles(world, {
		"students.csv": `username,name,class,from\ns0701,${world.user("s0701").displayName},7-B,2027-01-19`,
	})
	const owed = (views) =>
		assignmentsInDays(
			Object.keys(views)
				.filter((key) => key.startsWith(viewKey("day")))
				.sort()
				.map((key) => views[key]),
		).map(({ text, due }) => [text, due?.className])

	const first = await syncAll(student)
	expect(owed(first.views)).toEqual([["For 7-B", "7-B"]])
	world.advance(HOUR)
	await set("For 7-B, corrected", 1)
	const next = await syncAll(student, first.cursor)
	expect(owed({ ...first.views, ...next.views })).toEqual([["For 7-B, corrected", "7-B"]])
})

test("homework with no next lesson is listed undated while the student is in that class", async () => {
	const { world, student } = await mondayEvening()
	const lessons = await lessonsOn(student)
	const ahead = (classGroupId) => assignmentsAhead(assignmentsIn(lessons), world.school.clock(), classGroupId)
	expect(ahead(lessons[0].classGroupId)).toMatchObject([{ text: "For 7-A", due: null }])
	expect(ahead(null)).toEqual([])
})
