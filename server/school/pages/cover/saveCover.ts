import { groupBy, overlaps } from "@school-diary/core"
import { z } from "zod"
import type { Db } from "../../../plumbing/database/open"
import { lessonsToCover, type LessonToCover } from "../../office/cover/absence"
import { rowToCancel, rowToCover, rowToTakeBack } from "../../office/cover/rows"
import { BadValue } from "../../office/problems"
import { findUser } from "../../users/users"
import { BadForm, defineForm, importRows, type FormError } from "../kit"
import { dateInput, datesOf, faultOfRange, MOST_DAYS } from "./dates"
import { COVER } from "./paths"
import { say } from "./texts"

/** What a lesson's teacher field may hold, besides a colleague's id. */
export const CANCEL = "cancel"
export const TAKE_BACK = "take-back"

export const teacherField = ({ id }: { id: string }): string => `teacher-${id}`
export const subjectField = ({ id }: { id: string }): string => `subject-${id}`

const KINDS = {
	cover: { rowOf: rowToCover, counted: say.countCovered },
	[CANCEL]: { rowOf: rowToCancel, counted: say.countCancelled },
	[TAKE_BACK]: { rowOf: rowToTakeBack, counted: say.countReturned },
}

interface Decision {
	lesson: LessonToCover
	kind: keyof typeof KINDS
	teacherId?: string
	subjectId?: string
}

function decisionsIn(fields: Partial<Record<string, string>>, lessons: LessonToCover[]): Decision[] {
	const open = lessons.filter(({ canBeNamed, wasTaught }) => canBeNamed && !wasTaught)
	const known = new Set([...open.map(teacherField), ...open.map(subjectField)])
	if (Object.keys(fields).some((name) => !known.has(name))) throw new BadValue(say.lessonChanged())
	return open.flatMap((lesson): Decision[] => {
		const [chosen, subjectId] = [fields[teacherField(lesson)], fields[subjectField(lesson)]]
		if (chosen === CANCEL || chosen === TAKE_BACK) return [{ lesson, kind: chosen, subjectId }]
		return chosen || subjectId ? [{ lesson, kind: "cover", teacherId: chosen, subjectId }] : []
	})
}

/** The importer refuses a clash too, but could not say beside which lesson. */
function faultsOf(db: Db, { lesson, kind, teacherId, subjectId }: Decision, all: Decision[]): FormError[] {
	const field = teacherField(lesson)
	if (!teacherId)
		return subjectId && (kind !== "cover" || lesson.cancelledAt !== null)
			? [{ field, cause: say.subjectNeedsTeacher() }]
			: []
	const atOnce = all.filter(
		(other) =>
			other.teacherId === teacherId && other.lesson.date === lesson.date && overlaps(other.lesson, lesson),
	)
	if (atOnce.length === 1 && lesson.free.some(({ teacher }) => teacher.id === teacherId)) return []
	return [{ field, cause: say.notFree({ name: findUser(db, teacherId).displayName }) }]
}

/** A lesson that is left at "No change" sends no field, so a stale page undoes nobody's work. */
export const coverForm = defineForm({
	path: COVER,
	input: z.object({ teacher: z.string(), from: dateInput, until: dateInput }).catchall(z.string()),
	act(visit, { teacher, from, until, ...fields }) {
		const { db } = visit.school
		const fault = faultOfRange({ from, until }, MOST_DAYS.cover)
		if (fault) throw new BadValue(fault)
		const decisions = decisionsIn(fields, lessonsToCover(db, teacher, { from, until }))
		if (decisions.length === 0) throw new BadValue(say.nothingChosen())
		const errors = decisions.flatMap((decision) => faultsOf(db, decision, decisions))
		if (errors.length > 0) throw new BadForm(errors)

		const substitutions = decisions.map(({ kind, lesson, ...cover }) => KINDS[kind].rowOf(lesson, cover, db))
		const counts = [...groupBy(decisions, ({ kind }) => kind)].map(([kind, own]) =>
			KINDS[kind].counted({ count: own.length }),
		)
		const saved = say.saved({
			name: findUser(db, teacher).displayName,
			dates: datesOf({ from, until }),
			counts,
		})
		const colleagues = new Set(decisions.flatMap(({ teacherId }) => teacherId ?? []))
		const names = [...colleagues].map((id) => findUser(db, id).displayName)
		const notice = names.length > 0 ? say.savedWith({ saved, names }) : saved
		return importRows(visit, { substitutions }, { notice })
	},
})
