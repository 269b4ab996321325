import { groupBy, overlaps, type Bell } from "@school-diary/core"
import { BellSchedule } from "../../classes/bells"
import { listQuarters } from "../../classes/calendar"
import { classesOfYear } from "../../classes/lookups"
import { findUser } from "../../users/users"
import { say as sayOfBells } from "../texts/bells"
import { say } from "../texts/clashes"
import type { ImportContext, Replan } from "./context"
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

function checkWeek(
	{ db, problems }: ImportContext,
	slots: TimedSlot[],
	newest: Map<string, PossibleClash>,
): void {
	const ofTeacher = groupBy(slots, (slot) => slot.teacherId)
	const ofClass = groupBy(slots, (slot) => slot.classGroupId)
	for (const slot of slots) {
		const possibleClash = newest.get(slot.classGroupId)
		if (!possibleClash) continue
		const atOnce = (other: TimedSlot): boolean =>
			other !== slot && other.weekday === slot.weekday && overlaps(other, slot)
		const elsewhere = ofTeacher.get(slot.teacherId)?.find(atOnce)
		if (elsewhere) {
			const { username } = findUser(db, slot.teacherId)
			problems.add(
				possibleClash.placeOf(slot),
				say.teacherInTwoSlots({ username, one: say.slotInRoom(slot), other: say.slotInRoom(elsewhere) }),
				possibleClash.column,
			)
		} else if (ofClass.get(slot.classGroupId)?.some((other) => atOnce(other) && shareStudents(other, slot))) {
			problems.add(
				possibleClash.placeOf(slot),
				say.classAndGroupAtOnce({ className: slot.className }),
				"group",
			)
		}
	}
}

/** Checks the school's timetables as they stand on each date on which one of them begins, or the bells change. */
export function checkClashes(context: ImportContext, possibleClashes: PossibleClash[]): void {
	const { db, problems } = context
	const schedule = new BellSchedule(db)
	for (const [year, ofYear] of groupBy(possibleClashes, (possibleClash) => possibleClash.year)) {
		const lastDay = listQuarters(db).findLast((quarter) => quarter.year === year)?.end ?? ""
		const classes = classesOfYear(db, year).map((row) => ({ ...row, timetables: timetablesOf(db, row.id) }))
		for (const date of new Set([
			...[...ofYear.map(({ from }) => from), ...schedule.changesAfter("")].filter((from) => from <= lastDay),
			...classes.flatMap(({ timetables }) => [...timetables.keys()]),
		])) {
			const newest = new Map(
				ofYear.filter(({ from }) => from <= date).map((begun) => [begun.classGroupId, begun]),
			)
			if (newest.size === 0) continue
			const slots = classes.flatMap((classGroup) => {
				const bells = schedule.ofClass(classGroup, date)
				return timetableOn(classGroup.timetables, date).flatMap((slot) => {
					const bell = bells.find(({ period }) => period === slot.period)
					if (bell) return { ...slot, ...bell, className: classGroup.name }
					const cause = newest.get(classGroup.id)
					const untimed = { period: slot.period, shift: bells[0]?.shift ?? classGroup.shift }
					if (cause) problems.add(cause.placeOf(slot), sayOfBells.noBellInShift(untimed))
					return []
				})
			})
			checkWeek(context, slots, newest)
		}
	}
}
