import { keptQuarters, quarterId, type ClassFinals, type ClassTotals } from "@school-diary/core"
import type { ReadContext } from "../../plumbing/sync/source"
import { membersOf, membersToldApart } from "../classes/enrolments"
import { findClass, listSubjects } from "../classes/lookups"
import { classesTaught } from "../classes/teaching"
import { finalGradesOf } from "./finals"
import { classStandings, subjectTotals } from "./standings"

export function readClassFinals(context: ReadContext, classGroupId: string): ClassFinals {
	const { db, today } = context
	const { year } = findClass(db, classGroupId)
	const taught = classesTaught(context).find((candidate) => candidate.id === classGroupId)
	const members = membersToldApart(db, classGroupId)
	const names = new Map(members.map(({ studentId, displayName }) => [studentId, displayName]))
	const finals = new Map(members.map(({ studentId }) => [studentId, finalGradesOf(db, studentId, year)]))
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
				displayName: names.get(studentId) ?? displayName,
				rank: standing?.rank ?? null,
				average: standing?.average ?? null,
				exactAverage: standing?.exactAverage ?? null,
				finals: shown.map(
					({ id }) =>
						finals.get(studentId)?.find((final) => final.term === term && final.subjectId === id)?.grade ??
						null,
				),
			})),
		})),
	}
}

export function readClassTotals(context: ReadContext, classGroupId: string): ClassTotals {
	const { db, quarters, today } = context
	const { year } = findClass(db, classGroupId)
	const taught = classesTaught(context).find((candidate) => candidate.id === classGroupId)
	const own = listSubjects(db).filter(({ id }) => taught?.subjects.some((subject) => subject.id === id))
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
