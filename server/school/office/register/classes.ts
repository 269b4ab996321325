import { eq, inArray } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { listQuarters } from "../../classes/calendar"
import { classesOfYear } from "../../classes/lookups"
import { schoolYearsOf, type SchoolYear } from "../../classes/schoolYears"
import { classGroups, timetableSlots } from "../../classes/tables"

/** The years that have yet to end, or else the last. */
export function openYears(db: Db, today: string): SchoolYear[] {
	const years = schoolYearsOf(listQuarters(db))
	return years.filter((year) => year.end >= today || year === years.at(-1))
}

/** Names alone, since a row's date says which year's class it means. */
export function openClassNames(db: Db, today: string): string[] {
	const classes = openYears(db, today).flatMap(({ year }) => classesOfYear(db, year))
	return [...new Set(classes.map(({ name }) => name))]
}

/** The groups that those classes' timetables split them into. */
export function openGroupNames(db: Db, today: string): string[] {
	const years = openYears(db, today).map(({ year }) => year)
	return db
		.selectDistinct({ group: timetableSlots.group })
		.from(timetableSlots)
		.innerJoin(classGroups, eq(classGroups.id, timetableSlots.classGroupId))
		.where(inArray(classGroups.year, years))
		.orderBy(timetableSlots.group)
		.all()
		.flatMap(({ group }) => group ?? [])
}
