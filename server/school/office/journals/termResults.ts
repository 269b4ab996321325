import { averageOf, rosterOf, type FinalGrade } from "@school-diary/core"
import { and, eq, exists, gte, isNull, lte, notExists, or } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { membersOf, type ClassMember } from "../../classes/enrolments"
import { listSubjects, type ClassRow, type SubjectRow } from "../../classes/lookups"
import { classGroups, enrolments } from "../../classes/tables"
import { finalGradesOf } from "../../grades/finals"
import { studiedSubjectIds } from "../../grades/quarterGrades"
import { subjectTotals } from "../../grades/standings"
import { finals } from "../../grades/tables"
import type { TermSpan } from "./termSpan"

export interface SubjectResult extends SubjectRow {
	average: number | null
	/** Of every term of the year. */
	finals: Partial<Record<FinalGrade["term"], number>>
	/** It has a place in this term: on the timetable, or by a grade or a final. */
	isCurrent: boolean
}

export interface TermResults extends ClassMember {
	subjects: SubjectResult[]
}

/** Each student of a class, with the averages and finals that their family sees. */
export function termResults(db: Db, classGroupId: string, span: TermSpan): TermResults[] {
	const allSubjects = listSubjects(db)
	return rosterOf(membersOf(db, classGroupId), { date: span.asOf, group: null }).map((member) => {
		const totals = subjectTotals(db, member.studentNo, span)
		const studied = studiedSubjectIds(db, member.studentId, span)
		const given = finalGradesOf(db, member.studentId, span.year)
		const subjects = allSubjects.flatMap((subject) => {
			const own = given.filter((final) => final.subjectId === subject.id)
			const isCurrent =
				studied.has(subject.id) || totals.has(subject.no) || own.some(({ term }) => term === span.term)
			if (!isCurrent && own.length === 0) return []
			return {
				...subject,
				isCurrent,
				average: averageOf(totals.get(subject.no) ?? { sum: 0, count: 0 }),
				finals: Object.fromEntries(own.map(({ term, grade }) => [term, grade])),
			}
		})
		return { ...member, subjects }
	})
}

/** The classes that have students, of whom none has a final for the term. */
export function classesWithoutFinals(db: Db, { year, term, asOf }: TermSpan): ClassRow[] {
	const isListed = and(
		eq(enrolments.classGroupId, classGroups.id),
		lte(enrolments.from, asOf),
		or(isNull(enrolments.until), gte(enrolments.until, asOf)),
	)
	const isGiven = and(
		eq(finals.studentId, enrolments.studentId),
		eq(finals.year, year),
		eq(finals.term, term),
	)
	return db
		.select()
		.from(classGroups)
		.where(
			and(
				eq(classGroups.year, year),
				exists(db.select().from(enrolments).where(isListed)),
				notExists(db.select().from(enrolments).innerJoin(finals, isGiven).where(isListed)),
			),
		)
		.all()
}
