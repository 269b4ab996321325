import { isDeepStrictEqual } from "node:util"
import { alterLesson } from "../../lessons/alterLesson"
import { announceLesson } from "../../lessons/feedItems"
import type { LessonRow } from "../../lessons/log"
import { pairsOfTeachers } from "../../lessons/simultaneous"
import { touchLesson } from "../../lessons/touches"
import type { Wordable } from "../phrases"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import { say } from "../texts/lessons"
import { changedColumns } from "./changedColumns"
import type { ImportContext } from "./context"
import { lessonsOfClass, namesOf, noteTaught, type HeldLesson } from "./lessonChanges"

/** Of one class's day: the lessons in a row's period and group, and those of them that the row changes. */
export function lessonsMeant<
	Held extends Pick<LessonRow, "period" | "group" | "retired" | "addedInFreePeriod">,
>(day: Held[], row: Pick<Row<"substitutions">, "period" | "group">): { named: Held[]; current: Held[] } {
	const named = day.filter(
		({ period, group }) => period === row.period && (!row.group || group === row.group),
	)
	// A row whose lesson has since left the timetable does nothing, not even to a lesson that a teacher put in its place.
	const timetabled = named.filter((lesson) => !lesson.addedInFreePeriod)
	return { named, current: (timetabled.length > 0 ? timetabled : named).filter((lesson) => !lesson.retired) }
}

function lessonsNamed({ db, directory, problems }: ImportContext, row: Row<"substitutions">): HeldLesson[] {
	const { id, name } = directory.classNamed(row.class, directory.yearFrom(row.date))
	const { named, current } = lessonsMeant(lessonsOfClass(db, id, row.date, row.date), row)
	if (named.length === 0)
		throw new BadValue(
			say.noSuchLesson({ className: [name, row.group].join(" ").trim(), period: row.period, date: row.date }),
			"period",
		)

	const gone =
		current.length === 0 &&
		(row.teacher || row.subject || row.room) &&
		named.findLast(({ retired }) => retired)
	if (gone) problems.note(say.rowOfGoneLesson(namesOf(db, gone)))
	if (current.length > 1 && !row.cancelled) {
		const groups = current.map((lesson) => lesson.group)
		throw new BadValue(
			say.nameTheGroup({ groups: groups.slice(0, -1), last: groups.at(-1) ?? null }),
			"group",
		)
	}
	// It does cancel one whose teacher is now needed elsewhere, which nothing else could clear.
	const isInTheWay = ({ id, addedInFreePeriod }: HeldLesson): boolean =>
		addedInFreePeriod &&
		pairsOfTeachers(db, row.date).some((pair) => pair.one.id === id && !pair.wasEitherTaught)
	return named.filter((lesson) => current.includes(lesson) || (row.cancelled && isInTheWay(lesson)))
}

function substituted(
	context: ImportContext,
	lesson: HeldLesson,
	row: Row<"substitutions">,
): Partial<LessonRow> {
	const { directory, now } = context
	const planned = {
		plannedSubjectId: lesson.plannedSubjectId ?? lesson.subjectId,
		plannedTeacherId: lesson.plannedTeacherId ?? lesson.teacherId,
		plannedRoom: lesson.plannedRoom ?? lesson.room,
	}
	const wantedSubjectId = row.subject ? directory.subjectOrNew(row.subject).id : planned.plannedSubjectId
	const subjectId = lesson.wasTaught ? lesson.subjectId : wantedSubjectId
	if (subjectId !== wantedSubjectId) noteTaught(context, lesson)
	const teacherId = row.teacher ? directory.teacher(row.teacher, row.date).id : planned.plannedTeacherId
	const room = row.room ?? planned.plannedRoom
	const isAsPlanned =
		subjectId === planned.plannedSubjectId &&
		teacherId === planned.plannedTeacherId &&
		room === planned.plannedRoom
	return {
		subjectId,
		teacherId,
		room,
		...(isAsPlanned ? { plannedSubjectId: null, plannedTeacherId: null, plannedRoom: null } : planned),
		cancelledAt: row.cancelled ? (lesson.cancelledAt ?? now) : null,
	}
}

function record(context: ImportContext, before: LessonRow, after: LessonRow): void {
	const shown = (held: LessonRow): Record<string, Wordable> => {
		const { teacher, subject } = namesOf(context.db, held)
		return { teacher, subject, room: held.room, cancelled: held.cancelledAt === null ? null : say.yes() }
	}
	context.record({
		what: "substituted lessons",
		change: "changed",
		name: namesOf(context.db, after).lesson,
		columns: changedColumns(shown(before), shown(after)),
	})
}

function announce({ school, db }: ImportContext, before: LessonRow, after: LessonRow): void {
	const teacherIds = [...new Set([before.teacherId, after.teacherId])]
	for (const teacherId of teacherIds) touchLesson(db, { ...after, teacherId })
	announceLesson(school, before, after, teacherIds)
}

export function loadSubstitutions(context: ImportContext, rows: Row<"substitutions">[]): void {
	context.problems.each(rows, (row) => {
		for (const lesson of lessonsNamed(context, row)) {
			if (row.cancelled && lesson.wasTaught) {
				noteTaught(context, lesson)
				continue
			}
			const change = substituted(context, lesson, row)
			if (isDeepStrictEqual({ ...lesson }, { ...lesson, ...change })) continue
			const after = alterLesson(context.school, lesson, change)
			record(context, lesson, after)
			announce(context, lesson, after)
			const isSubstitute = after.teacherId !== lesson.teacherId && Boolean(row.teacher)
			context.bookings.addLesson(after, {
				place: row.place,
				...(isSubstitute && { column: "teacher", isSubstitute }),
			})
		}
	})
}
