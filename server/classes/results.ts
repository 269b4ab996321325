import { keptQuarters, quarterId, type ClassFinals, type ClassTotals } from "@school-diary/core"
import { and, between, eq, sql } from "drizzle-orm"
import { prepared } from "../database/prepared"
import { finalGradesOf } from "../grades/finals"
import { classStandings, subjectTotals } from "../grades/standings"
import { lessons } from "../lessons/tables"
import { membersOf } from "../school/enrolments"
import { findClass, listSubjects } from "../school/lookups"
import { subjects } from "../school/tables"
import { classesTaught } from "../school/teaching"
import type { Reading } from "../sync/source"

const subjectsWithLessons = prepared((db) =>
	db
		.selectDistinct({ no: subjects.no, id: subjects.id })
		.from(lessons)
		.innerJoin(subjects, eq(subjects.id, lessons.subjectId))
		.where(
			and(
				eq(lessons.teacherId, sql.placeholder("teacherId")),
				between(lessons.date, sql.placeholder("from"), sql.placeholder("until")),
				eq(lessons.classGroupId, sql.placeholder("classGroupId")),
			),
		)
		.prepare(),
)

export function readClassFinals(reading: Reading, classGroupId: string): ClassFinals {
	const { db, today } = reading
	const { year } = findClass(db, classGroupId)
	const taught = classesTaught(reading).find((candidate) => candidate.id === classGroupId)
	const finals = new Map(
		membersOf(db, classGroupId).map(({ studentId }) => [studentId, finalGradesOf(db, studentId, year)]),
	)
	const shownIds = new Set([
		...(taught?.subjects.map((subject) => subject.id) ?? []),
		...(taught?.isHomeroom ? [...finals.values()].flat().map((final) => final.subjectId) : []),
	])
	const shown = listSubjects(db).filter((subject) => shownIds.has(subject.id))
	return {
		subjects: shown,
		terms: classStandings(db, classGroupId, today).map(({ term, students }) => ({
			term,
			students: students.map(({ member: { studentId, displayName }, standing }) => ({
				studentId,
				displayName,
				rank: standing?.rank ?? null,
				average: standing?.average ?? null,
				finals: shown.map(
					({ id }) =>
						finals.get(studentId)?.find((final) => final.term === term && final.subjectId === id)?.grade ??
						null,
				),
			})),
		})),
	}
}

export function readClassTotals(
	{ db, viewer, quarters, today, range }: Reading,
	classGroupId: string,
): ClassTotals {
	const { year } = findClass(db, classGroupId)
	const own = subjectsWithLessons(db).all({ teacherId: viewer.id, classGroupId, ...range })
	const members = membersOf(db, classGroupId)
	const kept = keptQuarters(quarters, today).filter((quarter) => quarter.year === year)
	return {
		subjects: kept.flatMap((quarter) => {
			const totals = members
				.filter(({ until }) => until === null || until >= quarter.start)
				.map(({ studentId, studentNo }) => ({ studentId, bySubject: subjectTotals(db, studentNo, quarter) }))
			return own.map((subject) => ({
				subjectId: subject.id,
				quarter: quarterId(quarter),
				students: Object.fromEntries(
					totals.flatMap(({ studentId, bySubject }) => {
						const total = bySubject.get(subject.no)
						return total ? [[studentId, total]] : []
					}),
				),
			}))
		}),
	}
}
