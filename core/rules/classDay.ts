import type { ClassDay, ClassLesson } from "../contract/classes"
import type { Enrolment } from "../contract/school"
import type { AbsenceTotals } from "./absences"
import { attends } from "./roster"

/** Gravest first. */
export const PRESENCES = ["absent", "late", "present", "notMarked"] as const
export type Presence = (typeof PRESENCES)[number]
export type MissedTotals = Pick<AbsenceTotals, "absences" | "lates">

/** Null in a lesson that is not the student's, or is cancelled. */
export function presenceIn(lesson: ClassLesson, stay: Enrolment): Presence | null {
	const { roll } = lesson
	if (lesson.cancelled) return null
	const listed = PRESENCES.find((state) => state !== "present" && roll?.[state].includes(stay.studentId))
	if (listed) return listed
	if (!attends(stay, lesson)) return null
	return roll ? "present" : "notMarked"
}

/** Several lessons count as the gravest of them. */
export function presenceOver(lessons: readonly ClassLesson[], stay: Enrolment): Presence | null {
	const states = lessons.map((lesson) => presenceIn(lesson, stay))
	return PRESENCES.find((state) => states.includes(state)) ?? null
}

/** By student's id, for those who missed anything. */
export function missedTotals(days: readonly ClassDay[]): Map<string, MissedTotals> {
	const totals = new Map<string, MissedTotals>()
	function count(studentIds: readonly string[], what: keyof MissedTotals): void {
		for (const id of studentIds) {
			const own = totals.get(id) ?? { absences: 0, lates: 0 }
			totals.set(id, { ...own, [what]: own[what] + 1 })
		}
	}
	for (const { lessons, elsewhere } of days) {
		for (const { absent, late } of [elsewhere, ...lessons.flatMap(({ roll }) => roll ?? [])]) {
			count(absent, "absences")
			count(late, "lates")
		}
	}
	return totals
}
