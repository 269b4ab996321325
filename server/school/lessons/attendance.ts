import { attends, rosterOf, type ClassAttendance } from "@school-diary/core"
import type { Db } from "../../plumbing/database/open"
import { membersOf } from "../classes/enrolments"
import { readClassDay } from "./diary"
import { findLesson, readLog } from "./log"

/** A class's attendance on a date, as its lesson logs have it. */
export function readAttendance(
	db: Db,
	{ classGroupId, date }: { classGroupId: string; date: string },
): ClassAttendance {
	const held = readClassDay(db, classGroupId, date)
		.filter((lesson) => !lesson.cancelled)
		.map((lesson) => ({ lesson, entries: readLog(db, findLesson(db, lesson.id)).entries }))
	return {
		students: rosterOf(membersOf(db, classGroupId), { date, group: null }).map((member) => ({
			studentId: member.studentId,
			displayName: member.displayName,
			marks: held
				.filter(({ lesson }) => attends(member, lesson))
				.map(({ lesson, entries }) => ({
					lessonId: lesson.id,
					period: lesson.period,
					subjectName: lesson.subjectName,
					attendance: entries.find((entry) => entry.studentId === member.studentId)?.attendance ?? null,
				})),
		})),
	}
}
