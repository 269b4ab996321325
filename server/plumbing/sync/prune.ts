import { addDays } from "@school-diary/core"
import { and, gt, lt, lte, max, ne, sql, type SQL } from "drizzle-orm"
import type { Db } from "../database/open"
import { EVERYTHING, latestSeq } from "./changes"
import { changeDays, changes } from "./tables"

/** As long as an unused phone stays signed in. */
export const CHANGES_KEPT_DAYS = 120

/** Notes today's reading of the counter, and returns the last change that is too old to keep. */
export function markChangeDay(db: Db, today: string): number {
	db.insert(changeDays)
		.values({ date: today, seq: latestSeq(db) })
		.onConflictDoNothing()
		.run()
	const floor =
		db
			.select({ seq: max(changeDays.seq) })
			.from(changeDays)
			.where(lte(changeDays.date, addDays(today, -CHANGES_KEPT_DAYS)))
			.get()?.seq ?? 0
	db.delete(changeDays).where(lt(changeDays.seq, floor)).run()
	return floor
}

/**
 * Folds the next few changes up to `floor` into one touch of everything for each audience, under the last of their
 * numbers. So a cursor or memo that missed any of them starts afresh, no other notices, and the counter never
 * goes back. Returns where to go on from, or null at the end.
 */
export function foldChanges(db: Db, floor: number, after: number, count: number): number | null {
	const upTo = (seq: number): SQL | undefined =>
		and(gt(changes.seq, after), lte(changes.seq, seq), ne(changes.key, EVERYTHING))
	const last = db.select().from(changes).where(upTo(floor)).orderBy(changes.seq).limit(count).all().at(-1)
	if (!last) return null
	db.insert(changes)
		.select(sql`select scope, ${EVERYTHING}, seq, null from ${changes} where ${upTo(last.seq)}`)
		.onConflictDoUpdate({ target: [changes.scope, changes.key], set: { seq: sql`max(seq, excluded.seq)` } })
		.run()
	db.delete(changes).where(upTo(last.seq)).run()
	return last.seq
}
