import { keptRange, schoolDate, type DateRange, type QuarterSpan } from "@school-diary/core"
import type { School, Viewer } from "../../plumbing/context"
import type { ReadContext } from "../../plumbing/sync/source"
import { listQuarters } from "./calendar"

/** The calendar is read only if it is asked for, since the busiest route has no use for it. */
export function readContextOf(
	{ db, payments, clock }: School,
	viewer: Viewer,
	now: number = clock(),
): ReadContext {
	let quarters: QuarterSpan[] | undefined
	let range: DateRange | undefined
	return {
		db,
		payments,
		viewer,
		now,
		today: schoolDate(now),
		get quarters() {
			return (quarters ??= listQuarters(db))
		},
		get range() {
			return (range ??= keptRange(this.quarters, this.today))
		},
	}
}
