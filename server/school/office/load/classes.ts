import { touchEverything } from "../../../plumbing/sync/changes"
import { readCalendar } from "../../classes/calendar"
import { classGroups } from "../../classes/tables"
import type { Row } from "../sheets/rows"
import { changeShift } from "./bells"
import type { PossibleClash } from "./clashes"
import type { ImportContext } from "./context"
import { unusedId } from "./ids"

/** Returns the classes that moved to another shift, whose teachers may now clash. */
export function loadClasses(context: ImportContext, rows: Row<"classes">[]): PossibleClash[] {
	const { db, directory } = context
	const { bells } = readCalendar(db)
	const possibleClashes: PossibleClash[] = []
	context.problems.each(rows, ({ place, class: name, shift, homeroom, ...row }) => {
		const year = row.year ?? directory.latestYear()
		directory.startOf(year)
		directory.refuseLookalike(name, year)
		const held = directory.knownClass(name, year)
		const id = held?.id ?? unusedId(db, "class", year, name)

		// The class is loaded despite these two problems, so that its students' rows do not fail with it.
		const periods = bells.filter((bell) => bell.shift === shift).map((bell) => bell.period)
		if (periods.length === 0)
			context.problems.add(place, `The bells sheet has no times for shift ${shift}.`, "shift")
		let homeroomId = homeroom === undefined ? (held?.homeroomId ?? null) : null
		if (homeroom)
			context.problems.attempt(
				place,
				() => (homeroomId = directory.person(homeroom, "teacher", "homeroom").id),
			)

		const wanted = { id, year, name, shift, homeroomId }
		if (!context.differs("classes", held, wanted)) return
		db.insert(classGroups)
			.values(wanted)
			.onConflictDoUpdate({ target: classGroups.id, set: { shift, homeroomId } })
			.run()
		for (const teacherId of [held?.homeroomId, homeroomId])
			if (teacherId) touchEverything(db, `user:${teacherId}`)
		if (held && held.shift !== shift) possibleClashes.push(changeShift(context, held, shift, place))
	})
	return possibleClashes
}
