import { addDays } from "@school-diary/core"
import { expect } from "vitest"
import { anyTeacher, datedStudentRow, studentRow } from "./sheetRows"
import { GROUPS, SMALL_SCHOOL } from "./smallSchool"

const CONFIRM = { confirm: true }

/** Joining, returning and changing name. */
export const PEOPLE_STEPS = {
	"a joiner with no username": {
		weight: 2,
		take(year) {
			const place = { class: year.pick(year.classNames), groups: year.pick(GROUPS), from: year.dateNear() }
			return year.loadTwice({ students: [{ name: year.fresh("Азимова Лола"), ...place }] })
		},
	},
	"a leaver who returns": {
		weight: 12,
		async take(year) {
			const leaver = year.pick(year.people.filter(({ hasLeft }) => hasLeft))
			const { username, name, role, client } = leaver
			const sheets =
				role === "teacher"
					? { teachers: [{ username, name, until: null }] }
					: { students: [{ ...studentRow(year, [leaver]), from: year.dateNear(0, 4), until: null }] }
			expect(await year.load(sheets), "whether a leaver came back unconfirmed").toBe(false)
			const hasApplied = await year.load(sheets, CONFIRM)
			expect((await client.get("/me")).status, "a leaver's old token").toBe(401)
			return hasApplied
		},
	},
	"a renamed student": {
		weight: 4,
		take(year) {
			const students = year.present("student")
			const inThreads = students.filter(({ views }) => views["threads:"].threads.length > 0)
			const row = datedStudentRow(year, year.pick([students, inThreads]))
			return year.load({ students: [{ ...row, name: year.fresh(`${row.name} N`) }] }, CONFIRM)
		},
	},
	"a renamed teacher": {
		weight: 1,
		take(year) {
			const { username, displayName } = year.world.user(anyTeacher(year))
			return year.load({ teachers: [{ username, name: year.fresh(`${displayName} N`) }] }, CONFIRM)
		},
	},
	"a next year loaded early": {
		weight: 1,
		async take(year) {
			const staying = year.present("student").filter(({ activeUntil }) => !activeUntil)
			const classesNow = () =>
				Promise.all(staying.map(async ({ client }) => (await client.get("/me")).body.classGroupId))
			const before = await classesNow()
			const hasApplied = await year.loadTwice({
				terms: SMALL_SCHOOL.terms.map(({ term, start, end }) => ({
					year: 2027,
					term,
					start: addDays(start, 364),
					end: addDays(end, 364),
				})),
				classes: year.classNames.map((name) => ({ class: name, shift: 1, homeroom: anyTeacher(year) })),
				students: [...staying.filter(() => year.dice.chance(75)), { name: year.fresh("Valiyev Umid") }].map(
					({ username, name }) => ({ username, name, class: year.pick(year.classNames) }),
				),
			})
			expect(await classesNow(), "this year's classes").toEqual(before)
			return hasApplied
		},
	},
}
