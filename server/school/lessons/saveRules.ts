import {
	judgeSave,
	type LogSave,
	type QuarterSpan,
	type SaveRefusal,
	type SaveVerdict,
} from "@school-diary/core"
import { and, desc, eq, sql } from "drizzle-orm"
import { readEpoch } from "../../plumbing/database/epoch"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { Refusal } from "../../plumbing/http/refusal"
import { currentSubjectId } from "../classes/lookups"
import type { LessonRow } from "./log"
import { handovers } from "./tables"

const REASONS: Record<SaveRefusal, string> = {
	not_your_lesson: "This lesson belongs to another teacher.",
	lesson_cancelled: "This lesson is cancelled.",
	log_locked: "The quarter has ended, so this log is locked.",
	grade_when_absent: "An absent student cannot have a grade.",
	lesson_not_begun: "A lesson on a later date takes only a topic and homework.",
	subject_changed: "This lesson is now another subject, so it takes no marks for the former one.",
}

const lastHandover = prepared((db) =>
	db
		.select()
		.from(handovers)
		.where(
			and(
				eq(handovers.lessonNo, sql.placeholder("lessonNo")),
				eq(handovers.teacherId, sql.placeholder("teacherId")),
			),
		)
		.orderBy(desc(sql`rowid`))
		.prepare(),
)

export function refuseSave(code: SaveRefusal): Refusal {
	return new Refusal(code === "not_your_lesson" ? 403 : 422, code, REASONS[code])
}

/** What a save may do to the log. One that breaks a rule is refused whole. */
export function acceptSave(
	db: Db,
	teacherId: string,
	save: LogSave,
	{ lesson, quarters, now }: { lesson: LessonRow; quarters: QuarterSpan[]; now: number },
): Exclude<SaveVerdict, { refusal: SaveRefusal }> {
	const isOwnLesson = lesson.teacherId === teacherId
	const subjectId = save.subjectId && currentSubjectId(db, save.subjectId)
	const verdict = judgeSave(
		{ ...save, subjectId },
		{
			lesson,
			isOwnLesson,
			handover: isOwnLesson ? undefined : lastHandover(db).get({ lessonNo: lesson.no, teacherId }),
			quarters,
			restore: readEpoch(db),
			now,
		},
	)
	if (verdict.refusal) throw refuseSave(verdict.refusal)
	return verdict
}
