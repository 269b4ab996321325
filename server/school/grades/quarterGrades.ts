import {
	averageOf,
	compareCodes,
	groupBy,
	totalOf,
	type GivenGrade,
	type Grades,
	type QuarterSpan,
} from "@school-diary/core"
import { and, eq, lte, sql } from "drizzle-orm"
import type { Viewer } from "../../plumbing/context"
import { jsonRows } from "../../plumbing/database/jsonRows"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { remembered } from "../../plumbing/sync/memo"
import { staysOf } from "../classes/enrolments"
import { currentSubjectNos, listSubjects } from "../classes/lookups"
import { timetableSlots } from "../classes/tables"
import { GRADES_OF_STUDENT, gradesOf, WEEKS } from "../lessons/gradeIndex"
import { entries, lessons } from "../lessons/tables"

const gradesInSpan = prepared((db) => {
	const { lessonNo, subjectNo, date, grade, comment } = entries
	return db
		.select({ rows: jsonRows(lessonNo, subjectNo, lessons.id, date, grade, lessons.topic, comment) })
		.from(WEEKS)
		.crossJoin(entries)
		.innerJoin(lessons, eq(lessons.no, lessonNo))
		.where(GRADES_OF_STUDENT)
		.prepare()
})
const subjectsOfClass = prepared((db) =>
	db
		.selectDistinct({
			from: timetableSlots.from,
			group: timetableSlots.group,
			subjectId: timetableSlots.subjectId,
		})
		.from(timetableSlots)
		.where(
			and(
				eq(timetableSlots.classGroupId, sql.placeholder("classGroupId")),
				lte(timetableSlots.from, sql.placeholder("end")),
			),
		)
		.orderBy(timetableSlots.from)
		.prepare(),
)
const subjectsUpTo = remembered<
	[string, string],
	{ from: string; group: string | null; subjectId: string }[]
>({
	max: 500,
	key: (classGroupId, end) => classGroupId + end,
	until: (classGroupId) => [[`class:${classGroupId}`]],
	read: (db, classGroupId: string, end: string) => subjectsOfClass(db).all({ classGroupId, end }),
})

/** The subjects on the student's timetable at any time in the quarter. */
export function studiedSubjectIds(
	db: Db,
	studentId: string,
	{ year, start, end }: Omit<QuarterSpan, "term">,
): Set<string> {
	const stays = staysOf(db, studentId).filter(
		(stay) => stay.year === year && stay.from <= end && (stay.until ?? end) >= start,
	)
	return new Set(
		stays.flatMap(({ classGroupId, groups }) => {
			const slots = subjectsUpTo(db, classGroupId, end)
			const firstInForce = slots.findLast((slot) => slot.from <= start)?.from ?? start
			return slots
				.filter((slot) => slot.from >= firstInForce && (slot.group === null || groups.includes(slot.group)))
				.map((slot) => slot.subjectId)
		}),
	)
}

/** Earliest first. */
function gradesGiven(
	db: Db,
	studentNo: number,
	quarter: QuarterSpan,
): (GivenGrade & { subjectNo: number })[] {
	const rows = gradesInSpan(db).get(gradesOf(studentNo, quarter))?.rows ?? []
	return rows
		.map(([no, subjectNo, lessonId, date, grade, topic, comment]) => {
			return { no, subjectNo, lessonId, date, grade: Number(grade), topic, comment }
		})
		.sort((one, other) => compareCodes(one.date, other.date) || one.no - other.no)
}

export function readGrades(db: Db, student: Viewer, quarter: QuarterSpan | undefined): Grades {
	if (!quarter) return { year: null, term: null, subjects: [] }
	const bySubject = groupBy(gradesGiven(db, student.no, quarter), currentSubjectNos(db))
	const studied = studiedSubjectIds(db, student.id, quarter)
	const subjects = listSubjects(db)
		.filter((subject) => studied.has(subject.id) || bySubject.has(subject.no))
		.map(({ no, id, name }) => {
			const grades = bySubject.get(no) ?? []
			return { subjectId: id, name, grades, average: averageOf(totalOf(grades.map((given) => given.grade))) }
		})
	return { year: quarter.year, term: quarter.term, subjects }
}
