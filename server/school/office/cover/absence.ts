import { groupBy, overlaps, type DateRange } from "@school-diary/core"
import type { Db } from "../../../plumbing/database/open"
import { timetableSlots } from "../../classes/tables"
import { usersWithRole, type UserRow } from "../../users/users"
import { lessonsMeant } from "../load/substitutions"
import { lessonsOfSchool, type DatedLesson } from "./lessons"

/** How well a free colleague suits, best first. One who is replaced in a lesson of their own that day `mayBeAway`. */
const FITS = ["sameSubject", "inSchool", "notInSchool", "mayBeAway"] as const
export type Fit = (typeof FITS)[number]

export interface LessonToCover extends DatedLesson {
	canBeNamed: boolean
	free: { teacher: UserRow; fit: Fit }[]
}

/** False for a lesson that a teacher added in another lesson's period, which a substitutions row would mean instead. */
export function canBeNamed(lesson: DatedLesson, day: DatedLesson[]): boolean {
	const ofClass = day.filter(({ classGroupId }) => classGroupId === lesson.classGroupId)
	const { current } = lessonsMeant(ofClass, lesson)
	return current.length === 1 && current[0] === lesson
}

function subjectsTaught(db: Db): Set<string> {
	const { teacherId, subjectId } = timetableSlots
	const pairs = db.selectDistinct({ teacherId, subjectId }).from(timetableSlots).all()
	return new Set(pairs.map((pair) => `${pair.teacherId} ${pair.subjectId}`))
}

function coverOfDay(
	absentId: string,
	day: DatedLesson[],
	colleagues: UserRow[],
	taught: Set<string>,
): LessonToCover[] {
	const standing = day.filter(({ retired }) => !retired)
	const held = groupBy(
		standing.filter(({ cancelledAt }) => cancelledAt === null),
		({ teacherId }) => teacherId,
	)
	const replaced = new Set(
		standing.filter((one) => one.plannedTeacherId !== one.teacherId).map((one) => one.plannedTeacherId),
	)

	function fitOf({ id }: UserRow, lesson: DatedLesson): Fit {
		if (replaced.has(id)) return "mayBeAway"
		if (taught.has(`${id} ${lesson.plannedSubjectId ?? lesson.subjectId}`)) return "sameSubject"
		return held.has(id) ? "inSchool" : "notInSchool"
	}

	return standing
		.filter(({ teacherId, plannedTeacherId }) => teacherId === absentId || plannedTeacherId === absentId)
		.map((lesson) => {
			const free = colleagues
				.filter(({ id }) => !held.get(id)?.some((other) => overlaps(lesson, other)))
				.map((teacher) => ({ teacher, fit: fitOf(teacher, lesson) }))
				.sort((one, other) => FITS.indexOf(one.fit) - FITS.indexOf(other.fit))
			return { ...lesson, canBeNamed: canBeNamed(lesson, day), free }
		})
}

/** A teacher's lessons, those already given away or cancelled too, each with who is free at its clock time. */
export function lessonsToCover(db: Db, absentId: string, range: DateRange): LessonToCover[] {
	const taught = subjectsTaught(db)
	const colleagues = usersWithRole(db, "teacher").filter(({ id }) => id !== absentId)
	return [...groupBy(lessonsOfSchool(db, range), ({ date }) => date)].flatMap(([date, day]) => {
		const working = colleagues.filter(({ activeUntil }) => (activeUntil ?? date) >= date)
		return coverOfDay(absentId, day, working, taught)
	})
}
