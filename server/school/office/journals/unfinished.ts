import { groupBy, needsCompleting, quarterOn, schoolDate, type Lesson } from "@school-diary/core"
import { and, between, eq, isNull, sql } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import { flatRows } from "../../../plumbing/database/flatRows"
import { prepared } from "../../../plumbing/database/prepared"
import { listQuarters } from "../../classes/calendar"
import { classGroups, subjects } from "../../classes/tables"
import { entries, lessons } from "../../lessons/tables"
import { findUser, type UserRow } from "../../users/users"
import type { Phrase } from "../phrases"
import type { Grid } from "../spreadsheet"
import { lackWords } from "../texts/journals"

export type UnfinishedLog = Pick<
	Lesson,
	"teacherId" | "className" | "group" | "subjectName" | "date" | "period" | "start" | "end" | "topic"
> & { isTaught: number }

export interface TeacherBacklog {
	teacher: UserRow
	/** Earliest first. */
	logs: [UnfinishedLog, ...UnfinishedLog[]]
}

const LOG = {
	teacherId: lessons.teacherId,
	className: classGroups.name,
	group: lessons.group,
	subjectName: subjects.name,
	date: lessons.date,
	period: lessons.period,
	start: lessons.start,
	end: lessons.end,
	topic: lessons.topic,
	isTaught: sql<number>`${lessons.version} and exists (select 1 from ${entries} where ${entries.lessonNo} = ${lessons.no})`,
}
const incomplete = prepared((db) =>
	flatRows(
		LOG,
		db
			.select(LOG)
			.from(classGroups)
			.crossJoin(lessons)
			.innerJoin(subjects, eq(subjects.id, lessons.subjectId))
			.where(
				and(
					eq(classGroups.year, sql.placeholder("year")),
					eq(lessons.classGroupId, classGroups.id),
					between(lessons.date, sql.placeholder("start"), sql.placeholder("today")),
					eq(lessons.logStatus, "incomplete"),
					isNull(lessons.cancelledAt),
				),
			)
			.prepare(),
	),
)

/** Each teacher's "Journals to complete", the longest list first. */
export function unfinishedLogs({ db, clock }: School): TeacherBacklog[] {
	const now = clock()
	const [today, quarters] = [schoolDate(now), listQuarters(db)]
	const quarter = quarterOn(quarters, today)
	if (!quarter) return []
	const byBell = groupBy(incomplete(db)({ ...quarter, today }), ({ date, start }) => date + start)
	const due = [...byBell]
		.sort(([one], [other]) => one.localeCompare(other))
		.flatMap(([, logs]) =>
			needsCompleting({ ...logs[0], logStatus: "incomplete", cancelled: false }, quarters, now) ? logs : [],
		)
	return [...groupBy(due, (log) => log.teacherId)]
		.map(([teacherId, logs]) => ({ teacher: findUser(db, teacherId), logs }))
		.sort((one, other) => other.logs.length - one.logs.length)
}

export function whatIsLacking({ isTaught, topic }: UnfinishedLog): Phrase {
	if (topic) return isTaught ? lackWords.someStudents() : lackWords.attendance()
	return isTaught ? lackWords.topic() : lackWords.both()
}

export function unfinishedGrid(school: School): Grid {
	const byName = unfinishedLogs(school).sort((one, other) =>
		one.teacher.displayName.localeCompare(other.teacher.displayName),
	)
	return [
		["teacher", "username", "date", "period", "class", "group", "subject", "missing"],
		...byName.flatMap(({ teacher, logs }) =>
			logs.map((log) => [
				teacher.displayName,
				teacher.username,
				log.date,
				log.period,
				log.className,
				log.group,
				log.subjectName,
				whatIsLacking(log),
			]),
		),
	]
}
