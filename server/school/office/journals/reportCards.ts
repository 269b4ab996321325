import { absenceTotals, groupBy, type AbsenceTotals, type Term } from "@school-diary/core"
import { and, between, eq, isNull, ne, sql } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { prepared } from "../../../plumbing/database/prepared"
import { listQuarters } from "../../classes/calendar"
import { classesAttended } from "../../grades/gradebook"
import { entries, lessons } from "../../lessons/tables"
import { termResults, type TermResults } from "./termResults"
import type { TermSpan } from "./termSpan"

export interface ReportCard extends TermResults {
	/** The year's terms up to the one asked for. */
	terms: ({ term: Term } & AbsenceTotals)[]
}

const absencesInClass = prepared((db) =>
	db
		.select({
			studentNo: entries.studentNo,
			date: lessons.date,
			attendance: sql<"absent" | "late">`${entries.attendance}`,
		})
		.from(lessons)
		.innerJoin(entries, eq(entries.lessonNo, lessons.no))
		.where(
			and(
				eq(lessons.classGroupId, sql.placeholder("classGroupId")),
				between(lessons.date, sql.placeholder("start"), sql.placeholder("end")),
				isNull(lessons.cancelledAt),
				ne(entries.attendance, "present"),
			),
		)
		.prepare(),
)

/** A card for each student of a class. Absences follow a student from another class, as grades do. */
export function reportCards(db: Db, classGroupId: string, span: TermSpan): ReportCard[] {
	const results = termResults(db, classGroupId, span)
	const quarters = listQuarters(db).filter(({ year, end }) => year === span.year && end <= span.end)
	const shown = span.term === "year" ? [...quarters, span] : quarters
	const soFar = { start: quarters[0]?.start ?? span.start, end: span.end }
	const absences = groupBy(
		[...new Set(classesAttended(db, results, soFar))].flatMap((id) =>
			absencesInClass(db).all({ classGroupId: id, ...soFar }),
		),
		(absence) => absence.studentNo,
	)
	return results.map((student) => ({
		...student,
		subjects: student.subjects.filter(
			({ isCurrent, finals }) => isCurrent || shown.some(({ term }) => finals[term]),
		),
		terms: shown.map(({ term, start, end }) => ({
			term,
			...absenceTotals(
				absences.get(student.studentNo)?.filter(({ date }) => start <= date && date <= end) ?? [],
			),
		})),
	}))
}
