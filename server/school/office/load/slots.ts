import type { Db } from "../../../plumbing/database/open"
import { findSubject } from "../../classes/lookups"
import type { timetableSlots } from "../../classes/tables"
import { findUser } from "../../users/users"
import type { Wordable } from "../phrases"
import { say, WEEKDAYS } from "../texts/classes"

/** One lesson of a weekly timetable. */
export type Slot = Omit<typeof timetableSlots.$inferSelect, "classGroupId" | "from">

function fingerprint({ weekday, period, group, subjectId, teacherId, room }: Slot): string {
	return JSON.stringify([weekday, period, group, subjectId, teacherId, room])
}

function without(slots: Slot[], others: Slot[]): Slot[] {
	const known = new Set(others.map(fingerprint))
	return slots.filter((slot) => !known.has(fingerprint(slot)))
}

export function haveSameSlots(one: Slot[], other: Slot[]): boolean {
	return without(one, other).length + without(other, one).length === 0
}

function describe(db: Db, slots: Slot[]): Wordable {
	if (slots.length === 0) return null
	return slots
		.toSorted((one, other) => one.weekday - other.weekday || one.period - other.period)
		.map(({ weekday, period, group, subjectId, teacherId, room }) =>
			say.weeklyLesson({
				weekday: WEEKDAYS[weekday - 1] ?? null,
				period,
				subject: findSubject(db, subjectId).name,
				details: [group, findUser(db, teacherId).displayName, room].filter(Boolean),
			}),
		)
}

/** The weekly lessons that go and those that come, for the report. */
export function changedSlots(db: Db, old: Slot[], now: Slot[]): [Wordable, Wordable] {
	return [describe(db, without(old, now)), describe(db, without(now, old))]
}
