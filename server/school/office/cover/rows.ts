import type { Db } from "../../../plumbing/database/open"
import { currentSubjectId, findSubject } from "../../classes/lookups"
import { findUser } from "../../users/users"
import type { FormRows } from "../apart/importJob"
import type { DatedLesson } from "./lessons"

type SubstitutionRow = NonNullable<FormRows["substitutions"]>[number]

/** What is left out stays as it is now. */
export interface Cover {
	teacherId?: string
	subjectId?: string
}

/** Returns the lesson to the timetable's teacher, subject and room. */
export function rowToTakeBack({ date, className, period, group }: DatedLesson): SubstitutionRow {
	return { date, class: className, period, group, teacher: null, subject: null, room: null, cancelled: null }
}

export function rowToCancel(lesson: DatedLesson): SubstitutionRow {
	return { ...rowToTakeBack(lesson), cancelled: "yes" }
}

export function rowToCover(lesson: DatedLesson, cover: Cover, db: Db): SubstitutionRow {
	return {
		...rowToTakeBack(lesson),
		teacher: findUser(db, cover.teacherId ?? lesson.teacherId).username,
		subject: findSubject(db, currentSubjectId(db, cover.subjectId ?? lesson.subjectId)).name,
		room: lesson.room,
	}
}
