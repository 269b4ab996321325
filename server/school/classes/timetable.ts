import { schoolYearOn, type TimetableSlot } from "@school-diary/core"
import { and, eq, sql, type Column, type SQL } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import type { ReadContext } from "../../plumbing/sync/source"
import { users } from "../users/tables"
import { BellSchedule } from "./bells"
import { ownStay } from "./ownStays"
import { classGroups, subjects, timetableSlots } from "./tables"

/** The `from` of a class's timetable on the `date` placeholder: the last begun, or else its first. */
export function startOfTimetableInForce(classGroupId: Column): SQL<string> {
	return sql<string>`(
		select coalesce(max(other."from") filter (where other."from" <= ${sql.placeholder("date")}), min(other."from"))
		from ${timetableSlots} other where other.class_group_id = ${classGroupId}
	)`
}

const teachersWithSlots = prepared((db) =>
	db
		.select({ id: timetableSlots.teacherId })
		.from(timetableSlots)
		.where(
			and(
				eq(timetableSlots.classGroupId, sql.placeholder("classGroupId")),
				eq(timetableSlots.subjectId, sql.placeholder("subjectId")),
			),
		)
		.prepare(),
)

/** Whoever has the subject with the class in any of its timetables. */
export function teachersOfSubject(db: Db, classGroupId: string, subjectId: string): string[] {
	const slots = teachersWithSlots(db).all({ classGroupId, subjectId })
	return [...new Set(slots.map((slot) => slot.id))]
}

function slotsInForce(
	db: Db,
	whose: SQL | undefined,
): (values: Record<string, unknown> & { date: string }) => TimetableSlot[] {
	const query = db
		.select({
			weekday: timetableSlots.weekday,
			period: timetableSlots.period,
			from: timetableSlots.from,
			classGroup: { id: classGroups.id, shift: classGroups.shift },
			className: classGroups.name,
			group: timetableSlots.group,
			subjectName: subjects.name,
			teacherName: users.displayName,
			room: timetableSlots.room,
		})
		.from(timetableSlots)
		.innerJoin(classGroups, eq(classGroups.id, timetableSlots.classGroupId))
		.innerJoin(subjects, eq(subjects.id, timetableSlots.subjectId))
		.innerJoin(users, eq(users.id, timetableSlots.teacherId))
		.where(and(whose, eq(timetableSlots.from, startOfTimetableInForce(timetableSlots.classGroupId))))
		.orderBy(timetableSlots.group)
		.prepare()
	return (values) => {
		const schedule = new BellSchedule(db)
		return query
			.all(values)
			.flatMap(({ from, classGroup, ...slot }) =>
				schedule
					.ofClass(classGroup, from > values.date ? from : values.date)
					.filter((bell) => bell.period === slot.period)
					.map(({ start, end }) => ({ ...slot, start, end })),
			)
			.sort((one, other) => one.weekday - other.weekday || one.start.localeCompare(other.start))
	}
}

const slotsOfClass = prepared((db) =>
	slotsInForce(db, eq(timetableSlots.classGroupId, sql.placeholder("id"))),
)
const slotsOfTeacher = prepared((db) =>
	slotsInForce(
		db,
		and(eq(timetableSlots.teacherId, sql.placeholder("id")), eq(classGroups.year, sql.placeholder("year"))),
	),
)

export function classTimetable({ db, today }: ReadContext, classGroupId: string): TimetableSlot[] {
	return slotsOfClass(db)({ id: classGroupId, date: today })
}

/** The weekly timetable of a teacher, or of a student's class and groups. */
export function ownTimetable(context: ReadContext): TimetableSlot[] {
	const { db, viewer, quarters, today } = context
	if (viewer.role === "teacher")
		return slotsOfTeacher(db)({ id: viewer.id, year: schoolYearOn(quarters, today) ?? 0, date: today })
	const stay = ownStay(context)
	if (!stay) return []
	return classTimetable(context, stay.classGroupId).filter(
		(slot) => slot.group === null || stay.groups.includes(slot.group),
	)
}
