import {
	courseMembers,
	groupBy,
	isOnRecord,
	keptQuarters,
	type GradebookLesson,
	type QuarterSpan,
} from "@school-diary/core"
import { and, between, eq, gt, ne, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import type { ReadContext } from "../../plumbing/sync/source"
import { membersOf, staysOf, type ClassMember } from "../classes/enrolments"
import { classGroups } from "../classes/tables"
import { classesTaught } from "../classes/teaching"
import type { Span } from "../lessons/gradeIndex"
import { offRosterLessonsOf } from "../lessons/offRoster"
import { entries, lessons } from "../lessons/tables"
import { users } from "../users/tables"

type Entry = GradebookLesson["entries"][number]

const loggedInSubject = prepared((db) =>
	db
		.select({
			no: lessons.no,
			id: lessons.id,
			classGroupId: lessons.classGroupId,
			className: classGroups.name,
			group: lessons.group,
			subjectId: lessons.subjectId,
			teacherId: lessons.teacherId,
			teacherName: users.displayName,
			date: lessons.date,
			period: lessons.period,
			topic: lessons.topic,
		})
		.from(lessons)
		.innerJoin(classGroups, eq(classGroups.id, lessons.classGroupId))
		.innerJoin(users, eq(users.id, lessons.teacherId))
		.where(
			and(
				eq(lessons.classGroupId, sql.placeholder("classGroupId")),
				between(lessons.date, sql.placeholder("start"), sql.placeholder("end")),
				eq(lessons.subjectId, sql.placeholder("subjectId")),
				ne(lessons.teacherId, sql.placeholder("exceptTeacherId")),
				gt(lessons.version, 0),
			),
		)
		.orderBy(lessons.date, lessons.period)
		.prepare(),
)
const marksOfLesson = prepared((db) =>
	db
		.select({
			studentId: users.id,
			displayName: users.displayName,
			attendance: entries.attendance,
			grade: entries.grade,
			comment: entries.comment,
		})
		.from(entries)
		.innerJoin(users, eq(users.no, entries.studentNo))
		.where(eq(entries.lessonNo, sql.placeholder("no")))
		.prepare(),
)

/** Every class in which one of these students can have a mark between two dates. */
export function classesAttended(db: Db, members: ClassMember[], { start, end }: Span): string[] {
	return members
		.flatMap(({ studentId, studentNo }) => [
			...staysOf(db, studentId).filter((stay) => stay.from <= end && (stay.until ?? end) >= start),
			...offRosterLessonsOf(db, studentNo),
		])
		.map((place) => place.classGroupId)
}

export function readGradebook(
	context: ReadContext,
	classGroupId: string,
	quarter: QuarterSpan,
): { lessons: GradebookLesson[] } {
	const { db, viewer, quarters, today } = context
	const isKept = keptQuarters(quarters, today).includes(quarter)
	const taught = classesTaught(context).find(({ id, year }) => id === classGroupId && year === quarter.year)
	const enrolments = membersOf(db, classGroupId)
	const listed = new Set(enrolments.map(({ studentId }) => studentId))
	const namedIfUnlisted = ({ displayName, ...entry }: Entry): Entry =>
		listed.has(entry.studentId) ? entry : { ...entry, displayName }

	const all = [...groupBy(taught?.subjects ?? [], (course) => course.id)].flatMap(([subjectId, courses]) => {
		const members = courses.flatMap(({ group }) => courseMembers(enrolments, group, quarter))
		const isOwnCourse = (lesson: Omit<GradebookLesson, "entries">): boolean =>
			lesson.classGroupId === classGroupId && courses.some(({ group }) => group === lesson.group)
		// What a student is given after leaving this teacher is not this teacher's to see.
		const wasStillTheirs = (studentId: string, date: string): boolean =>
			members.some((member) => member.studentId === studentId && date <= (member.until ?? date))

		return [...new Set([classGroupId, ...classesAttended(db, members, quarter)])]
			.sort()
			.flatMap((id) =>
				loggedInSubject(db).all({
					...quarter,
					classGroupId: id,
					subjectId,
					exceptTeacherId: isKept && id === classGroupId ? viewer.id : "",
				}),
			)
			.flatMap((lesson) => {
				const marks = marksOfLesson(db).all(lesson)
				const shown = marks.filter(
					(mark) => isOnRecord(mark) && (isOwnCourse(lesson) || wasStillTheirs(mark.studentId, lesson.date)),
				)
				return (isOwnCourse(lesson) ? marks : shown).length > 0
					? { ...lesson, entries: shown.map(namedIfUnlisted) }
					: []
			})
	})
	return { lessons: all }
}
