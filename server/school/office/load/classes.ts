import { and, eq, notInArray } from "drizzle-orm"
import { lessons } from "../../lessons/tables"
import { readCalendar } from "../../classes/calendar"
import { classGroups } from "../../classes/tables"
import { touchEverything } from "../../../plumbing/sync/changes"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import { retime, type Suspect } from "./clashes"
import { stableId } from "./ids"
import type { Loading } from "./loading"

/** Returns the classes that moved to another shift, whose teachers may now clash. */
export function loadClasses(loading: Loading, rows: Row<"classes">[]): Suspect[] {
	const { db, directory } = loading
	const { bells } = readCalendar(db)
	const suspects: Suspect[] = []
	loading.problems.each(rows, ({ place, class: name, shift, homeroom, ...row }) => {
		const year = row.year ?? directory.latestYear()
		directory.startOf(year)
		directory.refuseLookalike(name, year)
		const held = directory.knownClass(name, year)
		const id = held?.id ?? stableId("class", year, name)

		// The class is loaded despite these two problems, so that its students' rows do not fail with it.
		const periods = bells.filter((bell) => bell.shift === shift).map((bell) => bell.period)
		if (periods.length === 0)
			loading.problems.add(place, `The bells sheet has no times for shift ${shift}.`, "shift")
		let homeroomId = homeroom === undefined ? (held?.homeroomId ?? null) : null
		if (homeroom)
			loading.problems.attempt(
				place,
				() => (homeroomId = directory.person(homeroom, "teacher", "homeroom").id),
			)

		const wanted = { id, year, name, shift, homeroomId }
		if (!loading.differs("classes", held, wanted)) return
		db.insert(classGroups)
			.values(wanted)
			.onConflictDoUpdate({ target: classGroups.id, set: { shift, homeroomId } })
			.run()
		for (const teacherId of [held?.homeroomId, homeroomId])
			if (teacherId) touchEverything(db, `user:${teacherId}`)
		if (!held || held.shift === shift) return

		const untimed = db
			.select()
			.from(lessons)
			.where(and(eq(lessons.classGroupId, id), notInArray(lessons.period, periods)))
			.get()
		if (untimed)
			throw new BadValue(
				`The class has lessons in period ${untimed.period}, which shift ${shift} has no bell for.`,
				"shift",
			)
		touchEverything(db, `class:${id}`)
		touchEverything(db, `staff:${id}`)
		suspects.push(...retime(loading, wanted, "shift", () => place))
	})
	return suspects
}
