import { isDeepStrictEqual } from "node:util"
import { groupBy } from "@school-diary/core"
import { eq, sql } from "drizzle-orm"
import type { Db } from "../../../plumbing/database/open"
import { placeholders, prepared } from "../../../plumbing/database/prepared"
import { touch, touchEverything, touchKind } from "../../../plumbing/sync/changes"
import { staysOf } from "../../classes/enrolments"
import { findClass } from "../../classes/lookups"
import { enrolments } from "../../classes/tables"
import { keepOnRosters, offRosterLessonsOf } from "../../lessons/offRoster"
import { touchLog, touchStandings } from "../../lessons/touches"
import { touchThreadsWith } from "../../messages/threads"
import type { UserRow } from "../../users/users"
import type { NewAccounts } from "../newAccounts"
import { BadValue } from "../problems"
import type { Row } from "../sheets/rows"
import type { ImportContext } from "./context"
import { loadPerson, setLastDay } from "./people"
import { placeStudent } from "./placeStudent"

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

/** The views outside the student's classes that show their name. */
function touchMentions(db: Db, student: UserRow): void {
	touchThreadsWith(db, student.id)
	for (const lesson of offRosterLessonsOf(db, student.no)) touchLog(db, lesson)
}

/** Returns the classes whose members changed. */
export function loadStudents(
	context: ImportContext,
	rows: Row<"students">[],
	accounts: NewAccounts,
): Set<string> {
	const { db, problems } = context
	const changedClassIds = new Set<string>()

	for (const own of groupBy(rows, (row) => row.username).values()) {
		const [first] = own.sort((one, other) => (one.from ?? "").localeCompare(other.from ?? ""))
		problems.attempt(first.place, () => {
			const password = own.find((row) => row.password)?.password
			const { user, wasRenamed } = loadPerson(context, "student", { ...first, password }, accounts)
			const held = staysOf(db, user.id)
			let stays = held
			problems.each(own, (row) => {
				if (row.name !== first.name)
					throw new BadValue(
						`Row ${first.place.row} gives the username "${row.username}" to ${first.name}.`,
						"name",
					)
				stays = placeStudent(context, user, stays, row, own[own.indexOf(row) + 1]?.from)
			})

			const hasMoved = !isDeepStrictEqual(held, stays)
			if (hasMoved || wasRenamed)
				for (const stay of [...held, ...stays]) changedClassIds.add(stay.classGroupId)
			if (wasRenamed) touchMentions(db, user)
			if (!hasMoved) return
			context.count("enrolments", held.length === 0 ? "added" : "changed")
			deleteStays(db).run({ studentId: user.id })
			for (const stay of stays) insertStay(db).run({ ...stay, groups: JSON.stringify(stay.groups) })
			context.bookings.addMove(user.id, first.place, held, stays)
			keepOnRosters(db, user.no, held, stays)
			setLastDay(context, user, stays.at(-1)?.until ?? null)
			touchEverything(db, `user:${user.id}`)
		})
	}

	for (const id of changedClassIds) {
		touch(db, `staff:${id}`, "enrolments", id)
		touchStandings(db, id)
		touchKind(db, `staff:${id}`, "gradebook")
		const { homeroomId } = findClass(db, id)
		if (homeroomId) touchEverything(db, `user:${homeroomId}`)
	}
	return changedClassIds
}
