import { addDays, groupBy } from "@school-diary/core"
import { and, eq, inArray } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touchEverything } from "../../../plumbing/sync/changes"
import { readCalendar } from "../../classes/calendar"
import type { ClassRow } from "../../classes/lookups"
import { timetableSlots } from "../../classes/tables"
import { BadValue, type Place } from "../problems"
import type { Row } from "../sheets/rows"
import { say } from "../texts/classes"
import type { PossibleClash } from "./clashes"
import { earliest, latest, type ImportContext } from "./context"
import { changedSlots, haveSameSlots, type Slot } from "./slots"
import type { RowYears } from "./years"

export type SlotRow = typeof timetableSlots.$inferSelect
type SheetSlot = Slot & { place: Place; classGroup: ClassRow; from: string | null }

const insertSlot = prepared((db) =>
	db
		.insert(timetableSlots)
		.values(
			placeholders("classGroupId", "from", "weekday", "period", "group", "subjectId", "teacherId", "room"),
		)
		.prepare(),
)

/** A class's weekly timetables by their `from`, earliest first. */
export function timetablesOf(db: Db, classGroupId: string): Map<string, SlotRow[]> {
	const slots = db
		.select()
		.from(timetableSlots)
		.where(eq(timetableSlots.classGroupId, classGroupId))
		.orderBy(timetableSlots.from, timetableSlots.period, timetableSlots.group)
	return groupBy(slots.all(), (slot) => slot.from)
}

export function timetableOn(timetables: Map<string, SlotRow[]>, date: string): SlotRow[] {
	return [...timetables].findLast(([from]) => from <= date)?.[1] ?? []
}

/** Stores one timetable, and returns its `from`; null if the class already has it. `dated` are the sheet's own dates for this class. */
function storeTimetable(
	context: ImportContext,
	years: RowYears,
	slots: [SheetSlot, ...SheetSlot[]],
	dated: string[],
): string | null {
	const { db } = context
	const [{ place, classGroup, from: given }] = slots
	const held = timetablesOf(db, classGroup.id)
	const yearStart = context.directory.startOf(classGroup.year)
	const from = given ?? (held.size === 0 ? yearStart : latest(context.tomorrow, yearStart))

	// Undated rows beside dated ones are the timetable that came before those.
	const spokenOf = given ?? earliest(from, dated[0] && addDays(dated[0], -1))
	const replaced = timetableOn(held, spokenOf)
	if (haveSameSlots(replaced, slots)) return null
	const className = classGroup.name
	if (spokenOf !== from)
		throw new BadValue(say.undatedBesideDated({ className, date: dated[0] ?? null }), "from")
	const row = { place, class: className, from: given }
	years.refuseIfUndated(row)
	years.checkFirstDay(row, classGroup.year, from)

	const overtaken = [...held.keys()].filter((date) => date > from && !dated.includes(date))
	for (const date of overtaken) context.problems.note(say.timetableOvertaken({ className, date, from }))
	db.delete(timetableSlots)
		.where(
			and(eq(timetableSlots.classGroupId, classGroup.id), inArray(timetableSlots.from, [from, ...overtaken])),
		)
		.run()
	for (const slot of slots) insertSlot(db).run({ ...slot, classGroupId: classGroup.id, from })

	context.record({
		what: "timetables",
		change: held.size === 0 ? "added" : "changed",
		name: say.timetableFrom({ className, from }),
		columns: { lessons: changedSlots(db, replaced, slots) },
	})
	touchEverything(db, `class:${classGroup.id}`)
	touchEverything(db, `staff:${classGroup.id}`)
	for (const teacherId of new Set([...slots, ...[...held.values()].flat()].map((slot) => slot.teacherId)))
		touchEverything(db, `user:${teacherId}`)
	return from
}

/** Returns the timetables that changed, to be checked for clashes. */
export function loadTimetables(
	context: ImportContext,
	years: RowYears,
	rows: Row<"timetable">[],
): PossibleClash[] {
	const { directory, problems } = context
	const { bells } = readCalendar(context.db)
	const slots: SheetSlot[] = []
	problems.each(rows, (row) => {
		const { place, weekday, period } = row
		const classGroup = directory.classNamed(row.class, years.ofRow(row))
		const subjectId = directory.subjectOrNew(row.subject).id
		if (!bells.some((bell) => bell.shift === classGroup.shift && bell.period === period)) {
			throw new BadValue(say.periodHasNoBell({ period, shift: classGroup.shift }), "period")
		}
		const begins = row.from ?? latest(context.tomorrow, directory.startOf(classGroup.year))
		const teacherId = directory.teacher(row.teacher, begins).id
		slots.push({
			place,
			classGroup,
			weekday,
			period,
			subjectId,
			teacherId,
			group: row.group ?? null,
			room: row.room ?? "",
			from: row.from ?? null,
		})
	})

	const possibleClashes: PossibleClash[] = []
	for (const ofClass of groupBy(slots, (slot) => slot.classGroup.id).values()) {
		ofClass.sort((one, other) => (one.from ?? "").localeCompare(other.from ?? ""))
		const dated = ofClass.flatMap((slot) => slot.from ?? [])
		for (const timetable of groupBy(ofClass, (slot) => slot.from).values()) {
			const [{ place, classGroup }] = timetable
			const placeOf: PossibleClash["placeOf"] = ({ weekday, period, group }) =>
				timetable.find((slot) => slot.weekday === weekday && slot.period === period && slot.group === group)
					?.place ?? place
			problems.attempt(place, () => {
				const from = storeTimetable(context, years, timetable, dated)
				if (!from) return
				context.replan(classGroup.id, { from, placeOf })
				possibleClashes.push({
					classGroupId: classGroup.id,
					year: classGroup.year,
					from,
					column: "teacher",
					placeOf,
				})
			})
		}
	}
	return possibleClashes
}
