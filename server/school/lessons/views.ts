import {
	addDays,
	datesBetween,
	datesSoFar,
	logReplySchema,
	mondayOf,
	quarterOn,
	type DateRange,
} from "@school-diary/core"
import { and, between, eq, gt, sql } from "drizzle-orm"
import { prepared } from "../../plumbing/database/prepared"
import { remembered } from "../../plumbing/sync/memo"
import type { ReadContext, ViewSources } from "../../plumbing/sync/source"
import { membersToldApart } from "../classes/enrolments"
import { homeroomClassIds, taughtClassIds } from "../classes/teaching"
import { readAttendance } from "./attendance"
import { readHomeroomDay } from "./classDay"
import { readTeacherDay } from "./diary"
import { findLesson, readLog, readRoster, withRoster, type LessonRow } from "./log"
import { readDisplacedPlans } from "./plans"
import { refuseSave } from "./saveRules"
import { readStudentDay } from "./studentDay"
import { lessons } from "./tables"
import { readTopicLists } from "./topics"

const OF_TEACHER = and(
	eq(lessons.teacherId, sql.placeholder("teacherId")),
	between(lessons.date, sql.placeholder("from"), sql.placeholder("until")),
)
const classesWithLessons = prepared((db) =>
	db.selectDistinct({ id: lessons.classGroupId }).from(lessons).where(OF_TEACHER).prepare(),
)
const loggedByTeacher = prepared((db) =>
	db
		.select({ id: lessons.id })
		.from(lessons)
		.where(and(OF_TEACHER, gt(lessons.version, 0)))
		.prepare(),
)
const keptDates = remembered<[DateRange], string[]>({
	max: 4,
	key: ({ from, until }) => from + until,
	until: () => [],
	read: (_db, { from, until }: DateRange) => datesBetween(from, until),
})

/** The classes whose students the viewer may list: those taught, and those met only as a substitute. */
export function rosterReadableClassIds(context: ReadContext): string[] {
	const met = classesWithLessons(context.db).all({ teacherId: context.viewer.id, ...context.range })
	return [...new Set([...taughtClassIds(context), ...met.map((row) => row.id)])]
}

function ownLesson({ db, viewer }: ReadContext, id: string): LessonRow {
	const lesson = findLesson(db, id)
	if (lesson.teacherId !== viewer.id) throw refuseSave("not_your_lesson")
	return lesson
}

export const lessonSources: ViewSources<
	"enrolments" | "attendance" | "classDay" | "displacedPlans" | "topics" | "day" | "log"
> = {
	enrolments: {
		summary: "Who is or was in a class, with dates and groups",
		access: "teacher",
		classes: rosterReadableClassIds,
		read: ({ db }, { id }) => ({ enrolments: membersToldApart(db, id) }),
	},
	attendance: {
		summary: "A class's attendance on a date, for its homeroom teacher",
		access: "teacher",
		classes: homeroomClassIds,
		// A phone works it out from `classDay`.
		kept: () => [],
		read: ({ db, today }, { id, date = today }) => readAttendance(db, { classGroupId: id, date }),
	},
	classDay: {
		summary: "A class's lessons on a date and who missed them, for its homeroom teacher",
		access: "teacher",
		classes: homeroomClassIds,
		// The quarter so far, this week and the next.
		kept({ quarters, today }) {
			const quarter = quarterOn(quarters, today)
			const monday = mondayOf(today)
			const past = quarter ? datesSoFar(quarter, addDays(monday, -1)) : []
			return [...past, ...datesBetween(monday, addDays(monday, 13))]
		},
		read: (context, { id, date = context.today }) => readHomeroomDay(context, id, date),
	},
	displacedPlans: {
		summary: "Topics and homework of a class's lessons that were cancelled or became another subject",
		access: "teacher",
		classes: rosterReadableClassIds,
		read: (context, { id }) => readDisplacedPlans(context, id),
		daily: true,
	},
	topics: {
		summary: "The topic lists of the teacher's courses in a class",
		access: "teacher",
		classes: rosterReadableClassIds,
		read: (context, { id }) => readTopicLists(context, id),
		daily: true,
	},
	day: {
		summary: "The account's own lessons on a date",
		access: "account",
		kept: ({ db, range }) => keptDates(db, range),
		isMostlyRemembered: true,
		read: ({ db, viewer, today }, { date = today }) =>
			viewer.role === "teacher"
				? { lessons: readTeacherDay(db, viewer.id, date) }
				: readStudentDay(db, viewer, date),
	},
	log: {
		summary: "A lesson's log and roster",
		access: "teacher",
		// A lesson that was never saved has no view: the phone starts it from an empty log.
		kept: ({ db, viewer, range }) =>
			loggedByTeacher(db)
				.all({ teacherId: viewer.id, ...range })
				.map((row) => row.id),
		read: (context, { id }) => readLog(context.db, ownLesson(context, id)),
		fuller: {
			schema: logReplySchema,
			read(context, { id }) {
				const lesson = ownLesson(context, id)
				const log = readLog(context.db, lesson)
				return withRoster(log, readRoster(context.db, lesson, log))
			},
		},
	},
}
