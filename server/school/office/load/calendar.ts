import { and, eq, sql } from "drizzle-orm"
import { touch } from "../../../plumbing/sync/changes"
import { classesOfYear } from "../../classes/lookups"
import { daysOff } from "../../classes/tables"
import type { Place } from "../problems"
import type { Row } from "../sheets/rows"
import { say } from "../texts/calendar"
import type { ImportContext, Replan } from "./context"
import { noteIfInNoYear } from "./years"

export function replanYear(context: ImportContext, year: number, replan: Replan): void {
	for (const { id } of classesOfYear(context.db, year)) context.replan(id, replan)
}

export function loadDaysOff(context: ImportContext, rows: Row<"days-off">[]): void {
	const { db, directory } = context
	context.problems.each(rows, ({ place, date, cancelled, class: className }) => {
		const year = directory.yearFrom(date)
		const classGroupId = className ? directory.classNamed(className, year).id : null
		const same = and(eq(daysOff.date, date), sql`${daysOff.classGroupId} is ${classGroupId}`)
		const isHeld = db.select().from(daysOff).where(same).get() !== undefined
		if (isHeld === !cancelled) return
		if (!cancelled) noteIfInNoYear(context, date)

		if (cancelled) db.delete(daysOff).where(same).run()
		else db.insert(daysOff).values({ date, classGroupId }).run()
		context.record({
			what: "days off",
			change: cancelled ? "cancelled" : "added",
			name: [date, className ?? say.wholeSchool()],
		})
		touch(db, "school", "calendar")
		const replan = { from: date, placeOf: (): Place => place }
		if (classGroupId) context.replan(classGroupId, replan)
		else replanYear(context, year, replan)
	})
}
