import { classDayId, quarterId, quarterOn, type Log } from "@school-diary/core"
import type { School } from "../context"
import type { Db } from "../database/open"
import { touchStandings } from "../grades/standings"
import { notify, previewOf } from "../notifications/notify"
import { listQuarters } from "../school/calendar"
import { staysOf } from "../school/enrolments"
import { findClass } from "../school/lookups"
import { touch } from "../sync/changes"
import type { LessonRow } from "./log"
import type { EntryChange } from "./storeLog"

interface AppliedSave {
	lesson: LessonRow
	subjectName: string
	log: Log
	changes: EntryChange[]
}

/** Tells everyone whose day shows this lesson. */
export function touchLesson(
	db: Db,
	{ classGroupId, teacherId, date }: Pick<LessonRow, "classGroupId" | "teacherId" | "date">,
): void {
	touch(db, `class:${classGroupId}`, "day", date)
	touch(db, `user:${teacherId}`, "day", date)
	const { homeroomId } = findClass(db, classGroupId)
	if (homeroomId) touch(db, `user:${homeroomId}`, "attendance", classDayId(classGroupId, date))
}

function touchGrades(db: Db, { lesson, log, changes }: AppliedSave): void {
	const quarter = quarterOn(listQuarters(db), lesson.date)
	if (!quarter) return
	const regraded = changes.filter(({ before, after }) => (before?.grade ?? null) !== after.grade)

	// A student's list of grades also shows each one's comment and topic.
	const reworded =
		lesson.topic === log.topic
			? changes.filter(({ before, after }) => before?.comment !== after.comment).map(({ after }) => after)
			: log.entries
	const affected = [
		...regraded.map(({ after }) => after),
		...reworded.filter((entry) => entry.grade !== null),
	]
	for (const studentId of new Set(affected.map((entry) => entry.studentId))) {
		touch(db, `user:${studentId}`, "grades", quarterId(quarter))
	}

	// Grades follow a student who has since moved, into the new class's ranking.
	const ranked = regraded.flatMap(({ member }) =>
		member.until === null
			? [lesson.classGroupId]
			: staysOf(db, member.studentId).map((stay) => stay.classGroupId),
	)
	for (const classGroupId of new Set(ranked)) touchStandings(db, classGroupId)
}

/** Tells phones of what a save changed. `lesson` is the row as it was before. */
export function announceSave(school: School, applied: AppliedSave): void {
	const { lesson, log, subjectName } = applied
	touchLesson(school.db, lesson)
	touch(school.db, `user:${lesson.teacherId}`, "log", lesson.id)
	touchGrades(school.db, applied)
	if (log.homework !== null && log.homework !== lesson.homework) {
		notify(school, { scope: `class:${lesson.classGroupId}`, group: lesson.group }, lesson.id, {
			type: "homework",
			date: lesson.date,
			subjectName,
			homework: previewOf(log.homework),
		})
	}
}
