import {
	quarterId,
	rankStudents,
	rosterOf,
	type GradeTotal,
	type QuarterSpan,
	type Standing,
	type Term,
} from "@school-diary/core"
import { jsonRows } from "../../plumbing/database/jsonRows"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { remembered } from "../../plumbing/sync/memo"
import { listQuarters } from "../classes/calendar"
import { membersOf, type ClassMember } from "../classes/enrolments"
import { currentSubjectNos, findClass } from "../classes/lookups"
import { GRADES_OF_STUDENT, gradesOf, WEEKS, type Span } from "../lessons/gradeIndex"
import { entries } from "../lessons/tables"

/** A student's grades as sums, by the subject's `no`. */
export type SubjectTotals = Map<number, GradeTotal>

export interface TermStandings {
	term: Term
	/** The class at the term's end, or today while the term runs. */
	students: { member: ClassMember; standing: Standing | null }[]
}

type TotalRow = GradeTotal & { subjectNo: number }

const gradesInSpan = prepared((db) =>
	db
		.select({ rows: jsonRows(entries.subjectNo, entries.grade) })
		.from(WEEKS)
		.crossJoin(entries)
		.where(GRADES_OF_STUDENT)
		.prepare(),
)

function totalsInSpan(db: Db, studentNo: number, span: Span): TotalRow[] {
	const rows = gradesInSpan(db).get(gradesOf(studentNo, span))?.rows ?? []
	const subjectNoOf = currentSubjectNos(db)
	return sumBySubject([
		rows.map(([subjectNo, grade]) => ({
			subjectNo: subjectNoOf({ subjectNo }),
			sum: Number(grade),
			count: 1,
		})),
	])
}

// A save changes one quarter of a few students, so the rest of the class is not added up again.
const totalsInQuarter = remembered<[ClassMember, QuarterSpan], TotalRow[]>({
	max: 8000,
	key: ({ studentNo }, { start }) => start + studentNo,
	until: ({ studentId }, quarter) => [[`user:${studentId}`, "grades", quarterId(quarter)]],
	read: (db, { studentNo }: ClassMember, quarter: QuarterSpan) => totalsInSpan(db, studentNo, quarter),
})

function sumBySubject(lists: TotalRow[][]): TotalRow[] {
	const sums = new Map<number, TotalRow>()
	for (const rows of lists) {
		for (const { subjectNo, sum, count } of rows) {
			const held = sums.get(subjectNo)
			sums.set(subjectNo, { subjectNo, sum: sum + (held?.sum ?? 0), count: count + (held?.count ?? 0) })
		}
	}
	return [...sums.values()]
}

export function subjectTotals(db: Db, studentNo: number, span: Span): SubjectTotals {
	return new Map(
		totalsInSpan(db, studentNo, span).map(({ subjectNo, sum, count }) => [subjectNo, { sum, count }]),
	)
}

function computeStandings(db: Db, classGroupId: string, today: string): TermStandings[] {
	const { year } = findClass(db, classGroupId)
	const ofYear = listQuarters(db).filter((quarter) => quarter.year === year)
	const begun = ofYear.filter((quarter) => quarter.start <= today)
	if (begun.length === 0) return []
	const members = membersOf(db, classGroupId)
	const totals = new Map(
		members.map((member) => [member, begun.map((quarter) => totalsInQuarter(db, member, quarter))]),
	)

	function rank(term: Term, end: string, counted: (byQuarter: TotalRow[][]) => TotalRow[]): TermStandings {
		const roster = rosterOf(members, { date: end < today ? end : today, group: null })
		const standings = rankStudents(roster.map((member) => counted(totals.get(member) ?? [])))
		return { term, students: roster.map((member, index) => ({ member, standing: standings[index] ?? null })) }
	}

	return [
		...begun.map(({ term, end }, index) => rank(term, end, (byQuarter) => byQuarter[index] ?? [])),
		rank("year", ofYear.at(-1)?.end ?? today, sumBySubject),
	]
}

/** A class's ranking for each quarter begun, and for the year. */
export const classStandings: (db: Db, classGroupId: string, today: string) => TermStandings[] = remembered({
	max: 300,
	key: (classGroupId, today) => classGroupId + today,
	until: (classGroupId) => [[`staff:${classGroupId}`, "classFinals"]],
	read: computeStandings,
})
