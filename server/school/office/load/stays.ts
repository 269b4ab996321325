import { eq, sql } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touch, touchEverything, touchKind } from "../../../plumbing/sync/changes"
import type { Stay } from "../../classes/enrolments"
import { findClass } from "../../classes/lookups"
import { enrolments } from "../../classes/tables"
import { keepOnRosters } from "../../lessons/offRoster"
import { touchStandings } from "../../lessons/touches"
import { fullTitle, type UserRow } from "../../users/users"
import { changedColumns, type Shown } from "./changedColumns"
import type { ImportContext } from "./context"
import type { Placement } from "./placeStudent"

const deleteStays = prepared((db) =>
	db
		.delete(enrolments)
		.where(eq(enrolments.studentId, sql.placeholder("studentId")))
		.prepare(),
)
const insertStay = prepared((db) =>
	db
		.insert(enrolments)
		.values(placeholders("studentId", "classGroupId", "groups", "from", "until"))
		.prepare(),
)

function shown({ year, className, groups, from, until }: Stay): Shown {
	return { year, class: className, groups: groups.join(" ") || null, from, until }
}

/** Stores where these placements, one after another, leave a student, and lists each in the report. */
export function storeStays(
	context: ImportContext,
	student: UserRow,
	held: Stay[],
	placements: Placement[],
): void {
	const { db } = context
	const stays = placements.at(-1)?.stays ?? held
	for (const { old, now } of placements) {
		const before = old ?? held.findLast((stay) => stay.from < now.from)
		context.record({
			what: "enrolments",
			change: before ? "changed" : "added",
			name: fullTitle(student),
			columns: changedColumns(before && shown(before), shown(now)),
		})
	}
	deleteStays(db).run({ studentId: student.id })
	for (const stay of stays) insertStay(db).run({ ...stay, groups: JSON.stringify(stay.groups) })
	keepOnRosters(db, student.no, held, stays)
	touchEverything(db, `user:${student.id}`)
}

/** Tells a class's teachers that its students, or their names, changed. */
export function touchMembers(db: Db, classGroupId: string): void {
	touch(db, `staff:${classGroupId}`, "enrolments", classGroupId)
	touchStandings(db, classGroupId)
	touchKind(db, `staff:${classGroupId}`, "gradebook")
	const { homeroomId } = findClass(db, classGroupId)
	if (homeroomId) touchEverything(db, `user:${homeroomId}`)
}
