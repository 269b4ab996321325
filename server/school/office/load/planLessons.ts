import { closedReason, datesBetween, groupBy, weekdayOf, type Calendar } from "@school-diary/core"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touchEverything } from "../../../plumbing/sync/changes"
import { readCalendar } from "../../classes/calendar"
import { findClass } from "../../classes/lookups"
import { alterLesson } from "../../lessons/alterLesson"
import type { LessonRow } from "../../lessons/log"
import { lessons } from "../../lessons/tables"
import { touchLesson } from "../../lessons/touches"
import { shareStudents } from "./clashes"
import type { ImportContext } from "./context"
import { lessonId, stableId } from "./ids"
import { lessonsOfClass, noteTaught, type HeldLesson } from "./lessonChanges"
import { timetableOn, timetablesOf } from "./timetables"

type Planned = Pick<
	LessonRow,
	"id" | "classGroupId" | "group" | "date" | "period" | "subjectId" | "teacherId" | "room"
>

/** Past this many changed lessons, phones download everything again in place of single days. */
const FEW_LESSONS = 60

const insertLesson = prepared((db) =>
	db
		.insert(lessons)
		.values(placeholders("id", "classGroupId", "group", "date", "period", "subjectId", "teacherId", "room"))
		.prepare(),
)

/** What must change for a lesson to follow its slot, or null. What a substitution changed stays changed. */
function departureFrom(planned: Planned, held: HeldLesson): Partial<LessonRow> | null {
	const revived = held.retired ? { retired: false, cancelledAt: null } : null
	const { teacherId, room } = planned
	const isSame =
		(held.plannedTeacherId ?? held.teacherId) === teacherId && (held.plannedRoom ?? held.room) === room
	if (isSame || held.wasTaught) return revived
	if (held.plannedTeacherId === null) return { ...revived, teacherId, room }
	return {
		...revived,
		plannedTeacherId: teacherId,
		plannedRoom: room,
		teacherId: held.teacherId === held.plannedTeacherId ? teacherId : held.teacherId,
		room: held.room === held.plannedRoom ? room : held.room,
	}
}

/** Brings one day of a class in line with its plan, null on a day with no school. Returns what it changed, before and after. */
function planDay(context: ImportContext, plan: Planned[] | null, held: HeldLesson[]): Planned[] {
	const changed: Planned[] = []
	const staying: HeldLesson[] = []
	for (const lesson of held.filter(
		({ id, retired }) => !retired && !plan?.some((planned) => planned.id === id),
	)) {
		if (lesson.wasTaught && !(plan && lesson.addedInFreePeriod)) noteTaught(context, lesson)
		if (lesson.wasTaught || (plan && lesson.addedInFreePeriod)) {
			staying.push(lesson)
			continue
		}
		changed.push(
			alterLesson(context.school, lesson, { retired: true, cancelledAt: lesson.cancelledAt ?? context.now }),
		)
		context.count("lessons", "cancelled")
	}

	for (const planned of plan ?? []) {
		const lesson = held.find(({ id }) => id === planned.id)
		const isPeriodTaken = staying.some(
			(other) =>
				other.cancelledAt === null && other.period === planned.period && shareStudents(other, planned),
		)
		if (isPeriodTaken && (!lesson || lesson.retired)) continue
		const change = lesson && departureFrom(planned, lesson)
		if (lesson && change) {
			changed.push(lesson, alterLesson(context.school, lesson, change))
			context.count("lessons", "changed")
		} else if (!lesson) {
			insertLesson(context.db).run(planned)
			changed.push(planned)
			context.count("lessons", "added")
		}
	}
	return changed
}

function planClass(
	context: ImportContext,
	calendar: Calendar,
	classGroupId: string,
	from: string,
): Planned[] {
	const { db } = context
	const { year } = findClass(db, classGroupId)
	const ofYear = { ...calendar, quarters: calendar.quarters.filter((quarter) => quarter.year === year) }
	const timetables = timetablesOf(db, classGroupId)
	const slotIds = new Map(
		[...timetables.values()]
			.flat()
			.map((slot) => [slot, stableId("slot", classGroupId, slot.period, slot.group, slot.subjectId)]),
	)
	const held = groupBy(lessonsOfClass(db, classGroupId, from), (lesson) => lesson.date)

	return [...new Set([...datesBetween(from, ofYear.quarters.at(-1)?.end ?? from), ...held.keys()])].flatMap(
		(date) => {
			const weekday = weekdayOf(date)
			const plan = timetableOn(timetables, date)
				.filter((slot) => slot.weekday === weekday)
				.map((slot): Planned => {
					const { group, period, subjectId, teacherId, room } = slot
					return {
						id: lessonId(slotIds.get(slot) ?? "", date),
						classGroupId,
						group,
						date,
						period,
						subjectId,
						teacherId,
						room,
					}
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
