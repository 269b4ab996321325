import { schoolYearOn } from "@school-diary/core"
import type { ReadContext } from "../../plumbing/sync/source"
import { staysOf, type Stay } from "./enrolments"
import { schoolYearsOf } from "./schoolYears"

/** The viewer's stays that have begun, or will before this school year ends. A place for September is not one yet. */
export function ownStays({ db, viewer, quarters, today }: ReadContext): Stay[] {
	const current = schoolYearOn(quarters, today)
	const end = schoolYearsOf(quarters).find(({ year }) => year === current)?.end ?? today
	return staysOf(db, viewer.id).filter(({ from }) => from <= today || from <= end)
}

/** The viewer's class today. A student who was left out of a new year has none. */
export function ownStay(context: ReadContext): Stay | undefined {
	const current = schoolYearOn(context.quarters, context.today) ?? 0
	const stays = ownStays(context).filter(({ year }) => year >= current)
	return stays.findLast(({ from }) => from <= context.today) ?? stays[0]
}
