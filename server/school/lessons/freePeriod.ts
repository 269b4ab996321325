import {
	closedReason,
	logLocksAt,
	overlaps,
	takesNewLessons,
	type Lesson,
	type NewLesson,
	type Slot,
} from "@school-diary/core"
import { readEpoch } from "../../plumbing/database/epoch"
import { found, Refusal } from "../../plumbing/http/refusal"
import type { ReadContext } from "../../plumbing/sync/source"
import { BellSchedule } from "../classes/bells"
import { readCalendar } from "../classes/calendar"
import { currentSubjectId, findClass } from "../classes/lookups"
import { classesTaught } from "../classes/teaching"
import { readClassDay, readLesson, readTeacherDay } from "./diary"
import { announceLesson } from "./feedItems"
import { lessons } from "./tables"
import { touchLesson } from "./touches"

export function readSlots({ db, viewer, now }: ReadContext, classGroupId: string, date: string): Slot[] {
	const calendar = readCalendar(db)
	const classGroup = findClass(db, classGroupId)
	const quarters = calendar.quarters.filter((quarter) => quarter.year === classGroup.year)
	if (closedReason({ ...calendar, quarters }, date, classGroupId) !== null) {
		throw new Refusal(422, "not_a_school_day", "The class has no school on this date.")
	}
	if (!takesNewLessons(logLocksAt(quarters, date), readEpoch(db), now))
		throw new Refusal(422, "log_locked", "The quarter of this date has ended.")

	const taken = [...readClassDay(db, classGroupId, date), ...readTeacherDay(db, viewer.id, date)].filter(
		(lesson) => !lesson.cancelled,
	)
	return new BellSchedule(db).ofClass(classGroup, date).map(({ period, start, end }) => ({
		period,
		start,
		end,
		free: !taken.some((lesson) => overlaps(lesson, { start, end })),
	}))
}

/** The group that the teacher has this subject with; null for the whole class. */
function groupTaught(context: ReadContext, { classGroupId, subjectId, group }: NewLesson): string | null {
	const own = classesTaught(context).find((taught) => taught.id === classGroupId)?.subjects ?? []
	const groups = own
		.filter((subject) => subject.id === subjectId && (!group || subject.group === group))
		.map((subject) => subject.group)
	const [only] = groups
	if (only === undefined)
		throw new Refusal(403, "not_your_subject", "You do not teach this subject to this class.")
	if (groups.includes(null)) return null
	if (groups.length > 1) throw new Refusal(400, "invalid_request", `Name the group: ${groups.join(" or ")}.`)
	return only
}

/** Adds a lesson in a free period. It takes `clientId` as its id, so a repeat finds it. Call it inside `school.write`. */
export function addLesson(context: ReadContext, request: NewLesson): Lesson {
	const { db, viewer } = context
	const { clientId: id, classGroupId, date, period, room } = request
	const subjectId = currentSubjectId(db, request.subjectId)
	const existing = readLesson(db, id)
	if (existing?.addedInFreePeriod && existing.teacherId === viewer.id) return existing
	if (existing) throw new Refusal(400, "invalid_request", "This clientId is already in use.")

	const group = groupTaught(context, { ...request, subjectId })
	const slot = readSlots(context, classGroupId, date).find((candidate) => candidate.period === period)
	if (!slot) throw new Refusal(422, "invalid_request", `The class has no period ${period}.`)
	if (!slot.free) throw new Refusal(422, "slot_busy", "You or the class already have a lesson at this time.")

	const lesson = {
		id,
		classGroupId,
		group,
		date,
		period,
		start: slot.start,
		end: slot.end,
		subjectId,
		teacherId: viewer.id,
		room,
		addedInFreePeriod: true,
	}
	const added = db.insert(lessons).values(lesson).returning().get()
	touchLesson(db, added)
	announceLesson({ db, clock: () => context.now }, added, added)
	return found(readLesson(db, id), "lesson")
}
