import { and, count, eq, gt, gte, isNotNull, isNull, min, not } from "drizzle-orm"
import { listQuarters } from "../../classes/calendar"
import { classesOfYear } from "../../classes/lookups"
import { classGroups, subjects } from "../../classes/tables"
import { finals } from "../../grades/tables"
import { lessons } from "../../lessons/tables"
import { users } from "../../users/tables"
import type { Row } from "../sheets/rows"
import { say } from "../texts/strandings"
import type { ImportContext } from "./context"
import { hasEntries } from "./lessonChanges"

/** Names what teachers still have after their last day, whichever sheet gave it to them, until it has gone to others. */
export function noteLeaversWork({ db, today, problems }: ImportContext): void {
	const quarters = listQuarters(db)
	const leavers = db
		.select()
		.from(users)
		.where(and(eq(users.role, "teacher"), isNotNull(users.activeUntil)))
	for (const { id, username, displayName: name, activeUntil } of leavers.all()) {
		const until = activeUntil ?? today
		const isToCome = and(
			gt(lessons.date, until),
			gte(lessons.date, today),
			isNull(lessons.cancelledAt),
			not(hasEntries),
		)
		const courses = db
			.select({
				className: classGroups.name,
				subject: subjects.name,
				date: min(lessons.date),
				count: count(),
			})
			.from(lessons)
			.innerJoin(classGroups, eq(classGroups.id, lessons.classGroupId))
			.innerJoin(subjects, eq(subjects.id, lessons.subjectId))
			.where(and(eq(lessons.teacherId, id), isToCome))
			.groupBy(classGroups.name, subjects.name)
			.orderBy(min(lessons.date), classGroups.name)
			.all()
		if (courses[0])
			problems.note(
				say.leaverHasLessons({
					name,
					username,
					until,
					date: courses[0].date,
					courses: courses.map(({ className, subject }) => `${className} ${subject}`),
					count: courses.reduce((sum, course) => sum + course.count, 0),
				}),
			)

		const homerooms = db.select().from(classGroups).where(eq(classGroups.homeroomId, id)).all()
		const classes = homerooms
			.filter((led) => quarters.some(({ year, end }) => year === led.year && end > until && end >= today))
			.map((led) => led.name)
		if (classes.length > 0) problems.note(say.leaverHasHomeroom({ name, username, until, classes }))
	}
}

/** Names what is left of removed quarters. Call it last, since the same run may remove their finals. */
export function noteRemovedTerms({ db, problems }: ImportContext, rows: Row<"terms">[]): void {
	const removed = rows.filter((row) => row.removed)
	for (const { year, term } of removed) {
		const left = db
			.select({ count: count() })
			.from(finals)
			.where(and(eq(finals.year, year), eq(finals.term, term)))
			.get()
		if (left?.count) problems.note(say.finalsWithoutQuarter({ year, term, ...left }))
	}
	for (const year of new Set(removed.map((row) => row.year))) {
		const classes = classesOfYear(db, year).map(({ name }) => name)
		if (classes.length > 0 && !listQuarters(db).some((quarter) => quarter.year === year))
			problems.note(say.classesWithoutYear({ year, classes }))
	}
}
