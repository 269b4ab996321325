import {
	absencesIn,
	attends,
	classLessonSchema,
	quarterOn,
	rosterOf,
	type ClassDay,
	type ClassLesson,
	type Lesson,
	type Mark,
} from "@school-diary/core"
import { and, eq, ne, sql } from "drizzle-orm"
import type { Db } from "../../plumbing/database/open"
import { prepared } from "../../plumbing/database/prepared"
import { fromJson } from "../../plumbing/http/json"
import type { ReadContext } from "../../plumbing/sync/source"
import { membersOf, type ClassMember } from "../classes/enrolments"
import { readClassDay } from "./diary"
import { readStudentDay } from "./studentDay"
import { entries, lessons } from "./tables"

const marksIn = prepared((db) =>
	db
		.select({
			studentNo: entries.studentNo,
			attendance: entries.attendance,
			isOffRoster: entries.isOffRoster,
		})
		.from(lessons)
		.innerJoin(entries, eq(entries.lessonNo, lessons.no))
		.where(eq(lessons.id, sql.placeholder("id")))
		.prepare(),
)
const keptInOtherClasses = prepared((db) =>
	db
		.select({ studentNo: entries.studentNo })
		.from(entries)
		.innerJoin(lessons, eq(entries.lessonNo, lessons.no))
		.where(
			and(
				sql`${entries.isOffRoster}`,
				sql`${entries.studentNo} in (select value from json_each(${sql.placeholder("studentNos")}))`,
				eq(entries.date, sql.placeholder("date")),
				ne(lessons.classGroupId, sql.placeholder("classGroupId")),
			),
		)
		.prepare(),
)

function absenteesAmong(
	marks: { studentId: string; attendance: Mark["attendance"] }[],
): ClassDay["elsewhere"] {
	const idsOf = (state: Mark["attendance"]): string[] =>
		marks.flatMap(({ studentId, attendance }) => (attendance === state ? studentId : []))
	return { absent: idsOf("absent"), late: idsOf("late") }
}

function readRoll(db: Db, lesson: Lesson, members: ClassMember[]): ClassLesson["roll"] {
	const marks = lesson.cancelled || lesson.logVersion === 0 ? [] : marksIn(db).all({ id: lesson.id })
	if (marks.length === 0) return null
	const standing = marks.flatMap(({ studentNo, attendance, isOffRoster }) => {
		const member = members.find((one) => one.studentNo === studentNo && (isOffRoster || attends(one, lesson)))
		return member ? { studentId: member.studentId, attendance } : []
	})
	const marked = new Set(standing.map(({ studentId }) => studentId))
	const notMarked = rosterOf(members, lesson).flatMap(({ studentId }) =>
		marked.has(studentId) ? [] : studentId,
	)
	return { ...absenteesAmong(standing), notMarked }
}

/** Absences follow a student into a new class, so these come from the diaries of those who were in another that day. */
function readElsewhere(
	{ db, quarters }: ReadContext,
	classGroupId: string,
	date: string,
	members: ClassMember[],
): ClassDay["elsewhere"] {
	const end = quarterOn(quarters, date)?.end ?? date
	const toCome = members.filter(({ from, until }) => from <= end && (until === null || date <= until))
	const studentNos = JSON.stringify(toCome.map(({ studentNo }) => studentNo))
	const kept = keptInOtherClasses(db).all({ classGroupId, date, studentNos })
	const movers = toCome.filter(
		({ from, studentNo }) => date < from || kept.some((one) => one.studentNo === studentNo),
	)
	return absenteesAmong(
		[...new Map(movers.map((one) => [one.studentId, one.studentNo]))].flatMap(([id, no]) => {
			const own = fromJson(readStudentDay(db, { id, no }, date)).lessons
			const missed = absencesIn([{ lessons: own.filter((lesson) => lesson.classGroupId !== classGroupId) }])
			return missed.lessons.map(({ attendance }) => ({ studentId: id, attendance }))
		}),
	)
}

/** A class's lessons on a date, and who missed them. */
export function readHomeroomDay(context: ReadContext, classGroupId: string, date: string): ClassDay {
	const { db } = context
	const members = membersOf(db, classGroupId)
	return {
		lessons: readClassDay(db, classGroupId, date).map((lesson) =>
			classLessonSchema.parse({ ...lesson, roll: readRoll(db, lesson, members) }),
		),
		elsewhere: readElsewhere(context, classGroupId, date, members),
	}
}
