import { addDays, groupBy } from "@school-diary/core"
import { BadValue, type Place } from "../problems"
import type { Row, Sheets } from "../sheets/rows"
import { say } from "../texts/placement"
import type { ImportContext } from "./context"

/** A students or timetable row. */
interface RowOfClass {
	place: Place
	class: string
	from?: string | null
	until?: string | null
}

/** A change may be dated in the summer before its year. */
const SUMMER_DAYS = 100
const NINE_MONTHS = 274

/** A date more than nine months away most likely has the wrong year. History may be loaded from any time. */
export function doubtYearOf(
	context: ImportContext,
	row: Omit<RowOfClass, "class">,
	column: "from" | "until",
	{ mayBeHistory = true } = {},
): void {
	const date = row[column]
	if (!date) return
	const isLongAgo = !mayBeHistory && date < addDays(context.today, -NINE_MONTHS)
	if (isLongAgo || date > addDays(context.today, NINE_MONTHS))
		context.needsConfirming(row.place, say.dateFarAway({ date }), column)
}

/** A day off may be loaded before its year is, so one that falls in no year is only pointed out. */
export function noteIfInNoYear({ directory, problems }: ImportContext, date: string): void {
	if (!directory.years.some(({ start, end }) => date >= addDays(start, -SUMMER_DAYS) && date <= end))
		problems.note(say.dayOffInNoYear({ date }))
}

/** A final with no year is of the last year begun, whatever else is loaded. */
export function yearOfFinals({ directory, today }: ImportContext): number {
	return directory.yearUntil(today)
}

/** Which school year each row of one run means, and whether it may change that year. Make it once the terms are loaded. */
export class RowYears {
	private readonly ofTerms: number[]
	/** The years that this run loads for each class, by name. */
	private readonly ofClasses = new Map<string, number[]>()

	constructor(
		private readonly context: ImportContext,
		{ terms, classes }: Sheets,
	) {
		this.ofTerms = this.likeliest(terms.flatMap((row) => (row.removed ? [] : row.year)))
		for (const [name, rows] of groupBy(classes, (row) => row.class))
			this.ofClasses.set(name, [...new Set(rows.flatMap((row) => row.year ?? this.ofTerms))])
	}

	ofClass({ year }: Row<"classes">): number {
		if (year) return year
		if (this.ofTerms.length > 1) throw new BadValue(say.whichYear({ years: this.ofTerms }), "year")
		return this.ofTerms[0] ?? this.runningOrComing()
	}

	ofRow(row: RowOfClass): number {
		if (row.from) return this.context.directory.yearFrom(row.from)
		if (row.until) return this.context.directory.yearUntil(row.until)
		return this.loadedFor(row) ?? this.runningOrComing()
	}

	/** Call it for a row that changes anything. */
	refuseIfUndated(row: RowOfClass): void {
		const { directory, today } = this.context
		if (row.from || row.until || this.loadedFor(row)) return
		const [running, later] = [this.runningOrComing(), directory.latestYear()]
		if (running !== later && directory.startOf(running) <= today)
			throw new BadValue(say.undatedWithLaterYear({ running, later }), "from")
	}

	/** Call it for a row that begins a stay or a timetable. A joiner's may be dated years back, or for next September. */
	checkFirstDay(row: RowOfClass, year: number, date: string, { isJoining = false } = {}): void {
		const { directory, today } = this.context
		const { start, end } = directory.schoolYear(year)
		const isOver = row.from || row.until ? year < directory.yearUntil(today) : end < today
		if (isOver && !this.ofClasses.get(row.class)?.includes(year))
			throw new BadValue(say.yearIsOver({ year, end }), "from")
		if (!isJoining && (date > end || date < addDays(start, -SUMMER_DAYS)))
			throw new BadValue(say.dateOutsideYear({ date, start, end }), "from")
		if (date > start) doubtYearOf(this.context, row, "from")
	}

	private runningOrComing(): number {
		return this.context.directory.yearFrom(this.context.today)
	}

	private loadedFor(row: RowOfClass): number | undefined {
		const years = this.likeliest(this.ofClasses.get(row.class) ?? [])
		return years.length === 1 ? years[0] : undefined
	}

	/** Those of the years that have yet to end, or else the last of them. */
	private likeliest(years: number[]): number[] {
		const known = this.context.directory.years.filter(({ year }) => years.includes(year))
		const unended = known.filter(({ end }) => end >= this.context.today)
		return (unended.length > 0 ? unended : known.slice(-1)).map(({ year }) => year)
	}
}
