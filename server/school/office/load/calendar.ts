import { and, eq, sql } from "drizzle-orm"
import { touch, touchEverything } from "../../../plumbing/sync/changes"
import { listQuarters } from "../../classes/calendar"
import { classGroups, daysOff, quarters } from "../../classes/tables"
import { lessons } from "../../lessons/tables"
import { BadValue, type Place } from "../problems"
import type { Row } from "../sheets/rows"
import { earliest, type ImportContext, type Replan } from "./context"
import { Directory } from "./directory"
import { hasEntries } from "./lessonChanges"

function replanYear(context: ImportContext, year: number, replan: Replan): void {
	for (const { id } of context.db.select().from(classGroups).where(eq(classGroups.year, year)).all())
		context.replan(id, replan)
}

/** A date within these bounds that has marks but lies in no quarter: its grades would count nowhere. */
function strandedDate(
	{ db }: ImportContext,
	{ start, end }: { start: string; end: string },
): string | undefined {
	const inNoQuarter = sql`not exists (select 1 from ${quarters} where ${lessons.date} between ${quarters.start} and ${quarters.end})`
	return db
		.select({ date: lessons.date })
		.from(lessons)
		.where(and(sql`${lessons.date} between ${start} and ${end}`, inNoQuarter, hasEntries))
		.get()?.date
}

export function loadTerms(context: ImportContext, rows: Row<"terms">[]): void {
	const { db, problems } = context
	const before = listQuarters(db)
	const moved: Omit<Row<"terms">, "removed">[] = []
	problems.each(rows, ({ place, year, term, start, end }) => {
		const quarter = { year, term, start, end }
		if (end < start) throw new BadValue("The quarter ends before it starts.", "end")
		if (start < `${year}` || end >= `${year + 2}`)
			throw new BadValue(`These dates are not in the school year that starts in ${year}.`, "year")
		const held = before.find((known) => known.year === year && known.term === term)
		if (!context.differs("quarters", held, quarter)) return
		db.insert(quarters)
			.values(quarter)
			.onConflictDoUpdate({ target: [quarters.year, quarters.term], set: quarter })
			.run()
		if (held) moved.push({ place, ...held })
		replanYear(context, year, { from: earliest(start, held?.start), placeOf: () => place })
		touchEverything(db, "school")
	})

	const all = listQuarters(db)
	problems.each(rows, ({ year, term, start }) => {
		const unfinished = all.find(
			(other) => `${other.year}${other.term}` < `${year}${term}` && other.end >= start,
		)
		if (unfinished)
			throw new BadValue(
				`The quarter starts before ${unfinished.term} of ${unfinished.year} ends, on ${unfinished.end}.`,
				"start",
			)
	})
	problems.each(rows, ({ year, term, end }) => {
		const isListed = (other: { year: number; term: string }): boolean =>
			rows.some((row) => row.year === other.year && row.term === other.term)
		const begun = all.find(
			(other) => `${other.year}${other.term}` > `${year}${term}` && other.start <= end && !isListed(other),
		)
		if (begun)
			throw new BadValue(
				`The quarter ends after ${begun.term} of ${begun.year} starts, on ${begun.start}.`,
				"end",
			)
	})
	problems.each(moved, (former) => {
		const date = strandedDate(context, former)
		if (date)
			throw new BadValue(
				`Lessons on ${date} are already logged, and these dates would leave them in no quarter.`,
			)
	})
	context.directory = new Directory(db)
}

export function loadDaysOff(context: ImportContext, rows: Row<"days-off">[]): void {
	const { db, directory } = context
	context.problems.each(rows, ({ place, date, cancelled, class: className }) => {
		const year = directory.yearFrom(date)
		const classGroupId = className ? directory.classNamed(className, year).id : null
		const same = and(eq(daysOff.date, date), sql`${daysOff.classGroupId} is ${classGroupId}`)
		const isHeld = db.select().from(daysOff).where(same).get() !== undefined
		if (isHeld === !cancelled) return

		if (cancelled) db.delete(daysOff).where(same).run()
		else db.insert(daysOff).values({ date, classGroupId }).run()
		context.count("days off", cancelled ? "cancelled" : "added")
		touch(db, "school", "calendar")
		const replan = { from: date, placeOf: (): Place => place }
		if (classGroupId) context.replan(classGroupId, replan)
		else replanYear(context, year, replan)
	})
}
