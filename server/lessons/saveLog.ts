import { isLogComplete, LOG_TEXTS, mergeLog, type Log, type LogSave, type SavedLog } from "@school-diary/core"
import type { Viewer } from "../accounts/sessions"
import type { School } from "../context"
import { Refusal } from "../http/refusal"
import { findSubject } from "../school/lookups"
import { announceSave } from "./announce"
import { findLesson, readLog, readRoster, withRoster } from "./log"
import { acceptSave } from "./saveRules"
import { earlierSaves, recordSave, storeEntries, storeLogHead, type EntryChange } from "./storeLog"

/** Applies one save of a lesson's log, once. Call it inside `school.write`. */
export function saveLog(school: School, viewer: Viewer, lessonId: string, save: LogSave): SavedLog {
	const { db } = school
	const arrivedAt = school.clock()
	const lesson = findLesson(db, lessonId)
	const roster = readRoster(db, lesson)
	const members = new Map(roster.map((member) => [member.studentId, member]))
	const leftOut = save.entries.map((entry) => entry.studentId).filter((id) => !members.has(id))
	const held = readLog(db, lesson)
	const { clientId } = save
	const { wasApplied, otherDeviceVersion } = earlierSaves(db, lesson.no, viewer, clientId)
	const reply = (log: Log): SavedLog => ({ ...withRoster(log, roster), leftOut, otherDeviceVersion })
	if (wasApplied) return reply(held)

	const { edits, subjectId } = acceptSave(db, viewer.id, lesson, save, arrivedAt)
	if (save.baseVersion !== held.version) {
		throw new Refusal(409, "stale_log", "The log has changed since this version.", {
			log: withRoster(held, roster),
		})
	}

	const merged = mergeLog(held, {
		...edits,
		entries: edits.entries.filter((entry) => members.has(entry.studentId)),
	})
	const heldEntries = new Map(held.entries.map((entry) => [entry.studentId, entry]))
	const changes = merged.entries.flatMap((after): EntryChange[] => {
		const before = heldEntries.get(after.studentId)
		const member = members.get(after.studentId)
		return member && after !== before ? [{ member, before, after }] : []
	})
	const logStatus = isLogComplete(merged, [...members.keys()]) ? "complete" : "incomplete"

	const isSame =
		changes.length === 0 &&
		lesson.cancelledAt === null &&
		lesson.logStatus === logStatus &&
		LOG_TEXTS.every(
			(text) => merged[text] === held[text] && merged[`${text}EditedAt`] === held[`${text}EditedAt`],
		)
	const version = isSame ? 0 : held.version + 1
	const saveNo = recordSave(db, {
		lessonNo: lesson.no,
		clientId,
		deviceId: viewer.deviceId,
		arrivedAt,
		version,
	})
	if (isSame) return reply(held)

	const log = { ...merged, version }
	const subject = findSubject(db, subjectId)
	storeLogHead(db, lesson, log, logStatus)
	storeEntries(db, lesson, subject.no, saveNo, changes)
	announceSave(school, { lesson, subjectName: subject.name, log, changes })
	return reply(log)
}
