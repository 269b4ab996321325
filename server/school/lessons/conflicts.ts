import { randomUUID } from "node:crypto"
import {
	disagreements,
	heldIn,
	type Conflict,
	type FieldValue,
	type Log,
	type LogEdit,
} from "@school-diary/core"
import { and, eq, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { users } from "../users/tables"
import type { LessonRow } from "./log"
import { savesSinceRestore, type SaveRow } from "./saves"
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
	{ held, edits, merged }: { held: Log; edits: readonly LogEdit[]; merged: Log },
	{ deviceId, isResent }: Pick<SaveRow, "deviceId" | "isResent">,
	ofOtherDevices: SaveRow[],
): Conflict[] {
	// What a phone gives back after a restore may be another device's edit, and displace one that it has just sent.
	const displaceable = isResent ? savesSinceRestore(db, { lessonNo: lesson.no, deviceId }) : []
	const found = ofOtherDevices.length + displaceable.length > 0 ? disagreements(held, edits, merged) : []
	const fresh = found.flatMap(({ kept, lost }): Conflict[] => {
		const saveNo = saveThatWrote(db, lesson, lost)
		const rivals =
			heldIn(held, lost).value === lost.value ? [...ofOtherDevices, ...displaceable] : ofOtherDevices
		const rival = rivals.find((save) => save.no === saveNo)
		if (!rival) return []
		const deviceIds = isResent || rival.isResent ? null : [rival.deviceId, deviceId]
		return [{ id: randomUUID(), deviceIds, kept, lost }]
	})
	return [...(lesson.conflicts ?? []), ...fresh].slice(-CONFLICTS_KEPT)
}
