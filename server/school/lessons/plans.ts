import { EMPTY_LOG, mergeLog, type DisplacedPlan, type LogUpdate } from "@school-diary/core"
import { and, between, eq, isNotNull, or, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import type { ReadContext } from "../../plumbing/sync/source"
import { findSubject } from "../classes/lookups"
import { toLogTexts, toStoredTexts, type LessonRow, type StoredTexts } from "./log"
import { lessons, setAsidePlans } from "./tables"
import { touchDisplacedPlans } from "./touches"

const NO_TEXTS = toStoredTexts(EMPTY_LOG)

const displacedInClass = prepared((db) => {
	const place = { lessonId: lessons.id, group: lessons.group, date: lessons.date, period: lessons.period }
	const inClass = and(
		eq(lessons.classGroupId, sql.placeholder("classGroupId")),
		between(lessons.date, sql.placeholder("from"), sql.placeholder("until")),
	)
	const cancelled = db
		.select({ ...place, subjectId: lessons.subjectId, topic: lessons.topic, homework: lessons.homework })
		.from(lessons)
		.where(
			and(inClass, isNotNull(lessons.cancelledAt), or(isNotNull(lessons.topic), isNotNull(lessons.homework))),
		)
	const { subjectId, topic, homework } = setAsidePlans
	const setAside = db
		.select({ ...place, subjectId, topic, homework })
		.from(setAsidePlans)
		.innerJoin(lessons, eq(lessons.no, setAsidePlans.lessonNo))
		.where(and(inClass, or(isNotNull(topic), isNotNull(homework))))
	return cancelled
		.unionAll(setAside)
		.orderBy(sql`date, period`)
		.prepare()
})

export function readDisplacedPlans(
	{ db, range }: ReadContext,
	classGroupId: string,
): { plans: DisplacedPlan[] } {
	return { plans: displacedInClass(db).all({ classGroupId, ...range }) }
}

export function takeSetAside(db: Db, lessonNo: number, subjectId: string): StoredTexts {
	const { topic, topicEditedAt, homework, homeworkEditedAt } = setAsidePlans
	return (
		db
			.delete(setAsidePlans)
			.where(and(eq(setAsidePlans.lessonNo, lessonNo), eq(setAsidePlans.subjectId, subjectId)))
			.returning({ topic, topicEditedAt, homework, homeworkEditedAt })
			.get() ?? NO_TEXTS
	)
}

function wasEdited({ topicEditedAt, homeworkEditedAt }: StoredTexts): boolean {
	return (topicEditedAt ?? homeworkEditedAt) !== null
}

export function setAside(db: Db, lessonNo: number, subjectId: string, texts: StoredTexts): void {
	if (wasEdited(texts))
		db.insert(setAsidePlans)
			.values({ ...texts, lessonNo, subjectId })
			.run()
}

/** Sets aside the plan of a lesson that becomes another subject. Returns what the lesson holds from then on. */
export function swapPlans(db: Db, lesson: LessonRow, newSubjectId: string): Partial<LessonRow> {
	const returning = takeSetAside(db, lesson.no, newSubjectId)
	if (!wasEdited(lesson) && !wasEdited(returning)) return {}
	setAside(db, lesson.no, lesson.subjectId, lesson)
	return { ...returning, topicSaveNo: null, homeworkSaveNo: null, version: lesson.version + 1 }
}

/** Keeps a plan that arrives after its lesson has become another subject. */
export function saveSetAsidePlan(db: Db, lesson: LessonRow, subjectId: string, update: LogUpdate): void {
	const held = { ...EMPTY_LOG, ...toLogTexts(takeSetAside(db, lesson.no, findSubject(db, subjectId).id)) }
	setAside(db, lesson.no, subjectId, toStoredTexts(mergeLog(held, update)))
	touchDisplacedPlans(db, lesson.classGroupId)
}
