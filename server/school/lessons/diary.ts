import { addDays, asFamiliesSee, assignmentsIn, attends, type Lesson } from "@school-diary/core"
import { and, between, eq, sql, type SQL } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"
import { flatRows } from "../../plumbing/database/flatRows"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import type { Stay } from "../classes/enrolments"
import { classGroups, subjects } from "../classes/tables"
import { users } from "../users/tables"
import { CATCH_UP_DAYS } from "./joining"
import { entries, lessons } from "./tables"

export type NumberedLesson = Lesson & { no: number }
type LessonQuery = (values: Record<string, unknown>) => NumberedLesson[]

const plannedSubjects = alias(subjects, "planned_subjects")
const plannedTeachers = alias(users, "planned_teachers")

/** For a select that joins the lesson's class, subject and teacher. */
export const NAMED_LESSON = {
	id: lessons.id,
	classGroupId: lessons.classGroupId,
	className: classGroups.name,
	group: lessons.group,
	subjectId: lessons.subjectId,
	subjectName: subjects.name,
	teacherId: lessons.teacherId,
	teacherName: users.displayName,
	date: lessons.date,
	period: lessons.period,
}
const LESSON = {
	...NAMED_LESSON,
	no: lessons.no,
	start: lessons.start,
	end: lessons.end,
	room: lessons.room,
	topic: lessons.topic,
	homework: lessons.homework,
	cancelledAt: lessons.cancelledAt,
	addedInFreePeriod: lessons.addedInFreePeriod,
	logStatus: lessons.logStatus,
	logVersion: lessons.version,
	plannedSubject: plannedSubjects.name,
	plannedTeacher: plannedTeachers.displayName,
	plannedRoom: lessons.plannedRoom,
}

function lessonQuery(db: Db, which: SQL | undefined): LessonQuery {
	const query = db
		.select(LESSON)
		.from(lessons)
		.innerJoin(classGroups, eq(classGroups.id, lessons.classGroupId))
		.innerJoin(subjects, eq(subjects.id, lessons.subjectId))
		.innerJoin(users, eq(users.id, lessons.teacherId))
		.leftJoin(plannedSubjects, eq(plannedSubjects.id, lessons.plannedSubjectId))
		.leftJoin(plannedTeachers, eq(plannedTeachers.id, lessons.plannedTeacherId))
		.where(which)
		.orderBy(lessons.start, lessons.no)
		.prepare()
	const rows = flatRows(LESSON, query)
	return (values) =>
		rows(values).map((row) => {
			const { plannedSubject: subjectName, plannedTeacher: teacherName, plannedRoom: room } = row
			const isSubstitution = subjectName !== null && teacherName !== null && room !== null
			return {
				no: row.no,
				id: row.id,
				classGroupId: row.classGroupId,
				className: row.className,
				group: row.group,
				subjectId: row.subjectId,
				subjectName: row.subjectName,
				teacherId: row.teacherId,
				teacherName: row.teacherName,
				date: row.date,
				period: row.period,
				start: row.start,
				end: row.end,
				room: row.room,
				topic: row.topic,
				homework: row.homework,
				addedInFreePeriod: row.addedInFreePeriod,
				logStatus: row.logStatus,
				logVersion: row.logVersion,
				cancelled: row.cancelledAt !== null,
				isSubstitution,
				planned: isSubstitution ? { subjectName, teacherName, room } : null,
				entry: null,
			}
		})
}

const onDate = and(eq(lessons.date, sql.placeholder("date")), eq(lessons.retired, false))
const ofClass = prepared((db) =>
	lessonQuery(db, and(eq(lessons.classGroupId, sql.placeholder("id")), onDate)),
)
const ofClassBetween = prepared((db) =>
	lessonQuery(
		db,
		and(
			eq(lessons.classGroupId, sql.placeholder("id")),
			between(lessons.date, sql.placeholder("from"), sql.placeholder("until")),
			eq(lessons.retired, false),
		),
	),
)
const ofTeacher = prepared((db) => lessonQuery(db, and(eq(lessons.teacherId, sql.placeholder("id")), onDate)))
const withId = prepared((db) => lessonQuery(db, eq(lessons.id, sql.placeholder("id"))))

const offRoster = prepared((db) =>
	lessonQuery(
		db,
		sql`${lessons.no} in (
			select lesson_no from ${entries} kept
			where kept.is_off_roster and kept.student_no = ${sql.placeholder("studentNo")} and kept.date = ${sql.placeholder("date")}
		)`,
	),
)

export function readLesson(db: Db, id: string): Lesson | undefined {
	return withId(db)({ id })[0]
}

/** The lessons of every group of a class on a date. */
export function readClassDay(db: Db, classGroupId: string, date: string): NumberedLesson[] {
	return ofClass(db)({ id: classGroupId, date })
}

export function readTeacherDay(db: Db, teacherId: string, date: string): Lesson[] {
	return ofTeacher(db)({ id: teacherId, date })
}

/** The lessons before a stay whose homework is still to be handed in as it begins. */
export function readBeforeJoining(db: Db, stay: Stay): Lesson[] {
	const span = { from: addDays(stay.from, -CATCH_UP_DAYS), until: addDays(stay.from, -1) }
	const earlier = ofClassBetween(db)({ id: stay.classGroupId, ...span })
		.filter((lesson) => attends({ ...stay, ...span }, lesson))
		.map(asFamiliesSee)
		.sort((one, other) => one.date.localeCompare(other.date))
	return assignmentsIn(earlier).flatMap(({ set, due }) => (due ? [] : [set]))
}

/** The lessons of a date that a student is in only because they have a mark there. */
export function readOffRoster(db: Db, studentNo: number, date: string): NumberedLesson[] {
	return offRoster(db)({ studentNo, date })
}
