import { closedReason, weekdayOf } from "@school-diary/core"
import { and, eq, isNotNull, or } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { readCalendar } from "../../classes/calendar"
import { bells, classGroups, daysOff, enrolments, quarters, subjects } from "../../classes/tables"
import { finals } from "../../grades/tables"
import type { LessonRow } from "../../lessons/log"
import { lessons } from "../../lessons/tables"
import { invoices } from "../../tuition/tables"
import { users } from "../../users/tables"
import { timetableOn, timetablesOf } from "../load/timetables"
import { termCell, type Value } from "../spreadsheet"
import { nameplates } from "../tables"
import { cellWords } from "../texts/exports"
import type { Records } from "./records"

const WEEKDAYS = (["monday", "tuesday", "wednesday", "thursday", "friday", "saturday"] as const).map((day) =>
	cellWords[day](),
)
const inOrder = new Intl.Collator("ru", { numeric: true }).compare

function yesIf(condition: boolean): Value {
	return condition ? cellWords.yes() : null
}

function namer(rows: { id: string; name: string }[]): (id: string | null) => string | null {
	const names = new Map<string | null, string>(rows.map(({ id, name }) => [id, name]))
	return (id) => names.get(id) ?? null
}

/** A class's covered and cancelled lessons, as far as the sheets plan them: no row could name the others in a new school. */
function substitutedLessons(db: Db, classGroupId: string): LessonRow[] {
	const calendar = readCalendar(db)
	const timetables = timetablesOf(db, classGroupId)
	const isChanged = or(isNotNull(lessons.plannedTeacherId), isNotNull(lessons.cancelledAt))
	return db
		.select()
		.from(lessons)
		.where(
			and(
				eq(lessons.classGroupId, classGroupId),
				eq(lessons.retired, false),
				eq(lessons.addedInFreePeriod, false),
				isChanged,
			),
		)
		.orderBy(lessons.date, lessons.period, lessons.group)
		.all()
		.filter(
			({ date, period, group, plannedSubjectId, subjectId }) =>
				!closedReason(calendar, date, classGroupId) &&
				timetableOn(timetables, date).some(
					(slot) =>
						slot.weekday === weekdayOf(date) &&
						slot.period === period &&
						slot.group === group &&
						slot.subjectId === (plannedSubjectId ?? subjectId),
				),
		)
}

/** All that the office has loaded, as it now stands. Every row has its year or date, so none depends on the day of its import. */
export function schoolRecords(db: Db): Records {
	const classes = db
		.select()
		.from(classGroups)
		.all()
		.sort((one, other) => one.year - other.year || inOrder(one.name, other.name))
	const classOf = namer(classes)
	const usernameOf = namer(db.select({ id: users.id, name: users.username }).from(users).all())
	const subjectOf = namer(db.select().from(subjects).all())
	const person = { username: users.username, name: users.displayName, locale: users.locale }

	return {
		school: db.select({ schoolName: nameplates.name, address: nameplates.address }).from(nameplates).all(),
		terms: db
			.select()
			.from(quarters)
			.orderBy(quarters.start)
			.all()
			.map((quarter) => ({ ...quarter, term: termCell(quarter.term) })),
		bells: db.select().from(bells).orderBy(bells.from, bells.shift, bells.period).all(),
		teachers: db
			.select({ ...person, until: users.activeUntil })
			.from(users)
			.where(eq(users.role, "teacher"))
			.orderBy(users.displayName, users.username)
			.all(),
		classes: classes.map(({ year, name, shift, homeroomId }) => ({
			year,
			class: name,
			shift,
			homeroom: usernameOf(homeroomId),
		})),
		"days-off": db
			.select()
			.from(daysOff)
			.orderBy(daysOff.date)
			.all()
			.map(({ date, classGroupId }) => ({ date, class: classOf(classGroupId) })),
		students: classes.flatMap(({ id, name }) =>
			db
				.select({ ...person, groups: enrolments.groups, from: enrolments.from, until: enrolments.until })
				.from(enrolments)
				.innerJoin(users, eq(users.id, enrolments.studentId))
				.where(eq(enrolments.classGroupId, id))
				.orderBy(users.displayName, users.username, enrolments.from)
				.all()
				.map((stay) => ({ ...stay, class: name, groups: stay.groups.join(" ") })),
		),
		timetable: classes.flatMap(({ id, name }) =>
			[...timetablesOf(db, id).values()]
				.flatMap((slots) => slots.toSorted((one, other) => one.weekday - other.weekday))
				.map((slot) => ({
					...slot,
					class: name,
					weekday: WEEKDAYS[slot.weekday - 1],
					subject: subjectOf(slot.subjectId),
					teacher: usernameOf(slot.teacherId),
				})),
		),
		substitutions: classes
			.flatMap(({ id }) => substitutedLessons(db, id))
			.sort((one, other) => one.date.localeCompare(other.date))
			.map(({ date, period, group, teacherId, subjectId, room, ...lesson }) => ({
				date,
				class: classOf(lesson.classGroupId),
				period,
				group,
				teacher: teacherId === (lesson.plannedTeacherId ?? teacherId) ? null : usernameOf(teacherId),
				subject: subjectId === (lesson.plannedSubjectId ?? subjectId) ? null : subjectOf(subjectId),
				room: room === (lesson.plannedRoom ?? room) ? null : room,
				cancelled: yesIf(lesson.cancelledAt !== null),
			})),
		finals: db
			.select({
				year: finals.year,
				term: finals.term,
				username: users.username,
				subject: subjects.name,
				grade: finals.grade,
			})
			.from(finals)
			.innerJoin(users, eq(users.id, finals.studentId))
			.innerJoin(subjects, eq(subjects.id, finals.subjectId))
			.orderBy(finals.year, finals.term, users.username, subjects.name)
			.all()
			.map((final) => ({ ...final, term: termCell(final.term) })),
		invoices: db
			.select()
			.from(invoices)
			.orderBy(invoices.dueDate, invoices.number)
			.all()
			.map(({ number, title, ...invoice }) => ({
				number,
				username: usernameOf(invoice.studentId),
				title,
				amount: invoice.amountTiyin / 100,
				due: invoice.dueDate,
				withdrawn: yesIf(invoice.withdrawn),
				settled: invoice.settledOn,
			})),
		renames: [],
	}
}
