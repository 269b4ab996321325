import { TERMS, type FinalGrade, type Finals, type Ranking } from "@school-diary/core"
import { and, eq, sql } from "drizzle-orm"
import { flatRows } from "../../plumbing/database/flatRows"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import type { ReadContext } from "../../plumbing/sync/source"
import { staysOf } from "../classes/enrolments"
import { subjects } from "../classes/tables"
import { classStandings } from "./standings"
import { finals } from "./tables"

const FINAL = {
	id: finals.id,
	studentId: finals.studentId,
	subjectId: finals.subjectId,
	subjectName: subjects.name,
	term: finals.term,
	grade: finals.grade,
}
const ofStudent = prepared((db) =>
	flatRows(
		FINAL,
		db
			.select(FINAL)
			.from(finals)
			.innerJoin(subjects, eq(subjects.id, finals.subjectId))
			.where(
				and(eq(finals.studentId, sql.placeholder("studentId")), eq(finals.year, sql.placeholder("year"))),
			)
			.prepare(),
	),
)

export function finalGradesOf(db: Db, studentId: string, year: number): FinalGrade[] {
	return ofStudent(db)({ studentId, year })
}

/** The years before `year` in which the student was in a class, earliest first. */
export function yearsBefore({ db, viewer }: ReadContext, year: number): number[] {
	const years = new Set(staysOf(db, viewer.id).map((stay) => stay.year))
	return [...years].filter((one) => one < year).sort((one, other) => one - other)
}

/** A student's finals and own ranks in a school year. */
export function readFinals(context: ReadContext, year: number | undefined): Finals {
	if (year === undefined) return { earlierYears: [], finals: [], rankings: [] }
	const { db, viewer, today } = context
	const classIds = new Set(
		staysOf(db, viewer.id)
			.filter((stay) => stay.year === year)
			.map((stay) => stay.classGroupId),
	)
	const rankings = [...classIds].flatMap((classGroupId) =>
		classStandings(db, classGroupId, today).flatMap(({ term, students }): Ranking[] => {
			const standing = students.find(({ member }) => member.studentId === viewer.id)?.standing
			return standing
				? [{ classGroupId, studentId: viewer.id, term, classSize: students.length, ...standing }]
				: []
		}),
	)
	rankings.sort((one, other) => TERMS.indexOf(one.term) - TERMS.indexOf(other.term))
	return {
		year,
		earlierYears: yearsBefore(context, year),
		finals: finalGradesOf(db, viewer.id, year),
		rankings,
	}
}
