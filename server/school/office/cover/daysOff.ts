import { closedReason, datesBetween, schoolYearOn, type DateRange } from "@school-diary/core"
import { eq, gte } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { listQuarters, readCalendar } from "../../classes/calendar"
import { classGroups, daysOff } from "../../classes/tables"

/** A null class is the whole school. */
export interface DayOff {
	date: string
	className: string | null
}

/** From the start of the school year on, earliest first. */
export function listDaysOff(db: Db, today: string): DayOff[] {
	const quarters = listQuarters(db)
	const start = quarters.find(({ year }) => year === schoolYearOn(quarters, today))?.start ?? ""
	return db
		.select({ date: daysOff.date, className: classGroups.name })
		.from(daysOff)
		.leftJoin(classGroups, eq(classGroups.id, daysOff.classGroupId))
		.where(gte(daysOff.date, start))
		.orderBy(daysOff.date, classGroups.name)
		.all()
}

/** A day on which the whole school is closed already needs no row. */
export function rowsOfDaysOff(
	db: Db,
	{ from, until }: DateRange,
	className: string | null,
): { date: string; class: string | null }[] {
	const calendar = readCalendar(db)
	return datesBetween(from, until)
		.filter((date) => closedReason(calendar, date, null) === null)
		.map((date) => ({ date, class: className }))
}
