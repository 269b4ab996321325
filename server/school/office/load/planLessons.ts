import { closedReason, datesBetween, groupBy, weekdayOf, type Calendar } from "@school-diary/core"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touchEverything } from "../../../plumbing/sync/changes"
import { BellSchedule } from "../../classes/bells"
import { readCalendar } from "../../classes/calendar"
import { findClass, idsOfSubject } from "../../classes/lookups"
import { alterLesson } from "../../lessons/alterLesson"
import type { LessonRow } from "../../lessons/log"
import { lessons } from "../../lessons/tables"
import { touchLesson } from "../../lessons/touches"
import { say } from "../texts/lessons"
import { shareStudents } from "./clashes"
import type { ImportContext } from "./context"
import { lessonId, stableId } from "./ids"
import { lessonsOfClass, namesOf, noteStranded, noteTaught, type HeldLesson } from "./lessonChanges"
import { timetableOn, timetablesOf } from "./timetables"

type Planned = Pick<
	LessonRow,
	"id" | "classGroupId" | "group" | "date" | "period" | "start" | "end" | "subjectId" | "teacherId" | "room"
>

/** Past this many changed lessons, phones download everything again in place of single days. */
const FEW_LESSONS = 60

const insertLesson = prepared((db) =>
	db
		.insert(lessons)
		.values(
			placeholders(
				"id",
				"classGroupId",
				"group",
				"date",
				"period",
				"start",
				"end",
				"subjectId",
				"teacherId",
				"room",
			),
		)
		.prepare(),
)

/** The slot's teacher and room, as far as a substitution has not replaced them. */
function withSlotOf({ teacherId, room }: Planned, held: HeldLesson): Partial<LessonRow> {
	const isSubstituted = held.plannedTeacherId !== null
	if (!isSubstituted) return { teacherId, room }
	return {
		plannedTeacherId: teacherId,
		plannedRoom: room,
		teacherId: held.teacherId === held.plannedTeacherId ? teacherId : held.teacherId,
		room: held.room === held.plannedRoom ? room : held.room,
	}
}

/** A lesson whose slot is there, or is back. A taught one keeps its teacher and room. */
function followSlot(context: ImportContext, planned: Planned, held: HeldLesson): Planned[] {
	const isSameSlot =
		(held.plannedTeacherId ?? held.teacherId) === planned.teacherId &&
		(held.plannedRoom ?? held.room) === planned.room
	const change = {
		...(held.retired && { retired: false, cancelledAt: held.staysCancelled ? held.cancelledAt : null }),
		...(!isSameSlot && !held.wasTaught && withSlotOf(planned, held)),
	}
	if (Object.keys(change).length === 0) return []
	context.count("lessons", held.retired ? "added" : "changed")
	const after = alterLesson(context.school, held, change)
	if (held.retired && held.staysCancelled)
		context.problems.note(say.staysCancelled(namesOf(context.db, after)))
	else if (after.plannedTeacherId !== held.plannedTeacherId && after.teacherId !== after.plannedTeacherId)
		context.problems.note(say.coverStays(namesOf(context.db, after)))
	return [held, after]
}

/** A slot that has no lesson yet. */
function addForSlot(context: ImportContext, planned: Planned): Planned {
	insertLesson(context.db).run(planned)
	context.count("lessons", "added")
	return planned
}

/** A lesson whose slot, or whole day, has gone. */
function retire(context: ImportContext, lesson: HeldLesson): Planned {
	context.count("lessons", "cancelled")
	noteStranded(context, lesson)
	return alterLesson(context.school, lesson, {
		retired: true,
		staysCancelled: lesson.cancelledAt !== null,
		cancelledAt: lesson.cancelledAt ?? context.now,
	})
}

/** Brings one day of a class in line with its slots, null on a day with no school. Returns what it changed, before and after. */
function planDay(context: ImportContext, slots: Planned[] | null, held: HeldLesson[]): Planned[] {
	const slotless = held.filter(({ id, retired }) => !retired && !slots?.some((planned) => planned.id === id))
	const needsNoSlot = (lesson: HeldLesson): boolean => slots !== null && lesson.addedInFreePeriod
	const staying = slotless.filter((lesson) => lesson.wasTaught || needsNoSlot(lesson))
	for (const lesson of staying) if (!needsNoSlot(lesson)) noteTaught(context, lesson)
	const retired = slotless
		.filter((lesson) => !staying.includes(lesson))
		.map((lesson) => retire(context, lesson))

	const isPeriodTaken = (planned: Planned): boolean =>
		staying.some(
			(other) =>
				other.cancelledAt === null && other.period === planned.period && shareStudents(other, planned),
		)
	const followed = (slots ?? []).flatMap((planned) => {
		const lesson = held.find(({ id }) => id === planned.id)
		const isInDiary = lesson && !lesson.retired
		if (!isInDiary && isPeriodTaken(planned)) return []
		return lesson ? followSlot(context, planned, lesson) : addForSlot(context, planned)
	})
	return [...retired, ...followed]
}

/** A slot has an id for each subject that was merged into its own. Of their lessons it takes a taught one, or else the last that stood. */
function idOfLesson(slotIds: string[], date: string, held: HeldLesson[]): string {
	const ids = slotIds.map((slotId) => lessonId(slotId, date))
	const [best] = held
		.filter(({ id }) => ids.includes(id))
		.sort(
			(one, other) =>
				Number(other.wasTaught) - Number(one.wasTaught) ||
				Number(one.retired) - Number(other.retired) ||
				other.no - one.no,
		)
	return best?.id ?? ids[0] ?? ""
}

function planClass(
	context: ImportContext,
	calendar: Calendar,
	classGroupId: string,
	from: string,
): Planned[] {
	const { db } = context
	const classGroup = findClass(db, classGroupId)
	const schedule = new BellSchedule(db)
	const ofYear = {
		...calendar,
		quarters: calendar.quarters.filter((quarter) => quarter.year === classGroup.year),
	}
	const timetables = timetablesOf(db, classGroupId)
	const slotIds = new Map(
		[...timetables.values()]
			.flat()
			.map((slot) => [
				slot,
				idsOfSubject(db, slot.subjectId).map((id) =>
					stableId("slot", classGroupId, slot.period, slot.group, id),
				),
			]),
	)
	const held = groupBy(lessonsOfClass(db, classGroupId, from), (lesson) => lesson.date)

	return [...new Set([...datesBetween(from, ofYear.quarters.at(-1)?.end ?? from), ...held.keys()])].flatMap(
		(date) => {
			const weekday = weekdayOf(date)
			const bells = schedule.ofClass(classGroup, date)
			const plan = timetableOn(timetables, date)
				.filter((slot) => slot.weekday === weekday)
				.flatMap((slot): Planned[] => {
					const { group, period, subjectId, teacherId, room } = slot
					const id = idOfLesson(slotIds.get(slot) ?? [], date, held.get(date) ?? [])
					return bells
						.filter((bell) => bell.period === period)
						.map(({ start, end }) => ({
							id,
							classGroupId,
							group,
							date,
							period,
							start,
							end,
							subjectId,
							teacherId,
							room,
						}))
				})
			return planDay(context, closedReason(ofYear, date, classGroupId) ? null : plan, held.get(date) ?? [])
		},
	)
}

/** Generates dated lessons from the timetables and the calendar, wherever either changed. */
export function planLessons(context: ImportContext): void {
	const { db } = context
	const calendar = readCalendar(db)
	for (const [classGroupId, replans] of context.replans) {
		const first = replans.reduce((one, other) => (other.from < one.from ? other : one))
		const changed = planClass(context, calendar, classGroupId, first.from)
		for (const lesson of changed) {
			const { date, period, group } = lesson
			const { placeOf } = replans.find(({ from }) => from <= date) ?? first
			context.bookings.addLesson(lesson, { place: placeOf({ weekday: weekdayOf(date), period, group }) })
		}
		if (changed.length <= FEW_LESSONS) {
			for (const lesson of changed) touchLesson(db, lesson)
			continue
		}
		touchEverything(db, `class:${classGroupId}`)
		touchEverything(db, `staff:${classGroupId}`)
	}
}
