import { DAY, type QuarterSpan } from "@school-diary/core"
import { and, between, eq, isNotNull, sql } from "drizzle-orm"
import { LISTED, listIn } from "../../plumbing/database/jsonRows"
import { entries } from "./tables"

export type Span = Pick<QuarterSpan, "start" | "end">

export function weekNumber(date: string): number {
	return Math.floor(Date.parse(date) / (7 * DAY))
}

export const WEEKS = listIn("weeks")

/** Finds a student's grades through their index, in `WEEKS` cross-joined to `entries`. It takes the values of `gradesOf`. */
export const GRADES_OF_STUDENT = and(
	eq(entries.week, LISTED),
	eq(entries.studentNo, sql.placeholder("studentNo")),
	between(entries.date, sql.placeholder("start"), sql.placeholder("end")),
	isNotNull(entries.grade),
)

export function gradesOf(studentNo: number, { start, end }: Span): Record<string, unknown> {
	const first = weekNumber(start)
	const weeks = Array.from({ length: weekNumber(end) - first + 1 }, (_, index) => first + index)
	return { studentNo, start, end, weeks: JSON.stringify(weeks) }
}
