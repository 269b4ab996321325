import {
	addTotals,
	quarterId,
	rankStudents,
	rosterOf,
	type GradeTotal,
	type QuarterSpan,
	type Standing,
	type Term,
} from "@school-diary/core"
import { count, sql } from "drizzle-orm"
import { flatRows } from "../../plumbing/database/flatRows"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { remembered } from "../../plumbing/sync/memo"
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

type TotalRow = GradeTotal & { subjectNo: number }

const TOTAL = { subjectNo: entries.subjectNo, sum: sql<number>`sum(${entries.grade})`, count: count() }
const totalsInSpan = prepared((db) =>
	flatRows(
		TOTAL,
		db.select(TOTAL).from(entries).where(GRADES_OF_STUDENT).groupBy(entries.subjectNo).prepare(),
	),
)
// A save changes one quarter of a few students, so the rest of the class is not added up again.
const totalsInQuarter = remembered<[ClassMember, QuarterSpan], TotalRow[]>({
	max: 8000,
	key: ({ studentNo }, { start }) => start + studentNo,
	until: ({ studentId }, quarter) => [[`user:${studentId}`, "grades", quarterId(quarter)]],
	read: (db, { studentNo }: ClassMember, quarter: QuarterSpan) =>
		totalsInSpan(db)(gradesOf(studentNo, quarter)),
})

function sumBySubject(lists: TotalRow[][], subjectNoOf: (row: TotalRow) => number): SubjectTotals {
	const sums: SubjectTotals = new Map()
	for (const rows of lists) {
		for (const row of rows) {
			const subjectNo = subjectNoOf(row)
			sums.set(subjectNo, addTotals(row, sums.get(subjectNo) ?? { sum: 0, count: 0 }))
		}
	}
	return sums
}

export function subjectTotals(db: Db, studentNo: number, span: Span): SubjectTotals {
	return sumBySubject([totalsInSpan(db)(gradesOf(studentNo, span))], currentSubjectNos(db))
}

function computeStandings(db: Db, classGroupId: string, today: string): TermStandings[] {
	const { year } = findClass(db, classGroupId)
	const ofYear = listQuarters(db).filter((quarter) => quarter.year === year)
	const begun = ofYear.filter((quarter) => quarter.start <= today)
	if (begun.length === 0) return []
	const members = membersOf(db, classGroupId)
	const subjectNoOf = currentSubjectNos(db)
	const totals = new Map(
		members.map((member) => [member, begun.map((quarter) => totalsInQuarter(db, member, quarter))]),
	)

	function rank(term: Term, end: string, counted: (byQuarter: TotalRow[][]) => TotalRow[][]): TermStandings {
		const roster = rosterOf(members, { date: end < today ? end : today, group: null })
		const standings = rankStudents(
			roster.map((member) => [...sumBySubject(counted(totals.get(member) ?? []), subjectNoOf).values()]),
		)
		return { term, students: roster.map((member, index) => ({ member, standing: standings[index] ?? null })) }
	}

	return [
		...begun.map(({ term, end }, index) => rank(term, end, (byQuarter) => byQuarter.slice(index, index + 1))),
		rank("year", ofYear.at(-1)?.end ?? today, (byQuarter) => byQuarter),
	]
}

/** A class's ranking for each quarter begun, and for the year. */
export const classStandings: (db: Db, classGroupId: string, today: string) => TermStandings[] = remembered({
	max: 300,
	key: (classGroupId, today) => classGroupId + today,
	until: (classGroupId) => [[`staff:${classGroupId}`, "classFinals"]],
	read: computeStandings,
})
