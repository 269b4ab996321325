import { quarterOn } from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import type { Db } from "../../plumbing/database/open"
import { placeholders, prepared } from "../../plumbing/database/prepared"
import { touch, touchKind } from "../../plumbing/sync/changes"
import { listQuarters } from "../classes/calendar"
import { followLesson } from "./feedItems"
import { readLog, readRoster, type LessonRow } from "./log"
import { swapPlans } from "./plans"
import { handovers, lessons } from "./tables"
import { touchDisplacedPlans, touchGradebooks, touchLog } from "./touches"

const update = prepared((db) =>
	db
		.update(lessons)
		.set(
			placeholders(
				"subjectId",
				"teacherId",
				"room",
				"plannedSubjectId",
				"plannedTeacherId",
				"plannedRoom",
				"cancelledAt",
				"retired",
				"staysCancelled",
				"version",
				"topic",
				"topicEditedAt",
				"topicSaveNo",
				"homework",
				"homeworkEditedAt",
				"homeworkSaveNo",
			),
		)
		.where(eq(lessons.no, sql.placeholder("no")))
		.prepare(),
)
const insertHandover = prepared((db) =>
	db
		.insert(handovers)
		.values(placeholders("lessonNo", "teacherId", "subjectId", "endedAt"))
		.prepare(),
)

/** The lesson may be either teacher's only one with this class. */
function touchBothTeachers(db: Db, before: LessonRow, after: LessonRow): void {
	for (const { teacherId, classGroupId } of [before, after]) {
		touch(db, `user:${teacherId}`, "enrolments", classGroupId)
		touch(db, `user:${teacherId}`, "displacedPlans", classGroupId)
		touch(db, `user:${teacherId}`, "topics", classGroupId)
	}
}

function touchSavedLog(db: Db, before: LessonRow, after: LessonRow): void {
	touchDisplacedPlans(db, after.classGroupId)
	touch(db, `staff:${after.classGroupId}`, "topics", after.classGroupId)
	for (const lesson of [before, after]) {
		touchLog(db, lesson)
		touchKind(db, `user:${lesson.teacherId}`, "gradebook")
	}
	const quarter = quarterOn(listQuarters(db), after.date)
	if (quarter) touchGradebooks(db, after, quarter, readRoster(db, after, readLog(db, after)))
}

/**
 * Applies the office's change, and remembers who had the lesson, since their phone may hold a save for it.
 * The subject of a taught lesson must not change. The caller touches the days.
 */
export function alterLesson(school: School, before: LessonRow, change: Partial<LessonRow>): LessonRow {
	const { db } = school
	const { subjectId, teacherId } = { ...before, ...change }
	const after = {
		...before,
		...change,
		...(subjectId !== before.subjectId && swapPlans(db, before, subjectId)),
	}
	update(db).run({ ...after, retired: Number(after.retired), staysCancelled: Number(after.staysCancelled) })
	if (teacherId !== before.teacherId) {
		insertHandover(db).run({ ...before, lessonNo: before.no, endedAt: school.clock() })
		touchBothTeachers(db, before, after)
	}
	if (after.version > 0) touchSavedLog(db, before, after)
	followLesson(school, before, after)
	return after
}
