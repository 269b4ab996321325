import {
	EMPTY_LOG,
	heldIn,
	isLogComplete,
	isTouched,
	LOG_TEXTS,
	logLocksAt,
	mergeLog,
	STAMP_OF,
	type Log,
	type LogSave,
	type LogUpdate,
	type SavedLog,
} from "@school-diary/core"
import type { School, Viewer } from "../../plumbing/context"
import { Refusal } from "../../plumbing/http/refusal"
import { listQuarters } from "../classes/calendar"
import { withConflicts } from "./conflicts"
import { lowerFutureStamps } from "./futureStamps"
import { findLesson, readLog, readRoster, withRoster, type Seat } from "./log"
import { saveSetAsidePlan } from "./plans"
import { acceptSave } from "./saveRules"
import { earlierSaves, recordSave, type SaveRow } from "./saves"
import { entryChanges, storeLog } from "./storeLog"
import { touchSave } from "./touches"

function narrowTo(roster: Seat[], { edits, roster: listed }: LogUpdate): LogUpdate {
	const ids = new Set<string | undefined>([undefined, ...roster.map((seat) => seat.studentId)])
	return {
		edits: edits.filter((edit) => ids.has(edit.studentId)),
		roster: listed.filter((id) => ids.has(id)),
	}
}

/** Students who are off the roster, and fillers that found their place taken. */
function leftOutOf({ edits, roster: listed }: LogUpdate, roster: Seat[], merged: Log): SaveRow["leftOut"] {
	const named = new Set(listed)
	for (const { studentId } of edits) if (studentId) named.add(studentId)
	for (const seat of roster) named.delete(seat.studentId)
	const refused = edits.filter(
		(edit) => !isTouched(edit.editedAt) && heldIn(merged, edit).editedAt !== edit.editedAt,
	)
	const leftOut = [...new Set([...named, ...refused.flatMap((edit) => edit.studentId ?? [])])]
	const leftOutTexts = LOG_TEXTS.filter((text) => refused.some((edit) => edit.field === text))
	return leftOut.length + leftOutTexts.length > 0 ? { leftOut, leftOutTexts } : null
}

/** Applies one save of a lesson's log, once. Call it inside `school.write`. */
export function saveLog(school: School, viewer: Viewer, lessonId: string, save: LogSave): SavedLog {
	const { db } = school
	const arrivedAt = school.clock()
	lowerFutureStamps(db, arrivedAt)
	const lesson = findLesson(db, lessonId)
	const quarters = listQuarters(db)
	const held = readLog(db, lesson)
	const roster = readRoster(db, lesson, held)
	const isHandedOver = lesson.teacherId !== viewer.id
	const sender = { lessonNo: lesson.no, clientId: save.clientId, deviceId: viewer.deviceId }
	const { repeated, ofOtherDevices } = earlierSaves(db, sender, viewer.id)

	function reply(log: Log, leftOut: SaveRow["leftOut"]): SavedLog {
		const outcome = { isHandedOver, leftOut: [], leftOutTexts: [], ...leftOut }
		if (isHandedOver) return { ...EMPTY_LOG, epoch: log.epoch, roster: [], otherDeviceVersion: 0, ...outcome }
		const otherDeviceVersion = Math.max(
			0,
			...ofOtherDevices.flatMap((other) => (other.deviceId === viewer.deviceId ? [] : other.version)),
		)
		return { ...withRoster(log, roster), otherDeviceVersion, ...outcome }
	}
	function record(version: number, leftOut: SaveRow["leftOut"]): number {
		return recordSave(db, {
			...sender,
			arrivedAt,
			version,
			isFromFormerTeacher: isHandedOver,
			isAfterLock: arrivedAt >= logLocksAt(quarters, lesson.date),
			isResent: !!save.isResent,
			leftOut,
		})
	}

	if (repeated) return reply(held, repeated.leftOut)
	const accepted = acceptSave(db, viewer.id, save, { lesson, quarters, now: arrivedAt })
	if (accepted.subjectId !== lesson.subjectId) {
		saveSetAsidePlan(db, lesson, accepted.subjectId, accepted.update)
		record(0, null)
		return reply(held, null)
	}
	if (!isHandedOver && save.baseVersion !== held.version)
		throw new Refusal(409, "stale_log", "The log has changed since this version.", {
			log: withRoster(held, roster),
		})

	const update = narrowTo(roster, accepted.update)
	const merged = mergeLog(held, update)
	const leftOut = leftOutOf(accepted.update, roster, merged)
	const conflicts = withConflicts(
		db,
		lesson,
		{ held, edits: update.edits, merged },
		{ deviceId: viewer.deviceId, isResent: !!save.isResent },
		ofOtherDevices,
	)
	const changes = entryChanges(held, merged, roster)
	const logStatus = isLogComplete(
		merged,
		roster.map((seat) => seat.studentId),
	)
		? "complete"
		: "incomplete"

	const isSame =
		changes.length === 0 &&
		conflicts.at(-1) === held.conflicts.at(-1) &&
		lesson.logStatus === logStatus &&
		LOG_TEXTS.every((text) => merged[text] === held[text] && merged[STAMP_OF[text]] === held[STAMP_OF[text]])
	const log = isSame ? held : { ...merged, conflicts, version: held.version + 1 }
	const saveNo = record(isSame ? 0 : log.version, leftOut)
	if (!isSame)
		touchSave(school, lesson, storeLog(db, lesson, { log, logStatus, changes, saveNo }), {
			log,
			changes,
			roster,
			quarters,
		})
	return reply(log, leftOut)
}
