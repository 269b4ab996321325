import { isDeepStrictEqual } from "node:util"
import { addDays, groupBy } from "@school-diary/core"
import { and, between, eq, sql } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touch, touchEverything, touchKind } from "../../../plumbing/sync/changes"
import { staysOf, type Stay } from "../../classes/enrolments"
import { findClass } from "../../classes/lookups"
import { enrolments } from "../../classes/tables"
import { keepOnRosters, offRosterLessonsOf } from "../../lessons/offRoster"
import { entries, lessons } from "../../lessons/tables"
import { touchLog, touchStandings } from "../../lessons/touches"
import { touchThreadsWith } from "../../messages/threads"
import type { UserRow } from "../../users/users"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import { earliest, latest, type ImportContext } from "./context"
import { loadPerson, setLastDay, type HashOf } from "./people"

const deleteStays = prepared((db) =>
	db
		.delete(enrolments)
		.where(eq(enrolments.studentId, sql.placeholder("studentId")))
		.prepare(),
)
const insertStay = prepared((db) =>
	db
		.insert(enrolments)
		.values(placeholders("studentId", "classGroupId", "groups", "from", "until"))
		.prepare(),
)

function wasMarkedBefore({ db }: ImportContext, student: UserRow, stay: Stay, date: string): boolean {
	const marked = db
		.select({ no: lessons.no })
		.from(lessons)
		.innerJoin(entries, and(eq(entries.lessonNo, lessons.no), eq(entries.studentNo, student.no)))
		.where(
			and(eq(lessons.classGroupId, stay.classGroupId), between(lessons.date, stay.from, addDays(date, -1))),
		)
	return marked.get() !== undefined
}

/** The student's stays once a row is applied. `nextFrom` is where the student's next row begins. */
function placeStudent(
	context: ImportContext,
	student: UserRow,
	stays: Stay[],
	row: Row<"students">,
	nextFrom?: string | null,
): Stay[] {
	const { directory, tomorrow } = context
	const year = row.until && !row.from ? directory.yearUntil(row.until) : directory.yearFrom(row.from)
	const { id: classGroupId, name: className } = directory.classNamed(row.class, year)
	const ofYear = stays.filter((stay) => stay.year === year)

	// A row that only repeats a stay, as the same sheet does when loaded again, starts no new one.
	const spokenOf = row.from ?? earliest(tomorrow, row.until, nextFrom && addDays(nextFrom, -1))
	const then = ofYear.findLast((stay) => stay.from <= spokenOf) ?? ofYear[0]
	const groups = row.groups === undefined ? (then?.groups ?? []) : (row.groups ?? [])
	const candidates = row.from
		? [then].filter((stay) => (stay?.until ?? spokenOf) >= spokenOf)
		: [then, ofYear.at(-1)]
	const repeated = candidates.find(
		(stay) => stay?.classGroupId === classGroupId && isDeepStrictEqual(stay.groups, groups),
	)

	let from =
		repeated?.from ?? row.from ?? (then ? latest(tomorrow, directory.startOf(year)) : directory.startOf(year))
	// A day of joining can be corrected, as long as no mark is left before it.
	if (
		row.from &&
		repeated &&
		repeated === ofYear[0] &&
		!wasMarkedBefore(context, student, repeated, row.from)
	)
		from = row.from
	const until = row.until === undefined ? (repeated?.until ?? null) : row.until
	if (until !== null && until < from)
		throw new BadValue(`The student would leave ${className} before joining it, on ${from}.`, "until")

	return [
		...stays.filter((stay) => stay !== repeated && stay.from !== from),
		{ studentId: student.id, classGroupId, className, year, groups, from, until },
	]
		.sort((one, other) => one.from.localeCompare(other.from))
		.map((stay, index, all) => {
			const next = all[index + 1]
			return next ? { ...stay, until: earliest(addDays(next.from, -1), stay.until) } : stay
		})
}

/** The views outside the student's classes that show their name. */
function touchMentions(db: Db, student: UserRow): void {
	touchThreadsWith(db, student.id)
	for (const lesson of offRosterLessonsOf(db, student.no)) touchLog(db, lesson)
}

/** Returns the classes whose members changed. */
export function loadStudents(context: ImportContext, rows: Row<"students">[], hashOf: HashOf): Set<string> {
	const { db, problems } = context
	const changedClassIds = new Set<string>()

	for (const own of groupBy(rows, (row) => row.username).values()) {
		const [first] = own.sort((one, other) => (one.from ?? "").localeCompare(other.from ?? ""))
		problems.attempt(first.place, () => {
			const { user, wasRenamed } = loadPerson(context, "student", first, hashOf)
			const held = staysOf(db, user.id)
			let stays = held
			problems.each(own, (row) => {
				if (row.name !== first.name)
					throw new BadValue(
						`Row ${first.place.row} gives the username "${row.username}" to ${first.name}.`,
						"name",
					)
				stays = placeStudent(context, user, stays, row, own[own.indexOf(row) + 1]?.from)
			})

			const hasMoved = !isDeepStrictEqual(held, stays)
			if (hasMoved || wasRenamed)
				for (const stay of [...held, ...stays]) changedClassIds.add(stay.classGroupId)
			if (wasRenamed) touchMentions(db, user)
			if (!hasMoved) return
			context.count("enrolments", held.length === 0 ? "added" : "changed")
			deleteStays(db).run({ studentId: user.id })
			for (const stay of stays) insertStay(db).run({ ...stay, groups: JSON.stringify(stay.groups) })
			context.bookings.addMove(user.id, first.place, held, stays)
			keepOnRosters(db, user.no, held, stays)
			setLastDay(context, user, stays.at(-1)?.until ?? null)
			touchEverything(db, `user:${user.id}`)
		})
	}

	for (const id of changedClassIds) {
		touch(db, `staff:${id}`, "enrolments", id)
		touchStandings(db, id)
		touchKind(db, `staff:${id}`, "gradebook")
		const { homeroomId } = findClass(db, id)
		if (homeroomId) touchEverything(db, `user:${homeroomId}`)
	}
	return changedClassIds
}
