import type { Calendar, QuarterSpan } from "@school-diary/core"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { rememberedList } from "../../plumbing/sync/memo"
import { BellSchedule } from "./bells"
import { daysOff, quarters } from "./tables"

const allQuarters = prepared((db) => db.select().from(quarters).orderBy(quarters.start).prepare())
const allDaysOff = prepared((db) => db.select().from(daysOff).orderBy(daysOff.date).prepare())

export const listQuarters: (db: Db) => QuarterSpan[] = rememberedList((db) => allQuarters(db).all())

/** With the bells of `date`, or else the latest. */
export function readCalendar(db: Db, date: string = "9999"): Calendar {
	return { quarters: listQuarters(db), daysOff: allDaysOff(db).all(), bells: new BellSchedule(db).on(date) }
}
