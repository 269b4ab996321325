import {
	addTotals,
	rankStudents,
	rosterOf,
	type GradeTotal,
	type Standing,
	type Term,
} from "@school-diary/core"
import { count, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { ChangeMemo } from "../../plumbing/sync/memo"
import { listQuarters } from "../classes/calendar"
import { membersOf, type ClassMember } from "../classes/enrolments"
import { currentSubjectNos, findClass } from "../classes/lookups"
import { GRADES_OF_STUDENT, gradesOf, type Span } from "../lessons/gradeIndex"
import { entries } from "../lessons/tables"

/** A student's grades as sums, by the subject's `no`. */
export type SubjectTotals = Map<number, GradeTotal>

export interface TermStandings {
	term: Term
	/** The class at the term's end, or today while the term runs. */
	students: { member: ClassMember; standing: Standing | null }[]
}

const totalsInSpan = prepared((db) =>
	db
		.select({ subjectNo: entries.subjectNo, sum: sql<number>`sum(${entries.grade})`, count: count() })
		.from(entries)
		.where(GRADES_OF_STUDENT)
		.groupBy(entries.subjectNo)
		.prepare(),
)
// One grade makes thirty families ask for their rank at once.
const memo = prepared((db) => new ChangeMemo<TermStandings[]>(db, 200))

function sumOfTotals(all: [subjectNo: number, total: GradeTotal][]): SubjectTotals {
	const sums: SubjectTotals = new Map()
	for (const [subjectNo, total] of all)
		sums.set(subjectNo, addTotals(total, sums.get(subjectNo) ?? { sum: 0, count: 0 }))
	return sums
}

export function subjectTotals(db: Db, studentNo: number, span: Span): SubjectTotals {
	const subjectNoOf = currentSubjectNos(db)
	const rows = totalsInSpan(db).all(gradesOf(studentNo, span))
	return sumOfTotals(rows.map((row) => [subjectNoOf(row), row]))
}

function computeStandings(db: Db, classGroupId: string, today: string): TermStandings[] {
	const { year } = findClass(db, classGroupId)
	const ofYear = listQuarters(db).filter((quarter) => quarter.year === year)
	const begun = ofYear.filter((quarter) => quarter.start <= today)
	if (begun.length === 0) return []
	const members = membersOf(db, classGroupId)
	const totals = new Map(
		members.map(({ studentNo }) => [
			studentNo,
			begun.map((quarter) => subjectTotals(db, studentNo, quarter)),
		]),
	)

	function rank(
		term: Term,
		end: string,
		counted: (byQuarter: SubjectTotals[]) => SubjectTotals[],
	): TermStandings {
		const roster = rosterOf(members, { date: end < today ? end : today, group: null })
		const standings = rankStudents(
			roster.map(({ studentNo }) => [
				...sumOfTotals(counted(totals.get(studentNo) ?? []).flatMap((ofQuarter) => [...ofQuarter])).values(),
			]),
		)
		return { term, students: roster.map((member, index) => ({ member, standing: standings[index] ?? null })) }
	}

	return [
		...begun.map(({ term, end }, index) => rank(term, end, (byQuarter) => byQuarter.slice(index, index + 1))),
		rank("year", ofYear.at(-1)?.end ?? today, (byQuarter) => byQuarter),
	]
}

/** A class's ranking for each quarter begun, and for the year. */
export function classStandings(db: Db, classGroupId: string, today: string): TermStandings[] {
	return memo(db).get(`${classGroupId} ${today}`, ["school", `staff:${classGroupId}`], () =>
		computeStandings(db, classGroupId, today),
	)
}
