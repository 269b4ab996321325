import { keptRange, schoolDate, type DateRange, type QuarterSpan } from "@school-diary/core"
import type { School, Viewer } from "../../plumbing/context"
import { remembered } from "../../plumbing/sync/memo"
import type { ReadContext } from "../../plumbing/sync/source"
import { listQuarters } from "./calendar"

const calendarOn = remembered<[string], { quarters: QuarterSpan[]; range: DateRange }>({
	max: 10,
	key: (today) => today,
	read(db, today) {
		const quarters = listQuarters(db)
		return { quarters, range: keptRange(quarters, today) }
	},
})

export function readContextOf(
	{ db, payments, clock }: School,
	viewer: Viewer,
	now: number = clock(),
): ReadContext {
	const today = schoolDate(now)
	const { quarters, range } = calendarOn(db, today)
	return { db, payments, viewer, now, today, quarters, range }
}
