import {
	keptRange,
	schoolDate,
	type DateRange,
	type QuarterSpan,
	type ViewData,
	type ViewKind,
} from "@school-diary/core"
import type { Viewer } from "../../school/accounts/sessions"
import type { School } from "../context"
import { listQuarters } from "../../school/classes/calendar"

/** Who reads, and when. */
export interface Reading extends Pick<School, "db" | "payments"> {
	viewer: Viewer
	now: number
	today: string
	quarters: QuarterSpan[]
	/** The dates that a phone keeps today. */
	range: DateRange
}

/** How sync lists and reads one kind of view. */
export interface ViewSource<Kind extends ViewKind> {
	/** The views of this kind that the viewer keeps offline. Sync reads no other, so this is its access rule. */
	ids: (reading: Reading) => string[]
	read: (reading: Reading, id: string) => ViewData<Kind>
	/** Set on a view that changes with the date alone: it is sent again on each new day. */
	daily?: true
}

export type ViewSources<Definitions> = { [Kind in keyof Definitions & ViewKind]: ViewSource<Kind> }

/** The `ids` of a kind that an account has one of, or none. */
export function oneIf(isKept: boolean): string[] {
	return isKept ? [""] : []
}

export function readingOf({ db, payments, clock }: School, viewer: Viewer, now: number = clock()): Reading {
	const today = schoolDate(now)
	const quarters = listQuarters(db)
	return { db, payments, viewer, now, today, quarters, range: keptRange(quarters, today) }
}
