import type { Calendar, QuarterSpan } from "@school-diary/core"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { bells, daysOff, quarters } from "./tables"

const allQuarters = prepared((db) => db.select().from(quarters).orderBy(quarters.start).prepare())
const allDaysOff = prepared((db) => db.select().from(daysOff).orderBy(daysOff.date).prepare())
const allBells = prepared((db) => db.select().from(bells).orderBy(bells.shift, bells.period).prepare())

export function listQuarters(db: Db): QuarterSpan[] {
	return allQuarters(db).all()
}

export function readCalendar(db: Db): Calendar {
	return { quarters: listQuarters(db), daysOff: allDaysOff(db).all(), bells: allBells(db).all() }
}
