import { overlaps } from "@school-diary/core"
import { staysOf } from "../../school/classes/enrolments"
import { findSubject } from "../../school/classes/lookups"
import { timetableOn, timetablesOf } from "../../school/office/load/timetables"
import { FIRST_DAY } from "./smallSchool"
import type { Year } from "./year"

export function anyTeacher(year: Year, exceptId?: string) {
	return year.pick(year.present("teacher").filter(({ id }) => id !== exceptId)).username
}

/** Another teacher for these lessons, and mostly one who is free for them. */
export function colleagueFor(year: Year, lessons) {
	const { teacherId } = year.pick(lessons)
	const atOnce = year.lessons.filter(
		(held) =>
			!held.cancelled && lessons.some((lesson) => lesson.date === held.date && overlaps(lesson, held)),
	)
	const suits = ({ id }) =>
		id !== teacherId && (!atOnce.some((held) => held.teacherId === id) || year.dice.chance(30))
	return year.pick(year.present("teacher").filter(suits)).username
}

export function substitute(year: Year, { date, className, period, group }, change: object) {
	return year.load({ substitutions: [{ date, class: className, period, group, ...change }] })
}

/** A student's row for this year, as the office last loaded it, less their last day. */
export function datedStudentRow(year: Year, among = year.present("student")) {
	const { id, username, name } = year.pick(among)
	const stays = staysOf(year.db, id).filter((stay) => stay.year === 2026)
	const { className, groups, from } = year.pick(stays.slice(-1))
	return { username, name, class: className, groups: groups.join(), from }
}

export function studentRow(year: Year, among?) {
	return { ...datedStudentRow(year, among), from: null }
}

/** A class's whole timetable from a date near today, as `rewrite` leaves it. It gets the rows, one of them, and their lessons. */
export function timetableRows(year: Year, rewrite) {
	const { classGroupId, className, date } = year.pickLesson()
	const from = [FIRST_DAY, year.pick([date, year.dateNear()])].sort()[1]
	const rows = timetableOn(timetablesOf(year.db, classGroupId), from).map(
		({ weekday, period, group, room, subjectId, teacherId }) => ({
			weekday,
			period,
			group,
			room,
			subject: findSubject(year.db, subjectId).name,
			teacher: year.person(teacherId).username,
		}),
	)
	return rewrite(
		rows,
		year.pick(rows),
		year.lessons.filter((one) => one.className === className && one.date >= from && !one.retired),
	).map((row) => ({ ...row, class: className, from }))
}

/** A timetable in which one course has gone to another teacher. */
export function handOver(year: Year, teacherAfter) {
	return timetableRows(year, (rows, { subject, group, teacher: former }, lessons) => {
		const teacher = teacherAfter(
			year.world.user(former),
			lessons.filter((one) => one.subjectName === subject && one.group === group),
		)
		return rows.map((row) => (row.subject === subject && row.group === group ? { ...row, teacher } : row))
	})
}
