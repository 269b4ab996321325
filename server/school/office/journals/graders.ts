import { groupBy } from "@school-diary/core"
import { and, between, eq, gt, lte } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { timetableSlots } from "../../classes/tables"
import type { Span } from "../../lessons/gradeIndex"
import { lessons } from "../../lessons/tables"

/**
 * Gives the ids of those who decide a final in a class: the course's last teachers by the timetable, so no
 * substitute or predecessor, or else whoever taught a subject that the timetable lacks.
 */
export function gradersIn(
	db: Db,
	classGroupId: string,
	{ start, end }: Span,
): (subjectId: string, groups: string[]) => string[] {
	const slots = db
		.select()
		.from(timetableSlots)
		.where(and(eq(timetableSlots.classGroupId, classGroupId), lte(timetableSlots.from, end)))
		.orderBy(timetableSlots.from)
		.all()
	const timetabled = groupBy(slots, (slot) => slot.subjectId)
	const logged = db
		.selectDistinct({ subjectId: lessons.subjectId, teacherId: lessons.teacherId })
		.from(lessons)
		.where(
			and(eq(lessons.classGroupId, classGroupId), between(lessons.date, start, end), gt(lessons.version, 0)),
		)
		.all()
	return (subjectId, groups) => {
		const own = timetabled.get(subjectId)?.filter(({ group }) => group === null || groups.includes(group))
		const courses = own?.length
			? own.filter(({ from }) => from === own.at(-1)?.from)
			: logged.filter((lesson) => lesson.subjectId === subjectId)
		return courses.map((course) => course.teacherId)
	}
}
