import { schoolYearOn, type TaughtClass } from "@school-diary/core"
import { and, eq, gte, sql } from "drizzle-orm"
import { prepared } from "../../plumbing/database/prepared"
import type { ReadContext } from "../../plumbing/sync/source"
import { classGroups, subjects, timetableSlots } from "./tables"
import { startOfTimetableInForce } from "./timetable"

const assignments = prepared((db) =>
	db
		.selectDistinct({
			classGroup: classGroups,
			id: subjects.id,
			name: subjects.name,
			group: timetableSlots.group,
		})
		.from(timetableSlots)
		.innerJoin(classGroups, eq(classGroups.id, timetableSlots.classGroupId))
		.innerJoin(subjects, eq(subjects.id, timetableSlots.subjectId))
		.where(
			and(
				eq(timetableSlots.teacherId, sql.placeholder("teacherId")),
				eq(classGroups.year, sql.placeholder("year")),
				// By the joined class, so that it is not worked out for the slots of earlier years.
				gte(timetableSlots.from, startOfTimetableInForce(classGroups.id)),
			),
		)
		.prepare(),
)
const homerooms = prepared((db) =>
	db
		.select()
		.from(classGroups)
		.where(
			and(
				eq(classGroups.homeroomId, sql.placeholder("teacherId")),
				eq(classGroups.year, sql.placeholder("year")),
			),
		)
		.prepare(),
)
/** This year's classes that the viewer leads, or has in a timetable that is in force or coming. */
export function classesTaught({ db, viewer, quarters, today }: ReadContext): TaughtClass[] {
	if (viewer.role !== "teacher") return []
	const asked = { teacherId: viewer.id, year: schoolYearOn(quarters, today) ?? 0, date: today }
	const taught = assignments(db).all(asked)
	const rows = [...homerooms(db).all(asked), ...taught.map((row) => row.classGroup)]
	return [...new Map(rows.map((row) => [row.id, row])).values()].map(({ homeroomId, ...classGroup }) => ({
		...classGroup,
		isHomeroom: homeroomId === viewer.id,
		subjects: taught
			.filter((row) => row.classGroup.id === classGroup.id)
			.map(({ id, name, group }) => ({ id, name, group })),
	}))
}

export function taughtClassIds(context: ReadContext): string[] {
	return classesTaught(context).map((taught) => taught.id)
}

export function homeroomClassIds(context: ReadContext): string[] {
	return classesTaught(context)
		.filter((taught) => taught.isHomeroom)
		.map((taught) => taught.id)
}
