import { classDayId, gradebookId, quarterId, quarterOn, type Log, type QuarterSpan } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { touch, touchKind, touchSome } from "../../plumbing/sync/changes"
import { listQuarters } from "../classes/calendar"
import { staysOf } from "../classes/enrolments"
import { findClass } from "../classes/lookups"
import { teachersOfSubject } from "../classes/timetable"
import { followLesson } from "./feedItems"
import { classAndSuccessors, joinersAfter } from "./joining"
import type { LessonRow, Seat } from "./log"
import type { EntryChange } from "./storeLog"

interface AppliedSave {
	log: Log
	changes: EntryChange[]
	roster: Seat[]
	quarters: QuarterSpan[]
}

/** Tells everyone whose day shows this lesson. */
export function touchLesson(
	db: Db,
	{ classGroupId, teacherId, date }: Pick<LessonRow, "classGroupId" | "teacherId" | "date">,
): void {
	touch(db, `class:${classGroupId}`, "day", date)
	touch(db, `user:${teacherId}`, "day", date)
	for (const { studentId, from } of joinersAfter(db, classGroupId, date))
		touch(db, `user:${studentId}`, "day", from)
	for (const { id, homeroomId } of classAndSuccessors(db, classGroupId, date))
		if (homeroomId) touch(db, `user:${homeroomId}`, "classDay", classDayId(id, date))
}

export function touchLog(db: Db, { id, teacherId }: Pick<LessonRow, "id" | "teacherId">): void {
	touch(db, `user:${teacherId}`, "log", id)
}

export function touchDisplacedPlans(db: Db, classGroupId: string): void {
	touch(db, `staff:${classGroupId}`, "displacedPlans", classGroupId)
}

/** Tells the subject's other teachers, whose lists count this lesson's topic as used. */
function touchTopicUse(db: Db, { classGroupId, subjectId, teacherId }: LessonRow): void {
	for (const colleagueId of teachersOfSubject(db, classGroupId, subjectId))
		if (colleagueId !== teacherId) touch(db, `user:${colleagueId}`, "topics", classGroupId)
}

/** Tells a class and its teachers that its grades or members changed. */
export function touchStandings(
	db: Db,
	classGroupId: string,
	quarters: QuarterSpan[] = listQuarters(db),
): void {
	touch(db, `class:${classGroupId}`, "finals")
	// Once a later year begins, families keep this class's ranks under its year.
	const { year } = findClass(db, classGroupId)
	if (quarters.some((quarter) => quarter.year > year))
		touch(db, `class:${classGroupId}`, "finals", String(year))
	touch(db, `staff:${classGroupId}`, "classFinals", classGroupId)
}

/** Grades follow a student who has moved, into the new class's ranking and gradebook. */
function classesReached(db: Db, lesson: LessonRow, seats: Seat[], before: string): Set<string> {
	const moved = seats.filter(({ until }) => until !== null && until < before)
	const stays = moved.flatMap((seat) => staysOf(db, seat.studentId))
	return new Set([lesson.classGroupId, ...stays.map((stay) => stay.classGroupId)])
}

/** Tells the teachers whose gradebooks show a taught lesson that is not among their own logs. */
export function touchGradebooks(db: Db, lesson: LessonRow, quarter: QuarterSpan, roster: Seat[]): void {
	for (const classGroupId of classesReached(db, lesson, roster, quarter.end)) {
		for (const teacherId of teachersOfSubject(db, classGroupId, lesson.subjectId)) {
			if (teacherId !== lesson.teacherId || classGroupId !== lesson.classGroupId)
				touch(db, `user:${teacherId}`, "gradebook", gradebookId(classGroupId, quarterId(quarter)))
		}
	}
}

function touchGrades(db: Db, lesson: LessonRow, { log, changes, roster, quarters }: AppliedSave): void {
	const quarter = quarterOn(quarters, lesson.date)
	if (!quarter || log.entries.length === 0) return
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
	const studentIds = [...new Set(affected)].map(({ studentId }) => studentId)
	touchSome(db, lesson.classGroupId, studentIds, "grades", quarterId(quarter))

	touchGradebooks(db, lesson, quarter, roster)
	if (regraded.length === 0) return
	const yearEnd = quarters.findLast(({ year }) => year === quarter.year)?.end ?? quarter.end
	for (const classGroupId of classesReached(
		db,
		lesson,
		regraded.map(({ seat }) => seat),
		yearEnd,
	))
		touchStandings(db, classGroupId, quarters)
}

/** Tells phones of what a save changed. */
export function touchSave(school: School, before: LessonRow, after: LessonRow, applied: AppliedSave): void {
	const { db } = school
	touchLesson(db, after)
	touchLog(db, after)
	touchGrades(db, before, applied)
	// A former student whose last mark is cleared stops hearing of the class.
	for (const { seat } of applied.changes) {
		if ((seat.until ?? after.date) >= after.date) continue
		touch(db, `user:${seat.studentId}`, "day", after.date)
		touchKind(db, `user:${seat.studentId}`, "grades")
	}
	if (before.cancelledAt !== null) touchDisplacedPlans(db, after.classGroupId)
	if (before.topic !== after.topic || before.cancelledAt !== after.cancelledAt) touchTopicUse(db, after)
	followLesson(school, before, after)
}
