import { gradebookId, gradebookOf, quarterId, sameCourse, viewKey } from "@school-diary/core"
import { expect } from "vitest"
import { subjectMarks } from "../../../app/services/school/logs/gradebook"
import type { Year } from "./year"

/** As much of a phone as the app's gradebook reads, holding these views and no unsent work. */
function phoneHolding(views, now: number) {
	const stored = Object.fromEntries(Object.entries(views).map(([key, data]) => [key, { data }]))
	return {
		now: () => now,
		drafts: new Map(),
		withUnsent: (_kind, _id, saved) => saved,
		cache: {
			views: { store: { getState: () => stored } },
			get: (kind, id) => views[viewKey(kind, id)],
			all: (kind) => Object.keys(views).flatMap((key) => (key.startsWith(viewKey(kind)) ? views[key] : [])),
		},
	}
}

const lineOf = ({ lessonId, date, grade, topic, comment }) =>
	`${date} ${lessonId} ${grade} ${topic} ${comment}`

async function checkRow(year: Year, { course, quarter, lessons }, row, where: string) {
	expect(row.displayName, where).toBe(year.person(row.studentId).name)
	const { hasLeft, views, client } = year.person(row.studentId)
	if (hasLeft) return
	const id = quarterId(quarter)
	const { subjects } = views[viewKey("grades", id)] ?? (await client.get(`/grades?quarter=${id}`)).body
	const { grades = [], average = null } = subjects.find((one) => one.subjectId === course.subjectId) ?? {}

	// What the student's page lists.
	const graded = lessons.filter((lesson) => row.marks.get(lesson.id)?.grade)
	const listed = graded.map((lesson) => ({ ...lesson, ...row.marks.get(lesson.id), lessonId: lesson.id }))
	const wasGivenHere = ({ lessonId, date }) =>
		sameCourse(
			course,
			year.lessons.find((lesson) => lesson.id === lessonId),
		) || row.stays.some(({ until }) => date <= until)
	const wanted = row.hasLeft ? grades.filter(wasGivenHere) : grades
	expect(listed.map(lineOf).sort(), where).toEqual(wanted.map(lineOf).sort())
	if (!row.hasLeft) expect(row.average, where).toBe(average)

	for (const lesson of graded) {
		const isCover = year.lessons.find((one) => one.id === lesson.id).isSubstitution
		const kinds = { group: lesson.group, substitute: isCover, moved: !sameCourse(lesson, course) }
		for (const kind in kinds) if (kinds[kind]) year.gradesCompared.add(kind)
	}
}

/** Each row of each gradebook, which is also the student's page, says what the family's Grades say. */
export async function checkGradebooks(year: Year, { withOldQuarters = false } = {}) {
	for (const { views, client, username } of year.present("teacher"))
		for (const { id: classGroupId, name, subjects } of views["classes:"].classes)
			for (const quarter of views["calendar:"].quarters.filter(({ start }) => start <= year.today)) {
				const key = viewKey("gradebook", gradebookId(classGroupId, quarterId(quarter)))
				if (!views[key] && !withOldQuarters) continue
				const view =
					views[key] ??
					(await client.get(`/classes/${classGroupId}/gradebook?quarter=${quarterId(quarter)}`)).body
				const { enrolments } = views[viewKey("enrolments", classGroupId)]
				for (const { id: subjectId, group } of subjects) {
					const course = { classGroupId, group, subjectId }
					const where = `the gradebook of ${username} for ${name} ${group ?? ""} in ${quarter.term}`
					const marks = subjectMarks(phoneHolding({ ...views, [key]: view }, year.now), course, quarter)
					expect(marks.isWhole, where).toBe(true)
					const { lessons, rows } = gradebookOf({ course, quarter, enrolments, ...marks, today: year.today })
					for (const row of rows) await checkRow(year, { course, quarter, lessons }, row, where)
				}
			}
}
