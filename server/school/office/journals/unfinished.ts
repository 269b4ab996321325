import {
	groupBy,
	needsCompleting,
	quarterOn,
	schoolDate,
	type Lesson,
	type QuarterSpan,
} from "@school-diary/core"
import { and, between, count, eq, isNull, sql } from "drizzle-orm"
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

export interface BacklogTally {
	teacher: UserRow
	earliest: string
	count: number
	beforeToday: number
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
const TALLY = {
	teacherId: lessons.teacherId,
	date: sql<string>`min(${lessons.date})`,
	start: lessons.start,
	end: lessons.end,
	count: count(),
}
const IS_INCOMPLETE = and(
	eq(classGroups.year, sql.placeholder("year")),
	eq(lessons.classGroupId, classGroups.id),
	between(lessons.date, sql.placeholder("start"), sql.placeholder("today")),
	eq(lessons.logStatus, "incomplete"),
	isNull(lessons.cancelledAt),
)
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
					IS_INCOMPLETE,
					sql`${lessons.teacherId} = coalesce(${sql.placeholder("teacherId")}, ${lessons.teacherId})`,
				),
			)
			.orderBy(lessons.date, lessons.start)
			.prepare(),
	),
)
/** A teacher's earlier days make one row, since they are all due or all locked. Each of today's bells has its own. */
const tallied = prepared((db) =>
	db
		.select(TALLY)
		.from(classGroups)
		.crossJoin(lessons)
		.where(IS_INCOMPLETE)
		.groupBy(sql`iif(${lessons.date} = ${sql.placeholder("today")}, ${lessons.start}, '')`, lessons.teacherId)
		.orderBy(TALLY.date)
		.prepare(),
)

/** Of the running quarter's rows, those that their teacher should have completed by now. */
function due<Row extends Pick<Lesson, "date" | "start" | "end">>(
	{ db, clock }: School,
	read: (asked: QuarterSpan & { today: string }) => Row[],
): Row[] {
	const now = clock()
	const [today, quarters] = [schoolDate(now), listQuarters(db)]
	const quarter = quarterOn(quarters, today)
	if (!quarter) return []
	return read({ ...quarter, today }).filter((row) =>
		needsCompleting({ ...row, logStatus: "incomplete", cancelled: false }, quarters, now),
	)
}

/** How long each teacher's "Journals to complete" is, the longest first. */
export function unfinishedTallies(school: School): BacklogTally[] {
	const today = schoolDate(school.clock())
	const sumOf = (rows: { count: number }[]): number => rows.reduce((sum, row) => sum + row.count, 0)
	const tallies = due(school, (asked) => tallied(school.db).all({ ...asked }))
	return [...groupBy(tallies, (row) => row.teacherId)]
		.map(([teacherId, rows]) => ({
			teacher: findUser(school.db, teacherId),
			earliest: rows[0].date,
			count: sumOf(rows),
			beforeToday: sumOf(rows.filter(({ date }) => date < today)),
		}))
		.sort((one, other) => other.count - one.count)
}

/** One teacher's "Journals to complete", or else each one's. */
export function unfinishedLogs(school: School, teacherId: string | null = null): TeacherBacklog[] {
	const all = due(school, (asked) => incomplete(school.db)({ ...asked, teacherId }))
	return [...groupBy(all, (log) => log.teacherId)].map(([id, logs]) => ({
		teacher: findUser(school.db, id),
		logs,
	}))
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
