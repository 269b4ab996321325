import type { Db } from "../../../plumbing/database/open"
import { touch, touchEverything } from "../../../plumbing/sync/changes"
import { readCalendar } from "../../classes/calendar"
import type { ClassRow } from "../../classes/lookups"
import { classGroups } from "../../classes/tables"
import { findUser, fullTitle } from "../../users/users"
import type { Row } from "../sheets/rows"
import { say } from "../texts/classes"
import { changeShift } from "./bells"
import { changedColumns, type Shown } from "./changedColumns"
import type { PossibleClash } from "./clashes"
import { latest, type ImportContext } from "./context"
import { unusedId } from "./ids"
import type { RowYears } from "./years"

function shown(db: Db, { year, shift, homeroomId }: ClassRow): Shown {
	return { year, shift, homeroom: homeroomId && fullTitle(findUser(db, homeroomId)) }
}

/** Returns the classes that moved to another shift, whose teachers may now clash. */
export function loadClasses(
	context: ImportContext,
	years: RowYears,
	rows: Row<"classes">[],
): PossibleClash[] {
	const { db, directory, today } = context
	const { bells } = readCalendar(db)
	const possibleClashes: PossibleClash[] = []
	context.problems.each(rows, (row) => {
		const { place, class: name, shift, homeroom } = row
		const year = years.ofClass(row)
		const start = directory.startOf(year)
		directory.refuseLookalike(name, year)
		const held = directory.knownClass(name, year)
		const id = held?.id ?? unusedId(db, "class", year, name)

		// The class is loaded despite these two problems, so that its students' rows do not fail with it.
		const periods = bells.filter((bell) => bell.shift === shift).map((bell) => bell.period)
		if (periods.length === 0) context.problems.add(place, say.shiftHasNoBells({ shift }), "shift")
		let homeroomId = homeroom === undefined ? (held?.homeroomId ?? null) : null
		if (homeroom)
			context.problems.attempt(
				place,
				() => (homeroomId = directory.teacher(homeroom, latest(today, start), "homeroom").id),
			)

		const wanted = { id, year, name, shift, homeroomId }
		const columns = changedColumns(held && shown(db, held), shown(db, wanted))
		if (Object.keys(columns).length === 0) return
		context.record({ what: "classes", change: held ? "changed" : "added", name, columns })
		db.insert(classGroups)
			.values(wanted)
			.onConflictDoUpdate({ target: classGroups.id, set: { shift, homeroomId } })
			.run()
		for (const teacherId of [held?.homeroomId, homeroomId])
			if (teacherId) touchEverything(db, `user:${teacherId}`)
		if (held && held.homeroomId !== homeroomId) touch(db, `class:${id}`, "homeroom")
		if (held && held.shift !== shift) possibleClashes.push(changeShift(context, held, shift, place))
	})
	return possibleClashes
}
