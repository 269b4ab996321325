import {
	courseMembers,
	gradebookOf,
	groupBy,
	sameCourse,
	schoolDate,
	type GradebookLesson,
	type GradebookRow,
	type QuarterSpan,
} from "@school-diary/core"
import { and, between, eq, isNull, sql } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import { flatRows } from "../../../plumbing/database/flatRows"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { membersToldApart } from "../../classes/enrolments"
import { classGroups, subjects } from "../../classes/tables"
import { finalGradesOf } from "../../grades/finals"
import { classesAttended } from "../../grades/gradebook"
import { NAMED_LESSON } from "../../lessons/diary"
import { entries, lessons } from "../../lessons/tables"
import { users } from "../../users/tables"
import { earliest } from "../load/context"

export type JournalLesson = GradebookLesson & { subjectName: string; homework: string | null }

export interface JournalRow extends GradebookRow {
	/** Grades in this subject from another class or group, which count in the average. */
	brought: number[]
	final: number | null
}

/** One course's quarter. */
export interface CourseJournal extends Pick<
	JournalLesson,
	"subjectId" | "subjectName" | "className" | "group"
> {
	quarter: QuarterSpan
	teacherNames: string[]
	/** Those not cancelled, up to today. */
	lessons: JournalLesson[]
	rows: JournalRow[]
}

const HELD_IN_CLASS = and(
	eq(lessons.classGroupId, sql.placeholder("classGroupId")),
	between(lessons.date, sql.placeholder("start"), sql.placeholder("end")),
	isNull(lessons.cancelledAt),
)
const LESSON = {
	no: lessons.no,
	...NAMED_LESSON,
	topic: lessons.topic,
	homework: lessons.homework,
}
const lessonsOfClass = prepared((db) =>
	flatRows(
		LESSON,
		db
			.select(LESSON)
			.from(lessons)
			.innerJoin(classGroups, eq(classGroups.id, lessons.classGroupId))
			.innerJoin(subjects, eq(subjects.id, lessons.subjectId))
			.innerJoin(users, eq(users.id, lessons.teacherId))
			.where(HELD_IN_CLASS)
			.orderBy(lessons.date, lessons.period)
			.prepare(),
	),
)
const MARK = {
	lessonNo: entries.lessonNo,
	studentId: users.id,
	displayName: users.displayName,
	attendance: entries.attendance,
	grade: entries.grade,
	comment: entries.comment,
}
const marksOfClass = prepared((db) =>
	flatRows(
		MARK,
		db
			.select(MARK)
			.from(lessons)
			.crossJoin(entries)
			.innerJoin(users, eq(users.no, entries.studentNo))
			.where(
				and(
					HELD_IN_CLASS,
					eq(entries.lessonNo, lessons.no),
					sql`${entries.studentNo} = coalesce(${sql.placeholder("studentNo")}, ${entries.studentNo})`,
					sql`(${entries.grade} is not null or ${entries.attendance} <> 'present')`,
				),
			)
			.prepare(),
	),
)

/** A class's lessons, with the marks of these students, or else of all. */
function markedLessons(
	db: Db,
	asked: { classGroupId: string; start: string; end: string },
	studentNos: (number | null)[] = [null],
): JournalLesson[] {
	const marks = studentNos.flatMap((studentNo) => marksOfClass(db)({ ...asked, studentNo }))
	const byLesson = groupBy(marks, (mark) => mark.lessonNo)
	return lessonsOfClass(db)(asked).map((lesson) => ({ ...lesson, entries: byLesson.get(lesson.no) ?? [] }))
}

/** Each course of a class in a quarter, by the rules of the teachers' gradebooks. */
export function classJournal(
	{ db, clock }: School,
	classGroupId: string,
	quarter: QuarterSpan,
): CourseJournal[] {
	const today = schoolDate(clock())
	const span = { start: quarter.start, end: earliest(quarter.end, today) }
	const enrolments = membersToldApart(db, classGroupId).filter(({ from }) => from <= span.end)
	const own = markedLessons(db, { classGroupId, ...span })
	const visits = courseMembers(enrolments, null, quarter).flatMap((member) =>
		classesAttended(db, [member], quarter).flatMap((id) =>
			id === classGroupId ? [] : { id, studentNo: member.studentNo },
		),
	)
	const elsewhere = [...groupBy(visits, ({ id }) => id)].flatMap(([id, visitors]) =>
		markedLessons(db, { classGroupId: id, ...span }, [...new Set(visitors.map((one) => one.studentNo))]),
	)
	const all = [...own, ...elsewhere]
	const finals = new Map(
		enrolments.map(({ studentId }) => [
			studentId,
			finalGradesOf(db, studentId, quarter.year).filter(({ term }) => term === quarter.term),
		]),
	)

	return [...groupBy(own, ({ subjectId, group }) => `${subjectId} ${group ?? ""}`).values()].map((held) => {
		const [course] = held
		const { subjectId, subjectName, className, group } = course
		const book = gradebookOf({ course, quarter, enrolments, lessons: all, today })
		const foreign = book.lessons.filter((lesson) => !sameCourse(lesson, course))
		const rows = book.rows.map((row) => ({
			...row,
			// Their later grades are in another journal, so an average here would not be the family's.
			average: row.hasLeft ? null : row.average,
			brought: foreign.flatMap(({ id }) => row.marks.get(id)?.grade ?? []),
			final: finals.get(row.studentId)?.find((final) => final.subjectId === subjectId)?.grade ?? null,
		}))
		const teacherNames = [...new Set(held.map((lesson) => lesson.teacherName))]
		return { subjectId, subjectName, className, group, quarter, teacherNames, lessons: held, rows }
	})
}
