import { and, eq, inArray } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import { alterLesson } from "./alterLesson"
import { findLesson, readLog, type StoredTexts } from "./log"
import { setAside, takeSetAside } from "./plans"
import { handovers, lessons, setAsidePlans } from "./tables"

/** `texts`, with whichever of the two it lacks taken from `spare`. */
function filledFrom(texts: StoredTexts, spare: StoredTexts): StoredTexts {
	const { topic, topicEditedAt } = texts.topicEditedAt === null ? spare : texts
	const { homework, homeworkEditedAt } = texts.homeworkEditedAt === null ? spare : texts
	return { topic, topicEditedAt, homework, homeworkEditedAt }
}

/** A plan that was set aside when its lesson went from one of the two subjects to the other returns to it, unless it is taught. */
function joinPlans(school: School, fromId: string, intoId: string): void {
	const { db } = school
	const planned = db
		.selectDistinct({ id: lessons.id })
		.from(setAsidePlans)
		.innerJoin(lessons, eq(lessons.no, setAsidePlans.lessonNo))
		.where(inArray(setAsidePlans.subjectId, [fromId, intoId]))
	for (const { id } of planned.all()) {
		const lesson = findLesson(db, id)
		const plan = filledFrom(takeSetAside(db, lesson.no, intoId), takeSetAside(db, lesson.no, fromId))
		if (lesson.subjectId === intoId && readLog(db, lesson).entries.length === 0)
			alterLesson(school, lesson, { ...filledFrom(lesson, plan), version: lesson.version + 1 })
		else setAside(db, lesson.no, intoId, plan)
	}
}

/** Gives one subject's lessons, with their plans, to another. The caller touches the school. */
export function moveLessonsToSubject(school: School, fromId: string, intoId: string): void {
	const { db } = school
	db.update(lessons).set({ subjectId: intoId }).where(eq(lessons.subjectId, fromId)).run()
	db.update(lessons).set({ plannedSubjectId: intoId }).where(eq(lessons.plannedSubjectId, fromId)).run()
	db.update(handovers).set({ subjectId: intoId }).where(eq(handovers.subjectId, fromId)).run()
	// A substitution of the one subject for the other is none any more.
	db.update(lessons)
		.set({ plannedSubjectId: null, plannedTeacherId: null, plannedRoom: null })
		.where(
			and(
				eq(lessons.plannedSubjectId, lessons.subjectId),
				eq(lessons.plannedTeacherId, lessons.teacherId),
				eq(lessons.plannedRoom, lessons.room),
			),
		)
		.run()
	joinPlans(school, fromId, intoId)
}
