import { isDeepStrictEqual } from "node:util"
import { addDays } from "@school-diary/core"
import { and, between, eq } from "drizzle-orm"
import type { Stay } from "../../classes/enrolments"
import { entries, lessons } from "../../lessons/tables"
import type { UserRow } from "../../users/users"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import { earliest, latest, type ImportContext } from "./context"

type StudentRow = Row<"students">

/** The stay that a row is about: the one in force on its date or, with none, tomorrow. */
function stayInForce(
	{ tomorrow }: ImportContext,
	ofYear: Stay[],
	row: StudentRow,
	nextFrom?: string | null,
): Stay | undefined {
	const date = row.from ?? earliest(tomorrow, row.until, nextFrom && addDays(nextFrom, -1))
	return ofYear.findLast((stay) => stay.from <= date) ?? ofYear[0]
}

/** The stays that a row may merely repeat. An undated one may also repeat a move that is yet to come. */
function repeatable(ofYear: Stay[], inForce: Stay | undefined, { from }: StudentRow): (Stay | undefined)[] {
	if (!from) return [inForce, ofYear.at(-1)]
	const hasEnded = (inForce?.until ?? from) < from
	return hasEnded ? [] : [inForce]
}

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

/** Each stay ends, at the latest, on the day before the next begins. */
function withoutOverlaps(stays: Stay[]): Stay[] {
	return stays
		.toSorted((one, other) => one.from.localeCompare(other.from))
		.map((stay, index, all) => {
			const next = all[index + 1]
			return next ? { ...stay, until: earliest(addDays(next.from, -1), stay.until) } : stay
		})
}

/** The student's stays once a row is applied. `nextFrom` is where the student's next row begins. */
export function placeStudent(
	context: ImportContext,
	student: UserRow,
	stays: Stay[],
	row: StudentRow,
	nextFrom?: string | null,
): Stay[] {
	const { directory, tomorrow } = context
	const year = row.until && !row.from ? directory.yearUntil(row.until) : directory.yearFrom(row.from)
	const { id: classGroupId, name: className } = directory.classNamed(row.class, year)
	const ofYear = stays.filter((stay) => stay.year === year)
	const inForce = stayInForce(context, ofYear, row, nextFrom)
	const groups = row.groups === undefined ? (inForce?.groups ?? []) : (row.groups ?? [])
	const repeated = repeatable(ofYear, inForce, row).find(
		(stay) => stay?.classGroupId === classGroupId && isDeepStrictEqual(stay.groups, groups),
	)

	function firstDay(): string {
		const isJoining = !inForce
		if (isJoining) return row.from ?? directory.startOf(year)
		const isMoving = !repeated
		if (isMoving) return row.from ?? latest(tomorrow, directory.startOf(year))
		const correctedJoiningDay = repeated === ofYear[0] && row.from
		if (correctedJoiningDay && !wasMarkedBefore(context, student, repeated, correctedJoiningDay))
			return correctedJoiningDay
		// The same sheet, loaded again, starts no new stay.
		return repeated.from
	}
	const from = firstDay()
	const until = row.until === undefined ? (repeated?.until ?? null) : row.until
	if (until !== null && until < from)
		throw new BadValue(`The student would leave ${className} before joining it, on ${from}.`, "until")

	return withoutOverlaps([
		...stays.filter((stay) => stay !== repeated && stay.from !== from),
		{ studentId: student.id, classGroupId, className, year, groups, from, until },
	])
}
