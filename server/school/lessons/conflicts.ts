import { randomUUID } from "node:crypto"
import type { Conflict, Disagreement, FieldValue } from "@school-diary/core"
import { and, eq, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { users } from "../users/tables"
import type { LessonRow } from "./log"
import type { SaveRow } from "./saves"
import { entries } from "./tables"

/** Enough for every field of a full class. The oldest give way. */
const CONFLICTS_KEPT = 150

const writersOfEntry = prepared((db) =>
	db
		.select({
			attendance: entries.attendanceSaveNo,
			grade: entries.gradeSaveNo,
			comment: entries.commentSaveNo,
		})
		.from(entries)
		.innerJoin(users, eq(users.no, entries.studentNo))
		.where(and(eq(entries.lessonNo, sql.placeholder("lessonNo")), eq(users.id, sql.placeholder("studentId"))))
		.prepare(),
)

function saveThatWrote(
	db: Db,
	lesson: LessonRow,
	{ field, studentId }: FieldValue,
): number | null | undefined {
	return studentId === undefined
		? lesson[`${field}SaveNo`]
		: writersOfEntry(db).get({ lessonNo: lesson.no, studentId })?.[field]
}

/** The log's conflicts, with those of a save that is not stored yet. */
export function withConflicts(
	db: Db,
	lesson: LessonRow,
	found: Disagreement[],
	deviceId: string,
	ofOtherDevices: SaveRow[],
): Conflict[] {
	const fresh = found.flatMap((disagreement): Conflict[] => {
		const saveNo = saveThatWrote(db, lesson, disagreement.lost)
		const other = ofOtherDevices.find((save) => save.no === saveNo)
		return other
			? [{ id: randomUUID(), deviceIds: other.isResent ? null : [other.deviceId, deviceId], ...disagreement }]
			: []
	})
	return [...(lesson.conflicts ?? []), ...fresh].slice(-CONFLICTS_KEPT)
}
