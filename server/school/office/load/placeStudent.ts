import { isDeepStrictEqual } from "node:util"
import { addDays } from "@school-diary/core"
import { and, between, eq } from "drizzle-orm"
import type { Stay } from "../../classes/enrolments"
import { entries, lessons } from "../../lessons/tables"
import { fullTitle, type UserRow } from "../../users/users"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import { say } from "../texts/placement"
import { earliest, latest, type ImportContext } from "./context"
import { doubtYearOf, type RowYears } from "./years"

/** `nextFrom` is where the student's next row begins. */
type StudentRow = Row<"students"> & { nextFrom?: string | null }

/** A student's stays once a row is applied, with the stay that the row spoke of, before and after. */
export interface Placement {
	stays: Stay[]
	old: Stay | undefined
	now: Stay
}

/** The stay that a row is about: the one in force on its date or, with none, tomorrow. */
function stayInForce({ tomorrow }: ImportContext, ofYear: Stay[], row: StudentRow): Stay | undefined {
	const date = row.from ?? earliest(tomorrow, row.until, row.nextFrom && addDays(row.nextFrom, -1))
	return ofYear.findLast((stay) => stay.from <= date) ?? ofYear[0]
}

function reaches({ until, nextFrom }: StudentRow, stay: Stay): boolean {
	return (!until || stay.from <= until) && (!nextFrom || stay.from < nextFrom)
}

/** The stays of its year that a row may merely repeat, or give other dates: the one in force, and a move that is yet to come. */
export function repeatable(context: ImportContext, ofYear: Stay[], row: StudentRow): Stay[] {
	const { from } = row
	const inForce = stayInForce(context, ofYear, row)
	const coming = from ? ofYear.find((stay) => stay.from > from) : ofYear.at(-1)
	return [inForce, coming]
		.filter((stay) => stay !== undefined)
		.filter((stay) => !from || ((stay.until ?? from) >= from && reaches(row, stay)))
}

/** A student who was left out of the new year leaves from the class that they were last in. */
export function yearOfStudentRow(years: RowYears, stays: Stay[], row: StudentRow): number {
	const [year, last] = [years.ofRow(row), stays.at(-1)]
	return row.until && !row.from && last?.className === row.class ? Math.min(year, last.year) : year
}

/** A row that repeats a stay corrects its first day, unless the student is in its logs before the new one. */
function correctedFirstDay(
	{ db, problems }: ImportContext,
	student: UserRow,
	stay: Stay,
	date: string,
): string {
	if (date <= stay.from) return date
	const marked = db
		.select({ no: lessons.no })
		.from(lessons)
		.innerJoin(entries, and(eq(entries.lessonNo, lessons.no), eq(entries.studentNo, student.no)))
		.where(
			and(eq(lessons.classGroupId, stay.classGroupId), between(lessons.date, stay.from, addDays(date, -1))),
		)
	if (!marked.get()) return date
	problems.note(
		say.firstDayKept({ person: fullTitle(student), className: stay.className, from: stay.from, date }),
	)
	return stay.from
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

/** A leaver gives up the stays that would follow their last day, such as their place in next year's class. */
function staysUntil(
	context: ImportContext,
	student: UserRow,
	stays: Stay[],
	row: StudentRow,
	until: string,
): Stay[] {
	for (const { className, from } of stays.filter((stay) => stay.from > until)) {
		const loss = say.losesLaterPlace({ person: fullTitle(student), until, className, from })
		context.needsConfirming(row.place, loss, "until")
	}
	return stays.filter((stay) => stay.from <= until)
}

export function placeStudent(
	context: ImportContext,
	years: RowYears,
	student: UserRow,
	held: Stay[],
	row: StudentRow,
): Placement {
	const { directory, tomorrow } = context
	const year = yearOfStudentRow(years, held, row)
	const { id: classGroupId, name: className } = directory.classNamed(row.class, year)
	const { start, end } = directory.schoolYear(year)
	const ofYear = held.filter((stay) => stay.year === year)
	const inForce = stayInForce(context, ofYear, row)
	const groups = row.groups === undefined ? (inForce?.groups ?? []) : (row.groups ?? [])
	const repeated = repeatable(context, ofYear, row).find(
		(stay) => stay.classGroupId === classGroupId && isDeepStrictEqual(stay.groups, groups),
	)
	const old = repeated ?? inForce

	const from = repeated
		? correctedFirstDay(context, student, repeated, row.from ?? repeated.from)
		: (row.from ?? (inForce ? latest(tomorrow, start) : start))
	// A sheet with no such column does not take back a last day that is yet to come.
	const standingUntil = old?.until && old.until >= from ? old.until : null
	const until = row.until === undefined ? standingUntil : row.until
	if (until !== null && until < from)
		throw new BadValue(say.leavesBeforeJoining({ className, from }), "until")
	if (from !== repeated?.from)
		years.checkFirstDay(row, year, from, { isJoining: ofYear.every((stay) => stay.from > end) })

	const isReplaced = (stay: Stay): boolean =>
		stay === repeated ||
		stay.from === from ||
		(stay === inForce && stay.from > from && reaches(row, stay)) ||
		(stay.year < year && directory.awaitsNextYear(stay))
	// When a move is put off, the stay before it runs on.
	const eve = repeated && repeated.from < from && addDays(repeated.from, -1)
	let others = held
		.filter((stay) => !isReplaced(stay))
		.map((stay) => (stay.until === eve ? { ...stay, until: null } : stay))
	if (until && until !== old?.until && !row.nextFrom) {
		if (until > end) doubtYearOf(context, row, "until")
		others = staysUntil(context, student, others, row, until)
	}
	const placed = { studentId: student.id, classGroupId, className, year, groups, from, until }
	const stays = withoutOverlaps([...others, placed])
	return { stays, old, now: stays.find((stay) => stay.from === from) ?? placed }
}
