import { schoolYearOn, type TaughtClass } from "@school-diary/core"
import { and, between, eq, gte, sql } from "drizzle-orm"
import type { Viewer } from "../accounts/sessions"
import type { School } from "../../plumbing/context"
import { prepared } from "../../plumbing/database/prepared"
import { Refusal } from "../../plumbing/http/refusal"
import { lessons } from "../lessons/tables"
import { readingOf, type Reading } from "../../plumbing/sync/source"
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
				gte(timetableSlots.from, startOfTimetableInForce),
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
const classesWithLessons = prepared((db) =>
	db
		.selectDistinct({ id: lessons.classGroupId })
		.from(lessons)
		.where(
			and(
				eq(lessons.teacherId, sql.placeholder("teacherId")),
				between(lessons.date, sql.placeholder("from"), sql.placeholder("until")),
			),
		)
		.prepare(),
)

/** This year's classes that the viewer leads, or has in a timetable that is in force or coming. */
export function classesTaught({ db, viewer, quarters, today }: Reading): TaughtClass[] {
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

export function taughtClassIds(reading: Reading): string[] {
	return classesTaught(reading).map((taught) => taught.id)
}

export function homeroomClassIds(reading: Reading): string[] {
	return classesTaught(reading)
		.filter((taught) => taught.isHomeroom)
		.map((taught) => taught.id)
}

/** The classes whose students the viewer may list: those taught, and those met only as a substitute. */
export function metClassIds(reading: Reading): string[] {
	const met = classesWithLessons(reading.db).all({ teacherId: reading.viewer.id, ...reading.range })
	return [...new Set([...taughtClassIds(reading), ...met.map((row) => row.id)])]
}

/** The reading of a request about one class, refused unless the class is among `allowed`. */
export function readingOfClass(
	school: School,
	{ viewer, params }: { viewer: Viewer; params: { id: string } },
	allowed: (reading: Reading) => string[],
): Reading {
	const reading = readingOf(school, viewer)
	if (!allowed(reading).includes(params.id))
		throw new Refusal(403, "forbidden", "This is not one of your classes.")
	return reading
}
