import { addDays, QUARTERS, quarterId, type QuarterSpan } from "@school-diary/core"
import { and, between, eq, sql } from "drizzle-orm"
import { touchEverything } from "../../../plumbing/sync/changes"
import { listQuarters } from "../../classes/calendar"
import { classesOfYear } from "../../classes/lookups"
import { classGroups, quarters } from "../../classes/tables"
import { finals } from "../../grades/tables"
import { lessons } from "../../lessons/tables"
import { BadValue, type Place } from "../problems"
import type { Row } from "../sheets/rows"
import { say } from "../texts/calendar"
import { replanYear } from "./calendar"
import { changeBetween, changedColumns } from "./changedColumns"
import type { PossibleClash } from "./clashes"
import { earliest, type ImportContext } from "./context"
import { Directory } from "./directory"
import { hasEntries } from "./lessonChanges"

type Placed = QuarterSpan & { place: Place }

const SHORTEST_QUARTER_DAYS = 42

/** A year may begin in any month, but a quarter must leave room in it for those before: January's third cannot be that year's. */
function precedesItsYear({ year, term, start }: QuarterSpan): boolean {
	return start < addDays(`${year}-01-01`, QUARTERS.indexOf(term) * SHORTEST_QUARTER_DAYS)
}

/** Takes out a held quarter, puts in a wanted one, or both. */
function replaceQuarter(context: ImportContext, place: Place, old?: QuarterSpan, now?: QuarterSpan): void {
	const { db } = context
	const either = now ?? old
	if (!either) return
	if (old)
		db.delete(quarters)
			.where(and(eq(quarters.year, old.year), eq(quarters.term, old.term)))
			.run()
	if (now) db.insert(quarters).values(now).run()
	context.record({
		what: "quarters",
		change: changeBetween(old, now),
		name: say.quarter(either),
		columns: changedColumns(old, now),
	})
	for (const year of new Set([either.year, old?.year ?? either.year]))
		replanYear(context, year, { from: earliest(either.start, old?.start), placeOf: () => place })
	touchEverything(db, "school")
}

/** Classes and finals that were loaded into a mistyped year follow its last quarter into the right one. */
function moveYear(context: ImportContext, from: number, year: number): void {
	const { db } = context
	if (listQuarters(db).some((quarter) => quarter.year === from)) return
	const taken = classesOfYear(db, year).map(({ name }) => name)
	for (const { id, name } of classesOfYear(db, from)) {
		if (taken.includes(name)) throw new BadValue(say.classInBothYears({ from, year, name }), "year")
		db.update(classGroups).set({ year }).where(eq(classGroups.id, id)).run()
		context.record({ what: "classes", change: "changed", name, columns: { year: [from, year] } })
	}
	db.run(sql`update or ignore ${finals} set year = ${year} where year = ${from}`)
}

function checkOrder(all: QuarterSpan[], changed: Placed[], quarter: Placed): void {
	const id = quarterId(quarter)
	const unfinished = all.find((other) => quarterId(other) < id && other.end >= quarter.start)
	if (unfinished) throw new BadValue(say.startsTooEarly(unfinished), "start")
	const isToldItself = (other: QuarterSpan): boolean =>
		changed.some((row) => quarterId(row) === quarterId(other))
	const begun = all.find(
		(other) => quarterId(other) > id && other.start <= quarter.end && !isToldItself(other),
	)
	if (begun) throw new BadValue(say.endsTooLate(begun), "end")

	const ofYear = all.filter(({ year }) => year === quarter.year)
	const [{ start } = quarter, { end } = quarter] = [ofYear[0], ofYear.at(-1)]
	if (end > addDays(start, 365) && (quarter.start === start || quarter.end === end))
		throw new BadValue(say.yearTooLong({ year: quarter.year, start, end }))
}

/** Grades that lie in no quarter of their class's year would count nowhere. */
function refuseStrandedLogs({ db }: ImportContext, { start, end }: QuarterSpan): void {
	const inNoQuarter = sql`not exists (
		select 1 from ${quarters}
		where ${quarters.year} = ${classGroups.year} and ${lessons.date} between ${quarters.start} and ${quarters.end}
	)`
	const stranded = db
		.select({ date: lessons.date })
		.from(lessons)
		.innerJoin(classGroups, eq(classGroups.id, lessons.classGroupId))
		.where(and(between(lessons.date, start, end), inNoQuarter, hasEntries))
		.get()
	if (stranded) throw new BadValue(say.strandsLogs(stranded))
}

/** Days gained at a year's start have no timetable yet. Those at its end may meet bells that no timetable was checked against. */
function followLongerYear(
	context: ImportContext,
	before: QuarterSpan[],
	{ year, start, end, place }: Placed,
): PossibleClash[] {
	const former = before.filter((quarter) => quarter.year === year)
	const [first, last, classes] = [former[0], former.at(-1), classesOfYear(context.db, year)]
	if (!first || !last || classes.length === 0) return []
	if (start < first.start) context.problems.note(say.yearStartsEarlier({ year, start, former: first.start }))
	if (end <= last.end) return []
	const gained = { year, from: addDays(last.end, 1), column: "end", placeOf: (): Place => place }
	return classes.map(({ id }) => ({ ...gained, classGroupId: id }))
}

/** Returns the classes whose year now runs longer, whose teachers may clash on the new days. */
export function loadTerms(context: ImportContext, rows: Row<"terms">[]): PossibleClash[] {
	const { db, problems } = context
	const before = listQuarters(db)
	const changed: Placed[] = []
	const vacated: Placed[] = []
	// A mistyped quarter is corrected, with its classes, before a row can remove it.
	const removalsLast = rows.toSorted((one, other) => Number(!!one.removed) - Number(!!other.removed))
	problems.each(removalsLast, ({ place, year, term, start, end, removed }) => {
		const ofTerm = listQuarters(db).filter((known) => known.term === term)
		const held = ofTerm.find((known) => known.year === year)
		if (removed) {
			if (held) vacated.push({ ...held, place })
			return replaceQuarter(context, place, held)
		}
		const quarter = { year, term, start, end }
		if (end < start) throw new BadValue(say.quarterEndsFirst(), "end")
		if (precedesItsYear(quarter) || end >= `${year + 2}`)
			throw new BadValue(say.outsideYear({ year }), "year")
		if (held?.start === start && held.end === end) return

		const old = held ?? ofTerm.find((known) => known.year === year + 1 && precedesItsYear(known))
		replaceQuarter(context, place, old, quarter)
		changed.push({ ...quarter, place })
		if (old && old.year !== year) moveYear(context, old.year, year)
		if (old) vacated.push({ ...old, place })
	})

	const all = listQuarters(db)
	problems.each(changed, (quarter) => checkOrder(all, changed, quarter))
	problems.each(vacated, (former) => refuseStrandedLogs(context, former))
	context.directory = new Directory(db)
	return changed.flatMap((quarter) => followLongerYear(context, before, quarter))
}
