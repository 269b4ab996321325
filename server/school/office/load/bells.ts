import { addDays, groupBy, overlaps } from "@school-diary/core"
import { and, eq } from "drizzle-orm"
import { touchEverything } from "../../../plumbing/sync/changes"
import { BellSchedule, type DatedBell } from "../../classes/bells"
import type { ClassRow } from "../../classes/lookups"
import { bells, classGroups, formerShifts } from "../../classes/tables"
import { followBells } from "../../lessons/times"
import { BadValue, type Place } from "../problems"
import type { Row } from "../sheets/rows"
import { say } from "../texts/bells"
import type { PossibleClash } from "./clashes"
import { earliest, type ImportContext } from "./context"
import { lessonsOfClass } from "./lessonChanges"
import { doubtYearOf } from "./years"

type SheetBell = DatedBell & { place: Place }

/** Stores a row unless its period already rings so. `dated` are the sheet's own dates for that period. */
function storeBell(context: ImportContext, row: Row<"bells">, dated: string[]): SheetBell[] {
	const { db, tomorrow } = context
	const { place, shift, period, start, end } = row
	if (end <= start) throw new BadValue(say.periodEndsFirst(), "end")
	const ofPeriod = and(eq(bells.shift, shift), eq(bells.period, period))
	const held = db.select().from(bells).where(ofPeriod).orderBy(bells.from).all()
	const isAsWanted = (bell?: DatedBell): boolean => bell?.start === start && bell.end === end
	const from = row.from ?? (held.length === 0 ? "" : tomorrow)

	// An undated row beside dated ones gives the times that came before those.
	const spokenOf = row.from ?? earliest(from, dated[0] && addDays(dated[0], -1))
	const old = held.findLast((bell) => bell.from <= spokenOf) ?? held[0]
	if (isAsWanted(old)) return []
	if (spokenOf !== from) throw new BadValue(say.bellNeedsDate({ date: addDays(spokenOf, 1) }), "from")
	doubtYearOf(context, row, "from")

	const bell = { shift, period, from, start, end }
	db.delete(bells)
		.where(and(ofPeriod, eq(bells.from, from)))
		.run()
	if (!isAsWanted(held.findLast((earlier) => earlier.from < from))) db.insert(bells).values(bell).run()
	const name = say.bell(bell)
	context.record({
		what: "bell times",
		change: old ? "changed" : "added",
		name,
		columns: {
			start: [old?.start ?? null, start],
			end: [old?.end ?? null, end],
			...(from && { from: [null, from] }),
		},
	})
	const next = held.find((later) => later.from > from)
	if (next && !dated.includes(next.from)) context.problems.note(say.bellChangesAgain({ ...next, bell: name }))
	return [{ ...bell, place }]
}

function refuseOverlap({ tomorrow }: ImportContext, schedule: BellSchedule, row: SheetBell): void {
	const from = row.from || tomorrow
	for (const date of [from, ...schedule.changesAfter(from)]) {
		const ofShift = schedule.on(date).filter(({ shift }) => shift === row.shift)
		const own = ofShift.find(({ period }) => period === row.period)
		if (own?.start !== row.start || own.end !== row.end) return
		const other = ofShift.find((bell) => bell !== own && overlaps(bell, own))
		if (other)
			throw new BadValue(
				date === from ? say.periodsOverlap(other) : say.periodsOverlapLater({ ...other, date }),
				"start",
			)
	}
}

/** Gives a class's lessons their new times, and has them checked. */
function retime(
	context: ImportContext,
	classGroup: ClassRow,
	cause: { from: string; column: string; placeOf: (slot: { period: number }) => Place },
): PossibleClash {
	const { from, column, placeOf } = cause
	const moved = followBells(context.db, classGroup, from)
	for (const lesson of moved) context.bookings.addLesson(lesson, { place: placeOf(lesson), column })
	const begun = moved.find((lesson) => lesson.date <= context.today)
	if (begun) context.needsConfirming(placeOf(begun), say.retimesPastLessons({ from }), "from")
	return { ...cause, classGroupId: classGroup.id, year: classGroup.year }
}

/** Returns the classes whose times changed, whose teachers may now clash. */
export function loadBells(context: ImportContext, rows: Row<"bells">[]): PossibleClash[] {
	const { db, problems } = context
	const changed: SheetBell[] = []
	const inOrder = rows.toSorted((one, other) => (one.from ?? "").localeCompare(other.from ?? ""))
	for (const ofPeriod of groupBy(inOrder, ({ shift, period }) => `${shift} ${period}`).values()) {
		const dated = ofPeriod.flatMap((row) => row.from ?? [])
		problems.each(ofPeriod, (row) => changed.push(...storeBell(context, row, dated)))
	}
	if (changed.length === 0) return []

	touchEverything(db, "school")
	const schedule = new BellSchedule(db)
	problems.each(changed, (bell) => refuseOverlap(context, schedule, bell))
	return db
		.select()
		.from(classGroups)
		.all()
		.flatMap((classGroup) => {
			const own = changed.filter(({ shift, from }) => schedule.shiftsFrom(classGroup, from).includes(shift))
			const [first] = own
			if (!first) return []
			return retime(context, classGroup, {
				from: earliest(first.from || context.tomorrow, ...own.map((bell) => bell.from)),
				column: "start",
				placeOf: ({ period }) => (own.find((bell) => bell.period === period) ?? first).place,
			})
		})
}

/** A class whose row has just got another `shift` keeps its former one to the end of today. */
export function changeShift(
	context: ImportContext,
	held: ClassRow,
	shift: number,
	place: Place,
): PossibleClash {
	const { db, today, tomorrow } = context
	db.insert(formerShifts)
		.values({ classGroupId: held.id, until: today, shift: held.shift })
		.onConflictDoNothing()
		.run()
	const rung = new BellSchedule(db).all.filter((bell) => bell.shift === shift)
	// The timetable's lessons are checked later, since the same run may replace it.
	const untimed = lessonsOfClass(db, held.id, tomorrow).find(
		({ addedInFreePeriod, cancelledAt, period }) =>
			addedInFreePeriod && cancelledAt === null && !rung.some((bell) => bell.period === period),
	)
	if (untimed) throw new BadValue(say.noBellInShift({ period: untimed.period, shift }), "shift")
	touchEverything(db, `class:${held.id}`)
	touchEverything(db, `staff:${held.id}`)
	return retime(context, { ...held, shift }, { from: tomorrow, column: "shift", placeOf: () => place })
}
