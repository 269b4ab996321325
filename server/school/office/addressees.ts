import { rosterOf, schoolDate } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { membersOf } from "../classes/enrolments"
import { classesOfYear, type ClassRow } from "../classes/lookups"
import type { SchoolYear } from "../classes/schoolYears"
import { earliest, latest } from "./load/context"
import { openYears } from "./register/classes"
import { listPeople, type Listed } from "./register/people"

/** The running year or, between years, the coming one. */
function currentYear({ db, clock }: School): SchoolYear | undefined {
	return openYears(db, schoolDate(clock()))[0]
}

/** The classes that the office can bill or write to. */
export function currentClasses(school: School): ClassRow[] {
	const current = currentYear(school)
	const classes = current ? classesOfYear(school.db, current.year) : []
	return classes.toSorted((one, other) => one.name.localeCompare(other.name, "ru", { numeric: true }))
}

/** Who is in these of the current classes on a date, or on the nearest day of their year that has not passed. */
export function studentsOf(school: School, classes: readonly ClassRow[], wanted: string): Listed[] {
	const { db, clock } = school
	const { start = wanted, end = wanted } = currentYear(school) ?? {}
	const date = latest(earliest(latest(wanted, start), end), schoolDate(clock()))
	const people = new Map(listPeople(db, date).map((one) => [one.id, one]))
	return classes
		.flatMap(({ id }) => rosterOf(membersOf(db, id), { date, group: null }))
		.flatMap(({ studentId }) => people.get(studentId) ?? [])
}
