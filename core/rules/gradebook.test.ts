import { expect, test } from "vitest"
import { gradebookOf } from "./gradebook"
import { UNTOUCHED_MARK } from "./logFields"
import { addDays } from "./time"

const course = { classGroupId: "7-A", group: null, subjectId: "maths" }
const quarter = { start: "2027-01-11", end: "2027-03-20" }

/** Each student has a character a lesson: a grade, or a dot. */
function shortfalls(lines: string[], { today = "2027-02-01", until = null } = {}) {
	const enrolments = lines.map((_, at) => ({
		studentId: `s${at}`,
		displayName: `Student ${at}`,
		groups: [],
		from: quarter.start,
		until: at === 0 ? until : null,
	}))
	const lessons = [...lines[0]].map((_, day) => ({
		...course,
		id: `l${day}`,
		date: addDays(quarter.start, day),
		period: 1,
		entries: lines.map((line, at) => ({
			...UNTOUCHED_MARK,
			studentId: `s${at}`,
			grade: Number(line[day]) || null,
		})),
	}))
	return gradebookOf({ course, quarter, enrolments, lessons, today }).rows.map((row) => row.shortfall)
}

test("nobody has few grades while most of the class has none", () => {
	expect(shortfalls(["..", "..", "5."])).toEqual([null, null, null])
})

test("a student has few grades when behind the class and under three, or under half of the usual number", () => {
	expect(shortfalls(["45..", "345.", "5555"])).toEqual(["few", null, null])
	expect(shortfalls([".....444", "33334444", "55555555"])).toEqual(["few", null, null])
})

test("a student has none lately after eight lessons in which others were graded", () => {
	const others = ["...4.4.4.4.", "....5.5.5.5"]
	expect(shortfalls(["555........", ...others])).toEqual(["noneLately", null, null])
	expect(shortfalls(["55.5.......", ...others])).toEqual([null, null, null])
})

test("nobody is pointed out who can no longer be graded", () => {
	const lines = ["...", "345", "555"]
	expect(shortfalls(lines, { until: "2027-01-20" })[0]).toBeNull()
	expect(shortfalls(lines, { today: "2027-03-21" })[0]).toBeNull()
})
