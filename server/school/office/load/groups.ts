import { rosterOf } from "@school-diary/core"
import { membersOf } from "../../classes/enrolments"
import { findClass } from "../../classes/lookups"
import { say } from "../texts/classes"
import { latest, type ImportContext } from "./context"
import { timetableOn, timetablesOf } from "./timetables"

/** Points out students who are in none of a split class's groups, as after a group's name is mistyped. */
export function noteUngrouped(
	{ db, directory, problems, tomorrow }: ImportContext,
	classGroupIds: Iterable<string>,
): void {
	for (const id of new Set(classGroupIds)) {
		const { name, year } = findClass(db, id)
		const date = latest(tomorrow, directory.startOf(year))
		const groups = new Set(timetableOn(timetablesOf(db, id), date).flatMap((slot) => slot.group ?? []))
		const outside = rosterOf(membersOf(db, id), { date, group: null }).filter(
			(member) => !member.groups.some((group) => groups.has(group)),
		)
		if (groups.size === 0 || outside.length === 0) continue
		problems.note(
			say.inNoGroup({
				className: name,
				groups: [...groups],
				names: outside.map((member) => member.displayName),
			}),
		)
	}
}
