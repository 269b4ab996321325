import { groupBy, overlaps, weekdayOf, type Bell } from "@school-diary/core"
import { eq } from "drizzle-orm"
import { readCalendar } from "../../classes/calendar"
import { classGroups } from "../../classes/tables"
import { findUser } from "../../users/users"
import type { ImportContext, Replan } from "./context"
import { lessonsOfClass } from "./lessonChanges"
import { timetableOn, timetablesOf, type SlotRow } from "./timetables"

/** A change that may have put a teacher or a class in two places at once. */
export interface PossibleClash extends Replan {
	classGroupId: string
	year: number
	column: string
}

type TimedSlot = SlotRow & Bell & { className: string }

/** Whether two lessons of one class need the same students. */
export function shareStudents(one: { group: string | null }, other: { group: string | null }): boolean {
	return one.group === null || other.group === null || one.group === other.group
}

/** Has a class's coming lessons checked, since their times of day have changed. */
export function retime(
	{ db, today, bookings }: ImportContext,
	{ id: classGroupId, year }: { id: string; year: number },
	column: string,
	placeOf: PossibleClash["placeOf"],
): PossibleClash[] {
	const coming = lessonsOfClass(db, classGroupId, today)
	for (const lesson of coming)
		bookings.addLesson(lesson, { place: placeOf({ ...lesson, weekday: weekdayOf(lesson.date) }), column })
	return coming.length > 0 ? [{ classGroupId, year, from: today, column, placeOf }] : []
}

function checkWeek(
	{ db, problems }: ImportContext,
	slots: TimedSlot[],
	possibleClashes: PossibleClash[],
): void {
	const ofTeacher = groupBy(slots, (slot) => slot.teacherId)
	const ofClass = groupBy(slots, (slot) => slot.classGroupId)
	const newest = new Map(possibleClashes.map((possibleClash) => [possibleClash.classGroupId, possibleClash]))
	for (const slot of slots) {
		const possibleClash = newest.get(slot.classGroupId)
		if (!possibleClash) continue
		const atOnce = (other: TimedSlot): boolean =>
			other !== slot && other.weekday === slot.weekday && overlaps(other, slot)
		const elsewhere = ofTeacher.get(slot.teacherId)?.find(atOnce)
		if (elsewhere) {
			const where = [slot, elsewhere]
				.map(({ className, start, room }) => `${className} at ${start} in room ${room}`)
				.join(", and ")
			problems.add(
				possibleClash.placeOf(slot),
				`${findUser(db, slot.teacherId).username} would have two lessons at once: ${where}.`,
				possibleClash.column,
			)
		} else if (ofClass.get(slot.classGroupId)?.some((other) => atOnce(other) && shareStudents(other, slot))) {
			problems.add(
				possibleClash.placeOf(slot),
				`In this period ${slot.className} has a lesson for the whole class and one for a group.`,
				"group",
			)
		}
	}
}

/** Checks the school's timetables as they stand on each date on which one of them begins. */
export function checkClashes(context: ImportContext, possibleClashes: PossibleClash[]): void {
	const { db } = context
	const { bells } = readCalendar(db)
	for (const [year, ofYear] of groupBy(possibleClashes, (possibleClash) => possibleClash.year)) {
		const classes = db
			.select()
			.from(classGroups)
			.where(eq(classGroups.year, year))
			.all()
			.map((row) => ({ ...row, timetables: timetablesOf(db, row.id) }))
		for (const date of new Set([
			...ofYear.map((possibleClash) => possibleClash.from),
			...classes.flatMap(({ timetables }) => [...timetables.keys()]),
		])) {
			const begun = ofYear.filter((possibleClash) => possibleClash.from <= date)
			if (begun.length === 0) continue
			const slots = classes.flatMap(({ name, shift, timetables }) =>
				timetableOn(timetables, date).flatMap((slot) =>
					bells
						.filter((bell) => bell.shift === shift && bell.period === slot.period)
						.map((bell) => ({ ...slot, ...bell, className: name })),
				),
			)
			checkWeek(context, slots, begun)
		}
	}
}
