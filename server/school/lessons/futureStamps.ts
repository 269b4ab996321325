import { EARLIEST_STAMP_TIME } from "@school-diary/core"
import { desc, gt, inArray, lte, sql, type AnyColumn, type SQL } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { entries, entryHistory, lessons, saves, setAsidePlans } from "./tables"
import { touchLog } from "./touches"

const lastSave = prepared((db) =>
	db.select({ arrivedAt: saves.arrivedAt }).from(saves).orderBy(desc(saves.no)).prepare(),
)

/** No stamp is later than its save's arrival, so the last save tells whether the server's clock was set back. */
export function hasFutureStamps(db: Db, now: number): boolean {
	return (lastSave(db).get()?.arrivedAt ?? 0) > now
}

/** Lowers stamps that lie in the future to the last arrival that does not, so that any new edit wins. */
export function lowerFutureStamps(db: Db, now: number): void {
	if (!hasFutureStamps(db, now)) return
	const trusted = db.select().from(saves).where(lte(saves.arrivedAt, now)).orderBy(desc(saves.no)).get()
	const since = trusted?.no ?? 0
	const floor = Math.max(trusted?.arrivedAt ?? 0, EARLIEST_STAMP_TIME)
	const lowered = (stamp: AnyColumn): SQL => sql`iif(${stamp} > ${now}, ${floor}, ${stamp})`
	const saved = db.select({ no: saves.lessonNo }).from(saves).where(gt(saves.no, since))

	db.update(entries)
		.set({
			attendanceEditedAt: lowered(entries.attendanceEditedAt),
			gradeEditedAt: lowered(entries.gradeEditedAt),
			commentEditedAt: lowered(entries.commentEditedAt),
		})
		.where(inArray(entries.lessonNo, saved))
		.run()
	for (const [table, lessonNo] of [
		[lessons, lessons.no],
		[setAsidePlans, setAsidePlans.lessonNo],
	] as const) {
		db.update(table)
			.set({ topicEditedAt: lowered(table.topicEditedAt), homeworkEditedAt: lowered(table.homeworkEditedAt) })
			.where(inArray(lessonNo, saved))
			.run()
	}
	db.update(entryHistory)
		.set({ editedAt: lowered(entryHistory.editedAt) })
		.where(gt(entryHistory.saveNo, since))
		.run()
	db.update(saves).set({ arrivedAt: now }).where(gt(saves.no, since)).run()
	for (const lesson of db.select().from(lessons).where(inArray(lessons.no, saved)).all()) touchLog(db, lesson)
}
