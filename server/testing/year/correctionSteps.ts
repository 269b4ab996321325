import { addDays, MINUTE, momentOf, quarterId, schoolTime } from "@school-diary/core"
import { expect } from "vitest"
import { BellSchedule } from "../../school/classes/bells"
import { listQuarters } from "../../school/classes/calendar"
import { staysOf } from "../../school/classes/enrolments"
import { classesOfYear, listSubjects } from "../../school/classes/lookups"
import { datedStudentRow } from "./sheetRows"
import { SMALL_SCHOOL } from "./smallSchool"
import { NoOccasion, type Year } from "./year"

const FINALS = `
	select f.year, f.term, u.username, s.name as subject
	from finals f join users u on u.id = f.student_id join subjects s on s.id = f.subject_id`

function rename(year: Year, kind: string, pairs: string[][], options = {}) {
	return year.loadTwice({ renames: pairs.map(([old, now]) => ({ kind, old, new: now })) }, options)
}

function twoOf(year: Year, things) {
	const one = year.pick(things)
	return [one, year.pick(things.filter((thing) => thing !== one))]
}

/** The office corrects a name, takes a row back, or changes the times of day. */
export const CORRECTION_STEPS = {
	"a renamed subject": {
		weight: 2,
		take: (year: Year) =>
			rename(year, "subject", [[year.pick(listSubjects(year.db)).name, year.fresh("Subject")]]),
	},
	"a renamed class": {
		weight: 2,
		take(year: Year) {
			const [one, other] = twoOf(year, year.classNames)
			return rename(
				year,
				"class",
				year.dice.chance(70)
					? [[one, year.fresh("7-N")]]
					: [
							[one, other],
							[other, one],
						],
			)
		},
	},
	"a new username": {
		weight: 2,
		take: (year: Year) => rename(year, "username", [[year.pick(year.people).username, year.fresh("login")]]),
	},
	"two subjects merged": {
		weight: 3,
		async take(year: Year) {
			const [from, into] = twoOf(year, listSubjects(year.db))
			const hasApplied = await rename(year, "subject", [[from.name, into.name]], { confirm: true })
			if (hasApplied) year.mergedInto.set(from.id, into.id)
			return hasApplied
		},
	},
	"a move's date corrected": {
		weight: 6,
		async take(year: Year) {
			const staysNow = ({ id }) => staysOf(year.db, id).filter((stay) => stay.year === 2026)
			const student = year.pick(year.present("student").filter((one) => staysNow(one).length > 1))
			const places = () => staysNow(student).map(({ className, groups }) => `${className} ${groups}`)
			const [row, before] = [datedStudentRow(year, [student]), places()]
			const dates = [-4, -2, -1, 1, 3].map((days) => addDays(row.from, days))
			const from = year.pick(dates.filter((date) => date > staysNow(student).at(-2).from))
			// A return to the same class and groups is no move.
			if (before.at(-1) === before.at(-2)) throw new NoOccasion()
			const hasApplied = await year.loadTwice({ students: [{ ...row, from }] })
			expect(places(), "the student's classes, in order").toEqual(before)
			expect(staysNow(student).at(-1).from, "the move's date").toBe(hasApplied ? from : row.from)
			return hasApplied
		},
	},
	"a final taken back": {
		weight: 16,
		take: (year: Year) =>
			year.load({ finals: [{ ...year.pick(year.db.$client.prepare(FINALS).all()), removed: "yes" }] }),
	},
	"a term taken back": {
		weight: 1,
		take(year: Year) {
			const suits = ({ start }) => start > year.today || year.dice.chance(10)
			return year.load({
				terms: [{ ...year.pick(listQuarters(year.db).slice(1).filter(suits)), removed: "yes" }],
			})
		},
	},
	"a removed term loaded again": {
		weight: 16,
		take(year: Year) {
			const held = listQuarters(year.db).map(quarterId)
			return year.load({
				terms: [year.pick(SMALL_SCHOOL.terms.filter((term) => !held.includes(quarterId(term))))],
			})
		},
	},
	"new bells": {
		weight: 3,
		take(year: Year) {
			const from = year.dice.chance(50) ? year.dateNear(-1, 9) : null
			const bell = year.pick(new BellSchedule(year.db).on(from ?? year.today))
			const minutes = year.pick([-20, -10, -5, 5, 10, 15])
			const moved = (time) => schoolTime(momentOf(year.today, time) + minutes * MINUTE)
			return year.load({ bells: [{ ...bell, start: moved(bell.start), end: moved(bell.end), from }] })
		},
	},
	"another shift": {
		weight: 2,
		take(year: Year) {
			// In one shift the two classes mostly need a teacher at once.
			const classes = classesOfYear(year.db, 2026)
			const moving = year.dice.chance(90) ? classes : [year.pick(classes)]
			return year.load({
				classes: moving.map(({ name, shift }) => ({ year: 2026, class: name, shift: 3 - shift })),
			})
		},
	},
}
