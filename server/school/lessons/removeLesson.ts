import { logLocksAt } from "@school-diary/core"
import { eq } from "drizzle-orm"
import type { School, Viewer } from "../../plumbing/context"
import { Refusal } from "../../plumbing/http/refusal"
import { touch } from "../../plumbing/sync/changes"
import { listQuarters } from "../classes/calendar"
import { alterLesson } from "./alterLesson"
import { announceLesson } from "./feedItems"
import { findLesson, readLog } from "./log"
import { refuseSave } from "./saveRules"
import { entries, lessons } from "./tables"
import { touchLesson } from "./touches"

/**
 * Takes a lesson that the viewer added out of every diary. Its row stays, so marks that another device
 * still holds for it bring it back. Call it inside `school.write`.
 */
export function removeLesson(school: School, viewer: Viewer, lessonId: string): void {
	const { db } = school
	const now = school.clock()
	const lesson = findLesson(db, lessonId)
	if (lesson.teacherId !== viewer.id) throw refuseSave("not_your_lesson")
	if (!lesson.addedInFreePeriod || (lesson.plannedTeacherId ?? viewer.id) !== viewer.id)
		throw new Refusal(403, "forbidden", "You can remove only a lesson that you added.")
	if (lesson.retired) return
	if (now >= logLocksAt(listQuarters(db), lesson.date)) throw refuseSave("log_locked")
	const log = readLog(db, lesson)
	if (log.entries.some(({ grade }) => grade !== null))
		throw new Refusal(422, "lesson_has_grades", "This lesson has grades. Clear them first.")

	const removed = alterLesson(school, lesson, {
		retired: true,
		cancelledAt: lesson.cancelledAt ?? now,
		version: lesson.version + Number(log.entries.length > 0),
	})
	if (lesson.cancelledAt === null) announceLesson(school, lesson, removed)
	// A lesson with entries would still count as taught.
	db.delete(entries).where(eq(entries.lessonNo, lesson.no)).run()
	db.update(lessons).set({ logStatus: "incomplete", conflicts: null }).where(eq(lessons.no, lesson.no)).run()
	touchLesson(db, lesson)
	for (const { studentId } of log.formerStudents) touch(db, `user:${studentId}`, "day", lesson.date)
}
